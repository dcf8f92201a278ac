import { getReportSnapshot } from '@/data/queries/reports/report-snapshot';
import type { Store } from '@/data/store';
import type { Id } from '@/domain/records';
import type { ReportChoices } from '@/domain/reports/report';
import type { FontName, Unprintable, Watcher } from '@/report';

import { saveDraft } from './save-draft';

interface Services extends Watcher {
  loadFont(name: FontName): Promise<Uint8Array>;
  /** Asks about any texts that no font can print. False cancels the report. */
  confirmUnprintable(unprintable: Unprintable[]): Promise<boolean>;
}

/**
 * What Generate does. Returns the new draft's ID, or null if the user would rather mend a text
 * first.
 */
export async function makeReport(
  store: Store,
  projectId: Id,
  choices: ReportChoices,
  { loadFont, confirmUnprintable, ...watcher }: Services,
): Promise<Id | null> {
  const [{ chooseFonts, writeReport }, snapshot] = await Promise.all([
    import('@/report'),
    store.read((db) => getReportSnapshot(db, projectId, choices, store.now())),
  ]);
  const { fonts, unprintable } = await chooseFonts(snapshot, loadFont);
  if (watcher.signal?.aborted || !(await confirmUnprintable(unprintable))) return null;
  return saveDraft(
    store,
    snapshot,
    (write) => writeReport(snapshot, { ...watcher, fonts, read: store.files.read, write }),
    watcher.signal,
  );
}
