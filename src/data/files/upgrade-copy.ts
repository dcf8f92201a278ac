import { eachPiece } from '@/lib/pieces';
import { writeWhole } from '@/lib/write-whole';
import type { SqlConnection } from '@/platform/database/types';
import type { FileStore } from '@/platform/files/types';

/** No record can list it, so it has a fixed path. */
export const UPGRADE_COPY = 'rescue/before-upgrade.sqlite';
/** Where version 0.1.0 left its Export records. */
const RESCUE_EXPORT = 'rescue/Weld-records.zip';

/** Byte for byte. Call it outside a transaction, when the database's own file holds everything. */
export async function copyDatabase(connection: SqlConnection, files: FileStore): Promise<void> {
  const source = (await connection.files()).find(({ name }) => name.endsWith('.sqlite'));
  if (!source) throw new Error('The database could not be copied before its upgrade.');
  await files.remove(UPGRADE_COPY);
  await writeWhole(files.create(UPGRADE_COPY), (write) => eachPiece(source, write));
}

/**
 * Call it once upgraded records have opened a second time, or these copies would keep deleted data.
 */
export async function removeRescueFiles(files: FileStore): Promise<void> {
  await Promise.allSettled([UPGRADE_COPY, RESCUE_EXPORT].map((path) => files.remove(path)));
}
