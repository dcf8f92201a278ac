// What the package's weld log says of each weld.
import { stageCells } from '../entries/stage-columns';
import type { Entry, Id, Weld } from '../records';
import { inspectionsInOrder } from '../statuses/entry-order';
import { isOpenAmong } from '../statuses/open-items';
import { currentResults, type WeldHistory } from '../statuses/stage-results';
import { fieldText, type ProjectField } from '../welds/project-fields';
import { isSameStage } from '../welds/stages';

/** One result in a stage's cell. */
export interface LoggedResult {
  /** `Accept`, `Awaited`, `Earlier: Reject` */
  words: string;
  /** The stage's result by the status rule. It comes first in its cell. */
  isCurrent: boolean;
  /** Null while the stage is awaited. */
  entry: Entry | null;
}

/** Under each stage: its result, then every other entry, latest first. So no repair hides a reject. */
export function loggedResults(
  weld: Weld & WeldHistory<Entry>,
  stages: readonly string[],
  openIds: readonly Id[],
): LoggedResult[][] {
  const latestFirst = inspectionsInOrder(weld.entries, isOpenAmong(openIds)).reverse();
  function otherResult(entry: Entry): LoggedResult {
    const isLeftOut = currentResults(weld, openIds).leftOut.includes(entry);
    const words = `${isLeftOut ? 'Not counted' : 'Earlier'}: ${entry.dispositionName ?? 'No disposition'}`;
    return { words, isCurrent: false, entry };
  }
  return stageCells(weld, stages, openIds).map((cell, index) => {
    const entries = latestFirst.filter(({ method }) => isSameStage(method, stages[index] ?? ''));
    const current = entries.find(({ id }) => id === cell?.entryId) ?? null;
    return [
      ...(cell ? [{ words: cell.result, isCurrent: true, entry: current }] : []),
      ...entries.filter((entry) => entry !== current).map(otherResult),
    ];
  });
}

/** Of the fields that any weld has: those with one value throughout, and the rest. */
export function sortFields(
  fields: readonly ProjectField[],
  welds: readonly Weld[],
): Record<'shared' | 'varying', ProjectField[]> {
  const [first] = welds;
  if (!first) return { shared: [], varying: [] };
  const varying = fields.filter(({ key }) => {
    const text = fieldText(first, key);
    return welds.some((weld) => fieldText(weld, key) !== text);
  });
  const shared = fields.filter((field) => !varying.includes(field) && fieldText(first, field.key));
  return { shared, varying };
}
