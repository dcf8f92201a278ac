import { eq } from 'drizzle-orm';

import type { Id } from '@/domain/records';

import type { dispositions, statusLabels } from '../schema';
import type { Db } from '../store';

export function placeAfter(labels: readonly { sortOrder: number }[]): number {
  return (labels.at(-1)?.sortOrder ?? 0) + 1;
}

export async function saveOrder(
  db: Db,
  table: typeof statusLabels | typeof dispositions,
  ids: readonly Id[],
): Promise<void> {
  for (const [index, id] of ids.entries()) {
    await db
      .update(table)
      .set({ sortOrder: index + 1 })
      .where(eq(table.id, id));
  }
}
