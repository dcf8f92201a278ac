import type { Joint } from './joints';
import { targetOf } from './percentages';

/** `welder` is a welder's key, or null for the whole lot. */
type Share = (joint: Joint, welder: string | null) => number | boolean;

const names = (welders: readonly string[], welder: string | null): boolean =>
  welder === null ? welders.length > 0 : welders.includes(welder);

/** What a joint adds to each count. A count and the list that it opens both come from here. */
const SHARES = {
  welds: () => true,
  examined: (joint, welder) => !joint.isTracer && names(joint.examinedFor, welder),
  requested: ({ isTracer, state }) => !isTracer && state === 'requested',
  unexamined: ({ state }) => state === 'unexamined',
  rejects: (joint, welder) => names(joint.rejectedFor, welder),
  examinedWithTracers: (joint, welder) => names(joint.examinedFor, welder),
  tracers: ({ isTracer }) => isTracer,
  untraced: (joint, welder) => joint.isUntraced && names(joint.rejectedFor, welder),
  reshots: (joint, welder) => names(joint.examinedFor, welder) && joint.reshots,
} satisfies Record<string, Share>;

export type CountName = keyof typeof SHARES;

export const COUNT_NAMES: Record<CountName | 'target' | 'toPick', string> = {
  welds: 'Welds',
  target: 'Target',
  examined: 'Examined',
  requested: 'Requested',
  toPick: 'Still to pick',
  unexamined: 'Unexamined',
  rejects: 'First-time rejects',
  examinedWithTracers: 'Examined, with tracers',
  tracers: 'Tracers',
  untraced: 'Rejects with no tracers',
  reshots: 'Re-shots',
};

export interface Counts extends Record<CountName, number> {
  /** Null where no percentage applies. */
  target: number | null;
  toPick: number;
}

/** Of a lot's joints, those behind one count. */
export const jointsCounted = (
  joints: readonly Joint[],
  welder: string | null,
  count: CountName,
): Joint[] =>
  joints.filter((joint) => names(joint.welders, welder) && SHARES[count](joint, welder));

/** `joints` are that welder's own, or the whole lot's. */
export function countsOf(
  joints: readonly Joint[],
  welder: string | null,
  percent: number | null,
): Counts {
  // Most joints are unexamined, and those add to no other count.
  const others = joints.filter((joint) => !SHARES.unexamined(joint));
  const unexamined = joints.length - others.length;
  function sum(shareOf: Share): number {
    let total = 0;
    for (const joint of others) total += Number(shareOf(joint, welder));
    return total;
  }
  const examined = sum(SHARES.examined);
  const requested = sum(SHARES.requested);
  const target = percent === null ? null : targetOf(joints.length, percent);
  return {
    welds: joints.length,
    target,
    examined,
    requested,
    unexamined,
    toPick: Math.max(0, Math.min(unexamined, (target ?? 0) - examined - requested)),
    rejects: sum(SHARES.rejects),
    examinedWithTracers: sum(SHARES.examinedWithTracers),
    tracers: sum(SHARES.tracers),
    untraced: sum(SHARES.untraced),
    reshots: sum(SHARES.reshots),
  };
}

/** `33.3%`; null where nothing has been examined. One reject never rounds down to nothing. */
export function rejectRate({ rejects, examinedWithTracers }: Counts): string | null {
  if (examinedWithTracers === 0) return null;
  const rate = Math.round((1000 * rejects) / examinedWithTracers) / 10;
  return rate === 0 && rejects > 0 ? '<0.1%' : `${rate}%`;
}
