// Where a file's welds are, and what each column holds.
import type { ColumnRole, ColumnRoles, SavedMapping } from '@/domain/weld-log/weld-log';
import { noProgress, splitProgress } from '@/lib/progress';

import { findHeader, HEADER_SEARCH_ROWS, headerAt, type Header } from './columns/header';
import type { Layout } from './columns/layout';
import { proposeColumns, SINGLE_FIELDS } from './columns/propose-columns';
import { isOwnLayout } from './own-layout';
import { weldRows } from './rows/weld-rows';
import { textOf, type Table } from './table';

export const NO_ID_COLUMN =
  'No column of weld IDs was found. A weld log needs a heading such as Weld No or Joint No, in a column that is not hidden.';

export const hasIdColumn = ({ columns }: Layout): boolean =>
  columns.some((role) => role?.field === 'code');

/** A hidden column is often out of date, so it is read only if it was chosen while hidden. */
export const withoutHidden = (columns: ColumnRoles, { hiddenColumns }: Table): ColumnRoles =>
  columns.map((role, at) => (hiddenColumns?.has(at) && !role?.isChosenHidden ? null : role));

type Saved = ReadonlyMap<string, SavedMapping>;

/** Uses the columns that the user saved for these headings, or else proposes some. */
export function layoutAt(table: Table, headerIndex: number, saved: Saved): Layout {
  const header = headerAt(table.rows, headerIndex);
  const savedColumns = saved.get(headingsKey(header))?.columns;
  const columns = savedColumns
    ? withoutHidden(
        header.headings.map((_, column) => savedColumns[column] ?? null),
        table,
      )
    : proposeColumns(header, table);
  return { table, header, columns, isCorrected: Boolean(savedColumns) };
}

/** With no header that it knows, the first of the fullest rows is offered for the user to map. */
function headerIndexOf({ rows }: Table, saved: Saved): number {
  const top = rows.slice(0, HEADER_SEARCH_ROWS);
  const found = findHeader(rows);
  if (found && saved.has(headingsKey(found))) return found.index;
  const remembered = top.findIndex(({ cells }, index) => {
    // A saved key contains its last heading, which rules most rows out cheaply.
    const last = textOf(cells.findLast(Boolean)).replace(/\s+/g, ' ').toUpperCase();
    return (
      [...saved.keys()].some((key) => key.includes(last)) &&
      saved.has(headingsKey(headerAt(rows, index)))
    );
  });
  const counts = top.map(({ cells }) => cells.filter(Boolean).length);
  return remembered >= 0 ? remembered : (found?.index ?? counts.indexOf(Math.max(...counts)));
}

export interface RankedLayout extends Layout {
  weldCount: number;
}

export const isAside = ({ isHidden, name }: Table): boolean =>
  isHidden || /example|sample|template|instruction/i.test(name);

/**
 * Each worksheet's layout, the likeliest log first: not a blank form, an example or a list of
 * repairs.
 */
export async function rankLayouts(
  tables: readonly Table[],
  saved: Saved = new Map(),
  progress = noProgress,
): Promise<RankedLayout[]> {
  const ranked: (RankedLayout & { merit: number })[] = [];
  for (const [table, step] of splitProgress(progress, tables, ({ rows }) => rows.length)) {
    await step();
    const layout = layoutAt(table, headerIndexOf(table, saved), saved);
    const { header, columns } = layout;
    const rows = hasIdColumn(layout)
      ? (await weldRows(layout, { takesHiddenRows: true }, step)).rows
      : [];
    const sample = rows.slice(0, 200);
    const filled = columns.filter((role, at) => role && sample.some(({ cells }) => cells[at]));
    const weight = filled.length * Math.log2(1 + rows.length) + header.score / 1000;
    const favour = isAside(table) ? 1 / 8 : saved.has(headingsKey(header)) ? 8 : 1;
    const merit = isOwnLayout(header.headings) ? Number.MAX_VALUE : weight * favour;
    ranked.push({ ...layout, weldCount: rows.length, merit });
  }
  return ranked.sort((a, b) => b.merit - a.merit);
}

/** The same for every file with those headings, so that the user's saved mapping is found again. */
export const headingsKey = ({ headings }: Header): string =>
  headings.join('\t').trimEnd().toUpperCase();

/** The user's choice for a column. A field that takes one column leaves the one that had it. */
export function withRole(layout: Layout, column: number, role: ColumnRole | null): Layout {
  const taken = role && SINGLE_FIELDS.includes(role.field) ? role.field : null;
  const chosen =
    role && layout.table.hiddenColumns?.has(column) ? { ...role, isChosenHidden: true } : role;
  const columns = layout.columns.map((old, at) =>
    at === column ? chosen : old?.field === taken ? null : old,
  );
  return { ...layout, columns, isCorrected: true };
}
