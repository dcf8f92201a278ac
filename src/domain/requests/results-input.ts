import { z } from 'zod';

import { attachmentsInput } from '../attachments/attachment';
import { entryFields, technicianInput } from '../entries/entry-input';
import { requiredText } from '../forms/fields';
import type { Entry } from '../records';

export const hasFindings = (row: Pick<Entry, 'observation' | 'discontinuities'>): boolean =>
  Boolean(row.observation) || row.discontinuities.length > 0;

const resultInput = entryFields
  .pick({
    dispositionId: true,
    discontinuities: true,
    observation: true,
    repair: true,
    closesIds: true,
  })
  .refine((row) => row.dispositionId || !(hasFindings(row) || row.repair), {
    path: ['dispositionId'],
    error: 'Choose a result for this weld, or clear its findings.',
  });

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
