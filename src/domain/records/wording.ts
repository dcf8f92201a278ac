import type { Dimension, Drawing } from '.';

const withCommas = (count: number): string => String(count).replace(/\B(?=(\d{3})+$)/g, ',');

/** `1 weld`, `2 welds`, `1,200 entries` */
export function countOf(count: number, one: string, many = `${one}s`): string {
  return `${withCommas(count)} ${count === 1 ? one : many}`;
}

/** `W-001, W-002 and 3 more` */
export function firstFew(
  names: readonly string[],
  most: number,
  { formatName = (name: string) => name, formatCount = withCommas } = {},
): string {
  const named = names.slice(0, most).map(formatName).join(', ');
  return names.length > most ? `${named} and ${formatCount(names.length - most)} more` : named;
}

/** `A, B and C` */
export const inProse = (words: readonly string[], joint: 'and' | 'or' = 'and'): string =>
  [words.slice(0, -1).join(', '), words.at(-1)].filter(Boolean).join(` ${joint} `);

/** The parts that are there, with a dot between. */
export function joinParts(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** For the screen: no line ends inside it, at a space or after a dash. */
export const unbroken = (text: string): string =>
  text.replaceAll(' ', '\u00a0').replaceAll('-', '-\u2060');

/** `Rev B` */
export const revisionText = (revision: string | null): string | null =>
  revision ? `Rev ${revision}` : null;

/** A drawing's name whatever its revision: `S-101`, or its title where it has no number. */
export const numberOrTitle = ({ number, title }: Pick<Drawing, 'number' | 'title'>): string =>
  number ?? title;

/** `S-101 · Rev B` */
export function drawingReference({
  number,
  revision,
}: Pick<Drawing, 'number' | 'revision'>): string {
  return joinParts(number, revisionText(revision));
}

/** `S-101 · Rev B`, with the title in place of a missing number. */
export const shortDrawingName = (drawing: Drawing): string =>
  drawingReference({ number: numberOrTitle(drawing), revision: drawing.revision });

/** What stands under `numberOrTitle`: `Rev B · Column splices`. */
export const drawingSubtitle = ({ number, revision, title }: Drawing): string =>
  joinParts(revisionText(revision), number && title);

/** For a screen reader: `Column splices, S-101 · Rev B`. Many sheets can share one title. */
export const spokenDrawingName = (drawing: Drawing): string =>
  [drawing.title, drawingReference(drawing)].filter(Boolean).join(', ');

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
