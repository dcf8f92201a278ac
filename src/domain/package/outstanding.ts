import { isOpen, type Notice } from '../notices/notice';
import type { Weld } from '../records';
import { countOf, firstFew } from '../records/wording';
import { samplingLeftWords } from '../sampling/sampling-words';
import type { LotTally } from '../sampling/welder-tally';

interface Packed {
  welds: readonly Pick<Weld, 'id' | 'cutOutOn'>[];
  /** Holds every replacement of the project. */
  lineage: readonly Pick<Weld, 'id' | 'replacesId'>[];
  /** Those of its welds. */
  notices: readonly Notice[];
  lots: readonly LotTally[];
}

/** What can be left to do even when no weld of a package is open or awaits a stage. */
export function outstandingIn({ welds, lineage, notices, lots }: Packed): string[] {
  const open = notices.filter(isOpen).flatMap(({ issued }) => issued?.number ?? []);
  const held = new Set<string | null>(welds.map(({ id }) => id));
  const replaced = new Set(lineage.map(({ replacesId }) => replacesId));
  const unreplaced = welds.filter(({ id, cutOutOn }) => cutOutOn && !replaced.has(id)).length;
  const outside = lineage.filter(
    ({ id, replacesId }) => held.has(replacesId) && !held.has(id),
  ).length;
  return [
    open.length === 1 && `Notice ${open.join()} is open`,
    open.length > 1 && `Notices ${firstFew(open, 4)} are open`,
    ...samplingLeftWords(lots.filter(({ isSampled }) => isSampled)),
    unreplaced > 0 && `${countOf(unreplaced, 'cut-out')} with no replacement`,
    outside > 0 && `${countOf(outside, 'replacement')} outside this package`,
  ].filter((words) => words !== false);
}
