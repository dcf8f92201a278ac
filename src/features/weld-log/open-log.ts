import { listDispositions } from '@/data/queries/labels';
import { getPickLists } from '@/data/queries/pick-lists';
import { getImportTarget, listSavedMappings } from '@/data/queries/weld-log';
import type { Store } from '@/data/store';
import { dayOf, type CalendarDate } from '@/domain/dates';
import type { ImportTarget } from '@/domain/import-plan';
import type { Disposition, Id } from '@/domain/records';
import type { SavedMapping } from '@/domain/weld-log';
import { openLogFile } from '@/exchange/weld-log/files/open-log-file';
import { rankLayouts, type RankedLayout } from '@/exchange/weld-log/layout';
import type { Pause } from '@/exchange/weld-log/table';
import type { PickedFile } from '@/platform/files/types';

export interface OpenedLog {
  fileName: string;
  /** One for each sheet, the likeliest first. */
  layouts: RankedLayout[];
  target: ImportTarget;
  saved: ReadonlyMap<string, SavedMapping>;
  dispositions: Disposition[];
  methods: string[];
  today: CalendarDate;
}

/** The project is read once: the import plans again inside its own transaction. */
export async function openLog(
  store: Store,
  projectId: Id,
  file: PickedFile,
  pause: Pause,
): Promise<OpenedLog> {
  const [tables, known] = await Promise.all([
    openLogFile(file, pause),
    store.read(async (db) => ({
      target: await getImportTarget(db, projectId),
      saved: await listSavedMappings(db),
      dispositions: await listDispositions(db),
      methods: (await getPickLists(db)).method,
    })),
  ]);
  const layouts = rankLayouts(tables, known.saved);
  return { ...known, fileName: file.name, layouts, today: dayOf(store.now()) };
}
