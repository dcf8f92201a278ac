import { and, eq } from 'drizzle-orm';

import type { Id, StoredPath } from '@/domain/records';
import { originalPath } from '@/domain/records/stored-path';

import { listProjectFiles } from '../queries/projects/project-files';
import { exchangedFiles } from '../schema';
import { deleteRows, upsertRows } from '../sql/bulk';
import { isOneOf } from '../sql/conditions';
import type { Db } from '../store';

/** By path, whether the file is missing here. */
export type Exchanged = Map<StoredPath, boolean>;

export async function getExchangedFiles(db: Db, projectId: Id): Promise<Exchanged> {
  const { path, isMissing } = exchangedFiles;
  const rows = await db
    .select({ path, isMissing })
    .from(exchangedFiles)
    .where(eq(exchangedFiles.projectId, projectId));
  return new Map(rows.map((row) => [row.path, row.isMissing]));
}

/** The original paths of these projects' files that the other device is not known to have. */
export async function listUnsentFiles(db: Db, projectIds: readonly Id[]): Promise<Set<StoredPath>> {
  const unsent = new Set<StoredPath>();
  for (const projectId of projectIds) {
    const exchanged = await getExchangedFiles(db, projectId);
    for (const path of await listProjectFiles(db, projectId))
      if (!exchanged.has(path)) unsent.add(originalPath(path));
  }
  return unsent;
}

/** The files that these projects' records arrived without. */
export async function listMissingFiles(db: Db, projectIds: readonly Id[]): Promise<StoredPath[]> {
  const { path, projectId, isMissing } = exchangedFiles;
  const rows = await db
    .select({ path })
    .from(exchangedFiles)
    .where(and(isOneOf(projectId, projectIds), eq(isMissing, true)));
  return rows.map((row) => row.path);
}

export const noteExchanged = (
  db: Db,
  projectId: Id,
  files: Iterable<readonly [StoredPath, boolean]>,
): Promise<void> =>
  upsertRows(
    db,
    exchangedFiles,
    [...files].map(([path, isMissing]) => ({ projectId, path, isMissing })),
  );

export const forgetExchanged = (
  db: Db,
  projectId: Id,
  paths: readonly StoredPath[],
): Promise<void> =>
  deleteRows(
    db,
    exchangedFiles,
    ['projectId', 'path'],
    paths.map((path) => ({ projectId, path })),
  );
