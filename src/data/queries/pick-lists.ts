import { PICK_LISTS, type PickList } from '@/domain/pick-lists';

import { pickLists } from '../schema';
import type { Db } from '../store';

/** The user's words where a list was edited, the trade's usual ones otherwise. */
export async function getPickLists(db: Db): Promise<Record<PickList, string[]>> {
  const edited = await db.select().from(pickLists);
  const usual = Object.entries(PICK_LISTS).map(([name, { words }]) => ({ name, words }));
  return Object.fromEntries(
    [...usual, ...edited].map(({ name, words }) => [name, words]),
  ) as Record<PickList, string[]>;
}
