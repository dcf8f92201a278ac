import { notInArray } from 'drizzle-orm';

import type { BackupContents, BackupRecords } from '@/domain/backup/backup';
import { mergeDispositions, mergeStatuses, type Merge } from '@/domain/labels/label-merge';
import { areStartingLabels } from '@/domain/labels/starting-labels';
import type { Disposition, Id, StatusLabel } from '@/domain/records';
import type { Progress } from '@/lib/progress';

import { listDispositions, listStatusLabels } from '../queries/labels/labels';
import {
  deletedRecords,
  lostValues,
  dispositions,
  entries,
  handStatuses,
  loggedWelds,
  logMappings,
  projects,
  statusLabels,
} from '../schema';
import type { Db, Store } from '../store';
import { renameIds } from './rename';
import { rowsOf } from '../schema/backup-tables';

export interface LabelPlan {
  statuses: Merge<StatusLabel>;
  dispositions: Merge<Disposition>;
}

export const inOrder = <L extends { sortOrder: number }>(labels: readonly L[]): L[] =>
  [...labels].sort((a, b) => a.sortOrder - b.sortOrder);

const takenWhole = <L extends { id: Id }>(labels: L[]): Merge<L> => ({
  labels,
  ids: new Map(labels.map(({ id }) => [id, id])),
});

/** Writes nothing. A device with no project and no labels of its own takes the backup's as they are. */
export async function planLabels(
  db: Db,
  { records, scope }: BackupContents,
  newId: Store['newId'],
  keepsSwitches: boolean,
): Promise<LabelPlan> {
  const [ownStatuses, ownDispositions] = [await listStatusLabels(db), await listDispositions(db)];
  const theirStatuses = inOrder(rowsOf(records, statusLabels));
  const theirDispositions = inOrder(rowsOf(records, dispositions));
  if (areStartingLabels(ownStatuses, ownDispositions) && (await db.$count(projects)) === 0)
    return { statuses: takenWhole(theirStatuses), dispositions: takenWhole(theirDispositions) };

  const users = [
    ...rowsOf(records, entries),
    ...rowsOf(records, handStatuses),
    ...rowsOf(records, deletedRecords).map(({ row }) => row),
    ...rowsOf(records, lostValues).map(({ lost }) => lost),
  ];
  const logged = rowsOf(records, loggedWelds).flatMap(({ last }) => last.results);
  const isAmong =
    (ids: Set<unknown>) =>
    (id: Id): boolean =>
      scope === 'everything' || ids.has(id);
  const isUsed = isAmong(new Set([...users, ...logged].map((row) => row?.dispositionId)));
  const linked = [...users, ...theirDispositions.filter(({ id }) => isUsed(id))];
  const isLinked = isAmong(new Set(linked.map((row) => row.statusId)));

  const statuses = mergeStatuses(
    { own: ownStatuses, restored: theirStatuses, isNeeded: isLinked },
    newId,
    keepsSwitches,
  );
  const restored = theirDispositions.map((one) => ({
    ...one,
    statusId: statuses.ids.get(one.statusId ?? '') ?? one.statusId,
  }));
  return {
    statuses,
    dispositions: mergeDispositions({ own: ownDispositions, restored, isNeeded: isUsed }, newId),
  };
}

/**
 * Forgets a result word whose disposition is gone or sets another status here, so it is asked
 * again.
 */
function relinkMappings(records: BackupRecords, plan: LabelPlan): void {
  const sameMeaning = new Map([['', '']]);
  for (const { id, statusId } of rowsOf(records, dispositions)) {
    const own = plan.dispositions.labels.find((each) => each.id === plan.dispositions.ids.get(id));
    if (own && own.statusId === (statusId && plan.statuses.ids.get(statusId)))
      sameMeaning.set(id, own.id);
  }
  for (const { mapping } of rowsOf(records, logMappings)) {
    mapping.meanings = Object.fromEntries(
      Object.entries(mapping.meanings ?? {}).flatMap(([word, id]) => {
        const own = sameMeaning.get(id);
        return own === undefined ? [] : [[word, own]];
      }),
    );
  }
}

export async function saveLabels(db: Db, plan: LabelPlan): Promise<void> {
  const lists = [
    [statusLabels, plan.statuses.labels],
    [dispositions, plan.dispositions.labels],
  ] as const;
  for (const [table, labels] of lists) {
    const kept = labels.map(({ id }) => id);
    await db.delete(table).where(notInArray(table.id, kept));
    for (const label of labels)
      await db.insert(table).values(label).onConflictDoUpdate({ target: table.id, set: label });
  }
}

/** Rewrites the records to use the device's label IDs. */
export async function renameLabels(
  records: BackupRecords,
  plan: LabelPlan,
  progress: Progress,
): Promise<void> {
  relinkMappings(records, plan);
  await renameIds(records, progress, {
    statusId: plan.statuses.ids,
    dispositionId: plan.dispositions.ids,
  });
}
