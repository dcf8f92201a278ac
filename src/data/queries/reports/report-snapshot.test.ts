import { FULL_REPORT, type ReportChoices } from '@/domain/reports/report';
import { hasRecord, printedEntries } from '@/domain/reports/report-lines';
import {
  addSmallDrawing,
  entryValues,
  openSmallJob,
  weldValues,
} from '@tests/support/records/small-job';
import { snapshotOf } from '@tests/support/reports/issued-report';

import { getReportExtent } from './report-extent';
import { addEntry } from '../../commands/entries/entries';
import { createWeld } from '../../commands/welds/welds';

const daily = (from: string, to: string | null = null) => ({
  preset: { kind: 'daily', from, to } as const,
});
const open = (statusIds: string[], hasFollowUpsDue: boolean) => ({
  preset: { kind: 'open', statusIds, hasFollowUpsDue } as const,
});

const HISTORIES = {
  LA: [
    {
      performedAt: '2027-01-05T23:30:00-08:00',
      dispositionId: 'accept',
      followUpDate: '2027-03-17',
    },
  ],
  AKL: [{ performedAt: '2027-01-05T00:30:00+13:00', dispositionId: 'accept', notes: 'Wet' }],
  AKL2: [{ performedAt: '2027-01-04T23:30:00+13:00', followUpDate: '2027-01-06' }],
  RT: [
    { performedAt: '2027-01-01T09:00:00+00:00', dispositionId: 'accept' },
    { performedAt: '2027-01-02T09:00:00+00:00', method: 'RT', dispositionId: 'reject' },
    { performedAt: '2027-01-03T09:00:00+00:00', dispositionId: 'hold' },
    {
      performedAt: '2027-01-06T00:10:00+00:00',
      dispositionId: 'accept',
      repair: { number: '1', welder: '07', date: '' },
    },
  ],
};

/** W-001, by welder 07 and with no entry, is alone on the first drawing. */
async function openJob() {
  const now = () => '2027-01-06T10:00:00+00:00';
  const job = await openSmallJob(undefined, (services) => ({ ...services, now }));
  const { store, projectId } = job;
  const second = await addSmallDrawing(store, projectId);
  const ids: Record<string, string> = {};
  for (const [code, history] of Object.entries(HISTORIES)) {
    ids[code] = await createWeld(store, projectId, weldValues({ code, drawingId: second }));
    for (const entry of history) await addEntry(store, ids[code], entryValues(entry));
  }
  return { ...job, second, ids };
}

test.each<[Partial<ReportChoices>, string, number]>([
  [{}, 'AKL AKL2 LA RT W-001', 7],
  [
    { hasHistory: false, layout: 'compact', recordStatusIds: ['rejected'] },
    'AKL AKL2 LA RT W-001',
    5,
  ],
  [daily('2027-01-05'), 'AKL LA', 2],
  [daily('2027-01-04'), 'AKL2', 1],
  [daily('2027-01-03', '2027-01-04'), 'AKL2 RT', 2],
  [{ ...daily('2027-01-02', '2027-01-03'), hasHistory: false }, 'RT', 2],
  [daily('2027-01-07'), '', 0],
  [{ ...daily('2027-01-01'), statusIds: ['accepted'] }, 'RT', 1],
  [{ ...daily('2027-01-01'), statusIds: ['rejected'] }, '', 0],
  [open(['rejected'], false), 'RT', 4],
  [open(['rejected'], true), 'AKL2 RT', 5],
  [open([], true), 'AKL2', 1],
  [{ welder: '07' }, 'RT W-001', 4],
  [{ statusIds: ['pending'] }, 'AKL2 W-001', 1],
  [{ ...open(['rejected'], true), welder: '07' }, 'RT', 4],
])('%j holds welds “%s” and %i entries, as the estimate counts', async (some, codes, entries) => {
  const { store, projectId } = await openJob();
  const snapshot = await snapshotOf(store, projectId, some);
  const { welds, omitted } = snapshot;
  expect(welds.map(({ code }) => code).join(' ')).toBe(codes);
  expect(welds.flatMap((weld) => printedEntries(weld, snapshot))).toHaveLength(entries);
  expect(omitted.unmatchedCount).toBe(5 - welds.length);
  const extent = await store.read((db) =>
    getReportExtent(db, projectId, { ...FULL_REPORT, ...some }, '2027-01-06'),
  );
  const recorded = welds.filter((weld) => hasRecord(weld, snapshot));
  expect(extent.counts).toMatchObject({
    welds: welds.length,
    records: recorded.length,
    entries: (snapshot.daily ? recorded : welds).flatMap((weld) => printedEntries(weld, snapshot))
      .length,
  });
});

test('a daily report has no map of a drawing with none of its welds', async () => {
  const { store, projectId, drawingId, second } = await openJob();
  expect(await snapshotOf(store, projectId, daily('2027-01-05'))).toMatchObject({
    drawings: [{ id: second }],
    omitted: { drawings: [], bareDrawings: [{ id: drawingId }] },
  });
});

test.each([
  [daily(''), 'Enter the day'],
  [daily('2027-01-05', '2027-01-04'), 'The last day is before the first.'],
  [open([], false), 'Choose a status'],
])('%j is refused', async (choices, why) => {
  const { store, projectId } = await openSmallJob();
  await expect(snapshotOf(store, projectId, choices)).rejects.toThrow(why);
});
