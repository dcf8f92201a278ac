import type { FieldKey } from './project-fields';

export type SortColumn = 'code' | 'status' | 'drawing' | FieldKey | `stage ${string}`;

export interface WeldSort {
  by: SortColumn;
  isReversed: boolean;
}

export const stageColumn = (stage: string): SortColumn => `stage ${stage}`;

export const isStageColumn = (column: SortColumn): column is `stage ${string}` =>
  column.startsWith('stage ');

export const stageOfColumn = (column: `stage ${string}`): string => column.slice('stage '.length);

/** A heading sorts by its column, then in reverse, and then gives back the list's own order. */
export function nextSort(sort: WeldSort | null, by: SortColumn): WeldSort | null {
  if (sort?.by !== by) return { by, isReversed: false };
  return sort.isReversed ? null : { by, isReversed: true };
}
