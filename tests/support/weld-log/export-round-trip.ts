import { deepStrictEqual } from 'node:assert';

import { getLogSnapshot } from '@/data/queries/weld-log';
import type { Store } from '@/data/store';
import { exportLog, type LogFormat } from '@/exchange/weld-log/export/export-log';

import { importFile } from './weld-logs';
import type { NodeStore } from '../store/node-store';
import { recordsIn } from '../store/store-state';

export const exportFile = async (store: Store, projectId: string, format: LogFormat, filter = {}) =>
  exportLog(await store.read((db) => getLogSnapshot(db, projectId, filter)), format);

/** Exports the project's weld log and imports it again. Throws if any row of any table has changed. */
export async function expectExportChangesNothing(
  store: NodeStore,
  projectId: string,
  format: LogFormat = 'csv',
) {
  const before = recordsIn(store.sqlite);
  const file = await exportFile(store, projectId, format);
  const { added, changed } = await importFile(store, projectId, file);
  deepStrictEqual({ added, changed }, { added: 0, changed: 0 });
  deepStrictEqual(recordsIn(store.sqlite), before);
}
