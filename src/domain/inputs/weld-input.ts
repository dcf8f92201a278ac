import { z } from 'zod';

import { MAX_WELD_ID_LENGTH } from '../size-limits';
import { weldIdKey } from '../weld-ids';
import { optionalId, optionalText, requiredText } from './fields';

const NO_WELD_ID = 'Enter a weld ID.';

export const weldInput = z.object({
  code: requiredText(NO_WELD_ID, MAX_WELD_ID_LENGTH).refine((c) => weldIdKey(c) !== '', NO_WELD_ID),
  drawingId: optionalId,
  jointType: optionalText,
  process: optionalText,
  welderId: optionalText,
  specRef: optionalText,
  size: optionalText,
});

export type WeldInput = z.input<typeof weldInput>;

const fraction = z.number().min(0, 'That is off the sheet.').max(1, 'That is off the sheet.');

export const pinInput = z.object({ x: fraction, y: fraction });

export type PinInput = z.input<typeof pinInput>;

export const arrangementInput = z.object({
  pin: pinInput.nullable(),
  balloon: pinInput.nullable(),
});
