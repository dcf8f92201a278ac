import { addEntry } from '@/data/commands/entries/entries';
import { moveStatusLabel, updateStatusLabel } from '@/data/commands/labels/status-labels';
import { setStatusByHand } from '@/data/commands/statuses/hand-status';
import { recomputeProject } from '@/data/commands/statuses/recompute-statuses';
import { saveProjectStages } from '@/data/commands/statuses/required-stages';
import { cutOutWeld } from '@/data/commands/welds/cut-out';
import { createWeld, updateWelds } from '@/data/commands/welds/welds';
import { listStatusLabels } from '@/data/queries/labels/labels';
import { tallyByDrawing, tallyByWelder } from '@/data/queries/overview/overview';
import { getRegister } from '@/data/queries/overview/register';
import { listProjects } from '@/data/queries/projects/projects';
import {
  previewProjectStages,
  previewStatusLabels,
  previewWeldEdit,
} from '@/data/queries/statuses/status-previews';
import { countAwaiting, countMatches, listWeldIds } from '@/data/queries/welds/filtered-welds';
import { listMapWelds, listMatchingIds } from '@/data/queries/welds/map-welds';
import type { Db } from '@/data/store';
import { movedStatuses } from '@/domain/labels/labels';
import { withCutOut } from '@/domain/statuses/fixed-statuses';
import { tallyOf, totalOf } from '@/domain/statuses/tally';
import { awaitedStages } from '@/domain/statuses/weld-status';
import type { WeldFilter } from '@/domain/welds/weld-filter';
import { diceOf } from '@tests/support/generated/dice';
import {
  addSmallDrawing,
  entryValues,
  openSmallJob,
  weldValues,
} from '@tests/support/records/small-job';
import { listWelds } from '@tests/support/store/list-welds';

import { overviewLines } from './overview-lines';

const SEEDS = [1, 2, 3, 4, 5, 6];
const WELD_COUNT = 20;
const TODAY = '2027-01-07';
const STAGES = ['Fit-up', 'VT', 'UT', 'PAUT'];

/** Welds with random histories, and a maker of random changes to what their statuses depend on. */
async function openRandomJob(seed: number) {
  const { pick, chance, below } = diceOf(seed);
  const some = <Item>(items: Item[]) => items.filter(() => chance(0.3));
  const { store, projectId, drawingId, weldId } = await openSmallJob();
  const drawingIds = [drawingId, await addSmallDrawing(store, projectId), ''];
  const ids = [weldId];
  while (ids.length < WELD_COUNT) {
    const weld = weldValues({
      code: `F${ids.length}`,
      drawingId: pick(drawingIds),
      weldType: pick(['CJP', 'cjp', 'Fillet', '']),
      welders: [{ id: pick(['07', '12', '07, 12', '']), pass: '' }],
    });
    const id = await createWeld(store, projectId, weld, pick([{ x: 0.5, y: 0.5 }, undefined]));
    ids.push(id);
    if (chance(0.2)) await setStatusByHand(store, id, pick(['hold', 'accepted']));
    for (let left = below(5); left > 0; left--) {
      const entry = entryValues({
        method: pick(STAGES),
        dispositionId: pick(['accept', 'accept', 'accept', 'reject', 'repair', 'hold', '']),
        performedAt: `2027-01-0${1 + below(5)}T10:00:00+00:00`,
        followUpDate: pick(['', '', '2027-01-06', TODAY, '2027-03-18']),
      });
      await addEntry(store, id, entry);
    }
    if (chance(0.1)) await cutOutWeld(store, id, { cutOutOn: TODAY, replacements: [] });
  }

  async function nextChange() {
    const labels = await store.read(listStatusLabels);
    const [label, step] = [pick(labels.slice(1)), pick([-1, 1] as const)];
    const switched = { ...label, isOpenItem: !label.isOpenItem };
    const stages = {
      requiredStages: some(STAGES),
      stageRules: [
        pick([
          { field: 'weldType' as const, value: 'CJP', stages: ['UT'] },
          { field: 'welders' as const, value: '12', stages: [pick(STAGES)] },
        ]),
      ],
    };
    const selected = [weldId, ...some(ids.slice(1))];
    const edit = pick([
      { weldType: pick(['CJP', 'PJP']) },
      { requiredStages: some(STAGES), keptStages: some(STAGES) },
    ]);
    return pick([
      {
        preview: (db: Db) => previewProjectStages(db, projectId, stages),
        save: () => saveProjectStages(store, projectId, stages),
      },
      {
        preview: (db: Db) => previewWeldEdit(db, selected, edit),
        save: () => updateWelds(store, selected, edit),
      },
      {
        preview: (db: Db) =>
          previewStatusLabels(db, label.id, movedStatuses(labels, label.id, step)),
        save: () => moveStatusLabel(store, label.id, step),
      },
      {
        preview: (db: Db) =>
          previewStatusLabels(db, label.id, labels.with(labels.indexOf(label), switched)),
        save: () => updateStatusLabel(store, label.id, switched),
      },
    ]);
  }
  return { store, projectId, nextChange };
}

async function expectCountsToAgree(db: Db, projectId: string) {
  const listed = async (filter: WeldFilter) => (await listWeldIds(db, projectId, filter)).length;
  const welds = await listWelds(db, projectId);
  const statuses = withCutOut(await listStatusLabels(db));
  const { work, drawings, tallies } = await getRegister(db, projectId, TODAY);
  const [card] = await listProjects(db);
  expect(totalOf(card!.tally)).toBe(WELD_COUNT);
  expect([card!.tally, work.tally]).toEqual([tallyOf(welds), tallyOf(welds)]);
  expect(work.awaiting.flatMap(({ stage, count }) => Array(count).fill(stage)).sort()).toEqual(
    welds.flatMap(awaitedStages).sort(),
  );

  const sums: Record<string, number> = {};
  const byWelder = await tallyByWelder(db, projectId);
  const overview = { work, today: TODAY, lines: statuses, drawings, byDrawing: tallies, byWelder };
  let heading = '';
  for (const line of overviewLines(overview)) {
    if (typeof line === 'string') heading = line;
    else {
      sums[heading] = (sums[heading] ?? 0) + line.count;
      if (!line.placeOn)
        expect([line.title, await listed(line.filter)]).toEqual([line.title, line.count]);
    }
  }
  expect(sums).toMatchObject({
    'By status': WELD_COUNT,
    'By drawing': WELD_COUNT,
    'Place on the map': work.unplaced,
  });

  for (const filter of [{}, { search: '1' }, { welder: '07' }, { awaiting: 'UT' }]) {
    const chips = await countMatches(db, projectId, filter);
    expect(totalOf(chips)).toBe(await listed(filter));
    for (const { id } of statuses)
      expect(chips[id] ?? 0).toBe(await listed({ ...filter, statusIds: [id] }));
    for (const { stage, count } of await countAwaiting(db, projectId, filter))
      expect(count).toBe(await listed({ ...filter, awaiting: stage }));
  }

  const awaitingUt = await tallyByDrawing(db, projectId, 'UT');
  for (const { id } of drawings) {
    expect(tallyOf(await listMapWelds(db, id))).toEqual(tallies[id] ?? {});
    expect(await listMatchingIds(db, projectId, id, { awaiting: 'UT' })).toHaveLength(
      totalOf(awaitingUt[id] ?? {}),
    );
  }
}

test.each(SEEDS)(
  'every count adds up to the welds and is the length of its list (seed %i)',
  async (seed) => {
    const { store, projectId, nextChange } = await openRandomJob(seed);
    for (let step = 0; step < 8; step++) {
      await store.read((db) => expectCountsToAgree(db, projectId));
      await (await nextChange()).save();
    }
  },
);

test.each(SEEDS)(
  'a preview names exactly the statuses that then change (seed %i)',
  async (seed) => {
    const { store, projectId, nextChange } = await openRandomJob(seed);
    const all = () => store.read((db) => listWelds(db, projectId));
    let changedCount = 0;
    for (let step = 0; step < 20; step++) {
      const [{ preview, save }, before] = [await nextChange(), await all()];
      const foretold = (await store.read(preview))
        .flatMap(({ changes }) => changes)
        .flatMap(({ from, to, welds }) => welds.map((code) => `${code} ${from} ${to}`));
      await save();
      const after = await all();
      const changed = after.flatMap(({ code, statusId }, at) =>
        statusId === before[at]!.statusId ? [] : `${code} ${before[at]!.statusId} ${statusId}`,
      );
      expect(foretold.sort()).toEqual(changed.sort());
      changedCount += changed.length;
      await store.write((db) => recomputeProject(db, projectId));
      expect(await all()).toEqual(after);
    }
    expect(changedCount).toBeGreaterThan(0);
  },
);

test.each([
  ['Ferrite', 'FERRITE'],
  ['Härte', 'HÄRTE'],
])(
  'an unlisted stage typed as %s and as %s is awaited once, by both welds',
  async (...spellings) => {
    const { store, projectId } = await openSmallJob();
    const ids = [];
    for (const [at, method] of spellings.entries()) {
      ids.push(await createWeld(store, projectId, weldValues({ code: `F${at}` })));
      await addEntry(store, ids[at], entryValues({ method, dispositionId: '' }));
    }
    await addEntry(store, ids[0], entryValues({ method: 'VT', dispositionId: 'accept' }));
    const [, ...unlisted] = await store.read((db) => countAwaiting(db, projectId, {}));
    expect(unlisted).toMatchObject([{ count: 2 }]);
    expect(spellings).toContain(unlisted[0].stage);
    for (const awaiting of spellings)
      expect(await store.read((db) => listWeldIds(db, projectId, { awaiting }))).toEqual(ids);
  },
);
