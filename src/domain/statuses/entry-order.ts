import { dayOf, epochOf, UNDATED } from '@/lib/dates';

import type { Entry } from '../records';
import { isTickedToClose } from './open-items';
import { isSameStage } from '../welds/stages';

type Saved = Pick<Entry, 'sequence'> & Partial<Pick<Entry, 'id'>>;

export type Ordered = Saved & Pick<Entry, 'performedAt'>;

/** The fields of an entry that the status rule reads. */
export type StatusEntry = Ordered &
  Partial<Pick<Entry, 'createdAt'>> &
  Pick<
    Entry,
    'id' | 'kind' | 'method' | 'statusId' | 'closes' | 'followUpDate' | 'importedFrom' | 'unseenIds'
  >;

export const isNote = ({ kind }: Pick<Entry, 'kind'>): boolean => kind === 'note';

export const isImported = ({ importedFrom }: Pick<Entry, 'importedFrom'>): boolean =>
  importedFrom !== null;

/** Two devices can give lines one sequence. Their IDs then order them, alike on every device. */
export const compareSaved = (a: Saved, b: Saved): number =>
  a.sequence - b.sequence || (a.id && b.id ? Number(a.id > b.id) - Number(a.id < b.id) : 0);

/** Oldest first; of two at the same time, the one saved last comes last. */
export function compareEntries(a: Ordered, b: Ordered): number {
  return epochOf(a.performedAt) - epochOf(b.performedAt) || compareSaved(a, b);
}

export function latestEntry<E extends Ordered>(entries: readonly E[]): E | undefined {
  let latest: E | undefined;
  for (const entry of entries) if (!latest || compareEntries(entry, latest) > 0) latest = entry;
  return latest;
}

export function nextSequence(...histories: (readonly { sequence: number }[])[]): number {
  return 1 + Math.max(0, ...histories.flat().map((line) => line.sequence));
}

/** A log gives no time of day, so an undated or same-day result has no certain order. */
export const isOrderInDoubt = (imported: Ordered, other: Ordered): boolean =>
  imported.performedAt === UNDATED || dayOf(imported.performedAt) === dayOf(other.performedAt);

/**
 * A weld's inspections, oldest first. A log gives at most a day, so an imported result that is undated
 * or of the same day comes after the one that it succeeds in the log. If it is an open item, it also
 * comes after what the inspector had recorded: where the order is in doubt, the weld stays open.
 * Otherwise it does so only if the user said that it closes that entry.
 */
export function inspectionsInOrder<E extends StatusEntry>(
  entries: readonly E[],
  isOpen: (entry: E) => boolean,
): E[] {
  const timed = entries
    .filter((entry) => !isNote(entry))
    .sort(compareSaved)
    .map((entry) => ({ entry, time: epochOf(entry.performedAt) }));
  timed.forEach((own, index) => {
    const { entry } = own;
    if (!isImported(entry)) return;
    for (const { entry: earlier, time } of timed.slice(0, index)) {
      const follows =
        (isSameStage(entry.method, earlier.method) && (isImported(earlier) || isOpen(entry))) ||
        isTickedToClose(entry, earlier);
      if (follows && isOrderInDoubt(entry, earlier)) own.time = Math.max(own.time, time);
    }
  });
  return timed
    .sort((a, b) => a.time - b.time || compareSaved(a.entry, b.entry))
    .map(({ entry }) => entry);
}
