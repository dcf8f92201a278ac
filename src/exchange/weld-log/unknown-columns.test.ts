import { readFileSync } from 'node:fs';

import fc from 'fast-check';

import { getLogSnapshot } from '@/data/queries/weld-log';
import { hasSamples, samplePath } from '@tests/support/files/samples';
import { openSmallJob } from '@tests/support/records/small-job';
import { importFile, openLog, proposalFor, TODAY } from '@tests/support/weld-log/weld-logs';

import { rankLayouts, withRole } from './find-layout';
import { readLog, type ReadOptions } from './read-log';

const layoutOf = async (file: string) => (await rankLayouts(await openLog(file)))[0]!;
const readingOf = async (file: string, options: Partial<ReadOptions> = {}) =>
  readLog(await layoutOf(file), { today: TODAY, ...options });

/** For each weld: `RT REJ, VT ACC`. */
const resultsOf = async (file: string, options: Partial<ReadOptions> = {}) =>
  (await readingOf(file, options)).welds.map(({ results }) =>
    results.map(({ method, word }) => `${method} ${word}`).join(', '),
  );

test.each([
  'Weld #,Kind of NDE Done,NDE Result\n1,RT,REJ\n1,VT,ACC',
  'Weld #,Result,Type\n1,REJ,X-ray\n1,ACC,Visual inspection',
  'Weld #,NDE required,Done,Finding\n1,RT,RT,REJ\n1,RT,VT,ACC',
  'Weld #,NDE Type 1,Result 1,NDE Type 2,Result 2\n1,RT,REJ,VT,ACC',
  'Weld #,Exam,Result,Exam,Result\n1,RT,REJ,VT,ACC',
])('a column of methods is known by its values: %j', async (file) => {
  expect(await resultsOf(file)).toEqual(['RT REJ, VT ACC']);
});

test('a plain result is not credited to the method that is only required', async () => {
  expect(await resultsOf('Weld #,NDE required,Result\n1,RT,ACC')).toEqual(['log ACC']);
});

test.each([
  ['Performance Acceptable', 'Performance Not Acceptable'],
  ['i.O.', 'n.i.O.'],
  ['A', 'R'],
])('a column of %s and %s is proposed as results, and its words are asked', async (good, bad) => {
  expect(await proposalFor(`Weld No,Judged\n1,${good}\n2,${bad}`)).toMatchObject({
    questions: [`What do these results mean: “${good}”, “${bad}”?`],
    notices: [expect.stringContaining('“Judged” is read as Result')],
  });
});

test('revisions, initials and standards are not taken for results or drawings', async () => {
  const { columns } = await layoutOf(
    'Weld No,Rev,Fitter,ISO 4063,Drawing Rev\n1,A,R,141,R01\n2,A,JD,111,R02',
  );
  expect(columns.filter(Boolean)).toHaveLength(1);
});

test('an unknown column’s OK is asked apart, and cannot close another’s reject', async () => {
  expect(await resultsOf('Weld No,RT Result,RT film quality\n1,REJ,OK')).toEqual([
    'RT REJ, RT film quality OK under RT film quality',
  ]);
});

test('a column that was empty when the mapping was saved does not hide a reject', async () => {
  const layout = withRole(await layoutOf('Weld No,VT Result,Judged\n1,OK,Failed'), 2, null);
  expect((await readLog(layout, { today: TODAY })).warnings).toEqual([
    { row: 2, reason: '“Failed” under Judged is not imported' },
  ]);
});

test('a reject in a column that is not read is pointed out', async () => {
  const { warnings } = await proposalFor(
    'Weld No,VT Result,Final Status\n1,OK,Rejected\n2,REJ,Rejected',
  );
  expect(warnings).toEqual([{ row: 2, reason: '“Rejected” under Final Status is not imported' }]);
});

test.each(['ISO_NAME2', 'Line No', 'Sheet', 'Spool'])(
  '%s is read alike whether or not an ID repeats',
  async (heading) => {
    const first = `${heading},Weld No,VT Result\n100,1,ACC`;
    const { welds } = await readingOf(`${first}\n200,1,REJ`);
    expect(welds).toEqual([...(await readingOf(first)).welds, expect.objectContaining({ row: 3 })]);
  },
);

test('two rows are never joined unasked while a column that is not read differs', async () => {
  const value = fc.constantFrom('', 'North', 'South', '7', '2026-12-01');
  const heading = fc.constantFrom('Unit', 'Inspector', 'Rev', 'Item', 'Final Status', '');
  const property = fc.asyncProperty(heading, value, value, async (name, a, b) => {
    const { welds, repeatQuestion } = await readingOf(
      `Weld No,${name},RT Result\n1,${a},REJ\n1,${b},ACC`,
    );
    expect([welds[0]?.results.length, repeatQuestion?.count]).toEqual(
      a === b ? [2, undefined] : [1, 1],
    );
  });
  await fc.assert(property, { seed: 14, numRuns: 60 });
});

test('the answer joins such rows, skips them or makes them two welds', async () => {
  const file = 'S.No,Unit,Weld No,RT Result\n1,North,1,REJ\n2,South,1,ACC';
  expect((await readingOf(file)).repeatQuestion?.differences).toMatchObject([{ heading: 'Unit' }]);
  expect(await resultsOf(file, { repeats: 'join' })).toEqual(['RT REJ, RT ACC']);
  expect(await resultsOf(file, { repeats: 'skip' })).toEqual(['RT REJ']);
  expect(
    await readLog(withRole(await layoutOf(file), 1, { field: 'drawing' }), { today: TODAY }),
  ).toMatchObject({
    welds: [{ drawing: 'North' }, { drawing: 'South' }],
    repeatQuestion: null,
  });
});

test.each([
  ['on its first weld’s row', 'ISO,Weld No,RT Result\nI-1,7,\n,1,REJ\nI-2,8,\n,1,ACC'],
  ['on a row of its own', 'ISO,Weld No,RT Result\nI-1,,\n,1,REJ\nI-2,,\n,1,ACC'],
  ['among the IDs', 'Weld No,RT Result\nISO-1,\n1,REJ\nISO-2,\n1,ACC'],
])('a drawing that is named only %s keeps repeated IDs apart', async (_, file) => {
  expect((await readingOf(file)).repeatQuestion?.differences).toMatchObject([
    { explanation: 'above' },
  ]);
  expect(await resultsOf(file)).toContain('RT REJ');
});

test('a blank drawing can mean the one above, also on a row of its own', async () => {
  const { welds } = await readingOf('ISO,Sheet,Weld No,Welder\nI-1,2,,\n,,1,K1\nI-2,,,\n,,1,K1', {
    fillsDrawingDown: true,
  });
  expect(welds).toMatchObject([
    { drawing: 'I-1', sheet: '2' },
    { drawing: 'I-2', sheet: null },
  ]);
});

test.each([
  'Joint,NDT Type,NDT Result,Re-RT Result\n1,RT,REJ,ACC',
  'Joint,Re-RT,RT Result\n1,ACC,REJ',
  'Joint,RT 1st Shot,RT 2nd Shot\n1,REJ,ACC',
  'Joint,RT 2nd Shot,RT 1st Shot\n1,ACC,REJ',
  'Joint,RT Result,Reshoot Result\n1,REJ,ACC',
])('a re-shot follows the shot that it repeats: %j', async (file) => {
  expect(await resultsOf(file)).toEqual(['RT REJ, RT ACC']);
});

test('a column headed only Reshoot is known by its values', async () => {
  expect(await resultsOf('Joint,RT Result,Reshoot\n1,REJ,ACC')).toEqual([
    'RT REJ, RT ACC under Reshoot',
  ]);
});

test('a re-shot that could be either of two tests is credited to neither', async () => {
  expect(await resultsOf('Joint,RT Result,MT Result,Retest Result\n1,REJ,REJ,ACC')).toEqual([
    'RT REJ, MT REJ, log ACC',
  ]);
});

test('a re-shot takes its own date and report, and the repair beside it', async () => {
  const { welds } = await proposalFor(
    'Joint,Welder,RT Result,Repair Date,Repair Welder,Re-test Date,Re-RT Report,Re-RT Result\n1,07,REJ,2026-12-14,11,2026-12-15,R-7,ACC',
  );
  const repair = { welder: '11', date: '2026-12-14' };
  expect(welds).toMatchObject([
    {
      welders: ['07'],
      results: [{ day: null }, { day: '2026-12-15', reportNumber: 'R-7', repair }],
    },
  ]);
});

const twoRows = (first: string, second: string) =>
  readingOf(`Weld No,Welder,Weld Date,RT Date,RT Result\nW1,${first}\nW1,${second}`);
const [REJECTED, REPAIRED] = ['07,2026-12-14,2026-12-15,REJ', '11,2026-12-17,2026-12-18,ACC'];

test.each([
  [REJECTED, REPAIRED],
  [REPAIRED, REJECTED],
])('a row by another welder after a reject is a repair: %s, %s', async (first, second) => {
  expect(await twoRows(first, second)).toMatchObject({
    welds: [
      {
        facts: { welders: [{ id: '07' }], weldDate: '2026-12-14' },
        results: [{ word: 'REJ' }, { word: 'ACC', repair: { welder: '11', date: '2026-12-17' } }],
      },
    ],
    repeatQuestion: null,
  });
});

test.each([
  ['follows no reject', '07,2026-12-14,2026-12-15,ACC', '11,2026-12-17,2026-12-18,REJ'],
  ['repeats the reject', REJECTED, '11,2026-12-14,2026-12-15,REJ'],
  ['was welded before the reject', '07,2026-12-14,2026-12-20,REJ', REPAIRED],
])('a row by another welder that %s is asked about', async (_, first, second) => {
  expect((await twoRows(first, second)).repeatQuestion?.count).toBe(1);
});

test('a result with no ID beside it is pointed out', async () => {
  expect((await proposalFor('Weld No,RT Result\n1,ACC\n,REJ')).notices).toEqual([
    'Results with no weld ID beside them are not imported: row 3.',
  ]);
});

test('with the columns in another order, heats keep their sides and a total is no weld', async () => {
  const { welds } = await proposalFor('Heat 2,Heat 1,Weld No,Drawing\nB,A,W1,S-1\n,,1,Total');
  expect(welds).toMatchObject([{ heatNumbers: ['A', 'B'] }]);
});

(hasSamples ? test : test.skip).each([
  ['method-column.csv', ['1 rejected', '2 pending']],
  ['drawing-column.csv', ['1 accepted', '2 accepted', '1 rejected', '2 accepted']],
  ['acceptability.csv', ['1 pending', '2 rejected']],
  ['pipe.xlsx', ['J1 accepted', 'J2 accepted']],
  ['repair.xlsx', ['W1 pending', 'W2 pending', 'W3 pending']],
])('the sample %s gives its statuses where VT is required', async (name, expected) => {
  const { store, projectId } = await openSmallJob();
  const meanings = {
    ...{ ACC: 'accept', ACCEPT: 'accept', OK: 'accept', 'PERFORMANCE ACCEPTABLE': 'accept' },
    ...{ REJ: 'reject', REJECT: 'reject', 'PERFORMANCE NOT ACCEPTABLE': 'reject' },
  };
  await importFile(store, projectId, readFileSync(samplePath(`cases/${name}`)), {
    meanings,
    idsRestart: true,
  });
  const { welds } = await store.read((db) => getLogSnapshot(db, projectId, {}));
  expect(
    welds
      .filter(({ loggedDrawing }) => loggedDrawing)
      .map(({ code, statusId }) => `${code} ${statusId}`),
  ).toEqual(expected);
});
