import { areSameBytes } from '@/lib/pieces';

import type { PdfObject } from './pdfkit';

/** Shorter streams cost less to write again than to look up. */
const LEAST_BYTES = 512;
const MOST_BYTES_KEPT = 4 * 2 ** 20;

/**
 * The streams written lately. Each stored page has its own copy of its file's fonts and logo, and
 * this lets a report hold them once.
 */
export class SharedStreams {
  /** The one that has gone unused the longest comes first. */
  private readonly kept = new Map<string, { bytes: Uint8Array; object: PdfObject }>();
  private byteCount = 0;

  /** `entries` are those of the stream's dictionary. `write` is called unless it is known. */
  once(entries: string, bytes: Uint8Array, write: () => PdfObject): PdfObject {
    if (bytes.length < LEAST_BYTES || bytes.length > MOST_BYTES_KEPT / 2) return write();
    const key = `${bytes.length}${entries}`;
    const known = this.kept.get(key);
    const stream = known && areSameBytes(known.bytes, bytes) ? known : { bytes, object: write() };
    if (!this.kept.delete(key)) this.byteCount += bytes.length;
    this.kept.set(key, stream);
    for (const [oldKey, old] of this.kept) {
      if (this.byteCount <= MOST_BYTES_KEPT) break;
      this.kept.delete(oldKey);
      this.byteCount -= old.bytes.length;
    }
    return stream.object;
  }
}
