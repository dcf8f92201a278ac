import type { PickedFile } from '@/platform/files/types';

import type { Done } from '../selection/bulk-screen';
import { createResultScreen } from '@/app-kit/navigation/screen-result';

export const logImportScreen = createResultScreen<PickedFile, Done>();
