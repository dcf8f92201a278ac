export interface SummedPiece {
  bytes: Uint8Array;
  /** Of the file up to the piece's end. */
  crc32: number;
}

/** A file that is read a piece at a time. */
export interface ByteSource {
  size: number;
  readRange(start: number, end: number): Promise<Uint8Array>;
  /** Where another thread can work out the checksum. `before` is that of the earlier pieces. */
  readSummed?(start: number, end: number, before: number): Promise<SummedPiece>;
  /** In a browser, so that a worker can read the file too. */
  blob?: Blob;
}

export const PIECE_BYTES = 1024 * 1024;

export async function eachPiece(
  source: ByteSource,
  take: (piece: Uint8Array) => unknown,
  pieceBytes = PIECE_BYTES,
): Promise<void> {
  for (let start = 0; start < source.size; start += pieceBytes) {
    const end = Math.min(start + pieceBytes, source.size);
    const piece = await source.readRange(start, end);
    if (piece.length !== end - start) throw new Error('A file ended before its stated size.');
    await take(piece);
  }
}

export function joined(pieces: readonly Uint8Array[]): Uint8Array<ArrayBuffer> {
  const whole = new Uint8Array(pieces.reduce((sum, { length }) => sum + length, 0));
  let at = 0;
  for (const piece of pieces) {
    whole.set(piece, at);
    at += piece.length;
  }
  return whole;
}

/** Four bytes at a time where both allow it, since each turn of a loop is slow without a JIT. */
export function areSameBytes(one: Uint8Array, other: Uint8Array): boolean {
  if (one.length !== other.length) return false;
  const words = (one.byteOffset | other.byteOffset) % 4 === 0 ? one.length >> 2 : 0;
  const wordsOf = (bytes: Uint8Array): Int32Array =>
    new Int32Array(bytes.buffer, words && bytes.byteOffset, words);
  const [a, b] = [wordsOf(one), wordsOf(other)];
  for (let at = 0; at < words; at++) if (a[at] !== b[at]) return false;
  for (let at = 4 * words; at < one.length; at++) if (one[at] !== other[at]) return false;
  return true;
}
