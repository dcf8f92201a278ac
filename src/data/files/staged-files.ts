import type { StoredPath } from '@/domain/records';
import { eachConcurrently } from '@/lib/concurrency-limit';
import { writeWhole, type Produce } from '@/lib/write-whole';

import { holdFiles, releaseFiles } from './pending-files';
import type { Store } from '../store';

export type FileFolder =
  | 'drawings'
  | 'photos'
  | 'attachments'
  | 'signatures'
  | 'reports'
  | 'branding'
  | 'imports'
  | 'exports';

/** Streams a new file. It stays until it is discarded with no record naming it, or the app restarts. */
export function stageStream(
  store: Store,
  folder: FileFolder,
  extension: string,
  produce: Produce,
): Promise<StoredPath> {
  return stageAt(store, `${folder}/${store.newId()}.${extension}`, produce);
}

/** For a file to be shared, since a share sheet shows its own name. It gets a folder to itself. */
export function stageNamedStream(
  store: Store,
  folder: FileFolder,
  name: string,
  produce: Produce,
): Promise<StoredPath> {
  return stageAt(store, `${folder}/${store.newId()}/${name}`, produce);
}

async function stageAt(store: Store, path: StoredPath, produce: Produce): Promise<StoredPath> {
  await stageAll(store, [[path, produce]]);
  return path;
}

/** Streams files to paths where there are none. If one fails, none stays. */
export const stageAll = (store: Store, files: readonly [StoredPath, Produce][]): Promise<void> =>
  stageEach(store, files, (path, produce) => writeWhole(store.files.create(path), produce));

/** As `stageAll`, where `save` stores each file whole in a way of its own. */
export async function stageEach<Source>(
  store: Store,
  files: readonly [StoredPath, Source][],
  save: (path: StoredPath, source: Source) => Promise<void>,
  concurrency?: number,
): Promise<void> {
  const paths = files.map(([path]) => path);
  await store.writeWithoutRefresh((db) => holdFiles(db, paths));
  try {
    await eachConcurrently(files, (file) => save(...file), concurrency);
  } catch (error) {
    await discardStaged(store, paths);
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
  await store
    .writeWithoutRefresh((db) => releaseFiles(db, paths), { usesReserve: true })
    .catch(() => undefined);
}
