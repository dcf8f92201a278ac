import { buf as byBytes } from 'crc-32';

import type { ByteSource, SummedPiece } from './pieces';

/** The zip format's checksum, as a signed number. `before` is that of the bytes that came earlier. */
type Crc32 = (bytes: Uint8Array, before: number) => number;

const ROUND_BYTES = 16;

/** What each pair of bytes adds to the checksum from that place in a word of four. */
function tableAt(place: number): Int32Array {
  const ofByteAt = (at: number): number[] =>
    Array.from({ length: 256 }, (_, byte) => ~byBytes([0, 0, 0, 0].fill(byte, at, at + 1), -1));
  const [first, second] = [ofByteAt(place), ofByteAt(place + 1)];
  const table = new Int32Array(0x10000);
  for (let pair = 0; pair < 0x10000; pair++) table[pair] = first[pair & 0xff]! ^ second[pair >> 8]!;
  return table;
}

let tables: [low: Int32Array, high: Int32Array] | undefined;

/** Three array reads to four bytes, where the library makes eight. Every phone is little-endian. */
export const crc32ByWords: Crc32 = (bytes, before) => {
  const start = -bytes.byteOffset & 3;
  const rounds = Math.floor((bytes.length - start) / ROUND_BYTES);
  if (rounds <= 0) return byBytes(bytes, before);
  const [low, high] = (tables ??= [tableAt(0), tableAt(2)]);
  const count = rounds * 4;
  const words = new Int32Array(bytes.buffer, bytes.byteOffset + start, count);
  let sum = ~byBytes(bytes.subarray(0, start), before);
  for (let at = 0; at < count; at += 4) {
    sum ^= words[at]!;
    sum = low[sum & 0xffff]! ^ high[sum >>> 16]! ^ words[at + 1]!;
    sum = low[sum & 0xffff]! ^ high[sum >>> 16]! ^ words[at + 2]!;
    sum = low[sum & 0xffff]! ^ high[sum >>> 16]! ^ words[at + 3]!;
    sum = low[sum & 0xffff]! ^ high[sum >>> 16]!;
  }
  return byBytes(bytes.subarray(start + rounds * ROUND_BYTES), ~sum);
};

/** An engine without a JIT, such as Hermes, has no WebAssembly either. */
const HAS_JIT = 'WebAssembly' in globalThis;

/** With a JIT the library is quicker, since its small tables stay in the processor's cache. */
export const crc32Of: Crc32 = (bytes, before) => (HAS_JIT ? byBytes : crc32ByWords)(bytes, before);

export async function readSummed(
  source: ByteSource,
  start: number,
  end: number,
  before: number,
): Promise<SummedPiece> {
  if (source.readSummed) return source.readSummed(start, end, before);
  const bytes = await source.readRange(start, end);
  return { bytes, crc32: crc32Of(bytes, before) };
}
