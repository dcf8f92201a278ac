import { Semaphore } from 'async-mutex';

/** Few, since on a phone each item's work is done on the calling thread, with no tap in between. */
export const USUAL_CONCURRENCY = 4;

/**
 * Works on a few items at a time, begun in order. After a failure it begins no more, and waits for
 * those begun, so that no file is still being written when the caller cleans up.
 */
export async function eachConcurrently<Item>(
  items: readonly Item[],
  work: (item: Item) => Promise<void>,
  limit = USUAL_CONCURRENCY,
): Promise<void> {
  const places = new Semaphore(limit);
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
  await places.waitForUnlock(limit);
  if (failures.length > 0) throw failures[0];
}
