import type { Point } from '@/lib/plane';

/** An annotation's entries by key, whichever library read them. Names and texts are strings. */
export type Markup = (key: string) => Plain;
export type Plain = number | string | Plain[] | Markup | undefined;

/** How a page is shown: as pdf.js reads it, with what it inherits resolved. */
export interface ShownPage {
  /** The crop box, within the media box. */
  view: number[];
  rotate: number;
}

const COLOR_OPERATORS: Record<number, string> = { 1: 'g', 3: 'rg', 4: 'k' };

export const listOf = (value: Plain): Plain[] => (Array.isArray(value) ? value : []);
export const numbersOf = (value: Plain): number[] =>
  listOf(value).filter((each) => typeof each === 'number');
export const numberOr = (usual: number, value: Plain): number =>
  typeof value === 'number' ? value : usual;
export const textOf = (value: Plain): string => (typeof value === 'string' ? value : '');
export const entryOf = (value: Plain, key: string): Plain =>
  typeof value === 'function' ? value(key) : undefined;

export const pointsOf = (value: Plain): Point[] =>
  numbersOf(value).flatMap((y, at, all) => (at % 2 ? { x: all[at - 1] ?? 0, y } : []));

/** A PDF has no exponents. */
export const operands = (...values: number[]): string =>
  values.map((value) => Number(value.toFixed(4))).join(' ');

/** Empty for no colour. In capitals, it sets the colour of lines. */
export function fillWith(color: Plain): string {
  const values = numbersOf(color);
  const operator = COLOR_OPERATORS[values.length];
  return operator ? `${operands(...values)} ${operator}` : '';
}
