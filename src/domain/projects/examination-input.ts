import { z } from 'zod';

import { optionalText } from '../forms/fields';
import { EXAMINATION_NAMES } from '../records/examination';

export const examinationInput = z.object({
  contractor: optionalText,
  standard: optionalText,
  procedure: optionalText,
  technique: optionalText,
  lighting: optionalText,
  surface: optionalText,
  gauges: optionalText,
} satisfies Record<keyof typeof EXAMINATION_NAMES, unknown>);

export type ExaminationInput = z.input<typeof examinationInput>;
