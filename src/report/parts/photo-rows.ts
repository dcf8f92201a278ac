import type { Photo } from '@/domain/records';

import type { Composition } from '../composition';
import { INSET, RULE } from '../house-style';
import { sizeToFit } from '../layout/paper';
import type { Row } from '../layout/rows';
import { gap, paragraph, type Strip } from '../layout/strips';
import { drawLostPicture } from './lost-picture';
import { groupsOf } from './tally';
import { instantInFull } from './wording';

const GUTTER = 8;

/** Three to a row, or four where that fills the rows better. */
export const photoGroups = (photos: readonly Photo[]): Photo[][] =>
  groupsOf(photos, Math.ceil(photos.length / 4) < Math.ceil(photos.length / 3) ? 4 : 3);

/** One row of photos, uncropped, with their captions. Each photo's file is written on the way. */
export async function photoRow(
  { type, width, picture }: Composition,
  photos: readonly Photo[],
  perRow: number,
): Promise<Row> {
  const step = (width - 2 * INSET + GUTTER) / perRow;
  const room = step - GUTTER;
  const shown = await Promise.all(
    photos.map(async (photo) => {
      const loaded = await picture(photo.path);
      const size = sizeToFit(loaded ?? { width: 4, height: 3 }, { width: room, height: room });
      return { photo, loaded, size };
    }),
  );
  const height = Math.max(...shown.map(({ size }) => size.height));
  const cells = shown.map(({ photo, loaded, size }, column) => {
    const frame: Strip = {
      height,
      draw(canvas, x, top) {
        // On the captions, which then share one line.
        const box = { x, y: top + height - size.height, ...size };
        if (!loaded) return drawLostPicture(canvas, box, 'Photo', type);
        canvas.picture(loaded.object, box);
        canvas.rectangle(box, { pen: RULE.hair });
      },
    };
    const strips = [
      frame,
      gap(2),
      ...paragraph(photo.caption, type.caption, room),
      ...paragraph(photo.takenAt && instantInFull(photo.takenAt), type.footer, room),
      gap(6),
    ];
    return { x: INSET + column * step, strips };
  });
  return { cells };
}
