import type { HandStatus } from '../records';
import { compareEntries, compareSaved, isImported, isNote, type StatusEntry } from './entry-order';
import { PENDING } from './fixed-statuses';
import { hadNotSeen, isTickedToClose, type IsOpen } from './open-items';
import { isSameStage } from '../welds/stages';

/**
 * Whether an entry ends a hand-set status. The inspector's next linked entry does, unless it is
 * backdated and already superseded. An imported one, or one from a device that did not hold the
 * status, does only where the user said so.
 */
export function endsHandStatus(
  entry: StatusEntry,
  handStatus: HandStatus,
  entries: readonly StatusEntry[],
): boolean {
  if (isImported(entry) || hadNotSeen(entry, handStatus)) return isTickedToClose(entry, handStatus);
  if (!entry.statusId || entry.sequence < handStatus.sequence) return false;
  const supersedes = (other: StatusEntry): boolean =>
    !isNote(other) && isSameStage(other.method, entry.method) && compareEntries(other, entry) > 0;
  return (
    compareEntries(entry, { performedAt: handStatus.setAt, sequence: handStatus.sequence }) > 0 ||
    !entries.some(supersedes)
  );
}

export const handStatusHasEnded = (
  handStatus: HandStatus,
  entries: readonly StatusEntry[],
): boolean =>
  handStatus.hasEnded || entries.some((entry) => endsHandStatus(entry, handStatus, entries));

/**
 * The last hand-set status, unless it has ended. Setting Pending cancels the one before. Where two
 * devices each set one, an open item outranks the other.
 */
export function handStatusInForce(
  entries: readonly StatusEntry[],
  byHand: readonly HandStatus[],
  isOpen: IsOpen,
): HandStatus | undefined {
  const isInForce = (set: HandStatus): boolean =>
    set.statusId !== PENDING && !handStatusHasEnded(set, entries);
  const latest = byHand
    .filter((set) =>
      byHand.every((other) => compareSaved(other, set) <= 0 || hadNotSeen(other, set)),
    )
    .sort(compareSaved);
  return latest.filter(isOpen).findLast(isInForce) ?? latest.slice(-1).find(isInForce);
}
