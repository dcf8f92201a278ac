import { createResultScreen } from '@/app-kit/navigation/screen-result';
import type { PickedFile } from '@/platform/files/types';

import type { Done } from '../selection/bulk-screen';

export const logImportScreen = createResultScreen<PickedFile, Done>();
