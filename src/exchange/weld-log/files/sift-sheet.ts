// SheetJS reads a workbook in one call, which for a long log holds the screen for many seconds.
// Nearly all cells are plain text, or repeat another. So plain text is lifted out here, a few rows
// at a time, and SheetJS is left one of each other cell: numbers, dates, formulas and marked-up text.
import { utils } from '@e965/xlsx';

import { mapInSlices, type Pause } from '@/domain/slices';

import { MAX_ROWS, tooManyWelds } from './refusals';

/** Each cell is its text, or the row of the remaining sheet in which it now stands. */
export type SiftedRows = { index: number; cells: (string | number)[] }[];

const opening = (name: string): string => `<(?:\\w+:)?${name}\\b([^<>]*)>`;
const closing = (name: string): string => `</(?:\\w+:)?${name}>`;
const element = (name: string, flags = ''): RegExp =>
  new RegExp(`${opening(name)}(?:(?<=/>)|([^]*?)(?:${closing(name)}|$))`, flags);

const [SHEET_DATA, ROW_END] = [element('sheetData'), new RegExp(closing('row'))];
const [ROW, CELL] = [new RegExp(opening('row'), 'g'), element('c', 'g')];
const [SHARED_TEXT, FORMULA] = [element('si', 'g'), element('f')];
const EMPTY_CELL = /<c r="[^<>]*\/>|<c r="[^<>]*><\/c>/g;
const EMPTY_ROW = /<row r="[^<>]*(?:\/>|><\/row>)/g;
const PLACE = /\sr=["']([A-Z]*)(\d+)["']/;
const TYPE = /\st=["'](\w+)/;
const SHARED_INDEX = /v>\s*(\d+)/;
/** With no entity and no escape such as _x000D_. */
const PLAIN_TEXT = /^(?![^]*_x)(?:<is>)?<[tv](?: [^<>]*)?>([^<&]*)<\/[tv]>(?:<\/is>)?$/i;

/** The XML of each text in a workbook's table of shared strings. */
export const sharedTexts = (xml: string): string[] =>
  Array.from(xml.matchAll(SHARED_TEXT), ([, , text = '']) => text);

/** The remaining sheet says `name` in its first cell, by which its rows are found again. */
export async function siftSheet(
  name: string,
  xml: string,
  shared: readonly string[],
  pause: Pause,
): Promise<{ remaining: string; rows: SiftedRows }> {
  const found = SHEET_DATA.exec(xml);
  if (!found) return { remaining: xml, rows: [] };
  const [whole, , data = ''] = found;
  // Formatting a whole column can write a million rows that hold nothing.
  const filled = data
    .replace(EMPTY_CELL, '')
    .replace(EMPTY_ROW, '')
    .split(ROW_END, MAX_ROWS + 2);
  if (filled.length > MAX_ROWS + 1) throw tooManyWelds();

  const left = new Map([[`<c t="str"><v>${name}</v></c>`, 0]]);
  const leave = (cell: string): number => left.get(cell) ?? left.set(cell, left.size).size - 1;
  function sift(attributes: string, content: string): string | number {
    const type = TYPE.exec(attributes)?.[1];
    if (type === 's') {
      const text = shared[Number(SHARED_INDEX.exec(content)?.[1])] ?? '';
      return PLAIN_TEXT.exec(text)?.[1] ?? leave(`<c t="inlineStr"><is>${text}</is></c>`);
    }
    const text = type === 'inlineStr' || type === 'str' ? PLAIN_TEXT.exec(content)?.[1] : undefined;
    // What a formula says does not matter, only that there is one.
    return (
      text ??
      leave(`<c${attributes.replace(PLACE, '')}>${content.replace(FORMULA, '<f>1</f>')}</c>`)
    );
  }

  let index = -1;
  const rows = await mapInSlices(filled, pause, (row) => {
    // A row or a cell that names no place follows the one before it.
    for (const [, attributes = ''] of row.matchAll(ROW)) {
      index = Number(PLACE.exec(attributes)?.[2] ?? index + 2) - 1;
    }
    const cells: (string | number)[] = [];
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
  const [before, after] = [xml.slice(0, found.index), xml.slice(found.index + whole.length)];
  return { remaining: `${before}<sheetData>${kept}</sheetData>${after}`, rows };
}
