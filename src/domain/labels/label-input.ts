import { z } from 'zod';

import { optionalId, requiredText } from '../forms/fields';
import { STATUS_MARKS, type StatusMark } from '../records/status-marks';

/** A label has to fit a legend and a table column. */
const MAX_LABEL_LENGTH = 40;

export const statusLabelInput = z.object({
  name: requiredText('Enter a name for the status.', MAX_LABEL_LENGTH),
  colorHex: z
    .string()
    .trim()
    .regex(/^#?[0-9a-f]{6}$/i, 'Choose a colour, or enter six hex digits such as #007A5E.')
    .transform((hex) => `#${hex.slice(-6).toUpperCase()}`),
  mark: z.enum(Object.keys(STATUS_MARKS) as StatusMark[], 'Choose a mark.'),
  isOpenItem: z.boolean().default(true),
  isHidden: z.boolean(),
});

export type StatusLabelInput = z.input<typeof statusLabelInput>;

export const dispositionInput = z.object({
  name: requiredText('Enter a name for the disposition.', MAX_LABEL_LENGTH),
  statusId: optionalId,
  isHidden: z.boolean(),
});

export type DispositionInput = z.input<typeof dispositionInput>;
