import { z } from 'zod';

import { weldIdInput } from './weld-input';
import { optionalDate } from '../forms/fields';

export const cutOutInput = z.object({
  cutOutOn: optionalDate.refine((day) => day !== null, 'Enter the day it was cut out.'),
  replacements: z.array(z.object({ code: weldIdInput })),
  /** The existing welds that replace it. Left out, they stay as they are. */
  linkedIds: z.array(z.string()).optional(),
});

export type CutOutInput = z.input<typeof cutOutInput>;
