// The pipe with its fittings and dots, and the things on it that look like dots.
import { arrowhead, closed, DEGREE, line, polygon, step, type Mark } from './marks';
import type { Leg } from './route';
import type { Style } from './styles';
import type { Point } from '../../../src/lib/plane';
import type { Dice } from '../generated/dice';

/** In points. */
export interface Pens {
  dot: number;
  pipe: number;
  thin: number;
}

export interface Joint extends Point {
  angle: number;
  isSmall?: boolean;
}

export interface Piping {
  marks: Mark[];
  /** Where a weld can be, in order along the pipe. */
  joints: Joint[];
  /** What else is labelled. */
  parts: { at: Point; text: string }[];
}

const ELBOW = 17;
const QUARTER = Math.PI / 2;

/** The isometric axis that a flange's face or a branch is drawn along. */
const acrossOf = (angle: number) => (Math.abs(Math.cos(angle)) < 0.1 ? -30 : -90) * DEGREE;

export function dotMarks(style: Style, pens: Pens, joint: Joint, isField: boolean): Mark[] {
  const radius = (joint.isSmall ? 0.4 : 0.5) * pens.dot;
  const cross = (isField ? [50, 130] : []).map((degrees) => {
    const angle = joint.angle + degrees * DEGREE;
    return line(pens.thin, step(joint, angle, -2.4 * radius), step(joint, angle, 2.4 * radius));
  });
  if (style.dot === 'curve') return [{ kind: 'disc', centre: joint, radius }, ...cross];
  if (style.dot === 'polygon')
    return [{ kind: 'fill', points: polygon(joint, radius, radius, 10) }, ...cross];
  if (style.dot === 'triangles') {
    const rim = polygon(joint, radius, radius, 16);
    return [
      ...rim.map((corner, n): Mark => ({ kind: 'fill', points: [joint, corner, rim.at(n - 1)!] })),
      ...cross,
    ];
  }
  if (style.dot === 'oval') {
    const points = polygon({ x: 0, y: 0 }, 1.15 * radius, 1.15 * radius, 24).map(({ x, y }) =>
      step(step(joint, joint.angle, x), acrossOf(joint.angle), y),
    );
    return [{ kind: 'fill', points }, ...cross];
  }
  const pen = radius / 4.5;
  const zigzag = Array.from({ length: 17 }, (_, n) =>
    step(joint, QUARTER + (n % 2 ? 1 : -1) * Math.acos(1 - n / 8), radius - pen / 2),
  );
  return [line(pen, ...zigzag), ...cross];
}

/** A weld-neck flange that opens from the joint towards `angle`. */
function flange(pens: Pens, joint: Point, angle: number): Mark[] {
  const at = (along: number, aside: number) =>
    step(step(joint, angle, along), acrossOf(angle), aside);
  return [
    closed(pens.thin, [at(0, 1), at(8, 4), at(8, -4), at(0, -1)]),
    closed(pens.thin, [at(8, 8), at(11, 8), at(11, -8), at(8, -8)]),
  ];
}

function dimension(dice: Dice, pens: Pens, { from, to, angle, length }: Leg): Mark[] {
  const [across, offset] = [acrossOf(angle) + Math.PI, 30 + dice.below(10)];
  const [start, end] = [step(from, across, offset), step(to, across, offset)];
  const at = (along: number) => step(start, angle, length / 2 + along);
  return [
    ...[from, to].map((point) =>
      line(pens.thin, step(point, across, 6), step(point, across, offset + 4)),
    ),
    line(pens.thin, start, at(-12)),
    line(pens.thin, at(12), end),
    arrowhead(start, angle + Math.PI, 8, 3.4),
    arrowhead(end, angle, 8, 3.4),
    {
      kind: 'text',
      text: `${300 + dice.below(4000)}`,
      at: at(0),
      size: 7,
      angle: Math.atan(Math.tan(angle)),
    },
  ];
}

function straight(style: Style, pens: Pens, from: Point, to: Point, angle: number): Mark[] {
  const insulation = (style.isInsulated ? [-1, 1] : []).map((side): Mark => {
    const points = [from, to].map((end) => step(end, angle + QUARTER, side * (pens.dot / 2 + 1.2)));
    return { kind: 'line', points, width: pens.thin, dash: [3, 2.5] };
  });
  return [line(pens.pipe, from, to), ...insulation];
}

const FITTINGS = ['flowArrow', 'branch', 'support', 'valve', 'junction', 'hatching'] as const;
type Fitting = (typeof FITTINGS)[number];
const VALVE = 23;

function fittingAt(kind: Fitting, dice: Dice, pens: Pens, middle: Point, angle: number): Piping {
  const across = acrossOf(angle);
  const at = (along: number, aside = 0) => step(step(middle, angle, along), across, aside);
  const butt = { ...at(-26), angle };
  switch (kind) {
    case 'flowArrow': {
      const width = pens.dot * (0.9 + 0.5 * dice.roll());
      return {
        marks: [arrowhead(at(12), angle, width * (1.5 + 1.5 * dice.roll()), width)],
        joints: [butt],
        parts: [],
      };
    }
    case 'branch':
      return {
        marks: [line(0.7 * pens.pipe, middle, at(0, 30)), ...flange(pens, at(0, 30), across)],
        joints: [
          { ...middle, angle },
          { ...at(0, 30), angle: across, isSmall: true },
        ],
        // The fitting's part number points straight at a dot.
        parts: [{ at: middle, text: '4' }],
      };
    case 'support':
      return {
        marks: [-4, 4].map((aside) => line(2 * pens.thin, at(-5, aside), at(5, aside))),
        joints: [butt],
        parts: [{ at: at(0, 4), text: `S${10 + dice.below(3)}` }],
      };
    case 'valve':
      return {
        marks: [
          ...flange(pens, at(-VALVE), angle),
          closed(pens.thin, [at(-10, 7), at(10, -7), at(10, 7), at(-10, -7)]),
          line(pens.thin, middle, at(0, 14), at(-4, 14), at(4, 14)),
          ...flange(pens, at(VALVE), angle + Math.PI),
        ],
        joints: [-VALVE, VALVE].map((along) => ({ ...at(along), angle })),
        parts: [{ at: at(-13, 8), text: 'F3 G6 B7' }],
      };
    case 'junction':
      return {
        marks: [line(pens.pipe, at(0, dice.pick([0, -18])), at(0, 24))],
        joints: [butt],
        parts: [{ at: middle, text: '5' }],
      };
    case 'hatching':
      return {
        marks: [
          closed(pens.thin, [at(-10), at(26), at(26, 22)]),
          ...Array.from({ length: 12 }, (_, n) =>
            line(pens.thin, at(3 * n - 10), at(3 * n - 10, (22 * n) / 12)),
          ),
        ],
        joints: [butt],
        parts: [{ at: at(34), text: `SP-0${1 + dice.below(3)}` }],
      };
  }
}

export function pipingOf(dice: Dice, style: Style, pens: Pens, legs: Leg[]): Piping {
  const { marks, joints, parts }: Piping = { marks: [], joints: [], parts: [] };
  const firstFitting = dice.below(FITTINGS.length);
  legs.forEach((leg, n) => {
    const { angle, length } = leg;
    const at = (along: number) => step(leg.from, angle, along);
    const [start, end, next] = [at(ELBOW), at(length - ELBOW), legs[n + 1]];
    const kind = FITTINGS[(firstFitting + n) % FITTINGS.length]!;
    const fitting = fittingAt(kind, dice, pens, at(length / 2), angle);
    const gap = kind === 'valve' ? VALVE : 0;
    marks.push(
      ...(n === 0 ? flange(pens, start, angle + Math.PI) : []),
      ...straight(style, pens, start, at(length / 2 - gap), angle),
      ...straight(style, pens, at(length / 2 + gap), end, angle),
      ...fitting.marks,
      ...dimension(dice, pens, leg),
    );
    joints.push({ ...start, angle }, ...fitting.joints, { ...end, angle });
    parts.push(...fitting.parts);
    if (!next) return void marks.push(...flange(pens, end, angle));
    marks.push(
      line(
        pens.pipe,
        end,
        at(length - 3),
        step(leg.to, next.angle, 3),
        step(leg.to, next.angle, ELBOW),
      ),
    );
    parts.push({ at: leg.to, text: '2' });
  });
  return { marks, joints, parts };
}
