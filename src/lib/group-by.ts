import { mapInSlices, type Progress } from './progress';

/** An item with no key is in no group. */
export async function groupBy<Item>(
  items: readonly Item[],
  progress: Progress,
  keyOf: (item: Item) => string | null | undefined,
): Promise<Map<string, Item[]>> {
  const groups = new Map<string, Item[]>();
  await mapInSlices(items, progress, (item) => {
    const key = keyOf(item);
    if (key && !groups.get(key)?.push(item)) groups.set(key, [item]);
  });
  return groups;
}
