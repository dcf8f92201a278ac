import type { Id } from '@/domain/records';

import { createErrand } from '../../shell/errand';
import type { NextWeld } from './pin-run';

/** The form that changes what Quick pin makes next. */
export const nextWeldErrand = createErrand<{ projectId: Id; next: NextWeld }, NextWeld>();
