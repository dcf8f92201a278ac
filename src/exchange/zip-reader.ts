import type { Entry, ZipReaderConstructorOptions } from '@zip.js/zip.js/lib/zip-core-native.js';

import { PIECE_BYTES, type ByteSource } from '@/lib/pieces';

/** An entry's name leads out of the folder that the zip would be unpacked in. */
export class UnsafeName extends Error {}

/** Loads zip.js on first use. Imported by backups and by sets, it would load at launch. */
export async function* zipEntries(
  source: ByteSource,
  options: ZipReaderConstructorOptions,
): AsyncGenerator<Entry, void> {
  const zip = await import('@zip.js/zip.js/lib/zip-core-native.js');
  // Phones have no workers, and the library checks several chunks with no pause between them.
  zip.configure({ useWebWorkers: false, chunkSize: PIECE_BYTES / 4 });
  const reader = Object.assign(new zip.Reader(source), {
    size: source.size,
    readUint8Array: (start: number, length: number) =>
      source.readRange(start, Math.min(start + length, source.size)),
  });
  try {
    yield* new zip.ZipReader(reader, { checkCrc32: true, ...options }).getEntriesGenerator();
  } catch (error) {
    throw (error as Error).message === zip.ERR_UNSAFE_FILENAME ? new UnsafeName() : error;
  }
}
