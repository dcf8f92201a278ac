import { useRef, type Ref } from 'react';

import { useAction } from '@/app-kit/actions/use-action';
import { outgoingFile } from '@/app-kit/files/outgoing-file';
import { useStore } from '@/app-kit/queries/store-context';
import type { Id } from '@/domain/records';
import { countOf } from '@/domain/records/wording';
import { isFiltering, NO_FILTER, type WeldFilter } from '@/domain/welds/weld-filter';
import type { LogFormat } from '@/exchange/weld-log/export/export-log';
import { stageLogExport } from '@/jobs/weld-log/stage-log-export';
import { sharing } from '@/platform/sharing';
import { runLongJob } from '@/ui/long-job';
import { toast } from '@/ui/toast';

const MIME_TYPES: Record<LogFormat, string> = {
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  csv: 'text/csv',
};

const loadSpreadsheetCode = (): Promise<typeof import('./spreadsheet-code')> =>
  import('./spreadsheet-code');

export function useLogExport(projectId: Id): {
  start(format: LogFormat): void;
  /** For the list in view, whose filter the export then follows. */
  filterRef: Ref<WeldFilter>;
} {
  const store = useStore();
  const filterRef = useRef<WeldFilter>(null);
  const start = useAction(async (format: LogFormat) => {
    const filter = filterRef.current ?? NO_FILTER;
    const made = await runLongJob('Exporting the weld log', (watch) =>
      stageLogExport(store, loadSpreadsheetCode(), { projectId, format, filter }, watch),
    );
    if (!made) return;
    toast(
      `${countOf(made.count, 'weld')} exported${isFiltering(filter) ? ', as the list is filtered' : ''}`,
    );
    await sharing.share(await outgoingFile(store.files, made.path, MIME_TYPES[format]));
  });
  return { start, filterRef };
}
