import type { Entry, EntryKind, HandStatus, Id } from '../records';
import {
  compareEntries,
  inspectionsInOrder,
  isImported,
  isNote,
  latestEntry,
  type Ordered,
} from '../statuses/entry-order';
import { isOpenAmong } from '../statuses/open-items';
import { isSameStage } from '../welds/stages';

export const ENTRY_KIND_NAMES: Record<EntryKind, string> = {
  initial: 'Initial inspection',
  reinspection: 'Reinspection',
  note: 'Note',
};

export const SET_BY_HAND = 'Status set by hand';

export type HistoryLine<E> = Pick<Entry, 'id' | 'performedAt' | 'sequence'> &
  ({ entry: E; handStatus?: undefined } | { handStatus: HandStatus; entry?: undefined });

/** A weld's entries and hand-set statuses as one list, oldest first, in the status rule's own order. */
export function weldHistory<E extends Entry>(
  entries: readonly E[],
  byHand: readonly HandStatus[],
  openStatusIds: readonly Id[] = [],
): HistoryLine<E>[] {
  const lineOf = (entry: E, { performedAt }: Ordered = entry): HistoryLine<E> => {
    return { id: entry.id, performedAt, sequence: entry.sequence, entry };
  };
  const inspections = inspectionsInOrder(entries, isOpenAmong(openStatusIds));
  // An imported result may count after an entry that is dated later. It then sorts at that entry's
  // time.
  const ranked = [
    ...inspections.map((entry, at) =>
      lineOf(entry, isImported(entry) ? latestEntry(inspections.slice(0, at + 1)) : entry),
    ),
    ...entries.filter(isNote).map((note) => lineOf(note)),
    ...byHand.map((handStatus): HistoryLine<E> => {
      return {
        id: handStatus.id,
        performedAt: handStatus.setAt,
        sequence: handStatus.sequence,
        handStatus,
      };
    }),
  ];
  return ranked.sort(compareEntries).map((line) => (line.entry ? lineOf(line.entry) : line));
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
