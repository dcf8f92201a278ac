import type { CalendarDate } from '@/lib/dates';

import type { Id, Photo } from '../records';

/** The labels of a day's texts, on screen and on paper. Amendments store the keys, so never rename one. */
export const DAY_FIELDS = {
  arrival: 'Arrival',
  departure: 'Departure',
  weather: 'Weather',
  people: 'Met or told',
  workObserved: 'Work observed',
  statement: 'Statement',
  distribution: 'Distribution',
} as const;

export type DayField = keyof typeof DAY_FIELDS;

export const DAY_FIELD_KEYS = Object.keys(DAY_FIELDS) as DayField[];

export const ANSWERS = ['yes', 'no', 'na'] as const;
export type Answer = (typeof ANSWERS)[number];

export const ANSWER_NAMES: Record<Answer, string> = { yes: 'Yes', no: 'No', na: 'N/A' };

/** A line of a day's checklist. */
export interface Check {
  id: Id;
  question: string;
  answer: Answer | null;
  remark: string | null;
}

/** One inspector's account of one day on a project. Arrival and departure are `HH:mm`. */
export interface DayRecord extends Record<DayField, string | null> {
  id: Id;
  projectId: Id;
  day: CalendarDate;
  inspectorId: Id | null;
  checks: Check[];
  /** They belong to no weld. */
  photos: Photo[];
}

/** Kept on the device for any job. */
export interface SavedChecklist {
  name: string;
  questions: string[];
}

/** All that a day takes from the one before it. */
export interface CarriedOver {
  distribution: string | null;
  questions: string[];
}

export const carriedOver = (earlier: DayRecord | undefined): CarriedOver => ({
  distribution: earlier?.distribution ?? null,
  questions: earlier?.checks.flatMap(({ question }) => question || []) ?? [],
});
