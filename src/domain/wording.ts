import type { Dimension, Drawing } from './records';

/** `1 weld`, `2 welds`, `1,200 entries` */
export function countOf(count: number, one: string, many = `${one}s`): string {
  return `${String(count).replace(/\B(?=(\d{3})+$)/g, ',')} ${count === 1 ? one : many}`;
}

/** The parts that are there, with a dot between. */
export function joinParts(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** `S-101 · Rev B` */
export function drawingReference({
  number,
  revision,
}: Pick<Drawing, 'number' | 'revision'>): string {
  return joinParts(number, revision && `Rev ${revision}`);
}

/** `5/16 in`, `37.5°` */
export function measurement({ value, unit }: Dimension): string {
  return unit === '' || unit === '°' ? value + unit : `${value} ${unit}`;
}

/** How a pin and a list row are named to a screen reader. */
export const weldName = (code: string, statusName: string): string => `Weld ${code}, ${statusName}`;
