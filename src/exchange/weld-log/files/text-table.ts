import Papa from 'papaparse';

import type { Progress } from '@/lib/progress';

import { findHeader } from '../columns/header';
import { MOST_COLUMNS, type Table, type TableRow } from '../table';
import { LONGEST_ROW, MAX_ROWS, rowTooLong, tooManyWelds, unclosedQuote } from './refusals';

const SEPARATORS = [',', ';', '\t', '|'];
/** How many characters are tried with each separator, and parsed at a time. */
const STRETCH = 30_000;
/** Old Windows programs add it. */
const END_OF_FILE = '\x1a';
/** How other programs keep Excel from turning 007 into 7. */
const TEXT_FORMULA = /^="(.*)"$/s;

const tidied = (cell: string): string => cell && cell.replace(TEXT_FORMULA, '$1').trim();

interface Line {
  cells: string[];
  isBroken: boolean;
  /** Where the next line begins. */
  end: number;
}

function linesOf(text: string, delimiter: string): Line[] {
  const lines: Line[] = [];
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    step({ data, errors, meta }) {
      const cells = data.slice(0, MOST_COLUMNS).map(tidied);
      lines.push({ cells, isBroken: errors.length > 0, end: meta.cursor });
    },
  });
  return lines;
}

/** The non-empty lines as rows. `before` is the number of earlier lines in the file. */
const rowsOf = (lines: readonly Line[], before = 0): TableRow[] =>
  lines.flatMap(({ cells }, at) => (cells.some(Boolean) ? { number: before + at + 1, cells } : []));

/**
 * A stretch at a time, less its last line, which may be cut short. Blank lines are only counted,
 * since a spreadsheet can write millions of them.
 */
async function allRows(text: string, delimiter: string, progress: Progress): Promise<TableRow[]> {
  const blankStart = new RegExp(`^(?:[\\s${delimiter}]+|""(?!"))*`);
  const blankLines = new RegExp(`\\n[\\s"${delimiter}]{16,200}\\n`);
  const rows: TableRow[] = [];
  for (let start = 0, before = 0, length = STRETCH; start < text.length;) {
    await progress(start / text.length);
    let stretch = text.slice(start, start + length);
    const blank = blankStart.exec(stretch)?.[0] ?? '';
    if (blank.includes('\n')) {
      start += blank.lastIndexOf('\n') + 1;
      before += blank.length - blank.replace(/\n+/g, '').length;
      continue;
    }
    // Not on a second try, when the blank lines have turned out to be inside a cell.
    const cut = length === STRETCH ? stretch.search(blankLines) : -1;
    if (cut >= 0) stretch = stretch.slice(0, cut + 1);
    const lines = linesOf(stretch, delimiter);
    const isLast = start + stretch.length >= text.length;
    const unfinished = isLast ? undefined : lines.pop();
    if (lines.length === 0 && length > LONGEST_ROW) {
      throw (unfinished?.isBroken ? unclosedQuote : rowTooLong)(before + 1);
    }
    const broken = lines.findIndex(({ isBroken }) => isBroken);
    if (broken >= 0) throw unclosedQuote(before + broken + 1);
    for (const row of rowsOf(lines, before)) if (rows.push(row) > MAX_ROWS) throw tooManyWelds();
    start += isLast ? length : (lines.at(-1)?.end ?? 0);
    before += lines.length;
    length = lines.length > 0 ? STRETCH : 2 * length;
  }
  return rows;
}

/**
 * Picks the separator that gives the best header. Counting separators fails on titles and on `1,5`.
 */
async function separatorOf(text: string, progress: Progress): Promise<string> {
  const tried = [];
  for (const delimiter of SEPARATORS) {
    await progress();
    const rows = rowsOf(linesOf(text.slice(0, STRETCH), delimiter));
    const splitRows = rows.filter(({ cells }) => cells.length > 1).length;
    tried.push({ delimiter, score: findHeader(rows)?.score ?? 0, splitRows });
  }
  return tried.sort((a, b) => b.score - a.score || b.splitRows - a.splitRows)[0]?.delimiter ?? ',';
}

/** Typed by hand, with a space after each separator, which would hide an opening quotation mark. */
function isSpaced(text: string, separator: string): boolean {
  const count = (sought: string): number => text.slice(0, STRETCH).split(sought).length;
  return count(`${separator} `) > 0.75 * count(separator);
}

/** With one kind of line end, and without the byte-order marks that joining files leaves. */
async function plainLines(typed: string, progress: Progress): Promise<string> {
  const pieces: string[] = [];
  for (let start = 0, end; start < typed.length; start = end) {
    await progress();
    end = start + STRETCH;
    if (typed.startsWith('\r\n', end - 1)) end++;
    const piece = typed.slice(start, end);
    pieces.push(piece.replaceAll('\r\n', '\n').replaceAll('\r', '\n').replaceAll('\n\uFEFF', '\n'));
  }
  return pieces.join('');
}

export async function readTextTable(typed: string, progress: Progress): Promise<Table> {
  const text = await plainLines(typed.endsWith(END_OF_FILE) ? typed.slice(0, -1) : typed, progress);
  const delimiter = await separatorOf(text, progress);
  const tight = isSpaced(text, delimiter)
    ? text.replaceAll(`${delimiter} "`, `${delimiter}"`)
    : text;
  return {
    name: '',
    rows: await allRows(tight, delimiter, progress),
    isHidden: false,
    isText: true,
  };
}
