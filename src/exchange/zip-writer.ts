import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import { Deflate, Zip, type ZipInputFile } from 'fflate';

import { readSummed } from '@/lib/crc32';
import { eachPiece, PIECE_BYTES, type ByteSource } from '@/lib/pieces';
import type { Advance } from '@/lib/progress';
import type { FileWriter } from '@/platform/files/types';

/** The zip format's number for each, and as much as is packed between two pauses. */
const PACKINGS = {
  stored: { compression: 0, pieceBytes: PIECE_BYTES },
  deflated: { compression: 8, pieceBytes: 32 * 1024 },
};
/** `unzip` takes the names in a zip from DOS for DOS's own code page, whatever the flag says. */
const READABLE_UNIX_FILE = { os: 3, attrs: 0o100644 * 2 ** 16 };
/**
 * fflate says only before a member that its checksum follows it, and strict readers refuse a directory
 * that does not say so too. It shifts this value into that bit of both.
 */
const CHECKSUM_FOLLOWS = { flag: 4 as number } as Pick<ZipInputFile, 'flag'>;
/** A zip holds no other years, and a phone with a flat battery can wake in 1970. */
const [EARLIEST, LATEST] = [Date.UTC(1980, 0, 2), Date.UTC(2099, 0, 1)];

export type Packing = keyof typeof PACKINGS;

export interface ZipWriter {
  /** Returns the member's CRC-32. One member is added at a time. */
  add(name: string, source: ByteSource, advance?: Advance, packing?: Packing): Promise<number>;
  close(): Promise<void>;
}

export function textSource(text: string): ByteSource {
  const bytes = utf8fromStringLoose(text);
  return { size: bytes.length, readRange: async (start, end) => bytes.subarray(start, end) };
}

/** Streams a zip through fflate, whose own checksum is far slower without a JIT. */
export function zipWriter(
  write: FileWriter['write'],
  usualPacking: Packing,
  madeAt = new Date(),
): ZipWriter {
  const mtime = Math.min(Math.max(madeAt.getTime(), EARLIEST), LATEST);
  const made: Uint8Array[] = [];
  const zip = new Zip((error, piece) => {
    if (error) throw error;
    if (piece.length > 0) made.push(piece);
  });
  async function flush(): Promise<void> {
    for (const piece of made.splice(0)) await write(piece);
  }
  return {
    async add(filename, source, advance, packing = usualPacking) {
      const { compression, pieceBytes } = PACKINGS[packing];
      const { size } = source;
      const member: ZipInputFile = {
        ...READABLE_UNIX_FILE,
        ...CHECKSUM_FOLLOWS,
        filename,
        size,
        crc: 0,
        compression,
        mtime,
      };
      zip.add(member);
      const push = (piece: Uint8Array, isLast: boolean): void =>
        member.ondata?.(null, piece as Uint8Array<ArrayBuffer>, isLast);
      const packer = packing === 'deflated' ? new Deflate({ level: 1 }, push) : { push };
      async function readRange(start: number, end: number): Promise<Uint8Array> {
        const { bytes, crc32 } = await readSummed(source, start, end, member.crc);
        member.crc = crc32;
        return bytes;
      }
      async function take(piece: Uint8Array): Promise<void> {
        await advance?.(piece.length);
        packer.push(piece, false);
        await flush();
      }
      await eachPiece({ size, readRange }, take, pieceBytes);
      packer.push(new Uint8Array(), true);
      await flush();
      return member.crc >>> 0;
    },
    close() {
      zip.end();
      return flush();
    },
  };
}
