import type { StoredPath } from '@/domain/records';
import { MAX_PDF_BYTES, MAX_PDF_PAGES } from '@/domain/records/size-limits';
import { countOf } from '@/domain/records/wording';
import { Refusal } from '@/lib/failures';
import { stopIfCancelled, type Watch } from '@/lib/watch-job';
import type { FileStore, PickedFile } from '@/platform/files/types';
import type { OpenPdf } from '@/platform/pdf-pages/types';
import type { PictureSource } from '@/platform/pictures/types';

import { kindOfFile } from './file-kind';
import { inspectImage } from '../pictures/inspect-image';

export type DrawingOrigin = PictureSource | 'pdf';

/** A picked file that has passed the first checks. */
export interface DrawingSource {
  file: PickedFile;
  /** Null for a picture. */
  pdf: OpenPdf | null;
}

export type PdfOpener = (file: PickedFile, watch: Watch) => Promise<OpenPdf>;

const SPLIT_IT = 'Save the pages that you need as a smaller PDF, and import that.';

async function openWithinLimits(
  openPdf: PdfOpener,
  file: PickedFile,
  signal?: AbortSignal,
): Promise<OpenPdf> {
  if (file.size > MAX_PDF_BYTES) {
    throw new Refusal(`This PDF is over ${MAX_PDF_BYTES / 2 ** 20} MB. ${SPLIT_IT}`);
  }
  const pdf = await openPdf(file, { signal });
  if (pdf.pageCount <= MAX_PDF_PAGES) return pdf;
  pdf.close();
  throw new Refusal(`This PDF has more than ${countOf(MAX_PDF_PAGES, 'page')}. ${SPLIT_IT}`);
}

export function closeSource({ file, pdf }: DrawingSource): void {
  pdf?.close();
  // If this fails, the system clears its cache folder eventually.
  file.release().catch(() => undefined);
}

/** Refuses a file that is over a limit or cannot be read, and then releases it. */
export async function openSource(
  openPdf: PdfOpener,
  origin: DrawingOrigin,
  file: PickedFile,
  signal?: AbortSignal,
): Promise<DrawingSource> {
  try {
    if (origin === 'pdf') return { file, pdf: await openWithinLimits(openPdf, file, signal) };
    await inspectImage(file);
    stopIfCancelled(signal);
    return { file, pdf: null };
  } catch (error) {
    closeSource({ file, pdf: null });
    throw error;
  }
}

/** `openSource` for a file that may be a PDF or a picture. */
export const openFile = async (
  openPdf: PdfOpener,
  file: PickedFile,
  signal?: AbortSignal,
): Promise<DrawingSource> =>
  openSource(openPdf, (await kindOfFile(file)) === 'picture' ? 'library' : 'pdf', file, signal);

/** A file that was copied into the store, as though it had been picked again. */
export async function reopenSource(
  files: FileStore,
  openPdf: PdfOpener,
  path: StoredPath,
  name: string,
): Promise<DrawingSource> {
  const bytes = await files.open(path);
  if (!bytes) throw new Refusal('This file is no longer on this device.');
  const { uri, release } = await files.link(path);
  return openFile(openPdf, { ...bytes, name, uri, release: async () => release() });
}
