import type { Photo } from '@/domain/records';
import type { ReportChoices } from '@/domain/reports/report';
import { printedFile } from '@/domain/reports/report-lines';
import { instantInFull } from '@/lib/dates';
import type { Size } from '@/lib/plane';

import type { Composition } from '../composition';
import { INSET, RULE } from '../house-style';
import { drawLostPicture } from './lost-picture';
import { drawMarkup } from './photo-markup';
import { groupsOf } from '../layout/groups';
import { sizeToFit } from '../layout/paper';
import { rowHeight, type Row } from '../layout/rows';
import { gap, heightOf, paragraph, type Strip } from '../layout/strips';
import type { Picture } from '../pdf/pictures';

type Heights = readonly [lowest: number, tallest: number];

const GUTTER = 6;
const TEXT_GUTTER = 12;
const [NARROWEST_TEXT, TALLEST_TEXT] = [200, 260];
/** The least and the greatest height of a row's photos, by the most that share it. */
const HEIGHTS = { 1: [190, 300], 2: [120, 190], 4: [80, 132] } as const;
/** For the photos of an open item, at most two to a row. */
export const LARGE: Heights = [160, 230];
/** A sliver of a photo still leaves room for its caption, and a panorama for its neighbours. */
const [NARROWEST, WIDEST] = [0.75, 1.8];
const LOST_SHAPE: Size = { width: 4, height: 3 };

/** Groups photos into rows. Where four are allowed, it uses three unless four saves a row. */
export const photoGroups = (photos: readonly Photo[], { photosPerRow }: ReportChoices): Photo[][] =>
  groupsOf(
    photos,
    photosPerRow === 4 && Math.ceil(photos.length / 4) === Math.ceil(photos.length / 3)
      ? 3
      : photosPerRow,
  );

interface Shown {
  photo: Photo;
  loaded: Picture | null;
  shape: Size;
  aspect: number;
}

/** A row for the room that is left on the page. It is taller than that if it cannot fit. */
export type PhotoRow = (room: number) => Row;

async function show(composition: Composition, photo: Photo): Promise<Shown> {
  const loaded = await composition.picture(printedFile(photo, composition.snapshot.choices));
  const shape = loaded ?? LOST_SHAPE;
  const aspect = Math.min(WIDEST, Math.max(NARROWEST, shape.width / shape.height));
  return { photo, loaded, shape, aspect };
}

/** Photos at one height, uncropped, with their captions. Their files are written on the way. */
export async function photoRow(
  composition: Composition,
  photos: readonly Photo[],
  [lowest, tallest]: Heights = HEIGHTS[composition.snapshot.choices.photosPerRow],
): Promise<PhotoRow> {
  const shown = await Promise.all(photos.map((photo) => show(composition, photo)));
  const across = composition.width - 2 * INSET - GUTTER * (shown.length - 1);
  const height = Math.min(tallest, across / shown.reduce((sum, { aspect }) => sum + aspect, 0));
  return shrinkable((smaller) => rowAt(composition, shown, smaller), [lowest, height]);
}

/** One large photo with text to its right. Null where there is no text, or too much to stand there. */
export async function photoBesideText(
  composition: Composition,
  photo: Photo,
  textIn: (width: number) => Strip[],
): Promise<PhotoRow | null> {
  const shown = await show(composition, photo);
  const across = composition.width - 2 * INSET - TEXT_GUTTER;
  const [lowest, tallest] = LARGE;
  const height = Math.min(tallest, (across - NARROWEST_TEXT) / shown.aspect);
  const strips = textIn(across - shown.aspect * height);
  if (strips.length === 0 || heightOf(strips) > TALLEST_TEXT) return null;
  return shrinkable(
    (smaller) => ({
      cells: [
        ...rowAt(composition, [shown], smaller).cells,
        { x: INSET + shown.aspect * smaller + TEXT_GUTTER, strips: [...strips, gap(5)] },
      ],
    }),
    [lowest, height],
  );
}

function shrinkable(rowOf: (height: number) => Row, [lowest, height]: Heights): PhotoRow {
  const full = rowOf(height);
  return (room) => {
    let [row, smaller] = [full, height];
    // Shrinks the photos a little to keep them on their entry's page. Captions may wrap again.
    while (rowHeight(row) > room) {
      smaller -= rowHeight(row) - room + 1;
      if (smaller < lowest) return full;
      row = rowOf(smaller);
    }
    return row;
  };
}

function rowAt({ type }: Composition, shown: readonly Shown[], height: number): Row {
  let edge = INSET;
  const cells = shown.map(({ photo, loaded, shape, aspect }) => {
    const room = aspect * height;
    const size = sizeToFit(shape, { width: room, height });
    const frame: Strip = {
      height,
      draw(canvas, x, top) {
        const box = { x, y: top + height - size.height, ...size };
        if (!loaded) return drawLostPicture(canvas, box, 'Photo', type);
        canvas.picture(loaded.object, box);
        drawMarkup(canvas, photo.markup, box);
        canvas.rectangle(box, { pen: RULE.hair });
      },
    };
    const strips = [
      frame,
      gap(2),
      ...paragraph(photo.caption, type.caption, room),
      ...paragraph(photo.takenAt && instantInFull(photo.takenAt), type.footer, room),
      gap(5),
    ];
    const x = edge;
    edge += room + GUTTER;
    return { x, strips };
  });
  return { cells };
}
