import Papa from 'papaparse';

import { Refusal } from '@/domain/failures';

import { findHeader } from '../columns/header';
import type { Table, TableRow } from '../table';
import { MAX_ROWS, tooManyWelds } from './refusals';

const SEPARATORS = [',', ';', '\t', '|'];
const SAMPLE_LENGTH = 30_000;
/** How other programs keep Excel from turning 007 into 7. */
const TEXT_FORMULA = /^="(.*)"$/s;

function rowsOf(records: string[][]): TableRow[] {
  return records.flatMap((record, index) => {
    const cells = record.map((cell) => cell.replace(TEXT_FORMULA, '$1').trim());
    return cells.some(Boolean) ? { number: index + 1, cells } : [];
  });
}

/** The one under which the headings make most sense. Counting them fails on titles and on `1,5`. */
function separatorOf(text: string): string {
  const tried = SEPARATORS.map((delimiter) => {
    const rows = rowsOf(Papa.parse<string[]>(text.slice(0, SAMPLE_LENGTH), { delimiter }).data);
    const splitRows = rows.filter(({ cells }) => cells.length > 1).length;
    return { delimiter, score: findHeader(rows)?.score ?? 0, splitRows };
  });
  return tried.sort((a, b) => b.score - a.score || b.splitRows - a.splitRows)[0]?.delimiter ?? ',';
}

/** Typed by hand, with a space after each separator, which would hide an opening quotation mark. */
function isSpaced(text: string, separator: string): boolean {
  const count = (sought: string): number => text.slice(0, SAMPLE_LENGTH).split(sought).length;
  return count(`${separator} `) > 0.75 * count(separator);
}

export function readTextTable(typed: string): Table {
  const text = typed.replace(/\r\n?/g, '\n').replace(/[\0\x1a]/g, '');
  const delimiter = separatorOf(text);
  const tight = isSpaced(text, delimiter)
    ? text.replaceAll(`${delimiter} "`, `${delimiter}"`)
    : text;
  const { data, errors } = Papa.parse<string[]>(tight, { delimiter, newline: '\n' });
  const [broken] = errors;
  if (broken) {
    throw new Refusal(
      `Row ${(broken.row ?? 0) + 1} has a quotation mark that is not closed, so its cells cannot be told apart. Mend it, or save the log as .xlsx.`,
    );
  }
  const rows = rowsOf(data);
  if (rows.length > MAX_ROWS) throw tooManyWelds();
  return { name: '', rows, isHidden: false, isText: true };
}
