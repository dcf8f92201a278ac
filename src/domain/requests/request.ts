import { dayOf, formatDate, type CalendarDate, type Instant } from '@/lib/dates';

import type { Id } from '../records';

/** Asks the NDE crew to examine some welds by one method. */
export interface NdeRequest {
  id: Id;
  projectId: Id;
  method: string;
  addressee: string | null;
  neededBy: CalendarDate | null;
  instructions: string | null;
  createdAt: Instant;
}

export interface NumberedRequest extends NdeRequest {
  /** Null until its paper has been shared or printed. */
  number: string | null;
}

export interface PrintedRequest extends NdeRequest {
  /** Why each of its welds is on it, by the weld's ID. */
  reasons: Record<Id, string>;
}

/** On screen, on the paper and in an amendment. */
export const REQUEST_LABELS = {
  method: 'Method',
  addressee: 'NDE company',
  neededBy: 'Needed by',
  instructions: 'Instructions',
};

/** `NDE-003 · RT`, or until it is issued `RT request of 5 Jan 2027` */
export const requestName = ({ number, method, createdAt }: NumberedRequest): string =>
  number ? `${number} · ${method}` : `${method} request of ${formatDate(dayOf(createdAt))}`;

/** `3 of 8 awaited` */
export const awaitedText = (awaited: number, all: number): string =>
  awaited > 0 ? `${awaited} of ${all} awaited` : 'Nothing awaited';
