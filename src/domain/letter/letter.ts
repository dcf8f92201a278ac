import { z } from 'zod';

import { optionalText } from '../forms/fields';

/** In the form, on paper and in amendments. */
export const LETTER_LABELS = {
  addressee: 'To',
  subject: 'Subject',
  statement: 'Statement',
  copiesTo: 'Copies to',
} as const;

type LetterKey = keyof typeof LETTER_LABELS;
export const LETTER_KEYS = Object.keys(LETTER_LABELS) as LetterKey[];

/** The user's own words. The app adds only counts and lists. */
export type LetterWords = Record<LetterKey, string | null>;

export const letterInput = z.object({
  addressee: optionalText,
  subject: optionalText,
  statement: optionalText,
  copiesTo: optionalText,
} satisfies Record<LetterKey, unknown>);

export type LetterInput = z.input<typeof letterInput>;

export const NO_STATEMENT = 'Write your statement first. The app supplies no wording.';
