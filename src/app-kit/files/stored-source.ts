import { MISSING_FILE_CURE } from '@/domain/backup/missing-files';
import type { StoredPath } from '@/domain/records';
import { Refusal } from '@/lib/failures';
import type { FileStore } from '@/platform/files/types';
import type { ByteSource } from '@/platform/pdf-pages/types';

/** A stored file, to be read in parts. */
export async function storedSource(files: FileStore, path: StoredPath): Promise<ByteSource> {
  const source = await files.open(path);
  if (!source) throw new Refusal(`This file is not on this device. ${MISSING_FILE_CURE}`);
  return source;
}
