// A log that runs over several worksheets: one for each month, area or isometric.
import { weldIdKey } from '@/domain/welds/weld-ids';

import type { Layout } from './columns/layout';
import { headingsKey, isAside, withoutHidden, type RankedLayout } from './find-layout';
import { WORKSHEET_SPAN, textOf, type Table, type TableRow } from './table';

const bodyOf = ({ table, header }: Layout): TableRow[] => table.rows.slice(header.index + 1);

/** Whether most worksheets start again at an ID that another has used. */
function idsRestart(worksheets: readonly Layout[], idColumn: number): boolean {
  const firsts = worksheets.map((worksheet) => {
    const first = bodyOf(worksheet).find(({ cells }) => cells[idColumn]);
    return weldIdKey(textOf(first?.cells[idColumn]));
  });
  return new Set(firsts).size <= worksheets.length / 2;
}

/**
 * Joins the likeliest worksheet and all that have its headings, in the workbook's order. Null if
 * there is no other. Where IDs restart and no column names the drawing, the worksheet's name does.
 */
export function joinWorksheets(
  tables: readonly Table[],
  ranked: readonly RankedLayout[],
): Layout | null {
  const [best] = ranked;
  if (!best) return null;
  const worksheets = ranked
    .filter(({ header }) => headingsKey(header) === headingsKey(best.header))
    .filter(({ table, weldCount }) => weldCount > 0 && !isAside(table))
    .sort((a, b) => tables.indexOf(a.table) - tables.indexOf(b.table));
  const [first] = worksheets;
  if (!first || worksheets.length < 2) return null;

  const columnOf = (name: string): number => best.columns.findIndex((role) => role?.field === name);
  const namesDrawing = columnOf('drawing') < 0 && idsRestart(worksheets, columnOf('code'));
  const { headings } = first.header;
  const withLast = <Item>(items: readonly Item[], last: Item): Item[] =>
    namesDrawing ? Object.assign([...items], { [headings.length]: last }) : [...items];
  const rows = worksheets.flatMap((worksheet, index) =>
    bodyOf(worksheet).map((row) => ({
      ...row,
      number: (index + 1) * WORKSHEET_SPAN + row.number,
      // Adds no name to a row with only an ID, which would then be read as a weld.
      cells:
        row.cells.filter(Boolean).length > 1
          ? withLast(row.cells, worksheet.table.name)
          : row.cells,
    })),
  );
  const hiddenColumns = new Set(
    worksheets.flatMap(({ table }) => [...(table.hiddenColumns ?? [])]),
  );
  const table: Table = {
    ...first.table,
    hiddenColumns,
    undetectedStrikes: worksheets.find(({ table }) => table.undetectedStrikes)?.table
      .undetectedStrikes,
    name: `All ${worksheets.length} sheets`,
    parts: worksheets.map((worksheet) => worksheet.table.name),
    rows: first.table.rows.slice(0, first.header.index + 1).concat(rows),
  };
  return {
    table,
    header: { ...first.header, headings: withLast(headings, 'Sheet') },
    columns: withLast(withoutHidden(best.columns, table), { field: 'drawing' }),
  };
}
