import { mkdtempSync, readFileSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';

import { deleteDrawing } from '@/data/commands/drawings/drawings';
import { addRevision } from '@/data/commands/drawings/revisions';
import { addEntry, deleteEntry, updateEntry } from '@/data/commands/entries/entries';
import { updateProject } from '@/data/commands/projects/projects';
import { issueReport } from '@/data/commands/reports/issue-report';
import { setStatusByHand } from '@/data/commands/statuses/hand-status';
import { createWeld, deleteWeld, updateWelds } from '@/data/commands/welds/welds';
import { stageFile } from '@/data/files/staged-files';
import { suggestWeldId } from '@/data/queries/welds/welds';
import type { Store } from '@/data/store';
import { EXAMINATION_KEYS } from '@/domain/records/examination';
import { FORMATS } from '@tests/formats/kept-formats';
import {
  entryValues,
  openSmallJob,
  openTestStore,
  projectValues,
  stagePhoto,
  weldValues,
} from '@tests/support/records/small-job';
import { openTwoDevices, valuesOn } from '@tests/support/records/two-devices';
import { addDraft } from '@tests/support/reports/issued-report';
import { backUp, merge, restore, sendChanges } from '@tests/support/store/backups';
import { recordsIn } from '@tests/support/store/store-state';
import { importFile } from '@tests/support/weld-log/weld-logs';

const result = (dispositionId: string, day: number, more = {}) =>
  entryValues({ dispositionId, performedAt: `2027-01-0${day}T10:00:00+00:00`, ...more });

const STATUSES = 'statusId FROM welds ORDER BY sortKey';

/** The new sheet shows everything that much further right. */
async function revise(store: Store, drawingId: string, revision: string, shift: number) {
  const path = () => stageFile(store, 'drawings', 'png', Uint8Array.of(1));
  const sheet = {
    imagePath: await path(),
    thumbnailPath: await path(),
    pdfPath: null,
    widthPx: 4,
    heightPx: 3,
    sourceType: 'image',
    sourcePage: null,
  } as const;
  const pair = (at: number) => ({ from: { x: at, y: at }, to: { x: at + shift, y: at } });
  await addRevision(store, drawingId, sheet, { revision }, [pair(0.1), pair(0.6)]);
}

test('edits to different fields both stay, and one field changed twice is asked once', async () => {
  const { phone, laptop, weldId, send } = await openTwoDevices();
  await updateWelds(phone, [weldId], { size: '5/16', wps: 'A' });
  await updateWelds(laptop, [weldId], { size: '1/4', spool: 'SP-1' });
  const { questions } = await send(laptop, phone, () => 'there');
  expect(questions).toMatchObject([
    {
      subject: 'Weld W-001',
      options: [{ label: 'This device: 5/16' }, { label: 'The other device: 1/4' }],
    },
  ]);
  expect((await send(phone, laptop)).questions).toEqual([]);
  for (const store of [phone, laptop]) {
    expect(valuesOn(store, 'size || wps || spool FROM welds')).toEqual(['1/4ASP-1']);
    expect(valuesOn(store, 'words FROM lost_values')).toEqual(['5/16']);
  }
});

test('a box that the project’s form saved blank is no edit', async () => {
  const { phone, laptop, projectId, send } = await openTwoDevices();
  const [inspectorId] = valuesOn(phone, 'inspectorId FROM projects');
  const save = (store: Store, values: string[]) => {
    const examination = Object.fromEntries(values.map((each, at) => [EXAMINATION_KEYS[at], each]));
    return updateProject(
      store,
      projectId,
      projectValues({ inspectorId, newInspector: null, examination }),
    );
  };
  await save(phone, ['', '']);
  await save(laptop, ['Typed']);
  expect(await send(laptop, phone)).toMatchObject({ questions: [] });
  await save(phone, ['Typed', '']);
  expect(await send(laptop, phone)).toMatchObject({ incoming: [], hasWorkToSend: false });
});

test('saving an entry again renews neither its photos nor its dimensions', async () => {
  let [entryId, saved] = ['', entryValues()];
  const { phone, laptop, send } = await openTwoDevices(async ({ store, weldId }) => {
    const dimensions = [{ label: 'Leg', value: '1/4', required: '', unit: 'in' }];
    saved = result('reject', 5, { dimensions, photos: [await stagePhoto(store)] });
    entryId = await addEntry(store, weldId, saved);
  });
  await updateEntry(phone, entryId, { ...saved, observation: 'Undersize' });
  await updateEntry(laptop, entryId, {
    ...saved,
    dimensions: [{ ...saved.dimensions[0], value: '3/16' }],
    photos: [{ ...saved.photos[0], caption: 'Toe' }],
  });
  expect((await send(laptop, phone)).questions).toEqual([]);
  expect(
    valuesOn(phone, 'observation || value || caption FROM entries, dimensions, photos'),
  ).toEqual(['Undersize3/16Toe']);
});

test.each([
  ['open', 'rejected'],
  ['closed', 'accepted'],
])(
  'a later Accept from a device that did not hold the Reject, answered “%s”',
  async (answer, status) => {
    const { phone, laptop, weldId, send } = await openTwoDevices();
    await addEntry(phone, weldId, result('reject', 4));
    await addEntry(laptop, weldId, result('accept', 9));
    const defaults: string[] = [];
    const preview = await send(
      phone,
      laptop,
      (question) => defaults.push(question.answer) && answer,
    );
    expect(defaults).toEqual(['open']);
    expect(preview.statusChanges).toEqual(
      answer === 'open' ? [{ from: 'Accepted', to: 'Rejected', welds: ['W-001'] }] : [],
    );
    expect((await send(laptop, phone)).questions).toEqual([]);
    expect([phone, laptop].flatMap((store) => valuesOn(store, STATUSES))).toEqual([status, status]);

    await addEntry(phone, weldId, result('accept', 5));
    expect(valuesOn(phone, STATUSES)).toEqual(['accepted']);
  },
);

test('a Hold set by hand outlasts the other device’s Accept, and its Accepted by hand', async () => {
  const { phone, laptop, weldId, send } = await openTwoDevices();
  await setStatusByHand(phone, weldId, 'hold');
  await setStatusByHand(laptop, weldId, 'pending');
  await setStatusByHand(laptop, weldId, 'accepted');
  await send(laptop, phone);
  expect(valuesOn(phone, STATUSES)).toEqual(['hold']);
  await addEntry(laptop, weldId, result('accept', 9));
  await send(laptop, phone);
  expect(valuesOn(phone, STATUSES)).toEqual(['hold']);
});

test('one device’s stage and the other’s Accept make no result that nobody recorded', async () => {
  let id = '';
  const { phone, laptop, send } = await openTwoDevices(
    async ({ store, weldId }) => (id = await addEntry(store, weldId, result('reject', 4))),
  );
  await updateEntry(phone, id, result('reject', 4, { method: 'RT' }));
  await updateEntry(laptop, id, result('accept', 4));
  await send(phone, laptop);
  expect(valuesOn(laptop, 'method || dispositionName FROM entries')).toEqual(['RTReject']);
});

test('no default brings back an Accept that was deleted', async () => {
  let id = '';
  const { phone, laptop, send } = await openTwoDevices(
    async ({ store, weldId }) => (id = await addEntry(store, weldId, result('accept', 4))),
  );
  await deleteEntry(phone, id);
  await updateEntry(laptop, id, result('accept', 4, { notes: 'East side' }));
  expect((await send(laptop, phone)).questions).toMatchObject([{ kind: 'deletion' }]);
  expect(valuesOn(phone, STATUSES)).toEqual(['pending']);
  expect(valuesOn(phone, `"row"->>'notes' FROM deleted_records`)).toEqual(['East side']);
});

test('a deleted weld that the other device inspected comes back with the entries of both', async () => {
  const { phone, laptop, weldId, send } = await openTwoDevices();
  await addEntry(phone, weldId, result('reject', 4));
  await deleteWeld(phone, weldId);
  await addEntry(laptop, weldId, result('accept', 5));
  await send(phone, laptop);
  expect(valuesOn(laptop, STATUSES)).toEqual(['rejected']);
  expect(valuesOn(laptop, 'key FROM deleted_records')).toEqual([]);
});

test('a deleted drawing goes for good, with its files, unless the other device worked on it', async () => {
  const { phone, laptop, projectId, drawingId, weldId, send } = await openTwoDevices();
  const tablet = await openTestStore();
  await restore(tablet, await backUp(phone, projectId));
  await deleteDrawing(phone, drawingId);
  await addEntry(laptop, weldId, result('reject', 4));
  const deletion = await sendChanges(phone, projectId);
  expect((await merge(tablet, deletion)).statusChanges).toEqual([
    { from: 'Pending', to: 'Deleted', welds: ['W-001'] },
  ]);
  expect(tablet.storedPaths()).toEqual([]);

  expect((await merge(laptop, deletion)).questions).toMatchObject([
    { subject: 'Drawing S-101', answer: 'keep' },
  ]);
  expect((await send(laptop, phone)).missingFiles).toEqual([]);
  expect(valuesOn(phone, STATUSES)).toEqual(['rejected']);
  expect(phone.storedPaths()).toEqual(laptop.storedPaths());
});

test('one weld ID made on both devices is renumbered alike on both, even if their files cross', async () => {
  const { phone, laptop, projectId, send } = await openTwoDevices();
  for (const store of [phone, laptop])
    for (const code of ['W-002', 'W-003'])
      await createWeld(store, projectId, weldValues({ code, spool: store.folder }));
  const files = [await sendChanges(phone, projectId), await sendChanges(laptop, projectId)];
  await merge(laptop, files[0]);
  await merge(phone, files[1]);
  expect(valuesOn(phone, 'code FROM welds ORDER BY sortKey').join()).toBe(
    'W-001,W-002,W-003,W-004,W-005',
  );
  expect(new Set(valuesOn(phone, "spool FROM welds WHERE code > 'W-003'")).size).toBe(1);
  expect(await send(phone, laptop)).toMatchObject({ questions: [], incoming: [] });
});

test('by default an ID that one device rejected does not pass to the other’s accepted weld', async () => {
  const { phone, laptop, projectId, send } = await openTwoDevices();
  for (const [store, code, disposition] of [
    [phone, 'W-002', 'reject'],
    [phone, 'W-003', 'accept'],
    [laptop, 'W-002', 'accept'],
    [laptop, 'W-003', 'reject'],
  ] as const)
    await addEntry(
      store,
      await createWeld(store, projectId, weldValues({ code })),
      result(disposition, 4),
    );
  await send(laptop, phone);
  expect(valuesOn(phone, STATUSES).slice(1).join()).toBe('rejected,rejected,accepted,accepted');
});

test('later work on a weld that was joined to its twin goes to the twin, unasked', async () => {
  const { phone, laptop, projectId, send } = await openTwoDevices();
  const add = async (store: typeof phone) => ({
    store,
    id: await createWeld(store, projectId, weldValues({ code: 'W-002' })),
  });
  const [kept, joined] = [await add(phone), await add(laptop)].sort((a, b) =>
    a.id < b.id ? -1 : 1,
  );
  await send(joined.store, kept.store, () => 'same');
  await addEntry(joined.store, joined.id, result('reject', 4));
  await updateWelds(joined.store, [joined.id], { size: '1/4' });
  expect((await send(joined.store, kept.store)).questions).toEqual([]);
  expect(valuesOn(kept.store, "id || size || statusId FROM welds WHERE code > 'W-001'")).toEqual([
    `${kept.id}1/4rejected`,
  ]);
});

test('a log imported on both devices gives each weld and each result once', async () => {
  const { phone, laptop, projectId, send } = await openTwoDevices();
  const log = 'Weld No,RT Result,RT Date\nP-1,REJ,2027-01-04\nP-2,ACC,2027-01-04';
  for (const store of [phone, laptop])
    await importFile(store, projectId, log, { meanings: { ACC: 'accept', REJ: 'reject' } });
  await send(laptop, phone);
  expect(
    valuesOn(
      phone,
      'code || dispositionName FROM entries JOIN welds ON welds.id = weldId ORDER BY 1',
    ),
  ).toEqual(['P-1Reject', 'P-2Accept']);
});

test('pins placed on an earlier or a rival revision follow their joints, and the rival is kept', async () => {
  const { phone, laptop, projectId, drawingId, send } = await openTwoDevices();
  await revise(phone, drawingId, 'C', 0.2);
  await createWeld(laptop, projectId, weldValues({ code: 'W-002', drawingId }), { x: 0.5, y: 0.5 });
  expect((await send(laptop, phone)).questions).toEqual([]);
  const PINS = 'round(pinX, 6) FROM welds ORDER BY sortKey';
  expect(valuesOn(phone, PINS)).toEqual([0.45, 0.7]);

  await revise(laptop, drawingId, 'B', 0.1);
  await createWeld(laptop, projectId, weldValues({ code: 'W-003', drawingId }), { x: 0.2, y: 0.5 });
  expect((await send(laptop, phone)).questions).toMatchObject([
    { kind: 'revision', answer: 'here' },
  ]);
  await send(phone, laptop);
  expect(valuesOn(laptop, PINS)).toEqual([0.45, 0.7, 0.3]);
  expect(
    valuesOn(
      laptop,
      'revision FROM drawings UNION ALL SELECT revision FROM (SELECT * FROM revisions ORDER BY sequence)',
    ),
  ).toEqual(['C', 'A', 'B']);
});

test('an edit to what the other device printed meanwhile leaves one amendment', async () => {
  const { phone, laptop, projectId, weldId, send } = await openTwoDevices();
  await issueReport(phone, await addDraft(phone, projectId));
  await updateWelds(laptop, [weldId], { size: '1/4' });
  const fromPhone = await sendChanges(phone, projectId);
  await send(laptop, phone);
  await merge(laptop, fromPhone);
  await updateWelds(laptop, [weldId], { size: '3/8' });
  await send(laptop, phone);
  expect(valuesOn(phone, "changes->>'$[0].now' FROM amendments ORDER BY sequence")).toEqual([
    '1/4',
    '3/8',
  ]);
});

test('the next ID stays in this device’s own series', async () => {
  const { phone, laptop, projectId, send } = await openTwoDevices();
  await createWeld(laptop, projectId, weldValues({ code: 'FW-7' }));
  await send(laptop, phone);
  expect(await phone.read((db) => suggestWeldId(db, projectId))).toBe('W-002');
});

test('Send changes leaves out what was sent, and what went astray comes with a later file', async () => {
  const { phone, laptop, projectId, weldId, send } = await openTwoDevices();
  await addEntry(laptop, weldId, result('reject', 4, { photos: [await stagePhoto(laptop)] }));
  await sendChanges(laptop, projectId);
  expect((await send(laptop, phone)).missingFiles).toHaveLength(2);
  expect(valuesOn(phone, STATUSES)).toEqual(['rejected']);
  await send(phone, laptop);
  expect((await send(laptop, phone)).missingFiles).toEqual([]);
  expect(phone.storedPaths()).toEqual(laptop.storedPaths());
  await expect(
    restore(await openTestStore(), await sendChanges(laptop, projectId)),
  ).rejects.toThrow('holds only changes to “Bay 3 Columns”');
});

test('Replace with a backup without photos keeps the photos that are here', async () => {
  const { store, projectId, weldId } = await openSmallJob();
  await addEntry(store, weldId, result('reject', 4, { photos: [await stagePhoto(store)] }));
  const small = await backUp(store, projectId, 'photos');
  expect(valuesOn(store, '1 FROM last_backups')).toEqual([]);
  await restore(store, await backUp(store, projectId), 'replace');
  await restore(store, small, 'replace');
  expect(store.storedPaths()).toEqual(expect.arrayContaining(valuesOn(store, 'path FROM photos')));
});

test('a file of another job is refused by name, and a cancelled merge changes nothing', async () => {
  const { phone, laptop, projectId, weldId } = await openTwoDevices();
  const other = await openSmallJob();
  await addEntry(laptop, weldId, result('reject', 4));
  const before = recordsIn(phone.sqlite);
  await expect(
    restore(phone, await backUp(other.store, other.projectId), null, {
      mergeInto: { id: projectId, name: 'Bay 3' },
    }),
  ).rejects.toThrow('“job.zip” is of another job. It holds “Bay 3 Columns”');
  expect(
    await restore(phone, await backUp(laptop, projectId), 'merge', { onPreview: async () => null }),
  ).toBeNull();
  expect(recordsIn(phone.sqlite)).toEqual(before);
});

test('a backup of version 1 merges into its upgraded database, and undoes nothing done since', async () => {
  const kept = (name: string) =>
    new Uint8Array(gunzipSync(readFileSync(join(FORMATS, 'database-2-backup-1', `${name}.gz`))));
  const folder = mkdtempSync(join(tmpdir(), 'weld-store-'));
  writeFileSync(join(folder, 'records.sqlite'), kept('records.sqlite'));
  const store = await openTestStore(folder);
  const [edited, deleted] = valuesOn(store, 'id FROM welds WHERE size NOT NULL');
  await updateWelds(store, [edited], { size: '9/16' });
  await deleteWeld(store, deleted);
  const amendments = valuesOn(store, 'id FROM amendments');
  expect(await merge(store, kept('backup.zip'))).toMatchObject({
    incoming: [],
    questions: [],
    statusChanges: [],
  });
  expect(valuesOn(store, `size FROM welds WHERE id IN ('${edited}', '${deleted}')`)).toEqual([
    '9/16',
  ]);
  expect(valuesOn(store, 'id FROM amendments')).toEqual(amendments);
});
