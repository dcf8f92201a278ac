// Where a file's welds are, and what each column holds.
import type { ColumnRole, ColumnRoles } from '@/domain/weld-log';

import { findHeader, headerAt, type Header } from './columns/header';
import { proposeColumns, SINGLE_FIELDS } from './columns/propose-columns';
import { isOwnLayout } from './own-layout';
import { weldRows } from './rows/weld-rows';
import { textOf, type Table } from './table';

export interface Layout {
  table: Table;
  header: Header;
  columns: ColumnRoles;
}

export const NO_ID_COLUMN =
  'No column of weld IDs was found. A weld log needs a heading such as Weld No or Joint No.';

export const hasIdColumn = ({ columns }: Layout): boolean =>
  columns.some((role) => role?.field === 'code');

export function layoutAt(table: Table, headerIndex: number): Layout {
  const header = headerAt(table.rows, headerIndex);
  return { table, header, columns: proposeColumns(header, table.rows) };
}

/** With no header that it knows, the first of the fullest rows is offered for the user to map. */
export function layoutOf(table: Table): Layout {
  const counts = table.rows.slice(0, 30).map(({ cells }) => cells.filter(Boolean).length);
  return layoutAt(table, findHeader(table.rows)?.index ?? counts.indexOf(Math.max(...counts)));
}

/** Each sheet's layout, the likeliest log first: not a blank form, an example or a list of repairs. */
export function rankLayouts(tables: readonly Table[]): (Layout & { weldCount: number })[] {
  return tables
    .map((table) => {
      const layout = layoutOf(table);
      const { header, columns } = layout;
      const rows = header.score > 0 ? weldRows(table, header, columns, {}).rows : [];
      const sample = rows.slice(0, 200);
      const filled = columns.filter((role, at) => role && sample.some(({ cells }) => cells[at]));
      const id = columns.findIndex((role) => role?.field === 'code');
      const ids = new Set(rows.map(({ cells }) => textOf(cells[id])));
      const isAside = table.isHidden || /example|sample|template|instruction/i.test(table.name);
      const weight =
        (filled.length ** 1.5 * Math.log2(1 + ids.size + rows.length)) / (isAside ? 8 : 1);
      const merit = isOwnLayout(header.headings) ? Number.MAX_VALUE : weight + header.score / 1000;
      return { ...layout, weldCount: rows.length, merit };
    })
    .sort((a, b) => b.merit - a.merit);
}

/** The same for every file with those headings, so that what the user settled can be found again. */
export const headingsKey = ({ headings }: Header): string =>
  headings.join('\t').trimEnd().toUpperCase();

/** A field that takes one column leaves the one that had it. */
export function withRole(
  columns: ColumnRoles,
  column: number,
  role: ColumnRole | null,
): ColumnRoles {
  const taken = role && SINGLE_FIELDS.includes(role.field) ? role.field : null;
  return columns.map((old, at) => (at === column ? role : old?.field === taken ? null : old));
}
