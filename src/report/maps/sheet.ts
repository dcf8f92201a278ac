import type { Size } from '@/domain/plane';
import type { Drawing } from '@/domain/records';

import type { Composition } from '../composition';
import type { Numbered } from '../pdf/pdfkit';
import { embedPage } from './vector-sheet';

/** As drawings from PDFs are stored. A photo is taken to be the same. */
const PIXELS_PER_POINT = 2;
/** Times the natural size. A picture blurs beyond this, and viewers slow down. */
const MOST_ENLARGED = { vector: 5, picture: 2 };

/** A drawing as the report stores it: once, however often it is shown. */
export interface Sheet {
  /** Null where its files are missing or damaged. */
  object: Numbered | null;
  /** In points: about the size at which its lettering was meant to be read. */
  natural: Size;
  /** The greatest width at which it is worth drawing. */
  widest: number;
}

export async function loadSheet(
  { file, read, picture }: Composition,
  { pdfPath, imagePath, widthPx: width, heightPx: height }: Drawing,
): Promise<Sheet> {
  const vector = pdfPath
    ? await read(pdfPath)
        .then((bytes) => embedPage(file.document, bytes, { width, height }))
        .catch(() => null)
    : null;
  const natural = { width: width / PIXELS_PER_POINT, height: height / PIXELS_PER_POINT };
  return {
    object: vector ?? (await picture(imagePath))?.object ?? null,
    natural,
    widest: natural.width * MOST_ENLARGED[vector ? 'vector' : 'picture'],
  };
}
