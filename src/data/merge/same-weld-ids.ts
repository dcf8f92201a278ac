// One weld ID made on both devices: they are the same weld, or one is renumbered.
import { drawingKeyOf } from '@/domain/drawings/drawing-numbers';
import { TWIN_LETTERS } from '@/domain/merge/merge';
import type { Weld } from '@/domain/records';
import { openStatusIds } from '@/domain/statuses/fixed-statuses';
import { firstWeldId, nextWeldId, weldIdKey, weldIdSortKey } from '@/domain/welds/weld-ids';
import { groupBy } from '@/lib/group-by';

import { ask, edit, rowIn, rowsIn, SIDES, type Merge, type Side } from './merge-state';
import { recordName } from './merge-words';
import type { HeldRecord, ProjectCopy } from './project-copy';
import { twinDescriber } from './twin-welds';
import { findTwins, join, joinAgain, type Twins } from './twins';
import { loggedWelds, projects, welds } from '../schema';

const weldOf = ({ row }: HeldRecord): Weld => row as unknown as Weld;

function scopeOf(merge: Merge, weld: Weld, holder: Merge | ProjectCopy = merge): string {
  return rowIn(holder, projects, merge.projectId)?.weldIdScope === 'drawing'
    ? drawingKeyOf(weld)
    : '';
}

const sideOf = (merge: Merge, record: HeldRecord): Side =>
  merge.here.records.get(record.key)?.presence === 'present' &&
  rowIn(merge.here, welds, record.row.id)?.code === record.row.code
    ? 'here'
    : 'there';

/** Gives the next free ID in a weld's series. `take` keeps it from being given again. */
function freeIds(merge: Merge): (weld: Weld) => { code: string; take(): void } {
  const byScope = groupBy(rowsIn(merge, welds), (weld) => scopeOf(merge, weld));
  const next = new Map<string, string>();
  return (weld) => {
    const scope = scopeOf(merge, weld);
    const series = `${scope} ${weldIdSortKey(firstWeldId(weld.code)).split(' ')[0]}`;
    const code =
      next.get(series) ??
      nextWeldId(
        weld.code,
        byScope.get(scope)!.map((each) => each.code),
      );
    next.set(series, code);
    return { code, take: () => next.set(series, nextWeldId(code, [])) };
  };
}

export function settleWeldIds(merge: Merge): void {
  joinAgain(merge, welds);
  const sortKeyOf = ([weld]: Twins): string => `${weldIdSortKey(weldOf(weld).code)} ${weld.key}`;
  const pairs = findTwins(merge, welds, (weld: Weld, holder) => [
    scopeOf(merge, weld, holder),
    weldIdKey(weld.code),
  ]).sort((a, b) => (sortKeyOf(a) < sortKeyOf(b) ? -1 : 1));
  if (!pairs[0]) return;
  // One device keeps its whole run of numbers, and both pick the same device.
  const keepsNumbers = sideOf(merge, pairs[0][0]);
  const [nextFree, describeTwins] = [freeIds(merge), twinDescriber(merge)];
  const isPrinted = (weld: HeldRecord): boolean =>
    SIDES.some((side) => merge[side].printed.has(weldOf(weld).id));
  const openIds = openStatusIds(merge.labels.statuses);
  const isOpen = (weld: HeldRecord): boolean => openIds.includes(weldOf(weld).statusId);
  const isLogged = (weld: HeldRecord): boolean =>
    rowIn(merge, loggedWelds, weld.row.id) !== undefined;
  // An ID that a report printed, or that the shop knows as rejected or logged, must not pass to another weld.
  const claimOf = (weld: HeldRecord): number =>
    4 * Number(isPrinted(weld)) + 2 * Number(isOpen(weld)) + Number(isLogged(weld));

  const same = pairs.filter((pair) => {
    const bySide = [...pair].sort((a) => (sideOf(merge, a) === 'here' ? -1 : 1));
    const weaker = pair.filter((weld) => claimOf(weld) === Math.min(...pair.map(claimOf)));
    const usual = weaker.findLast((weld) => sideOf(merge, weld) !== keepsNumbers) ?? weaker.at(-1)!;
    const free = nextFree(weldOf(pair[0]));
    const twins = describeTwins(bySide.map((weld) => [weldOf(weld), sideOf(merge, weld)]));
    const answer = ask(merge, {
      id: `${pair[0].key} ${pair[1].key}`,
      kind: 'same ID',
      subject: recordName(merge, pair[0]),
      detail: `${twins.isSameSpot ? 'They are pinned at the same spot. ' : ''}Is this one weld, or two?`,
      twins,
      options: [
        { value: 'same', label: 'One weld: join their records' },
        ...TWIN_LETTERS.map((letter, at) => ({
          value: SIDES[at]!,
          label: `Two welds: ${letter} becomes ${free.code}`,
        })),
      ],
      // A log gives every device the same IDs. Otherwise joining them could put one weld's Accept on another.
      answer: pair.every(isLogged) ? 'same' : SIDES[bySide.indexOf(usual)]!,
    });
    if (answer === 'same') return true;
    edit(merge, bySide[SIDES.indexOf(answer)]!.key, { code: free.code });
    free.take();
    return false;
  });
  join(
    merge,
    same.map((pair) => pair.map(({ key }) => merge.records.get(key)) as Twins),
  );
}
