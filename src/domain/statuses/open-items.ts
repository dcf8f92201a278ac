import { epochOf } from '@/lib/dates';

import type { Entry, Id } from '../records';

export type IsOpen = (line: Pick<Entry, 'statusId'>) => boolean;

type Ticking = Pick<Entry, 'id' | 'statusId' | 'closes'>;

/** For a weld, an entry or a hand-set status. One with no linked status is no open item. */
export const isOpenAmong =
  (openStatusIds: readonly Id[]): IsOpen =>
  ({ statusId }) =>
    openStatusIds.includes(statusId ?? '');

/** The user ticked that the entry closes the item, whether or not the tick holds. */
export const isTickedToClose = (entry: Pick<Entry, 'closes'>, item: { id: Id }): boolean =>
  entry.closes.some(({ id }) => id === item.id);

type Saving = Partial<Pick<Entry, 'sequence' | 'createdAt' | 'importedFrom' | 'unseenIds'>>;

/** It was saved first but timed later, so its date says nothing of which came first. */
const isByFasterClock = ({ sequence, createdAt, importedFrom }: Saving, item: Saving): boolean =>
  !importedFrom &&
  (sequence ?? Infinity) < (item.sequence ?? 0) &&
  Boolean(createdAt && item.createdAt && epochOf(createdAt) > epochOf(item.createdAt));

/** The line was saved on a device that did not hold the item. */
export const hadNotSeen = (line: Saving, item: Saving & { id: Id }): boolean =>
  (line.unseenIds?.includes(item.id) ?? false) || isByFasterClock(line, item);

/**
 * Of a weld's inspections in order, those whose tick closes the item: each is later than it, and
 * linked to a status that is no open item.
 */
export function closersAmong<E extends Ticking>(
  inspections: readonly E[],
  item: { id: Id },
  isOpen: IsOpen,
): E[] {
  return inspections
    .slice(inspections.findIndex(({ id }) => id === item.id) + 1)
    .filter((later) => later.statusId && !isOpen(later) && isTickedToClose(later, item));
}
