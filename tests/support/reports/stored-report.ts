import { getLastPaper } from '@/data/queries/reports/reports';
import type { Store } from '@/data/store';
import { FULL_REPORT, type ReportChoices } from '@/domain/reports/report';
import { makeReport } from '@/jobs/reports/make-report';
import type { Watcher } from '@/report';

import { loadFont } from './report-job';

/** What Generate does. Returns the draft. */
export async function generateStored(
  store: Store,
  projectId: string,
  choices: Partial<ReportChoices> = {},
  watcher: Watcher = {},
) {
  const services = { ...watcher, loadFont, confirmUnprintable: async () => true };
  await makeReport(store, projectId, { ...FULL_REPORT, ...choices }, services);
  const report = (await store.read((db) => getLastPaper(db, projectId)))!;
  return { ...report, read: () => store.files.read(report.pdfPath!) };
}
