// A member that is not compressed is a slice of the zip, which costs far less than the library's streams.
import { crc32Of } from './crc32';
import { PIECE_BYTES, type ByteSource } from './pieces';
import type { FileWriter } from './write-whole';

/** What the zip's directory says of a member. */
export interface Listed {
  /** Of its header. */
  offset: number;
  size: number;
  crc32: number | undefined;
  isStored: boolean;
}

const HEADER = { bytes: 30, signature: 0x04034b50, nameLengthAt: 26, extraLengthAt: 28 };

/** Where the member's own bytes begin. The directory's lengths may differ from the header's. */
export async function startOf(zip: ByteSource, { offset }: Listed): Promise<number> {
  const { buffer, byteOffset, length } = await zip.readRange(offset, offset + HEADER.bytes);
  const header = new DataView(buffer, byteOffset, length);
  if (header.getUint32(0, true) !== HEADER.signature) throw new Error('No member begins there.');
  const lengthAt = (at: number): number => header.getUint16(at, true);
  return offset + HEADER.bytes + lengthAt(HEADER.nameLengthAt) + lengthAt(HEADER.extraLengthAt);
}

/** Rejects after the last piece if the checksum is wrong. */
export async function copyStored(
  zip: ByteSource,
  member: Listed,
  write: FileWriter['write'],
): Promise<void> {
  let [at, sum] = [await startOf(zip, member), 0];
  const end = at + member.size;
  while (at < end) {
    // A piece ends where a block of `readInBlocks` does, so that none has to be copied.
    const next = Math.min(at - (at % PIECE_BYTES) + PIECE_BYTES, end);
    const piece = await zip.readRange(at, next);
    if (piece.length !== next - at) throw new Error('The zip ends inside a member.');
    sum = crc32Of(piece, sum);
    await write(piece);
    at = next;
  }
  if (sum >>> 0 !== member.crc32) throw new Error('The checksum is wrong.');
}
