import { crc32 } from 'node:zlib';

import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { addEntry } from '@/data/commands/entries/entries';
import {
  entryValues,
  openSmallJob,
  openTestStore,
  stagePhoto,
} from '@tests/support/records/small-job';
import { backUp, contentsOf, restore } from '@tests/support/store/backups';

type Members = Record<string, Uint8Array>;
const rezipped = (change: (members: Members) => void) => (bytes: Uint8Array) => {
  const members = unzipSync(bytes);
  change(members);
  return zipSync(members);
};
const rewrite = (members: Members, name: string, change: (text: string) => string) => {
  members[name] = strToU8(change(strFromU8(members[name]!)));
};
/** Edits a member, and updates the manifest to match. */
const forged = (name: string, change: (text: string) => string) =>
  rezipped((members) => {
    rewrite(members, name, change);
    const manifest = JSON.parse(strFromU8(members['backup.json']!));
    manifest.members[name] = { size: members[name]!.length, crc32: crc32(members[name]!) };
    members['backup.json'] = strToU8(JSON.stringify(manifest));
  });
const lastFile = (members: Members) =>
  Object.keys(members).findLast((name) => name.startsWith('files/'))!;

/** With `hasJob`, the other device holds the job as it was before its entry. */
async function setUp(hasJob = false) {
  const { store, projectId, weldId } = await openSmallJob();
  const other = await openTestStore();
  if (hasJob) await restore(other, await backUp(store, projectId));
  const photo = await stagePhoto(store);
  await addEntry(store, weldId, entryValues({ dispositionId: 'reject', photos: [photo] }));
  return { other, bytes: await backUp(store, projectId), before: await contentsOf(other) };
}

test.each<[string, (bytes: Uint8Array) => Uint8Array, string]>([
  ['truncated', (bytes) => bytes.slice(0, -200), 'is cut short'],
  ['empty', () => new Uint8Array(), 'is not a backup made by this app'],
  ['no zip', () => strToU8('Weld ID,Welder\nW-1,07'), 'is not a backup made by this app'],
  [
    'another zip',
    () => zipSync({ 'notes.txt': strToU8('hello') }),
    'is not a backup made by this app',
  ],
  [
    'newer',
    rezipped((all) =>
      rewrite(all, 'backup.json', (t) => t.replace(/"version": \d+/, '"version": 999')),
    ),
    'newer version',
  ],
  [
    'a result edited',
    rezipped((all) => rewrite(all, 'records/entries.json', (t) => t.replace('Reject', 'Accept'))),
    'entries.json has changed',
  ],
  ['a file taken out', rezipped((all) => delete all[lastFile(all)]), 'is missing'],
  [
    'a file that grows',
    rezipped((all) => (all[lastFile(all)] = new Uint8Array(5e6))),
    'unpacks to more than it declares',
  ],
  [
    'a member outside its folder',
    rezipped((all) => (all['../outside.jpg'] = new Uint8Array(1))),
    'leaves its folder',
  ],
  [
    'a record that points outside',
    forged('records/photos.json', (t) => t.replace('"photos/', '"photos/../../')),
    'leaves its folder',
  ],
  [
    'a record of the wrong shape',
    forged('records/welds.json', (t) => t.replace('"pinX":0.25', '"pinX":"left"')),
    'wrong pinX',
  ],
  [
    'no Pending',
    forged('records/status_labels.json', (t) => t.replace('"pending"', '"new"')),
    'Pending status is missing',
  ],
  ['a record that leads nowhere', forged('records/welds.json', () => '[]'), 'leads nowhere'],
  [
    'a flipped bit in its last file',
    (bytes) => {
      const at = Buffer.from(bytes).lastIndexOf(Uint8Array.of(1, 2, 3, 0x50, 0x4b));
      return bytes.with(at, 9);
    },
    'is not what it declares',
  ],
])('%s: a restore and a merge refuse it by name, with nothing changed', async (_, spoil, cause) => {
  for (const isMerge of [false, true]) {
    const { other, bytes, before } = await setUp(isMerge);
    await expect(restore(other, spoil(bytes), 'merge')).rejects.toThrow(
      new RegExp(`^“job.zip” .*${cause}.*Nothing was changed`),
    );
    expect(await contentsOf(other)).toEqual(before);
  }
});

test('a backup with no room, or cancelled, changes nothing either', async () => {
  const { other, bytes, before } = await setUp();
  await expect(restore(other, bytes, null, { signal: AbortSignal.abort() })).rejects.toThrow(
    'Cancelled',
  );
  other.files.freeBytes = async () => 5;
  await expect(restore(other, bytes)).rejects.toThrow(/“job.zip” needs .* free/);
  expect(await contentsOf(other)).toEqual(before);
});

test('a backup that was unpacked and zipped again, folder and all, still restores', async () => {
  const { other, bytes } = await setUp();
  expect(
    await restore(other, zipSync({ 'My backup': unzipSync(bytes), '__MACOSX/._x': strToU8('x') })),
  ).toHaveLength(1);
});
