import type { Entry, EntryKind, HandStatus } from './records';
import { compareEntries, isNote, type Ordered } from './statuses/entry-order';
import { isSameStage } from './statuses/stages';

export const ENTRY_KIND_NAMES: Record<EntryKind, string> = {
  initial: 'Initial inspection',
  reinspection: 'Reinspection',
  note: 'Note',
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

type OfMethod = Ordered & Pick<Entry, 'method' | 'kind'>;

/** By date alone, newest first, without notes. `currentResults` says which entries count. */
export function latestPerMethod<E extends OfMethod>(entries: readonly E[]): E[] {
  const latest: E[] = [];
  for (const entry of entries
    .filter((each) => !isNote(each))
    .sort(compareEntries)
    .reverse()) {
    if (!latest.some(({ method }) => isSameStage(method, entry.method))) latest.push(entry);
  }
  return latest;
}

/** A weld's first entry of a method is that method's initial inspection. */
export function usualKind(
  method: string,
  earlier: readonly Pick<Entry, 'method' | 'kind'>[],
): EntryKind {
  return earlier.some((entry) => !isNote(entry) && isSameStage(entry.method, method))
    ? 'reinspection'
    : 'initial';
}
