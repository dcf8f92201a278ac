import { joined, PIECE_BYTES, type ByteSource } from './pieces';

/** Few, since a block that is kept for long is freed only by a full garbage collection. */
const BLOCKS_KEPT = 6;

/** A read costs more than its bytes do, and a zip is read in several small parts for each member. */
export function readInBlocks({ size, readRange }: ByteSource): ByteSource {
  /** By where each starts, the one used longest ago first. */
  const blocks = new Map<number, Promise<Uint8Array>>();
  function blockAt(start: number): Promise<Uint8Array> {
    const block = blocks.get(start) ?? readRange(start, Math.min(start + PIECE_BYTES, size));
    blocks.delete(start);
    blocks.set(start, block);
    if (blocks.size > BLOCKS_KEPT) blocks.delete(blocks.keys().next().value!);
    return block;
  }
  return {
    size,
    async readRange(start, end) {
      const parts: Uint8Array[] = [];
      for (let at = start - (start % PIECE_BYTES); at < Math.min(end, size); at += PIECE_BYTES)
        parts.push((await blockAt(at)).subarray(Math.max(0, start - at), end - at));
      return parts.length === 1 ? parts[0]! : joined(parts);
    },
  };
}
