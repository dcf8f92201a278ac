import { pinPlace } from '@/domain/pins/pin-arrangement';
import { layOutPins, type Pin, type PinOptions } from '@/domain/pins/pin-geometry';
import { balloonShape, gapTo, PIN, type BalloonShape } from '@/domain/pins/pin-shape';
import type { Weld } from '@/domain/records';
import { contains, distance, type Box, type Point } from '@/lib/plane';

import { shorten, widthOf } from '../layout/lines';
import type { TextStyle } from '../pdf/canvas';

/** Gives 7.3 pt text. Balloons never shrink: where they do not fit, the drawing is enlarged. */
export const PIN_SCALE = 0.52;
export const BALLOON_TEXT_SIZE = 7.28;

/** So that any one balloon fits across any page. */
const WIDEST_TEXT = 430;
/** The eye loses a longer leader among the drawing's own lines. */
const LONGEST_LEADER = 52;
const LEADER_STEP = 4;

/** A pinned weld, with its balloon measured in the report's own fonts. */
export interface Spot {
  weld: Weld;
  /** A fraction of the sheet. */
  place: Point;
  /** What the balloon says. */
  code: string;
  shape: BalloonShape;
  pinX: number;
  pinY: number;
  balloonX?: number | null;
  balloonY?: number | null;
}

const shapeOf = (text: string, style: TextStyle): BalloonShape =>
  balloonShape(text, PIN_SCALE, widthOf(text, { ...style, size: PIN.fontSize }));

export function spotsOf(welds: readonly Weld[], prefix: string, strong: TextStyle): Spot[] {
  const style = { ...strong, size: BALLOON_TEXT_SIZE };
  return welds.flatMap((weld) => {
    const place = pinPlace(weld);
    if (!place) return [];
    const code = shorten(weld.code.slice(prefix.length), style, WIDEST_TEXT);
    return { weld, place, code, shape: shapeOf(code, style), pinX: place.x, pinY: place.y };
  });
}

export function placeBalloons(
  spots: readonly Spot[],
  sheet: Box,
  options: Pick<PinOptions, 'bounds' | 'obstacles'>,
): Pin<Spot>[] {
  const fixed = { scale: PIN_SCALE, prefix: '', shapeOf: ({ shape }: Spot) => shape };
  return layOutPins(spots, sheet, { ...options, ...fixed }).pins;
}

/** A leader that runs under another balloon would seem to be that one's. */
function runsUnder(
  { dot, leaderEnd, balloon: own }: Pin<Spot>,
  pins: readonly Pin<Spot>[],
): boolean {
  const length = distance(dot, leaderEnd);
  for (let along = LEADER_STEP; along < length - LEADER_STEP; along += LEADER_STEP) {
    const share = along / length;
    const x = dot.x + (leaderEnd.x - dot.x) * share;
    const point = { x, y: dot.y + (leaderEnd.y - dot.y) * share };
    const isOver = ({ balloon }: Pin<Spot>): boolean =>
      contains(balloon, point) && balloon !== own && gapTo(balloon, point) < 0;
    if (pins.some(isOver)) return true;
  }
  return false;
}

/** The pins that cannot be read at this size. A dragged balloon's leader may be of any length. */
export const unreadable = (pins: readonly Pin<Spot>[]): Pin<Spot>[] =>
  pins.filter(
    (pin) =>
      pin.isCrowded ||
      (!isDragged(pin) && distance(pin.dot, pin.leaderEnd) > LONGEST_LEADER) ||
      runsUnder(pin, pins),
  );

export const isDragged = ({ weld }: Pin<Spot>): boolean => typeof weld.balloonX === 'number';
