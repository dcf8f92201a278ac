import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import {
  DELETED,
  type IncomingCount,
  type MergeFiles,
  type MergePreview,
} from '@/domain/merge/merge';
import type { Id } from '@/domain/records';
import { withCutOut } from '@/domain/statuses/fixed-statuses';
import { groupStatusChanges } from '@/domain/statuses/status-changes';
import { statusSummaryOf } from '@/domain/statuses/weld-status';
import { weldIdSortKey } from '@/domain/welds/weld-ids';
import { groupBy } from '@/lib/group-by';
import { mapInSlices, type Progress } from '@/lib/progress';

import { isUnasked } from './conflicts';
import { changedIn, mergedProject, rowIn, rowsIn, type Merge } from './merge-state';
import { weldCodeIn } from './merge-words';
import { deletions, endedItems, renumbered } from './preview-losses';
import { isPresent } from './project-copy';
import { keeperOf } from './twins';
import { changesHere, changesTable, weldsToRecompute } from './what-changes';
import { historiesIn } from '../queries/entries';
import { statusRulesOf } from '../queries/statuses/status-rules';
import * as schema from '../schema';
import { fieldsBetween } from '../stamps/fields';
import { keyById, RECORD_TABLES } from '../stamps/record-tables';

const COUNTED: [table: SQLiteTable, name: string][] = [
  [schema.projects, 'Project details'],
  [schema.drawings, 'Drawings'],
  [schema.welds, 'Welds'],
  [schema.entries, 'Entries'],
  [schema.dimensions, 'Dimensions'],
  [schema.handStatuses, 'Statuses set by hand'],
  [schema.photos, 'Photos'],
  [schema.days, 'Days’ records'],
  [schema.reports, 'Issued papers'],
  [schema.notices, 'Notices'],
  [schema.ndeRequests, 'NDE requests'],
  [schema.picks, 'Picks'],
  [schema.welderProfiles, 'Welders'],
  [schema.attachments, 'Attachments'],
  [schema.amendments, 'Amendments'],
];

function countIn(merge: Merge, tables: SQLiteTable[], name: string): IncomingCount {
  const count = { name, added: 0, changed: 0, deleted: 0 };
  const changed = tables.flatMap((table) => changedIn(merge, table));
  // To the user, a record that was joined to the other device's twin is still the one they had.
  const joined = new Map(
    changed.flatMap(({ key, deletion }) => {
      const own = merge.here.records.get(key);
      return deletion?.joinedTo && isPresent(own) ? [[keeperOf(merge, key)?.key, own]] : [];
    }),
  );
  for (const after of changed) {
    const before = merge.here.records.get(after.key) ?? joined.get(after.key);
    if (isPresent(before) && isPresent(after)) {
      const fields = fieldsBetween(after.table, before.row, after.row);
      const followsItsWeld = (field: string): boolean =>
        field === 'weldId' &&
        keeperOf(merge, keyById(schema.welds, before.row.weldId))?.row.id === after.row.weldId;
      count.changed += Number(
        fields.some((field) => !isUnasked(after.table, field.name) && !followsItsWeld(field.name)),
      );
    } else if (isPresent(after)) count.added++;
    else if (isPresent(before) && !keeperOf(merge, after.key)) count.deleted++;
  }
  return count;
}

/** Records that come straight into Recently deleted, or that the other device has emptied from it. */
function countRecentlyDeleted(merge: Merge): IncomingCount {
  const count = { name: 'In Recently deleted', added: 0, changed: 0, deleted: 0 };
  for (const { before, after } of changesHere(merge)) {
    if (after.wentWith || (after.deletion ?? before?.deletion)?.joinedTo) continue;
    if (after.presence === 'deleted' && !before?.row) count.added++;
    if (after.presence === 'gone' && before?.presence === 'deleted') count.deleted++;
  }
  return count;
}

function countIncoming(merge: Merge): IncomingCount[] {
  const others = RECORD_TABLES.flatMap(({ table, rules }) =>
    rules.unasked === 'all' || COUNTED.some(([counted]) => counted === table) ? [] : table,
  );
  return [
    ...COUNTED.map(([table, name]) => countIn(merge, [table], name)),
    countIn(merge, others, 'Other details'),
    countRecentlyDeleted(merge),
  ].filter(({ added, changed, deleted }) => added + changed + deleted > 0);
}

function repeatedNumbers(merge: Merge): string[] {
  const papers = groupBy(
    rowsIn(merge, schema.reports),
    (each) => `${each.series} ${each.number} ${each.issue}`,
  );
  return [...papers.values()].flatMap((same) =>
    same.length > 1 && same.some(({ id }) => !rowIn(merge.here, schema.reports, id))
      ? same[0]!.number
      : [],
  );
}

const hasWorkToSend = (merge: Merge): boolean =>
  [...merge.changed].some((key) =>
    changesTable({ before: merge.there.records.get(key), after: merge.records.get(key)! }),
  );

export async function previewMerge(
  merge: Merge,
  progress: Progress,
): Promise<Omit<MergePreview, 'madeAt' | keyof MergeFiles>> {
  const project = mergedProject(merge);
  const [rules, entries] = [statusRulesOf(project, merge.labels), rowsIn(merge, schema.entries)];
  const historyOf = historiesIn(entries, rowsIn(merge, schema.handStatuses));
  const [statuses, weldIds] = [withCutOut(merge.labels.statuses), weldsToRecompute(merge)];
  const nameOf = (statusId: Id): string => statuses.find(({ id }) => id === statusId)?.name ?? '';
  const outcomes = await mapInSlices(weldIds, progress, (id) => {
    const [before, after] = [merge.here, merge].map(({ records }) =>
      records.get(keyById(schema.welds, id)),
    );
    const weld = rowIn(merge, schema.welds, id)!;
    const name = weldCodeIn(merge, weld);
    const gone = after?.deletion?.joinedTo ? keeperOf(merge, after.key) : undefined;
    const shown = isPresent(after) ? weld : gone && rowIn(merge, schema.welds, gone.row.id);
    return {
      name,
      sortKey: weldIdSortKey(name),
      shownId: shown?.id,
      from: isPresent(before) ? nameOf(before.row.statusId as Id) : '',
      to: shown ? nameOf(statusSummaryOf(shown, historyOf(shown.id), rules).statusId) : DELETED,
    };
  });
  outcomes.sort((a, b) => (a.sortKey < b.sortKey ? -1 : 1));
  const known = outcomes.filter(({ from }) => from);
  const knownIds = new Set(known.map(({ shownId }) => shownId));
  const added = entries.filter(
    ({ id }) => !isPresent(merge.here.records.get(keyById(schema.entries, id))),
  );
  return {
    projectId: merge.projectId,
    projectName: project.name,
    from: merge.there.inspectorName,
    incoming: countIncoming(merge),
    entriesBy: [...groupBy(added, (entry) => entry.importedFrom ?? entry.inspectorName)].map(
      ([name, { length }]) => ({ name, count: length }),
    ),
    statusChanges: groupStatusChanges(known),
    newWelds: groupStatusChanges(
      outcomes.filter(({ from, shownId }) => !from && !knownIds.has(shownId)),
    ),
    statuses,
    endedItems: endedItems(merge, weldIds, historyOf),
    deletions: deletions(merge),
    renumbered: renumbered(merge),
    hasWorkToSend: hasWorkToSend(merge),
    questions: merge.questions,
    repeatedNumbers: repeatedNumbers(merge),
  };
}
