// An uncompressed zip, after PKWARE's APPNOTE. docs/architecture.md says why no library writes it.
import { buf as crc32Of } from 'crc-32';

import { eachPiece, type ByteSource } from '@/domain/pieces';
import type { FileWriter } from '@/platform/files/types';

/** A 16 or 32-bit field that is full says that the true value stands in a Zip64 record. */
const [FULL_16, FULL_32] = [0xffff, 0xffffffff];
const [PLAIN_VERSION, ZIP64_VERSION] = [20, 45];
const UTF8_NAME = 1 << 11;
/** `unzip` takes the names in a zip from DOS for DOS's own code page, whatever the flag says. */
const [FROM_UNIX, READABLE_FILE] = [3 << 8, 0o100644];
const STORED = 0;
const MEMBERS_TO_A_WRITE = 500;

interface Member {
  name: string;
  size: number;
  crc32: number;
  offset: number;
}

export interface ZipWriter {
  /** Gives the member's CRC-32. */
  add(name: string, source: ByteSource): Promise<number>;
  close(): Promise<void>;
}

/** Little-endian. Each takes as many bytes as `width` for every value. */
const unsigned =
  (width: number) =>
  (...values: number[]): number[] => {
    const bytes: number[] = [];
    for (let value of values)
      for (let at = 0; at < width; at++, value = (value - (value % 256)) / 256)
        bytes.push(value % 256);
    return bytes;
  };
const [u16, u32, u64] = [unsigned(2), unsigned(4), unsigned(8)];

function dosTime(at: Date): number[] {
  const year = Math.max(0, at.getFullYear() - 1980);
  return u16(
    (at.getHours() << 11) | (at.getMinutes() << 5) | (at.getSeconds() >> 1),
    (year << 9) | ((at.getMonth() + 1) << 5) | at.getDate(),
  );
}

/** A member is described twice: before its bytes, and in the directory at the end. */
function headerOf(member: Member, time: number[], where: 'local' | 'directory'): number[] {
  const { size, crc32, offset } = member;
  const name = [...new TextEncoder().encode(member.name)];
  const isWide = Math.max(size, offset) >= FULL_32;
  const narrow = (value: number): number => (isWide ? FULL_32 : value);
  const wide = where === 'local' ? u64(size, size) : u64(size, size, offset);
  const extra = isWide ? u16(1, wide.length).concat(wide) : [];
  const version = isWide ? ZIP64_VERSION : PLAIN_VERSION;
  const shared = u16(version, UTF8_NAME, STORED).concat(
    time,
    u32(crc32, narrow(size), narrow(size)),
    u16(name.length, extra.length),
  );
  if (where === 'local') return u32(0x04034b50).concat(shared, name, extra);
  return u32(0x02014b50).concat(
    u16(FROM_UNIX | version),
    shared,
    u16(0, 0, 0, 0, READABLE_FILE),
    u32(narrow(offset)),
    name,
    extra,
  );
}

function endRecords(count: number, start: number, end: number): number[] {
  const [fewCount, size] = [Math.min(count, FULL_16), end - start];
  const plain = u32(0x06054b50).concat(
    u16(0, 0, fewCount, fewCount),
    u32(Math.min(size, FULL_32), Math.min(start, FULL_32)),
    u16(0),
  );
  if (count < FULL_16 && end < FULL_32) return plain;
  const zip64 = u16(ZIP64_VERSION, ZIP64_VERSION).concat(u32(0, 0), u64(count, count, size, start));
  const locator = u32(0x07064b50, 0).concat(u64(end), u32(1));
  return u32(0x06064b50).concat(u64(zip64.length), zip64, locator, plain);
}

export function zipWriter(write: FileWriter['write'], madeAt: Date): ZipWriter {
  const time = dosTime(madeAt);
  const members: Member[] = [];
  let offset = 0;
  function put(bytes: Uint8Array): Promise<void> {
    offset += bytes.length;
    return write(bytes);
  }
  return {
    async add(name, source) {
      // The checksum goes first, where every reader finds it, so a long file is read twice.
      let [crc32, piece]: [number, Uint8Array] = [0, new Uint8Array()];
      await eachPiece(source, (next) => (crc32 = crc32Of((piece = next), crc32)));
      const member = { name, size: source.size, crc32: crc32 >>> 0, offset };
      members.push(member);
      await put(new Uint8Array(headerOf(member, time, 'local')));
      await (piece.length === source.size ? put(piece) : eachPiece(source, put));
      return member.crc32;
    },
    async close() {
      const start = offset;
      for (let first = 0; first < members.length; first += MEMBERS_TO_A_WRITE) {
        const some = members.slice(first, first + MEMBERS_TO_A_WRITE);
        await put(new Uint8Array(some.flatMap((member) => headerOf(member, time, 'directory'))));
      }
      await put(new Uint8Array(endRecords(members.length, start, offset)));
    },
  };
}
