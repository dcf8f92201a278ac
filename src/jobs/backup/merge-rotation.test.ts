import { updateDrawing } from '@/data/commands/drawings/drawings';
import { addRevision, makeCurrentAgain, revertTo } from '@/data/commands/drawings/revisions';
import { addEntry } from '@/data/commands/entries/entries';
import { issueReport } from '@/data/commands/reports/issue-report';
import { arrangePin, createWeld, deleteWeld } from '@/data/commands/welds/welds';
import { stageFile } from '@/data/files/staged-files';
import { getDrawing } from '@/data/queries/drawings/drawings';
import { listWeldsOnRevision } from '@/data/queries/drawings/revisions';
import { entryValues, openSmallJob, weldValues } from '@tests/support/records/small-job';
import { openCopyingTurner, rotate } from '@tests/support/records/turn-drawing';
import { openTwoDevices, valuesOn } from '@tests/support/records/two-devices';
import { addDraft } from '@tests/support/reports/issued-report';
import type { NodeStore } from '@tests/support/store/node-store';
import { namedPaths } from '@tests/support/store/store-state';

import { turnSheet } from '../drawings/turn-sheet';

// W-001 starts at 0.25, 0.5. A quarter turn takes x, y to 1 - y, x.
const PINS = "round(pinX, 6) || ' ' || round(pinY, 6) FROM welds ORDER BY sortKey";

/** The new sheet has the current one's shape, and shows everything a tenth further right. */
async function revise(store: NodeStore, drawingId: string, revision: string) {
  const path = () => stageFile(store, 'drawings', 'png', Uint8Array.of(1));
  const current = (await store.read((db) => getDrawing(db, drawingId)))!;
  const files = { imagePath: await path(), thumbnailPath: await path() };
  const pair = (at: number) => ({ from: { x: at, y: at }, to: { x: at + 0.1, y: at } });
  const sheet = { ...current, ...files, quarterTurns: 0 };
  await addRevision(store, drawingId, sheet, { revision }, [pair(0.1), pair(0.6)]);
}

type Devices = Awaited<ReturnType<typeof openTwoDevices>>;

/** Each sends to the other. Returns the kinds of question asked, once both hold the same. */
async function exchange({ send }: Devices, first: NodeStore, second: NodeStore) {
  const previews = [await send(first, second), await send(second, first)];
  for (const select of [PINS, 'quarterTurns || imagePath || revision FROM drawings'])
    expect(valuesOn(first, select)).toEqual(valuesOn(second, select));
  for (const store of [first, second])
    expect(store.storedPaths()).toEqual(expect.arrayContaining(namedPaths(store.sqlite)));
  return previews.flatMap(({ questions }) => questions.map(({ kind }) => kind));
}

test('a pin and its balloon follow a rotation, which frees the old files and amends nothing', async () => {
  const { store, projectId, drawingId, weldId } = await openSmallJob();
  await arrangePin(store, weldId, { pin: { x: 0.25, y: 0.5 }, balloon: { x: 0.125, y: 0.25 } });
  await issueReport(store, await addDraft(store, projectId));
  await rotate(store, drawingId, 1);
  expect(valuesOn(store, PINS)).toEqual(['0.5 0.25']);
  expect(valuesOn(store, "balloonX || ' ' || balloonY FROM welds")).toEqual(['0.75 0.125']);
  expect(valuesOn(store, "widthPx || ' ' || heightPx FROM drawings")).toEqual(['3 4']);
  const [turnedPath] = valuesOn(store, 'imagePath FROM drawings');

  await rotate(store, drawingId, 3);
  expect(valuesOn(store, PINS)).toEqual(['0.25 0.5']);
  expect(store.storedPaths()).not.toContain(turnedPath);
  expect(valuesOn(store, 'id FROM amendments')).toEqual([]);
  await arrangePin(store, weldId, { pin: { x: 0.3, y: 0.5 }, balloon: null });
  expect(valuesOn(store, 'id FROM amendments')).toHaveLength(1);
});

test('a turned copy of a sheet that has since been replaced is refused', async () => {
  const { store, drawingId } = await openSmallJob();
  const from = (await store.read((db) => getDrawing(db, drawingId)))!;
  const to = await turnSheet(store, openCopyingTurner, from, 1);
  await revise(store, drawingId, 'B');
  const details = { title: 'Plan', number: '', revision: 'B' };
  await expect(updateDrawing(store, drawingId, details, { from, to })).rejects.toThrow(
    'has changed',
  );
});

test('pins go back and forth between revisions that were each rotated', async () => {
  const { store, projectId, drawingId } = await openSmallJob();
  await rotate(store, drawingId, 1);
  await revise(store, drawingId, 'B');
  await rotate(store, drawingId, 2);
  await createWeld(store, projectId, weldValues({ code: 'W-002', drawingId }), { x: 0.2, y: 0.1 });
  expect(valuesOn(store, PINS)).toEqual(['0.4 0.75', '0.2 0.1']);
  expect(await store.read((db) => listWeldsOnRevision(db, drawingId))).toMatchObject([
    { pinX: 0.5, pinY: 0.25 },
  ]);

  await revertTo(store, drawingId);
  expect(valuesOn(store, PINS)).toEqual(['0.5 0.25', '0.7 0.9']);
  await rotate(store, drawingId, 1);
  await createWeld(store, projectId, weldValues({ code: 'W-003', drawingId }), { x: 0.1, y: 0.7 });
  await makeCurrentAgain(store, valuesOn(store, 'id FROM revisions')[0]);
  expect(valuesOn(store, PINS)).toEqual(['0.4 0.75', '0.2 0.1', '0.2 0.1']);
});

describe.each(['phone', 'laptop'] as const)('when the %s sends first', (sender) => {
  async function open() {
    const devices = await openTwoDevices();
    const { phone, laptop, projectId, drawingId } = devices;
    return {
      ...devices,
      pin: (store: NodeStore, code: string, x: number, y: number) =>
        createWeld(store, projectId, weldValues({ code, drawingId }), { x, y }),
      meet: () =>
        sender === 'phone' ? exchange(devices, phone, laptop) : exchange(devices, laptop, phone),
    };
  }

  test('one device rotates while the other pins, prints and relabels', async () => {
    const { phone, laptop, projectId, drawingId, pin, meet } = await open();
    await rotate(phone, drawingId, 1);
    await pin(laptop, 'W-002', 0.1, 0.2);
    await updateDrawing(laptop, drawingId, { title: 'Plan', number: 'S-101', revision: '0' });
    await issueReport(laptop, await addDraft(laptop, projectId));
    expect(await meet()).toEqual([]);
    expect(valuesOn(laptop, PINS)).toEqual(['0.5 0.25', '0.8 0.1']);
    expect(valuesOn(phone, 'revision FROM drawings')).toEqual(['0']);
    expect(valuesOn(laptop, 'id FROM amendments UNION SELECT id FROM revisions')).toEqual([]);
  });

  test('both rotate, differently, and pin', async () => {
    const { phone, laptop, drawingId, pin, meet } = await open();
    await rotate(phone, drawingId, 1);
    await pin(phone, 'W-002', 0.8, 0.1);
    await rotate(laptop, drawingId, 2);
    await pin(laptop, 'W-003', 0.7, 0.6);
    expect(await meet()).toEqual([]);
    await rotate(phone, drawingId, 4 - Number(valuesOn(phone, 'quarterTurns FROM drawings')[0]));
    expect(valuesOn(phone, PINS)).toEqual(['0.25 0.5', '0.1 0.2', '0.3 0.4']);
  });

  test('a new revision beats a rotation unasked, and the old sheet stays rotated', async () => {
    const { phone, laptop, drawingId, pin, meet } = await open();
    await rotate(phone, drawingId, 1);
    await pin(phone, 'W-002', 0.8, 0.1);
    await revise(laptop, drawingId, 'B');
    expect(await meet()).toEqual([]);
    expect(valuesOn(phone, 'revision FROM drawings')).toEqual(['B']);
    expect(valuesOn(phone, PINS)).toEqual(['0.35 0.5', '0.2 0.2']);
    await revertTo(laptop, drawingId);
    expect(valuesOn(laptop, PINS)).toEqual(['0.5 0.25', '0.8 0.1']);
  });

  test('a rotated revision that loses to another comes back with its pins', async () => {
    const { phone, laptop, drawingId, pin, meet } = await open();
    await revise(phone, drawingId, 'B');
    await rotate(phone, drawingId, 1);
    await revise(laptop, drawingId, 'C');
    await rotate(laptop, drawingId, 2);
    await pin(laptop, 'W-002', 0.7, 0.6);
    expect(await meet()).toEqual(['revision']);
    expect(valuesOn(phone, PINS)).toEqual(['0.65 0.5', '0.7 0.6']);
    await makeCurrentAgain(phone, valuesOn(phone, "id FROM revisions WHERE revision = 'B'")[0]);
    expect(valuesOn(phone, PINS)).toEqual(['0.5 0.35', '0.6 0.3']);
  });

  test('a pin moved by hand is the default over one that only followed', async () => {
    const { phone, laptop, drawingId, weldId, meet } = await open();
    await rotate(phone, drawingId, 1);
    await arrangePin(laptop, weldId, { pin: { x: 0.1, y: 0.2 }, balloon: null });
    expect(await meet()).toEqual(['field']);
    expect(valuesOn(phone, PINS)).toEqual(['0.8 0.1']);
  });

  test('a rotation does not bring back a weld that the other device deleted', async () => {
    const { phone, laptop, drawingId, weldId, meet } = await open();
    await rotate(phone, drawingId, 1);
    await deleteWeld(laptop, weldId);
    expect(await meet()).toEqual([]);
    expect(valuesOn(phone, PINS)).toEqual([]);
  });

  test('a weld deleted between two rotations and brought back by a merge is on its joint', async () => {
    const { phone, laptop, drawingId, weldId, meet } = await open();
    await rotate(phone, drawingId, 1);
    await deleteWeld(phone, weldId);
    await rotate(phone, drawingId, 1);
    await addEntry(laptop, weldId, entryValues());
    expect(await meet()).toEqual(['deletion']);
    expect(valuesOn(phone, PINS)).toEqual(['0.75 0.5']);
  });
});
