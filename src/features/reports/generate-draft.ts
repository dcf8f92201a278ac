import { saveDraft } from '@/data/commands/reports/reports';
import { getReportSnapshot } from '@/data/queries/reports/report-snapshot';
import type { Store } from '@/data/store';
import type { Id } from '@/domain/records';
import type { ReportChoices } from '@/domain/reports/report';
import type { Watcher } from '@/report';

import { confirmUnprintable } from './confirm-unprintable';
import { loadReportFont } from './report-fonts';

/** The new draft's ID, or null if the user would rather mend some text first. */
export async function generateDraft(
  store: Store,
  projectId: Id,
  choices: ReportChoices,
  watcher: Watcher,
): Promise<Id | null> {
  const [{ chooseFonts, writeReport }, snapshot] = await Promise.all([
    import('@/report'),
    store.read((db) => getReportSnapshot(db, projectId, choices, store.now())),
  ]);
  const { fonts, unprintable } = await chooseFonts(snapshot, loadReportFont);
  if (watcher.signal?.aborted || !(await confirmUnprintable(unprintable))) return null;
  return saveDraft(
    store,
    snapshot,
    (write) => writeReport(snapshot, { ...watcher, fonts, read: store.files.read, write }),
    watcher.signal,
  );
}
