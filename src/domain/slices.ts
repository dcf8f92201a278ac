/** Lets the screen draw and show how far the work is. It throws once the work is cancelled. */
export type Pause = (fraction: number) => Promise<void>;

/** A few milliseconds of work on a phone, and enough that waiting costs nothing beside it. */
const ITEMS_AT_ONCE = 50;

export const noPause: Pause = async () => undefined;

/** For a step that takes the work from one fraction to another. */
export const during =
  (pause: Pause, from: number, to: number): Pause =>
  (fraction) =>
    pause(from + fraction * (to - from));

/** `map`, for a list so long that the screen must draw meanwhile. */
export async function mapInSlices<Item, Result>(
  items: readonly Item[],
  pause: Pause,
  work: (item: Item, index: number) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  for (let at = 0; at < items.length; at++) {
    if (at % ITEMS_AT_ONCE === 0) await pause(at / items.length);
    results.push(work(items[at] as Item, at));
  }
  return results;
}
