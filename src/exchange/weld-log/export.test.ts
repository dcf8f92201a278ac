import { read, utils } from '@e965/xlsx';
import fc from 'fast-check';

import { cutOutWeld } from '@/data/commands/cut-out';
import { addEntry } from '@/data/commands/entries';
import { createProject } from '@/data/commands/projects';
import { createWeld } from '@/data/commands/welds';
import { getLogSnapshot } from '@/data/queries/weld-log';
import type { Store } from '@/data/store';
import { latestPerMethod } from '@/domain/history';
import { dayPerformed } from '@/domain/imported-entries';
import { pickFacts, WELD_FACT_KEYS } from '@/domain/weld-facts';
import { weldIdKey } from '@/domain/weld-ids';

import {
  entryValues,
  openSmallJob,
  openTestStore,
  projectValues,
  weldValues,
} from '../../../test-support/small-job';
import { importFile } from '../../../test-support/weld-logs';
import { exportLog, type LogFormat } from './export/export-log';

const exported = async (store: Store, projectId: string, format: LogFormat, filter = {}) =>
  exportLog(await store.read((db) => getLogSnapshot(db, projectId, filter)), format);

async function openTrickyJob() {
  const job = await openSmallJob();
  const facts = {
    size: '5/16',
    wps: '=A1',
    heatNumbers: '12E45',
    weldDate: '2026-12-14',
    remarks: 'two\nlines',
  };
  const weld = weldValues({ ...facts, code: '007', welders: [{ id: 'Muñoz', pass: 'root' }] });
  const id = await createWeld(job.store, job.projectId, weld);
  await addEntry(job.store, id, entryValues({ method: 'RT', dispositionId: 'reject' }));
  await addEntry(
    job.store,
    id,
    entryValues({ dispositionId: 'accept', repair: { number: '1', welder: '07', date: '' } }),
  );
  return job;
}

test('a workbook keeps text as text, has real dates and filters, and counts by welder', async () => {
  const { store, projectId } = await openTrickyJob();
  const { Sheets } = read(await exported(store, projectId, 'xlsx'));
  const [welds, history, welders] = ['Welds', 'History', 'Welders'].map((name) =>
    utils.sheet_to_json(Sheets[name]!),
  );
  expect(welds?.[0]).toMatchObject({
    'Weld ID': '007',
    Status: 'Accepted · RT Reject',
    'Welder 1': 'Muñoz',
    'Size / length': '5/16',
    WPS: '=A1',
    'Heat numbers': '12E45',
    'Date welded': 46370,
    'RT result': 'Reject',
    Remarks: 'two\nlines',
  });
  expect(Object.values(Sheets.Welds!).filter((cell) => cell.f)).toEqual([]);
  expect(Sheets.Welds?.['!autofilter']?.ref).toBe(Sheets.Welds?.['!ref']);
  expect(history).toMatchObject([{ Method: 'RT', Inspector: 'Dana Ortiz' }, { Method: 'VT' }]);
  expect(welders).toMatchObject([
    { Welder: '07', 'Welds welded or repaired': 2, Pending: 1, 'Results differ': 1 },
    { Welder: 'Muñoz', 'Welds welded or repaired': 1, Accepted: 0 },
  ]);
});

test('a CSV follows the filter, and guards what a spreadsheet would convert', async () => {
  const { store, projectId } = await openTrickyJob();
  const csv = Buffer.from(
    await exported(store, projectId, 'csv', { statusIds: ['rejected'] }),
  ).toString();
  for (const text of ['007', '5/16', '=A1', '12E45']) expect(csv).toContain(`"\t${text}"`);
  expect(csv).toContain('"Muñoz"');
  expect(csv).not.toContain('W-001');
});

const AWKWARD = [
  '007',
  '12E45',
  '5/16',
  '=A1',
  '="1"',
  '-',
  'NA',
  'Total',
  '"',
  '6", "8',
  "'7",
  '_x000A_',
  '&amp;',
  '<b>',
  'Weld ID',
  'A/B',
  '0',
  'Muñoz',
  '焊 😀',
  'a  b',
];
const line = fc.oneof(fc.constantFrom(...AWKWARD), fc.string({ maxLength: 12 }));
const text = fc.oneof(
  line,
  fc.tuple(line, line).map((lines) => lines.join('\n')),
);
const named = line.filter((word) => weldIdKey(word) !== '');
const anyEntry = fc.record({
  method: fc.constantFrom('VT', 'RT', 'fit-up', 'Leak test', 'NDE', 'log'),
  dispositionId: fc.constantFrom('accept', 'reject', 'repair', 'hold'),
  reportNumber: line,
  performedAt: fc.constantFrom('2026-12-30T23:30:00-08:00', '2027-01-02T00:10:00+13:00'),
});
const anyWeld = fc.record({
  ...Object.fromEntries(WELD_FACT_KEYS.map((key) => [key, text])),
  code: named,
  welders: fc.array(fc.record({ id: named, pass: line }), { maxLength: 3 }),
  weldDate: fc.constantFrom('', '2026-03-04', '1999-12-31'),
  entries: fc.array(anyEntry, { maxLength: 3 }),
});

async function weldsOf(store: Store, projectId: string) {
  const { welds } = await store.read((db) => getLogSnapshot(db, projectId, {}));
  return welds.map((weld) => ({
    ...pickFacts(weld, WELD_FACT_KEYS),
    identity: [weld.code, weld.cutOutOn, weld.replaces],
    results: latestPerMethod(weld.entries)
      .map((entry) => [entry.method, entry.dispositionId, dayPerformed(entry), entry.reportNumber])
      .sort(),
  }));
}

test.each(['xlsx', 'csv'] as const)(
  'importing an exported %s gives the same welds',
  async (format) => {
    const [from, to] = [await openTestStore(), await openTestStore()];
    const anyWelds = fc.uniqueArray(anyWeld, {
      selector: ({ code }) => weldIdKey(code),
      minLength: 1,
      maxLength: 5,
    });
    const property = fc.asyncProperty(anyWelds, fc.boolean(), async (welds, hasCutOut) => {
      const [source, copy] = [
        await createProject(from, projectValues()),
        await createProject(to, projectValues()),
      ];
      try {
        let id = '';
        for (const { entries, ...weld } of welds) {
          id = await createWeld(from, source, weldValues(weld));
          for (const entry of entries) await addEntry(from, id, entryValues(entry));
        }
        if (hasCutOut)
          await cutOutWeld(from, id, {
            cutOutOn: '2027-01-05',
            replacements: [{ code: 'Replacement 1' }],
          });
        const file = await exported(from, source, format);
        await importFile(to, copy, file);
        expect(await weldsOf(to, copy)).toEqual(await weldsOf(from, source));
        expect(await importFile(from, source, file)).toMatchObject({ added: 0, changed: 0 });
      } finally {
        for (const store of [from, to])
          store.sqlite.exec('DELETE FROM projects; DELETE FROM inspectors');
      }
    });
    await fc.assert(property, { seed: 6, numRuns: 25 });
  },
);
