import { and, isNotNull } from 'drizzle-orm';

import type { Id, StoredPath } from '@/domain/records';

import { deletedRecords, FILE_COLUMNS, lostValues } from '../../schema';
import { ofProjects } from '../../schema/backup-tables';
import { isOneOf } from '../../sql/conditions';
import type { Db } from '../../store';

const HELD = FILE_COLUMNS.filter(({ table }) => table === deletedRecords || table === lostValues);

/** The files that only Recently deleted names, which emptying it frees. */
export async function listFreedFiles(db: Db, projectId: Id): Promise<StoredPath[]> {
  const paths = new Set<StoredPath>();
  for (const path of HELD) {
    const isOwn = and(ofProjects(path.table, [projectId])!, isNotNull(path));
    for (const row of await db.select({ path }).from(path.table).where(isOwn))
      paths.add(String(row.path));
  }
  for (const path of FILE_COLUMNS) {
    if (paths.size === 0 || HELD.includes(path)) continue;
    const isShared = isOneOf(path, [...paths]);
    for (const row of await db.select({ path }).from(path.table).where(isShared))
      paths.delete(String(row.path));
  }
  return [...paths];
}
