import { DAY_FIELD_KEYS, DAY_FIELDS } from '@/domain/days/day-record';
import { dailyOf, dayValues } from '@tests/support/records/day-values';
import { entryValues, openSmallJob, stagePhoto } from '@tests/support/records/small-job';
import { addDraft, addIssuedReport, snapshotOf } from '@tests/support/reports/issued-report';
import { backUp, restore } from '@tests/support/store/backups';

import { keepDay, saveDay, saveKeptDays, startDay } from './days';
import { discardStaged } from '../../files/staged-files';
import { getDayForm, listDays } from '../../queries/days/days';
import { listAmendments } from '../../queries/reports/amendments';
import { addEntry, deleteEntry } from '../entries/entries';
import { deleteProject } from '../projects/projects';
import { issueReport } from '../reports/issue-report';

const DAY = '2027-01-05';
const CHECK = { id: 'c1', question: 'Preheat checked?', answer: 'no', remark: 'Cold' } as const;

async function openDay() {
  const job = await openSmallJob();
  const { store, projectId } = job;
  const photo = await stagePhoto(store);
  const full = dayValues({
    arrival: '07:30',
    departure: '15:00',
    weather: 'Rain',
    people: 'Foreman',
    workObserved: 'Level 2',
    statement: 'It conforms.',
    distribution: 'Client',
    checks: [CHECK],
    photos: [photo],
  });
  const which = { projectId, day: DAY };
  await saveDay(store, which, full);
  await discardStaged(store, [photo.path, photo.smallPath]);
  const changes = async () =>
    (await store.read((db) => listAmendments(db, projectId))).map((each) => each.changes);
  const record = async (day = DAY, id = projectId) =>
    (await store.read((db) => listDays(db, id, day)))[0];
  return { ...job, which, full, photo, changes, record };
}

test('only the distribution and the questions carry over, and only forwards', async () => {
  const { store, projectId, record } = await openDay();
  for (const day of ['2027-01-08', '2027-01-04']) await startDay(store, { projectId, day });
  const nothing = Object.fromEntries(DAY_FIELD_KEYS.map((key) => [key, null]));
  expect(await record('2027-01-08')).toMatchObject({
    ...nothing,
    distribution: 'Client',
    checks: [{ question: CHECK.question, answer: null, remark: null }],
    photos: [],
  });
  expect(await record('2027-01-04')).toMatchObject({ ...nothing, checks: [], photos: [] });
});

test('typing goes into the record, keeps its rows’ IDs, and withdraws a draft report', async () => {
  const { store, projectId, which, full, record } = await openDay();
  const before = await record();
  const draftId = await addDraft(store, projectId, dailyOf(DAY));
  await keepDay(store, which, { ...full, workObserved: 'Level 3' });
  expect(await record()).toEqual({ ...before, workObserved: 'Level 3' });
  await expect(issueReport(store, draftId)).rejects.toThrow('Generate it again');
});

test('text that is too long is kept for the form, and refused by name', async () => {
  const { store, projectId, which, full } = await openDay();
  const long = { ...full, workObserved: 'x'.repeat(20_001) };
  await keepDay(store, which, long);
  await saveKeptDays(store);
  expect((await store.read((db) => getDayForm(db, projectId, DAY))).entered).toEqual(long);
  await expect(saveDay(store, which, long)).rejects.toThrow('Too long');
});

test('many keystrokes on an issued day are one amendment, even after a kill', async () => {
  const { store, projectId, which, full, changes } = await openDay();
  await addIssuedReport(store, projectId, dailyOf(DAY));
  for (const weather of ['S', 'Sn', 'Snow']) await keepDay(store, which, { ...full, weather });
  expect(await store.read((db) => getDayForm(db, projectId, DAY))).toMatchObject({
    entered: { weather: 'Snow' },
    reportNumbers: ['001'],
  });
  await saveKeptDays(store);
  await saveDay(store, which, { ...full, weather: 'Snow ' });
  expect(await changes()).toEqual([[{ field: 'Weather', was: 'Rain', now: 'Snow' }]]);
  expect((await snapshotOf(store, projectId, dailyOf(DAY))).amendments).toHaveLength(1);
});

test('each thing that an issued Daily printed of its day is watched', async () => {
  const { store, projectId, which, full, photo, changes } = await openDay();
  await addIssuedReport(store, projectId, dailyOf(DAY));
  const edits = [
    ...DAY_FIELD_KEYS.map((key) => [DAY_FIELDS[key], { [key]: '12:00' }]),
    ['Checklist', { checks: [{ ...CHECK, answer: 'yes' }] }],
    ['Checklist', { checks: [{ ...CHECK, remark: 'Warm' }] }],
    ['Checklist', { checks: [{ ...CHECK, question: 'Wind?' }] }],
    ['Checklist', { checks: [] }],
    ['Photo', { photos: [{ ...photo, caption: 'East bay' }] }],
  ];
  for (const [field, edit] of edits) {
    const before = (await changes()).length;
    await saveDay(store, which, { ...full, ...edit });
    expect((await changes()).slice(before).map(([change]) => change.field)).toEqual([field]);
    await saveDay(store, which, full);
  }
});

test('a checklist that was not used is neither printed nor watched', async () => {
  const { store, projectId, which, full, changes } = await openDay();
  const unused = { ...CHECK, answer: null, remark: '' };
  await saveDay(store, which, { ...full, checks: [unused] });
  await addIssuedReport(store, projectId, dailyOf(DAY));
  await saveDay(store, which, { ...full, checks: [{ ...unused, question: 'Wind?' }] });
  expect((await snapshotOf(store, projectId, dailyOf(DAY))).daily.days[0].checks).toEqual([]);
  expect(await changes()).toEqual([]);
});

test('an old open item that is deleted is named when that Daily is made again', async () => {
  const { store, projectId, weldId } = await openDay();
  const reject = entryValues({ dispositionId: 'reject', performedAt: '2027-01-02T09:00:00+00:00' });
  await addEntry(store, weldId, reject);
  await addIssuedReport(store, projectId, dailyOf('2027-01-03'));
  await deleteEntry(store, store.sqlite.prepare('SELECT id FROM entries').pluck().get());
  expect(await snapshotOf(store, projectId, dailyOf('2027-01-03'))).toMatchObject({
    daily: { earlierOpen: [] },
    amendments: [{ weldCode: 'W-001', isDeletion: true, reportNumbers: ['001'] }],
  });
});

test('a restored copy has its own days, and Replace amends a day issued since', async () => {
  const { store, projectId, which, full, record, changes } = await openDay();
  const backup = await backUp(store, projectId);
  const [copyId] = await restore(store, backup, 'keep both');
  const [own, copy] = [await record(), await record(DAY, copyId)];
  expect(copy).toMatchObject({ weather: 'Rain', checks: [{ remark: 'Cold' }], photos: [{}] });
  expect(copy.checks[0].id).not.toBe(own.checks[0].id);

  await saveDay(store, which, { ...full, weather: 'Snow' });
  await addIssuedReport(store, projectId, dailyOf(DAY));
  await restore(store, backup, 'replace');
  expect(await changes()).toEqual([[{ field: 'Weather', was: 'Snow', now: 'Rain' }]]);
});

test('a photo’s files go with it, and a form that closes with its project saves nothing', async () => {
  const { store, projectId, which, full, photo, record } = await openDay();
  expect(store.storedPaths()).toContain(photo.smallPath);
  await keepDay(store, which, { ...full, photos: [] });
  expect(store.storedPaths().filter((path) => path.startsWith('photos'))).toEqual([]);
  await deleteProject(store, projectId);
  await saveDay(store, which, dayValues({ weather: 'Fog' }));
  expect(await record()).toBeUndefined();
});
