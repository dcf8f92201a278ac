import type { Box } from '@/lib/plane';

import type { Numbered } from './pdfkit';
import type { FontFace } from './typeface';

export interface TextStyle {
  fontFace: FontFace;
  size: number;
  leading: number;
  color: string;
}

export interface Pen {
  color: string;
  width: number;
}

export interface Paint {
  fill?: string;
  pen?: Pen;
}

/** How far along a text its x lies. */
export const ALIGN = { left: 0, centre: 0.5, right: 1 } as const;
export type Align = keyof typeof ALIGN;

/** The distance of a Bézier handle from its end, for a quarter circle of radius 1. */
const HANDLE = 0.5523;

const MOST_NUMBERS = 8000;
const numbers = new Map<number, string>();

/** To a hundredth. Pages repeat their measures, and turning a fraction into digits is slow. */
export function short(value: number): string {
  let digits = numbers.get(value);
  if (digits === undefined) {
    if (numbers.size >= MOST_NUMBERS) numbers.clear();
    numbers.set(value, (digits = `${Math.round(value * 100) / 100}`));
  }
  return digits;
}

const colors = new Map<string, string>();

function rgb(hex: string): string {
  let operands = colors.get(hex);
  if (!operands) {
    const channel = (at: number): string => (parseInt(hex.slice(at, at + 2), 16) / 255).toFixed(3);
    colors.set(hex, (operands = `${channel(1)} ${channel(3)} ${channel(5)}`));
  }
  return operands;
}

/** What is drawn on one page or stamp, kept as PDF operators. In points, from the top left. */
export class Canvas {
  readonly objects: Record<string, Numbered> = {};
  readonly links: { box: Box; target: string }[] = [];
  readonly targets: { name: string; y: number }[] = [];
  private readonly operators = ['1 J 1 j'];
  /** What the operators so far have set, so that none is repeated. */
  private state = { fill: '', stroke: '', width: '' };

  text(text: string, x: number, baseline: number, style: TextStyle, align: Align = 'left'): void {
    const { fontFace, size } = style;
    const { width, codes } = fontFace.glyphs(text);
    if (!codes) return;
    const place = `${short(x - width * size * ALIGN[align])} ${short(baseline)}`;
    this.fillWith(style.color);
    const scale = short(size);
    this.operators.push(
      `BT/${fontFace.font.id} 1 Tf ${scale} 0 0 -${scale} ${place} Tm<${codes}>Tj ET`,
    );
  }

  line(x1: number, y1: number, x2: number, y2: number, pen: Pen): void {
    this.shape(`${short(x1)} ${short(y1)} m ${short(x2)} ${short(y2)} l`, { pen });
  }

  rectangle({ x, y, width, height }: Box, paint: Paint): void {
    this.shape(`${short(x)} ${short(y)} ${short(width)} ${short(height)} re`, paint);
  }

  /** A box with round ends; a circle where it is square. */
  pill({ x, y, width, height }: Box, paint: Paint): void {
    const radius = height / 2;
    const reach = radius * HANDLE;
    const [left, right, middle, bottom] = [x + radius, x + width - radius, y + radius, y + height];
    const curve = (...points: number[]): string => `${points.map(short).join(' ')} c`;
    const outline = [
      `${short(left)} ${short(y)} m ${short(right)} ${short(y)} l`,
      curve(right + reach, y, x + width, middle - reach, x + width, middle),
      curve(x + width, middle + reach, right + reach, bottom, right, bottom),
      `${short(left)} ${short(bottom)} l`,
      curve(left - reach, bottom, x, middle + reach, x, middle),
      curve(x, middle - reach, left - reach, y, left, y),
    ];
    this.shape(`${outline.join(' ')} h`, paint);
  }

  /** Strokes path operators, moved and scaled together with the pen. */
  strokes(path: string, x: number, y: number, scale: number, pen: Pen): void {
    const size = scale.toFixed(4);
    this.within(`${size} 0 0 ${size} ${short(x)} ${short(y)} cm`, () => this.shape(path, { pen }));
  }

  /** What `draw` puts outside the box is cut off. */
  clipped(box: Box, draw: () => void): void {
    this.within(`${[box.x, box.y, box.width, box.height].map(short).join(' ')} re W n`, draw);
  }

  picture(picture: Numbered, { x, y, width, height }: Box): void {
    this.place(picture, `${short(width)} 0 0 ${short(-height)} ${short(x)} ${short(y + height)}`);
  }

  /** The part of a picture that falls in `window`, marked as a repeat of what is shown elsewhere. */
  excerpt(picture: Numbered, box: Box, window: Box): void {
    this.clipped(window, () => {
      // Without the empty text, a search would find all the sheet's words in each excerpt.
      this.operators.push('/Artifact BMC/Span<</ActualText()>>BDC');
      this.picture(picture, box);
      this.operators.push('EMC EMC');
    });
  }

  stamp(stamp: Numbered, x: number, y: number, scale = 1): void {
    this.place(stamp, `${short(scale)} 0 0 ${short(scale)} ${short(x)} ${short(y)}`);
  }

  /** The target may lie on a page that is not drawn yet. */
  link(box: Box, target: string): void {
    this.links.push({ box, target });
  }

  target(name: string, y: number): void {
    this.targets.push({ name, y });
  }

  content(): string {
    return this.operators.join('\n');
  }

  private place(object: Numbered, matrix: string): void {
    this.objects[`X${object.id}`] = object;
    this.operators.push(`q ${matrix} cm/X${object.id} Do Q`);
  }

  /** The setting, and whatever `draw` sets, ends with it. */
  private within(setting: string, draw: () => void): void {
    const before = { ...this.state };
    this.operators.push(`q ${setting}`);
    draw();
    this.operators.push('Q');
    this.state = before;
  }

  private shape(path: string, { fill, pen }: Paint): void {
    const { operators, state } = this;
    if (fill) this.fillWith(fill);
    if (!pen) return void operators.push(`${path} f`);
    const width = short(pen.width);
    if (pen.color !== state.stroke) operators.push(`${rgb((state.stroke = pen.color))} RG`);
    if (width !== state.width) operators.push(`${(state.width = width)} w`);
    operators.push(`${path} ${fill ? 'B' : 'S'}`);
  }

  private fillWith(color: string): void {
    if (color !== this.state.fill) this.operators.push(`${rgb((this.state.fill = color))} rg`);
  }
}
