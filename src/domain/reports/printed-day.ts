// What a Daily prints of a day's record, which is also what amendments watch.
import { formatDate } from '@/lib/dates';

import type { PrintedRecord } from './amendment';
import { photoValue, valuesOf, type Given } from './printed-record';
import {
  ANSWER_NAMES,
  DAY_FIELD_KEYS,
  DAY_FIELDS,
  type Check,
  type DayRecord,
} from '../days/day-record';
import { joinParts } from '../records/wording';

/** Leaves out a checklist that only carried over, and was not used that day. */
export function printedDay(record: DayRecord): DayRecord {
  const isUsed = record.checks.some(({ answer, remark }) => answer ?? remark);
  return isUsed ? record : { ...record, checks: [] };
}

export const answerText = ({ answer }: Check): string =>
  answer ? ANSWER_NAMES[answer] : 'Not answered';

/** With its author, since another inspector's report may print an amendment to it. */
export const dayName = ({ day }: DayRecord, author: { name: string } | null): string =>
  `Record of ${formatDate(day)}${author ? ` by ${author.name}` : ''}`;

/** Keyed by the question, since a restored copy has other IDs and a removed line moves the rest. */
function checkValue(check: Check, index: number, all: readonly Check[]): Given {
  const { question, answer, remark } = check;
  const repeat = all.slice(0, index).filter((other) => other.question === question).length;
  const text = joinParts(question, answerText(check), remark);
  return [`check ${repeat} ${question}`, 'Checklist', text, [answer, remark]];
}

export function dayValues(record: DayRecord): PrintedRecord['values'] {
  const { checks, photos, ...texts } = printedDay(record);
  return valuesOf([
    ...DAY_FIELD_KEYS.map((key): Given => [key, DAY_FIELDS[key], texts[key]]),
    ...checks.map(checkValue),
    ...photos.map(photoValue),
  ]);
}
