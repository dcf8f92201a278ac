import { listDispositions } from '@/data/queries/labels';
import { getPickLists } from '@/data/queries/pick-lists';
import { getImportTarget, listSavedMappings } from '@/data/queries/weld-log';
import type { Store } from '@/data/store';
import { dayOf, type CalendarDate } from '@/domain/dates';
import type { ImportTarget } from '@/domain/log-import/import-target';
import type { Disposition, Id } from '@/domain/records';
import { during, type Pause } from '@/domain/slices';
import type { SavedMapping } from '@/domain/weld-log';
import { openLogFile } from '@/exchange/weld-log/files/open-log-file';
import { rankLayouts, type Layout, type RankedLayout } from '@/exchange/weld-log/layout';
import { sheetsTogether } from '@/exchange/weld-log/sheets-together';
import type { PickedFile } from '@/platform/files/types';

import { noAnswers, workOut, type Outcome } from './work-out';

export interface KnownLog {
  fileName: string;
  /** One for each sheet, the likeliest first. */
  layouts: RankedLayout[];
  /** That sheet with all others of its headings, if there are any. */
  together: Layout | null;
  target: ImportTarget;
  saved: ReadonlyMap<string, SavedMapping>;
  dispositions: Disposition[];
  methods: string[];
  today: CalendarDate;
}

export interface OpenedLog extends KnownLog {
  /** For the likeliest sheet, before any answer. */
  first: Outcome;
}

/** The project is read once. The import refuses a plan for a project that has changed since. */
export async function openLog(
  store: Store,
  projectId: Id,
  file: PickedFile,
  pause: Pause,
): Promise<OpenedLog> {
  const tables = await openLogFile(file, during(pause, 0, 0.45));
  const known = await store.read(async (db) => ({
    target: await getImportTarget(db, projectId, during(pause, 0.45, 0.55)),
    saved: await listSavedMappings(db),
    dispositions: await listDispositions(db),
    methods: (await getPickLists(db)).method,
  }));
  const layouts = await rankLayouts(tables, known.saved, during(pause, 0.55, 0.65));
  const together = sheetsTogether(tables, layouts);
  const log = { ...known, fileName: file.name, layouts, together, today: dayOf(store.now()) };
  return { ...log, first: await workOut(log, noAnswers(layouts[0]!), during(pause, 0.65, 1)) };
}
