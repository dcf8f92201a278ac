// One device's copy of a project, in the form in which a merge compares it with another.
import type { BackupRecords, BackupRow } from '@/domain/backup/backup';
import type { Seen, Stamps } from '@/domain/merge/stamp';
import type { Id } from '@/domain/records';
import { mapInSlices, type Progress } from '@/lib/progress';

import {
  deletedRecords,
  inspectors,
  printedRecords,
  projects,
  recordStamps,
  seenChanges,
  type Deletion,
} from '../schema';
import { rowsOf } from '../schema/backup-tables';
import { fieldsBetween, isSameCell } from '../stamps/fields';
import { keyOf, RECORD_TABLES, tableOfKey, type RecordTable } from '../stamps/record-tables';

/** From the least of a record that is kept to the most. `deleted` is Recently deleted. */
export const PRESENCES = ['gone', 'deleted', 'present'] as const;

/** Never changed in place, so a merge can be worked out again with other answers. */
export interface MergeRecord {
  readonly key: string;
  readonly table: RecordTable;
  readonly presence: (typeof PRESENCES)[number];
  /** Null where no copy holds it any more. */
  readonly row: BackupRow | null;
  readonly stamps: Stamps;
  readonly wentWith: string | null;
  readonly deletion: Deletion | null;
}

export type HeldRecord = MergeRecord & { row: BackupRow };

export interface ProjectCopy {
  inspectorName: string;
  /** By key. */
  records: Map<string, MergeRecord>;
  seen: Seen;
  printed: Map<Id, typeof printedRecords.$inferSelect>;
}

export const isPresent = (
  record: MergeRecord | undefined,
): record is HeldRecord & { presence: 'present' } => record?.presence === 'present';

export const keepsMore = (a: MergeRecord, b: MergeRecord): boolean =>
  PRESENCES.indexOf(a.presence) > PRESENCES.indexOf(b.presence);

export const haveSameRow = (a: MergeRecord, b: MergeRecord): boolean =>
  isSameCell(a.row?.unseenIds, b.row?.unseenIds) &&
  (a.table.stampedColumns.every((column) => isSameCell(a.row?.[column], b.row?.[column])) ||
    // An object's keys may only be in another order, or blank.
    (a.row !== null && b.row !== null && fieldsBetween(a.table, a.row, b.row).length === 0));

const UNSTAMPED = { stamps: {}, wentWith: null };

/** `rows` are those of one project. */
export async function projectCopyOf(rows: BackupRecords, progress: Progress): Promise<ProjectCopy> {
  const records = new Map<string, MergeRecord>();
  function add(
    key: string,
    table: RecordTable | undefined,
    row: BackupRow | null,
    deletion: Deletion | null,
    { stamps, wentWith }: Pick<MergeRecord, 'stamps' | 'wentWith'> = records.get(key) ?? UNSTAMPED,
  ): void {
    const presence = row ? (deletion ? 'deleted' : 'present') : 'gone';
    if (table) records.set(key, { key, table, presence, row, stamps, wentWith, deletion });
  }
  for (const stamped of rowsOf(rows, recordStamps))
    add(stamped.key, tableOfKey(stamped.key), null, null, stamped);
  for (const { key, row, deletion } of rowsOf(rows, deletedRecords))
    add(key, tableOfKey(key), row, deletion);
  for (const table of RECORD_TABLES) {
    await mapInSlices(rowsOf(rows, table.table), progress, (row) =>
      add(keyOf(table, row), table, row, null),
    );
  }
  return {
    inspectorName: inspectorNameIn(rows),
    records,
    seen: new Map(rowsOf(rows, seenChanges).map(({ deviceId, count }) => [deviceId, count])),
    printed: new Map(rowsOf(rows, printedRecords).map((row) => [row.id, row])),
  };
}

/** Only these take part in a merge, so its cost follows the changes and not the job. */
export async function differingKeys(
  here: ProjectCopy,
  there: ProjectCopy,
  progress: Progress,
): Promise<string[]> {
  const keys = [...here.records.keys()].filter((key) => !there.records.has(key));
  await mapInSlices([...there.records.values()], progress, (theirs) => {
    const own = here.records.get(theirs.key);
    const isSame =
      own?.presence === theirs.presence &&
      isSameCell(own.stamps, theirs.stamps) &&
      haveSameRow(own, theirs);
    if (!isSame) keys.push(theirs.key);
  });
  return keys;
}

/** Whose device holds those rows of one project. */
export function inspectorNameIn(rows: BackupRecords): string {
  const [project] = rowsOf(rows, projects);
  if (project?.asksInspector) return 'Unnamed inspector';
  return rowsOf(rows, inspectors).find(({ id }) => id === project?.inspectorId)?.name ?? '';
}
