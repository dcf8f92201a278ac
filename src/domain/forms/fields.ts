import { z } from 'zod';

import { isWholeDate } from '@/lib/dates';
import { Refusal } from '@/lib/failures';

import { MAX_TEXT_LENGTH } from '../records/size-limits';
import { countOf } from '../records/wording';

// Forms hold '' for "nothing"; records hold null.
const emptyToNull = (value: string): string | null => value || null;

export const text = (longest = MAX_TEXT_LENGTH): z.ZodString =>
  z
    .string()
    .trim()
    .max(longest, `Too long. Use at most ${countOf(longest, 'character')}.`);

export const requiredText = (whenMissing: string, longest?: number): z.ZodString =>
  text(longest).min(1, whenMissing);

export const optionalText = text().transform(emptyToNull);

/** Typed as one text, kept as a list. */
export const wordList = (separator: RegExp): z.ZodType<string[], string> =>
  text().transform((typed) => typed.split(separator).flatMap((word) => word.trim() || []));

export const optionalId = z.string().transform(emptyToNull);

export const optionalDate = z
  .string()
  .refine(
    (value) => value === '' || (z.iso.date().safeParse(value).success && isWholeDate(value)),
    'Enter a whole date, or clear it.',
  )
  .transform(emptyToNull);

export const instant = z.iso.datetime({ offset: true, error: 'Enter a whole date and time.' });

/** Checks a command's input by the same rules as its form. */
export function validate<Schema extends z.ZodType>(
  schema: Schema,
  input: z.input<Schema>,
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw new Refusal(issue?.message ?? 'Check the form.', issue?.path.join('.'));
}
