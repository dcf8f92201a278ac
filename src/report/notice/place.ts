import { pinPlace } from '@/domain/pins/pin-arrangement';
import type { Weld } from '@/domain/records';
import { grown, pointOn, type Box, type Point, type Size } from '@/lib/plane';

import type { Composition } from '../composition';
import { COLOR, RULE } from '../house-style';
import { sizeToFit } from '../layout/paper';
import { gap, paragraph, type Strip } from '../layout/strips';
import { ringStamp } from '../maps/close-up';
import { sheetBehind } from '../maps/detail-view';
import { loadSheet, type Sheet } from '../maps/sheet';
import type { Canvas } from '../pdf/canvas';

/** Of the sheet's natural size, at which its lettering can still be read. */
const SCALE = 0.7;
/** A small sheet is enlarged until the close-up shows at most this much of its width. */
const MOST_SHOWN = 0.4;
const KEY_SHARE = 0.17;

/** A weld's close-up with its caption, at any size. */
export type Place = (size: Size) => Strip[];

/** The sheet's outline in the corner away from the weld, with a dot on its place. */
function drawKeyPlan(canvas: Canvas, window: Box, sheet: Box, place: Point): void {
  const size = sizeToFit(sheet, {
    width: window.width * KEY_SHARE,
    height: window.height * KEY_SHARE,
  });
  const isWeldLeft = pointOn(sheet, place).x <= window.x + window.width / 2 + 1;
  const x = isWeldLeft ? window.x + window.width - size.width : window.x;
  const key = { ...size, x, y: window.y + window.height - size.height };
  canvas.rectangle(key, { fill: COLOR.ground, pen: RULE.plain });
  canvas.pill(grown({ ...pointOn(key, place), width: 0, height: 0 }, 1.8), { fill: COLOR.accent });
}

/** Returns a function that gives a weld's close-up, or null where it has no pin or its sheet is lost. */
export function placesIn(composition: Composition): (weld: Weld) => Promise<Place | null> {
  const { file, type, names } = composition;
  const sheets = new Map<string, Sheet>();
  return async (weld) => {
    const [drawing, place] = [composition.drawing(weld.drawingId), pinPlace(weld)];
    if (!drawing || !place) return null;
    const loaded = sheets.get(drawing.id) ?? (await loadSheet(composition, drawing));
    sheets.set(drawing.id, loaded);
    const { object, natural, widest } = loaded;
    if (!object) return null;
    return (size) => {
      const width = Math.min(widest, Math.max(SCALE * natural.width, size.width / MOST_SHOWN));
      const shown = { width, height: (width * natural.height) / natural.width };
      const draw: Strip['draw'] = (canvas, x, y) => {
        const window = { x, y, ...size };
        const sheet = sheetBehind(window, shown, place, size.height / 4);
        const centre = pointOn(sheet, place);
        canvas.excerpt(object, sheet, window);
        drawKeyPlan(canvas, window, sheet, place);
        canvas.stamp(ringStamp(file), centre.x, centre.y, 1.5);
        canvas.rectangle(window, { pen: RULE.plain });
      };
      const caption = `${weld.code} on ${names.drawing(drawing.id)}. Inset: place on sheet`;
      return [
        { height: size.height, draw },
        gap(2),
        ...paragraph(caption, type.caption, size.width),
        gap(5),
      ];
    };
  };
}
