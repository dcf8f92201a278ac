import { z } from 'zod';

import { optionalDate, optionalText, requiredText } from '../forms/fields';
import { inspectorInput } from '../inspectors/inspector-input';
import { EXAMINATION_KEYS } from '../records/examination';
import { MAX_PROJECT_NAME_LENGTH } from '../records/size-limits';
import { weldIdKey } from '../welds/weld-ids';

/** Case, spaces, dots and dashes do not count, so `m.r.-` is `MR`. Empty is none. */
const prefixInput = z
  .string()
  .transform((typed) => weldIdKey(typed).replace(/[.-]/g, '') || null)
  .refine((prefix) => prefix === null || /^\p{L}{1,6}\d{0,2}$/u.test(prefix), {
    error: 'Use up to 6 letters, and after them up to 2 digits.',
  });

export const projectInput = z
  .object({
    name: requiredText('Enter a project name.', MAX_PROJECT_NAME_LENGTH),
    client: optionalText,
    site: optionalText,
    jobNumber: optionalText,
    permitNumber: optionalText,
    inspectorId: z.string(),
    /** Saved with the project, in place of `inspectorId`. */
    newInspector: inspectorInput.nullable(),
    /** Left out, it stays as it is. */
    numberPrefix: prefixInput.optional(),
    startDate: optionalDate,
    scopeNotes: optionalText,
    examination: z.partialRecord(z.enum(EXAMINATION_KEYS), optionalText),
    weldIdScope: z.enum(['project', 'drawing']),
  })
  .refine((project) => project.inspectorId !== '' || project.newInspector !== null, {
    path: ['inspectorId'],
    error: 'Choose an inspector, or add a new one.',
  });

export type ProjectInput = z.input<typeof projectInput>;
