import type { StoredPath } from '@/domain/records';

import { batched } from './batched';
import { sourceOf } from './browser-file';
import { hasOwnFolder } from './own-folder';
import type { FileStore } from './types';

/** The top folders, which are never removed. Finding one takes as long as reading a photo. */
const topFolders = new Map<string, FileSystemDirectoryHandle>();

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

async function fileAt(path: StoredPath): Promise<File> {
  const [folder, name] = await locate(path, false);
  return (await folder.getFileHandle(name)).getFile();
}

function nullIfMissing(error: unknown): null {
  if (error instanceof DOMException && error.name === 'NotFoundError') return null;
  throw error;
}

const removeEntry = (path: StoredPath): Promise<unknown> =>
  locate(path, false)
    .then(([folder, name]) => folder.removeEntry(name))
    .catch(nullIfMissing);

async function remove(path: StoredPath): Promise<void> {
  // The second is Chromium's temporary file, which stays if the browser dies during a write.
  await Promise.all([removeEntry(path), removeEntry(`${path}.crswap`).catch(() => undefined)]);
  // A folder that is not empty refuses to go, which is as it should be.
  if (hasOwnFolder(path)) await remove(path.slice(0, path.lastIndexOf('/'))).catch(() => undefined);
}

export const fileStore: FileStore = {
  async create(path) {
    const [folder, name] = await locate(path, true);
    // The browser itself writes to a temporary file, and swaps it in on close.
    const stream = await (await folder.getFileHandle(name, { create: true })).createWritable();
    return batched({
      write: (bytes) => stream.write(bytes as Uint8Array<ArrayBuffer>),
      commit: () => stream.close(),
      async abandon() {
        await stream.abort();
        await remove(path);
      },
    });
  },

  read: async (path) => new Uint8Array(await (await fileAt(path)).arrayBuffer()),

  open: (path) => fileAt(path).then(sourceOf, nullIfMissing),

  size: (path) => fileAt(path).then((file) => file.size, nullIfMissing),

  remove,

  async freeBytes() {
    const { quota = Infinity, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },

  async link(path) {
    const uri = URL.createObjectURL(await fileAt(path));
    return { uri, release: () => URL.revokeObjectURL(uri) };
  },
};
