import type { PdfDocument } from './pdfkit';

export type WriteBytes = (chunk: Uint8Array) => Promise<void>;

const BATCH_BYTES = 1024 * 1024;

export interface Output {
  /** Writes what has gathered, once it is worth a trip to the disk. */
  drain(): Promise<void>;
  /** Ends the document and writes the rest. */
  close(): Promise<void>;
}

/** pdfkit gives its bytes in many small pieces, and never waits for the disk. */
export function collectOutput(document: PdfDocument, write: WriteBytes): Output {
  let pieces: Uint8Array[] = [];
  let size = 0;
  document.on('data', (piece) => {
    pieces.push(piece);
    size += piece.length;
  });
  const ended = new Promise((resolve) => document.on('end', resolve));

  function flush(): Promise<void> {
    const batch = new Uint8Array(size);
    let offset = 0;
    for (const piece of pieces) {
      batch.set(piece, offset);
      offset += piece.length;
    }
    [pieces, size] = [[], 0];
    return write(batch);
  }

  return {
    async drain() {
      if (size >= BATCH_BYTES) await flush();
    },
    async close() {
      document.end();
      await ended;
      await flush();
    },
  };
}
