// The headings of the app's own export, which reads back exactly as it was written.
import { SET_BY_HAND } from '@/domain/entries/history';
import { LOG_FIELD_NAMES, type ColumnRole, type LogField } from '@/domain/weld-log/weld-log';

export const FIRST_HEADINGS = ['Weld ID', 'Drawing', 'Revision', 'Status'] as const;

/** The columns that no other log has. `own-cells.ts` reads them, so they take no role. */
export const OWN_HEADINGS = {
  status: 'Status',
  stages: 'Stages',
  order: 'Order of results',
  followUpDue: 'Follow-up due',
  notes: 'Follow-ups of notes',
  hand: SET_BY_HAND,
  handDay: 'Set by hand on',
  projectStages: 'Required of every weld',
  weldStages: 'Required of this weld',
  ownFields: 'Own fields',
  recordId: 'Record ID',
};

/** Ends the heading of a project's own field whose name another column has. */
export const OWN_FIELD_MARK = ' (own field)';

const PASS_OF = 'Pass of welder ';

export const welderHeading = (position: number): string => `Welder ${position}`;
export const passHeading = (position: number): string => PASS_OF + position;

const RESULT_ENDINGS = {
  result: 'result',
  resultDate: 'date',
  reportNumber: 'report',
  time: 'time',
  followUp: 'follow-up',
  closes: 'closes',
} as const;

export type ResultPart = keyof typeof RESULT_ENDINGS;

export const resultHeading = (method: string, part: ResultPart): string =>
  `${method} ${RESULT_ENDINGS[part]}`;

export function isOwnLayout(headings: readonly string[]): boolean {
  const first = headings.slice(0, 5).filter((heading) => heading !== LOG_FIELD_NAMES.sheet);
  return FIRST_HEADINGS.every((heading, column) => first[column] === heading);
}

/** It has a row for each weld, and none of the columns that tell two alike apart. */
export const isVersion1Export = (headings: readonly string[]): boolean =>
  isOwnLayout(headings) && !headings.includes(OWN_HEADINGS.stages);

/** Undefined for a heading that is left to the usual spellings. */
export function ownRole(
  headings: readonly string[],
  column: number,
): ColumnRole | null | undefined {
  const heading = headings[column] ?? '';
  if (!isOwnLayout(headings)) return undefined;
  if (Object.values(OWN_HEADINGS).includes(heading) || heading.startsWith(PASS_OF)) return null;
  const [named] = Object.entries(LOG_FIELD_NAMES).find(([, name]) => name === heading) ?? [];
  if (named) return { field: named as LogField };
  const method = heading.slice(0, heading.lastIndexOf(' '));
  if (!headings.includes(resultHeading(method, 'result'))) return undefined;
  const [part] = Object.entries(RESULT_ENDINGS).find(([, end]) => heading.endsWith(end)) ?? [];
  if (!part) return undefined;
  return part in LOG_FIELD_NAMES ? { field: part as LogField, method } : null;
}

/** The column that gives the pass of the welder in this one, or -1. */
export const passColumn = (headings: readonly string[], column: number): number =>
  headings.indexOf(passHeading(Number(headings[column]?.split(' ').at(-1))));
