import { layOutPins, type Pin, type PinOptions } from '@/domain/pin-geometry';
import { pinPlace } from '@/domain/pin-arrangement';
import { balloonShape, PIN, type BalloonShape } from '@/domain/pin-shape';
import { distance, type Box, type Point } from '@/domain/plane';
import type { Weld } from '@/domain/records';
import { secondLook } from '@/domain/standing';

import { shorten, widthOf } from '../layout/lines';
import type { TextStyle } from '../pdf/canvas';

/** Gives 7.3 pt text. Balloons never shrink: where they do not fit, the drawing is enlarged. */
export const PIN_SCALE = 0.52;
export const BALLOON_TEXT_SIZE = 7.28;
/** Across the disc that shows a second result, at scale 1. */
export const SECOND_DISC = 20;

/** So that any one balloon fits across any page. */
const WIDEST_TEXT = 430;
/** The eye loses a longer leader among the drawing's own lines. */
const LONGEST_LEADER = 52;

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

function shapeOf(weld: Weld, text: string, style: TextStyle): BalloonShape {
  const textWidth = widthOf(text, { ...style, size: PIN.fontSize });
  if (!secondLook(weld)) return balloonShape(text, PIN_SCALE, textWidth);
  const shape = balloonShape(text, PIN_SCALE, Math.max(textWidth, 8) + SECOND_DISC);
  return {
    ...shape,
    textAt: { ...shape.textAt, x: shape.textAt.x - (SECOND_DISC * PIN_SCALE) / 2 },
  };
}

export function spotsOf(welds: readonly Weld[], prefix: string, strong: TextStyle): Spot[] {
  const style = { ...strong, size: BALLOON_TEXT_SIZE };
  return welds.flatMap((weld) => {
    const place = pinPlace(weld);
    if (!place) return [];
    const code = shorten(weld.code.slice(prefix.length), style, WIDEST_TEXT);
    return { weld, place, code, shape: shapeOf(weld, code, style), pinX: place.x, pinY: place.y };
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

/** A leader is as long as the user likes where they dragged the balloon. */
export const isReadable = ({ isCrowded, weld, dot, leaderEnd }: Pin<Spot>): boolean =>
  !isCrowded && (typeof weld.balloonX === 'number' || distance(dot, leaderEnd) <= LONGEST_LEADER);
