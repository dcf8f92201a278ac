import { Semaphore } from 'async-mutex';

/** A browser's storage is another process, and most of a small file's time is spent waiting for it. */
const CONCURRENCY_LIMIT = 4;

/**
 * Works on a few items at a time, begun in order. After a failure it begins no more, and waits for
 * those begun, so that no file is still being written when the caller cleans up.
 */
export async function eachConcurrently<Item>(
  items: readonly Item[],
  work: (item: Item) => Promise<void>,
): Promise<void> {
  const places = new Semaphore(CONCURRENCY_LIMIT);
  const failures: unknown[] = [];
  for (const item of items) {
    await places.waitForUnlock();
    if (failures.length > 0) break;
    void places.runExclusive(async () => {
      try {
        await work(item);
      } catch (error) {
        failures.push(error);
      }
    });
  }
  await places.waitForUnlock(CONCURRENCY_LIMIT);
  if (failures.length > 0) throw failures[0];
}
