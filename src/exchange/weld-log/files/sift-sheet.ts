// SheetJS reads a workbook in one call, which for a long log holds the screen for many seconds.
// Nearly all cells are plain text or plain numbers. So those are lifted out here, a few rows at a time,
// and SheetJS is left one of each number format and of each other cell: formulas, marked-up text.
import { utils } from '@e965/xlsx';

import { during, mapInSlices, type Pause } from '@/domain/slices';

import { MAX_ROWS, tooManyWelds } from './refusals';

/** Its text; or the row of the remaining sheet in which it, or a number of its format, now stands. */
export type SiftedCell = string | { row: number; number?: number };

export type SiftedRows = { index: number; cells: SiftedCell[] }[];

const opening = (name: string): string => `<(?:\\w+:)?${name}\\b([^<>]*)>`;
const closing = (name: string): string => `</(?:\\w+:)?${name}>`;
const element = (name: string, flags = ''): RegExp =>
  new RegExp(`${opening(name)}(?:(?<=/>)|([^]*?)(?:${closing(name)}|$))`, flags);

const [DATA_START, DATA_END] = [new RegExp(opening('sheetData')), new RegExp(closing('sheetData'))];
const ROW_END = new RegExp(closing('row'), 'g');
const [ROW, CELL] = [new RegExp(opening('row'), 'g'), element('c', 'g')];
const [SHARED_TEXT, FORMULA] = [element('si', 'g'), element('f')];
const EMPTY_CELL = /<c r="[^<>]*\/>|<c r="[^<>]*><\/c>/g;
const EMPTY_ROW = /<row r="[^<>]*(?:\/>|><\/row>)/g;
const PLACE = /\sr=["']([A-Z]*)(\d+)["']/;
const TYPE = /\st=["'](\w+)/;
const PLAIN_NUMBER = /^<v>(-?\d+(?:\.\d+)?)<\/v>$/;
const SHARED_INDEX = /v>\s*(\d+)/;
/** With no entity and no escape such as _x000D_. */
const PLAIN_TEXT = /^(?![^]*_x)(?:<is>)?<[tv](?: [^<>]*)?>([^<&]*)<\/[tv]>(?:<\/is>)?$/i;

/** Of XML, searched between two pauses. */
const STRETCH = 100_000;

/** The XML of each text in a workbook's table of shared strings. */
export const sharedTexts = (xml: string): string[] =>
  Array.from(xml.matchAll(SHARED_TEXT), ([, , text = '']) => text);

/** Formatting a whole column can write a million rows that hold nothing. */
async function filledRows(data: string, pause: Pause): Promise<string[]> {
  const rows: string[] = [];
  for (let start = 0, end; start < data.length; start = end) {
    await pause(start / data.length);
    ROW_END.lastIndex = start + STRETCH;
    end = ROW_END.test(data) ? ROW_END.lastIndex : data.length;
    const stretch = data.slice(start, end).replace(EMPTY_CELL, '').replace(EMPTY_ROW, '');
    for (const row of stretch.split(ROW_END))
      if (row !== '' && rows.push(row) > MAX_ROWS + 1) throw tooManyWelds();
  }
  return rows;
}

/** The remaining sheet says `name` in its first cell, by which its rows are found again. */
export async function siftSheet(
  name: string,
  xml: string,
  shared: readonly string[],
  pause: Pause,
): Promise<{ remaining: string; rows: SiftedRows }> {
  const start = DATA_START.exec(xml);
  if (!start || start[0].endsWith('/>')) return { remaining: xml, rows: [] };
  const rest = xml.slice(start.index + start[0].length);
  const end = DATA_END.exec(rest);
  const filled = await filledRows(rest.slice(0, end?.index), during(pause, 0, 0.2));

  const left = new Map([[`<c t="str"><v>${name}</v></c>`, 0]]);
  const leave = (cell: string): number => left.get(cell) ?? left.set(cell, left.size).size - 1;
  const sharedCells: SiftedCell[] = [];
  const sharedCell = (text = ''): SiftedCell =>
    PLAIN_TEXT.exec(text)?.[1] ?? { row: leave(`<c t="inlineStr"><is>${text}</is></c>`) };
  function sift(attributes: string, content: string): SiftedCell {
    const type = TYPE.exec(attributes)?.[1] ?? 'n';
    if (type === 's') {
      const at = Number(SHARED_INDEX.exec(content)?.[1]);
      return at < shared.length ? (sharedCells[at] ??= sharedCell(shared[at])) : '';
    }
    const text = type === 'inlineStr' || type === 'str' ? PLAIN_TEXT.exec(content)?.[1] : undefined;
    if (text !== undefined) return text;
    const holding = (inner: string): string => `<c${attributes.replace(PLACE, '')}>${inner}</c>`;
    const number = type === 'n' && PLAIN_NUMBER.exec(content)?.[1];
    // Twice, since SheetJS knows a regional format only from its second cell on.
    if (number) return { row: leave(holding('<v>1</v>').repeat(2)), number: Number(number) };
    // What a formula says does not matter, only that there is one.
    return { row: leave(holding(content.replace(FORMULA, '<f>1</f>'))) };
  }

  let index = -1;
  const rows = await mapInSlices(filled, during(pause, 0.2, 1), (row) => {
    // A row or a cell that names no place follows the one before it.
    for (const [, attributes = ''] of row.matchAll(ROW)) {
      index = Number(PLACE.exec(attributes)?.[2] ?? index + 2) - 1;
    }
    const cells: SiftedCell[] = [];
    let column = -1;
    for (let cell; (cell = CELL.exec(row));) {
      const attributes = cell[1] ?? '';
      const letters = PLACE.exec(attributes)?.[1];
      column = letters ? utils.decode_col(letters) : column + 1;
      if (cell[2]) cells[column] = sift(attributes, cell[2]);
    }
    return { index, cells };
  });
  const kept = [...left].map(([cell, at]) => `<row r="${at + 1}">${cell}</row>`).join('');
  const [before, after] = [
    xml.slice(0, start.index),
    end ? rest.slice(end.index + end[0].length) : '',
  ];
  return { remaining: `${before}<sheetData>${kept}</sheetData>${after}`, rows };
}
