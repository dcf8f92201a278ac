import type { StoredPath } from '@/domain/records';

import { createErrand } from '../shell/errand';

export const signing = createErrand<null, StoredPath>();

/** Opens the pad. Gives the staged file, which the caller then holds, or null if left unsigned. */
export const captureSignature = (): Promise<StoredPath | null> => signing.send('/signature', null);
