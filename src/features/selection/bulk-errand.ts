import type { Undo } from '@/data/store';
import type { Id } from '@/domain/records';

import { createErrand } from '../shell/errand';

export interface Done {
  message: string;
  undo: Undo;
}

/** The forms that act on many welds at once. */
export const bulkWork = createErrand<readonly Id[], Done>();
