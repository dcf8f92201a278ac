import { joined, PIECE_BYTES } from '@/lib/pieces';

import { batched } from './batched';
import { onDisk } from './browser-disk-calls';
import type { FileStore } from './types';

/** A larger member is written piece by piece, so that its bar moves and Cancel works. */
const LARGEST_UNZIPPED = 8 * PIECE_BYTES;

/** A blob is a new object each time that the worker gets it, so it is known there by a number. */
const zipIds = new WeakMap<Blob, number>();
let lastZipId = 0;

export const fileStore: FileStore = {
  // The storage is another process, and most of a small file's time is spent waiting for it.
  concurrency: 32,

  warmUp: () => void onDisk('start').catch(() => undefined),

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

  async unzip(path, { blob }, member) {
    if (!blob || !member.isStored || member.size > LARGEST_UNZIPPED) return false;
    if (!zipIds.has(blob)) zipIds.set(blob, ++lastZipId);
    return onDisk('unzip', path, zipIds.get(blob)!, blob, member);
  },

  read: (path) => onDisk('read', path),

  async open(path) {
    const size = await onDisk('open', path);
    if (size === null) return null;
    return {
      size,
      readRange: (start, end) => onDisk('readRange', path, start, end),
      readSummed: (start, end, before) => onDisk('readSummed', path, start, end, before),
    };
  },

  size: (path) => onDisk('size', path),

  remove: (path) => onDisk('remove', path),

  async freeBytes() {
    const { quota = Infinity, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },

  async link(path) {
    const uri = URL.createObjectURL(await onDisk('fileAt', path));
    return { uri, release: () => URL.revokeObjectURL(uri) };
  },
};
