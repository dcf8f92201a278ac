import type { Watch } from '@/domain/pace';

import type { PickedFile } from '../files/types';

/** Shows a copy's progress to the user. Null when they cancel it. */
type ShowCopy = (copy: (watch: Watch) => Promise<PickedFile>) => Promise<PickedFile | null>;

/** Opens the system's file picker on these MIME types. Null when the user cancels. */
export type OpenDocumentPicker = (
  types: string[],
  showCopy: ShowCopy,
) => Promise<PickedFile | null>;
