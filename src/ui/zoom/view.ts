import {
  centreOf,
  fitInside,
  fractionAt,
  grown,
  overlap,
  pointOn,
  type Box,
  type Point,
  type Size,
} from '@/lib/plane';

const FIT_MARGIN = 12;
const LEAST_TOP_ZOOM = 12;
/** How large one pixel of the drawing may be shown, in dp. */
const LARGEST_PIXEL = 3;

/**
 * What the map shows: the fraction of the sheet under the crosshair, and a zoom where 1 fits the sheet.
 * It holds no screen measure, so it means the same after a rotation.
 */
export interface MapView extends Point {
  zoom: number;
}

/** The map's window, and the sheet as it lies there when it fits: centred on the crosshair. */
export interface Viewport {
  frame: Box;
  fitted: Box;
  topZoom: number;
}

export const WHOLE_VIEW: MapView = { x: 0.5, y: 0.5, zoom: 1 };

/** `corner` is what buttons cover at the window's bottom right. The fitted sheet stays clear of it. */
export function viewportFor({ width, height }: Size, pixels: Size, corner?: Size): Viewport {
  const frame = { x: 0, y: 0, width, height };
  const room = grown(frame, -Math.min(FIT_MARGIN, width / 4, height / 4));
  const centred = fitInside(room, pixels);
  const covered = corner && { ...corner, x: width - corner.width, y: height - corner.height };
  // Avoids the buttons only if that leaves the sheet at least half of the window's height.
  const makesWay = covered && overlap(centred, covered) && covered.y > height / 2;
  const fitted = makesWay ? fitInside({ ...room, height: covered.y - room.y }, pixels) : centred;
  const topZoom = Math.max(LEAST_TOP_ZOOM, (LARGEST_PIXEL * pixels.width) / fitted.width);
  return { frame, fitted, topZoom };
}

/** Where the sheet lies in the map's window. */
export function sheetBox({ fitted }: Viewport, view: MapView): Box {
  'worklet';
  const width = fitted.width * view.zoom;
  const height = fitted.height * view.zoom;
  const middle = centreOf(fitted);
  return { x: middle.x - view.x * width, y: middle.y - view.y * height, width, height };
}

/** Some of the sheet always stays in the middle, and any of it can get there, under the crosshair. */
export function panned(viewport: Viewport, view: MapView, by: Point): MapView {
  'worklet';
  const middle = centreOf(viewport.fitted);
  const { x, y } = fractionAt(sheetBox(viewport, view), { x: middle.x - by.x, y: middle.y - by.y });
  return { x, y, zoom: view.zoom };
}

/** What is under `focus` stays there. */
export function zoomed(viewport: Viewport, view: MapView, factor: number, focus: Point): MapView {
  'worklet';
  const zoom = Math.min(viewport.topZoom, Math.max(1, view.zoom * factor));
  const middle = centreOf(viewport.fitted);
  const shrink = 1 - zoom / view.zoom;
  const by = { x: (focus.x - middle.x) * shrink, y: (focus.y - middle.y) * shrink };
  return panned(viewport, { x: view.x, y: view.y, zoom }, by);
}

/** Room around a pin for its balloon and its nearest neighbours. */
const SURROUNDINGS = 176;

/**
 * The least pan that brings the sheet around `place` into `room`, or the whole sheet if it fits there.
 * Null if it is there already.
 */
export function revealing(
  viewport: Viewport,
  view: MapView,
  place: Point,
  room: Box,
): MapView | null {
  const sheet = sheetBox(viewport, view);
  const point = pointOn(sheet, place);
  function shift(axis: 'x' | 'y', length: 'width' | 'height'): number {
    const reach =
      sheet[length] <= room[length] ? Infinity : Math.min(SURROUNDINGS, room[length]) / 2;
    const start = Math.max(sheet[axis], point[axis] - reach);
    const end = Math.min(sheet[axis] + sheet[length], point[axis] + reach);
    return Math.round(
      Math.max(0, room[axis] - start) + Math.min(0, room[axis] + room[length] - end),
    );
  }
  const by = { x: shift('x', 'width'), y: shift('y', 'height') };
  // Leaves no empty space above a sheet whose bottom is covered.
  if (room.height < Math.min(viewport.frame.height, sheet.height))
    by.y = Math.min(by.y, Math.round(-sheet.y));
  if (by.x === 0 && by.y === 0) return null;
  // Not `panned`, which keeps some of the sheet in the window's middle: a card may cover that.
  return { ...view, x: view.x - by.x / sheet.width, y: view.y - by.y / sheet.height };
}
