import { formatDate } from '@/domain/dates';
import type { IdClash } from '@/domain/import-plan';
import type { Disposition } from '@/domain/records';
import type { Meanings } from '@/domain/weld-log';

import type { Layout } from './layout';
import { isOwnLayout } from './own-layout';
import type { ResultWord } from './read-log';
import type { DateQuestion } from './rows/date-order';

export const dateQuestionText = ({ example, choices }: DateQuestion): string =>
  `Does “${example}” mean ${choices.map(({ day }) => formatDate(day)).join(' or ')}?`;

export const idQuestionText = ({ code, drawings }: IdClash): string =>
  `Weld ${code} is on ${drawings.map((name) => name ?? 'no drawing').join(' and on ')}. Are these different welds?`;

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
