import type { SqlConnection } from '@/platform/database/types';
import type { FileStore, FileWriter } from '@/platform/files/types';

// No record can list these two, so they have fixed paths.
export const UPGRADE_COPY = 'rescue/before-upgrade.sqlite';
export const RESCUE_EXPORT = 'rescue/Weld-records.zip';

const CHUNK_BYTES = 1024 * 1024;

export async function replaceFile(
  files: FileStore,
  path: typeof UPGRADE_COPY | typeof RESCUE_EXPORT,
  produce: (write: FileWriter['write']) => Promise<void>,
): Promise<void> {
  await files.remove(path);
  const writer = await files.create(path);
  try {
    await produce(writer.write);
    await writer.commit();
  } catch (error) {
    await writer.abandon().catch(() => undefined);
    throw error;
  }
}

/** Byte for byte. Call it outside a transaction, when the database's own file holds everything. */
export async function copyDatabase(connection: SqlConnection, files: FileStore): Promise<void> {
  const source = (await connection.files()).find(({ name }) => name.endsWith('.sqlite'));
  if (!source) throw new Error('The database could not be copied before its upgrade.');
  await replaceFile(files, UPGRADE_COPY, async (write) => {
    for (let at = 0; at < source.size; at += CHUNK_BYTES)
      await write(await source.readRange(at, Math.min(at + CHUNK_BYTES, source.size)));
  });
}

/** Once upgraded records have opened a second time. Kept longer, these would outlast a deletion. */
export async function removeRescueFiles(files: FileStore): Promise<void> {
  await Promise.allSettled([UPGRADE_COPY, RESCUE_EXPORT].map((path) => files.remove(path)));
}
