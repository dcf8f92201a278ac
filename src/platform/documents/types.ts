import type { ShowWork } from '@/lib/watch-job';

import type { PickedFile } from '../files/types';

/** Opens the system's file picker on these MIME types. Null when the user cancels. */
export type OpenDocumentPicker = (
  types: string[],
  showCopy: ShowWork,
) => Promise<PickedFile | null>;

/** The same for any number of files. Of several, one that could not be fetched fails when it is read. */
export type OpenDocumentsPicker = (types: string[], showCopy: ShowWork) => Promise<PickedFile[]>;

interface DropListeners {
  onHover: (isOver: boolean) => void;
  /** With the files inside any folders. */
  onDrop: (files: Promise<PickedFile[]>) => void;
}

/** For files that are dragged onto a browser's window. Returns a function that stops listening. */
export type ListenForDrops = (listeners: DropListeners) => () => void;
