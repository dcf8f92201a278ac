import { Refusal } from '@/domain/failures';
import type { StoredPath } from '@/domain/records';
import type { FileStore } from '@/platform/files/types';
import type { ByteSource } from '@/platform/pdf-pages/types';

/** A stored file, to be read in parts. */
export async function storedSource(files: FileStore, path: StoredPath): Promise<ByteSource> {
  const size = await files.size(path);
  if (size === null) throw new Refusal('This file is no longer on this device.');
  return { size, readRange: (start, end) => files.readRange(path, start, end) };
}
