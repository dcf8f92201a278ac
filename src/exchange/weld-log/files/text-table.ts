import Papa from 'papaparse';

import { Refusal } from '@/domain/failures';
import { mapInSlices, type Pause } from '@/domain/slices';

import { findHeader } from '../columns/header';
import type { Table, TableRow } from '../table';
import { MAX_ROWS, tooManyWelds } from './refusals';

const SEPARATORS = [',', ';', '\t', '|'];
const SAMPLE_LENGTH = 30_000;
/** How other programs keep Excel from turning 007 into 7. */
const TEXT_FORMULA = /^="(.*)"$/s;

const tidied = (cell: string): string => cell.replace(TEXT_FORMULA, '$1').trim();

/** Stops at the limit, without reading the rest. */
function parse(
  text: string,
  delimiter: string,
): { lines: [number, string[]][]; brokenRow?: number } {
  const lines: [number, string[]][] = [];
  let number = 0;
  let brokenRow: number | undefined;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    step({ data, errors }) {
      number++;
      if (errors.length > 0) brokenRow ??= number;
      if (data.some(tidied) && lines.push([number, data]) > MAX_ROWS) throw tooManyWelds();
    },
  });
  return { lines, brokenRow };
}

const rowOf = ([number, cells]: [number, string[]]): TableRow => ({
  number,
  cells: cells.map(tidied),
});

/** The one under which the headings make most sense. Counting them fails on titles and on `1,5`. */
function separatorOf(text: string): string {
  const tried = SEPARATORS.map((delimiter) => {
    const rows = parse(text.slice(0, SAMPLE_LENGTH), delimiter).lines.map(rowOf);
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

export async function readTextTable(typed: string, pause: Pause): Promise<Table> {
  const text = typed.replace(/\r\n?/g, '\n').replace(/[\0\x1a]/g, '');
  const delimiter = separatorOf(text);
  const tight = isSpaced(text, delimiter)
    ? text.replaceAll(`${delimiter} "`, `${delimiter}"`)
    : text;
  await pause(0);
  const { lines, brokenRow } = parse(tight, delimiter);
  if (brokenRow) {
    throw new Refusal(
      `Row ${brokenRow} has a quotation mark that is not closed, so its cells cannot be told apart. Mend it, or save the log as .xlsx.`,
    );
  }
  return { name: '', rows: await mapInSlices(lines, pause, rowOf), isHidden: false, isText: true };
}
