import type { PickedFile } from '../files/types';

/** Stands for one of several picked files, so that it can be named while the others go on. */
export const unreadableFile = (name: string, cause: unknown): PickedFile => ({
  name,
  size: 0,
  uri: '',
  readRange: () => Promise.reject(cause),
  release: async () => undefined,
});
