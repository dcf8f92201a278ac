import { z } from 'zod';

import { optionalText } from '../forms/fields';

export const reasonInput = z.object({
  reason: optionalText,
  /** Also for the amendments that the same change made. */
  isForAll: z.boolean(),
});

export type ReasonInput = z.input<typeof reasonInput>;
