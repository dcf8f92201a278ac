import fc from 'fast-check';

import { arrangementOf } from '@/domain/pins/pin-arrangement';
import type { Sheet } from '@/domain/records';
import { FULL_REPORT } from '@/domain/reports/report';
import { carry, type PointMatch } from '@/domain/revisions/alignment';
import { returnWords } from '@/domain/revisions/revision-outcome';
import { alignmentToCurrent, nextRevision } from '@/domain/revisions/revisions';
import { FreeLimitReached } from '@/domain/subscription/free-limits';
import { saveDraft } from '@/jobs/reports/save-draft';
import {
  addSmallDrawing,
  entryValues,
  openSmallJob,
  weldValues,
} from '@tests/support/records/small-job';
import { backUp, restore } from '@tests/support/store/backups';

import { deleteDrawing, updateDrawing } from './drawings';
import { addRevision, deleteRevision, makeCurrentAgain, revertTo } from './revisions';
import { discardStaged, stageFile } from '../../files/staged-files';
import { getDrawing, listDrawings } from '../../queries/drawings/drawings';
import {
  getOutcomeOfReturn,
  listPastRevisions,
  listWeldsOnRevision,
} from '../../queries/drawings/revisions';
import { getEntry } from '../../queries/entries';
import { getReportSnapshot } from '../../queries/reports/report-snapshot';
import { getWeld } from '../../queries/welds/welds';
import { linkEntriesToRevisions } from '../../upgrades/link-entries-to-revisions';
import { addEntry } from '../entries/entries';
import { issueReport } from '../reports/issue-report';
import { arrangePin, createWeld, deleteWeld, updateWeld } from '../welds/welds';

const shift = (x: number): PointMatch => [
  { from: { x: 0.25, y: 0.25 }, to: { x: 0.25 + x, y: 0.25 } },
  { from: { x: 0.5, y: 0.75 }, to: { x: 0.5 + x, y: 0.75 } },
];

async function openJob() {
  const job = await openSmallJob();
  const { store, projectId, drawingId } = job;
  const past = () => store.read((db) => listPastRevisions(db, drawingId));
  return {
    ...job,
    past,
    drawing: async () => (await store.read((db) => getDrawing(db, drawingId)))!,
    placeOf: async (id: string) => arrangementOf((await store.read((db) => getWeld(db, id)))!),
    addWeld: (code: string, pin?: { x: number; y: number }) =>
      createWeld(store, projectId, weldValues({ code, drawingId }), pin),
    revert: async () => revertTo(store, (await past()).findLast(({ toNext }) => toNext)!.id),
    /** Releases the staged files afterwards, as the screen does. */
    async revise(revision: string, match: PointMatch | null = null) {
      const stage = (type: string) => stageFile(store, 'drawings', type, Uint8Array.of(1));
      const files = {
        imagePath: await stage('png'),
        thumbnailPath: await stage('jpg'),
        pdfPath: await stage('pdf'),
      };
      const sheet: Sheet = {
        ...files,
        widthPx: 8,
        heightPx: 6,
        sourceType: 'pdfPage',
        sourcePage: 2,
      };
      await addRevision(store, drawingId, sheet, { revision }, match).finally(() =>
        discardStaged(store, Object.values(files)),
      );
      return sheet;
    },
  };
}

test('a revision keeps every weld: pins and balloons follow, and what falls off waits', async () => {
  const { store, weldId, addWeld, revise, placeOf, drawing, past } = await openJob();
  await arrangePin(store, weldId, { pin: { x: 0.25, y: 0.5 }, balloon: { x: 0.5, y: 0.25 } });
  const edge = await addWeld('W-002', { x: 0.875, y: 0.5 });
  const unplaced = await addWeld('W-003');
  const before = await drawing();

  const sheet = await revise('B', shift(0.25));

  expect(await drawing()).toEqual({
    ...before,
    ...sheet,
    revision: 'B',
    revisionId: expect.any(String),
  });
  expect(await placeOf(weldId)).toEqual({ pin: { x: 0.5, y: 0.5 }, balloon: { x: 0.75, y: 0.25 } });
  expect((await placeOf(edge)).pin).toBeNull();
  expect((await placeOf(unplaced)).pin).toBeNull();
  const [first] = await past();
  expect(first).toMatchObject({ revision: 'A', imagePath: before.imagePath, widthPx: 4 });
  expect(store.storedPaths()).toContain(before.imagePath);
  expect(await store.read((db) => listWeldsOnRevision(db, first!.id))).toMatchObject([
    { code: 'W-001', pinX: 0.25, balloonX: 0.5 },
    { code: 'W-002', pinX: 0.875 },
  ]);
});

test('a revert returns old pins exactly, and carries back those placed since', async () => {
  const { store, weldId, addWeld, revise, revert, placeOf, drawing } = await openJob();
  const edge = await addWeld('W-002', { x: 0.875, y: 0.5 });
  const before = await drawing();
  await revise('B', shift(0.25));
  await arrangePin(store, weldId, { pin: { x: 0.9, y: 0.9 }, balloon: null });
  const added = await addWeld('W-003', { x: 0.75, y: 0.25 });
  const outside = await addWeld('W-004', { x: 0.125, y: 0.25 });

  await revert();

  expect(await drawing()).toEqual({ ...before, revisionId: before.id });
  expect((await placeOf(weldId)).pin).toEqual({ x: 0.25, y: 0.5 });
  expect((await placeOf(edge)).pin).toEqual({ x: 0.875, y: 0.5 });
  expect((await placeOf(added)).pin).toEqual({ x: 0.5, y: 0.25 });
  expect((await placeOf(outside)).pin).toBeNull();
});

test('any pin returns to the last digit, after any two revisions are reverted', async () => {
  const { store, weldId, revise, revert, placeOf } = await openJob();
  const fraction = fc.noBias(fc.integer({ min: 0, max: 99991 })).map((step) => step / 99991);
  const point = fc.record({ x: fraction, y: fraction });
  await fc.assert(
    fc.asyncProperty(point, point, fraction, async (pin, balloon, far) => {
      await arrangePin(store, weldId, { pin, balloon });
      await revise('B', [shift(far / 3)[0], shift(0.1)[1]]);
      await revise('C', shift(-far / 5));
      await revert();
      await revert();
      expect(await placeOf(weldId)).toEqual({ pin, balloon });
    }),
    { seed: 6, numRuns: 25 },
  );
});

test('a revert leaves alone a weld that has gone to another drawing, or was deleted', async () => {
  const { store, projectId, weldId, addWeld, revise, revert, placeOf } = await openJob();
  const deleted = await addWeld('W-002', { x: 0.1, y: 0.1 });
  await revise('B');
  await updateWeld(
    store,
    weldId,
    weldValues({ drawingId: await addSmallDrawing(store, projectId) }),
  );
  await arrangePin(store, weldId, { pin: { x: 0.75, y: 0.75 }, balloon: null });
  await deleteWeld(store, deleted);
  await revert();
  expect((await placeOf(weldId)).pin).toEqual({ x: 0.75, y: 0.75 });
});

test('entries keep their revision, and a reverted sheet with an entry is never lost', async () => {
  const { store, weldId, revise, revert, past } = await openJob();
  const inspect = () => addEntry(store, weldId, entryValues());
  const ids = [await inspect()];
  const sheet = await revise('B');
  ids.push(await inspect());
  await revert();
  ids.push(await inspect());

  const saved = await Promise.all(ids.map((id) => store.read((db) => getEntry(db, id))));
  expect(saved.map((entry) => entry?.drawingRevision)).toEqual(['A', 'B', 'A']);
  const [reverted] = await past();
  expect(reverted).toMatchObject({ ...sheet, revision: 'B', toNext: null });
  await expect(deleteRevision(store, reverted!.id)).rejects.toThrow('part of the record');
  expect(store.storedPaths()).toEqual(expect.arrayContaining([sheet.imagePath, sheet.pdfPath]));
});

test.each(['as saved today', 'after an upgrade from version 1'])(
  'a sheet with an entry is kept though its label was corrected or the weld has left, %s',
  async (when) => {
    const { store, projectId, drawingId, weldId, addWeld, revise, revert, past } = await openJob();
    let minute = 10;
    store.now = () => `2027-02-01T09:${minute}:00+00:00`;
    const leaving = await addWeld('W-002', { x: 0.5, y: 0.5 });
    const steps = [
      () => revise('B'),
      () => addEntry(store, weldId, entryValues()),
      () => updateDrawing(store, drawingId, { title: 'Frame', number: 'S-101', revision: 'B1' }),
      revert,
      () => revise('C'),
      () => addEntry(store, leaving, entryValues()),
      revert,
      async () =>
        updateWeld(
          store,
          leaving,
          weldValues({ code: 'W-002', drawingId: await addSmallDrawing(store, projectId) }),
        ),
      () => addEntry(store, weldId, entryValues()),
      // What version 1 stored cannot tell a second B from the one that was relabelled.
      () => revise(when === 'as saved today' ? 'B' : 'D'),
      revert,
    ];
    for (const step of steps) {
      await step();
      minute++;
    }
    if (when !== 'as saved today') {
      store.sqlite.exec(
        'UPDATE entries SET revisionId = NULL; UPDATE drawings SET revisionId = NULL',
      );
      await store.write((db) => linkEntriesToRevisions(db, projectId));
    }

    const [corrected, left, unused] = await past();
    await expect(deleteRevision(store, corrected!.id)).rejects.toThrow('part of the record');
    await expect(deleteRevision(store, left!.id)).rejects.toThrow('part of the record');
    await deleteRevision(store, unused!.id);
    expect(await past()).toMatchObject([{ revision: 'B1' }, { revision: 'C' }]);
  },
);

test('a revert names the pins that it takes off, and making the sheet current again puts them back', async () => {
  const { store, weldId, addWeld, revise, revert, placeOf, drawing, past } = await openJob();
  await revise('B', shift(0.25));
  await addWeld('W-003', { x: 0.75, y: 0.25 });
  const outside = await addWeld('W-004', { x: 0.125, y: 0.25 });
  const [onB, [first]] = [await drawing(), await past()];
  expect(returnWords(await store.read((db) => getOutcomeOfReturn(db, first!)))).toContain(
    '1 pin placed since is carried over. Not on that sheet, to place again: W-004.',
  );
  await revert();
  await revise('C', shift(0.125));
  const since = await addWeld('W-005', { x: 0.625, y: 0.5 });

  await makeCurrentAgain(store, (await past())[0]!.id);

  expect(await drawing()).toEqual(onB);
  expect((await placeOf(outside)).pin).toEqual({ x: 0.125, y: 0.25 });
  expect((await placeOf(since)).pin).toEqual({ x: 0.75, y: 0.5 });
  await revert();
  expect((await drawing()).revision).toBe('C');
  expect((await placeOf(weldId)).pin).toEqual({ x: 0.375, y: 0.5 });
});

test('no pin is carried by guess onto a sheet that version 1 reverted', async () => {
  const { store, weldId, addWeld, revise, revert, placeOf, past } = await openJob();
  await revise('B', shift(0.25));
  await revert();
  store.sqlite.exec('UPDATE revisions SET fromCurrent = NULL');
  const since = await addWeld('W-005', { x: 0.5, y: 0.5 });
  await makeCurrentAgain(store, (await past())[0]!.id);
  expect((await placeOf(weldId)).pin).toEqual({ x: 0.5, y: 0.5 });
  expect((await placeOf(since)).pin).toBeNull();
});

test('a sheet is not made current again if it was superseded, or another has its label', async () => {
  const { store, revise, revert, past } = await openJob();
  await revise('B');
  await revert();
  await revise('B');
  const [reverted, superseded] = await past();
  await expect(makeCurrentAgain(store, reverted!.id)).rejects.toThrow('another Rev B');
  await expect(makeCurrentAgain(store, superseded!.id)).rejects.toThrow('Only a reverted');
});

test('a project and its restored copy each revert their own revision', async () => {
  const { store, projectId, weldId, revise, revert } = await openJob();
  await revise('B');
  await addEntry(store, weldId, entryValues());
  await restore(store, await backUp(store, projectId), 'keep both');
  await revert();
  const copyId = store.sqlite
    .prepare('SELECT id FROM projects WHERE id != ?')
    .pluck()
    .get(projectId);
  const [copy] = await store.read((db) => listDrawings(db, copyId as string));
  const pastOfCopy = async () => (await store.read((db) => listPastRevisions(db, copy!.id)))[0]!;
  await revertTo(store, (await pastOfCopy()).id);
  await expect(deleteRevision(store, (await pastOfCopy()).id)).rejects.toThrow(
    'part of the record',
  );
});

test('a sheet added by mistake can be deleted once reverted, and a superseded one cannot', async () => {
  const { store, revise, revert, past } = await openJob();
  const files = store.storedPaths();
  await revise('B');
  await expect(deleteRevision(store, (await past())[0]!.id)).rejects.toThrow('part of the record');
  await revert();
  await deleteRevision(store, (await past())[0]!.id);
  expect(store.storedPaths()).toEqual(files);
});

test('revisions go back one at a time, and the first lines up with the last', async () => {
  const { store, weldId, revise, past, placeOf } = await openJob();
  await revise('B', shift(0.25));
  await revise('C', shift(0.125));
  const all = await past();
  expect(carry(alignmentToCurrent(all[0]!, all, {}), { x: 0.25, y: 0.5 })).toEqual(
    (await placeOf(weldId)).pin,
  );
  await expect(revertTo(store, all[0]!.id)).rejects.toThrow('Only the latest');
  await revertTo(store, all[1]!.id);
  await expect(revertTo(store, all[1]!.id)).rejects.toThrow('no longer exists');
});

test('a revision that is refused, or fails halfway, leaves nothing behind', async () => {
  const { store, weldId, revise, past, drawing, placeOf } = await openJob();
  const state = async () => [
    await drawing(),
    await past(),
    await placeOf(weldId),
    store.storedPaths(),
  ];
  const before = await state();
  await expect(revise(' a ')).rejects.toThrow('already has revision A');
  await expect(revise('')).rejects.toThrow('Enter the revision');
  await expect(revise('B', [shift(0)[0], shift(0.01)[0]])).rejects.toThrow('too close');
  await expect(revise('B', shift(NaN))).rejects.toThrow('number');
  store.sqlite.exec(
    `CREATE TEMP TRIGGER full BEFORE UPDATE ON welds BEGIN SELECT RAISE(ABORT, 'full'); END`,
  );
  await expect(revise('B', shift(0.25))).rejects.toThrow('UPDATE "welds"');
  expect(await state()).toEqual(before);
});

test('pins that follow a revision leave no amendments, and a later move still does', async () => {
  const { store, projectId, weldId, addWeld, revise, revert } = await openJob();
  await addWeld('W-002', { x: 0.875, y: 0.5 });
  const snapshot = () =>
    store.read((db) => getReportSnapshot(db, projectId, FULL_REPORT, store.now()));
  const writePdf = (write: (bytes: Uint8Array) => Promise<void>) =>
    write(Uint8Array.of(1)).then(() => 1);
  await issueReport(store, await saveDraft(store, await snapshot(), writePdf));

  await revise('B', shift(0.25));
  await revert();
  await revise('C', shift(0.25));
  expect(await snapshot()).toMatchObject({
    amendments: [],
    pastRevisions: [{ revision: 'B' }, { revision: 'A' }],
  });

  await arrangePin(store, weldId, { pin: { x: 0.75, y: 0.5 }, balloon: null });
  expect((await snapshot()).amendments).toMatchObject([
    { changes: [{ was: '50.00% across, 50.00% down', now: '75.00% across, 50.00% down' }] },
  ]);
});

test('revisions do not count against the free limit on drawings', async () => {
  const { store, projectId, revise, drawing } = await openJob();
  await revise('B');
  await addSmallDrawing(store, projectId);
  await expect(addSmallDrawing(store, projectId)).rejects.toThrow(FreeLimitReached);
  await revise('C');
  expect((await drawing()).revision).toBe('C');
});

test('deleting a drawing removes the files of all its revisions', async () => {
  const { store, drawingId, revise, revert } = await openJob();
  await revise('B');
  await revise('C');
  await revert();
  await deleteDrawing(store, drawingId);
  expect(store.storedPaths()).toEqual([]);
});

test.each([
  ['A', 'B'],
  ['Z', 'AA'],
  ['0', '1'],
  ['P09', 'P10'],
  ['R1', 'R2'],
  [null, 'A'],
])('after revision %s comes %s', (revision, next) => expect(nextRevision({ revision })).toBe(next));

test('a drawing cannot be relabelled as an earlier revision, which entries name', async () => {
  const { store, drawingId, revise, drawing } = await openJob();
  await revise('B');
  const relabel = (revision: string) =>
    updateDrawing(store, drawingId, { title: 'Frame', number: 'S-101', revision });
  await expect(relabel('a')).rejects.toThrow('already has revision A');
  await relabel('B1');
  expect((await drawing()).revision).toBe('B1');
});
