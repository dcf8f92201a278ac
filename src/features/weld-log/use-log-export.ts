import { getLogSnapshot } from '@/data/queries/weld-log';
import { stageNamedStream } from '@/data/files/staged-files';
import { dayOf } from '@/lib/dates';
import { fileNameFor } from '@/domain/projects/file-name';
import { progressOf } from '@/lib/watch-job';
import type { Id } from '@/domain/records';
import { subProgress } from '@/lib/progress';
import { isFiltering, type WeldFilter } from '@/domain/welds/weld-filter';
import { countOf } from '@/domain/records/wording';
import type { LogFormat } from '@/exchange/weld-log/export/export-log';
import { sharing } from '@/platform/sharing';
import { runLongJob } from '@/ui/long-job';
import { toast } from '@/ui/toast';

import { outgoingFile } from '@/app-kit/files/outgoing-file';
import { useStore } from '@/app-kit/queries/store-context';
import { useAction } from '@/app-kit/actions/use-action';

const MIME_TYPES: Record<LogFormat, string> = {
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  csv: 'text/csv',
};

const loadSpreadsheetCode = (): Promise<typeof import('./spreadsheet-code')> =>
  import('./spreadsheet-code');

export function useLogExport(projectId: Id): {
  start(format: LogFormat, filter: WeldFilter): void;
} {
  const store = useStore();
  const start = useAction(async (format: LogFormat, filter: WeldFilter) => {
    const made = await runLongJob('Exporting the weld log', async (watch) => {
      const progress = progressOf(watch);
      const [{ exportLog }, snapshot] = await Promise.all([
        loadSpreadsheetCode(),
        store.read((db) => getLogSnapshot(db, projectId, filter, subProgress(progress, 0, 0.3))),
      ]);
      const bytes = await exportLog(snapshot, format, subProgress(progress, 0.3, 1));
      const part = filter.welder ? `welder ${filter.welder}` : isFiltering(filter) && 'filtered';
      const kind = part ? `Weld log ${part}` : 'Weld log';
      const name = fileNameFor(snapshot.project, [kind, dayOf(store.now())], format);
      // It stays until the next launch, since another app may read it long after the share sheet closes.
      const path = await stageNamedStream(store, 'exports', name, (write) => write(bytes));
      return { path, count: snapshot.welds.length };
    });
    if (!made) return;
    toast(`${countOf(made.count, 'weld')} exported`);
    await sharing.share(await outgoingFile(store.files, made.path, MIME_TYPES[format]));
  });
  return { start };
}
