import type { Box, Point, Size } from '@/lib/plane';

import { CAP_HEIGHT, pinTextWidth } from './pin-text';

/** A pin's measures at scale 1, which is its size on screen in dp. */
export const PIN = {
  fontSize: 14,
  circle: 36,
  pillHeight: 28,
  mark: 10,
  dotRadius: 4,
  /** The dark line around balloon and dot, and the leader's own width. */
  outline: 1.5,
  /** The white line outside the dark one. */
  halo: 1.5,
} as const;

const WIDEST_IN_CIRCLE = 26;
const TEXT_LIFT_IN_CIRCLE = 3.5;
const MARK_DROP_IN_CIRCLE = 3.5;
const PILL_PADDING = 8;
const MARK_GAP = 3;

/** Positions count from the balloon's top left. Its corner radius is half its height. */
export interface BalloonShape extends Size {
  /** The middle of the text's baseline. */
  textAt: Point;
  /** Where the status mark's own square is drawn. */
  mark: Box;
}

/** A circle with the mark under the text, or for longer text a pill with the mark before it. */
export function balloonShape(
  text: string,
  scale = 1,
  textWidth = pinTextWidth(text, PIN.fontSize),
): BalloonShape {
  const isCircle = textWidth <= WIDEST_IN_CIRCLE;
  const textStart = PILL_PADDING + PIN.mark + MARK_GAP;
  const width = isCircle ? PIN.circle : textStart + textWidth + PILL_PADDING + 1;
  const height = isCircle ? PIN.circle : PIN.pillHeight;
  const baseline = (height + PIN.fontSize * CAP_HEIGHT) / 2;
  const scaled = (x: number, y: number): Point => ({ x: x * scale, y: y * scale });
  const markAt = isCircle
    ? scaled((width - PIN.mark) / 2, height / 2 + MARK_DROP_IN_CIRCLE)
    : scaled(PILL_PADDING, (height - PIN.mark) / 2);
  return {
    width: width * scale,
    height: height * scale,
    textAt: isCircle
      ? scaled(width / 2, baseline - TEXT_LIFT_IN_CIRCLE)
      : scaled(textStart + textWidth / 2, baseline),
    mark: { ...markAt, width: PIN.mark * scale, height: PIN.mark * scale },
  };
}

/** The point of a balloon's middle line, between its round ends, that is nearest to `point`. */
function nearestOnSpine(balloon: Box, point: Point): Point {
  'worklet';
  const radius = balloon.height / 2;
  const x = Math.min(balloon.x + balloon.width - radius, Math.max(balloon.x + radius, point.x));
  return { x, y: balloon.y + radius };
}

/** From `point` to the balloon's outline; negative inside it. */
export function gapTo(balloon: Box, point: Point): number {
  'worklet';
  const near = nearestOnSpine(balloon, point);
  return Math.hypot(point.x - near.x, point.y - near.y) - balloon.height / 2;
}

/** Where a leader from `dot` meets the balloon's outline. */
export function leaderEnd(balloon: Box, dot: Point): Point {
  'worklet';
  const near = nearestOnSpine(balloon, dot);
  const gap = gapTo(balloon, dot);
  const share = gap > 0 ? gap / (gap + balloon.height / 2) : 0;
  return { x: dot.x + (near.x - dot.x) * share, y: dot.y + (near.y - dot.y) * share };
}
