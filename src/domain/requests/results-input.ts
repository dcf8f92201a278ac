import { z } from 'zod';

import { attachmentsInput } from '../attachments/attachment';
import { entryFields, technicianInput } from '../entries/entry-input';
import { requiredText } from '../forms/fields';

const resultInput = entryFields
  .pick({
    dispositionId: true,
    discontinuities: true,
    observation: true,
    repair: true,
    closesIds: true,
  })
  .refine(
    (row) =>
      row.dispositionId || !(row.observation || row.repair || row.discontinuities.length > 0),
    { path: ['dispositionId'], error: 'Choose a result for this weld, or clear its findings.' },
  );

export const resultsInput = technicianInput.extend({
  reportNumber: requiredText('Enter the number of the technician’s report.'),
  performedAt: entryFields.shape.performedAt,
  attachments: attachmentsInput,
  /** By weld. One with no disposition stays awaited. */
  results: z.record(z.string(), resultInput),
});

export type ResultInput = z.input<typeof resultInput>;
export type ResultsInput = z.input<typeof resultsInput>;

export const noResult = (): ResultInput => ({
  dispositionId: '',
  discontinuities: [],
  observation: '',
  repair: null,
  closesIds: [],
});
