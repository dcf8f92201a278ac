// What the page may ask of the worker.
import type { StoredPath } from '@/domain/records';
import { readSummed } from '@/lib/crc32';
import type { ByteSource, SummedPiece } from '@/lib/pieces';
import { readInBlocks } from '@/lib/read-in-blocks';
import { copyStored, type Listed } from '@/lib/stored-member';

import { fileAt, nullIfMissing, remove, write } from './browser-disk';
import { sourceOf } from './browser-file';

const ZIP_KEPT_MS = 2000;

/** Each until its first read, since finding a photo takes half as long as reading it. */
const opened = new Map<StoredPath, File>();

/** The blocks of the zips being unpacked, by the page's number for each. */
const zips = new Map<number, ByteSource>();

async function open(path: StoredPath): Promise<number | null> {
  const file = await fileAt(path).catch(nullIfMissing);
  if (file) opened.set(path, file);
  return file && file.size;
}

async function openedSource(path: StoredPath): Promise<ByteSource> {
  const file = opened.get(path) ?? (await fileAt(path));
  opened.delete(path);
  return sourceOf(file);
}

async function unzip(path: StoredPath, zipId: number, zip: Blob, member: Listed): Promise<boolean> {
  if (!zips.has(zipId)) {
    zips.set(zipId, readInBlocks(sourceOf(zip)));
    setTimeout(() => zips.delete(zipId), ZIP_KEPT_MS);
  }
  let at = 0;
  try {
    await copyStored(zips.get(zipId)!, member, async (piece) => {
      await write(path, at, piece, false);
      at += piece.length;
    });
    await write(path, at, new Uint8Array(), true);
    return true;
  } catch {
    await remove(path);
    return false;
  }
}

export const diskJobs = {
  start: (): void => undefined,
  write,
  unzip,
  remove,
  fileAt,
  open,
  size: (path: StoredPath): Promise<number | null> =>
    fileAt(path).then(({ size }) => size, nullIfMissing),
  read: async (path: StoredPath): Promise<Uint8Array> =>
    new Uint8Array(await (await fileAt(path)).arrayBuffer()),
  readRange: async (path: StoredPath, start: number, end: number): Promise<Uint8Array> =>
    (await openedSource(path)).readRange(start, end),
  readSummed: async (
    path: StoredPath,
    start: number,
    end: number,
    before: number,
  ): Promise<SummedPiece> => readSummed(await openedSource(path), start, end, before),
};

export type DiskJobs = typeof diskJobs;
