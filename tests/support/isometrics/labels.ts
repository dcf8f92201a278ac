// Puts labels in clear space, each with a leader to its dot or part.
import {
  angleOf,
  arrowhead,
  closed,
  line,
  outlineAround,
  step,
  strokedText,
  widthOfText,
  type Mark,
  type Shape,
} from './marks';
import type { Pens } from './piping';
import { pointsAlong } from './route';
import type { Style } from './styles';
import { boundsOf, contains, distance, grown, type Point } from '../../../src/lib/plane';
import type { Dice } from '../generated/dice';

export interface Label {
  at: Point;
  text: string;
  shape: Shape;
  as: 'text' | 'strokes' | 'markup';
}

const SIZE = 7;

const traced = (points: Point[], spacing = 2) =>
  points.slice(1).flatMap((to, n) => pointsAlong(points[n]!, to, spacing));

function pointsOf(mark: Mark): Point[] {
  if (mark.kind !== 'text') return 'points' in mark ? traced(mark.points) : [];
  const half = widthOfText(mark.text, mark.size) / 2;
  return traced([-half, half].map((along) => step(mark.at, mark.angle ?? 0, along)));
}

function marksOf(
  { text, as }: Label,
  style: Style,
  pens: Pens,
  centre: Point,
  outline: Point[],
  leader: Point[],
): Mark[] {
  if (as === 'markup') {
    const { x, y, width, height } = boundsOf(outline);
    const corners: [Point, Point] = [
      { x, y },
      { x: x + width, y: y + height },
    ];
    return [{ kind: 'markup', text, corners, size: SIZE, leader: [...leader].reverse() }];
  }
  const angle = angleOf(leader.at(-2)!, leader.at(-1)!);
  const short = { plain: 0, arrow: 0.3, gap: 0.85 }[style.leaderEnd] * pens.dot;
  const tip = step(leader.at(-1)!, angle, -short);
  return [
    closed(pens.thin, outline),
    line(pens.thin, ...leader.slice(0, -1), tip),
    ...(style.leaderEnd === 'arrow' ? [arrowhead(tip, angle, 6.5, 2.6)] : []),
    ...(as === 'strokes'
      ? strokedText(text, centre, SIZE, pens.thin)
      : [{ kind: 'text', text, at: centre, size: SIZE } as const]),
  ];
}

/** A leader may cross a thin line, as real ones do, but not the pipe, a dot or another label. */
export function labelMarks(
  dice: Dice,
  style: Style,
  pens: Pens,
  drawn: Mark[],
  labels: Label[],
): Mark[] {
  const inked = drawn.flatMap(pointsOf);
  const solid = drawn
    .filter((mark) => mark.kind !== 'line' || mark.width > pens.thin)
    .flatMap(pointsOf);
  return labels.flatMap((label) => {
    for (let tries = 0; ; tries++) {
      const way = 2 * Math.PI * dice.roll();
      const half = widthOfText(label.text, SIZE) / 2;
      const knee = step(label.at, way, 26 + half + dice.below(24) + Math.min(40, tries / 5));
      const isBent = dice.chance(style.bentShare) && Math.abs(Math.sin(way)) > 0.4;
      const centre = isBent
        ? { x: knee.x + Math.sign(Math.cos(way)) * (1.4 * half + 18), y: knee.y }
        : knee;
      const outline = outlineAround(label.shape, centre, label.text, SIZE);
      const box = grown(boundsOf(outline), 5);
      if (inked.some((point) => contains(box, point))) continue;
      const rim = traced([...outline, outline[0]!], 0.3);
      const aim = (point: Point) =>
        Math.cos(angleOf(centre, point) - angleOf(centre, isBent ? knee : label.at));
      const leader = [
        rim.reduce((a, b) => (aim(b) > aim(a) ? b : a)),
        ...(isBent ? [knee] : []),
        label.at,
      ];
      const path = traced(leader).filter((point) => distance(point, label.at) > 9);
      const area = grown(boundsOf(leader), 5);
      const isBlocked = solid.some(
        (a) => contains(area, a) && path.some((b) => distance(a, b) < 5),
      );
      if (isBlocked && tries < 400) continue;
      for (const points of [inked, solid]) points.push(...rim, ...path);
      return marksOf(label, style, pens, centre, outline, leader);
    }
  });
}
