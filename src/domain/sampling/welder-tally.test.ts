import { UNDATED } from '@/lib/dates';
import { diceOf } from '@tests/support/generated/dice';
import { onJanuary, USUAL_RULES } from '@tests/support/records/weld-histories';

import { allLotsOf } from './all-lots';
import { jointsCounted } from './counts';
import { drawShortfall } from './draw';
import type { SampledEntry } from './joints';
import { hasShortfall } from './shortfalls';
import { tallyMethod } from './welder-tally';
import { NO_FACTS } from '../welds/weld-facts';

const SEEDS = [1, 2, 3, 4, 5, 6, 7, 8];

function randomJob(seed: number) {
  const { pick, chance, below } = diceOf(seed);
  const someWelders = () =>
    ['A', 'B', 'c', 'C'].filter(() => chance(0.35)).map((id) => ({ id, pass: '' }));
  const welds = Array.from({ length: 30 }, (_, at) => ({
    id: `W${at}`,
    cutOutOn: null as string | null,
    drawingName: null,
    welders: someWelders(),
    awaited: chance(0.1) ? ['RT'] : [],
    facts: { ...NO_FACTS, line: pick(['L1', 'l1', 'L2', null]) },
  }));
  const entriesByWeld = new Map(welds.map(({ id }) => [id, [] as SampledEntry[]]));
  const basis = {
    welds,
    entriesByWeld,
    openStatusIds: USUAL_RULES.openStatusIds,
    rejectStatusIds: ['rejected', 'repair-required'],
    rules: [{ method: 'RT', only: null, percent: 40, percentField: null, lotBy: 'line' as const }],
    tracers: welds.filter(() => chance(0.2)).map(({ id }) => ({ weldId: id, method: 'RT' })),
    fieldName: () => 'Line',
  };
  /** Of any date and source. The joint may first pass to other welders, or be cut out. */
  function addEntry() {
    const weld = pick(welds);
    const entries = entriesByWeld.get(weld.id)!;
    if (weld.welders.length > 0 && chance(0.1)) weld.welders = [{ id: pick(['A', 'D']), pass: '' }];
    if (chance(0.03)) weld.cutOutOn = '2027-01-05';
    const importedFrom = chance(0.3) ? 'log.csv' : null;
    entries.push({
      ...{ id: `${weld.id} ${entries.length}`, sequence: entries.length + 1, importedFrom },
      kind: pick(['initial', 'reinspection', 'reinspection', 'note']),
      method: pick(['RT', 'RT', 'rt', 'UT']),
      performedAt: importedFrom && chance(0.4) ? UNDATED : onJanuary(1 + below(6)),
      statusId: pick(['accepted', 'accepted', 'rejected', 'repair-required', 'hold', null]),
      closes: entries.filter(() => chance(0.1)).map(({ id }) => ({ id, name: '' })),
      ...{ followUpDate: null, welders: weld.welders, assignedTo: pick([null, null, 'A', 'B']) },
    });
  }
  return { basis, addEntry, lots: () => tallyMethod('RT', basis).lots };
}

test.each(SEEDS)('no later entry lowers a welder’s first-time rejects (seed %i)', (seed) => {
  const { addEntry, lots } = randomJob(seed);
  let before = new Map<string, number>();
  for (let step = 0; step < 250; step++) {
    addEntry();
    const after = new Map(
      allLotsOf(lots())[0].rows.map(({ key, counts }) => [key, counts.rejects]),
    );
    expect([...before].filter(([key, count]) => (after.get(key) ?? 0) < count)).toEqual([]);
    before = after;
  }
  expect(before.get('A')).toBeGreaterThan(0);
});

test.each(SEEDS)('no weld is dropped, and each number is that of its welds (seed %i)', (seed) => {
  const { basis, addEntry, lots } = randomJob(seed);
  for (let step = 0; step < 30; step++) addEntry();
  const counted = lots().flatMap(({ joints }) => joints.map(({ weldId }) => weldId));
  expect(new Set(counted).size).toBe(counted.length);
  expect(basis.welds.filter(({ id, cutOutOn }) => !cutOutOn && !counted.includes(id))).toEqual([]);
  for (const lot of lots()) {
    for (const { key, counts } of [...lot.rows, { key: null, counts: lot.counts }]) {
      for (const name of ['welds', 'examined', 'requested', 'rejects', 'tracers'] as const)
        expect(jointsCounted(lot.joints, key, name)).toHaveLength(counts[name]);
    }
  }
});

test.each(SEEDS)('a draw leaves no shortfall, and takes no weld twice (seed %i)', (seed) => {
  const { basis, addEntry, lots } = randomJob(seed);
  basis.tracers = [];
  for (let step = 0; step < 8; step++) addEntry();
  const { below } = diceOf(seed);
  const drawn = lots().flatMap((lot) => drawShortfall(lot, null, () => `${1e6 + below(1e6)}`));
  expect(drawn).not.toHaveLength(0);
  for (const { weldId } of drawn) {
    const weld = basis.welds.find(({ id }) => id === weldId)!;
    expect(weld).toMatchObject({ awaited: [], cutOutOn: null });
    weld.awaited = ['RT'];
  }
  expect(lots().filter(hasShortfall)).toEqual([]);
});
