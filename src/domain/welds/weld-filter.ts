import type { CalendarDate } from '@/lib/dates';

import type { Id } from '../records';
import { fieldLabel, type GroupingKey, type WithOwnFields } from './project-fields';

export type FieldFilter = Partial<Record<GroupingKey, string>>;

/** Which of a project's welds to show, export or report. Every part that is given must match. */
export interface WeldFilter {
  search?: string;
  /** A weld with any of them matches. */
  statusIds?: readonly Id[];
  /** A stage that the weld awaits, whatever its status. */
  awaiting?: string;
  drawingId?: Id;
  hasNoDrawing?: boolean;
  welder?: string;
  /** The value that each of these fields must have. An empty one finds the welds with none. */
  values?: FieldFilter;
  /** Open follow-ups that fall before that day, on it, or after it. */
  followUp?: { when: 'overdue' | 'today' | 'later'; on: CalendarDate };
  isUnplaced?: boolean;
  /** For a count that no other part can express, such as one of the sampling tally. */
  ids?: readonly Id[];
}

export const NO_FILTER: WeldFilter = {};

export const filteredValues = (values: FieldFilter = {}): [GroupingKey, string][] =>
  Object.entries(values).filter((pair): pair is [GroupingKey, string] => pair[1] !== undefined);

/** `Test package: TP-4`, `Line: none` */
export const filteredValueText = (
  project: WithOwnFields,
  [key, value]: [GroupingKey, string],
): string => `${fieldLabel(project, key)}: ${value || 'none'}`;

export function isFiltering({ statusIds = [], values, ...rest }: WeldFilter): boolean {
  return statusIds.length + filteredValues(values).length > 0 || Object.values(rest).some(Boolean);
}

/** The fixed part of a list's filter, with what the user has added to it. */
export const narrowed = (base: WeldFilter, added: WeldFilter): WeldFilter => ({
  ...added,
  ...base,
  values: { ...added.values, ...base.values },
});
