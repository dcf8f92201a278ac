import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { BackupRow } from '@/domain/backup/backup';
import type { Id } from '@/domain/records';

import { deletedRecords, recordStamps, type Deletion } from '../../schema';
import { isOneOf } from '../../sql/conditions';
import { tableOfKey } from '../../stamps/record-tables';
import type { Db } from '../../store';

export interface DeletedRecord {
  key: string;
  projectId: Id;
  row: BackupRow;
  deletion: Deletion;
  wentWith: string | null;
}

const { key, projectId, row, deletion } = deletedRecords;

/** The records that have a line of their own. The rest went along with one, or are joined twins. */
export const isListedIn = (id: Id): SQL =>
  and(
    eq(projectId, id),
    sql`(${key} GLOB 'welds/*' OR ${key} GLOB 'entries/*' OR ${key} GLOB 'drawings/*')`,
    sql`${deletion}->>'joinedTo' IS NULL`,
    sql`NOT EXISTS (SELECT 1 FROM record_stamps JOIN deleted_records AS leader ON leader.key = wentWith
      WHERE record_stamps.key = deleted_records.key)`,
  )!;

/** A column of a deleted weld, or of a deleted entry's weld, which may be deleted too. */
export const ofItsWeld = (column: 'code' | 'drawingId'): SQL<string | null> =>
  sql.raw(`coalesce(deleted_records."row"->>'${column}',
    (SELECT ${column} FROM welds WHERE id = deleted_records."row"->>'weldId'),
    (SELECT weld."row"->>'${column}' FROM deleted_records AS weld
     WHERE weld.key = 'welds/' || (deleted_records."row"->>'weldId')))`) as SQL<string | null>;

export const listDeletedWhere = async (
  db: Db,
  condition: SQL | undefined,
): Promise<DeletedRecord[]> =>
  db
    .select({ key, projectId, row, deletion, wentWith: recordStamps.wentWith })
    .from(deletedRecords)
    .innerJoin(recordStamps, eq(recordStamps.key, key))
    .where(condition);

export const listDeletedByKey = (db: Db, keys: readonly string[]): Promise<DeletedRecord[]> =>
  listDeletedWhere(db, isOneOf(key, keys));

/** Each record, followed by all that went along with it. */
export async function withParts(
  db: Db,
  records: readonly DeletedRecord[],
): Promise<DeletedRecord[][]> {
  const groups = records.map((record) => [record]);
  const groupOf = new Map(groups.map((group) => [group[0]!.key, group]));
  for (let keys = [...groupOf.keys()]; keys.length > 0;) {
    const found = await listDeletedWhere(db, isOneOf(recordStamps.wentWith, keys));
    const parts = found.filter((part) => !groupOf.has(part.key));
    for (const part of parts) {
      const group = groupOf.get(part.wentWith!)!;
      group.push(part);
      groupOf.set(part.key, group);
    }
    keys = parts.map((part) => part.key);
  }
  return groups;
}

export const isIn = (table: SQLiteTable, record: Pick<DeletedRecord, 'key'>): boolean =>
  tableOfKey(record.key)?.table === table;

export const rowsAmongDeleted = <Table extends SQLiteTable>(
  records: readonly Pick<DeletedRecord, 'key' | 'row'>[],
  table: Table,
): Table['$inferSelect'][] => records.filter((record) => isIn(table, record)).map(({ row }) => row);
