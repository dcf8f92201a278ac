import { inValueOrder } from '@/domain/welds/value-order';
import type { SortColumn } from '@/domain/welds/weld-sort';
import { openLoggedJob } from '@tests/support/weld-log/logged-job';

import { getTableContents, getTableRows } from './weld-table';
import { updateWelds } from '../commands/welds/welds';

async function openJob() {
  const job = await openLoggedJob();
  await job.load(
    [
      'Weld No,Drawing,Welder,Weld Date,X-ray %,VT Result,RT Result,RT Report,RT Date',
      'W1,ISO-10,12,2026-12-02,100%,ACC,ACC,R-1,2026-12-15',
      'W2,ISO-9,7,2026-11-30,5%,ACC,,,',
      'W3,ISO-9,,,,ACC,,,',
      'W10,ISO-2,7,2026-12-10,10%,ACC,REJ,R-2,2026-12-16',
    ],
    { keeps: ['X-ray %'] },
  );
  const { store, projectId } = job;
  await updateWelds(store, [(await job.weld('W3')).id], { requiredStages: ['RT'] });
  const rows = (by: SortColumn, isReversed = false, range: [number, number] = [0, 9]) =>
    store.read((db) => getTableRows(db, projectId, { search: 'W' }, { by, isReversed }, range));
  return { ...job, rows, contents: await store.read((db) => getTableContents(db, projectId)) };
}

test('only the fields and stages in use are columns', async () => {
  const { contents } = await openJob();
  expect(contents.fields.map(({ label }) => label)).toEqual([
    'Welder ID',
    'Date welded',
    'X-ray %',
  ]);
  expect(contents.stages).toEqual(['VT', 'RT']);
});

test('each column sorts by what it means, with empty cells last both ways', async () => {
  const { rows, contents } = await openJob();
  const order = async (by: SortColumn, isReversed = false) =>
    (await rows(by, isReversed)).welds.map((weld) => weld!.code).join(' ');
  expect(await order('code', true)).toBe('W10 W3 W2 W1');
  expect(await order('status')).toBe('W10 W3 W1 W2');
  expect(await order('drawing')).toBe('W10 W2 W3 W1');
  expect(await order('welders')).toBe('W2 W10 W1 W3');
  expect(await order('weldDate')).toBe('W2 W1 W10 W3');
  expect(await order(contents.fields[2].key, true)).toBe('W1 W10 W2 W3');
  expect(await order('stage RT')).toBe('W10 W3 W1 W2');
  expect(await rows('code', false, [1, 3])).toMatchObject({
    count: 4,
    from: 1,
    welds: [{ code: 'W2' }, { code: 'W3' }],
  });
});

test('a stage’s cell has the entry that the status goes by, not the one saved last', async () => {
  const { rows, record } = await openJob();
  await record('W10', {
    method: 'RT',
    dispositionId: 'accept',
    performedAt: '2026-12-11T09:00:00+00:00',
  });
  expect((await rows('stage RT')).welds.map((weld) => weld!.stageCells[1])).toMatchObject([
    { result: 'Reject', reportNumber: 'R-2', day: '2026-12-16' },
    { result: 'Awaited', reportNumber: null, day: null },
    { result: 'Accept', reportNumber: 'R-1', day: '2026-12-15' },
    undefined,
  ]);
});

test('sizes sort by their amount, however they are typed', () => {
  const sizes = ['.280', '5/16', '3/4"', '1', '1-1/2”', '6,5 mm', '10', 'DN80', 'DN100'];
  expect(inValueOrder([...sizes].sort(), String)).toEqual(sizes);
});
