// The differences that suggest two rows with one ID are not the same weld.
import { weldFieldsWhere, type WeldFieldKey } from '@/domain/records/weld-fields';
import type { LoggedFacts, LoggedWeld } from '@/domain/weld-log/weld-log';
import { factText, WELD_FACT_NAMES } from '@/domain/welds/weld-facts';
import { weldIdKey } from '@/domain/welds/weld-ids';

import { saysNothing } from '../cells/cell-values';
import { isUnderstood } from '../columns/columns-for';
import type { Layout } from '../columns/layout';
import { knownMethod, plainWords, ROW_COUNTER } from '../columns/spellings';
import { isOwnLayout } from '../own-layout';
import { columnLetter, textOf, type TableRow } from '../table';

export interface ReadRow {
  weld: LoggedWeld;
  row: TableRow;
  /** The drawing or line that this row names or, if it names none, the last one or subheading above it. */
  section: string;
}

export interface Difference {
  /** -1 for a subheading that stands in no column of drawings. */
  column: number;
  heading: string;
  values: readonly [string, string];
  /** What would explain it: another role for the column, or its blanks meaning the value above. */
  explanation: 'drawing' | 'method' | 'above' | null;
}

const PLACES = weldFieldsWhere(({ log }) => log.describes === 'place');
const COMPARED = weldFieldsWhere(({ log }) => log.describes !== 'row');

/** The facts for which both rows have values that differ. Remarks are ignored. */
export const clashingFacts = (a: LoggedFacts, b: LoggedFacts): WeldFieldKey[] =>
  COMPARED.filter((fact) => {
    if (!a[fact]?.length || !b[fact]?.length || a[fact] === b[fact]) return false;
    return weldIdKey(factText(a, fact)) !== weldIdKey(factText(b, fact));
  });

/** Returns a function that compares two rows, of which the caller knows the clashing facts. */
export function rowComparer({
  header: { headings },
  columns,
}: Layout): (first: ReadRow, later: ReadRow, clashes: WeldFieldKey[]) => Difference[] {
  const columnOf = (...fields: string[]): number =>
    columns.findIndex((role) => role && fields.includes(role.field));
  const unread = isOwnLayout(headings)
    ? []
    : headings.flatMap((_, at) => (isUnderstood(columns[at]) ? [] : at));
  const counters = unread.filter((at) => ROW_COUNTER.test(plainWords(headings[at] ?? '')));

  function inUnreadColumn(first: ReadRow, later: ReadRow, column: number): Difference | [] {
    const [a, b] = [textOf(first.row.cells[column]), textOf(later.row.cells[column])];
    if (a === b || weldIdKey(a) === weldIdKey(b) || (saysNothing(a) && saysNothing(b))) return [];
    const countsRows = Number(b) - Number(a) === later.row.number - first.row.number;
    if (countsRows && counters.includes(column)) return [];
    return {
      column,
      heading: headings[column] || `column ${columnLetter(column)}`,
      values: [a, b],
      explanation: knownMethod(a) && knownMethod(b) ? 'method' : 'drawing',
    };
  }

  function inSections(first: ReadRow, later: ReadRow): Difference[] {
    const isNamed = ({ weld }: ReadRow): boolean => Boolean(weld.drawing ?? weld.facts.line);
    if (first.section === later.section || (isNamed(first) && isNamed(later))) return [];
    const column = columnOf('drawing', 'line');
    const [heading, values] = [
      headings[column] ?? 'subheading',
      [first.section, later.section] as const,
    ];
    return [{ column, heading, values, explanation: 'above' }];
  }

  return (first, later, clashes) => [
    ...inSections(first, later),
    ...unread.flatMap((column) => inUnreadColumn(first, later, column)),
    ...clashes.map((fact): Difference => ({
      column: columnOf(fact),
      heading: headings[columnOf(fact)] ?? WELD_FACT_NAMES[fact],
      values: [factText(first.weld.facts, fact), factText(later.weld.facts, fact)],
      explanation: PLACES.includes(fact) && columnOf(fact) >= 0 ? 'drawing' : null,
    })),
  ];
}
