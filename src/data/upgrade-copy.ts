import { eachPiece } from '@/domain/pieces';
import type { SqlConnection } from '@/platform/database/types';
import type { FileStore } from '@/platform/files/types';

import { writeWhole, type Produce } from './staged-files';

// No record can list these two, so they have fixed paths.
export const UPGRADE_COPY = 'rescue/before-upgrade.sqlite';
export const RESCUE_EXPORT = 'rescue/Weld-records.zip';

export async function replaceFile(
  files: FileStore,
  path: typeof UPGRADE_COPY | typeof RESCUE_EXPORT,
  produce: Produce,
): Promise<void> {
  await files.remove(path);
  await writeWhole(files, path, produce);
}

/** Byte for byte. Call it outside a transaction, when the database's own file holds everything. */
export async function copyDatabase(connection: SqlConnection, files: FileStore): Promise<void> {
  const source = (await connection.files()).find(({ name }) => name.endsWith('.sqlite'));
  if (!source) throw new Error('The database could not be copied before its upgrade.');
  await replaceFile(files, UPGRADE_COPY, (write) => eachPiece(source, write));
}

/** Once upgraded records have opened a second time. Kept longer, these would outlast a deletion. */
export async function removeRescueFiles(files: FileStore): Promise<void> {
  await Promise.allSettled([UPGRADE_COPY, RESCUE_EXPORT].map((path) => files.remove(path)));
}
