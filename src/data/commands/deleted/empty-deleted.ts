import { and, eq, notInArray, sql } from 'drizzle-orm';

import type { Id } from '@/domain/records';

import { deletedRecords, lostValues } from '../../schema';
import type { Store } from '../../store';
import { touchProject } from '../touch-project';

/** A joined twin and its parts stay, unlisted, so that a later merge knows where its work goes. */
const JOINED = sql`(
  WITH RECURSIVE joined(key) AS (
    SELECT key FROM deleted_records WHERE deletion->>'joinedTo' NOT NULL
    UNION SELECT record_stamps.key FROM record_stamps JOIN joined ON wentWith = joined.key
  ) SELECT key FROM joined)`;

/** Final. It frees the files that only these records named. */
export function emptyRecentlyDeleted(store: Store, projectId: Id): Promise<void> {
  return store.write(
    async (db) => {
      await db.delete(lostValues).where(eq(lostValues.projectId, projectId));
      await db
        .delete(deletedRecords)
        .where(
          and(eq(deletedRecords.projectId, projectId), notInArray(deletedRecords.key, JOINED)),
        );
      await touchProject(db, projectId, store.now());
    },
    { usesReserve: true, shrinksDatabase: true },
  );
}
