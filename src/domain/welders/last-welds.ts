// A welder's last recorded weld for each process. The record must show that they used it.
import type { CalendarDate } from '@/lib/dates';
import { groupBy } from '@/lib/group-by';

import type { Id } from '../records';
import { weldIdKey } from '../welds/weld-ids';

export interface DatedWeld {
  weldId: Id;
  code: string;
  on: CalendarDate;
}

/** A weld or a repair that a welder worked on. A repair names no process. */
export interface Work extends DatedWeld {
  process: string | null;
  hasOtherWelders: boolean;
}

export interface LastWeld {
  /** Null for repairs, and for welds that name none. */
  process: string | null;
  own: DatedWeld | null;
  /** A later joint of several welders and several processes, which does not say who used which. */
  shared: DatedWeld | null;
}

/** `GTAW/SMAW` is two. */
export function processesIn(typed: string | null): string[] {
  const names = (typed ?? '').split(/[,;+/&]|\sand\s/i).flatMap((name) => name.trim() || []);
  return [...new Map(names.map((name) => [weldIdKey(name), name])).values()];
}

function latest(work: readonly DatedWeld[]): DatedWeld | null {
  let last: DatedWeld | null = null;
  for (const { weldId, code, on } of work) if (!last || on > last.on) last = { weldId, code, on };
  return last;
}

/** By the process's name, and work with no process last. */
export function lastWeldsOf(work: readonly Work[]): LastWeld[] {
  const uses = work.flatMap((each) => {
    const named = processesIn(each.process);
    const isShared = each.hasOtherWelders && named.length > 1;
    return (named.length > 0 ? named : [null]).map((process) => ({ ...each, process, isShared }));
  });
  return [...groupBy(uses, ({ process }) => process && weldIdKey(process))]
    .sort(([a], [b]) => (a !== null && (b === null || a < b) ? -1 : 1))
    .map(([, group]) => {
      const own = latest(group.filter(({ isShared }) => !isShared));
      const shared = latest(group.filter(({ isShared, on }) => isShared && on > (own?.on ?? '')));
      return { process: group[0]?.process ?? null, own, shared };
    });
}
