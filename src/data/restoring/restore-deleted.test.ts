import { drawingDeletionWords, projectDeletionWords } from '@/domain/deleted/deletion-extent';
import { amendmentTitle } from '@/domain/reports/amendment';
import { FreeLimitReached } from '@/domain/subscription/free-limits';
import { stageSmallAttachment } from '@tests/support/records/attachments';
import { deletedItems, restoreItem } from '@tests/support/records/deleted';
import {
  addSmallDrawing,
  entryValues,
  openSmallJob,
  stagePhoto,
  weldValues,
} from '@tests/support/records/small-job';
import { rotate } from '@tests/support/records/turn-drawing';
import { openTwoDevices, valuesOn } from '@tests/support/records/two-devices';
import { addIssuedReport } from '@tests/support/reports/issued-report';
import { backUp, restore, rowsIn } from '@tests/support/store/backups';
import type { NodeStore } from '@tests/support/store/node-store';
import { importFile } from '@tests/support/weld-log/weld-logs';

import { attach } from '../commands/attachments';
import { emptyRecentlyDeleted } from '../commands/deleted/empty-deleted';
import { deleteDrawing } from '../commands/drawings/drawings';
import { addRevision, deleteRevision, revertTo } from '../commands/drawings/revisions';
import { addEntry, addEntryToEach, deleteEntry, updateEntry } from '../commands/entries/entries';
import { makeIdsUniquePerDrawing } from '../commands/projects/projects';
import { setStatusByHand } from '../commands/statuses/hand-status';
import { mergeStamps } from '../commands/welders/merge-stamps';
import { cutOutWeld } from '../commands/welds/cut-out';
import { removeOwnField, saveOwnField } from '../commands/welds/own-fields';
import { createWeld, deleteWeld, updateWelds } from '../commands/welds/welds';
import { discardStaged, stageFile } from '../files/staged-files';
import { holdsDeleted } from '../queries/deleted/deleted-items';
import { getDrawingExtent, getProjectExtent } from '../queries/deleted/deletion-extent';
import { listFreedFiles } from '../queries/deleted/freed-files';
import { listAmendments } from '../queries/reports/amendments';

const at = (hour: number, dispositionId: string) =>
  entryValues({ dispositionId, performedAt: `2027-01-05T${hour}:00:00+00:00` });
const statusOn = (store: NodeStore) => valuesOn(store, 'statusId FROM welds').join();
const codesOn = (store: NodeStore) => valuesOn(store, 'code FROM welds ORDER BY code');

test('a weld is listed with who deleted it, and comes back as it was with no question', async () => {
  const { store, projectId, weldId } = await openSmallJob();
  const dimensions = [{ label: 'Leg', value: '5/16', required: '', unit: 'in' }];
  const photos = [await stagePhoto(store)];
  const entryId = await addEntry(store, weldId, { ...at(10, 'reject'), dimensions, photos });
  await addEntry(store, weldId, at(11, 'accept'));
  await attach(store, projectId, await stageSmallAttachment(store), [{ entryId }]);
  const all = () =>
    [
      'welds',
      'entries',
      'dimensions',
      'photos',
      'attachments',
      'attachment_pages',
      'attachment_links',
    ].map((table) =>
      rowsIn(store, table)
        .map((row) => JSON.stringify({ ...row!, isMadeHere: null }))
        .sort(),
    );
  const before = all();
  await deleteWeld(store, weldId);
  expect(await deletedItems(store, 'w-00')).toMatchObject([
    {
      title: 'Weld W-001',
      details: ['S-101 · 2 entries · 1 attachment'],
      by: valuesOn(store, 'name FROM inspectors')[0],
      photos: [{ path: photos[0]!.path }],
    },
  ]);
  expect(await deletedItems(store, 'W-2')).toHaveLength(0);
  expect(await restoreItem(store)).toBeNull();
  expect(all()).toEqual(before);
  expect(await store.read((db) => holdsDeleted(db, projectId))).toBe(false);
});

test('a printed weld whose ID is used again is renumbered, and amendments tell all of it', async () => {
  const { store, projectId, weldId } = await openSmallJob();
  await addIssuedReport(store, projectId);
  await deleteWeld(store, weldId);
  await createWeld(store, projectId, weldValues({ code: 'w-001' }));
  expect(await restoreItem(store)).toMatch(/comes back as W-002/);
  expect(codesOn(store)).toEqual(['W-002', 'w-001']);
  const amendments = await store.read((db) => listAmendments(db, projectId));
  expect(amendments.map(amendmentTitle)).toEqual(['Weld deleted', 'Weld restored', 'Weld edited']);
  expect(amendments[2]!.changes).toEqual([{ field: 'Weld ID', was: 'W-001', now: 'W-002' }]);
});

async function reviseToTheRight(store: NodeStore, drawingId: string) {
  const path = await stageFile(store, 'drawings', 'png', Uint8Array.of(1));
  const sheet = { imagePath: path, thumbnailPath: path, pdfPath: null, widthPx: 4, heightPx: 3 };
  await addRevision(
    store,
    drawingId,
    { ...sheet, sourceType: 'image', sourcePage: null },
    { revision: 'B' },
    [
      { from: { x: 0.1, y: 0.1 }, to: { x: 0.3, y: 0.1 } },
      { from: { x: 0.6, y: 0.8 }, to: { x: 0.8, y: 0.8 } },
    ],
  );
}

test('a pin follows the revision that came meanwhile, or is asked for again', async () => {
  const { store, projectId, drawingId, weldId } = await openSmallJob();
  const atEdge = await createWeld(store, projectId, weldValues({ code: 'W-002', drawingId }), {
    x: 0.95,
    y: 0.5,
  });
  for (const id of [weldId, atEdge]) await deleteWeld(store, id);
  await reviseToTheRight(store, drawingId);
  expect(await restoreItem(store, 'W-001')).toBeNull();
  expect(await restoreItem(store, 'W-002')).toMatch(/needs a new pin/);
  expect(valuesOn(store, 'round(pinX, 6) FROM welds ORDER BY code')).toEqual([0.45, null]);
});

test('a pin turns with a drawing that was rotated meanwhile', async () => {
  const { store, drawingId, weldId } = await openSmallJob();
  await deleteWeld(store, weldId);
  await rotate(store, drawingId, 1);
  expect(await restoreItem(store)).toBeNull();
  expect(rowsIn(store, 'welds')).toMatchObject([
    { pinX: expect.closeTo(0.5), pinY: expect.closeTo(0.25) },
  ]);
});

test('a weld that was pinned on a revision since deleted comes back with no pin', async () => {
  const { store, drawingId, weldId } = await openSmallJob();
  await reviseToTheRight(store, drawingId);
  await deleteWeld(store, weldId);
  for (const undo of [revertTo, deleteRevision])
    await undo(store, valuesOn(store, 'id FROM revisions')[0]!);
  expect(await restoreItem(store)).toMatch(/needs a new pin/);
  expect(rowsIn(store, 'welds')).toMatchObject([{ drawingId, pinX: null }]);
});

test('a weld comes back without a removed field, and under its welder’s merged stamp', async () => {
  const { store, projectId, weldId } = await openSmallJob();
  const key = await saveOwnField(store, projectId, { label: 'Class', carriesOver: false });
  await updateWelds(store, [weldId], { ownValues: { [key]: 'A1' } });
  const welders = ['07', 'K7'].map((id) => ({ id, pass: '' }));
  await createWeld(store, projectId, weldValues({ code: 'W-002', welders }));
  await deleteWeld(store, weldId);
  await removeOwnField(store, projectId, key);
  await mergeStamps(store, projectId, { from: '07', into: 'K7' });
  expect(await restoreItem(store)).toMatch(/loses “A1”/);
  expect(valuesOn(store, `ownValues || (welders->>'$[0].id') FROM welds`)).toEqual([
    '{}K7',
    '{}K7',
  ]);
});

test.each([
  [0, 0],
  [0, 1],
  [1, 0],
  [1, 1],
])(
  'a cut-out and its replacement are linked again, in any order (%i, %i)',
  async (goes, returns) => {
    const { store, weldId } = await openSmallJob();
    const cutOut = { cutOutOn: '2027-01-05', replacements: [{ code: 'R-1' }] };
    const [ids, codes] = [
      [weldId, ...(await cutOutWeld(store, weldId, cutOut))],
      ['W-001', 'R-1'],
    ];
    for (const which of [goes, 1 - goes]) await deleteWeld(store, ids[which]!);
    for (const which of [returns, 1 - returns]) await restoreItem(store, codes[which]);
    expect(valuesOn(store, 'replacesId FROM welds ORDER BY code')).toEqual([weldId, null]);
  },
);

test('a weld counts against the free limit once it is restored', async () => {
  const { store, projectId, weldId } = await openSmallJob();
  await deleteWeld(store, weldId);
  for (let n = 0; n < 25; n++) await createWeld(store, projectId, weldValues({ code: `F${n}` }));
  await expect(restoreItem(store)).rejects.toThrow(FreeLimitReached);
  expect(await deletedItems(store)).toHaveLength(1);
});

describe('an entry', () => {
  test('shows the change of status first, and closes what it closed before', async () => {
    const { store, weldId } = await openSmallJob();
    await addEntry(store, weldId, at(10, 'reject'));
    await deleteEntry(store, await addEntry(store, weldId, at(12, 'accept')));
    expect(await restoreItem(store)).toMatch(/^rejected → accepted\. It closes the VT Reject/);
  });

  test.each([
    ['recorded', 'rejected'],
    ['edited', 'rejected'],
    ['set by hand', 'hold'],
  ])('that accepts does not close an open item %s while it was deleted', async (how, status) => {
    const { store, weldId } = await openSmallJob();
    const first = await addEntry(store, weldId, at(10, ''));
    await deleteEntry(store, await addEntry(store, weldId, at(12, 'accept')));
    if (how === 'recorded') await addEntry(store, weldId, at(11, 'reject'));
    else if (how === 'edited') await updateEntry(store, first, at(10, 'reject'));
    else await setStatusByHand(store, weldId, 'hold');
    expect(await restoreItem(store)).toMatch(/^The .* stays open/);
    expect(statusOn(store)).toBe(status);
    await addEntry(store, weldId, at(13, 'accept'));
    expect(statusOn(store)).toBe('accepted');
  });

  test('that rejects is not closed by an Accept recorded while it was deleted', async () => {
    const { store, weldId } = await openSmallJob();
    await deleteEntry(store, await addEntry(store, weldId, at(10, 'reject')));
    await addEntry(store, weldId, at(12, 'accept'));
    expect(await restoreItem(store)).toMatch(/^accepted → rejected/);
  });

  test('and its reinspection count as before once both are back, in a restored copy too', async () => {
    const { store, projectId, weldId } = await openSmallJob();
    const reject = await addEntry(store, weldId, at(10, 'reject'));
    await deleteEntry(store, await addEntry(store, weldId, at(12, 'accept')));
    await deleteEntry(store, reject);
    await restore(store, await backUp(store, projectId), 'keep both');
    for (const words of ['Accept', 'Reject']) await restoreItem(store, words);
    expect(valuesOn(store, 'statusId FROM welds ORDER BY rowid')).toEqual(['pending', 'accepted']);
  });

  test('brings back its deleted weld, and an attachment that went with another entry', async () => {
    const { store, projectId, weldId } = await openSmallJob();
    const ids = [
      await addEntry(store, weldId, at(10, 'reject')),
      await addEntry(store, weldId, at(11, 'hold')),
    ];
    await attach(
      store,
      projectId,
      await stageSmallAttachment(store),
      ids.map((entryId) => ({ entryId })),
    );
    const pages = valuesOn(store, 'id FROM attachment_pages ORDER BY id');
    for (const id of ids) await deleteEntry(store, id);
    await deleteWeld(store, weldId);
    expect(await restoreItem(store, 'Reject')).toMatch(/Weld W-001 was deleted too/);
    expect(valuesOn(store, 'entryId FROM attachment_links')).toEqual([ids[0]]);
    expect(valuesOn(store, 'id FROM attachment_pages ORDER BY id')).toEqual(pages);
    expect(await deletedItems(store)).toMatchObject([{ title: 'Weld W-001 · VT Hold' }]);
  });

  test('that a later log brought again is not doubled, and hands over its attachment', async () => {
    const { store, projectId } = await openSmallJob();
    const load = (result: string) =>
      importFile(store, projectId, `Weld No,RT Result,RT Date\nW-001,${result}`);
    await load('REJ,2027-01-04');
    const [entryId] = valuesOn(store, 'id FROM entries');
    await attach(store, projectId, await stageSmallAttachment(store), [{ entryId }]);
    await deleteEntry(store, entryId!);
    await load('ACC,2027-01-02');
    await load('REJ,2027-01-04');
    const before = valuesOn(store, 'id FROM entries ORDER BY performedAt');
    expect(await restoreItem(store)).toMatch(/not added a second time/);
    expect(valuesOn(store, 'id FROM entries ORDER BY performedAt')).toEqual(before);
    expect(valuesOn(store, 'entryId FROM attachment_links')).toEqual(before.slice(-1));
  });
});

test('a restore reaches the other device, that of a drawing which lost in a merge too', async () => {
  const { phone, laptop, send, drawingId, weldId } = await openTwoDevices();
  await deleteDrawing(phone, drawingId);
  await addEntry(laptop, weldId, at(10, 'reject'));
  await addEntry(laptop, weldId, at(11, 'accept'));
  await send(phone, laptop, () => 'delete');
  expect(await deletedItems(laptop)).toMatchObject([
    { kind: 'drawing', details: ['1 weld · 2 entries'] },
  ]);
  await restoreItem(laptop);
  await send(laptop, phone);
  expect([statusOn(phone), statusOn(laptop)]).toEqual(['accepted', 'accepted']);
  expect(valuesOn(phone, 'pinX FROM welds')).toEqual([0.25]);
});

test('each report that was told of a deletion is told of the restore, whichever device issued it', async () => {
  const { phone, laptop, send, projectId, weldId } = await openTwoDevices((job) =>
    addIssuedReport(job.store, job.projectId),
  );
  await addIssuedReport(phone, projectId);
  await deleteWeld(laptop, weldId);
  await send(laptop, phone);
  await restoreItem(laptop);
  await send(laptop, phone);
  const amendments = await phone.read((db) => listAmendments(db, projectId));
  const told = amendments.flatMap((each) => (each.isRestoration ? each.reportNumbers : []));
  expect(new Set(told)).toEqual(new Set(['001', '002']));
});

test('emptying frees the files that it says, and not a photo that another weld shares', async () => {
  const { store, projectId, weldId } = await openSmallJob();
  const otherId = await createWeld(store, projectId, weldValues({ code: 'W-002' }));
  const [shared, own] = [await stagePhoto(store), await stagePhoto(store)];
  await addEntryToEach(store, [weldId, otherId], entryValues({ photos: [shared] }));
  await addEntry(store, weldId, entryValues({ photos: [own] }));
  await discardStaged(store, store.storedPaths());
  await deleteWeld(store, weldId);
  const [before, freed] = [
    store.storedPaths(),
    await store.read((db) => listFreedFiles(db, projectId)),
  ];
  expect(freed).toEqual([own.path, own.smallPath]);
  await emptyRecentlyDeleted(store, projectId);
  expect(store.storedPaths()).toEqual(before.filter((path) => !freed.includes(path)));
});

describe('deleting for good', () => {
  test('is asked with the counts and the reports that printed them', async () => {
    const { store, projectId, drawingId, weldId } = await openSmallJob();
    await addEntry(store, weldId, entryValues({ photos: [await stagePhoto(store)] }));
    await addIssuedReport(store, projectId);
    await deleteEntry(store, await addEntry(store, weldId, at(10, 'hold')));
    await deleteWeld(
      store,
      await createWeld(store, projectId, weldValues({ code: '2', drawingId })),
    );
    await deleteWeld(store, await createWeld(store, projectId, weldValues({ code: '3' })));
    const extent = await store.read((db) => getDrawingExtent(db, { id: drawingId, projectId }));
    expect(drawingDeletionWords(extent, false)).toBe(
      'This also deletes its 1 weld, with 1 entry and 1 photo. It takes 2 items in Recently deleted with it. Printed in report 001, which will not change. This cannot be undone.',
    );
    expect(drawingDeletionWords(extent, true)).toMatch(/keeps its 1 weld.*takes 1 item in/);
    expect(projectDeletionWords(await store.read((db) => getProjectExtent(db, projectId)))).toMatch(
      /1 drawing, 1 weld, 1 entry, 1 photo and 3 items in Recently deleted\. Issued report 001/,
    );
    await deleteDrawing(store, drawingId, { keepsWelds: true });
    expect(await deletedItems(store)).toMatchObject([{ title: 'Weld 3' }, { kind: 'entry' }]);
    expect(rowsIn(store, 'welds')).toMatchObject([{ drawingId: null, pinX: null }]);
    expect(rowsIn(store, 'photos')).toHaveLength(1);
  });

  test('keeps apart the IDs of welds kept from drawings on which they restart', async () => {
    const { store, projectId, drawingId } = await openSmallJob();
    store.sqlite.exec('UPDATE entitlement SET isPro = 1');
    await makeIdsUniquePerDrawing(store, projectId);
    const ids = [
      drawingId,
      await addSmallDrawing(store, projectId),
      await addSmallDrawing(store, projectId),
    ];
    for (const id of [...ids.slice(1), ''])
      await createWeld(store, projectId, weldValues({ drawingId: id }));
    for (const id of ids) await deleteDrawing(store, id, { keepsWelds: true });
    expect(valuesOn(store, 'loggedDrawing FROM welds ORDER BY rowid')).toEqual([
      'S-101 (deleted)',
      'S-101 (deleted 2)',
      'S-101',
      null,
    ]);
    const again = await addSmallDrawing(store, projectId);
    expect(valuesOn(store, 'drawingId FROM welds ORDER BY rowid')).toEqual([
      null,
      null,
      again,
      null,
    ]);
  });
});
