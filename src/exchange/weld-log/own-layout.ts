// The headings of the app's own export, which reads back exactly as it was written.
import { LOG_FIELD_NAMES, type ColumnRole, type LogField } from '@/domain/weld-log';

export const FIRST_HEADINGS = ['Weld ID', 'Drawing', 'Revision', 'Status'] as const;

const PASS_OF = 'Pass of welder ';

export const welderHeading = (position: number): string => `Welder ${position}`;
export const passHeading = (position: number): string => PASS_OF + position;

const RESULT_ENDINGS = { result: 'result', resultDate: 'date', reportNumber: 'report' } as const;

export const resultHeading = (method: string, field: keyof typeof RESULT_ENDINGS): string =>
  `${method} ${RESULT_ENDINGS[field]}`;

export const isOwnLayout = (headings: readonly string[]): boolean =>
  FIRST_HEADINGS.every((heading, column) => headings[column] === heading);

/** Undefined for a heading that is left to the usual spellings. */
export function ownRole(
  headings: readonly string[],
  column: number,
): ColumnRole | null | undefined {
  const heading = headings[column] ?? '';
  if (!isOwnLayout(headings)) return undefined;
  if (heading === 'Status' || heading.startsWith(PASS_OF)) return null;
  const [named] = Object.entries(LOG_FIELD_NAMES).find(([, name]) => name === heading) ?? [];
  if (named) return { field: named as LogField };
  const method = heading.slice(0, heading.lastIndexOf(' '));
  if (!headings.includes(resultHeading(method, 'result'))) return undefined;
  const [field] = Object.entries(RESULT_ENDINGS).find(([, end]) => heading.endsWith(end)) ?? [];
  return field ? { field: field as LogField, method } : undefined;
}

/** The column that gives the pass of the welder in this one, or -1. */
export const passColumn = (headings: readonly string[], column: number): number =>
  headings.indexOf(passHeading(Number(headings[column]?.split(' ').at(-1))));
