import type { Point } from '@/lib/plane';

import { DEGREE, FAINT, inkAt, inkRun, quantile, stepFrom, turnBetween, type Ink } from './ink';

/** A straight line of ink that leaves a point. */
export interface Line {
  angle: number;
  length: number;
}

const WAYS = 480;
const WAY = (2 * Math.PI) / WAYS;
const LEAST_TURN = 20 * DEGREE;
const WIDEST_LINE = 40;

/** The lines that leave a point and are at least `least` long, longest first, measured up to `most`. */
export function linesFrom(ink: Ink, from: Point, least: number, most: number): Line[] {
  const runs = Array.from({ length: WAYS }, (_, way) => inkRun(ink, from, way * WAY, FAINT, most));
  const longEnough = runs
    .flatMap((length, way) => (length >= least ? { way, length } : []))
    .sort((a, b) => b.length - a.length);
  const lines: Line[] = [];
  for (const { way, length } of longEnough) {
    if (lines.some(({ angle }) => turnBetween(angle, way * WAY) < LEAST_TURN)) continue;
    // A fan of rays stays inside a thick line, and the line runs down the middle of the fan.
    const [before = 0, after = 0] = [-1, 1].map((side) => {
      let count = 0;
      while (count < WAYS / 8 && runs[(way + side * (count + 1) + WAYS) % WAYS]! > 0.8 * length)
        count++;
      return count;
    });
    const angle = (way + (after - before) / 2) * WAY;
    if (lines.every((line) => turnBetween(line.angle, angle) >= LEAST_TURN))
      lines.push({ angle, length });
  }
  return lines;
}

/** A cut across a line that runs at `angle`: its middle, and its width at half of its darkness. */
export function crossSection(ink: Ink, at: Point, angle: number): { middle: Point; width: number } {
  const level = Math.max(FAINT, inkAt(ink, at.x, at.y)) / 2;
  const left = inkRun(ink, at, angle - Math.PI / 2, level, WIDEST_LINE);
  const right = inkRun(ink, at, angle + Math.PI / 2, level, WIDEST_LINE);
  return { middle: stepFrom(at, angle + Math.PI / 2, (right - left) / 2), width: left + right };
}

/**
 * The width that a line would have if it were as dark as `darkness`. Blur makes a thin line wider
 * and paler, and leaves this the same.
 */
export function weightOf(ink: Ink, from: Point, { angle, length }: Line, darkness: number): number {
  const weights = [0.3, 0.4, 0.5, 0.6, 0.7, 0.8, 0.9].map((share) => {
    const { middle, width } = crossSection(ink, stepFrom(from, angle, share * length), angle);
    const centred = crossSection(ink, middle, angle).width || width;
    return (centred * inkAt(ink, middle.x, middle.y)) / darkness;
  });
  return quantile(weights, 0.4);
}

const SAMPLED_ROWS = 80;

/** The weight of the sheet's ordinary strokes: its text, dimensions and leaders. */
export function usualWeightOf(ink: Ink, darkness: number): number {
  const { width, height, values } = ink;
  const weights: number[] = [];
  for (let y = 0; y < height; y += Math.ceil(height / SAMPLED_ROWS)) {
    for (let x = 0; x < width; x++) {
      const first = x;
      while (x < width && values[y * width + x]! >= FAINT) x++;
      if (x === first) continue;
      const at = { x: (first + x) / 2, y: y + 0.5 };
      const widths = [0, 45, 90, 135].map((way) => crossSection(ink, at, way * DEGREE).width);
      weights.push((Math.min(...widths) * inkAt(ink, at.x, at.y)) / darkness);
    }
  }
  return quantile(weights, 0.4);
}
