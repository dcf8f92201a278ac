import { discardStaged, stageNamedStream, stageStream } from '@/data/files/staged-files';
import { getProject } from '@/data/queries/projects/projects';
import { existing } from '@/data/sql/existing';
import type { Store } from '@/data/store';
import {
  nameFromFile,
  type AttachmentFile,
  type AttachmentPage,
} from '@/domain/attachments/attachment';
import { fileNameFor } from '@/domain/projects/file-name';
import type { Id, StoredPath } from '@/domain/records';
import { describeFailure, Refusal } from '@/lib/failures';
import { eachPiece, type ByteSource } from '@/lib/pieces';
import { stopIfCancelled, type Watch } from '@/lib/watch-job';
import type { OpenPdf } from '@/platform/pdf-pages/types';
import type { Pictures } from '@/platform/pictures/types';

import { findSameFile } from './same-file';
import type { DrawingSource } from '../drawings/drawing-source';
import { shrinkPicture } from '../pictures/shrink-picture';
import { stagingTogether, type Track } from '../staging-together';

/** About 235 dpi on US Letter, which keeps a certificate's small print. */
const LONGEST_SIDE = 2600;
const AS_PICTURE = {
  within: { width: LONGEST_SIDE, height: LONGEST_SIDE },
  format: 'jpeg',
} as const;
const AS_PROOF = { within: { width: 320, height: 320 }, format: 'jpeg' } as const;

/** As a PDF of its own, or as a picture where that copy would not look like the page. */
async function stagePage(
  store: Store,
  pdf: OpenPdf,
  pageNumber: number,
  signal?: AbortSignal,
): Promise<StoredPath> {
  // Only a render refuses a page that cannot be drawn whole.
  await pdf.picture({ ...AS_PROOF, pageNumber }, { signal });
  let hasCopy = false;
  const path = await stageStream(store, 'attachments', 'pdf', async (write) => {
    hasCopy = await pdf.extract(pageNumber, { write, signal });
  });
  if (hasCopy) return path;
  await discardStaged(store, [path]);
  return stageStream(store, 'attachments', 'jpg', async (write) => {
    await pdf.render({ ...AS_PICTURE, pageNumber }, { write, signal });
  });
}

async function stagePages(
  store: Store,
  pdf: OpenPdf,
  track: Track,
  { signal, onProgress }: Watch,
): Promise<AttachmentPage[]> {
  const pages: AttachmentPage[] = [];
  for (const size of await pdf.measure(1, pdf.pageCount)) {
    const pageNumber = pages.length + 1;
    const path = await track(stagePage(store, pdf, pageNumber, signal)).catch((error: unknown) => {
      throw new Refusal(`Nothing was attached. Page ${pageNumber}: ${describeFailure(error)}`);
    });
    pages.push({ path, ...size });
    onProgress?.(pageNumber / pdf.pageCount);
  }
  return pages;
}

interface Options extends Watch {
  name?: string;
  /** The files that it may turn out to be. */
  known: readonly AttachmentFile[];
}

/**
 * Stages a picked file with each of its pages, so that a fault shows now and not on the day of the
 * package. A known file is returned as it is, and nothing is written.
 */
export async function stageAttachment(
  store: Store,
  pictures: Pictures,
  projectId: Id,
  { file, pdf }: DrawingSource,
  { name = nameFromFile(file.name), known, ...watch }: Options,
): Promise<AttachmentFile> {
  const project = await store.read((db) => getProject(db, projectId));
  const fileName = fileNameFor(existing(project, 'project'), [name], pdf ? 'pdf' : 'jpg');

  async function keep(
    bytes: ByteSource,
    pagesOf: (path: StoredPath, track: Track) => Promise<AttachmentPage[]>,
  ): Promise<AttachmentFile> {
    const same = await findSameFile(store.files, known, bytes, watch.signal);
    if (same) return same;
    return stagingTogether(store, watch.signal, async (track) => {
      const path = await track(
        stageNamedStream(store, 'attachments', fileName, (write) =>
          eachPiece(bytes, (piece) => {
            stopIfCancelled(watch.signal);
            return write(piece);
          }),
        ),
      );
      return { name, path, byteCount: bytes.size, pages: await pagesOf(path, track) };
    });
  }

  if (pdf) return keep(file, (_, track) => stagePages(store, pdf, track, watch));
  const sizes = [{ longestSide: LONGEST_SIDE, quality: 0.8 }] as const;
  const [{ bytes, widthPx, heightPx }] = (await shrinkPicture(pictures, file, sizes)).copies;
  return keep(
    { size: bytes.length, readRange: async (start, end) => bytes.slice(start, end) },
    async (path) => [{ path, width: widthPx, height: heightPx }],
  );
}
