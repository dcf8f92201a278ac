import { openSmallJob, weldValues } from '@tests/support/records/small-job';
import { addIssuedReport } from '@tests/support/reports/issued-report';

import { correctCutOut, cutOutWeld } from './cut-out';
import { createWeld } from './welds';
import { listDrawings } from '../../queries/drawings/drawings';
import { listWeldsToTakeOn } from '../../queries/drawings/to-place';
import { getWorkLeft } from '../../queries/overview/overview';
import { listWeldAmendments } from '../../queries/reports/amendments';
import { getWeld, listReplacements } from '../../queries/welds/welds';
import { createStatusLabel } from '../labels/status-labels';

const cutOut = (values = {}) => ({ cutOutOn: '2027-01-06', replacements: [], ...values });

async function openJob() {
  const job = await openSmallJob();
  const { store, projectId } = job;
  return {
    ...job,
    add: (code: string, drawingId = '') =>
      createWeld(store, projectId, weldValues({ code, drawingId })),
    replacing: async (id: string) =>
      (await store.read((db) => listReplacements(db, id))).map(({ code }) => code),
  };
}

test('a cut-out with no pin is not left to place, on a drawing or off', async () => {
  const { store, projectId, drawingId, add } = await openJob();
  for (const id of [await add('2', drawingId), await add('3')])
    await cutOutWeld(store, id, cutOut());
  await store.read(async (db) => {
    expect(await getWorkLeft(db, projectId, '2027-01-06')).toMatchObject({
      unplaced: 0,
      unassigned: 0,
    });
    expect(await listDrawings(db, projectId)).toMatchObject([{ weldCount: 2, unplacedCount: 0 }]);
    expect(await listWeldsToTakeOn(db, drawingId)).toEqual([]);
  });
});

test('a cut-out takes another date and replacements later, with amendments if it was printed', async () => {
  const { store, projectId, weldId, add, replacing } = await openJob();
  const logged = await add('W-001C');
  const [wrong] = await cutOutWeld(store, weldId, cutOut({ replacements: [{ code: 'W-002' }] }));
  await addIssuedReport(store, projectId);
  await correctCutOut(store, weldId, {
    cutOutOn: '2027-01-04',
    linkedIds: [logged],
    replacements: [{ code: 'W-001D' }],
  });
  expect(await store.read((db) => getWeld(db, weldId))).toMatchObject({ cutOutOn: '2027-01-04' });
  expect(await replacing(weldId)).toEqual(['W-001C', 'W-001D']);
  for (const [id, field] of [
    [weldId, 'Cut out'],
    [logged, 'Replaces'],
    [wrong, 'Replaces'],
  ])
    expect(await store.read((db) => listWeldAmendments(db, id!))).toMatchObject([
      { changes: [{ field }] },
    ]);
});

test('a weld cannot replace itself, its own replacement or two cut-outs', async () => {
  const { store, weldId, add, replacing } = await openJob();
  const [second, third] = [await add('2'), await add('3')];
  await cutOutWeld(store, weldId, cutOut({ linkedIds: [second] }));
  for (const [id, linked] of [
    [second, second],
    [second, weldId],
    [third, second],
  ]) {
    await expect(cutOutWeld(store, id!, cutOut({ linkedIds: [linked] }))).rejects.toMatchObject({
      field: 'linkedIds',
    });
  }
  await expect(correctCutOut(store, third, cutOut())).rejects.toThrow('not cut out');
  expect(await replacing(weldId)).toEqual(['2']);
});

test.each(['Cut out', 'cut-out', 'CUTOUT'])('no status can be named %s', async (name) => {
  const { store } = await openJob();
  const status = { name, colorHex: '#5B2C91', mark: 'dash', isHidden: false } as const;
  await expect(createStatusLabel(store, status)).rejects.toMatchObject({ field: 'name' });
});
