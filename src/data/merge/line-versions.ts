// The lines of a weld's history, as each copy held them before the merge.
import type { Line } from '@/domain/deleted/held-lines';
import { isHandStatus } from '@/domain/statuses/stage-results';
import { groupBy } from '@/lib/group-by';

import { changedIn, edit, SIDES, type Merge, type Side } from './merge-state';
import { isPresent, type HeldRecord } from './project-copy';
import { keeperOf } from './twins';
import { entries, handStatuses } from '../schema';
import { keyById } from '../stamps/record-tables';

/** The line itself, or the twin that was joined to it. */
export type VersionOn = (side: Side, line: Line) => HeldRecord | undefined;

export const keyOfLine = (line: Line): string =>
  keyById(isHandStatus(line) ? handStatuses : entries, line.id);

export function lineVersions(merge: Merge): VersionOn {
  const joined = changedIn(merge, entries).filter(({ deletion }) => deletion?.joinedTo);
  const twins = groupBy(joined, ({ key }) => keeperOf(merge, key)?.key);
  return (side, line) => {
    const key = keyOfLine(line);
    const twinKeys = (twins.get(key) ?? []).map((twin) => twin.key);
    return [key, ...twinKeys].map((each) => merge[side].records.get(each)).find(isPresent);
  };
}

/**
 * A result that both devices imported takes the higher of its two sequences. What either saved after
 * it must stay after it, since that order decides among results of one day.
 */
export function keepSavedOrder(merge: Merge, lines: Line[], versionOn: VersionOn): void {
  const copies = SIDES.map((side) =>
    lines.flatMap((line) => {
      const held = versionOn(side, line)?.row as Line | undefined;
      return held ? { line, held } : [];
    }),
  );
  if (copies.flat().every(({ line, held }) => line.sequence === held.sequence)) return;
  const pairs = copies.flatMap((copy) =>
    copy.flatMap(({ line, held }) =>
      copy
        .filter((next) => next.held.weldId === held.weldId && next.held.sequence > held.sequence)
        .map((next) => ({ earlier: line, later: next.line })),
    ),
  );
  const sequences = new Map(lines.map((line) => [line, line.sequence]));
  const isOutOfOrder = ({ earlier, later }: (typeof pairs)[number]): boolean =>
    sequences.get(later)! <= sequences.get(earlier)!;
  for (let round = 0; round < lines.length; round++)
    for (const pair of pairs)
      if (isOutOfOrder(pair)) sequences.set(pair.later, sequences.get(pair.earlier)! + 1);
  // The devices imported two logs in opposite orders, so no order suits both.
  if (pairs.some(isOutOfOrder)) return;
  for (const [line, sequence] of sequences)
    if (sequence !== line.sequence) edit(merge, keyOfLine(line), { sequence });
}
