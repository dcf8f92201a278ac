import { and, like, sql } from 'drizzle-orm';

import type { ChangedRow } from './changed-rows';
import { RECORD_TABLES } from './record-tables';
import { deletedRecords, lostValues } from '../schema';
import { isOneOf } from '../sql/conditions';
import type { Db } from '../store';

/**
 * What is deleted for good, such as a drawing, takes its records in Recently deleted with it.
 * Returns whether there were any.
 */
export async function dropOrphans(db: Db, changed: readonly ChangedRow[]): Promise<boolean> {
  const deleted = changed.flatMap(({ key, newRow }) => (newRow ? [] : key));
  if (deleted.length === 0) return false;
  const { key, row } = deletedRecords;
  const gone = new Set(deleted);
  for (const kept of await db.select({ key }).from(deletedRecords).where(isOneOf(key, deleted)))
    gone.delete(kept.key);
  const before = gone.size;
  for (const { name, owners } of RECORD_TABLES) {
    for (const { column, tableName } of owners) {
      const ids = [...gone].flatMap((each) =>
        each.startsWith(`${tableName}/`) ? each.slice(tableName.length + 1) : [],
      );
      if (ids.length === 0) continue;
      const isOrphan = and(like(key, `${name}/%`), isOneOf(sql`${row}->>${column}`, ids));
      for (const orphan of await db.delete(deletedRecords).where(isOrphan).returning({ key }))
        gone.add(orphan.key);
    }
  }
  const lost = await db
    .delete(lostValues)
    .where(isOneOf(lostValues.recordKey, [...gone]))
    .returning({ id: lostValues.id });
  return gone.size > before || lost.length > 0;
}
