import { z } from 'zod';

import { stageList } from './required-stages-input';
import { weldFactsInput } from './weld-facts-input';
import { weldIdKey } from './weld-ids';
import { optionalId, requiredText } from '../forms/fields';
import { MAX_WELD_ID_LENGTH } from '../records/size-limits';

const NO_WELD_ID = 'Enter a weld ID.';

export const weldIdInput = requiredText(NO_WELD_ID, MAX_WELD_ID_LENGTH).refine(
  (code) => weldIdKey(code) !== '',
  NO_WELD_ID,
);

export const weldInput = weldFactsInput.extend({
  code: weldIdInput,
  drawingId: optionalId,
  requiredStages: stageList.optional(),
});

export type WeldInput = z.input<typeof weldInput>;

const fraction = z.number().min(0, 'That is off the sheet.').max(1, 'That is off the sheet.');

export const pinInput = z.object({ x: fraction, y: fraction });

export type PinInput = z.input<typeof pinInput>;

export const arrangementInput = z.object({
  pin: pinInput.nullable(),
  balloon: pinInput.nullable(),
});
