import { utils, type Range } from '@e965/xlsx';

import type { Table } from '../../table';
import { PLAIN_STYLE, type TextRun } from '../shown-cell';
import { TableBuilder } from '../table-builder';
import type { Archive } from './archive';
import { isTrue, readXml, type Attributes } from './read-xml';
import { richTextReader, withoutEscapes } from './rich-text';
import type { Styles } from './styles';

/** What all of a workbook's worksheets share. */
export interface Workbook {
  styles: Styles;
  texts: TextRun[][];
  is1904: boolean;
  /** Written by a program that leaves its formulas to the spreadsheet that opens it. */
  isUncalculated: boolean;
}

export interface ListedWorksheet {
  name: string;
  isHidden: boolean;
  path: string;
}

/** 2 for `C7`. */
function columnOf(address: string): number {
  let column = 0;
  for (let at = 0; address.charCodeAt(at) > 64; at++) {
    column = 26 * column + (address.charCodeAt(at) & 31);
  }
  return column - 1;
}

export async function readWorksheet(
  archive: Archive,
  { path, ...worksheet }: ListedWorksheet,
  { styles, texts, is1904, isUncalculated }: Workbook,
): Promise<Table> {
  const table = new TableBuilder(is1904);
  const merges: Range[] = [];
  const inline = richTextReader();
  let [row, column, text, isFormula, isInline] = [0, -1, '', false, false];
  let undetectedStrikes: Table['undetectedStrikes'];
  let cell: Attributes = {};
  let value: string | undefined;

  function addCell(): void {
    const { t: type = 'n', s = 0 } = cell;
    const style = styles.cells[Number(s)] ?? PLAIN_STYLE;
    const runs = inline.take();
    if (runs.length > 0) table.addText(column, runs, style);
    else if (!value || (isFormula && isUncalculated && type === 'n' && value === '0')) {
      const givesEmptyText = type === 'str' && value === '';
      if (isFormula && !givesEmptyText) table.leaveOut({ column, cause: 'formula', text: '' });
    } else if (type === 's') table.addText(column, texts[Number(value)] ?? [], style);
    else if (type === 'e') table.addError(column, value);
    else if (type === 'b')
      table.addText(column, [{ text: isTrue(value) ? 'TRUE' : 'FALSE' }], style);
    else if (type === 'n' && !Number.isNaN(Number(value))) {
      table.addNumber(column, Number(value), style, isFormula);
    } else table.addText(column, [{ text: withoutEscapes(value) }], style);
  }

  await readXml(archive, path, {
    // A row or a cell that names no place follows the one before it.
    open(name, attributes) {
      if (isInline) inline.open(name, attributes);
      else if (name === 'c') {
        cell = attributes();
        column = cell.r ? columnOf(cell.r) : column + 1;
        value = undefined;
        isFormula = false;
      } else if (name === 'v') text = '';
      else if (name === 'f') isFormula = true;
      else if (name === 'is') isInline = true;
      else if (name === 'row') {
        const { r, hidden, ht } = attributes();
        row = Number(r ?? row + 1);
        column = -1;
        table.startRow(row, isTrue(hidden) || Number(ht) === 0);
      } else if (name === 'col') {
        const { min, max, hidden, width } = attributes();
        if (isTrue(hidden) || Number(width) === 0)
          table.hideColumns(Number(min) - 1, Number(max) - 1);
      } else if (name === 'mergeCell') merges.push(utils.decode_range(attributes().ref ?? ''));
      else if (name === 'cfRule' && styles.conditional[Number(attributes().dxfId)]?.isStruck) {
        undetectedStrikes = 'conditional';
      }
    },
    text: (more) => (isInline ? inline.text(more) : (text += more)),
    close(name) {
      if (name === 'is') isInline = false;
      else if (isInline) inline.close(name);
      else if (name === 'v') value = text;
      else if (name === 'c') addCell();
    },
  });
  return table.finish(merges, { ...worksheet, undetectedStrikes });
}
