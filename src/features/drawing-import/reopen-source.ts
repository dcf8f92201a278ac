import { storedSource } from '@/app-kit/files/stored-source';
import type { StoredPath } from '@/domain/records';
import type { DrawingSource } from '@/jobs/drawings/drawing-source';
import type { FileStore } from '@/platform/files/types';
import { openPdf } from '@/platform/pdf-pages';
import type { OpenPdf } from '@/platform/pdf-pages/types';

/** A PDF that a draft kept, as though it had been picked again. */
export async function reopenSource(
  files: FileStore,
  path: StoredPath,
  name: string,
): Promise<DrawingSource & { pdf: OpenPdf }> {
  const bytes = await storedSource(files, path);
  const pdf = await openPdf(bytes);
  const { uri, release } = await files.link(path);
  return { file: { ...bytes, name, uri, release: async () => release() }, pdf };
}
