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
const PAGE_STEPS = { thumbnail: 10, picture: 40, read: 40, copy: 10 };

/** Without the image, the size is the thumbnail's. */
export type SheetPictures = Pick<Sheet, 'thumbnailPath' | 'widthPx' | 'heightPx'> &
  Partial<Pick<Sheet, 'imagePath'>>;

interface SheetWatch extends Watch {
  /** A page's pictures as each is staged, so that a preview need not wait for the rest. */
  onPictures?: (pictures: SheetPictures) => void;
}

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
  { signal, onProgress, onPictures }: SheetWatch,
): Promise<Sheet> {
  // The PDF engine yields and handles Cancel itself, so the steps only report progress.
  const steps = stepsOf(async (fraction = 0) => onProgress?.(fraction), PAGE_STEPS);
  let size = square(0);
  let hasCopy = false;
  const thumbnailPath = await track(
    stageStream(store, 'drawings', 'jpg', async (write) => {
      const view = { pageNumber, within: square(THUMBNAIL_SIDE) };
      size = await pdf.render({ ...view, format: 'jpeg' }, { write, signal });
    }),
  );
  onPictures?.({ thumbnailPath, widthPx: size.width, heightPx: size.height });
  await steps.thumbnail(1);
  const imagePath = await track(
    stageStream(store, 'drawings', 'png', async (write) => {
      const view = { pageNumber, within: square(LONGEST_SIDE), maxScale: PIXELS_PER_POINT };
      size = await pdf.render({ ...view, format: 'png' }, { write, signal });
    }),
  );
  const pictures = { imagePath, thumbnailPath, widthPx: size.width, heightPx: size.height };
  onPictures?.(pictures);
  await steps.picture(1);
  const pdfPath = await track(
    stageStream(store, 'drawings', 'pdf', async (write) => {
      hasCopy = await pdf.extract(pageNumber, { write, signal, onProgress: steps.read });
    }),
  );
  if (!hasCopy) await discardStaged(store, [pdfPath]);
  return {
    ...pictures,
    pdfPath: hasCopy ? pdfPath : null,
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
  watch: SheetWatch = {},
): Promise<Sheet> {
  return stagingTogether(store, watch.signal, (track) =>
    pdf
      ? sheetOfPage(store, pdf, pageNumber, track, watch)
      : sheetOfPicture(store, pictures, file, track),
  );
}
