import fc from 'fast-check';

import { statusOutcomeOf } from '@/domain/weld-log/status-outcome';
import { openTestStore } from '@tests/support/records/small-job';
import { addIssuedReport } from '@tests/support/reports/issued-report';
import { exportFile } from '@tests/support/weld-log/export-round-trip';
import { openLoggedJob, type LoggedJob } from '@tests/support/weld-log/logged-job';

import { importLog } from './import-log';
import { setStatusByHand } from '../statuses/hand-status';

/** A log of weld W1, from results such as `REJ 15 R1`: a day of December, and a report. `-` is blank. */
const logOf = (...results: string[]) => [
  'Weld No,Welder,VT Result,VT Date,VT Report',
  ...results.map((result) => {
    const [word = '', day = '-', report = ''] = result.split(' ');
    return `W1,07,${word},${day === '-' ? '' : `2026-12-${day}`},${report}`;
  }),
];
const at = (day: number) => `2026-12-${day}T10:00:00+00:00`;

const recordsOf = ({ store }: LoggedJob) =>
  ['welds', 'entries', 'hand_statuses', 'logged_welds', 'amendments'].map((table) =>
    store.sqlite.prepare(`SELECT * FROM ${table} ORDER BY id`).all(),
  );

test.each([
  ['a report number that follows', ['ACC 15', 'ACC 15 R1'], ['Accept 15 R1'], 'accepted'],
  ['a date that follows', ['ACC - R1', 'ACC 15 R1'], ['Accept 15 R1'], 'accepted'],
  ['a date and a report that follow', ['ACC', 'ACC 15 R1'], ['Accept 15 R1'], 'accepted'],
  ['a corrected date', ['ACC 26', 'ACC 16'], ['Accept 16'], 'accepted'],
  ['a corrected report number', ['ACC 15 R40', 'ACC 15 R4'], ['Accept 15 R4'], 'accepted'],
  ['a corrected verdict, a day earlier', ['ACC 18 R3', 'REJ 17 R3'], ['Reject 17 R3'], 'rejected'],
  ['cells left blank', ['REJ 15 R1', 'REJ'], ['Reject 15 R1'], 'rejected'],
  ['a second reject', ['REJ 15 R1', 'REJ 18 R2'], ['Reject 15 R1', 'Reject 18 R2'], 'rejected'],
  ['a later reject', ['ACC 15', 'REJ 18'], ['Accept 15', 'Reject 18'], 'rejected'],
  ['an undated re-shot', ['REJ 17 R4', 'ACC - R9'], ['Reject 17 R4', 'Accept R9'], 'accepted'],
  ['a verdict taken back', ['REJ 15', 'ACC 15', 'REJ 15'], ['Reject 15', 'Reject 15'], 'rejected'],
  [
    'a re-shot taken back',
    ['REJ 15 R1', 'ACC 15 R2', 'REJ 15 R1'],
    ['Accept 15 R2', 'Reject 15 R1'],
    'rejected',
  ],
  [
    'last week’s reject again',
    ['REJ 15 R1', 'ACC 20 R2', 'REJ 15 R1'],
    ['Reject 15 R1', 'Accept 20 R2'],
    'accepted',
  ],
  [
    'last week’s accept again',
    ['ACC - R1', 'REJ - R2', 'ACC - R1'],
    ['Accept R1', 'Reject R2'],
    'rejected',
  ],
  ['a first shot typed in late', ['ACC', 'REJ,ACC'], ['Reject', 'Accept'], 'accepted'],
  [
    'a third shot like the first',
    ['REJ,ACC', 'REJ,ACC,REJ'],
    ['Reject', 'Accept', 'Reject'],
    'rejected',
  ],
  [
    'a corrected first shot',
    ['REJ 15 R10,ACC 20 R2', 'REJ 15 R1,ACC 20 R2'],
    ['Reject 15 R1', 'Accept 20 R2'],
    'accepted',
  ],
])('%s gives the right entries and status', async (_, weeks, entries, status) => {
  const job = await openLoggedJob();
  for (const week of weeks) await job.load(logOf(...week.split(',')));
  const found = (await job.entries('W1')).map((entry) => entry.replace(/VT |2026-12-/g, ''));
  expect([found, await job.status('W1')]).toEqual([entries, status]);
});

test('a result whose method a later log names is not doubled', async () => {
  const job = await openLoggedJob();
  await job.load(['Weld No,NDE Result', 'W1,REJ']);
  await job.load(['Weld No,RT Result', 'W1,REJ']);
  expect(await job.entries('W1')).toEqual(['RT Reject']);
});

test('a corrected entry keeps its earlier values, a printed one leaves an amendment, and Undo takes both back', async () => {
  const job = await openLoggedJob();
  await job.load(logOf('ACC 18 R3'), { fileName: 'week1.csv' });
  await addIssuedReport(job.store, job.projectId);
  const before = recordsOf(job);
  const { undo } = await job.load(logOf('REJ 17 R3'), { fileName: 'week2.csv' });
  expect((await job.weld('W1')).entries).toMatchObject([
    {
      importedFrom: 'week2.csv',
      earlierValues: [{ dispositionName: 'Accept', importedFrom: 'week1.csv' }],
    },
  ]);
  expect(recordsOf(job).at(-1)).toMatchObject([
    { changes: expect.stringContaining('"was":"Accept","now":"Reject"') },
  ]);
  await undo();
  expect(recordsOf(job)).toEqual(before);
});

test('an Undo of a correction that has been issued since is an amendment too', async () => {
  const job = await openLoggedJob();
  await job.load(logOf('ACC 18 R3'));
  await addIssuedReport(job.store, job.projectId);
  const { undo } = await job.load(logOf('REJ 17 R3'));
  await addIssuedReport(job.store, job.projectId);
  await undo();
  expect(recordsOf(job).at(-1)).toHaveLength(2);
});

test.each(['ACC 20', 'ACC 15', 'ACC'])(
  '%s closes the inspector’s reject only when ticked, also at a later import',
  async (result) => {
    const job = await openLoggedJob();
    await job.load(logOf(''));
    const id = await job.record('W1', { dispositionId: 'reject', performedAt: at(15) });
    await job.load(logOf(result));
    expect(await job.status('W1')).toBe('rejected');
    expect(statusOutcomeOf(await job.plan(logOf(result)))).toMatchObject({
      changes: [],
      closings: [{ name: 'W1', item: { id } }],
    });

    const { undo } = await job.load(logOf(result), { closesIds: [id] });
    expect(await job.weld('W1')).toMatchObject({
      statusId: 'accepted',
      entries: [{ id }, { closes: [{ id, name: 'VT Reject of 15 Dec 2026' }] }],
    });
    expect(statusOutcomeOf(await job.plan(logOf(result))).closings).toEqual([]);
    await undo();
    expect(await job.status('W1')).toBe('rejected');
  },
);

test('an Accept from before the inspector’s reject is not offered to close it', async () => {
  const job = await openLoggedJob();
  await job.load(logOf(''));
  const id = await job.record('W1', { dispositionId: 'reject', performedAt: at(15) });
  const plan = await job.plan(logOf('ACC 14'), { closesIds: [id] });
  expect(statusOutcomeOf(plan)).toMatchObject({ closings: [], changes: [] });
});

test('a Hold set by hand outlasts a logged Accept until the user lets it close', async () => {
  const job = await openLoggedJob();
  await job.load(logOf(''));
  await setStatusByHand(job.store, (await job.weld('W1')).id, 'hold');
  await job.load(logOf('ACC 20'));
  const { statusId, byHand } = await job.weld('W1');
  expect(statusId).toBe('hold');
  const { undo } = await job.load(logOf('ACC 20'), { closesIds: [byHand[0]!.id] });
  expect(await job.status('W1')).toBe('accepted');
  await undo();
  expect(await job.status('W1')).toBe('hold');
});

test.each([
  ['', 'REJ', 'has no date'],
  ['', 'REJ 15', 'is of the same day'],
  ['ACC 15', 'REJ 15', 'is of the same day'],
])(
  'after “%s”, the preview says that %s outranks the inspector’s Accept',
  async (first, result, why) => {
    const job = await openLoggedJob();
    await job.load(logOf(first));
    await job.record('W1', { dispositionId: 'accept', performedAt: at(15) });
    expect(statusOutcomeOf(await job.plan(logOf(result)))).toMatchObject({
      changes: [{ from: 'accepted', to: 'rejected', welds: ['W1'] }],
      outranks: [
        { sentence: `the log’s VT Reject ${why}, so it outranks your VT Accept of 15 Dec 2026.` },
      ],
    });
    await job.load(logOf(result));
    await job.record('W1', { dispositionId: 'accept', performedAt: at(16) });
    expect(await job.load(logOf(result))).toMatchObject({ changed: 0 });
    expect(await job.status('W1')).toBe('accepted');
  },
);

test('the preview says when a required stage leaves logged Accepts Pending', async () => {
  const job = await openLoggedJob();
  expect(
    statusOutcomeOf(
      await job.plan(['Weld No,Welder,RT Result', 'W1,07,ACC', 'W2,07,REJ', 'W3,07,']),
    ),
  ).toMatchObject({
    added: { pending: 2, rejected: 1 },
    awaiting: { count: 1, stages: ['VT'] },
  });
});

test('the preview points out an older file, a reject that does not count, and a result taken out', async () => {
  const job = await openLoggedJob();
  const log = (...rows: string[]) => ['Weld No,Welder,VT Result,VT Date', ...rows];
  await job.load(log('W1,07,ACC,2026-12-15', 'W2,07,REJ,2026-12-15'));
  await job.load(log('W1,07,REJ,2026-12-15', 'W2,07,ACC,2026-12-20', 'W3,07,ACC,'));
  const plan = await job.plan(log('W1,07,ACC,2026-12-15', 'W2,07,REJ,2026-12-15', 'W3,07,,'));
  expect(statusOutcomeOf(plan).outranks).toEqual([
    { name: 'W2', sentence: expect.stringContaining('outranks this log’s VT Reject') },
  ]);
  expect(plan.warnings.map(({ reason }) => reason)).toEqual(
    ['may be an older one', 'no VT result here'].map((words) => expect.stringContaining(words)),
  );
});

test('a plan is refused once the project has changed', async () => {
  const job = await openLoggedJob();
  await job.load(logOf(''));
  const plan = await job.plan(logOf('ACC 20'));
  await job.record('W1', { dispositionId: 'reject' });
  await expect(importLog(job.store, job.projectId, { plan, fileName: 'log.csv' })).rejects.toThrow(
    'changed since',
  );
});

test('whatever the logs and entries, the preview is what happens, Undo restores, and the same file again changes nothing', async () => {
  const store = await openTestStore();
  const result = fc
    .tuple(
      fc.constantFrom('ACC', 'REJ'),
      fc.constantFrom('-', '15', '16', '17'),
      fc.constantFrom('', 'R1', 'R2'),
    )
    .map((cells) => cells.join(' '));
  const step = fc.record({
    before: fc.constantFrom('', '', '', '', '', 'accept', 'reject', 'hand'),
    day: fc.integer({ min: 15, max: 17 }),
    results: fc.array(result, { minLength: 1, maxLength: 3 }),
    closes: fc.boolean(),
  });
  const property = fc.asyncProperty(
    fc.array(step, { minLength: 2, maxLength: 4 }),
    async (steps) => {
      store.sqlite.exec('DELETE FROM projects');
      const job = await openLoggedJob(store);
      await job.load(logOf(''));
      let isOnlyLogged = true;
      for (const { before, day, results, closes } of steps) {
        const { id, statusId } = await job.weld('W1');
        if (before === 'hand' && statusId === 'pending') await setStatusByHand(store, id, 'hold');
        if (before && before !== 'hand')
          await job.record('W1', { dispositionId: before, performedAt: at(day) });
        const [log, from, records] = [logOf(...results), await job.status('W1'), recordsOf(job)];
        const asked = closes ? statusOutcomeOf(await job.plan(log)).closings : [];
        const choices = { closesIds: asked.map(({ item }) => item.id) };
        const { changes } = statusOutcomeOf(await job.plan(log, choices));

        await (await job.load(log, choices)).undo();
        expect(recordsOf(job)).toEqual(records);
        await job.load(log, choices);
        const to = await job.status('W1');
        expect(changes).toEqual(from === to ? [] : [{ from, to, welds: ['W1'] }]);
        // A log that ends with a reject that nothing is dated after leaves the weld rejected.
        isOnlyLogged &&= before === '';
        const days = [...(await job.entries('W1')), ...results].join(' ');
        const endsRejected =
          results.at(-1)!.startsWith('REJ 17') ||
          (results.at(-1)!.startsWith('REJ') && !/1[67]/.test(days));
        if (isOnlyLogged && endsRejected) expect(to).toBe('rejected');
        if (from === 'hold' && !closes) expect(to).not.toBe('accepted');
        expect((await job.plan(log)).changed.map(({ code }) => code)).toEqual([]);
      }
    },
  );
  await fc.assert(property, { seed: 14, numRuns: 40 });
});

test('a reject under another report number reopens a weld that the inspector had accepted', async () => {
  const job = await openLoggedJob();
  await job.load(logOf('REJ - R1'));
  await job.record('W1', { dispositionId: 'accept', performedAt: at(15) });
  await job.load(logOf('REJ - R2'));
  expect(await job.status('W1')).toBe('rejected');
});

test('Undo takes back a status set by hand that came with an export', async () => {
  const [other, job] = [await openLoggedJob(), await openLoggedJob()];
  for (const each of [other, job]) await each.load(['Weld No,Welder', 'W1,07']);
  await setStatusByHand(other.store, (await other.weld('W1')).id, 'accepted');
  const { undo } = await job.load(await exportFile(other.store, other.projectId, 'csv'));
  expect(await job.status('W1')).toBe('accepted');
  await undo();
  expect(await job.status('W1')).toBe('pending');
});
