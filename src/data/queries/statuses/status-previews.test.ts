import { entryValues, openSmallJob, weldValues } from '@tests/support/records/small-job';

import { previewProjectStages, previewWeldEdit } from './status-previews';
import { addEntry } from '../../commands/entries/entries';
import { makeIdsUniquePerDrawing } from '../../commands/projects/projects';
import { saveProjectStages } from '../../commands/statuses/required-stages';
import { createWeld, updateWelds } from '../../commands/welds/welds';
import { listValuesInUse } from '../welds/values-in-use';
import { listWeldsById } from '../welds/welds';

const rule = (values = {}) => ({
  requiredStages: ['VT'],
  stageRules: [{ field: 'weldType' as const, value: 'CJP', stages: ['UT'], ...values }],
});

/** Three welds that have passed VT, of which the first two are CJP. */
async function openJob() {
  const job = await openSmallJob();
  const { store, projectId, drawingId } = job;
  const ids: string[] = [];
  for (const weldType of ['CJP', 'cjp', 'Fillet']) {
    const code = String(ids.length + 1);
    const id = await createWeld(store, projectId, weldValues({ code, weldType, drawingId }));
    await addEntry(store, id, entryValues({ dispositionId: 'accept' }));
    ids.push(id);
  }
  return { ...job, ids, welds: () => store.read((db) => listWeldsById(db, ids)) };
}

test('a rule is offered the values in use, and its preview names the welds and saves nothing', async () => {
  const { store, projectId, welds } = await openJob();
  expect(await store.read((db) => listValuesInUse(db, projectId, 'weldType'))).toEqual([
    { value: 'CJP', weldCount: 2 },
    { value: 'Fillet', weldCount: 1 },
  ]);
  const before = await welds();
  expect(await store.read((db) => previewProjectStages(db, projectId, rule()))).toEqual([
    {
      projectName: 'Bay 3 Columns',
      changes: [{ from: 'accepted', to: 'pending', welds: ['1', '2'] }],
    },
  ]);
  expect(await welds()).toEqual(before);
});

test('where IDs restart on each drawing, the preview says which drawing', async () => {
  const { store, projectId } = await openJob();
  await makeIdsUniquePerDrawing(store, projectId);
  expect(await store.read((db) => previewProjectStages(db, projectId, rule()))).toMatchObject([
    { changes: [{ welds: ['1 (S-101)', '2 (S-101)'] }] },
  ]);
});

test('an edit that takes a weld out of a rule shows that it would turn Accepted', async () => {
  const { store, projectId, ids } = await openJob();
  await saveProjectStages(store, projectId, rule());
  const preview = (edit) => store.read((db) => previewWeldEdit(db, ids, edit));
  expect(await preview({ weldType: 'PJP' })).toMatchObject([
    { changes: [{ from: 'pending', to: 'accepted', welds: ['1', '2'] }] },
  ]);
  expect(await preview({ size: '1/4' })).toEqual([]);
});

test('a stage required of several welds leaves each the others that it had, and can be undone', async () => {
  const { store, ids, welds } = await openJob();
  await updateWelds(store, ids.slice(0, 1), { requiredStages: ['RT', 'PT'] });
  const before = await welds();
  const undo = await updateWelds(store, ids, { requiredStages: ['MT', 'mt'], keptStages: ['RT'] });
  expect((await welds()).map((weld) => weld.requiredStages)).toEqual([
    ['RT', 'MT'],
    ['MT'],
    ['MT'],
  ]);
  await undo();
  expect(await welds()).toEqual(before);
});

test.each([
  [{ value: ' ' }, 'stageRules.0.value'],
  [{ stages: [] }, 'stageRules.0.stages'],
])('the rule %j is refused beside its field', async (values, field) => {
  const { store, projectId } = await openSmallJob();
  await expect(saveProjectStages(store, projectId, rule(values))).rejects.toMatchObject({ field });
});
