import { mapInSlices, type Progress } from './progress';

export function addToGroup<Key, Item>(groups: Map<Key, Item[]>, key: Key, item: Item): void {
  const group = groups.get(key);
  if (group) group.push(item);
  else groups.set(key, [item]);
}

/** The groups and their items keep the order of the list. */
export function groupBy<Item, Key>(
  items: readonly Item[],
  keyOf: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) addToGroup(groups, keyOf(item), item);
  return groups;
}

/** `groupBy`, while the screen goes on drawing. An item with no key is in no group. */
export async function groupInSlices<Item>(
  items: readonly Item[],
  progress: Progress,
  keyOf: (item: Item) => string | null | undefined,
): Promise<Map<string, Item[]>> {
  const groups = new Map<string, Item[]>();
  await mapInSlices(items, progress, (item) => {
    const key = keyOf(item);
    if (key) addToGroup(groups, key, item);
  });
  return groups;
}
