import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { IncomingCount, MergePreview } from '@/domain/merge/merge';
import type { Id } from '@/domain/records';
import { CUT_OUT } from '@/domain/statuses/fixed-statuses';
import { groupStatusChanges } from '@/domain/statuses/status-changes';
import { statusSummaryOf } from '@/domain/statuses/weld-status';
import { weldIdSortKey } from '@/domain/welds/weld-ids';
import { groupBy } from '@/lib/group-by';
import { mapInSlices, type Progress } from '@/lib/progress';

import { isUnasked } from './conflicts';
import { changedIn, mergedProject, rowIn, rowsIn, type Merge } from './merge-state';
import { weldCodeIn } from './merge-words';
import { isPresent } from './project-copy';
import { keeperOf } from './twins';
import { weldsToRecompute } from './what-changes';
import { historiesIn } from '../queries/entries';
import { statusRulesOf } from '../queries/statuses/status-rules';
import * as schema from '../schema';
import { fieldsBetween } from '../stamps/fields';
import { keyById, RECORD_TABLES } from '../stamps/record-tables';

const COUNTED: [SQLiteTable, IncomingCount['noun']][] = [
  [schema.projects, ['project', 'projects']],
  [schema.drawings, ['drawing', 'drawings']],
  [schema.welds, ['weld', 'welds']],
  [schema.entries, ['entry', 'entries']],
  [schema.dimensions, ['dimension', 'dimensions']],
  [schema.handStatuses, ['status set by hand', 'statuses set by hand']],
  [schema.photos, ['photo', 'photos']],
  [schema.days, ['day’s record', 'days’ records']],
  [schema.reports, ['issued paper', 'issued papers']],
  [schema.notices, ['notice', 'notices']],
  [schema.ndeRequests, ['NDE request', 'NDE requests']],
  [schema.picks, ['pick', 'picks']],
  [schema.welderProfiles, ['welder', 'welders']],
  [schema.attachments, ['attachment', 'attachments']],
  [schema.amendments, ['amendment', 'amendments']],
];

function countIn(merge: Merge, tables: SQLiteTable[], noun: IncomingCount['noun']): IncomingCount {
  const count = { noun, added: 0, changed: 0, deleted: 0 };
  for (const after of tables.flatMap((table) => changedIn(merge, table))) {
    const before = merge.here.records.get(after.key);
    if (isPresent(before) && isPresent(after)) {
      const fields = fieldsBetween(after.table, before.row, after.row);
      count.changed += Number(fields.some(({ name }) => !isUnasked(after.table, name)));
    } else if (isPresent(after)) count.added++;
    else if (isPresent(before)) count.deleted++;
  }
  return count;
}

function countIncoming(merge: Merge): IncomingCount[] {
  const others = RECORD_TABLES.flatMap(({ table, rules }) =>
    rules.unasked === 'all' || COUNTED.some(([counted]) => counted === table) ? [] : table,
  );
  return [
    ...COUNTED.map(([table, noun]) => countIn(merge, [table], noun)),
    countIn(merge, others, ['other detail', 'other details']),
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

export async function previewMerge(
  merge: Merge,
  progress: Progress,
): Promise<Omit<MergePreview, 'madeAt' | 'missingFiles'>> {
  const project = mergedProject(merge);
  const [rules, entries] = [statusRulesOf(project, merge.labels), rowsIn(merge, schema.entries)];
  const historyOf = historiesIn(entries, rowsIn(merge, schema.handStatuses));
  const nameOf = (statusId: Id): string =>
    [...merge.labels.statuses, CUT_OUT].find(({ id }) => id === statusId)?.name ?? '';
  const outcomes = await mapInSlices(weldsToRecompute(merge), progress, (id) => {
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
      to: shown ? nameOf(statusSummaryOf(shown, historyOf(shown.id), rules).statusId) : 'Deleted',
    };
  });
  outcomes.sort((a, b) => (a.sortKey < b.sortKey ? -1 : 1));
  const known = outcomes.filter(({ from }) => from);
  const knownIds = new Set(known.map(({ shownId }) => shownId));
  const added = entries.filter(
    ({ id }) => !isPresent(merge.here.records.get(keyById(schema.entries, id))),
  );
  return {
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
    questions: merge.questions,
    repeatedNumbers: repeatedNumbers(merge),
  };
}
