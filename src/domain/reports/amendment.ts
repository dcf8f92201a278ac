import type { Instant } from '@/lib/dates';

import type { Id } from '../records';
import { reportNumbersText } from './report-number';
import type { GroupingKey } from '../welds/project-fields';

/** One thing that a report says of a record. */
export interface PrintedValue {
  field: string;
  text: string;
  /**
   * The stored value, where it differs from the text. Comparisons use it, since wording can change.
   */
  identity?: string;
}

/** A printed record that is no part of a weld, such as a notice. */
export interface SubjectId {
  /** Its kind: a key of `PRINTED_SUBJECTS`. */
  subject: string;
  id: Id;
}

/** What a report printed of a weld, an entry, a hand-set status or a subject. It outlasts the record. */
export interface PrintedRecord {
  /** Empty for a subject. */
  weldCode: string;
  drawingId: Id | null;
  drawingName: string | null;
  /** Names the entry or the subject; null for the weld itself. */
  entryName: string | null;
  /** An entry's place in the order of saving, which a log can change. It decides between two of one day. */
  sequence?: number;
  /** Empty values are left out. */
  values: Record<string, PrintedValue>;
}

/** Either side is empty where there was, or is, no value. */
export interface Change {
  field: string;
  was: string;
  now: string;
}

/**
 * Every value that a report filter could have matched on a weld when it was printed or amended. A
 * `day` is that of an entry, a hand-set status or the cut-out. An empty `drawingId` means no
 * drawing.
 */
export type FilterValues = Partial<
  Record<'statusId' | 'drawingId' | 'welder' | 'day' | 'followUpDue' | GroupingKey, string[]>
>;

export interface PrintedReason {
  /** The first report that printed it. */
  reportNumber: string;
  reason: string;
}

/** A change to something that an issued report printed. It is never removed, and only its reason is edited. */
export interface Amendment extends Omit<PrintedRecord, 'values' | 'sequence'> {
  id: Id;
  projectId: Id;
  /** Null for a weld and the lines of its history. */
  subject: string | null;
  /** The weld may no longer exist. Empty for a subject. */
  weldId: Id;
  /** The weld, entry, hand-set status or subject. Null in an amendment of version 1. */
  recordId: Id | null;
  madeAt: Instant;
  /** In the user's words. */
  reason?: string | null;
  printedReasons?: PrintedReason[];
  isDeletion: boolean;
  /** A deleted record is back, with the values in `changes`. */
  isRestoration: boolean;
  changes: Change[];
  /** The issued reports that printed the record. */
  reportNumbers: string[];
  filterValues: FilterValues;
}

/** With no `after`, the record is gone and every value is a change. */
export function changesBetween(before: PrintedRecord, after: PrintedRecord | undefined): Change[] {
  const meaning = (value: PrintedValue | undefined): string => value?.identity ?? value?.text ?? '';
  const changes = Object.entries({ ...before.values, ...after?.values }).flatMap(
    ([key, { field }]) => {
      const [was, now] = [before.values[key], after?.values[key]];
      return meaning(was) === meaning(now)
        ? []
        : { field, was: was?.text ?? '', now: now?.text ?? '' };
    },
  );
  if (changes.length > 0 || before.sequence === after?.sequence) return changes;
  return [
    { field: 'Order in the history', was: `No. ${before.sequence}`, now: `No. ${after?.sequence}` },
  ];
}

/** `Entry edited`, `Weld deleted`, `Notice NCN-001 edited` */
export function amendmentTitle({
  subject,
  entryName,
  isDeletion,
  isRestoration,
}: Amendment): string {
  const ofWeld = entryName ? 'Entry' : 'Weld';
  const record = subject ? entryName : ofWeld;
  if (isRestoration) return `${record} restored`;
  return `${record} ${isDeletion ? 'deleted' : 'edited'}`;
}

/** `Printed in reports 001 to 004, 007` */
export const printedIn = ({ reportNumbers }: Pick<Amendment, 'reportNumbers'>): string =>
  `Printed in ${reportNumbers.length === 1 ? 'report' : 'reports'} ${reportNumbersText(reportNumbers)}`;

/** The reason with its label, and then each other one that an issued report printed. */
export function reasonLines({ reason, printedReasons = [] }: Amendment): [string, string][] {
  const earlier = printedReasons
    .filter((printed) => printed.reason !== reason)
    .map((printed): [string, string] => [
      `Earlier reason, in ${printed.reportNumber}`,
      printed.reason,
    ]);
  return reason ? [['Reason', reason], ...earlier] : earlier;
}

export const NO_VALUE = '(none)';
