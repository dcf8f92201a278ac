import { getTableName } from 'drizzle-orm';

import type { BackupContents, BackupRecords } from '@/domain/backup';
import { mergeDispositions, mergeStatuses } from '@/domain/label-merge';
import type { Id } from '@/domain/records';
import type { Pause } from '@/domain/slices';

import { insertRows } from '../bulk';
import { listDispositions, listStatusLabels } from '../queries/labels';
import {
  dispositions,
  entries,
  handStatuses,
  loggedWelds,
  logMappings,
  statusLabels,
} from '../schema';
import type { Db, Store } from '../store';
import { renamed } from './rename';
import { rowsOf } from './tables';

/** A word whose disposition the backup lacks loses its meaning, and is asked again. */
function mappingsIn(records: BackupRecords, ids: ReadonlyMap<Id, Id>): BackupRecords {
  const rows = rowsOf(records, logMappings).map((row) => {
    const meanings = Object.entries(row.mapping.meanings ?? {}).flatMap(([word, id]) =>
      id === '' || ids.has(id) ? [[word, ids.get(id) ?? '']] : [],
    );
    return { ...row, mapping: { ...row.mapping, meanings: Object.fromEntries(meanings) } };
  });
  return { [getTableName(logMappings)]: rows };
}

/** Adds the labels that the device lacks, and gives the records in the device's own IDs. */
export async function mergeLabels(
  store: Store,
  db: Db,
  { records, scope }: BackupContents,
  pause: Pause,
): Promise<BackupRecords> {
  const users = [...rowsOf(records, entries), ...rowsOf(records, handStatuses)];
  const logged = rowsOf(records, loggedWelds).flatMap(({ last }) => last.results);
  const isWanted =
    (ids: Set<unknown>) =>
    ({ id }: { id: Id }): boolean =>
      scope === 'everything' || ids.has(id);
  const wantedDispositions = rowsOf(records, dispositions).filter(
    isWanted(new Set([...users, ...logged].map((row) => row?.dispositionId))),
  );
  const statusIds = new Set([...users, ...wantedDispositions].map((row) => row.statusId));

  const statuses = mergeStatuses(
    await listStatusLabels(db),
    rowsOf(records, statusLabels).filter(isWanted(statusIds)),
    store.newId,
  );
  const relinked = wantedDispositions.map((one) => ({
    ...one,
    statusId: statuses.ids.get(one.statusId ?? '') ?? one.statusId,
  }));
  const results = mergeDispositions(await listDispositions(db), relinked, store.newId);
  await insertRows(db, statusLabels, statuses.added);
  await insertRows(db, dispositions, results.added);
  const ids = new Map([
    ['statusId', statuses.ids],
    ['dispositionId', results.ids],
  ]);
  const isAnyNew = [...statuses.ids, ...results.ids].some(([theirs, own]) => theirs !== own);
  return {
    ...(isAnyNew ? await renamed(records, pause, (id, field) => ids.get(field)?.get(id)) : records),
    ...mappingsIn(records, results.ids),
  };
}
