import { frameMarks, type TitleBlock } from './frame';
import { labelMarks, type Label } from './labels';
import { MM, SHEET, type Mark } from './marks';
import { dotMarks, pipingOf } from './piping';
import { routeOf } from './route';
import { STYLES, type Style, type StyleName } from './styles';
import { diceOf } from '../generated/dice';

export interface IsometricOptions extends Partial<TitleBlock> {
  seed: number;
  style?: StyleName;
  /** How many, up to about 30; or their numbers, in order along the pipe. */
  welds?: number | readonly string[];
  /** Straight runs of pipe. Six or more have every look-alike between them. */
  legs?: number;
}

export interface Isometric {
  marks: Mark[];
  /** In order along the pipe, as pin fractions. `code` is null where the style prints no numbers. */
  welds: { x: number; y: number; code: string | null }[];
}

/** A piping isometric on 17 × 11 in. The same options always give the same sheet. */
export function anIsometric({
  seed,
  style: name = 'circles',
  welds = 15,
  legs,
  ...titles
}: IsometricOptions): Isometric {
  const dice = diceOf(seed);
  const style: Style = STYLES[name];
  const { numbers } = style;
  const [count, codes] = typeof welds === 'number' ? [welds, []] : [welds.length, welds];
  const dot = (1.5 + dice.roll()) * MM;
  const pens = { dot, pipe: dot / (2 + dice.roll()), thin: 0.35 + 0.3 * dice.roll() };

  const { marks, joints, parts } = pipingOf(
    dice,
    style,
    pens,
    routeOf(dice, legs ?? Math.max(6, Math.ceil(count / 3))),
  );
  while (joints.length > count) joints.splice(dice.below(joints.length), 1);
  const labels: Label[] = [];
  const placed = joints.map((joint, n) => {
    const isField = n % 5 === 4;
    marks.push(...dotMarks(style, pens, joint, isField));
    const code = numbers && (codes[n] ?? `${isField ? numbers.field : numbers.shop}${n + 1}`);
    if (numbers && code) labels.push({ ...numbers, at: joint, text: code });
    return { x: joint.x / SHEET.width, y: joint.y / SHEET.height, code };
  });
  labels.push(...parts.map((part): Label => ({ ...part, shape: style.partShape, as: 'text' })));

  const titleBlock = {
    title: 'COOLING WATER RETURN',
    number: `P-${seed}`,
    revision: '0',
    ...titles,
  };
  return {
    marks: [
      ...marks,
      ...labelMarks(dice, style, pens, marks, labels),
      ...frameMarks(style, pens, titleBlock),
    ],
    welds: placed,
  };
}
