import type { Id, StoredPath } from '.';

/** One of the file store's own folders, then one or two plain names. */
const STORED_PATH =
  /^(drawings|photos|attachments|signatures|reports|branding)(\/[\p{L}\p{N}_-][\p{L}\p{M}\p{N}_.-]{0,200}){1,2}$/u;

export const isStoredPath = (path: unknown): path is StoredPath =>
  typeof path === 'string' && STORED_PATH.test(path);

/** The same for a file and for every restored copy of it. */
export const originalPath = (path: StoredPath): StoredPath => path.replace(/\.copy-[^/.]+/, '');

/** Where a restored file goes when its own path is taken. */
export const copyPath = (path: StoredPath, id: Id): StoredPath =>
  originalPath(path).replace(/\/[^/.]+/, `$&.copy-${id}`);
