import { z } from 'zod';

import { optionalDate, optionalText, requiredText } from '../forms/fields';

export const requestInput = z.object({
  method: requiredText('Choose the method.'),
  weldIds: z.array(z.string()).min(1, 'Tick at least one weld.'),
  addressee: optionalText,
  neededBy: optionalDate,
  instructions: optionalText,
});

export type RequestInput = z.input<typeof requestInput>;
