import { weldFieldsWhere } from '@/domain/records/weld-fields';
import type { ColumnRole, ColumnRoles, LogField } from '@/domain/weld-log/weld-log';

import { looksLikeDate } from '../cells/log-dates';
import { ownFieldLabels } from '../own-cells';
import { isOwnLayout, ownRole } from '../own-layout';
import { textOf, type Table, type TableRow } from '../table';
import type { Header } from './header';
import type { Meaning } from './heading-meaning';
import { sideColumns } from './side-tables';
import { MOST_RESULT_WORDS, withRolesByValues } from './unknown-columns';
import { isVerdictWord } from './verdicts';

/** Fields that take one column each. The others join the values of several. */
export const SINGLE_FIELDS: LogField[] = [
  'code',
  'sheet',
  ...weldFieldsWhere(({ log }) => log.columns === 'one'),
  'cutOutOn',
  'replaces',
];

const SAMPLED_ROWS = 2000;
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
  if (words.slice(0, 100).some(isVerdictWord)) return 'result';
  if (method !== 'VT' && words.length > 0 && words.every((word) => REQUIREMENT.test(word)))
    return null;
  if (mostly(cells.filter(looksLikeDate).length)) return 'resultDate';
  if (mostly(cells.filter((cell) => /^[\d.,]+ ?%$/.test(textOf(cell))).length)) return null;
  if (mostly(cells.filter((cell) => /^(RT|UT|MT|PT|VT)\b\D*$/i.test(textOf(cell))).length)) {
    return 'method';
  }
  return words.length > MOST_RESULT_WORDS ? 'reportNumber' : 'result';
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
      return isNamed && !has('drawing') ? { field: 'drawing' } : { field };
    }
    case 'welderName':
      return has('welders') ? null : { field: 'welders', pass };
    case 'status': {
      const isResult = [...new Set(valuesIn(rows, column))].some(isVerdictWord);
      return isResult && !has('result', 'bare') ? { field: 'result' } : null;
    }
    case 'bare': {
      const hasOwn = meanings.some(
        (m) => m?.field === 'result' && m.method === method && m.pass === pass,
      );
      const found = fieldByContent(rows, column, method);
      return !found || (found === 'result' && hasOwn) ? null : { field: found, method, pass };
    }
    case 'date': {
      const owner = undatedResultBefore(column, meanings);
      if (owner) return { field: 'resultDate', method: owner.method, pass: owner.pass };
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
export function proposeColumns(header: Header, table: Table): ColumnRoles {
  if (header.score === 0) return header.headings.map(() => null);
  const { headings } = header;
  const body = table.rows.slice(header.index + 1);
  const rows = body.slice(0, SAMPLED_ROWS);
  const isHidden = (column: number): boolean => Boolean(table.hiddenColumns?.has(column));
  const labels = ownFieldLabels(headings, body);
  const labelOf = (column: number): string | undefined => labels.get(headings[column] ?? '');
  const shown = header.meanings.map((meaning, column) =>
    isHidden(column) || labelOf(column) ? null : meaning,
  );
  const bestFor = (field: string, among: (Meaning | null)[]): number => {
    const ranks = among.map((meaning, column) => {
      if (meaning?.field !== field) return 0;
      return meaning.rank + (rows.some(({ cells }) => cells[column]) ? 10 : 0);
    });
    return ranks.indexOf(Math.max(1, ...ranks));
  };
  const side = sideColumns(header, rows, bestFor('code', shown));
  const meanings = shown.map((meaning, column) => (side.has(column) ? null : meaning));
  const best = new Map(['drawing', ...SINGLE_FIELDS].map((one) => [one, bestFor(one, meanings)]));
  const roles = meanings.map((meaning, column) => {
    const label = labelOf(column);
    if (label && !isHidden(column)) return { field: 'own', label } as const;
    const isOutranked = (best.get(meaning?.field ?? '') ?? column) !== column;
    const role = isOutranked ? null : roleOf(column, meanings, rows);
    const own = isHidden(column) ? null : ownRole(headings, column);
    return own === undefined ? role : own;
  });
  if (isOwnLayout(headings)) return roles;
  // A column headed only Type or Process can be the examination's.
  const open = header.meanings.flatMap((meaning, column) => {
    const isVague = !meaning || ['weldType', 'process'].includes(meaning.field);
    return isVague && headings[column] && !isHidden(column) && !side.has(column) ? column : [];
  });
  return withRolesByValues(roles, open, headings, body);
}
