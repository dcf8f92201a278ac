import type { HandStatus } from '../records';
import { compareEntries, isImported, isNote, type StatusEntry } from './entry-order';
import { PENDING } from './fixed-statuses';
import { isTickedToClose } from './open-items';
import { isSameStage } from '../welds/stages';

/**
 * Whether an entry ends a hand-set status. The inspector's next linked entry does, unless it is
 * backdated and already superseded. An imported one does only where the user said so.
 */
export function endsHandStatus(
  entry: StatusEntry,
  handStatus: HandStatus,
  entries: readonly StatusEntry[],
): boolean {
  if (isImported(entry)) return isTickedToClose(entry, handStatus);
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

/** The last hand-set status, unless it has ended. Setting Pending cancels the one before. */
export function handStatusInForce(
  entries: readonly StatusEntry[],
  byHand: readonly HandStatus[],
): HandStatus | undefined {
  const [last] = [...byHand].sort((a, b) => b.sequence - a.sequence);
  return last && last.statusId !== PENDING && !handStatusHasEnded(last, entries) ? last : undefined;
}
