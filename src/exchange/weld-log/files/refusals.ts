import { MAX_LOG_BYTES, MAX_LOG_WELDS, MAX_UNPACKED_LOG_BYTES } from '@/domain/records/size-limits';
import { countOf } from '@/domain/records/wording';
import { Refusal } from '@/lib/failures';

/** Leaves room for titles, totals and rows that are numbered ahead. */
export const MAX_ROWS = 2 * MAX_LOG_WELDS;

/** In characters. A spreadsheet holds 32,767 in a cell. */
export const LONGEST_ROW = 1_000_000;

const SPLIT_IT = 'Save the part that you need as a smaller file, and import that.';
const megabytes = (bytes: number): string => `${bytes / 2 ** 20} MB`;

export const tooLarge = (): Refusal =>
  new Refusal(`This file is over ${megabytes(MAX_LOG_BYTES)}. ${SPLIT_IT}`);

export const tooLargeUnpacked = (): Refusal =>
  new Refusal(`This workbook unpacks to over ${megabytes(MAX_UNPACKED_LOG_BYTES)}. ${SPLIT_IT}`);

export const tooManyWelds = (): Refusal =>
  new Refusal(`This file has rows for more than ${countOf(MAX_LOG_WELDS, 'weld')}. ${SPLIT_IT}`);

export const notASpreadsheet = (): Refusal =>
  new Refusal(
    'This file is not a spreadsheet, or it is damaged. Choose an .xlsx, .xls, CSV or tab-separated file.',
  );

export const unclosedQuote = (row: number): Refusal =>
  new Refusal(
    `Row ${row} has a quotation mark that is not closed, so its cells cannot be told apart. Mend it, or save the log as .xlsx.`,
  );

export const rowTooLong = (row: number): Refusal =>
  new Refusal(
    `Row ${row} has over ${countOf(LONGEST_ROW, 'character')}. Mend it, or save the log as .xlsx.`,
  );

export const locked = (): Refusal =>
  new Refusal('This workbook needs a password. Save a copy without one, and import that.');

export const empty = (): Refusal => new Refusal('This file is empty.');
