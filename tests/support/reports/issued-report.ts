import { issueReport } from '@/data/commands/reports/issue-report';
import { getReportSnapshot } from '@/data/queries/reports/report-snapshot';
import type { Store } from '@/data/store';
import { FULL_REPORT, type ReportChoices } from '@/domain/reports/report';
import { saveDraft } from '@/jobs/reports/save-draft';

// For tests of the rules about reports. The file holds a few bytes, not a PDF.

type Some = Partial<ReportChoices>;

export const snapshotOf = (store: Store, projectId: string, choices: Some = {}) =>
  store.read((db) => getReportSnapshot(db, projectId, { ...FULL_REPORT, ...choices }, store.now()));

export const addDraft = async (store: Store, projectId: string, choices?: Some) =>
  saveDraft(store, await snapshotOf(store, projectId, choices), (write) =>
    write(Uint8Array.of(1, 2, 3)).then(() => 1),
  );

export async function addIssuedReport(store: Store, projectId: string, choices?: Some) {
  const id = await addDraft(store, projectId, choices);
  await issueReport(store, id);
  return id;
}
