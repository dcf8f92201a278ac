// Triggers note each row that a transaction edits or deletes, cascades included, so no command can
// forget to. A new row is not noted: a merge knows it by its being unknown to the other device.
import { eq, getTableColumns } from 'drizzle-orm';
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { BackupRow } from '@/domain/backup/backup';
import type { Stamps } from '@/domain/merge/stamp';

import { RECORD_TABLES, tableOfKey, type RecordTable } from './record-tables';
import { recordStamps } from '../schema';
import { BOOLEAN, JSON_TEXT } from '../schema/options';
import { jsonRowSql } from '../sql/packed-rows';
import { allRows } from '../sql/prepared';
import type { Db } from '../store';

/** Temporary, and empty between transactions. */
export const changedRows = sqliteTable('changed_rows', {
  key: text().primaryKey(),
  projectId: text().notNull(),
  /** False for a row that was in Recently deleted, or deleted for good. */
  wasPresent: integer(BOOLEAN).notNull(),
  oldRow: text(JSON_TEXT).$type<BackupRow>(),
  newRow: text(JSON_TEXT).$type<BackupRow>(),
  /** For a row that goes along with one that does not own it. */
  wentWith: text(),
});

export const CHANGED_TABLE = `CREATE TEMP TABLE IF NOT EXISTS changed_rows
  (key TEXT PRIMARY KEY, projectId, wasPresent, oldRow, newRow, wentWith)`;

const keySql = ({ name, keyColumns }: RecordTable, row: string): string =>
  [`'${name}'`, ...keyColumns.map((column) => `${row}.${column}`)].join(` || '/' || `);

/** In a cascade the owner is gone already, but it has been noted. */
function projectSql(table: RecordTable, row: string): string {
  const [owner] = table.owners;
  if (!owner) return `${row}.id`;
  const id = `${row}.${owner.column}`;
  if (owner.tableName === 'projects') return id;
  const above = tableOfKey(`${owner.tableName}/`)!;
  return `coalesce(
    (SELECT ${projectSql(above, above.name)} FROM ${above.name} WHERE ${above.name}.id = ${id}),
    (SELECT projectId FROM changed_rows WHERE key = '${above.name}/' || ${id}))`;
}

function triggersOn(table: RecordTable): string[] {
  // Selecting from `projects` notes nothing while a whole project is being deleted.
  const note = (row: string, oldRow: string, newRow: string): string =>
    `BEGIN INSERT INTO changed_rows
       SELECT ${keySql(table, row)}, job.id, ${Number(row === 'old')}, ${oldRow}, ${newRow}, NULL
       FROM projects AS job WHERE job.id = ${projectSql(table, row)}
       ON CONFLICT DO UPDATE SET newRow = excluded.newRow; END`;
  const { name } = table;
  const [before, after] = [jsonRowSql(table.columns, 'old'), jsonRowSql(table.columns, 'new')];
  const key = keySql(table, 'new');
  const columns = table.stampedColumns.map((column) => `"${column}"`);
  return [
    `${name}_edited AFTER UPDATE OF ${columns.join(', ')} ON ${name}
     WHEN ${columns.map((column) => `old.${column} IS NOT new.${column}`).join(' OR ')}
     ${note('old', before, after)}`,
    `${name}_deleted BEFORE DELETE ON ${name} ${note('old', before, 'NULL')}`,
    `${name}_back AFTER INSERT ON ${name}
     WHEN EXISTS (SELECT 1 FROM changed_rows WHERE key = ${key})
       OR EXISTS (SELECT 1 FROM record_stamps WHERE key = ${key})
     ${note('new', 'NULL', after)}`,
  ];
}

export const changeTriggers = (): string[] =>
  [
    ...RECORD_TABLES.filter(({ rules }) => !rules.isUnstamped).flatMap(triggersOn),
    `deleted_record_taken BEFORE DELETE ON deleted_records BEGIN
       INSERT INTO changed_rows SELECT old.key, id, 0, old."row", NULL, NULL
       FROM projects WHERE id = old.projectId
       ON CONFLICT DO UPDATE SET oldRow = coalesce(oldRow, excluded.oldRow); END`,
  ].map((trigger) => `CREATE TEMP TRIGGER IF NOT EXISTS ${trigger}`);

type Noted = typeof changedRows.$inferSelect & { stamps: Stamps | null };

export type ChangedRow = Noted & { table: RecordTable };

const listNoted = allRows<Noted>((db) =>
  db
    .select({ ...getTableColumns(changedRows), stamps: recordStamps.stamps })
    .from(changedRows)
    .leftJoin(recordStamps, eq(recordStamps.key, changedRows.key)),
);

/** What this transaction has changed so far. */
export async function listChangedRows(db: Db): Promise<ChangedRow[]> {
  return (await listNoted(db)).map((noted) => {
    const table = tableOfKey(noted.key)!;
    for (const { name, dataType } of table.columns) {
      if (dataType !== 'boolean') continue;
      for (const row of [noted.oldRow, noted.newRow])
        if (typeof row?.[name] === 'number') row[name] = row[name] === 1;
    }
    return { ...noted, table };
  });
}

/** For a restore or a merge, whose rows bring their own stamps. */
export async function forgetChangedRows(db: Db): Promise<void> {
  await db.delete(changedRows);
}
