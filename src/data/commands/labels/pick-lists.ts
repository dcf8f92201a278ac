import { validate } from '@/domain/forms/fields';
import { pickListInput, type PickListInput } from '@/domain/labels/pick-list-input';
import type { PickList } from '@/domain/labels/pick-lists';
import { MAX_METHOD_LENGTH } from '@/domain/records/size-limits';
import { Refusal } from '@/lib/failures';

import { pickLists } from '../../schema';
import type { Store } from '../../store';
import { recomputeEveryProject } from '../statuses/recompute-statuses';

export async function savePickList(
  store: Store,
  name: PickList,
  input: PickListInput,
): Promise<void> {
  const { words } = validate(pickListInput, input);
  const long = name === 'method' && words.find((word) => word.length > MAX_METHOD_LENGTH);
  if (long)
    throw new Refusal(
      `“${long}” is too long. Use at most ${MAX_METHOD_LENGTH} characters.`,
      'words',
    );
  await store.write(async (db) => {
    await db
      .insert(pickLists)
      .values({ name, words })
      .onConflictDoUpdate({ target: pickLists.name, set: { words } });
    // Each weld stores its stages in this list's order and spelling.
    if (name === 'method') await recomputeEveryProject(db);
  });
}
