import type { PickedFile } from '@/platform/files/types';

import type { Done } from '../selection/bulk-errand';
import { createErrand } from '../shell/errand';

export const logErrand = createErrand<PickedFile, Done>();
