import fc from 'fast-check';

import { dailyOf } from '@tests/support/records/day-values';
import { anEntry, aSnapshot, weldWithStatus } from '@tests/support/reports/report-job';

import { dailyLines } from './daily-results';
import { weldIdSortKey } from '../welds/weld-ids';
import { weldRuns } from '../welds/weld-runs';

const inARow = (codes: string) => codes.split(' ').map((code, place) => ({ code, place }));

test.each([
  ['W-001 W-002 W-003', 'W-001 to W-003'],
  ['W-001 W-002', 'W-001, W-002'],
  ['W-001 W-002 W-003 W-005', 'W-001 to W-003, W-005'],
  ['8 9 10 11', '8 to 11'],
  ['W-998 W-999 W-1000', 'W-998 to W-1000'],
  ['W-1 W-02 W-3', 'W-1, W-02, W-3'],
  ['FW-1 FW-2 SW-3', 'FW-1, FW-2, SW-3'],
  ['1A 2A 3A', '1A, 2A, 3A'],
  ['A B C', 'A, B, C'],
])('%s reads as %s', (codes, text) => expect(weldRuns(inARow(codes))).toBe(text));

test('a run stops at a weld that lies inside it and is no part of it', () => {
  const welds = inARow('W-1 W-2 W-3 W-3-R1 W-4 W-5 W-6').filter(({ code }) => code !== 'W-3-R1');
  expect(weldRuns(welds)).toBe('W-1 to W-3, W-4 to W-6');
});

const mostly = <Value>(usual: Value, ...others: Value[]) =>
  fc.oneof(
    { weight: 14, arbitrary: fc.constant(usual) },
    { weight: 1, arbitrary: fc.constantFrom(...others) },
  );
const entry = fc.record({
  method: mostly('VT', 'Fit-up', 'UT'),
  statusId: mostly('accepted', 'rejected', 'hold'),
  inspectorId: mostly('dana', 'lee', 'another lee'),
  day: mostly('2027-01-05', '2027-01-04'),
});
const history = mostly(1, 0, 2, 3).chain((length) =>
  fc.array(entry, { minLength: length, maxLength: length }),
);
const sheet = fc.array(fc.record({ step: mostly(1, 0, 2), history }), {
  maxLength: 30,
  size: 'max',
});

test('a line names exactly the welds of which all that it says is true', async () => {
  let runCount = 0;
  const check = fc.asyncProperty(fc.tuple(sheet, sheet), async (sheets) => {
    // IDs restart on each drawing. A step of 0 gives a weld such as 7-R3, and one of 2 a gap.
    const all = sheets.flatMap((welds, drawing) => {
      let number = 0;
      return welds.map(({ step, history: lines }, at) => {
        const entries = lines.map(({ day, ...own }) =>
          anEntry({
            ...own,
            dispositionName: own.statusId,
            inspectorName: own.inspectorId === 'dana' ? 'Dana Ortiz' : 'Lee Park',
            performedAt: `${day}T09:00:00-08:00`,
          }),
        );
        const code = `${(number += step)}${step ? '' : `-R${at}`}`;
        return weldWithStatus(code, { drawingId: `sheet ${drawing}`, entries });
      });
    });
    const ofDay = (weld) => weld.entries.filter((each) => each.performedAt > '2027-01-05');
    const welds = all.filter((weld) => ofDay(weld).length > 0);
    const lines = await dailyLines(aSnapshot({ welds, choices: dailyOf('2027-01-05') }));

    const said = lines.flatMap((line) => {
      const text = weldRuns(line.welds.map((weld) => ({ ...weld, place: all.indexOf(weld) })));
      const { drawingId, statusId } = line.welds[0];
      // As a reader takes it: every weld of that drawing from the first ID to the last.
      return text.split(', ').flatMap((part) => {
        const [first, last = first] = part.split(' to ');
        const [from, to] = [first, last].map(weldIdSortKey);
        const named = all.filter(
          (weld) =>
            weld.drawingId === drawingId &&
            weldIdSortKey(weld.code) >= from &&
            weldIdSortKey(weld.code) <= to,
        );
        const [low, high] = [first, last].map((code) => Number(/\d+$/.exec(code)));
        expect(named).toHaveLength(high - low + 1);
        if (first !== last) runCount++;
        return named.map((weld) => {
          expect(weld.statusId).toBe(statusId);
          const [result, superseded] = line.words.split(', ');
          const stage = weld.stages.find((each) => each.stage === line.stage);
          if (!superseded) expect(stage.statusId).toBe(result);
          return [weld.id, line.stage, result, line.inspectorId].join();
        });
      });
    });
    const recorded = welds.flatMap((weld) =>
      ofDay(weld).map((each) => [weld.id, each.method, each.statusId, each.inspectorId].join()),
    );
    expect(new Set(said)).toEqual(new Set(recorded));
  });
  await fc.assert(check, { seed: 16, numRuns: 200 });
  expect(runCount).toBeGreaterThan(200);
});
