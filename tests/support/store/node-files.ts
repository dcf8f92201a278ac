import { appendFileSync, readFileSync } from 'node:fs';
import { mkdir, open, rename, rm, stat, statfs } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pathToFileURL } from 'node:url';

import type { FileStore } from '@/platform/files/types';

/** The file store over a real folder, for tests and benchmarks. */
export function nodeFiles(root: string): FileStore {
  const at = (path: string) => join(root, path);
  const remove = async (path: string) => {
    await rm(at(`${path}.part`), { force: true });
    await rm(at(path), { force: true });
  };
  async function readRange(path: string, start: number, end: number) {
    const handle = await open(at(path));
    const bytes = new Uint8Array(end - start);
    const { bytesRead } = await handle
      .read(bytes, 0, bytes.length, start)
      .finally(() => handle.close());
    return bytes.subarray(0, bytesRead);
  }
  const files: FileStore = {
    async create(path) {
      await mkdir(dirname(at(path)), { recursive: true });
      const handle = await open(at(`${path}.part`), 'w');
      return {
        // On the calling thread, as on a phone.
        write: async (chunk) => appendFileSync(handle.fd, chunk),
        commit: () => handle.close().then(() => rename(at(`${path}.part`), at(path))),
        abandon: () => handle.close().then(() => remove(path)),
      };
    },
    async read(path) {
      // A plain Uint8Array, as on a phone: Buffer's extra methods must not be relied on.
      const { buffer, byteOffset, length } = readFileSync(at(path));
      return new Uint8Array(buffer, byteOffset, length);
    },
    async open(path) {
      const size = await files.size(path);
      if (size === null) return null;
      return { size, readRange: (start, end) => readRange(path, start, end) };
    },
    size: (path) =>
      stat(at(path)).then(
        ({ size }) => size,
        () => null,
      ),
    remove,
    freeBytes: () => statfs(dirname(root)).then(({ bavail, bsize }) => bavail * bsize),
    link: (path) =>
      stat(at(path)).then(() => ({ uri: pathToFileURL(at(path)).href, release() {} })),
  };
  return files;
}
