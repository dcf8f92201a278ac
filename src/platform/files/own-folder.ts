import type { StoredPath } from '@/domain/records';

/** A file that keeps a name of its own is at `kind/id/name`, and its folder goes when it does. */
export const hasOwnFolder = (path: StoredPath): boolean => path.split('/').length > 2;
