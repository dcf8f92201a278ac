import type { Id } from '../records';

/** The welds to place. Their order is fixed at the start, so that no tap waits for a save. */
export interface PlaceQueue<Item extends { id: Id }> {
  order: readonly Item[];
  /** In the order they were placed. */
  placed: readonly Item[];
  /** The weld that the next tap places; none once all are placed. */
  current: Item | undefined;
}

export function queueOf<Item extends { id: Id }>(order: readonly Item[]): PlaceQueue<Item> {
  return { order, placed: [], current: order[0] };
}

export function waitingIn<Item extends { id: Id }>({ order, placed }: PlaceQueue<Item>): Item[] {
  const done = new Set(placed);
  return order.filter((item) => !done.has(item));
}

/** A skipped weld comes round again after the last. */
export function skipped<Item extends { id: Id }>(queue: PlaceQueue<Item>): PlaceQueue<Item> {
  const waiting = waitingIn(queue);
  const at = waiting.findIndex((item) => item === queue.current);
  return { ...queue, current: waiting[(at + 1) % waiting.length] };
}

export function advanced<Item extends { id: Id }>(queue: PlaceQueue<Item>): PlaceQueue<Item> {
  const { order, placed, current } = queue;
  if (!current) return queue;
  const next = skipped(queue).current;
  return { order, placed: [...placed, current], current: next === current ? undefined : next };
}

/** Makes a weld the next to place, also one that was placed already. */
export function movedTo<Item extends { id: Id }>(
  { order, placed }: PlaceQueue<Item>,
  id: Id,
): PlaceQueue<Item> {
  const current = order.find((item) => item.id === id);
  return { order, placed: placed.filter((item) => item !== current), current };
}
