// A log that runs over several worksheets: one for each month, area or isometric.
import { weldIdKey } from '@/domain/welds/weld-ids';

import type { Layout } from './columns/layout';
import { headingsKey, isAside, withoutHidden, type RankedLayout } from './find-layout';
import { SHEET_SPAN, textOf, type Table, type TableRow } from './table';

const bodyOf = ({ table, header }: Layout): TableRow[] => table.rows.slice(header.index + 1);

/** Whether most worksheets start again at an ID that another has used. */
function idsRestart(sheets: readonly Layout[], idColumn: number): boolean {
  const firsts = sheets.map((sheet) => {
    const first = bodyOf(sheet).find(({ cells }) => cells[idColumn]);
    return weldIdKey(textOf(first?.cells[idColumn]));
  });
  return new Set(firsts).size <= sheets.length / 2;
}

/**
 * Joins the likeliest worksheet and all that have its headings, in the workbook's order. Null if
 * there is no other. Where IDs restart and no column names the drawing, the worksheet's name does.
 */
export function sheetsTogether(
  tables: readonly Table[],
  ranked: readonly RankedLayout[],
): Layout | null {
  const [best] = ranked;
  if (!best) return null;
  const sheets = ranked
    .filter(({ header }) => headingsKey(header) === headingsKey(best.header))
    .filter(({ table, weldCount }) => weldCount > 0 && !isAside(table))
    .sort((a, b) => tables.indexOf(a.table) - tables.indexOf(b.table));
  const [first] = sheets;
  if (!first || sheets.length < 2) return null;

  const columnOf = (name: string): number => best.columns.findIndex((role) => role?.field === name);
  const namesDrawing = columnOf('drawing') < 0 && idsRestart(sheets, columnOf('code'));
  const { headings } = first.header;
  const withLast = <Item>(items: readonly Item[], last: Item): Item[] =>
    namesDrawing ? Object.assign([...items], { [headings.length]: last }) : [...items];
  const rows = sheets.flatMap((sheet, index) =>
    bodyOf(sheet).map((row) => ({
      ...row,
      number: (index + 1) * SHEET_SPAN + row.number,
      // Adds no name to a row with only an ID, which would then be read as a weld.
      cells:
        row.cells.filter(Boolean).length > 1 ? withLast(row.cells, sheet.table.name) : row.cells,
    })),
  );
  const hiddenColumns = new Set(sheets.flatMap(({ table }) => [...(table.hiddenColumns ?? [])]));
  const table: Table = {
    ...first.table,
    hiddenColumns,
    unseenStrikes: sheets.find(({ table }) => table.unseenStrikes)?.table.unseenStrikes,
    name: `All ${sheets.length} sheets`,
    parts: sheets.map((sheet) => sheet.table.name),
    rows: first.table.rows.slice(0, first.header.index + 1).concat(rows),
  };
  return {
    table,
    header: { ...first.header, headings: withLast(headings, 'Sheet') },
    columns: withLast(withoutHidden(best.columns, table), { field: 'drawing' }),
  };
}
