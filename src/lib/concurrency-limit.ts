/** A browser's storage is another process, and most of a small file's time is spent waiting for it. */
const CONCURRENCY_LIMIT = 4;

/** Works on a few items at a time, begun in order. After a failure, it waits for those begun. */
export async function eachConcurrently<Item>(
  items: readonly Item[],
  work: (item: Item) => Promise<void>,
): Promise<void> {
  const failures: unknown[] = [];
  let next = 0;
  async function lane(): Promise<void> {
    while (next < items.length && failures.length === 0)
      await work(items[next++] as Item).catch((error: unknown) => failures.push(error));
  }
  await Promise.all(Array.from({ length: CONCURRENCY_LIMIT }, lane));
  if (failures.length > 0) throw failures[0];
}
