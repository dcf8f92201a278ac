// What the preview says of the file as a whole: what is not read, and what was guessed.
import { firstFew } from '@/domain/records/wording';
import { LOG_FIELD_NAMES } from '@/domain/weld-log/weld-log';

import type { Layout } from './columns/layout';
import { isOwnLayout } from './own-layout';
import type { WeldRows } from './rows/weld-rows';
import { cellAddress, columnLetter, rowPlace, type LeftOut, type TableRow } from './table';

const MOST_NAMED = 6;

const ABOUT_CELLS: Record<LeftOut['cause'], (places: string) => string> = {
  struck: (places) => `What is struck out is not imported: ${places}.`,
  formula: (places) =>
    `Formulas with no saved value are not imported: ${places}. Open the file in a spreadsheet and save it, so that it holds their values.`,
  error: (places) => `Cells that show an error are not imported: ${places}.`,
  date: (places) =>
    `The spreadsheet has turned values such as 1-2 or 3/4 into dates, which are not imported: ${places}. Format those cells as text and type them again.`,
};

const named = (places: readonly string[]): string => firstFew(places, MOST_NAMED);

function cellNotices({ table, columns }: Layout, rows: readonly TableRow[]): string[] {
  return Object.entries(ABOUT_CELLS).flatMap(([cause, sentence]) => {
    const places = rows.flatMap(({ number, cells, leftOut = [] }) => {
      const found = leftOut.filter((part) => part.cause === cause && columns[part.column]);
      const hasNoId = found.some(
        ({ column }) => columns[column]?.field === 'code' && !cells[column],
      );
      return cause === 'struck' && hasNoId
        ? `row ${rowPlace(number, table)}`
        : found.map(({ column }) => cellAddress(number, column, table));
    });
    return places.length > 0 ? sentence(named(places)) : [];
  });
}

function columnNotices({ table, header, columns, isCorrected }: Layout): string[] {
  const { headings, meanings } = header;
  const hidden = [...(table.hiddenColumns ?? [])]
    .filter((column) => headings[column] && !columns[column])
    .map((column) => `${headings[column]} (${columnLetter(column)})`);
  const guessed = columns.flatMap((role, column) =>
    role && role.field !== 'own' && meanings[column] === null
      ? `“${headings[column]}” is read as ${LOG_FIELD_NAMES[role.field]}`
      : [],
  );
  const notices: string[] = [];
  if (hidden.length > 0) {
    notices.push(
      `Hidden columns are not read unless you choose them under Columns: ${named(hidden)}.`,
    );
  }
  if (guessed.length > 0 && !isCorrected && !isOwnLayout(headings)) {
    notices.push(`Going by the values, ${named(guessed)}. You can change that under Columns.`);
  }
  return notices;
}

const UNDETECTED_STRIKES: Record<NonNullable<Layout['table']['undetectedStrikes']>, string> = {
  all: 'Struck-out and hidden cells cannot always be told in this kind of file, and are then read as they stand. If it has any, save it as .xlsx and import that.',
  conditional:
    'A rule of conditional formatting strikes cells out on this sheet. They are read as they stand, so delete or hide those rows first.',
};

export function noticesOf(layout: Layout, { incomplete, strayResults }: WeldRows): string[] {
  const strays = named(strayResults.map((row) => `row ${rowPlace(row, layout.table)}`));
  const { undetectedStrikes } = layout.table;
  return [
    ...cellNotices(layout, incomplete),
    ...(strays ? [`Results with no weld ID beside them are not imported: ${strays}.`] : []),
    ...columnNotices(layout),
    ...(undetectedStrikes ? [UNDETECTED_STRIKES[undetectedStrikes]] : []),
  ];
}
