import { openDocumentPicker, openDocumentsPicker } from '@/platform/documents';
import type { PickedFile } from '@/platform/files/types';
import { runLongJob } from '@/ui/long-job';

/** Asks for a file of these MIME types. Null when the user cancels. The caller releases the file. */
export const pickDocument = (types: string[]): Promise<PickedFile | null> =>
  openDocumentPicker(types, (copy) => runLongJob('Copying the file', copy));

/** The same for any number of files. Empty when the user cancels. */
export const pickDocuments = (types: string[]): Promise<PickedFile[]> =>
  openDocumentsPicker(types, (copy) => runLongJob('Fetching the files', copy));
