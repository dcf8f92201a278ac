import type { Entry, Id, Welder } from '../records';
import { isImported } from '../statuses/entry-order';
import { isOpenAmong } from '../statuses/open-items';
import { weldIdKey } from '../welds/weld-ids';
import { correctedWelders } from '../welds/welder-correction';

/**
 * A log that replaces a weld's welder corrects the results that it gave under the old one. After an
 * open item or a repair, the new welder may have taken the joint over, so those stay.
 */
export function withLoggedWelders(
  entries: readonly Entry[],
  [was, now]: [Welder[], Welder[]],
  openStatusIds: readonly Id[],
): readonly Entry[] {
  const isReplaced = was.some(({ id }) =>
    now.every((each) => weldIdKey(each.id) !== weldIdKey(id)),
  );
  const isOpen = isOpenAmong(openStatusIds);
  if (!isReplaced || entries.some((entry) => isOpen(entry) || entry.repair)) return entries;
  return entries.map((entry) => {
    const welders = isImported(entry) && correctedWelders(entry, was, now);
    return welders ? { ...entry, welders } : entry;
  });
}
