import { z } from 'zod';

import { HALF_TYPED } from '@/lib/dates';

import {
  ANSWERS,
  DAY_FIELD_KEYS,
  type CarriedOver,
  type DayField,
  type DayRecord,
} from './day-record';
import { photoInput } from '../entries/entry-input';
import { optionalText, requiredText, text } from '../forms/fields';
import type { Id } from '../records';

const MAX_CHECKLIST_NAME_LENGTH = 120;

const optionalTime = z
  .string()
  .regex(/^(([01]\d|2[0-3]):[0-5]\d)?$/, 'Enter a whole time, or clear it.')
  .transform((time) => time || null);

const checkInput = z.object({
  id: z.string(),
  question: text(),
  answer: z.enum(ANSWERS).nullable(),
  remark: optionalText,
});

export const dayInput = z.object({
  arrival: optionalTime,
  departure: optionalTime,
  weather: optionalText,
  people: optionalText,
  workObserved: optionalText,
  statement: optionalText,
  distribution: optionalText,
  checks: z
    .array(checkInput)
    .transform((rows) => rows.filter((row) => row.question || row.answer || row.remark)),
  photos: z.array(photoInput),
});

export type CheckInput = z.input<typeof checkInput>;
export type DayInput = z.input<typeof dayInput>;
export type ValidDay = z.output<typeof dayInput>;

export const checklistInput = z.object({
  name: requiredText('Name the checklist.', MAX_CHECKLIST_NAME_LENGTH),
  questions: z
    .array(text())
    .transform((questions) => questions.filter(Boolean))
    .refine((questions) => questions.length > 0, 'Write a question first.'),
});

export const statementInput = requiredText('Write the statement first.');

export const unanswered = (id: Id, question: string): CheckInput => ({
  id,
  question,
  answer: null,
  remark: '',
});

const textsOf = (record: Partial<DayRecord>): Record<DayField, string> =>
  Object.fromEntries(DAY_FIELD_KEYS.map((key) => [key, record[key] ?? ''])) as Record<
    DayField,
    string
  >;

export const newDayInput = (
  { distribution, questions }: CarriedOver,
  newId: () => Id,
): DayInput => ({
  ...textsOf({ distribution }),
  checks: questions.map((question) => unanswered(newId(), question)),
  photos: [],
});

export const dayAsInput = (record: DayRecord): DayInput => ({
  ...textsOf(record),
  checks: record.checks.map((check) => ({ ...check, remark: check.remark ?? '' })),
  photos: record.photos.map(({ id, ...photo }) => ({ ...photo, caption: photo.caption ?? '' })),
});

const wholeTime = (time: string): string => (time === HALF_TYPED ? '' : time);

/** A time that is still being typed must not hold up the saving of the rest. */
export const withWholeTimes = (input: DayInput): DayInput => ({
  ...input,
  arrival: wholeTime(input.arrival),
  departure: wholeTime(input.departure),
});
