import type { CalendarDate } from './dates';
import type { Entry, EntryKind, HandStatus } from './records';
import { compareEntries, isSameMethod, type Ordered } from './status';

export const ENTRY_KIND_NAMES: Record<EntryKind, string> = {
  initial: 'Initial inspection',
  reinspection: 'Reinspection',
};

export const SET_BY_HAND = 'Status set by hand';

export type HistoryLine<E extends Entry> = Pick<Entry, 'id' | 'performedAt' | 'sequence'> &
  ({ entry: E; hand?: undefined } | { hand: HandStatus; entry?: undefined });

/** A weld's entries and hand-set statuses as one list, oldest first. */
export function weldHistory<E extends Entry>(
  entries: readonly E[],
  byHand: readonly HandStatus[],
): HistoryLine<E>[] {
  return [
    ...entries.map((entry) => {
      return { id: entry.id, performedAt: entry.performedAt, sequence: entry.sequence, entry };
    }),
    ...byHand.map((hand) => {
      return { id: hand.id, performedAt: hand.setAt, sequence: hand.sequence, hand };
    }),
  ].sort(compareEntries);
}

type OfMethod = Ordered & Pick<Entry, 'method'>;

/** Newest first. */
export function latestPerMethod<E extends OfMethod>(entries: readonly E[]): E[] {
  const latest: E[] = [];
  for (const entry of [...entries].sort(compareEntries).reverse()) {
    if (!latest.some(({ method }) => isSameMethod(method, entry.method))) latest.push(entry);
  }
  return latest;
}

/** Per method, because a look at the surface does not settle a call for another radiograph. */
export function openFollowUps(
  entries: readonly (OfMethod & Pick<Entry, 'followUpDate'>)[],
): CalendarDate[] {
  return latestPerMethod(entries)
    .flatMap((entry) => entry.followUpDate ?? [])
    .sort();
}

/** A weld's first entry of a method is that method's initial inspection. */
export function usualKind(method: string, earlier: readonly Pick<Entry, 'method'>[]): EntryKind {
  return earlier.some((entry) => isSameMethod(entry.method, method)) ? 'reinspection' : 'initial';
}

export function nextRepairNumber(entries: readonly Pick<Entry, 'repair'>[]): string {
  return String(new Set(entries.flatMap(({ repair }) => repair?.number ?? [])).size + 1);
}
