import type { StoredPath } from '@/domain/records';
import type { FileStore } from '@/platform/files/types';
import type { OutgoingFile } from '@/platform/sharing/types';

const fileNameOf = (path: StoredPath): string => path.slice(path.lastIndexOf('/') + 1);

/** For a file made by `stageNamedStream`, whose own name is the one to show. */
export async function outgoingFile(
  files: FileStore,
  path: StoredPath,
  mimeType: string,
): Promise<OutgoingFile> {
  return { link: await files.link(path), name: fileNameOf(path), mimeType };
}
