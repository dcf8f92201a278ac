// The origin's private file system. It runs in a worker, which alone may write a file in place.
import type { StoredPath } from '@/domain/records';

import { hasOwnFolder } from './own-folder';

// TypeScript has these only among a worker's types, which cannot be mixed with a page's.
interface SyncAccess {
  write(bytes: Uint8Array, options: { at: number }): number;
  truncate(size: number): void;
  getSize(): number;
  close(): void;
}
interface WorkerFileHandle extends FileSystemFileHandle {
  createSyncAccessHandle(): Promise<SyncAccess>;
  move(folder: FileSystemDirectoryHandle, name: string): Promise<void>;
}

/** The top folders, which are never removed. Finding one takes as long as reading a photo. */
const topFolders = new Map<string, FileSystemDirectoryHandle>();

/** The files being written, each under a temporary name. */
const parts = new Map<StoredPath, { access: SyncAccess; rename(): Promise<void> }>();

async function locate(
  path: StoredPath,
  create: boolean,
): Promise<[folder: FileSystemDirectoryHandle, name: string]> {
  const folders = ['files', ...path.split('/')];
  const name = folders.pop() ?? '';
  const known = topFolders.get(folders.join('/'));
  if (known) return [known, name];
  let folder = await navigator.storage.getDirectory();
  for (const step of folders) folder = await folder.getDirectoryHandle(step, { create });
  if (folders.length === 2) topFolders.set(folders.join('/'), folder);
  return [folder, name];
}

export function nullIfMissing(error: unknown): null {
  if (error instanceof DOMException && error.name === 'NotFoundError') return null;
  throw error;
}

/** Not by a synchronous handle, which locks the file and is refused to an origin over its quota. */
export async function fileAt(path: StoredPath): Promise<File> {
  const [folder, name] = await locate(path, false);
  return (await folder.getFileHandle(name)).getFile();
}

async function begin(path: StoredPath): Promise<void> {
  const [folder, name] = await locate(path, true);
  const part = (await folder.getFileHandle(`${name}.part`, { create: true })) as WorkerFileHandle;
  const access = await part.createSyncAccessHandle();
  parts.set(path, { access, rename: () => part.move(folder, name) });
  if (access.getSize() > 0) access.truncate(0);
}

/** The file is begun by a write at 0, and gets its name with the last. */
export async function write(
  path: StoredPath,
  at: number,
  bytes: Uint8Array,
  isLast: boolean,
): Promise<void> {
  if (at === 0) await begin(path);
  const part = parts.get(path);
  if (!part) throw new Error(`${path} is not open.`);
  // A disk that fills midway takes some of the bytes, and gives no error.
  if (part.access.write(bytes, { at }) !== bytes.length)
    throw new DOMException('Not all of it was written.', 'QuotaExceededError');
  if (!isLast) return;
  close(path);
  await part.rename();
}

function close(path: StoredPath): void {
  const part = parts.get(path);
  parts.delete(path);
  part?.access.close();
}

const removeEntry = (path: StoredPath): Promise<unknown> =>
  locate(path, false)
    .then(([folder, name]) => folder.removeEntry(name))
    .catch(nullIfMissing);

export async function remove(path: StoredPath): Promise<void> {
  close(path);
  await Promise.all([
    removeEntry(path),
    removeEntry(`${path}.part`),
    // Chromium's own temporary file, left if it died while version 0.1.0 was writing.
    removeEntry(`${path}.crswap`).catch(() => undefined),
  ]);
  // A folder that is not empty refuses to go, which is as it should be.
  if (hasOwnFolder(path))
    await removeEntry(path.slice(0, path.lastIndexOf('/'))).catch(() => undefined);
}
