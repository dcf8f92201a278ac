import type Database from 'better-sqlite3';
import { getTableName } from 'drizzle-orm';

import { FILE_COLUMNS } from '@/data/schema';

/** What `integrity_check` and `foreign_key_check` find. */
export const damageIn = (sqlite: Database.Database) =>
  [
    ...sqlite.prepare('PRAGMA integrity_check').pluck().all(),
    ...sqlite.prepare('PRAGMA foreign_key_check').all(),
  ].filter((finding) => finding !== 'ok');

/** Every file that a record or a draft names, sorted. */
export function namedPaths(sqlite: Database.Database) {
  const selects = FILE_COLUMNS.map(
    ({ table, name }) => `SELECT ${name} FROM ${getTableName(table)} WHERE ${name} NOT NULL`,
  );
  return (sqlite.prepare(selects.join(' UNION ')).pluck().all() as string[]).sort();
}

/** The version and every row, less the list of files that are on their way in or out. */
export function recordsIn(sqlite: Database.Database): Record<string, unknown> {
  const tables = sqlite
    .prepare("SELECT name FROM sqlite_master WHERE type = 'table' AND name != 'loose_files'")
    .pluck()
    .all() as string[];
  return Object.fromEntries([
    ['version', sqlite.pragma('user_version', { simple: true })],
    ...tables.map((table) => [table, sqlite.prepare(`SELECT * FROM ${table}`).all()]),
  ]);
}
