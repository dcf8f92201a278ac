import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import Papa from 'papaparse';

import { mapInSlices, type Progress } from '@/lib/progress';

import type { Worksheet, Value } from './worksheet';

/** Without it Excel reads UTF-8 as Windows-1252. */
const BYTE_ORDER_MARK = '\uFEFF';
const FORMULA = /^[=+\-@＝＋－＠]/;
/** What a spreadsheet may make a number, a date or a truth value of: 007, 12E45, 5/16, MAR-1. */
const CONVERTIBLE =
  /^(?=.*\d)(?:[^\p{L}]|[et](?!\p{L})|[ap]m|jan|feb|mar|apr|may|jun|jul|aug|sept?|oct|nov|dec)+$|^(true|false)$/iu;
const PLAIN_NUMBER = /^[1-9]\d{0,8}$/;

/** A CSV has no types. A leading tab keeps a cell as text, and unlike an apostrophe does not show. */
function textOf(value: Value): string {
  if (typeof value !== 'string')
    return typeof value === 'object' ? (value?.day ?? '') : `${value ?? ''}`;
  const isAtRisk = FORMULA.test(value) || (CONVERTIBLE.test(value) && !PLAIN_NUMBER.test(value));
  return isAtRisk ? `\t${value}` : value;
}

export async function writeCsv({ rows }: Worksheet, progress: Progress): Promise<Uint8Array> {
  // All in quotes, or a spreadsheet that splits at semicolons would find a formula after one.
  const lines = await mapInSlices(rows, progress, (row) =>
    Papa.unparse([row.map(textOf)], { quotes: true }),
  );
  return utf8fromStringLoose(`${BYTE_ORDER_MARK}${lines.join('\r\n')}\r\n`);
}
