import { epochOf } from './dates';
import type { Entry, HandStatus, Id } from './records';
import { weldIdKey } from './weld-ids';

/** The one status with a fixed key. No code matches on a label's name. */
export const PENDING: Id = 'pending';

export const DEFAULT_METHOD = 'VT';

export const isSameMethod = (a: string, b: string): boolean =>
  a === b || weldIdKey(a) === weldIdKey(b);

export const DISCLAIMER =
  'Statuses and dispositions are the inspector’s own entries. The app does not judge code compliance, acceptance or fitness for service.';

export type Ordered = Pick<Entry, 'performedAt' | 'sequence'>;
export type StatusEntry = Ordered & Pick<Entry, 'statusId'>;
type SetByHand = Pick<HandStatus, 'statusId' | 'setAt' | 'sequence' | 'hasEnded'>;

/** Oldest first; of two at the same time, the one saved last comes last. */
export function compareEntries(a: Ordered, b: Ordered): number {
  return epochOf(a.performedAt) - epochOf(b.performedAt) || a.sequence - b.sequence;
}

export function latestEntry<E extends Ordered>(entries: readonly E[]): E | undefined {
  let latest: E | undefined;
  for (const entry of entries) if (!latest || compareEntries(entry, latest) > 0) latest = entry;
  return latest;
}

export function canSetStatusByHand(entries: readonly StatusEntry[]): boolean {
  return !latestEntry(entries)?.statusId;
}

/** A linked entry ends a hand-set status by deciding the status, or by coming after it. */
export function handStatusHasEnded(hand: SetByHand, entries: readonly StatusEntry[]): boolean {
  if (hand.hasEnded || !canSetStatusByHand(entries)) return true;
  const moment = { performedAt: hand.setAt, sequence: hand.sequence };
  return entries.some(
    (entry) =>
      entry.statusId && entry.sequence > hand.sequence && compareEntries(entry, moment) > 0,
  );
}

export function weldStatus(entries: readonly StatusEntry[], byHand: readonly SetByHand[] = []): Id {
  const linked = latestEntry(entries)?.statusId;
  if (linked) return linked;
  const [last] = [...byHand].sort((a, b) => b.sequence - a.sequence);
  return last && !handStatusHasEnded(last, entries) ? last.statusId : PENDING;
}

export function nextSequence(...histories: (readonly { sequence: number }[])[]): number {
  return 1 + Math.max(0, ...histories.flat().map((line) => line.sequence));
}
