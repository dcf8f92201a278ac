import { stageNamedStream } from '@/data/files/staged-files';
import { getLogSnapshot } from '@/data/queries/weld-log';
import type { Store } from '@/data/store';
import { fileNameFor } from '@/domain/projects/file-name';
import type { Id, StoredPath } from '@/domain/records';
import { isFiltering, type WeldFilter } from '@/domain/welds/weld-filter';
import type { exportLog, LogFormat } from '@/exchange/weld-log/export/export-log';
import { dayOf } from '@/lib/dates';
import { progressOf, type Watch } from '@/lib/watch-job';

import { stepsOf } from '../steps';

const STEPS = {
  xlsx: { records: 30, welds: 7, history: 7, text: 17, zip: 39 },
  csv: { records: 30, welds: 35, history: 0, text: 35, zip: 0 },
};

interface LogExport {
  projectId: Id;
  format: LogFormat;
  filter: WeldFilter;
}

/**
 * Writes the log to a file that stays until the next launch, since another app may read it long after
 * the share sheet closes. `loading` is the spreadsheet code, which loads while the records are read.
 */
export async function stageLogExport(
  store: Store,
  loading: Promise<{ exportLog: typeof exportLog }>,
  { projectId, format, filter }: LogExport,
  watch: Watch,
): Promise<{ path: StoredPath; count: number }> {
  const steps = stepsOf(progressOf(watch), STEPS[format]);
  const [code, snapshot] = await Promise.all([
    loading,
    store.read((db) => getLogSnapshot(db, projectId, filter, steps.records)),
  ]);
  const bytes = await code.exportLog(snapshot, format, steps);
  const part = filter.welder ? `welder ${filter.welder}` : isFiltering(filter) && 'filtered';
  const kind = part ? `Weld log ${part}` : 'Weld log';
  const name = fileNameFor(snapshot.project, [kind, dayOf(store.now())], format);
  const path = await stageNamedStream(store, 'exports', name, (write) => write(bytes));
  return { path, count: snapshot.welds.length };
}
