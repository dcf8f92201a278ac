import type { ShowWork } from '@/lib/watch-job';

import type { PickedFile } from '../files/types';

/** Opens the system's file picker on these MIME types. Null when the user cancels. */
export type OpenDocumentPicker = (
  types: string[],
  showCopy: ShowWork,
) => Promise<PickedFile | null>;
