import { joined, PIECE_BYTES } from '@/lib/pieces';

import { batched } from './batched';
import { onDisk } from './browser-disk-calls';
import type { FileStore } from './types';

export const fileStore: FileStore = {
  // The storage is another process, and most of a small file's time is spent waiting for it.
  concurrency: 16,

  async create(path) {
    let size = 0;
    async function write(chunks: Uint8Array[], isLast = false): Promise<void> {
      const [at, bytes] = [size, joined(chunks)];
      size += bytes.length;
      await onDisk('write', path, at, bytes, isLast);
    }
    return batched(
      { write, commit: (chunks) => write(chunks, true), abandon: () => onDisk('remove', path) },
      PIECE_BYTES,
    );
  },

  read: (path) => onDisk('read', path),

  async open(path) {
    const size = await onDisk('size', path);
    if (size === null) return null;
    return { size, readRange: (start, end) => onDisk('readRange', path, start, end) };
  },

  size: (path) => onDisk('size', path),

  remove: (path) => onDisk('remove', path),

  async freeBytes() {
    const { quota = Infinity, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },

  async link(path) {
    const uri = URL.createObjectURL(await onDisk('file', path));
    return { uri, release: () => URL.revokeObjectURL(uri) };
  },
};
