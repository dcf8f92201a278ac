import { Refusal } from '@/lib/failures';
import { stopIfCancelled } from '@/lib/watch-job';
import type { StoredPath } from '@/domain/records';
import { MAX_PDF_BYTES, MAX_PDF_PAGES } from '@/domain/records/size-limits';
import { countOf } from '@/domain/records/wording';
import type { FileStore, PickedFile } from '@/platform/files/types';
import { expectPdf, openPdf } from '@/platform/pdf-pages';
import type { OpenPdf } from '@/platform/pdf-pages/types';
import type { PictureSource } from '@/platform/pictures/types';

import { pickDocument } from '@/app-kit/files/pick-document';
import { inspectImage } from '../pictures/inspect-image';
import { pickPictures } from '../pictures/pick-pictures';
import { storedSource } from '@/app-kit/files/stored-source';

export type DrawingOrigin = PictureSource | 'pdf';

/** A picked file that has passed the first checks. */
export interface DrawingSource {
  file: PickedFile;
  /** Null for a picture. */
  pdf: OpenPdf | null;
}

const SPLIT_IT = 'Save the pages that you need as a smaller PDF, and import that.';

async function openWithinLimits(file: PickedFile, signal: AbortSignal): Promise<OpenPdf> {
  if (file.size > MAX_PDF_BYTES) {
    throw new Refusal(`This PDF is over ${MAX_PDF_BYTES / 2 ** 20} MB. ${SPLIT_IT}`);
  }
  const pdf = await openPdf(file, { signal });
  if (pdf.pageCount <= MAX_PDF_PAGES) return pdf;
  pdf.close();
  throw new Refusal(`This PDF has more than ${countOf(MAX_PDF_PAGES, 'page')}. ${SPLIT_IT}`);
}

export async function pickDrawingFile(origin: DrawingOrigin): Promise<PickedFile | null> {
  if (origin !== 'pdf') return (await pickPictures(origin))[0] ?? null;
  const picking = pickDocument(['application/pdf']);
  expectPdf();
  return picking;
}

export function closeSource({ file, pdf }: DrawingSource): void {
  pdf?.close();
  // The system clears its cache folder in the end.
  file.release().catch(() => undefined);
}

export async function openSource(
  origin: DrawingOrigin,
  file: PickedFile,
  signal: AbortSignal,
): Promise<DrawingSource> {
  try {
    if (origin === 'pdf') return { file, pdf: await openWithinLimits(file, signal) };
    await inspectImage(file);
    stopIfCancelled(signal);
    return { file, pdf: null };
  } catch (error) {
    closeSource({ file, pdf: null });
    throw error;
  }
}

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
