import { File, FileMode, Paths } from 'expo-file-system';

import type { StoredPath } from '@/domain/records';

import { hasOwnFolder } from './own-folder';
import { storeFolder } from './phone-folders';
import { readRangeOf } from './read-range';
import type { FileStore } from './types';

const fileAt = (path: StoredPath): File => new File(storeFolder(), ...path.split('/'));

const partOf = (path: StoredPath): File => fileAt(`${path}.part`);

async function remove(path: StoredPath): Promise<void> {
  for (const file of [partOf(path), fileAt(path)]) if (file.exists) file.delete();
  const folder = fileAt(path).parentDirectory;
  if (hasOwnFolder(path) && folder.exists && folder.list().length === 0) folder.delete();
}

async function size(path: StoredPath): Promise<number | null> {
  const file = fileAt(path);
  return file.exists ? file.size : null;
}

export const fileStore: FileStore = {
  async create(path) {
    const part = partOf(path);
    part.create({ intermediates: true, overwrite: true });
    const handle = part.open(FileMode.Truncate);
    let isOpen = true;
    const close = (): void => {
      if (isOpen) handle.close();
      isOpen = false;
    };
    return {
      write: async (chunk) => handle.writeBytes(chunk),
      async commit() {
        close();
        await part.move(fileAt(path));
      },
      async abandon() {
        close();
        await remove(path);
      },
    };
  },

  read: (path) => fileAt(path).bytes(),

  async open(path) {
    const bytes = await size(path);
    if (bytes === null) return null;
    return { size: bytes, readRange: (start, end) => readRangeOf(fileAt(path), start, end) };
  },

  size,

  remove,

  freeBytes: async () => Paths.availableDiskSpace,

  async link(path) {
    const file = fileAt(path);
    if (!file.exists) throw new Error(`${path} is missing.`);
    return { uri: file.uri, release: () => undefined };
  },
};
