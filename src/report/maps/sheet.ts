import type { Drawing, StoredPath } from '@/domain/records';
import type { Size } from '@/lib/plane';

import type { Composition } from '../composition';
import type { Numbered } from '../pdf/pdfkit';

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

/** Null where the stored page is lost or damaged. */
async function vectorOf(
  { file, read }: Composition,
  path: StoredPath,
  pixels: Size,
): Promise<Numbered | null> {
  // Loaded lazily: the parser is a third of the report's code, and loading all at once would freeze
  // the screen.
  const { embedPage } = await import('./vector-sheet');
  return read(path)
    .then((bytes) => embedPage(file.document, bytes, pixels))
    .catch(() => null);
}

export async function loadSheet(
  composition: Composition,
  { pdfPath, imagePath, widthPx: width, heightPx: height }: Drawing,
): Promise<Sheet> {
  const vector = pdfPath ? await vectorOf(composition, pdfPath, { width, height }) : null;
  const natural = { width: width / PIXELS_PER_POINT, height: height / PIXELS_PER_POINT };
  return {
    object: vector ?? (await composition.picture(imagePath))?.object ?? null,
    natural,
    widest: natural.width * MOST_ENLARGED[vector ? 'vector' : 'picture'],
  };
}
