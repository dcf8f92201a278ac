import fc from 'fast-check';

import { fieldText, ownFieldsOf } from '@/domain/welds/project-fields';
import { keepableColumns } from '@/exchange/weld-log/columns/kept-columns';
import { rankLayouts } from '@/exchange/weld-log/find-layout';
import { weldValues } from '@tests/support/records/small-job';
import { expectExportChangesNothing, exportFile } from '@tests/support/weld-log/export-round-trip';
import { openLoggedJob, type LoggedJob } from '@tests/support/weld-log/logged-job';
import { openLog, proposalFor, workbookOf, worksheetOf } from '@tests/support/weld-log/weld-logs';

import { getOwnFields } from '../../queries/projects/projects';
import { saveProjectStages } from '../statuses/required-stages';
import { removeOwnField, saveOwnField } from '../welds/own-fields';
import { createWeld, updateWelds } from '../welds/welds';

const HEAD = 'S/N,Line No.,Test Package,Weld No,Welder,X-ray %,PWHT';
const LOG = [HEAD, '1,P-1,TP-1,W1,07,5%,Y', '2,P-1,TP-2,W2,07,100%,N'];
const BOTH = { keeps: ['X-ray %', 'PWHT'] };

const storedFields = ({ store, projectId }: LoggedJob) =>
  store.read((db) => getOwnFields(db, projectId));
const fieldsIn = async (job: LoggedJob) => ownFieldsOf({ ownFields: await storedFields(job) });

async function valuesOf(job: LoggedJob, code: string) {
  const weld = await job.weld(code);
  return Object.fromEntries(
    (await fieldsIn(job)).map(({ key, label }) => [label, fieldText(weld, key)]),
  );
}

async function openKeptJob() {
  const job = await openLoggedJob();
  const imported = await job.load(LOG, BOTH);
  return { ...job, imported, percent: (await fieldsIn(job))[0]!.key };
}

const offeredIn = async (lines: string[]) =>
  keepableColumns((await rankLayouts(await openLog(lines.join('\n'))))[0]!).map(
    ({ label }) => label,
  );

test('line and test package are read, and other columns are offered but not kept unasked', async () => {
  const job = await openLoggedJob();
  await job.load(LOG);
  expect(await job.weld('W2')).toMatchObject({ line: 'P-1', testPackage: 'TP-2', location: null });
  expect(await fieldsIn(job)).toEqual([]);
  expect(await offeredIn(LOG)).toEqual(['X-ray %', 'PWHT']);
});

test.each([
  ['X-ray %', '5', '10'],
  ['RT (%)', '0.05', '1'],
  ['% NDE', '5', '100'],
  ['PWHT', '2026-12-14', '2026-12-15'],
  ['PWHT', 'Done', 'NR'],
  ['PWHT Report No', 'HT-1', 'HT-2'],
])('%s with values such as %s is offered', async (heading, first, second) => {
  expect(await offeredIn([`Weld No,Welder,${heading}`, `1,07,${first}`, `2,07,${second}`])).toEqual(
    [heading],
  );
});

test('a percentage is never taken for a result, and results are never offered', async () => {
  expect((await proposalFor('Weld No,Welder,X-ray %\n1,07,5\n2,07,10')).questions).toEqual([]);
  expect(await offeredIn(['Weld No,PWHT,RT 5%,RT Date', '1,REJ,A,2026-12-14'])).toEqual([]);
});

test('a workbook’s percentage is kept as it is shown, and its date with the month spelled', async () => {
  const sheet = worksheetOf([
    ['Weld No', 'Welder', 'X-ray %', 'PWHT'],
    ['W1', '07', { t: 'n', v: 0.07, z: '0%' }, { t: 'n', v: 46359, z: 'm/d/yy' }],
    ['W2', '07', { t: 'n', v: 0.025, z: '0.0%' }, 'N/A'],
  ]);
  for (const format of ['xlsx', 'xls'] as const) {
    const job = await openLoggedJob();
    await job.load(workbookOf({ Log: sheet }, format), BOTH);
    expect(await valuesOf(job, 'W1')).toEqual({ 'X-ray %': '7%', PWHT: '3 Dec 2026' });
    expect(await valuesOf(job, 'W2')).toEqual({ 'X-ray %': '2.5%', PWHT: 'N/A' });
  }
});

test('next week’s file fills the same fields unasked, though one is renamed and columns have moved', async () => {
  const job = await openKeptJob();
  expect(Object.values(await storedFields(job)).map(({ carriesOver }) => carriesOver)).toEqual([
    true,
    false,
  ]);
  await saveOwnField(
    job.store,
    job.projectId,
    { label: 'RT extent', carriesOver: true },
    job.percent,
  );
  await job.load(['Weld No,Paint,pwht,Welder,X-RAY %', 'W1,Red,,07,10%', 'W3,Red,Y,12,5%']);
  expect(await valuesOf(job, 'W1')).toEqual({ 'RT extent': '10%', PWHT: 'Y' });
  expect(await valuesOf(job, 'W3')).toEqual({ 'RT extent': '5%', PWHT: 'Y' });
});

test('a value that the user edited stays, unless the log may overwrite it', async () => {
  const job = await openKeptJob();
  await updateWelds(job.store, [(await job.weld('W1')).id], {
    ownValues: { [job.percent]: '20%' },
  });
  expect(await job.load(LOG)).toMatchObject({ changed: 0 });
  await job.load(LOG, { overwritesEdits: true });
  expect(await valuesOf(job, 'W1')).toEqual({ 'X-ray %': '5%', PWHT: 'Y' });
});

test('a kept column that comes to hold a reject is read as a result', async () => {
  const job = await openKeptJob();
  await job.load([HEAD, '1,P-1,TP-1,W1,07,5%,REJ']);
  expect(await job.status('W1')).toBe('rejected');
});

test('a kept column makes no weld of a row that is numbered ahead', async () => {
  const job = await openLoggedJob();
  expect(await job.load([...LOG, '3,,,W3,,5%,N'], BOTH)).toMatchObject({ added: 2 });
});

test('the preview knows of a status that a kept value changes', async () => {
  const job = await openKeptJob();
  await job.record('W1', { dispositionId: 'accept' });
  const stageRules = [{ field: job.percent, value: '100 %', stages: ['RT'] }];
  await saveProjectStages(job.store, job.projectId, { requiredStages: ['VT'], stageRules });
  const { changed } = await job.plan([HEAD, '1,P-1,TP-1,W1,07,100%,Y']);
  expect(changed).toMatchObject([
    { current: { statusId: 'accepted' }, status: { statusId: 'pending' } },
  ]);
});

test('Undo takes back the values and the new fields', async () => {
  const job = await openLoggedJob();
  await job.load(LOG, { keeps: ['PWHT'] });
  await (await job.load([HEAD, '1,P-1,TP-1,W1,07,5%,N'], BOTH)).undo();
  expect(await valuesOf(job, 'W1')).toEqual({ PWHT: 'Y' });
  expect(Object.values((await job.weld('W1')).ownValues)).toEqual(['Y']);
});

test('a removed field stays away until it is kept again, and then has its values', async () => {
  const job = await openKeptJob();
  await removeOwnField(job.store, job.projectId, job.percent);
  expect(await job.load(LOG)).toMatchObject({ changed: 0 });
  await job.load(LOG, BOTH);
  expect(await valuesOf(job, 'W2')).toEqual({ 'X-ray %': '100%', PWHT: 'N' });
});

test('welds whose line version 1 kept as their location are known again, and get their line', async () => {
  const job = await openLoggedJob();
  const log = ['Drawing,Line No.,Weld No,VT Result', 'GA-1,P-1,1,REJ', 'GA-1,P-2,1,ACC'];
  await job.load(log, { idsRestart: true });
  job.store.sqlite.exec(`
    UPDATE welds SET location = line, line = NULL;
    UPDATE logged_welds SET last = json_remove(
      json_set(last, '$.facts.location', last ->> 'line'), '$.line', '$.facts.line', '$.facts.ownValues')`);
  expect(await job.load([log[0]!, log[2]!, log[1]!])).toMatchObject({ added: 0, changed: 2 });
  expect(
    (await job.all()).map(({ line, location, statusId }) => [line, location, statusId]).sort(),
  ).toEqual([
    ['P-1', 'P-1', 'rejected'],
    ['P-2', 'P-2', 'accepted'],
  ]);
});

test('whatever own fields are named, an export changes nothing, and brings them to another project', async () => {
  const names = [
    'X-ray %',
    'PWHT',
    'RT',
    'VT result',
    'UT result',
    'UT date',
    'Status',
    'Drawing',
    'Weld No',
    'Welder 1',
    'Welder 2',
    'Record ID',
    'Own fields',
    'Line No',
    'Cut out on',
    'a, "b"',
    '=1.[0]',
    'Давление',
  ];
  const values = fc.constantFrom('Reject', 'REJ', '007', '5%', '-', 'N/A', '=A1', '1/2/26', 'a, b');
  await fc.assert(
    fc.asyncProperty(
      fc.shuffledSubarray(names, { minLength: 8 }),
      fc.infiniteStream(values),
      fc.constantFrom('csv', 'xlsx'),
      async (labels, texts, format) => {
        const from = await openLoggedJob();
        const { store, projectId } = from;
        const ownValues = {};
        for (const label of labels)
          ownValues[await saveOwnField(store, projectId, { label, carriesOver: false })] =
            texts.next().value;
        await createWeld(store, projectId, weldValues({ code: 'W1', line: 'P-1', ownValues }));
        await from.record('W1', { dispositionId: 'accept' });
        await expectExportChangesNothing(store, projectId, format);

        const to = await openLoggedJob(store);
        await to.load(await exportFile(store, projectId, format));
        expect(await valuesOf(to, 'W1')).toEqual(await valuesOf(from, 'W1'));
        expect(await to.weld('W1')).toMatchObject({
          statusId: 'accepted',
          line: 'P-1',
          welders: [],
        });
      },
    ),
    { seed: 17, numRuns: 8 },
  );
});
