import type { StoredPath } from '@/domain/records';
import type { FileWriter } from '@/platform/files/types';

import { holdFile, releaseFiles } from './loose-files';
import type { Store } from './store';

export type FileFolder = 'drawings' | 'photos' | 'signatures' | 'reports' | 'branding';

/** Streams a new file. It stays until it is discarded with no record naming it, or the app restarts. */
export async function stageStream(
  store: Store,
  folder: FileFolder,
  extension: string,
  produce: (write: FileWriter['write']) => Promise<void>,
): Promise<StoredPath> {
  const path = `${folder}/${store.newId()}.${extension}`;
  await store.write((db) => holdFile(db, path));
  let writer: FileWriter | undefined;
  try {
    writer = await store.files.create(path);
    await produce(writer.write);
    await writer.commit();
    return path;
  } catch (error) {
    await writer?.abandon().catch(() => undefined);
    await discardStaged(store, [path]);
    throw error;
  }
}

export function stageFile(
  store: Store,
  folder: FileFolder,
  extension: string,
  bytes: Uint8Array,
): Promise<StoredPath> {
  return stageStream(store, folder, extension, (write) => write(bytes));
}

/** Safe to call after a save, since a file that a record names is kept. Never rejects. */
export async function discardStaged(store: Store, paths: readonly StoredPath[]): Promise<void> {
  if (paths.length === 0) return;
  await store.write((db) => releaseFiles(db, paths)).catch(() => undefined);
}
