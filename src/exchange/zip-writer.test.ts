import { crc32 } from 'node:zlib';

import CRC32 from 'crc-32';
import fc from 'fast-check';
import { unzipSync } from 'fflate';

import { PIECE_BYTES, type ByteSource } from '@/lib/pieces';
import { noProgress } from '@/lib/progress';
import { readInBlocks } from '@/lib/read-in-blocks';
import { copyStored } from '@/lib/stored-member';

import { listEntries } from './backup/zip-entries';
import { zipWriter } from './zip-writer';

const sourceOf = (bytes: Uint8Array): ByteSource => ({
  size: bytes.length,
  readRange: async (start, end) => bytes.subarray(start, end),
});

/** The archive is kept as the pieces that were written, so gigabytes of zeros take no room. */
async function zipOf(
  members: [string, ByteSource][],
  packing: 'stored' | 'deflated' = 'stored',
): Promise<ByteSource> {
  const pieces: Uint8Array[] = [];
  const zip = zipWriter(async (piece) => void pieces.push(piece), packing, new Date(0));
  for (const [name, source] of members) await zip.add(name, source);
  await zip.close();
  return {
    size: pieces.reduce((sum, { length }) => sum + length, 0),
    async readRange(start, end) {
      let at = 0;
      const wanted = pieces.flatMap((piece) => {
        const from = (at += piece.length) - piece.length;
        return at > start && from < end
          ? [piece.subarray(Math.max(0, start - from), end - from)]
          : [];
      });
      return new Uint8Array(Buffer.concat(wanted));
    },
  };
}

const unzipped = async (zip: ByteSource) => unzipSync(await zip.readRange(0, zip.size));

test('both zip libraries read back every name and byte, though the clock says 1970', async () => {
  const sizes = fc.oneof(fc.nat(300), fc.constantFrom(0, PIECE_BYTES, PIECE_BYTES + 1));
  const names = fc.stringMatching(/^[a-zñ焊]{1,8}(\/[a-zü]{1,8})?\.jpg$/);
  const packings = fc.constantFrom('stored' as const, 'deflated' as const);
  await fc.assert(
    fc.asyncProperty(
      fc.dictionary(names, sizes, { maxKeys: 4 }),
      packings,
      async (members, packing) => {
        const files = Object.entries(members).map(
          ([name, size]) => [name, new Uint8Array(Buffer.alloc(size, name))] as const,
        );
        const zip = await zipOf(
          files.map(([name, bytes]) => [name, sourceOf(bytes)]),
          packing,
        );
        const sums = files.map(([name, bytes]) => [name, crc32(bytes)]);
        const read = Object.entries(await unzipped(zip));
        expect(read.map(([name, bytes]) => [name, crc32(bytes)])).toEqual(sums);
        const { listed } = await listEntries(readInBlocks(zip), noProgress);
        expect([...listed].map(([name, entry]) => [name, entry.crc32])).toEqual(sums);
      },
    ),
    { seed: 3, numRuns: 15 },
  );
});

test('it holds more than 65,535 members', async () => {
  const one = sourceOf(Uint8Array.of(7));
  const all = await unzipped(
    await zipOf(Array.from({ length: 66_000 }, (_, at) => [`f${at}`, one])),
  );
  expect(Object.keys(all)).toHaveLength(66_000);
  expect([...all.f65999!]).toEqual([7]);
});

test('it holds a member of over 4 GB, and others after it', async () => {
  const zeros = new Uint8Array(PIECE_BYTES);
  const size = 2 ** 32 + 5;
  // The long member's checksum would take seconds, and nothing here reads it.
  const sum = CRC32.buf;
  const spy = jest
    .spyOn(CRC32, 'buf')
    .mockImplementation((piece, seed) => (piece[0] === 0 ? 0 : sum(piece, seed)));
  const zip = await zipOf([
    ['long', { size, readRange: async (start, end) => zeros.subarray(0, end - start) }],
    ['next.json', sourceOf(Uint8Array.of(4))],
    ['last.json', sourceOf(Uint8Array.of(1, 2, 3))],
  ]);
  spy.mockRestore();
  const { listed, jsonEntries } = await listEntries(zip, noProgress);
  expect(listed.get('long')?.size).toBe(size);
  const read = [...jsonEntries.values()].map(async (entry) => [
    ...new Uint8Array(await entry.arrayBuffer()),
  ]);
  expect(await Promise.all(read)).toEqual([[4], [1, 2, 3]]);
  const sliced: number[] = [];
  await copyStored(zip, listed.get('last.json')!, async (piece) => void sliced.push(...piece));
  expect(sliced).toEqual([1, 2, 3]);
});

test('any range read through blocks is that range of the file', async () => {
  const bytes = new Uint8Array(Buffer.alloc(10 * PIECE_BYTES + 3, 'seven b'));
  const source = readInBlocks(sourceOf(bytes));
  const near = fc.tuple(fc.nat(10), fc.integer({ min: -5, max: 5 }));
  const lengths = fc.oneof(fc.nat(10), fc.constant(PIECE_BYTES + 2));
  await fc.assert(
    fc.asyncProperty(near, lengths, async ([block, offset], length) => {
      const start = Math.max(0, block * PIECE_BYTES + offset);
      const read = await source.readRange(start, start + length);
      expect(Buffer.compare(read, bytes.subarray(start, start + length))).toBe(0);
    }),
    { seed: 3, numRuns: 60 },
  );
});

test('a file that is shorter than its stated size fails the archive', async () => {
  const short = { ...sourceOf(Uint8Array.of(1)), size: 2 };
  await expect(zipOf([['short', short]])).rejects.toThrow('ended before');
});
