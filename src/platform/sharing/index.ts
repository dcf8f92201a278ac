import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { Sharing } from './types';

/** How iOS says that the print dialog was closed. */
const PRINT_CANCELLED = 'ERR_PRINT_INCOMPLETE';

// The stored file itself is handed over: a copy in the cache could be purged before it is sent.
export const sharing: Sharing = {
  // With no anchor an iPad's popover points at the bottom middle, where the main action is.
  share: ({ link, name, mimeType }) =>
    shareAsync(link.uri, { mimeType, dialogTitle: name }).finally(link.release),

  print: ({ link }) =>
    printAsync({ uri: link.uri })
      .catch((error: { code?: string }) => {
        if (error.code !== PRINT_CANCELLED) throw error;
      })
      .finally(link.release),
};
