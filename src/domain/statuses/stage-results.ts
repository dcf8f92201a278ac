// Which lines of a weld's history count now.
import type { CalendarDate } from '@/lib/dates';

import type { HandStatus, Id } from '../records';
import {
  compareEntries,
  inspectionsInOrder,
  isImported,
  isNote,
  type StatusEntry,
} from './entry-order';
import { PENDING } from './fixed-statuses';
import { handStatusInForce } from './hand-status';
import { closersAmong, hadNotSeen, isOpenAmong, isTickedToClose } from './open-items';
import { isSameStage, stageKey } from '../welds/stages';

export interface WeldHistory<E extends StatusEntry = StatusEntry> {
  entries: readonly E[];
  byHand: readonly HandStatus[];
}

export interface CurrentResults<E extends StatusEntry> {
  /** Each stage's result, oldest first. */
  results: E[];
  /** Of those, the open items that a tick on an entry of another stage has closed. */
  closed: E[];
  /** The status set by hand, while it is in force. */
  handStatus: HandStatus | undefined;
  /** The results and the hand-set status that are open items and not closed, in the user's order. */
  openItems: (E | HandStatus)[];
  /** Imported results that would close what the inspector recorded. They are shown, and do not count. */
  leftOut: E[];
  /** Each would be its stage's result, but for an open item that its device did not hold. */
  rivals: E[];
}

export function currentResults<E extends StatusEntry>(
  { entries, byHand }: WeldHistory<E>,
  openStatusIds: readonly Id[],
): CurrentResults<E> {
  const rank = ({ statusId }: E | HandStatus): number => openStatusIds.indexOf(statusId ?? '');
  const isOpen = isOpenAmong(openStatusIds);
  const inspections = inspectionsInOrder(entries, isOpen);
  const set = handStatusInForce(entries, byHand, isOpen);
  // An Accepted set by hand must not come back once a log or another device has rejected the weld.
  const isOverruled =
    set &&
    !isOpen(set) &&
    inspections.some(
      (entry) =>
        isOpen(entry) &&
        (hadNotSeen(entry, set) || (isImported(entry) && entry.sequence > set.sequence)),
    );
  const handStatus = isOverruled ? undefined : set;

  const isClosed = (item: E): boolean =>
    isOpen(item) && closersAmong(inspections, item, isOpen).length > 0;

  function wouldOverrule(imported: E, result: E | undefined): boolean {
    if (result && isOpen(result) && !isClosed(result))
      return !isImported(result) && !isTickedToClose(imported, result);
    return (
      handStatus !== undefined &&
      imported.sequence > handStatus.sequence &&
      !isOpen(imported) &&
      imported.closes.length === 0
    );
  }

  const isStillOpen = (entry: E): boolean => isOpen(entry) && !isClosed(entry);

  /** An entry closes only what its device held, unless the user said otherwise. */
  function outlasts(item: E, entry: E): boolean {
    if (!hadNotSeen(entry, item)) return false;
    if ((item.statusId ?? PENDING) !== PENDING || isOpen(entry)) return isStillOpen(item);
    // An inspection with no result stands for the open item that it took the place of.
    return inspections.some(
      (other) =>
        isSameStage(other.method, item.method) && isStillOpen(other) && hadNotSeen(entry, other),
    );
  }

  // A stage holds its latest entry, after any open items that outlast it.
  const [byStage, leftOut]: [Map<string, E[]>, E[]] = [new Map(), []];
  for (const entry of inspections) {
    const key = stageKey(entry.method);
    const held = byStage.get(key) ?? [];
    const replaced = held.length > 0 ? held.filter((item) => !outlasts(item, entry)) : [undefined];
    if (isImported(entry) && replaced.some((item) => wouldOverrule(entry, item)))
      leftOut.push(entry);
    else byStage.set(key, [...held.filter((item) => outlasts(item, entry)), entry]);
  }
  const heldFor = ({ method }: E): E[] => byStage.get(stageKey(method)) ?? [];
  const resultAmong = (held: E[]): E | undefined =>
    (held.length > 1 && held.filter(isStillOpen).sort((a, b) => rank(a) - rank(b))[0]) || held[0];
  const current = inspections.filter((entry) => heldFor(entry).includes(entry));
  const results = current.filter((entry) => resultAmong(heldFor(entry)) === entry);
  const rivals = current.filter((entry) => !results.includes(entry));
  const openItems = [...current.filter(isStillOpen), ...(handStatus ? [handStatus] : [])]
    .filter(isOpen)
    .sort((a, b) => rank(a) - rank(b));
  return { results, closed: results.filter(isClosed), handStatus, openItems, leftOut, rivals };
}

export const isHandStatus = (line: StatusEntry | HandStatus): line is HandStatus => 'setAt' in line;

/** The notes with no later inspection of their stage, or of any stage where they name none. */
export function unansweredNotes<E extends StatusEntry>(
  entries: readonly E[],
  results: readonly E[],
): E[] {
  const answers = (result: E, note: E): boolean =>
    (note.method === '' || isSameStage(note.method, result.method)) &&
    compareEntries(result, note) > 0;
  return entries.filter(
    (entry) => isNote(entry) && !results.some((result) => answers(result, entry)),
  );
}

/**
 * Earliest first. Per stage, because a visual check does not answer a request for another
 * radiograph. A note closes none, and may open one.
 */
export function openFollowUps<E extends StatusEntry>(
  entries: readonly E[],
  { results, closed }: CurrentResults<E>,
): CalendarDate[] {
  return [
    ...results.filter((result) => !closed.includes(result)),
    ...unansweredNotes(entries, results),
  ]
    .flatMap((entry) => entry.followUpDate ?? [])
    .sort();
}
