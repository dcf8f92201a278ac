import type { CalendarDate } from '@/lib/dates';

import type { Id } from '../records';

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
  /** Open follow-ups that fall before that day, on it, or after it. */
  followUp?: { when: 'overdue' | 'today' | 'later'; on: CalendarDate };
  isUnplaced?: boolean;
}

export const NO_FILTER: WeldFilter = {};

export function isFiltering({ statusIds = [], ...rest }: WeldFilter): boolean {
  return statusIds.length > 0 || Object.values(rest).some(Boolean);
}
