// Every workbook but an .xlsx: an .xls above all, and also a web page, XML, .ods or .xlsb.
import { read, type CellObject, type WorkBook } from '@e965/xlsx';

import { mapInSlices, splitProgress, uncounted, type Progress } from '@/lib/progress';

import type { Table } from '../table';
import { locked } from './refusals';
import { PLAIN_STYLE } from './shown-cell';
import { TableBuilder } from './table-builder';
import { readXlsStyles } from './xls/xls-styles';

function parse(data: Uint8Array | string): WorkBook {
  try {
    return read(data, {
      type: typeof data === 'string' ? 'string' : 'array',
      ...{ dense: true, raw: true, cellNF: true, cellHTML: false },
      // For hidden columns, and for the records of an .xls.
      ...{ cellStyles: true, bookFiles: true },
    });
  } catch (error) {
    throw /password|encrypt/i.test(String(error)) ? locked() : error;
  }
}

export async function readOtherWorkbook(
  data: Uint8Array | string,
  progress: Progress,
): Promise<Table[]> {
  await progress();
  const book = parse(data);
  const { SheetNames, Sheets, Workbook } = book;
  await progress();
  const styles = await readXlsStyles(book, uncounted(progress));
  const undetectedStrikes = styles ? undefined : 'all';
  const tables: Table[] = [];
  for (const [position, [name, step]] of splitProgress(progress, SheetNames, () => 1).entries()) {
    const worksheet = Sheets[name] ?? {};
    const table = new TableBuilder(Boolean(Workbook?.WBProps?.date1904));
    function add({ t, v, w, z, f }: CellObject, row: number, column: number): void {
      if (t === 'z') return;
      const stored = styles?.(position, row, column);
      const { font, format } = stored ?? PLAIN_STYLE;
      const style = { font, format: z ?? format };
      const text = t === 's' ? String(v) : (w ?? String(v));
      if (t === 'e') table.addError(column, text);
      else if (typeof v === 'number') table.addNumber(column, v, style, f !== undefined);
      else table.addText(column, stored?.runsOf(text) ?? [{ text }], style);
    }
    worksheet['!cols']?.forEach((column, at) => column.hidden && table.hideColumns(at, at));
    // The arrays are sparse, and entries and forEach pass over their holes.
    const rows = Object.entries((worksheet['!data'] ?? []) as CellObject[][]);
    await mapInSlices(rows, step, ([key, cells]) => {
      const row = Number(key);
      table.startRow(row + 1, Boolean(worksheet['!rows']?.[row]?.hidden));
      cells.forEach((cell, column) => add(cell, row, column));
    });
    const isHidden = Boolean(Workbook?.Sheets?.[position]?.Hidden);
    tables.push(table.finish(worksheet['!merges'] ?? [], { name, isHidden, undetectedStrikes }));
  }
  return tables;
}
