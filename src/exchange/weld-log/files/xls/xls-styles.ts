// SheetJS gives the values of an .xls and drops their fonts, so a struck-out result would count.
// This reads just the fonts, from the records of Excel 97 and later.
import { CFB, type WorkBook } from '@e965/xlsx';

import type { Progress } from '@/lib/progress';

import { PLAIN_STYLE, type CellStyle, type Font, type TextRun } from '../shown-cell';
import { RecordReader } from './records';

const [EXCEL_97, FONT, STYLE, WORKSHEET, SHARED_TEXTS] = [0x600, 0x31, 0xe0, 0x85, 0xfc];
const [SHARED_TEXT_CELL, NUMBER_CELLS] = [0xfd, 0xbd];
/** A formula, two kinds of number, two of text, and a truth value. */
const OTHER_CELLS = new Set([0x06, 0x203, 0x27e, 0x204, 0xd6, 0x205]);
const [COLUMNS, RECORDS_AT_ONCE] = [256, 1000];

type FontChange = { from: number; font: Font | undefined };

type StyleFinder = (
  worksheet: number,
  row: number,
  column: number,
) => CellStyle & { runsOf(text: string): TextRun[] };

function readFont(record: RecordReader): Font {
  record.skip(2);
  const isStruck = (record.read(2) & 8) > 0;
  record.skip(10);
  const length = record.read(1);
  const width = length > 0 && record.read(1) & 1 ? 2 : 1;
  const name = String.fromCharCode(...Array.from({ length }, () => record.read(width)));
  return { name, isStruck };
}

/** By each shared text's number. */
function readFontChanges(record: RecordReader, fonts: readonly Font[]): Map<number, FontChange[]> {
  const changes = new Map<number, FontChange[]>();
  record.skip(4);
  for (let text = 0, count = record.read(4); text < count && record.hasMore(); text++) {
    const characters = record.read(2);
    const flags = record.read(1);
    const length = flags & 8 ? record.read(2) : 0;
    const phoneticBytes = flags & 4 ? record.read(4) : 0;
    record.skipCharacters(characters, flags);
    const change = (): FontChange => ({ from: record.read(2), font: fonts[record.read(2)] });
    if (length > 0) changes.set(text, Array.from({ length }, change));
    record.skip(phoneticBytes);
  }
  return changes;
}

const runsOf = (text: string, changes: readonly FontChange[] = []): TextRun[] => [
  { text: text.slice(0, changes[0]?.from) },
  ...changes.map(({ from, font }, at) => ({ text: text.slice(from, changes[at + 1]?.from), font })),
];

/** Null for any other kind of workbook. */
export async function readXlsStyles(
  book: WorkBook,
  progress: Progress,
): Promise<StyleFinder | null> {
  const stream = 'cfb' in book && book.cfb && CFB.find(book.cfb, '/Workbook')?.content;
  const record = new RecordReader(new Uint8Array(stream || []));
  if (!record.next() || record.read(2) !== EXCEL_97) return null;

  const [fonts, styles]: [Font[], CellStyle[]] = [[], []];
  type Cells = Map<number, { style: number; text?: number }>;
  const worksheetsByStart = new Map<number, Cells>();
  let cells: Cells = new Map();
  let changes = new Map<number, FontChange[]>();
  for (let count = 0; record.next(); count++) {
    if (count % RECORDS_AT_ONCE === 0) await progress();
    const { type } = record;
    cells = worksheetsByStart.get(record.start) ?? cells;
    // No font has the number 4.
    if (type === FONT) fonts[fonts.length === 4 ? 5 : fonts.length] = readFont(record);
    else if (type === STYLE) {
      styles.push({ font: fonts[record.read(2)] ?? PLAIN_STYLE.font, format: record.read(2) });
    } else if (type === WORKSHEET) worksheetsByStart.set(record.read(4), new Map());
    else if (type === SHARED_TEXTS) changes = readFontChanges(record, fonts);
    else if (type === SHARED_TEXT_CELL || type === NUMBER_CELLS || OTHER_CELLS.has(type)) {
      let place = record.read(2) * COLUMNS + record.read(2);
      const style = record.read(2);
      cells.set(place, { style, text: type === SHARED_TEXT_CELL ? record.read(4) : undefined });
      // Each number follows its style, and the last column's number ends the record.
      while (type === NUMBER_CELLS && record.left > 6) {
        record.read(4);
        cells.set(++place, { style: record.read(2) });
      }
    }
  }
  const worksheets = [...worksheetsByStart.values()];
  return (worksheet, row, column) => {
    const { style = -1, text = -1 } = worksheets[worksheet]?.get(row * COLUMNS + column) ?? {};
    const { font, format } = styles[style] ?? PLAIN_STYLE;
    return { font, format, runsOf: (whole) => runsOf(whole, changes.get(text)) };
  };
}
