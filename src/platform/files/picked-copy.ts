import type { File } from 'expo-file-system';

import { readRangeOf } from './read-range';
import type { PickedFile } from './types';

/** `copy` is deleted on release, so it must be the app's own and never the user's file. */
export const pickedCopy = (copy: File, name: string): PickedFile => ({
  name,
  size: copy.size,
  uri: copy.uri,
  readRange: (start, end) => readRangeOf(copy, start, end),
  async release() {
    if (copy.exists) copy.delete();
  },
});
