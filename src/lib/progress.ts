/**
 * Long work awaits this often. It lets the screen draw, and throws once the work is cancelled.
 * `fraction` is the share of the caller's own items that is done; without one the bar stays.
 */
export type Progress = (fraction?: number) => Promise<void>;

/** A few milliseconds of work on a phone, and enough that waiting costs nothing beside it. */
const ITEMS_AT_ONCE = 50;

/** Of rows to a statement: few enough to prepare, or to take in, between two frames. */
const ITEMS_TO_A_BATCH = 200;

export const noProgress: Progress = async () => undefined;

/** For a pass that only lets the screen draw, because another pass of its step moves the bar. */
export const uncounted =
  (progress: Progress): Progress =>
  () =>
    progress();

/** Counts through several parts, such as tables, as through one: each gets its share of the bar. */
export function splitProgress<Part>(
  progress: Progress,
  parts: readonly Part[],
  sizeOf: (part: Part) => number,
): [Part, Progress][] {
  const total = parts.reduce((sum, part) => sum + sizeOf(part), 0) || 1;
  let next = 0;
  return parts.map((part) => {
    const [before, size] = [next, sizeOf(part)];
    next += size;
    return [part, (fraction = 0) => progress((before + fraction * size) / total)];
  });
}

/** As `Progress`, but told how much more of a known total has been done. */
export type Advance = (amount: number) => Promise<void>;

export function meter(total: number, progress: Progress): Advance {
  let done = 0;
  return (amount) => progress((done += amount) < total ? done / total : 1);
}

/** `map`, for a list so long that the screen must draw meanwhile. */
export async function mapInSlices<Item, Result>(
  items: readonly Item[],
  progress: Progress,
  work: (item: Item, index: number) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  for (let at = 0; at < items.length; at++) {
    if (at % ITEMS_AT_ONCE === 0) await progress(at / items.length);
    results.push(work(items[at] as Item, at));
  }
  return results;
}

/** For a list that goes to the database, or comes from it. */
export async function inBatches<Item>(
  items: readonly Item[],
  progress: Progress,
  work: (batch: Item[]) => Promise<unknown>,
): Promise<void> {
  for (let at = 0; at < items.length; at += ITEMS_TO_A_BATCH) {
    await progress(at / items.length);
    await work(items.slice(at, at + ITEMS_TO_A_BATCH));
  }
}
