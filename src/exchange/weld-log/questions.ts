import type { Disposition } from '@/domain/records';
import { countOf } from '@/domain/records/wording';
import type { IdClash } from '@/domain/weld-log/import-plan';
import type { Meanings } from '@/domain/weld-log/weld-log';
import { formatDate } from '@/lib/dates';

import type { Layout } from './columns/layout';
import { isOwnLayout } from './own-layout';
import type { ResultWord } from './read-log';
import type { DateQuestion } from './rows/date-order';
import type { RepeatQuestion } from './rows/repeated-rows';

/** Of the columns in which repeated rows differ, as many as a question names. */
export const MOST_DIFFERENCES = 6;

export const dateQuestionText = ({ example, choices }: DateQuestion): string =>
  `Does “${example}” mean ${choices.map(({ day }) => formatDate(day)).join(' or ')}?`;

export const idQuestionText = ({ code, drawings }: IdClash): string =>
  `Weld ${code} is on ${drawings.map((name) => name ?? 'no drawing').join(' and on ')}. Are these different welds?`;

export const hiddenQuestionText = (count: number): string =>
  `${countOf(count, 'row is', 'rows are')} hidden in the spreadsheet, by hand or by a filter. Import ${count === 1 ? 'it' : 'them'} too?`;

export const repeatQuestionText = ({ count, differences }: RepeatQuestion): string =>
  `${countOf(count, 'row repeats', 'rows repeat')} a weld ID with another ${differences
    .slice(0, MOST_DIFFERENCES)
    .map(({ heading }) => heading)
    .join(' or ')}. Is it the same weld?`;

/** `Weld 1 has Unit “A” in row 2, and “B” in row 4.` */
export function repeatExamples({ differences }: RepeatQuestion): string[] {
  const quoted = (value: string): string => (value ? `“${value.slice(0, 40)}”` : 'blank');
  return differences
    .slice(0, MOST_DIFFERENCES)
    .map(({ code, heading, values: [a, b], rows, explanation }) => {
      const has = explanation === 'above' ? 'stands below' : `has ${heading}`;
      return `Weld ${code} ${has} ${quoted(a)} in row ${rows[0]}, and ${quoted(b)} in row ${rows[1]}.`;
    });
}

export const wordQuestionText = (words: readonly ResultWord[]): string =>
  `What do these results mean: ${words.map(({ word }) => `“${word}”`).join(', ')}?`;

/**
 * The meanings that need no asking: those that the user gave for these headings before and, in the
 * app's own export, the dispositions' own names. A disposition that is gone is asked again.
 */
export function knownMeanings(
  { header }: Layout,
  saved: Meanings,
  dispositions: readonly Disposition[],
): Meanings {
  const own = isOwnLayout(header.headings) ? dispositions : [];
  const stillThere = ([, id]: [string, string]): boolean =>
    id === '' || dispositions.some((disposition) => disposition.id === id);
  return Object.fromEntries([
    ...Object.entries(saved).filter(stillThere),
    ...own.map(({ id, name }) => [name.replace(/\s+/g, ' ').toUpperCase(), id]),
  ]);
}
