// A stage is an entry's `method`: fit-up, VT, RT and so on.
import { weldIdKey } from './weld-ids';

export const DEFAULT_STAGE = 'VT';

export const stageKey = weldIdKey;

export const isSameStage = (a: string, b: string): boolean =>
  a === b || stageKey(a) === stageKey(b);

export const includesStage = (stages: readonly string[], stage: string): boolean =>
  stages.some((each) => isSameStage(each, stage));

const SEEN_ON_THE_SPOT = ['VT', 'FIT-UP', 'FITUP', 'ROOT'];

/** A test such as RT has a report of its own, often days later. A visual check does not. */
export const takesReportNumber = (stage: string): boolean =>
  !SEEN_ON_THE_SPOT.includes(stageKey(stage));

/** Each stage once, in the order and spelling of the user's list. Unlisted ones follow, by name. */
export function inStageOrder(stages: readonly string[], listed: readonly string[]): string[] {
  const unlisted = new Map<string, string>();
  for (const stage of stages)
    if (!unlisted.has(stageKey(stage))) unlisted.set(stageKey(stage), stage);
  const known = listed.filter((stage) => unlisted.size > 0 && unlisted.delete(stageKey(stage)));
  return [...known, ...[...unlisted.values()].sort()];
}
