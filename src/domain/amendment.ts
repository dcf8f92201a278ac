import type { Instant } from './dates';
import type { Id } from './records';

/** One thing that a report says of a record. */
export interface PrintedValue {
  field: string;
  text: string;
  /** Compared in place of the text, where the words can change while the value does not. */
  identity?: string;
}

/** A weld, an entry or a hand-set status, in words that outlast it. */
export interface PrintedRecord {
  weldCode: string;
  drawingId: Id | null;
  drawingName: string | null;
  /** Names the entry; null for the weld itself. */
  entryName: string | null;
  /** Only those that are given. */
  values: Record<string, PrintedValue>;
}

/** Either side is empty where there was, or is, no value. */
export interface Change {
  field: string;
  was: string;
  now: string;
}

/** A change to something that an issued report printed. It is never edited or removed. */
export interface Amendment extends Omit<PrintedRecord, 'values'> {
  id: Id;
  projectId: Id;
  /** The weld may no longer exist. */
  weldId: Id;
  madeAt: Instant;
  isDeletion: boolean;
  changes: Change[];
  /** The issued reports that printed the record. */
  reportNumbers: string[];
}

/** With no `after`, the record is gone and every value is a change. */
export function changesBetween(before: PrintedRecord, after: PrintedRecord | undefined): Change[] {
  const meaning = (value: PrintedValue | undefined): string => value?.identity ?? value?.text ?? '';
  return Object.entries({ ...before.values, ...after?.values }).flatMap(([key, { field }]) => {
    const [was, now] = [before.values[key], after?.values[key]];
    return meaning(was) === meaning(now)
      ? []
      : { field, was: was?.text ?? '', now: now?.text ?? '' };
  });
}

/** `Entry edited`, `Weld deleted` */
export const amendmentTitle = ({ entryName, isDeletion }: Amendment): string =>
  `${entryName ? 'Entry' : 'Weld'} ${isDeletion ? 'deleted' : 'edited'}`;

/** `Printed in reports 001, 002` */
export const printedIn = ({ reportNumbers }: Amendment): string =>
  `Printed in ${reportNumbers.length === 1 ? 'report' : 'reports'} ${reportNumbers.join(', ')}`;

export const NO_VALUE = '(none)';
