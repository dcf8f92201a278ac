// Driven by the table, so a new row is covered as soon as it is added.
import { WELD_FIELDS, weldFieldsWhere, type WeldFieldKey } from '@/domain/records/weld-fields';
import { carriedFacts, factText, WELD_FACT_KEYS } from '@/domain/welds/weld-facts';
import { meaningOf } from '@/exchange/weld-log/columns/heading-meaning';
import { readPdf } from '@tests/support/pdf/read-pdf';
import { openSmallJob } from '@tests/support/records/small-job';
import { addIssuedReport } from '@tests/support/reports/issued-report';
import { generateStored } from '@tests/support/reports/stored-report';
import { exportFile } from '@tests/support/weld-log/export-round-trip';
import { importFile } from '@tests/support/weld-log/weld-logs';

import { updateWelds } from './commands/welds/welds';
import { listAmendments } from './queries/reports/amendments';
import { listWeldIds } from './queries/welds/filtered-welds';
import { getWeld } from './queries/welds/welds';

/** A value that no other field has. */
function exampleOf(key: WeldFieldKey) {
  const { kind } = WELD_FIELDS[key];
  if (kind === 'date') {
    const day = 10 + weldFieldsWhere((field) => field.kind === 'date').indexOf(key);
    return { typed: `2025-03-${day}`, shown: `${day} Mar 2025` };
  }
  const shown = `Q${WELD_FACT_KEYS.indexOf(key)}Z`;
  return { typed: kind === 'welders' ? [{ id: shown, pass: '' }] : shown, shown };
}

const EDIT = Object.fromEntries(WELD_FACT_KEYS.map((key) => [key, exampleOf(key).typed]));
const SHOWN = WELD_FACT_KEYS.map((key) => exampleOf(key).shown);

async function openFilledJob() {
  const job = await openSmallJob();
  await updateWelds(job.store, [job.weldId], EDIT);
  return job;
}

const weldOf = async ({ store, weldId }: Awaited<ReturnType<typeof openSmallJob>>) =>
  (await store.read((db) => getWeld(db, weldId)))!;

test('a field’s label and listed headings mean that field in a log, and no other', () => {
  for (const [key, { label, log }] of Object.entries(WELD_FIELDS)) {
    for (const heading of [label, ...log.headings])
      expect([heading, meaningOf(heading)?.field]).toEqual([heading, key]);
  }
});

test('search finds a weld by the searched fields, and by no others', async () => {
  const { store, projectId } = await openFilledJob();
  const found = [];
  for (const key of WELD_FACT_KEYS) {
    const ids = await store.read((db) =>
      listWeldIds(db, projectId, { search: exampleOf(key).shown }),
    );
    if (ids.length > 0) found.push(key);
  }
  expect(found).toEqual(weldFieldsWhere(({ isSearched }) => isSearched));
});

test('a new weld takes over the fields whose rows say so', async () => {
  const weld = await weldOf(await openFilledJob());
  const carried = (isAsked: boolean) =>
    WELD_FACT_KEYS.filter((key) => factText(carriedFacts(weld, {}, isAsked), key));
  expect(carried(false)).toEqual(weldFieldsWhere(({ carryOver }) => carryOver === 'always'));
  expect(carried(true)).toEqual(weldFieldsWhere(({ carryOver }) => carryOver !== 'never'));
});

test('every field goes out in an export and into another project', async () => {
  const [from, to] = [await openFilledJob(), await openSmallJob()];
  const file = await exportFile(from.store, from.projectId, 'csv');
  await importFile(to.store, to.projectId, file, { overwritesEdits: true });
  const weld = await weldOf(to);
  expect(WELD_FACT_KEYS.map((key) => factText(weld, key))).toEqual(SHOWN);
});

test('a report prints every field under its label', async () => {
  const { store, projectId } = await openFilledJob();
  const report = await generateStored(store, projectId);
  const unspaced = (text: string) => text.replace(/\s/g, '').toUpperCase();
  const printed = unspaced(readPdf(await report.read()).text);
  for (const key of WELD_FACT_KEYS)
    expect(printed).toContain(unspaced(WELD_FIELDS[key].printedLabel + exampleOf(key).shown));
});

test('an amendment names every changed field by its label', async () => {
  const { store, projectId, weldId } = await openSmallJob();
  await addIssuedReport(store, projectId);
  await updateWelds(store, [weldId], EDIT);
  const [amendment] = await store.read((db) => listAmendments(db, projectId));
  expect(amendment?.changes.map(({ field, now }) => [field, now]).sort()).toEqual(
    WELD_FACT_KEYS.map((key) => [WELD_FIELDS[key].label, exampleOf(key).shown]).sort(),
  );
});
