import { remembering } from '@/lib/remembering';

import type { Id, Welder } from '../records';
import {
  countShots,
  examinationsOf,
  NO_WELDER,
  type Joint,
  type ResultStatuses,
  type SampledEntry,
  type SampledWeld,
} from './joints';
import type { WeldPick } from './picks';
import { isOpenAmong } from '../statuses/open-items';
import { isSameStage, stageKey } from '../welds/stages';
import { weldersOf } from '../welds/weld-facts';
import { weldIdKey } from '../welds/weld-ids';

export interface JointBasis extends ResultStatuses {
  entriesByWeld: ReadonlyMap<Id, readonly SampledEntry[]>;
  /** Those that have not been withdrawn. */
  tracers: readonly Pick<WeldPick, 'weldId' | 'method' | 'tracedWeldId'>[];
}

const NONE: readonly string[] = [];
const NOBODY = [NO_WELDER];

/** Gives welders' keys, and keeps the first spelling of each in `stamps`. */
function welderKeyer(stamps: Map<string, string>): (welders: readonly Welder[]) => string[] {
  const keysIn = remembering((typed) => {
    const found = weldersOf({ welders: [{ id: typed, pass: '' }] }, []);
    for (const stamp of found)
      if (!stamps.has(weldIdKey(stamp))) stamps.set(weldIdKey(stamp), stamp);
    return [...new Set(found.map(weldIdKey))];
  });
  return (welders) =>
    welders.length === 1 && welders[0]
      ? keysIn(welders[0].id)
      : [...new Set(welders.flatMap(({ id }) => keysIn(id)))];
}

/** Gives null for a weld that was cut out unexamined, which counts nowhere. */
export function jointMaker(
  method: string,
  basis: JointBasis,
  stamps: Map<string, string>,
): (weld: SampledWeld) => Joint | null {
  const keysOf = welderKeyer(stamps);
  const methodKey = stageKey(method);
  const isOpen = isOpenAmong(basis.openStatusIds);
  const tracerIds = new Set(
    basis.tracers.flatMap((pick) => (isSameStage(pick.method, method) ? pick.weldId : [])),
  );
  return ({ id: weldId, welders, cutOutOn, awaited }) => {
    const present = keysOf(welders);
    const entries = basis.entriesByWeld.get(weldId);
    const found = entries && examinationsOf(entries, method, basis);
    const first = found?.firstReject ?? found?.results[0];
    if (!found || !first) {
      if (cutOutOn) return null;
      const isRequested = awaited.includes(methodKey);
      return {
        weldId,
        welders: present.length > 0 ? present : NOBODY,
        examinedFor: NONE,
        rejectedFor: NONE,
        state: isRequested ? 'requested' : 'unexamined',
        isTracer: isRequested && tracerIds.has(weldId),
        isUntraced: false,
        reshots: 0,
      };
    }
    // The entry's own welders, so that a reject stays theirs when another welder takes the joint over.
    const examinedFor = [keysOf(first.welders), present].find(({ length }) => length > 0) ?? NOBODY;
    const assigned = examinedFor.filter(
      (key) => first.assignedTo && key === weldIdKey(first.assignedTo),
    );
    // A passed shot does not cover a welder whom the weld no longer names.
    const staysTheirs = present.length === 0 || found.results.some(isOpen);
    return {
      weldId,
      welders: staysTheirs ? [...new Set([...present, ...examinedFor])] : present,
      examinedFor,
      rejectedFor: !found.firstReject ? [] : assigned.length > 0 ? assigned : examinedFor,
      state: 'examined',
      isTracer: tracerIds.has(weldId),
      isUntraced: false,
      reshots: found.results[1] ? countShots(found.results, basis.openStatusIds) - 1 : 0,
    };
  };
}

/** Sets `isUntraced`, which depends on the other joints. */
export function markUntraced(
  lots: readonly { joints: Joint[] }[],
  method: string,
  { tracers }: JointBasis,
): void {
  const inForce = new Set<Id>();
  for (const { joints } of lots)
    for (const joint of joints) if (joint.isTracer) inForce.add(joint.weldId);
  const traced = new Set(
    tracers
      .filter((pick) => inForce.has(pick.weldId) && isSameStage(pick.method, method))
      .map(({ tracedWeldId }) => tracedWeldId),
  );
  for (const { joints } of lots) {
    const rejected = joints.filter(
      ({ rejectedFor, weldId }) => rejectedFor.length > 0 && !traced.has(weldId),
    );
    if (rejected.length === 0) continue;
    const withWeldsLeft = new Set(
      joints.flatMap(({ state, welders }) => (state === 'unexamined' ? welders : [])),
    );
    withWeldsLeft.delete(NO_WELDER);
    for (const joint of rejected)
      joint.isUntraced = joint.rejectedFor.some((key) => withWeldsLeft.has(key));
  }
}
