import type { Pin } from '@/domain/pins/pin-geometry';
import { centreOf, type Box, type Point, type Size } from '@/lib/plane';

import { placeBalloons, unreadable, type Spot } from './balloons';
import { coversTooMuch, crowdedSpots, spanOf } from './crowding';

/** Around a detail's dots, for their balloons. */
const SURROUND = 26;
/** So that the balloons of a cluster at the sheet's edge can still fan out all round. */
const BEYOND_SHEET = 70;
/** A detail that enlarges less is not worth turning to. */
const LEAST_ZOOM = 1.5;
const USUAL_ZOOM = 3;
const USUAL_OVER_NATURAL = 1.25;
/** A few touching dots do not warrant another page. */
const MOST_CROWDED = 0.15;
const MOST_ON_ONE_PLACE = 12;
/** The most dots in one place whose balloons can still fan out, where enlarging cannot part them. */
const MOST_INSEPARABLE = 16;

/** The map of a whole sheet, from which details are taken. */
export interface Overview {
  /** Where the sheet is drawn. */
  sheet: Box;
  /** Where its balloons may go, and where the details go on their own pages. */
  bounds: Box;
  /** The sheet's natural size, and the largest worth drawing, as multiples of the overview's. */
  naturalZoom: number;
  greatestZoom: number;
}

/** A sheet drawn in the box `sheet`, and seen through `window`. */
export interface View {
  window: Box;
  sheet: Box;
  pins: Pin<Spot>[];
}

/** Brings `focus`, a fraction of the sheet, as near the middle as shows little beyond the sheet. */
export function sheetBehind(window: Box, size: Size, focus: Point, beyond: number): Box {
  function start(from: number, room: number, length: number, fraction: number): number {
    if (length + 2 * beyond <= room) return from + (room - length) / 2;
    const centred = room / 2 - fraction * length;
    return from + Math.max(room - length - beyond, Math.min(beyond, centred));
  }
  const x = start(window.x, window.width, size.width, focus.x);
  return { ...size, x, y: start(window.y, window.height, size.height, focus.y) };
}

export function viewAt(spots: readonly Spot[], window: Box, size: Size): Omit<View, 'pins'> {
  const focus = centreOf(spanOf(spots, { x: 0, y: 0, width: 1, height: 1 }));
  return { window, sheet: sheetBehind(window, size, focus, BEYOND_SHEET) };
}

/** The least enlarged view in which all the spots are readable, if `window` allows one. */
export function detailView(spots: readonly Spot[], window: Box, overview: Overview): View | null {
  const isAlone = spots.length === 1;
  if (!isAlone && coversTooMuch(spots, window)) return null;
  const { sheet: whole, naturalZoom } = overview;
  const span = spanOf(spots, whole);
  const greatest = Math.max(overview.greatestZoom, USUAL_ZOOM);
  const fitting = Math.min(
    greatest,
    (window.width - 2 * SURROUND) / span.width,
    (window.height - 2 * SURROUND) / span.height,
  );
  if (fitting < LEAST_ZOOM) return null;

  for (let wanted = Math.max(USUAL_ZOOM, USUAL_OVER_NATURAL * naturalZoom); ; wanted *= 1.6) {
    const zoom = Math.min(wanted, fitting);
    const size = { width: whole.width * zoom, height: whole.height * zoom };
    const { sheet } = viewAt(spots, window, size);
    const crowded = crowdedSpots(spots, sheet, MOST_ON_ONE_PLACE).length;
    const isClosest = zoom === greatest && crowded <= MOST_INSEPARABLE;
    if (crowded <= MOST_CROWDED * spots.length || isClosest) {
      const pins = placeBalloons(spots, sheet, { bounds: window });
      if (unreadable(pins).length === 0) return { window, sheet, pins };
      // Gives up early: no zoom separates dots in one place, and a failing layout is the slowest.
      if (Math.max(span.width, span.height) * fitting < 1) return null;
    }
    if (zoom === fitting) return null;
  }
}
