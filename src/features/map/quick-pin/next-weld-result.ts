import { createResultScreen } from '@/app-kit/navigation/screen-result';
import type { Id } from '@/domain/records';

import type { NextWeld } from './pin-run';

/** The form that changes what Quick pin makes next. */
export const nextWeldScreen = createResultScreen<{ projectId: Id; next: NextWeld }, NextWeld>();
