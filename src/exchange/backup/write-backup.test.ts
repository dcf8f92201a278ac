import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import type { BackupRow } from '@/domain/backup/backup';
import { joined } from '@/lib/pieces';
import { noProgress } from '@/lib/progress';
import { nodeFiles } from '@tests/support/store/node-files';

const LIMITS = { PART_LENGTH: 500, LARGEST_JSON: 3000, LARGEST_RECORDS: 10_000 };
jest.doMock('./format', () => ({ ...jest.requireActual('./format'), ...LIMITS }));
const { startBackup } = jest.requireActual<typeof import('./write-backup')>('./write-backup');
const { openBackup } = jest.requireActual<typeof import('./open-backup')>('./open-backup');

const entriesOf = (letter: string) =>
  Array.from({ length: 60 }, (_, id) => ({ id, notes: letter.repeat(100) }));

async function backUp(entries: BackupRow[]) {
  const chunks: Uint8Array[] = [];
  const backup = await startBackup(
    { scope: 'everything', madeAt: '2027-01-06T09:00:00Z' },
    async (chunk) => void chunks.push(chunk),
    async () => undefined,
  );
  await backup.addRows('entries', entries.slice(0, 7));
  await backup.addRows('entries', entries.slice(7));
  await backup.addRows('photos', []);
  await backup.finish([], nodeFiles('unused'), noProgress);
  return joined(chunks);
}

const open = (bytes: Uint8Array) =>
  openBackup(
    { size: bytes.length, readRange: async (from, to) => bytes.slice(from, to) },
    noProgress,
  );

test('a table too large for one member is split over several, and comes back in order', async () => {
  const bytes = await backUp(entriesOf('x'));
  expect(Object.keys(unzipSync(bytes))).toContain('records/entries.12.json');
  expect((await open(bytes)).records).toEqual({ entries: entriesOf('x'), photos: [] });
});

test('a backup that has lost a part of a table is refused', async () => {
  const members = unzipSync(await backUp(entriesOf('x')));
  delete members['records/entries.3.json'];
  await expect(open(zipSync(members))).rejects.toThrow('entries.3.json is missing');

  const manifest = JSON.parse(strFromU8(members['backup.json']!));
  delete manifest.members['records/entries.3.json'];
  members['backup.json'] = strToU8(JSON.stringify(manifest));
  await expect(open(zipSync(members))).rejects.toThrow('some of its records are missing');
});

test('a backup that a restore would refuse for its size is not made', async () => {
  await expect(backUp(entriesOf('é'))).rejects.toThrow('Back up each project alone');
});
