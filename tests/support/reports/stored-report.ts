import { saveDraft } from '@/data/commands/reports/reports';
import { getLastReport } from '@/data/queries/reports/reports';
import type { Store } from '@/data/store';
import type { ReportChoices } from '@/domain/reports/report';
import { chooseFonts, writeReport, type Watcher } from '@/report';

import { snapshotOf } from './issued-report';
import { loadFont } from './report-job';

/** What Generate does. Gives the draft. */
export async function generateStored(
  store: Store,
  projectId: string,
  choices: Partial<ReportChoices> = {},
  watcher: Watcher = {},
) {
  const snapshot = await snapshotOf(store, projectId, choices);
  const { fonts } = await chooseFonts(snapshot, loadFont);
  await saveDraft(store, snapshot, (write) =>
    writeReport(snapshot, { ...watcher, fonts, read: store.files.read, write }),
  );
  const report = (await store.read((db) => getLastReport(db, projectId)))!;
  return { ...report, read: () => store.files.read(report.pdfPath!) };
}
