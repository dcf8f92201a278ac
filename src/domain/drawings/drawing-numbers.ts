// Matches the drawing numbers in a weld log to the project's drawings.
import type { Drawing, Id, Weld } from '../records';
import { weldIdKey } from '../welds/weld-ids';

export type NumberedDrawing = Pick<Drawing, 'id' | 'number' | 'title' | 'sortOrder'>;

/** A drawing as a log or the register names it, without its revision. */
export interface DrawingName {
  number: string;
  /** The same for every spelling of the number. */
  key: string;
  sheet: string | null;
}

const SHEET_WORD = String.raw`(?:sheet|sht|sh|blatt|hoja|feuille|folha)[\s.:#-]*(?:no\.?\s*)?`;
const OF_TOTAL = String.raw`(?:\s*(?:of|von|de|/)\s*\d+)?`;
const SHEET = String.raw`0*([a-z]?\d{1,3}[a-z]?|\b[a-z])${OF_TOTAL}`;
const SHEET_CELL = new RegExp(`^(?:${SHEET_WORD})?${SHEET}$`, 'i');
const SHEET_AT_END = new RegExp(String.raw`(?:\s/\s|[\s,_(]${SHEET_WORD})${SHEET}\)?$`, 'i');
const SHEET_IN_TITLE = new RegExp(
  String.raw`\b${SHEET_WORD}0*(\d{1,3})\b|\b0*(\d{1,3}) of \d+\b`,
  'i',
);
const REVISION =
  /[\s,_([/–-]rev(?:ision)?(?:[\s.:]+[a-z\d]{1,3}|[_-][a-z\d]{1,2}|\d{1,2}|[a-z])(?![a-z\d-])[)\]]?/i;
const LAST_SEPARATORS = /[\s,_/·–-]{1,4}$/;

/** `2` for `02`, `Sh. 2` and `2 of 3`. */
const sheetIn = (cell: string): string => SHEET_CELL.exec(cell)?.[1]?.toUpperCase() ?? cell;

/** `ISO-1 / 2` */
export const withSheet = (number: string, sheet: string | null | undefined): string =>
  sheet ? `${number} / ${sheetIn(sheet)}` : number;

function without(text: string, part: RegExpExecArray | null): string {
  if (!part) return text;
  const before = text.slice(0, part.index).replace(LAST_SEPARATORS, '');
  return before ? before + text.slice(part.index + part[0].length) : text;
}

/** `ISO-1 Sh 2 Rev B` and `ISO-1 Rev 0 / 2` are both sheet 2 of ISO-1. */
export function drawingNameIn(text: string): DrawingName {
  const unrevised = without(text, REVISION.exec(text));
  const sheet = SHEET_AT_END.exec(unrevised);
  const number = without(unrevised, sheet);
  return { number, key: weldIdKey(number), sheet: sheet?.[1]?.toUpperCase() ?? null };
}

/** The same for two rows of a log that name one sheet, under whichever revision. */
export function drawingAndSheetKey(row: Record<'drawing' | 'sheet', string | null>): string {
  const { key, sheet } = drawingNameIn(withSheet(row.drawing ?? '', row.sheet));
  return `${key} ${sheet}`;
}

export type NamedDrawing = DrawingName & { id: Id; text: string };

/**
 * In the register's order. A drawing without a number goes by its title. Drawings numbered alike are
 * sheets of one: each is the sheet that its number or title says, or else the next that is free.
 */
export function namedDrawings(drawings: readonly NumberedDrawing[]): NamedDrawing[] {
  const alike = new Map<string, NamedDrawing[]>();
  const named = [...drawings]
    .sort((a, b) => a.sortOrder - b.sortOrder)
    .map(({ id, number, title }) => {
      const drawing = { ...drawingNameIn(number ?? title), id, text: number ?? title };
      const inTitle = SHEET_IN_TITLE.exec(title);
      const others = alike.get(drawing.key) ?? [];
      drawing.sheet ??= inTitle?.[1] ?? inTitle?.[2] ?? null;
      if (others.some(({ sheet }) => sheet === drawing.sheet)) drawing.sheet = null;
      alike.set(drawing.key, [...others, drawing]);
      return drawing;
    });
  for (const sheets of alike.values()) {
    if (sheets.length === 1) continue;
    const taken = new Set(sheets.map(({ sheet }) => sheet));
    const free = sheets.map((_, at) => `${at + 1}`).filter((sheet) => !taken.has(sheet));
    for (const drawing of sheets) drawing.sheet ??= free.shift() ?? null;
  }
  return named;
}

/**
 * Numbers compare as weld IDs do, and one with no sheet means the first drawing that has it. A drawing
 * that does not say its sheet is sheet 1, or the only sheet that the `logged` numbers name.
 */
export function drawingFinder(
  drawings: readonly NumberedDrawing[],
  logged: readonly (string | null)[] = [],
): (number: string | null) => Id | null {
  const named = namedDrawings(drawings);
  const loggedNames = [...new Set(logged)].flatMap((text) => (text ? drawingNameIn(text) : []));

  function find(text: string): NamedDrawing | undefined {
    const { key, sheet } = drawingNameIn(text);
    const alike = named.filter((drawing) => drawing.key === key);
    const same = alike.filter((drawing) => weldIdKey(drawing.text) === weldIdKey(text));
    const [exact] = same;
    if (exact && sheet !== null) return exact;
    if (sheet === null || alike.length === 0)
      return same.find((drawing) => drawing.sheet === '1') ?? exact ?? alike[0];
    const sheets = new Set(loggedNames.flatMap((name) => (name.key === key ? name.sheet : [])));
    const unsaid = sheets.size === 1 && sheets.has(sheet) ? sheet : '1';
    return alike.find((drawing) => (drawing.sheet ?? unsaid) === sheet);
  }

  const found = new Map<string, Id | null>();
  return (number) => {
    if (number === null) return null;
    if (!found.has(number)) found.set(number, find(number)?.id ?? null);
    return found.get(number) ?? null;
  };
}

export type OnDrawing = Pick<Weld, 'drawingId'> & Partial<Pick<Weld, 'loggedDrawing'>>;

/** The weld's drawing or, until that is imported, the number that its log gave. */
export const drawingKeyOf = ({ drawingId, loggedDrawing }: OnDrawing): string =>
  drawingId ?? weldIdKey(loggedDrawing ?? '');
