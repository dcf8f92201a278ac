// A file is listed in `pendingFiles` before it is written, and again when a record stops naming it.
// The sweep deletes the released ones that no record names. So the next launch clears whatever a
// crash leaves, and a shared photo is deleted with its last entry.
import { and, eq, getTableName, notInArray, sql } from 'drizzle-orm';

import type { StoredPath } from '@/domain/records';
import { eachConcurrently } from '@/lib/concurrency-limit';
import { progressOf } from '@/lib/watch-job';
import type { FileStore } from '@/platform/files/types';

import { FILE_COLUMNS, formDraftFiles, pendingFiles } from '../schema';
import { insertRows } from '../sql/bulk';
import { isOneOf } from '../sql/conditions';
import { allRows } from '../sql/prepared';
import type { Db } from '../store';

/** Triggers, because they also see the rows that a cascade deletes. */
export const FILE_TRIGGERS = FILE_COLUMNS.flatMap(({ table: owner, name }) => {
  const table = getTableName(owner);
  // Deleting a draft must not release a file that its open form still holds.
  const ifListed = owner === formDraftFiles ? 'NOTHING' : 'UPDATE SET isReleased = 1';
  return Object.entries({ gone: 'DELETE', replaced: `UPDATE OF ${name}` }).map(
    ([suffix, event]) =>
      `CREATE TEMP TRIGGER IF NOT EXISTS ${table}_${name}_${suffix} AFTER ${event} ON ${table}
       WHEN old.${name} IS NOT NULL BEGIN
         INSERT INTO loose_files (path, isReleased) VALUES (old.${name}, 1)
         ON CONFLICT DO ${ifListed};
       END`,
  );
});

export async function holdFiles(db: Db, paths: readonly StoredPath[]): Promise<void> {
  await db.delete(pendingFiles).where(isOneOf(pendingFiles.path, paths));
  await insertRows(
    db,
    pendingFiles,
    paths.map((path) => ({ path, isReleased: false })),
  );
}

export async function releaseFiles(db: Db, paths: readonly StoredPath[]): Promise<void> {
  await db.update(pendingFiles).set({ isReleased: true }).where(isOneOf(pendingFiles.path, paths));
}

/** At launch no form is open, so nothing holds a file. */
export async function releaseAllFiles(db: Db): Promise<void> {
  await db.update(pendingFiles).set({ isReleased: true });
}

const NAMED_PATHS = sql`(${sql.join(
  FILE_COLUMNS.map((column) => sql`SELECT ${column} FROM ${column.table} WHERE ${column} NOT NULL`),
  sql` UNION ALL `,
)})`;

const FEW_FILES = 20;
const isReleased = eq(pendingFiles.isReleased, true);
const firstReleased = allRows((db) => db.select().from(pendingFiles).where(isReleased).limit(1));

export async function sweepFiles(db: Db, files: FileStore): Promise<void> {
  if ((await firstReleased(db)).length === 0) return;
  const unnamed = await db
    .select({ path: pendingFiles.path })
    .from(pendingFiles)
    .where(and(isReleased, notInArray(pendingFiles.path, NAMED_PATHS)));
  const stuck: StoredPath[] = [];
  // A phone removes a file on the calling thread, and a deleted project may leave thousands.
  const progress = unnamed.length > FEW_FILES ? progressOf() : undefined;
  await eachConcurrently(
    unnamed,
    async ({ path }) => {
      await progress?.();
      await files.remove(path).catch(() => stuck.push(path));
    },
    files.concurrency,
  );
  await db
    .delete(pendingFiles)
    .where(and(isReleased, sql`NOT ${isOneOf(pendingFiles.path, stuck)}`));
}
