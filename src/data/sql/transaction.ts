import type { SqlConnection } from '@/platform/database/types';

export async function inTransaction<Result>(
  connection: SqlConnection,
  work: () => Promise<Result>,
): Promise<Result> {
  await connection.run('BEGIN IMMEDIATE');
  try {
    const result = await work();
    await connection.run('COMMIT');
    return result;
  } catch (error) {
    // On a full disk SQLite has rolled back already, and saying so would hide the cause.
    await connection.run('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
