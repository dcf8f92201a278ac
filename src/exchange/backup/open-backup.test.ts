import { unzipSync, zipSync, type Zippable } from 'fflate';

import { joined, PIECE_BYTES } from '@/lib/pieces';
import { noProgress } from '@/lib/progress';
import { writeWhole } from '@/lib/write-whole';
import { openTestStore } from '@tests/support/records/small-job';

import { openBackup } from './open-backup';
import { startBackup } from './write-backup';

const FILES = [0, 1, 2.5 * PIECE_BYTES, 70_001, PIECE_BYTES].map(
  (size, at) => [`photos/${at}.jpg`, Buffer.alloc(size, `Photo no. ${at}`)] as const,
);

async function backUp() {
  const { files } = await openTestStore();
  for (const [path, bytes] of FILES) await writeWhole(files.create(path), (write) => write(bytes));
  const paths = FILES.map(([path]) => path);
  const about = { scope: 'everything', madeAt: '2027-01-06T09:00:00Z' } as const;
  const chunks: Uint8Array[] = [];
  const backup = await startBackup(about, async (chunk) => void chunks.push(chunk), noProgress);
  await backup.finish(paths, files, noProgress);
  return Buffer.concat(chunks);
}

async function expectWhole(zip: Uint8Array) {
  const readRange = async (start: number, end: number) => zip.subarray(start, end);
  const backup = await openBackup({ size: zip.length, readRange }, noProgress);
  const { files } = await openTestStore();
  for (const [path, bytes] of FILES) {
    await backup.unpack(path, files, path, noProgress);
    expect(bytes.equals(await files.read(path))).toBe(true);
  }
}

test('files come back whole, from an empty one to one over several blocks', async () => {
  await expectWhole(await backUp());
});

test('so they do after a tool has compressed some, added fields and put a program in front', async () => {
  const extra = { 0x7875: new Uint8Array(11) };
  const members = Object.entries(unzipSync(await backUp())).reverse();
  const mixed: Zippable = Object.fromEntries(
    members.map(([name, bytes], at) => [name, [bytes, { level: at % 2 ? 0 : 1, extra }]]),
  );
  await expectWhole(joined([new Uint8Array(333), zipSync(mixed)]));
});

test.each<[string, (nameAt: number) => number]>([
  ['signature', (nameAt) => nameAt - 30],
  ['name’s length', (nameAt) => nameAt - 4],
  ['first block', (nameAt) => nameAt + 100],
  ['last block', (nameAt) => nameAt + 2.5 * PIECE_BYTES],
])('a flipped bit in a member’s %s is refused by name', async (_, place) => {
  const zip = await backUp();
  zip[place(zip.indexOf('files/photos/2.jpg'))] ^= 1;
  await expect(expectWhole(zip)).rejects.toThrow('files/photos/2.jpg is not what it declares');
});
