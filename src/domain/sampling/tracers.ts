import type { Id } from '../records';
import { NO_WELDER } from './joints';
import type { Lot } from './welder-tally';

export interface TracerPool {
  lot: Lot;
  /** Those whom the reject counts against. */
  welders: string[];
  /** Their unexamined welds in that lot, each with the welder that it would be a tracer for. */
  candidates: Map<Id, string>;
}

export function tracerPoolOf(lots: readonly Lot[], rejectedId: Id): TracerPool | null {
  for (const lot of lots) {
    const rejected = lot.joints.find(({ weldId }) => weldId === rejectedId);
    if (!rejected) continue;
    const keys = rejected.rejectedFor.length > 0 ? rejected.rejectedFor : rejected.examinedFor;
    const rows = lot.rows.filter(({ key }) => key !== NO_WELDER && keys.includes(key));
    const candidates = new Map<Id, string>();
    for (const { weldId, welders, state } of lot.joints) {
      const welder = rows.find(({ key }) => welders.includes(key))?.welder;
      if (welder && state === 'unexamined') candidates.set(weldId, welder);
    }
    return { lot, welders: rows.flatMap(({ welder }) => welder ?? []), candidates };
  }
  return null;
}
