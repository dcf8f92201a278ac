import type { ColumnRole, ColumnRoles, LogField } from '@/domain/weld-log';

import { ownRole } from '../own-layout';
import { looksLikeDate } from '../rows/log-dates';
import { textOf, type TableRow } from '../table';
import type { Header } from './header';
import type { Meaning } from './heading-meaning';
import { sideColumns } from './side-tables';
import { RESULT_WORD } from './spellings';

/** One column each. The others join the values of several. */
export const SINGLE_FIELDS: LogField[] = [
  'code',
  'size',
  'thickness',
  'weldDate',
  'weldType',
  'jointType',
  'shopOrField',
  'cutOutOn',
  'replaces',
];

const SAMPLED_ROWS = 2000;
const MOST_RESULT_WORDS = 12;
const REQUIREMENT = /^(y|n|yes|no|n\/a|-+|(not )?req(uired|'?d)?)$/i;

const valuesIn = (rows: readonly TableRow[], column: number): string[] =>
  rows.flatMap(({ cells }) => textOf(cells[column]) || []);

/** A column headed only `RT` may hold results, dates, report numbers or the extent required. */
function fieldByContent(
  rows: readonly TableRow[],
  column: number,
  method?: string,
): LogField | null {
  const cells = rows.flatMap((row) => row.cells[column] || []);
  const words = [...new Set(cells.map(textOf))];
  const mostly = (count: number): boolean => count > cells.length / 2;
  if (words.some((word) => RESULT_WORD.test(word))) return 'result';
  if (method !== 'VT' && words.length > 0 && words.every((word) => REQUIREMENT.test(word)))
    return null;
  if (mostly(cells.filter(looksLikeDate).length)) return 'resultDate';
  if (mostly(cells.filter((cell) => /^[\d.,]+ ?%$/.test(textOf(cell))).length)) return null;
  if (mostly(cells.filter((cell) => /^(RT|UT|MT|PT|VT)\b\D*$/i.test(textOf(cell))).length)) {
    return 'method';
  }
  return words.length > MOST_RESULT_WORDS ? 'reportNumber' : 'result';
}

/** Where numbers restart, the column that tells the welds apart: a sheet, a line or a spool. */
function restartColumn(
  rows: readonly TableRow[],
  roles: ColumnRoles,
  meanings: (Meaning | null)[],
): number | undefined {
  const id = roles.findIndex((role) => role?.field === 'code');
  const drawing = roles.findIndex((role) => role?.field === 'drawing');
  const welds = rows.filter(({ cells }) => cells[id]);
  const repeats = (...columns: number[]): number =>
    welds.length -
    new Set(welds.map(({ cells }) => columns.map((at) => textOf(cells[at])).join('\t'))).size;
  const unresolved = repeats(id, drawing);
  return (drawing < 0 ? ['sheet', 'line', 'spool'] : ['sheet'])
    .map((field) => meanings.findIndex((meaning) => meaning?.field === field))
    .find((column) => column >= 0 && repeats(id, drawing, column) < unresolved / 2);
}

/** The result that a plain `Date` follows, with at most one column, such as Inspector, between. */
function undatedResultBefore(column: number, meanings: (Meaning | null)[]): Meaning | null {
  const before = meanings[column - 1] ?? meanings[column - 2];
  if (!before || !['result', 'bare', 'reportNumber'].includes(before.field)) return null;
  const isDated = meanings.some((m) => {
    return m?.field === 'resultDate' && m.method === before.method && m.pass === before.pass;
  });
  return isDated ? null : before;
}

function roleOf(
  column: number,
  meanings: (Meaning | null)[],
  rows: readonly TableRow[],
): ColumnRole | null {
  const meaning = meanings[column];
  if (!meaning) return null;
  const { field, method, pass } = meaning;
  const has = (...fields: string[]): boolean => meanings.some((m) => m && fields.includes(m.field));
  switch (field) {
    case 'sheet': {
      // Structural drawings are called sheets: S-101.
      const isNamed = valuesIn(rows, column).some((sheet) => /^\p{L}.*\d/u.test(sheet));
      return isNamed && !has('drawing') ? { field: 'drawing' } : null;
    }
    case 'line':
      return { field: 'location' };
    case 'welderName':
      return has('welders') ? null : { field: 'welders', pass };
    case 'status': {
      const isResult = valuesIn(rows, column).some((word) => RESULT_WORD.test(word));
      return isResult && !has('result', 'bare') ? { field: 'result' } : null;
    }
    case 'bare': {
      const hasOwn = meanings.some((m) => m?.field === 'result' && m.method === method);
      const found = fieldByContent(rows, column, method);
      return !found || (found === 'result' && hasOwn) ? null : { field: found, method, pass };
    }
    case 'date':
    case 'laterDate': {
      const owner = undatedResultBefore(column, meanings);
      if (owner && (field === 'date' || owner.pass)) {
        return { field: 'resultDate', method: owner.method, pass: owner.pass };
      }
      const firstFree = meanings.findIndex(
        (m, at) => m?.field === 'date' && !undatedResultBefore(at, meanings),
      );
      return firstFree === column && !has('weldDate') ? { field: 'weldDate' } : null;
    }
    default:
      return { field, method, pass };
  }
}

/** What each column holds, by its heading and, where that is not enough, by its cells. */
export function proposeColumns(header: Header, allRows: readonly TableRow[]): ColumnRoles {
  if (header.score === 0) return header.headings.map(() => null);
  const rows = allRows.slice(header.index + 1, header.index + 1 + SAMPLED_ROWS);
  const bestFor = (field: string, among: (Meaning | null)[]): number => {
    const ranks = among.map((meaning, column) => {
      if (meaning?.field !== field) return 0;
      return meaning.rank + (rows.some(({ cells }) => cells[column]) ? 10 : 0);
    });
    return ranks.indexOf(Math.max(1, ...ranks));
  };
  const side = sideColumns(header, rows, bestFor('code', header.meanings));
  const meanings = header.meanings.map((meaning, column) => (side.has(column) ? null : meaning));
  const best = new Map(['drawing', ...SINGLE_FIELDS].map((one) => [one, bestFor(one, meanings)]));
  const roles = meanings.map((meaning, column) => {
    const isOutranked = (best.get(meaning?.field ?? '') ?? column) !== column;
    const role = isOutranked ? null : roleOf(column, meanings, rows);
    const own = ownRole(header.headings, column);
    return own === undefined ? role : own;
  });
  const restart = restartColumn(rows, roles, meanings);
  if (restart !== undefined) roles[restart] = { field: 'drawing' };
  return roles;
}
