// SheetJS's free edition writes no bold, frozen or wrapping cells, and a two-line note needs the last.
import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import { zipSync } from 'fflate';

import { columnLetter, type Pause } from '../table';
import { isEmpty, rowsOf, type Column, type OutSheet, type Value } from './sheet';
import { fixedParts, MAIN, sheetPath, STYLE } from './xlsx-parts';

const DECLARATION = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n';
const [DAY_MS, SERIAL_OF_1970] = [86_400_000, 25_569];
const [NARROWEST, WIDEST, FILTER_BUTTON] = [9, 50, 4];
const [LINE_HEIGHT, TALLEST_ROW] = [15, 409];
const LONGEST_CELL = 32_767;

const hex = (character: string): string =>
  `_x${character.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}_`;

const escaped = (text: string): string =>
  text
    .slice(0, LONGEST_CELL)
    .replace(/_(?=x[\da-f]{4}_)|[\0-\x08\x0b-\x1f\uFFFE\uFFFF]/gi, hex)
    .replace(/&/g, '&amp;')
    .replace(/</g, '&lt;')
    .replace(/>/g, '&gt;');

function widthOf({ heading, values }: Column): number {
  const widest = values.reduce<number>((most, value) => {
    if (isEmpty(value)) return most;
    if (typeof value === 'object') return Math.max(most, value.time ? 17 : 11);
    return `${value}`.split('\n').reduce((longest, { length }) => Math.max(longest, length), most);
  }, 0);
  return Math.min(
    WIDEST,
    Math.max(NARROWEST, heading.length + FILTER_BUTTON, Math.ceil(widest * 1.15) + 2),
  );
}

/** Not every program makes a row tall enough for its wrapped text by itself. */
function heightOf(values: Value[], widths: number[]): string {
  const lines = values.reduce<number>((most, value, column) => {
    if (typeof value !== 'string') return most;
    const room = (widths[column] ?? WIDEST) - 2;
    const wrapped = value.split('\n').map(({ length }) => Math.ceil(length / room) || 1);
    return Math.max(
      most,
      wrapped.reduce((sum, count) => sum + count),
    );
  }, 1);
  return lines > 1 ? ` ht="${Math.min(TALLEST_ROW, lines * LINE_HEIGHT)}" customHeight="1"` : '';
}

const rangeOf = ({ columns }: OutSheet): string =>
  `$A$1:$${columnLetter(columns.length - 1)}$${(columns[0]?.values.length ?? 0) + 1}`;

function sheetXml(sheet: OutSheet, indexOf: (text: string) => number): string {
  const letters = sheet.columns.map((_, at) => columnLetter(at));
  const widths = sheet.columns.map(widthOf);
  function cell(value: Value, place: string, isHeading: boolean): string {
    if (isEmpty(value)) return `<c r="${place}" s="${STYLE.text}"/>`;
    if (typeof value === 'number') return `<c r="${place}" s="${STYLE.number}"><v>${value}</v></c>`;
    if (typeof value === 'string') {
      return `<c r="${place}" s="${isHeading ? STYLE.heading : STYLE.text}" t="s"><v>${indexOf(value)}</v></c>`;
    }
    const serial =
      Date.parse(`${value.day}T${value.time ?? '00:00'}:00Z`) / DAY_MS + SERIAL_OF_1970;
    return `<c r="${place}" s="${value.time ? STYLE.dateTime : STYLE.date}"><v>${serial}</v></c>`;
  }
  const rows = rowsOf(sheet).map((values, at) => {
    const cells = values.map((value, column) =>
      cell(value, `${letters[column]}${at + 1}`, at === 0),
    );
    return `<row r="${at + 1}"${heightOf(values, widths)}>${cells.join('')}</row>`;
  });
  const columns = widths.map(
    (width, at) => `<col min="${at + 1}" max="${at + 1}" width="${width}" customWidth="1"/>`,
  );
  return `<worksheet ${MAIN}><sheetPr><pageSetUpPr fitToPage="1"/></sheetPr>
<sheetViews><sheetView workbookViewId="0"><pane xSplit="1" ySplit="1" topLeftCell="B2" activePane="bottomRight" state="frozen"/></sheetView></sheetViews>
<cols>${columns.join('')}</cols><sheetData>${rows.join('')}</sheetData>
<autoFilter ref="${rangeOf(sheet).replaceAll('$', '')}"/><pageSetup orientation="landscape" fitToHeight="0"/></worksheet>`;
}

export async function writeXlsx(sheets: OutSheet[], pause: Pause): Promise<Uint8Array> {
  const strings = new Map<string, number>();
  const indexOf = (text: string): number => {
    if (!strings.has(text)) strings.set(text, strings.size);
    return strings.get(text) ?? 0;
  };
  const parts = fixedParts(sheets.map((sheet) => ({ name: sheet.name, range: rangeOf(sheet) })));
  for (const [index, sheet] of sheets.entries()) {
    parts[`xl/${sheetPath(index)}`] = sheetXml(sheet, indexOf);
    await pause((index + 1) / (sheets.length + 1));
  }
  const items = [...strings.keys()].map(
    (text) => `<si><t xml:space="preserve">${escaped(text)}</t></si>`,
  );
  parts['xl/sharedStrings.xml'] = `<sst ${MAIN}>${items.join('')}</sst>`;
  const files = Object.entries(parts).map(([path, xml]) => [
    path,
    utf8fromStringLoose(DECLARATION + xml),
  ]);
  return zipSync(Object.fromEntries(files), { level: 1 });
}
