import { z } from 'zod';

import { instant, optionalDate, optionalText, requiredText } from '../forms/fields';

export const noticeInput = z
  .object({
    weldIds: z.array(z.string()).min(1, 'Choose at least one weld.'),
    addressee: optionalText,
    responsibleParty: optionalText,
    description: requiredText('Say what does not conform.'),
    requirement: optionalText,
    toldWhom: optionalText,
    toldHow: optionalText,
    toldAt: z.string(),
    responseDue: optionalDate,
  })
  .refine(({ toldWhom, toldAt }) => !toldWhom || instant.safeParse(toldAt).success, {
    path: ['toldAt'],
    error: 'Enter a whole date and time.',
  })
  // The form holds a time from the start, which means nothing until someone is named.
  .transform((notice) => (notice.toldWhom ? notice : { ...notice, toldHow: null, toldAt: null }));

export type NoticeInput = z.input<typeof noticeInput>;

export const responseInput = z
  .object({
    response: optionalText,
    respondedBy: optionalText,
    respondedOn: optionalDate,
    correctiveAction: optionalText,
    disposition: optionalText,
  })
  // The form starts with today's date, which alone is no response.
  .transform(({ respondedOn, ...words }) => ({
    ...words,
    respondedOn: Object.values(words).some(Boolean) ? respondedOn : null,
  }));

export type ResponseInput = z.input<typeof responseInput>;

export const closingInput = z.object({
  remarks: optionalText,
  /** Whom the form named as the signer. */
  inspectorId: z.string(),
  signaturePath: z.string().nullable(),
});

export type ClosingInput = z.input<typeof closingInput>;
