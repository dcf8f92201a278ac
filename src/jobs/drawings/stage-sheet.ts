import { discardStaged, stageFile, stageStream } from '@/data/files/staged-files';
import type { Store } from '@/data/store';
import type { Sheet, StoredPath } from '@/domain/records';
import type { Watch } from '@/lib/watch-job';
import type { PickedFile } from '@/platform/files/types';
import type { OpenPdf, Size } from '@/platform/pdf-pages/types';
import type { Pictures } from '@/platform/pictures/types';

import { shrinkPicture } from '../pictures/shrink-picture';
import { stagingTogether, type Track } from '../staging-together';
import { stepsOf } from '../steps';
import type { DrawingSource } from './drawing-source';

const PIXELS_PER_POINT = 2;
const LONGEST_SIDE = 4096;
const THUMBNAIL_SIDE = 320;
const PAGE_STEPS = { picture: 40, thumbnail: 10, read: 40, copy: 10 };

const square = (side: number): Size => ({ width: side, height: side });

async function sheetOfPicture(
  store: Store,
  pictures: Pictures,
  file: PickedFile,
  track: Track,
): Promise<Sheet> {
  const [image, thumbnail] = (
    await shrinkPicture(pictures, file, [
      // Finer than a photo, since JPEG smudges thin lines and small print.
      { longestSide: LONGEST_SIDE, quality: 0.9 },
      { longestSide: THUMBNAIL_SIDE, quality: 0.8 },
    ])
  ).copies;
  return {
    imagePath: await track(stageFile(store, 'drawings', 'jpg', image.bytes)),
    thumbnailPath: await track(stageFile(store, 'drawings', 'jpg', thumbnail.bytes)),
    pdfPath: null,
    widthPx: image.widthPx,
    heightPx: image.heightPx,
    sourceType: 'image',
    sourcePage: null,
  };
}

async function sheetOfPage(
  store: Store,
  pdf: OpenPdf,
  pageNumber: number,
  track: Track,
  { signal, onProgress }: Watch,
): Promise<Sheet> {
  // The PDF engine yields and handles Cancel itself, so the steps only report progress.
  const steps = stepsOf(async (fraction = 0) => onProgress?.(fraction), PAGE_STEPS);
  let size = square(0);
  let hasCopy = false;
  const imagePath = await track(
    stageStream(store, 'drawings', 'png', async (write) => {
      const view = { pageNumber, within: square(LONGEST_SIDE), maxScale: PIXELS_PER_POINT };
      size = await pdf.render({ ...view, format: 'png' }, { write, signal });
    }),
  );
  await steps.picture(1);
  const thumbnailPath = await track(
    stageStream(store, 'drawings', 'jpg', async (write) => {
      const view = { pageNumber, within: square(THUMBNAIL_SIDE) };
      await pdf.render({ ...view, format: 'jpeg' }, { write, signal });
    }),
  );
  await steps.thumbnail(1);
  const pdfPath = await track(
    stageStream(store, 'drawings', 'pdf', async (write) => {
      hasCopy = await pdf.extract(pageNumber, { write, signal, onProgress: steps.read });
    }),
  );
  if (!hasCopy) await discardStaged(store, [pdfPath]);
  return {
    imagePath,
    thumbnailPath,
    pdfPath: hasCopy ? pdfPath : null,
    widthPx: size.width,
    heightPx: size.height,
    sourceType: 'pdfPage',
    sourcePage: pageNumber,
  };
}

export const filesOf = ({ imagePath, thumbnailPath, pdfPath }: Sheet): StoredPath[] =>
  pdfPath ? [imagePath, thumbnailPath, pdfPath] : [imagePath, thumbnailPath];

/** Makes and stages the files of one drawing. When it fails or is cancelled, none is left. */
export function stageSheet(
  store: Store,
  pictures: Pictures,
  { file, pdf }: DrawingSource,
  pageNumber: number,
  watch: Watch = {},
): Promise<Sheet> {
  return stagingTogether(store, watch.signal, (track) =>
    pdf
      ? sheetOfPage(store, pdf, pageNumber, track, watch)
      : sheetOfPicture(store, pictures, file, track),
  );
}
