import { z } from 'zod';

import { optionalDate, optionalText, requiredText } from '../forms/fields';

export const inspectorInput = z.object({
  name: requiredText('Enter the inspector’s name.'),
  certNumber: optionalText,
  certExpiry: optionalDate,
  company: optionalText,
  signaturePath: z.string().nullable(),
  sealPath: z.string().nullish(),
});

export type InspectorInput = z.input<typeof inspectorInput>;

export const BLANK_INSPECTOR: InspectorInput = {
  name: '',
  certNumber: '',
  certExpiry: '',
  company: '',
  signaturePath: null,
};
