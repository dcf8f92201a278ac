import type { SqlConnection } from '@/platform/database/types';

/** Rewriting the file takes as long as it is big, so a small gain is left for new records to fill. */
const SHARE_WORTH_FREEING = 0.05;

/** Inside a transaction, as the file will be after the commit. */
export async function databaseSize(
  connection: SqlConnection,
): Promise<{ bytes: number; unusedBytes: number }> {
  const [[bytes, unusedBytes] = []] = await connection.rows(
    `SELECT page_count * page_size, freelist_count * page_size
     FROM pragma_page_count, pragma_freelist_count, pragma_page_size`,
  );
  return { bytes: Number(bytes), unusedBytes: Number(unusedBytes) };
}

/** SQLite keeps the space of deleted rows for itself. This gives it back to the device. */
export async function shrinkDatabase(connection: SqlConnection): Promise<void> {
  const { bytes, unusedBytes } = await databaseSize(connection);
  if (unusedBytes > bytes * SHARE_WORTH_FREEING) await connection.run('VACUUM');
}
