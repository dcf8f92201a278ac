import { z } from 'zod';

import { text } from '../forms/fields';

/** One line, because both print on every page of a report. */
const line = (longest: number): z.ZodType<string | null, string> =>
  text(longest).transform((value) => value.replace(/\s+/g, ' ') || null);

export const brandingInput = z.object({
  logoPath: z.string().nullable(),
  companyName: line(80),
  footerText: line(160),
});

export type BrandingInput = z.input<typeof brandingInput>;
