import { addSmallDrawing, openSmallJob, weldValues } from '@tests/support/records/small-job';
import { listWelds } from '@tests/support/store/list-welds';

import { updateDrawing } from '../../commands/drawings/drawings';
import { createWeld } from '../../commands/welds/welds';

const by = (id: string) => [{ id, pass: '' }];

/** W-001 by welder 07 is on the first drawing, and W-008 and 12 are on the second. */
async function finder(first = { number: 'S-1', title: 'Column splices' }) {
  const { store, projectId, drawingId } = await openSmallJob();
  const second = await addSmallDrawing(store, projectId);
  await updateDrawing(store, drawingId, { ...first, revision: 'A' });
  await updateDrawing(store, second, { number: 'S-107', title: 'Level 3', revision: 'A' });
  for (const values of [
    { code: 'W-008', drawingId: second, welders: by('JM'), heatNumbers: 'H88421' },
    { code: '12', drawingId: second, welders: by('JM'), heatNumbers: 'H50731' },
    { code: '1-2', welders: by('Muñoz'), weldDate: '2026-07-15', location: 'Tuyère' },
    { code: 'F5', welders: by('Łukasz'), weldDate: '2027-01-07', heatNumbers: 'H88421' },
  ])
    await createWeld(store, projectId, weldValues(values));
  store.sqlite.exec(`UPDATE welds SET loggedDrawing = 'Stütze 9' WHERE code = 'F5'`);
  return async (search: string) =>
    (await store.read((db) => listWelds(db, projectId, { search }))).map(({ code }) => code);
}

test.each([
  ['S-1', ['W-001']],
  ['s-10', ['12', 'W-008']],
  ['S-1 12', []],
  ['S-107 12', ['12']],
  ['column splices', ['W-001']],
  ['splice', ['W-001']],
  ['level 3 12', ['12']],
  ['stutze', ['F5']],
  ['W008', ['W-008']],
  ['w 008', ['W-008']],
  ['F-5', ['F5']],
  ['12', ['12']],
  ['1-2', ['1-2']],
  ['JM H88421', ['W-008']],
  ['88421, jm', ['W-008']],
  ['munoz', ['1-2']],
  ['Mun\u0303oz', ['1-2']],
  ['tuyere', ['1-2']],
  ['lukasz', ['F5']],
  ['07', ['W-001']],
  ['2027-01-07', ['F5']],
  ['7 Jan', ['F5']],
  ['jul 2026', ['1-2']],
  ['*', []],
])('a search for %s finds %j', async (search, codes) => {
  expect(await (await finder())(search)).toEqual(codes);
});

test.each([
  ['Träger-12', 'Träger-12'],
  ['Träger-12', 'trager 12'],
  ['чертёж-12', 'чертёж-12'],
  ['чертёж-12', 'ЧЕРТЕЖ'],
  ['P–1201–03', 'P–1201–03'],
  ['P–1201–03', 'p-1201-03'],
  ['P–1201–03', '1201 03'],
  ['钢柱详图', '钢柱'],
])('drawing %s is found as %s', async (number, search) => {
  expect(await (await finder({ number, title: 'Plan' }))(search)).toEqual(['W-001']);
});

test('a pasted page of words finds nothing, and breaks nothing', async () => {
  expect(await (await finder())('a word '.repeat(2000))).toEqual([]);
});
