import { z } from 'zod';

import { attachmentsInput } from '../attachments/attachment';
import { optionalDate, optionalId, optionalText, requiredText, text } from '../forms/fields';
import { splitWelders } from '../welds/split-welders';

const MOST_MONTHS = 120;

const qualificationInput = z.object({
  id: optionalId,
  process: optionalText,
  description: optionalText,
  expiresOn: optionalDate,
});

export const welderInput = z.object({
  stamp: requiredText('Enter the welder’s stamp.').refine(
    (id) => splitWelders({ id, pass: '' }).length < 2,
    'Enter one stamp. Add each welder separately.',
  ),
  name: optionalText,
  company: optionalText,
  qualifications: z
    .array(qualificationInput)
    .transform((rows) => rows.filter((row) => row.process ?? row.description ?? row.expiresOn)),
  /** Those to keep. Only a merge adds one. */
  spellings: z.array(z.string()),
  attachments: attachmentsInput,
});

export type WelderInput = z.input<typeof welderInput>;

const MONTHS = /^\d+\s*(m|mos?|months?)?\.?$/i;

export const intervalInput = z.object({
  months: text()
    .transform((typed) => typed.normalize('NFKC'))
    .refine(
      (typed) =>
        typed === '' ||
        (MONTHS.test(typed) && parseInt(typed, 10) > 0 && parseInt(typed, 10) <= MOST_MONTHS),
      `Enter a whole number of months from 1 to ${MOST_MONTHS}, or leave it empty.`,
    )
    .transform((typed) => (typed ? parseInt(typed, 10) : null)),
});

export type IntervalInput = z.input<typeof intervalInput>;
