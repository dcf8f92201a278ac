// What one weld adds to the tally of one method.
import type { Entry, Id, SamplingPlan, Weld, WeldFacts } from '../records';
import {
  compareSaved,
  inspectionsInOrder,
  isImported,
  isNote,
  type StatusEntry,
} from '../statuses/entry-order';
import { PENDING } from '../statuses/fixed-statuses';
import { isOpenAmong } from '../statuses/open-items';
import { isSameStage } from '../welds/stages';
import { weldIdKey } from '../welds/weld-ids';

export type SampledEntry = StatusEntry &
  Pick<Entry, 'welders' | 'reportNumber'> & {
    /** The one welder that the user gave this entry's reject to. */
    assignedTo: string | null;
  };

export interface SampledWeld extends Pick<Weld, 'id' | 'cutOutOn' | 'welders'> {
  /** Only those that the rules name are filled in, and never the welders. */
  facts: WeldFacts;
  drawingName: string | null;
  /** By `stageKey`. */
  awaited: readonly string[];
}

/** Welders are given by their keys. */
export interface Joint {
  weldId: Id;
  /** Those that the weld names now, and, unless it only ever passed, its first examination's. */
  welders: readonly string[];
  /** Those whose work the first examination saw. */
  examinedFor: readonly string[];
  /** Those whom its first-time reject counts against; empty if it has none. */
  rejectedFor: readonly string[];
  state: 'unexamined' | 'requested' | 'examined';
  isTracer: boolean;
  /** It has a first-time reject and no tracer, and its welder has a weld left to be one. */
  isUntraced: boolean;
  reshots: number;
}

/** The key of the row for welds that name no welder. */
export const NO_WELDER = '';

export interface ResultStatuses {
  openStatusIds: readonly Id[];
  rejectStatusIds: readonly Id[];
}

export const resultStatusesOf = (
  { notRejects }: Pick<SamplingPlan, 'notRejects'>,
  openStatusIds: readonly Id[],
): ResultStatuses => ({
  openStatusIds,
  rejectStatusIds: openStatusIds.filter((id) => notRejects.every((not) => not.statusId !== id)),
});

export interface Examinations<E> {
  /** The method's entries that have a result, oldest first. */
  results: E[];
  firstReject: E | undefined;
}

/** An older log moves its undated reject to the end of the sequence. The kinds still tell which was first. */
const wasSavedAfter = (other: StatusEntry, entry: StatusEntry): boolean =>
  other.sequence > entry.sequence ||
  (isImported(entry) && entry.kind === 'initial' && other.kind === 'reinspection');

/**
 * A reject is a first-time one if it was the weld's first verdict when it was saved. So no entry saved
 * later can take it away, whatever date that bears.
 */
export function examinationsOf<E extends StatusEntry>(
  entries: readonly E[],
  method: string,
  { openStatusIds, rejectStatusIds }: ResultStatuses,
): Examinations<E> {
  const isOpen = isOpenAmong(openStatusIds);
  const isReject = isOpenAmong(rejectStatusIds);
  const own = entries.filter(
    (entry) =>
      !isNote(entry) &&
      entry.statusId &&
      entry.statusId !== PENDING &&
      isSameStage(entry.method, method),
  );
  const results = own.length > 1 ? inspectionsInOrder(own, isOpen) : own;
  const verdicts = results.filter((entry) => isReject(entry) || !isOpen(entry));
  const [firstReject] = verdicts
    .filter(
      (entry, at) =>
        isReject(entry) && verdicts.slice(0, at).every((other) => wasSavedAfter(other, entry)),
    )
    .sort(compareSaved);
  return { results, firstReject };
}

/**
 * A log and the inspector often give one shot different dates, and the import then keeps both. Two
 * rejects with no report number may be a failed repair, so those stay two.
 */
export function countShots(results: readonly SampledEntry[], openStatusIds: readonly Id[]): number {
  const areOneShot = (logged: SampledEntry, own: SampledEntry): boolean =>
    logged.statusId === own.statusId &&
    (logged.reportNumber && own.reportNumber
      ? weldIdKey(logged.reportNumber) === weldIdKey(own.reportNumber)
      : !isOpenAmong(openStatusIds)(own) &&
        Math.abs(results.indexOf(logged) - results.indexOf(own)) === 1);
  const unpaired = new Set(results.filter((entry) => !isImported(entry)));
  let shots = unpaired.size;
  for (const logged of results.filter(isImported)) {
    const twin = [...unpaired].find((own) => areOneShot(logged, own));
    if (twin) unpaired.delete(twin);
    else shots++;
  }
  return shots;
}
