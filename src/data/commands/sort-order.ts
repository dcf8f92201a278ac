import type { Id } from '@/domain/records';

import type { dispositions, statusLabels } from '../schema';
import { updateRows } from '../sql/bulk';
import type { Db } from '../store';

export function placeAfter(inOrder: readonly { sortOrder: number }[]): number {
  return (inOrder.at(-1)?.sortOrder ?? 0) + 1;
}

export function saveOrder(
  db: Db,
  table: typeof statusLabels | typeof dispositions,
  ids: readonly Id[],
): Promise<void> {
  return updateRows(
    db,
    table,
    ids.map((id, index) => ({ id, sortOrder: index + 1 })),
  );
}
