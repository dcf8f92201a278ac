import { entryValues, openSmallJob, weldValues } from '@tests/support/records/small-job';
import { addIssuedReport } from '@tests/support/reports/issued-report';

import { createWeld, updateWeld, updateWelds } from './welds';
import { getFullHistory } from '../../queries/entries';
import { tallyByWelder } from '../../queries/overview/overview';
import { listWeldAmendments } from '../../queries/reports/amendments';
import { getWeld } from '../../queries/welds/welds';
import { addEntry } from '../entries/entries';

const by = (...ids: string[]) => ids.map((id) => ({ id, pass: '' }));
const AS_CORRECTION = { correctsWelders: true };

async function openJob() {
  const job = await openSmallJob();
  const { store, weldId, drawingId } = job;
  return {
    ...job,
    setWelders: (welders, options?) =>
      updateWeld(store, weldId, weldValues({ drawingId, welders }), options),
    inspect: (id = weldId) => addEntry(store, id, entryValues({ dispositionId: 'accept' })),
    copied: async (id = weldId) =>
      (await store.read((db) => getFullHistory(db, id))).entries.map(({ welders }) => welders),
  };
}

test.each([
  ['07, 12', by('07', '12')],
  ['07;12', by('07', '12')],
  ['K7/M2', by('K7', 'M2')],
  ['JM / RK', by('JM', 'RK')],
  ['07 & 12 and 31', by('07', '12', '31')],
  ['07, 07', by('07')],
  ['07,', by('07')],
  [
    '07 (root), 12 (cap)',
    [
      { id: '07', pass: 'root' },
      { id: '12', pass: 'cap' },
    ],
  ],
  ['Ortiz, Dana', by('Ortiz, Dana')],
  ['AB/12', by('AB/12')],
  ['A+', by('A+')],
])('%s in Welder ID is %j', async (typed, welders) => {
  const { store, weldId, setWelders } = await openJob();
  await setWelders(by(typed));
  expect(await store.read((db) => getWeld(db, weldId))).toMatchObject({ welders });
});

test('two welders that were stored as one, or typed for a repair, are counted apart', async () => {
  const { store, projectId, weldId } = await openJob();
  store.sqlite.prepare('UPDATE welds SET welders = ?').run(JSON.stringify(by('07, 12')));
  const repair = { number: '1', welder: '31, 44', date: '' };
  await addEntry(store, weldId, entryValues({ repair }));
  const counted = await store.read((db) => tallyByWelder(db, projectId));
  expect(counted.map(({ welder }) => welder)).toEqual(['07', '12', '31', '44']);
});

test('correcting K77 to K7 mends the entries, and amends the report that printed it', async () => {
  const { store, projectId, weldId, setWelders, inspect, copied } = await openJob();
  await setWelders(by('K77'));
  await inspect();
  await addIssuedReport(store, projectId);
  await setWelders(by('K7'), AS_CORRECTION);
  expect(await copied()).toEqual([by('K7')]);
  const amendments = await store.read((db) => listWeldAmendments(db, weldId));
  expect(amendments.flatMap(({ changes }) => changes)).toContainEqual({
    field: 'Welder ID',
    was: 'K77',
    now: 'K7',
  });
});

test('where the welder really changed, the entries keep who it was', async () => {
  const { setWelders, inspect, copied } = await openJob();
  await inspect();
  await setWelders(by('12'));
  expect(await copied()).toEqual([by('07')]);
});

test('a correction mends the ID in older entries too, and leaves other welders alone', async () => {
  const { setWelders, inspect, copied } = await openJob();
  for (const welders of [[], by('07'), by('K77'), by('K77', '12')]) {
    await setWelders(welders);
    await inspect();
  }
  await setWelders(by('K7', '12'), AS_CORRECTION);
  expect(await copied()).toEqual([[], by('07'), by('K7'), by('K7', '12')]);
});

test('Undo takes back a bulk correction from the entries as well', async () => {
  const { store, projectId, weldId, inspect, copied } = await openJob();
  const other = await createWeld(store, projectId, weldValues({ code: '2', welders: by('K77') }));
  await inspect();
  await inspect(other);
  const undo = await updateWelds(store, [weldId, other], { welders: by('K7') }, AS_CORRECTION);
  expect([await copied(), await copied(other)]).toEqual([[by('K7')], [by('K7')]]);
  await undo();
  expect([await copied(), await copied(other)]).toEqual([[by('07')], [by('K77')]]);
});
