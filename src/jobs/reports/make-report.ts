import { startDay } from '@/data/commands/days/days';
import { getReportSnapshot } from '@/data/queries/reports/report-snapshot';
import type { Store } from '@/data/store';
import type { Id } from '@/domain/records';
import { choicesFault, type ReportChoices } from '@/domain/reports/report';
import { dayOf, type CalendarDate } from '@/lib/dates';
import type { FontName, Unprintable, Watcher } from '@/report';

import { lacksPictures } from './lacks-pictures';
import { saveDraft } from './save-draft';

interface Services extends Watcher {
  loadFont(name: FontName): Promise<Uint8Array>;
  /** Asks about any texts that no font can print. False cancels the report. */
  confirmUnprintable(unprintable: Unprintable[]): Promise<boolean>;
  /** Asks the same of a package's attachments that cannot be copied, if there are any. */
  confirmUnreadable?(names: string[]): Promise<boolean>;
  /** And of photos or drawings that their records arrived without. */
  confirmMissingPictures?(): Promise<boolean>;
}

/** A Daily's day, or of a range the last that has begun. */
function dayToSignFor(choices: ReportChoices, today: CalendarDate): CalendarDate | null {
  const { preset } = choices;
  if (preset.kind !== 'daily' || choicesFault(choices)) return null;
  const last = preset.to ?? preset.from;
  return preset.from <= today && today < last ? today : last;
}

/**
 * What Generate does. Returns the new draft's ID, or null if the user would rather mend a text
 * first.
 */
export async function makeReport(
  store: Store,
  projectId: Id,
  choices: ReportChoices,
  { loadFont, confirmUnprintable, confirmUnreadable, confirmMissingPictures, ...watcher }: Services,
): Promise<Id | null> {
  const day = dayToSignFor(choices, dayOf(store.now()));
  if (day) await startDay(store, { projectId, day });
  const [{ checkAttachments, chooseFonts, writeReport }, snapshot] = await Promise.all([
    import('@/report'),
    store.read((db) => getReportSnapshot(db, projectId, choices, store.now())),
  ]);
  snapshot.attachments &&= await checkAttachments(
    snapshot.attachments,
    store.files.read,
    watcher.signal,
  );
  const unreadable = snapshot.attachments?.flatMap(({ name, absence }) =>
    absence === 'unreadable' ? name : [],
  );
  if (unreadable?.length && !(await confirmUnreadable?.(unreadable))) return null;
  if (
    confirmMissingPictures &&
    (await lacksPictures(store, snapshot)) &&
    !(await confirmMissingPictures())
  )
    return null;
  const { fonts, unprintable } = await chooseFonts(snapshot, loadFont);
  if (watcher.signal?.aborted || !(await confirmUnprintable(unprintable))) return null;
  return saveDraft(
    store,
    snapshot,
    (write) => writeReport(snapshot, { ...watcher, fonts, read: store.files.read, write }),
    watcher.signal,
  );
}
