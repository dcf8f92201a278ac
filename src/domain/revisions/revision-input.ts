import { z } from 'zod';

import { requiredText } from '../forms/fields';
import { pinInput } from '../welds/weld-input';

export const revisionInput = z.object({
  revision: requiredText('Enter the revision, as the title block gives it.'),
});

export type RevisionInput = z.input<typeof revisionInput>;

const pointPair = z.object({ from: pinInput, to: pinInput });

export const matchInput = z.tuple([pointPair, pointPair]).readonly().nullable();
