import { PICK_LISTS, type PickList } from '@/domain/labels/pick-lists';

import { pickLists } from '../../schema';
import { allRows } from '../../sql/prepared';
import type { Db } from '../../store';

const listEdited = allRows((db) => db.select().from(pickLists));

/** The user's words where a list was edited, the trade's usual ones otherwise. */
export async function getPickLists(db: Db): Promise<Record<PickList, string[]>> {
  const edited = await listEdited(db);
  const usual = Object.entries(PICK_LISTS).map(([name, { words }]) => ({ name, words }));
  return Object.fromEntries(
    [...usual, ...edited].map(({ name, words }) => [name, words]),
  ) as Record<PickList, string[]>;
}
