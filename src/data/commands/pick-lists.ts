import { validate } from '@/domain/inputs/fields';
import { pickListInput, type PickListInput } from '@/domain/inputs/pick-list-input';
import type { PickList } from '@/domain/pick-lists';

import { pickLists } from '../schema';
import type { Store } from '../store';

export async function savePickList(
  store: Store,
  name: PickList,
  input: PickListInput,
): Promise<void> {
  const { words } = validate(pickListInput, input);
  await store.write((db) =>
    db
      .insert(pickLists)
      .values({ name, words })
      .onConflictDoUpdate({ target: pickLists.name, set: { words } }),
  );
}
