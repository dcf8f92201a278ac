import { fractionAt, type Box, type Size } from '@/lib/plane';
import { sheetBox, type MapView, type Viewport } from '@/ui/zoom/view';

/** Until its pixels are shown larger than this, the stored picture is as sharp as the screen. */
const SHARP_ENOUGH = 1.1;
const LONGEST_SIDE = 4096;

export interface Detail {
  /** Fractions of the sheet. */
  region: Box;
  pixels: Size;
}

/** The part of the sheet in view, and the screen's pixels for it. Null where the picture will do. */
export function detailInView(
  viewport: Viewport,
  view: MapView,
  pictureWidth: number,
  density: number,
): Detail | null {
  const sheet = sheetBox(viewport, view);
  if (sheet.width * density <= pictureWidth * SHARP_ENOUGH) return null;
  const from = fractionAt(sheet, viewport.frame);
  const to = fractionAt(sheet, { x: viewport.frame.width, y: viewport.frame.height });
  const region = { ...from, width: to.x - from.x, height: to.y - from.y };
  const [width, height] = [region.width * sheet.width, region.height * sheet.height];
  const scale = Math.min(density, LONGEST_SIDE / Math.max(width, height));
  return { region, pixels: { width: width * scale, height: height * scale } };
}
