import type { Weld } from '@/domain/records';
import { grown, pointOn, type Box, type Size } from '@/lib/plane';

import type { Composition } from '../composition';
import { COLOR, RULE } from '../house-style';
import { sheetBehind } from './detail-view';
import { widthOf } from '../layout/lines';
import { rowsHeight, spacer, type Row } from '../layout/rows';
import type { MapPlace } from '../map-place';
import type { Canvas } from '../pdf/canvas';
import type { PdfFile } from '../pdf/pdf-file';
import type { Numbered } from '../pdf/pdfkit';

const SIZE: Size = { width: 124, height: 58 };
const GAP = 3;
const RING = 5.5;
const LABEL_HEIGHT = 10;

/** A ring, so that the joint itself stays in view. */
export const ringStamp = (file: PdfFile): Numbered =>
  file.stamp('close-up ring', (stamp) => {
    const centre = { x: 0, y: 0, width: 0, height: 0 };
    stamp.pill(grown(centre, RING), { pen: { color: COLOR.paper, width: 3.2 } });
    stamp.pill(grown(centre, RING), { pen: { color: COLOR.accent, width: 1.6 } });
    stamp.pill(grown(centre, 1), { fill: COLOR.accent });
  });

function drawCloseUp({ file, type }: Composition, canvas: Canvas, window: Box, on: MapPlace): void {
  const sheet = sheetBehind(window, on.size, on.place, SIZE.height / 2);
  if (on.sheet) canvas.excerpt(on.sheet, sheet, window);
  const frame = file.stamp(`close-up of ${on.target}`, (stamp) => {
    const words = `${on.name}, page ${file.pageOf(on.target)}`;
    const width = widthOf(words, type.footer) + 6;
    const label = {
      x: SIZE.width - width,
      y: SIZE.height - LABEL_HEIGHT,
      width,
      height: LABEL_HEIGHT,
    };
    stamp.rectangle(label, { fill: COLOR.paper, pen: RULE.hair });
    stamp.text(words, label.x + 3, SIZE.height - 2.7, { ...type.footer, color: COLOR.accent });
    stamp.rectangle({ x: 0, y: 0, ...SIZE }, { pen: RULE.plain });
  });
  const { x, y } = pointOn(sheet, on.place);
  canvas.stamp(ringStamp(file), x, y);
  canvas.stamp(frame, window.x, window.y);
  canvas.link(window, on.target);
}

/**
 * The rows that `rowsIn` makes, with a close-up of the weld's place at their right, which leads
 * to its balloon. They have the whole width where there is nothing to show.
 */
export function withCloseUp(
  composition: Composition,
  weld: Weld,
  rowsIn: (narrowed: Composition) => Row[],
): Row[] {
  const place = composition.mapPlaces.get(weld.id);
  if (!place?.sheet) return rowsIn(composition);
  const x = composition.width - SIZE.width;
  const rows = rowsIn({ ...composition, width: x });
  const [first = spacer(0), ...rest] = rows;
  const draw = (canvas: Canvas, left: number, top: number): void => {
    const y = top - (first.padding ?? 0) + GAP;
    drawCloseUp(composition, canvas, { x: left, y, ...SIZE }, place);
  };
  const cells = [...first.cells, { x, strips: [{ height: 0, draw }] }];
  const short = SIZE.height + 2 * GAP - rowsHeight(rows);
  return [{ ...first, cells }, ...rest, ...(short > 0 ? [spacer(short)] : [])];
}
