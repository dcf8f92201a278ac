import { angleOf, DEGREE, step } from './marks';
import { boundsOf, centreOf, distance, type Point } from '../../../src/lib/plane';
import type { Dice } from '../generated/dice';

export interface Leg {
  from: Point;
  to: Point;
  angle: number;
  length: number;
}

const ROOM = { x: 120, y: 120, width: 690, height: 490 };
const WAYS = [30, 90, 150, 210, 270, 330].map((degrees) => degrees * DEGREE);

export function pointsAlong(from: Point, to: Point, spacing: number) {
  const [angle, length] = [angleOf(from, to), distance(from, to)];
  const count = Math.max(1, Math.ceil(length / spacing));
  return Array.from({ length: count + 1 }, (_, n) => step(from, angle, (length * n) / count));
}

/** A run of pipe that turns as an isometric does, and keeps clear of itself. */
export function routeOf(dice: Dice, legCount: number): Leg[] {
  for (let attempt = 0; attempt < 5000; attempt++) {
    const legs: Leg[] = [];
    for (let tries = 0; tries < 20 * legCount && legs.length < legCount; tries++) {
      const last = legs.at(-1);
      const [from, angle, length] = [
        last?.to ?? { x: 0, y: 0 },
        dice.pick(WAYS),
        130 + dice.below(90),
      ];
      if (last && Math.abs(Math.sin(angle - last.angle)) < 0.1) continue;
      const to = step(from, angle, length);
      const bounds = boundsOf([...legs.map((leg) => leg.from), from, to]);
      const earlier = legs.slice(0, -1).flatMap((leg) => pointsAlong(leg.from, leg.to, 20));
      const isClear = pointsAlong(from, to, 20).every((a) =>
        earlier.every((b) => distance(a, b) > 90),
      );
      if (isClear && bounds.width <= ROOM.width && bounds.height <= ROOM.height)
        legs.push({ from, to, angle, length });
    }
    if (legs.length < legCount) continue;
    const [middle, wanted] = [
      centreOf(boundsOf(legs.flatMap(({ from, to }) => [from, to]))),
      centreOf(ROOM),
    ];
    const moved = ({ x, y }: Point) => ({ x: x + wanted.x - middle.x, y: y + wanted.y - middle.y });
    return legs.map((leg) => ({ ...leg, from: moved(leg.from), to: moved(leg.to) }));
  }
  throw new Error('That many welds do not fit on a sheet.');
}
