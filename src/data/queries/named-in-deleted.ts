import { sql } from 'drizzle-orm';

import type { Id } from '@/domain/records';

import { deletedRecords, lostValues } from '../schema';
import type { Db } from '../store';

/** What Recently deleted names must stay, or it could not be restored. */
export async function isNamedInDeleted(
  db: Db,
  column: 'statusId' | 'dispositionId' | 'inspectorId',
  id: Id,
): Promise<boolean> {
  for (const held of [deletedRecords.row, lostValues.lost])
    if ((await db.$count(held.table, sql`${held}->>${column} = ${id}`)) > 0) return true;
  return false;
}
