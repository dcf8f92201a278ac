import type { Entry, Id, Repair } from '../records';
import { compareEntries } from '../statuses/entry-order';
import { isOpenAmong } from '../statuses/open-items';

/** One repair may be checked by several stages. Only a new open item starts another repair. */
export function repairToInspect(earlier: readonly Entry[], openStatusIds: readonly Id[]): Repair {
  const inOrder = [...earlier].sort(compareEntries);
  const last = inOrder.findLast(({ repair }) => repair)?.repair;
  if (!last) return { number: '1', welder: null, date: null };
  const since = inOrder.slice(inOrder.findIndex(({ repair }) => repair?.number === last.number));
  if (!since.some(isOpenAmong(openStatusIds))) return last;
  const count = new Set(earlier.flatMap(({ repair }) => repair?.number ?? [])).size;
  return {
    number: String(Math.max(count, Number(last.number) || 0) + 1),
    welder: null,
    date: null,
  };
}
