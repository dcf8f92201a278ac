import { z } from 'zod';

import { toMinute } from '@/lib/dates';

import { attachmentsInput } from '../attachments/attachment';
import {
  instant,
  optionalDate,
  optionalId,
  optionalText,
  requiredText,
  text,
} from '../forms/fields';
import { MARK_COLORS, MARK_TOOLS } from '../records/photo-marks';
import { MAX_METHOD_LENGTH } from '../records/size-limits';

const dimensionInput = z
  .object({ label: text(), value: text(), required: text(), unit: text() })
  .refine((row) => (row.label === '' && row.required === '') || row.value !== '', {
    path: ['value'],
    error: 'Enter the value, or remove this row.',
  })
  .refine((row) => row.value === '' || row.label !== '', {
    path: ['label'],
    error: 'Say what was measured.',
  });

const fraction = z.number().min(0).max(1);

const markInput = z.object({
  tool: z.enum(MARK_TOOLS),
  color: z.enum(MARK_COLORS),
  points: z.array(z.object({ x: fraction, y: fraction })).min(2),
});

export const photoInput = z.object({
  path: z.string(),
  smallPath: z.string(),
  widthPx: z.int().positive(),
  heightPx: z.int().positive(),
  takenAt: instant.nullable(),
  caption: optionalText,
  markup: z.array(markInput),
});

export type PhotoInput = z.input<typeof photoInput>;

export const technicianInput = z.object({
  technicianName: requiredText('Enter the name of the technician who made the examination.'),
  technicianCert: optionalText,
});

export const entryFields = z.object({
  // Only a technician's result has these.
  ...technicianInput.partial().shape,
  kind: z.enum(['initial', 'reinspection', 'note']),
  method: text(MAX_METHOD_LENGTH),
  reportNumber: optionalText,
  discontinuities: z.array(text()),
  repair: z
    .object({
      number: requiredText('Enter the repair’s number.'),
      welder: optionalText,
      date: optionalDate,
    })
    .nullable(),
  performedAt: instant.transform(toMinute),
  observation: optionalText,
  dispositionId: optionalId,
  /** The open items of other stages that the user ticked. */
  closesIds: z.array(z.string()).default([]),
  specRef: optionalText,
  followUpDate: optionalDate,
  notes: optionalText,
  dimensions: z.array(dimensionInput).transform((rows) => rows.filter((row) => row.value !== '')),
  photos: z.array(photoInput),
  /** Without it, an edited entry keeps those that it has. */
  attachments: attachmentsInput.optional(),
});

export const entryInput = entryFields
  .refine(({ kind, method }) => kind === 'note' || method !== '', {
    path: ['method'],
    error: 'Enter a method or stage, such as VT.',
  })
  .transform((entry) =>
    entry.kind === 'note' ? { ...entry, dispositionId: null, closesIds: [] } : entry,
  );

export const noteInput = entryInput.refine(
  ({ observation, photos }) => observation !== null || photos.length > 0,
  {
    path: ['observation'],
    error: 'Write the note, or add a photo.',
  },
);

export type EntryInput = z.input<typeof entryInput>;
export type ValidEntry = z.output<typeof entryInput>;
