// What a merge changes in this device's copy.
import type { Id, StoredPath } from '@/domain/records';

import { mergedProject, rowIn, rowsIn, type Merge } from './merge-state';
import { haveSameRow, isPresent, type MergeRecord } from './project-copy';
import { entries, handStatuses, projects, welds } from '../schema';
import { isSameCell } from '../stamps/fields';
import { filesOf } from '../stamps/record-tables';

export interface RecordChange {
  before: MergeRecord | undefined;
  after: MergeRecord;
}

/** Leaves out the records that only the other copy is behind on. */
export const changesHere = (merge: Merge): RecordChange[] =>
  [...merge.changed]
    .map((key) => ({ before: merge.here.records.get(key), after: merge.records.get(key)! }))
    .filter(({ before, after }) => before !== after);

/** Whether the record is added to its table, changed in it or taken out of it. */
export const changesTable = ({ before, after }: RecordChange): boolean =>
  isPresent(before) && isPresent(after)
    ? !haveSameRow(before, after)
    : isPresent(before) !== isPresent(after);

/** The welds whose status may change, and those that are deleted. */
export function weldsToRecompute(merge: Merge): Id[] {
  const [was, now] = [rowIn(merge.here, projects, merge.projectId)!, mergedProject(merge)];
  const hasSameRules = isSameCell(
    [was.requiredStages, was.stageRules],
    [now.requiredStages, now.stageRules],
  );
  const ids = new Set<unknown>(hasSameRules ? [] : rowsIn(merge, welds).map(({ id }) => id));
  for (const { before, after } of changesHere(merge).filter(changesTable)) {
    const { table } = after.table;
    for (const { row } of [before, after].filter(isPresent)) {
      if (table === welds) ids.add(row.id);
      if (table === entries || table === handStatuses) ids.add(row.weldId);
    }
  }
  return [...ids] as Id[];
}

export const filesOfChanges = (merge: Merge): StoredPath[] =>
  changesHere(merge).flatMap(({ after }) =>
    after.presence === 'gone' ? [] : filesOf(after.table, after.row!),
  );
