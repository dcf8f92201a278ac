// Reads a drawing's number, title and revision from the words printed in its title block. It only
// proposes, and gives nothing where it is unsure: a wrong value is worse than none.
import { centreOf, distance, grown, type Box } from '@/lib/plane';

import type { DrawingInput } from './drawing-input';
import {
  areLevel,
  baselineOf,
  columnFrom,
  haveOneSize,
  rightOf,
  shareBaseline,
  shareColumn,
  wholeRuns,
  type PrintedText,
} from './printed-text';
import {
  CHANGE_COLUMN,
  DATE,
  DESCRIPTION,
  isLabel,
  isNumber,
  isRevision,
  isSheetNumber,
  isTitle,
  LINE_NUMBER,
  NUMBER,
  REFERENCES,
  REVISION,
  SHEET,
  SHEET_COUNT,
  SHEET_NUMBER,
  TITLE,
} from './title-block-words';

export type TitleBlock = Partial<DrawingInput>;

/** In fractions of the sheet. */
export const TITLE_BLOCK_REGION: Box = { x: 0.4, y: 0.5, width: 0.6, height: 0.5 };

type Texts = readonly PrintedText[];
type Fits = (text: string) => boolean;

/** A label with its value. */
interface Cell {
  label: PrintedText;
  value: PrintedText;
}

/** In multiples of the drawing number's text height. A label further off belongs to some table. */
const BLOCK_REACH = 24;
/** A cell's assumed width in label heights, with and without a label after it. */
const CELL_WIDTH = { most: 40, last: 12 };

/** The first text below a label and within its cell, which ends where the next label starts. */
function textUnder(
  label: PrintedText,
  next: Box | undefined,
  texts: Texts,
): PrintedText | undefined {
  const isClosed = next && next.x < rightOf(label) + CELL_WIDTH.most * label.height;
  const end = isClosed ? next.x - label.height : rightOf(label) + CELL_WIDTH.last * label.height;
  const isInCell = (text: Box): boolean =>
    shareColumn(text, label) || (text.x > label.x && (isClosed ? centreOf(text).x : text.x) < end);
  const [first, ...others] = texts
    .filter((text) => text.y > label.y && !areLevel(text, label) && isInCell(text))
    .filter(({ y }) => y < baselineOf(label) + 4 * label.height)
    .sort((a, b) => a.y - b.y);
  // Takes the nearest text in the row, since a larger one further along starts higher up.
  const row = first ? [first, ...others.filter((text) => areLevel(text, first))] : [];
  return row.sort((a, b) => a.x - b.x)[0];
}

/** A label's candidate values: the rest of its run, or else the text under it or beside it. */
function valuesOf(label: PrintedText, name: RegExp, texts: Texts): PrintedText[] {
  const rest = label.text.replace(name, '').replace(/^[\s:]+/, '');
  if (rest) return [{ ...label, text: rest }];
  const next = texts.find((text) => areLevel(text, label) && text.x >= rightOf(label) - 1);
  const gap = next ? (next.x - rightOf(label)) / label.height : Infinity;
  const [under, beside] = [textUnder(label, next, texts), gap < 4 ? next : undefined];
  const readsOn = next && gap < 1.5 && shareBaseline(next, label) && label.text.endsWith(':');
  // A value is never lettered much smaller than its label.
  return (readsOn ? [beside, under] : [under, beside]).flatMap((value) =>
    value && value.height >= 0.95 * label.height && !isLabel(value.text) ? value : [],
  );
}

/** An old value that was painted over is still in the file, and nothing tells which one shows. */
const isOverprinted = ({ label, value }: Cell, texts: Texts): boolean =>
  texts.some(
    (text) =>
      text !== label &&
      text.text !== value.text &&
      areLevel(text, value) &&
      shareColumn(text, grown(value, -0.1 * value.height)),
  );

const cellsOf = (texts: Texts, name: RegExp, fits: Fits): Cell[] =>
  texts
    .filter(({ text }) => name.test(text))
    .flatMap((label) => {
      const value = valuesOf(label, name, texts).find(({ text }) => fits(text));
      return value && !isOverprinted({ label, value }, texts) ? { label, value } : [];
    });

const rowsFrom = (
  start: PrintedText,
  way: 'up' | 'down',
  texts: Texts,
  fits: Fits,
): PrintedText[] =>
  columnFrom(start, texts, {
    way,
    mostGap: 2.5,
    belongs: ({ text }) => fits(text) && !isLabel(text),
  });

/** Parts lists and lists of reference drawings have the same labels as the title block. */
function isListed({ label, value }: Cell, texts: Texts): boolean {
  const [nextRow] = rowsFrom(value, 'down', texts, isNumber);
  const isHeading = (text: PrintedText): boolean =>
    REFERENCES.test(text.text) &&
    text.y < label.y &&
    !areLevel(text, label) &&
    label.y - baselineOf(text) < 2 * label.height &&
    distance(text, label) < CELL_WIDTH.last * label.height;
  return (nextRow !== undefined && haveOneSize(nextRow, value)) || texts.some(isHeading);
}

function numberOf(texts: Texts): PrintedText | undefined {
  const nearestCorner = (cells: Cell[]): PrintedText | undefined =>
    cells
      .filter((cell) => !isListed(cell, texts))
      .map(({ value }) => value)
      .sort((a, b) => b.x + 2 * b.y - (a.x + 2 * a.y))[0];
  return (
    nearestCorner([
      ...cellsOf(texts, NUMBER, isNumber),
      ...cellsOf(texts, SHEET_NUMBER, isSheetNumber),
    ]) ?? nearestCorner(cellsOf(texts, LINE_NUMBER, isNumber))
  );
}

const headsTable = (label: PrintedText, texts: Texts): boolean =>
  texts.some(
    (text) =>
      CHANGE_COLUMN.test(text.text) &&
      areLevel(text, label) &&
      text.x > label.x &&
      text.x - label.x < CELL_WIDTH.most * label.height,
  );

/** One of the letters or digits along a sheet's border, which count up in a straight line. */
const isZoneMark = (mark: PrintedText, texts: Texts): boolean =>
  mark.text.length === 1 &&
  texts.some(
    (other) =>
      other.text.length === 1 &&
      Math.abs(other.text.charCodeAt(0) - mark.text.charCodeAt(0)) === 1 &&
      haveOneSize(other, mark) &&
      (/\d/.test(mark.text) && shareBaseline(other, mark)
        ? texts.every((text) => text.y < baselineOf(mark))
        : shareColumn(other, mark)),
  );

const inOrder = (a: string, b: string): number => a.length - b.length || (a < b ? -1 : 1);

/**
 * The highest dated revision in the table. None where letters and numbers mix, since their order is
 * unknown.
 */
function latestInTable(head: PrintedText, texts: Texts): string | undefined {
  const isDated = (row: Box): boolean =>
    texts.some((text) => DATE.test(text.text) && areLevel(text, row) && text.x > row.x);
  const rows = (['up', 'down'] as const)
    .flatMap((way) =>
      columnFrom(head, texts, { way, mostGap: 8, belongs: ({ text }) => isRevision(text) }),
    )
    .filter(isDated)
    .map(({ text }) => text);
  const series = new Set(rows.map((row) => (/\d/.test(row) ? row.replace(/\d+/, '0') : 'letters')));
  return series.size === 1 ? rows.sort(inOrder).at(-1) : undefined;
}

const theOnly = (values: (string | undefined)[]): string | undefined =>
  new Set(values).size === 1 ? values[0] : undefined;

function revisionOf(texts: Texts, isInBlock: (cell: Cell) => boolean): string | undefined {
  const cells = cellsOf(texts, REVISION, isRevision).filter((cell) => {
    const { label, value } = cell;
    const rows = [
      ...rowsFrom(value, 'down', texts, isRevision),
      ...rowsFrom(label, 'up', texts, isRevision).slice(1),
    ];
    const isInTable = headsTable(label, texts) || rows.some((row) => haveOneSize(row, value));
    return isInBlock(cell) && !isInTable && !isListed(cell, texts) && !isZoneMark(value, texts);
  });
  if (cells.length > 0) return theOnly(cells.map(({ value }) => value.text));
  const heads = texts.filter((label) => REVISION.test(label.text) && headsTable(label, texts));
  return theOnly(heads.map((head) => latestInTable(head, texts)));
}

/** With its further lines. */
function wholeTitle({ label, value }: Cell, texts: Texts): string {
  const belongs = (line: PrintedText): boolean =>
    haveOneSize(line, value) && !haveOneSize(line, label) && !isLabel(line.text);
  const lines = [value, ...columnFrom(value, texts, { way: 'down', mostGap: 0.8, belongs })];
  return lines.map(({ text }) => text).join(' ');
}

const isNear = (text: PrintedText, anchor: PrintedText): boolean =>
  distance(text, anchor) < BLOCK_REACH * anchor.height + anchor.width;

/** `printed` is the horizontal text in `TITLE_BLOCK_REGION`. */
export function readTitleBlock(printed: Texts): TitleBlock {
  const texts = wholeRuns(printed, isLabel);
  const number = numberOf(texts);
  const titles = cellsOf(texts, TITLE, isTitle);
  const anchor = number ?? titles.at(-1)?.value;
  if (!anchor) return {};
  const isInBlock = ({ value }: Cell): boolean => isNear(value, anchor);
  const nearest = (cells: Cell[]): Cell | undefined =>
    cells
      .filter(isInBlock)
      .sort((a, b) => distance(a.value, anchor) - distance(b.value, anchor))[0];
  // A column of a parts list or of revisions is headed Description too, in the lettering of its rows.
  const described = cellsOf(texts, DESCRIPTION, isTitle).filter(
    ({ label, value }) => !haveOneSize(label, value),
  );
  const title = nearest(titles) ?? nearest(described);
  const revision = revisionOf(texts, isInBlock);
  return {
    ...(number && { number: number.text }),
    ...(title && { title: wholeTitle(title, texts) }),
    ...(revision && { revision }),
  };
}

/** Which sheet of its drawing this is. Nothing where it is the only one. */
export function readSheetOf(printed: Texts): { sheet?: string } {
  const texts = wholeRuns(printed, isLabel);
  const number = numberOf(texts);
  // Further off, it is a note that a pipe goes on on another sheet.
  const cells = cellsOf(texts, SHEET, (text) => SHEET_COUNT.test(text)).filter(
    ({ value }) => number && isNear(value, number),
  );
  const [, sheet, total] =
    SHEET_COUNT.exec(theOnly(cells.map(({ value }) => value.text)) ?? '') ?? [];
  return sheet && total !== '1' ? { sheet } : {};
}
