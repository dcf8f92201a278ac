import { centreOf, fitInside, fractionAt, grown, type Box, type Point, type Size } from './plane';

const FIT_MARGIN = 12;
const LEAST_TOP_ZOOM = 12;
/** How large one pixel of the drawing may be shown, in dp. */
const LARGEST_PIXEL = 3;

/**
 * What the map shows: the fraction of the sheet at its middle, and a zoom where 1 fits the sheet.
 * It holds no screen measure, so it means the same after a rotation.
 */
export interface MapView extends Point {
  zoom: number;
}

/** The map's window, and the sheet as it lies there when it fits. */
export interface Stage {
  frame: Box;
  fitted: Box;
  topZoom: number;
}

export const WHOLE_VIEW: MapView = { x: 0.5, y: 0.5, zoom: 1 };

export function stageFor({ width, height }: Size, pixels: Size): Stage {
  const frame = { x: 0, y: 0, width, height };
  const fitted = fitInside(grown(frame, -Math.min(FIT_MARGIN, width / 4, height / 4)), pixels);
  const topZoom = Math.max(LEAST_TOP_ZOOM, (LARGEST_PIXEL * pixels.width) / fitted.width);
  return { frame, fitted, topZoom };
}

/** Where the sheet lies in the map's window. */
export function sheetBox({ frame, fitted }: Stage, view: MapView): Box {
  'worklet';
  const width = fitted.width * view.zoom;
  const height = fitted.height * view.zoom;
  const x = frame.width / 2 - view.x * width;
  return { x, y: frame.height / 2 - view.y * height, width, height };
}

/** Some of the sheet always stays in the middle, and any of it can get there, under the crosshair. */
export function panned(stage: Stage, view: MapView, by: Point): MapView {
  'worklet';
  const middle = centreOf(stage.frame);
  const { x, y } = fractionAt(sheetBox(stage, view), { x: middle.x - by.x, y: middle.y - by.y });
  return { x, y, zoom: view.zoom };
}

/** What is under `focus` stays there. */
export function zoomed(stage: Stage, view: MapView, factor: number, focus: Point): MapView {
  'worklet';
  const zoom = Math.min(stage.topZoom, Math.max(1, view.zoom * factor));
  const middle = centreOf(stage.frame);
  const shrink = 1 - zoom / view.zoom;
  const by = { x: (focus.x - middle.x) * shrink, y: (focus.y - middle.y) * shrink };
  return panned(stage, { x: view.x, y: view.y, zoom }, by);
}
