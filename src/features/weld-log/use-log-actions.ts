import { router } from 'expo-router';
import { useState } from 'react';

import { getLogSnapshot } from '@/data/queries/weld-log';
import { stageNamedStream } from '@/data/staged-files';
import { dayOf } from '@/domain/dates';
import { fileNameFor } from '@/domain/file-name';
import type { Id } from '@/domain/records';
import { isFiltering, type WeldFilter } from '@/domain/weld-filter';
import { countOf } from '@/domain/wording';
import type { LogFormat } from '@/exchange/weld-log/export/export-log';
import { pickDocument } from '@/platform/documents';
import { sharing } from '@/platform/sharing';
import { toast } from '@/ui/toast';

import type { Done } from '../selection/bulk-errand';
import { outgoingFile } from '../store/outgoing-file';
import { useStore } from '../store/store-context';
import { showFailure, useAction } from '../store/use-action';
import { logErrand } from './log-errand';
import { paced } from './paced';

const MIME_TYPES: Record<LogFormat, string> = {
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  csv: 'text/csv',
};

/** Mail and cloud apps give a CSV many types, and a file of an unlisted one cannot be picked. */
const ANY_FILE = ['*/*'];

/** From choosing the file to the Welds tab. */
export function startLogImport(projectId: Id, onDone: (done: Done) => void): void {
  // Not awaited by a button: a browser may never say that its picker was closed.
  pickDocument(ANY_FILE)
    .then(async (file) => {
      if (!file) return;
      router.setParams({ tab: 'welds' });
      const done = await logErrand.send(`/projects/${projectId}/import-log`, file);
      if (done) onDone(done);
    })
    .catch(showFailure);
}

export interface LogExport {
  start(format: LogFormat, filter: WeldFilter): void;
  isBusy: boolean;
}

export function useLogExport(projectId: Id): LogExport {
  const store = useStore();
  const [isBusy, setBusy] = useState(false);
  const start = useAction(async (format: LogFormat, filter: WeldFilter) => {
    setBusy(true);
    try {
      const [{ exportLog }, snapshot] = await Promise.all([
        import('./spreadsheet-code'),
        store.read((db) => getLogSnapshot(db, projectId, filter)),
      ]);
      const bytes = await exportLog(
        snapshot,
        format,
        paced(undefined, () => undefined),
      );
      const kind = isFiltering(filter) ? 'Weld-log-filtered' : 'Weld-log';
      const name = fileNameFor(snapshot.project, [kind, dayOf(store.now())], format);
      // It stays until the next launch, since another app may read it long after the share sheet closes.
      const path = await stageNamedStream(store, 'exports', name, (write) => write(bytes));
      toast(`${countOf(snapshot.welds.length, 'weld')} exported`);
      await sharing.share(await outgoingFile(store.files, path, MIME_TYPES[format]));
    } finally {
      setBusy(false);
    }
  });
  return { start, isBusy };
}
