import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { fileStore } from '../files';
import { pickFolder } from './phone-folder';
import type { Sharing } from './types';
import { TEMPORARY_FOLDER } from '../files/phone-folders';

/** How iOS says that the print dialog was closed. */
const PRINT_CANCELLED = 'ERR_PRINT_INCOMPLETE';

// Shares the stored file itself, since a copy in the cache could be purged before it is sent.
export const sharing: Sharing = {
  // With no anchor an iPad's popover points at the bottom middle, where the main action is.
  share: ({ link, name, mimeType }) =>
    shareAsync(link.uri, { mimeType, dialogTitle: name })
      .then(() => 'unknown' as const)
      .finally(link.release),

  print: ({ link }) =>
    printAsync({ uri: link.uri })
      .catch((error: { code?: string }) => {
        if (error.code !== PRINT_CANCELLED) throw error;
      })
      .finally(link.release),

  async createTemporary(name, mimeType) {
    const path = `${TEMPORARY_FOLDER}/${name}`;
    const remove = (): Promise<void> => fileStore.remove(path);
    await remove();
    const writer = await fileStore.create(path);
    return {
      ...writer,
      async commit() {
        await writer.commit();
        return { link: await fileStore.link(path), name, mimeType, remove };
      },
    };
  },

  pickFolder,
};
