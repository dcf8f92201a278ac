import { and, isNotNull } from 'drizzle-orm';

import type { Id, StoredPath } from '@/domain/records';

import { FILE_COLUMNS } from '../../schema';
import { ofProjects } from '../../schema/backup-tables';
import type { Db } from '../../store';

/** Each file that the project's records name, once. */
export async function listProjectFiles(db: Db, projectId: Id): Promise<StoredPath[]> {
  const paths = new Set<StoredPath>();
  for (const column of FILE_COLUMNS) {
    const isOwn = ofProjects(column.table, [projectId]);
    if (!isOwn) continue;
    const rows = await db
      .select({ path: column })
      .from(column.table)
      .where(and(isOwn, isNotNull(column)));
    for (const { path } of rows) paths.add(String(path));
  }
  return [...paths];
}
