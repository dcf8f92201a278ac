import type { Dimension, Drawing } from '.';

/** `1 weld`, `2 welds`, `1,200 entries` */
export function countOf(count: number, one: string, many = `${one}s`): string {
  return `${String(count).replace(/\B(?=(\d{3})+$)/g, ',')} ${count === 1 ? one : many}`;
}

/** The parts that are there, with a dot between. */
export function joinParts(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** For the screen: no line ends inside it, at a space or after a dash. */
export const unbroken = (text: string): string =>
  text.replaceAll(' ', '\u00a0').replaceAll('-', '-\u2060');

/** `S-101 · Rev B` */
export function drawingReference({
  number,
  revision,
}: Pick<Drawing, 'number' | 'revision'>): string {
  return joinParts(number, revision && `Rev ${revision}`);
}

/** `S-101 · Rev B`, with the title in place of a missing number. */
export const shortDrawingName = ({ number, title, revision }: Drawing): string =>
  drawingReference({ number: number ?? title, revision });

/** `S-101 · Rev B · Column splices` */
export const fullDrawingName = (drawing: Drawing): string =>
  drawing.number ? joinParts(drawingReference(drawing), drawing.title) : shortDrawingName(drawing);

/** `5/16 in`, `37.5°`, `1/4 in (required 5/16 in)` */
export function measurement({ value, required, unit }: Dimension): string {
  const withUnit = (amount: string): string =>
    unit === '' || unit === '°' ? amount + unit : `${amount} ${unit}`;
  return required ? `${withUnit(value)} (required ${withUnit(required)})` : withUnit(value);
}

/** How a pin and a list row are named to a screen reader. */
export const weldName = (code: string, statusName: string): string => `Weld ${code}, ${statusName}`;

/** `140 KB`, `4.3 MB`, `212 MB`, `1.2 GB` */
export function fileSize(bytes: number): string {
  const kilobytes = Math.ceil(bytes / 1000);
  if (kilobytes < 1000) return `${kilobytes} KB`;
  if (kilobytes >= 1e6) return `${(kilobytes / 1e6).toFixed(1)} GB`;
  return `${(kilobytes / 1000).toFixed(kilobytes < 100_000 ? 1 : 0)} MB`;
}
