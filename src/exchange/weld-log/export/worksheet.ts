import type { CalendarDate } from '@/lib/dates';
import { mapInSlices, type Progress } from '@/lib/progress';

/** A string is always text, whatever it looks like. */
export type Value = string | number | { day: CalendarDate; time?: string } | null | undefined;

export interface Column<Row> {
  heading: string;
  valueOf(row: Row): Value;
  /** Keeps the column even when it is empty. Other empty columns are left out. */
  isAlwaysThere?: boolean;
}

export interface Worksheet {
  name: string;
  /** The first holds the headings. */
  rows: Value[][];
}

export const asDate = (day: CalendarDate | null | undefined): Value => (day ? { day } : null);

export const isEmpty = (value: Value): value is '' | null | undefined =>
  value == null || value === '';

/** Returns a function that makes a column for such rows. */
export const columnsFor =
  <Row>() =>
  (heading: string, valueOf: (row: Row) => Value): Column<Row> => ({ heading, valueOf });

export async function worksheetOf<Row>(
  name: string,
  items: readonly Row[],
  columns: Column<Row>[],
  progress: Progress,
): Promise<Worksheet> {
  const rows = await mapInSlices(items, progress, (item) =>
    columns.map(({ valueOf }) => valueOf(item)),
  );
  const isUsed = columns.map(({ isAlwaysThere }, at) => {
    return isAlwaysThere || rows.length === 0 || rows.some((row) => !isEmpty(row[at]));
  });
  const all = [columns.map(({ heading }) => heading), ...rows];
  return { name, rows: all.map((row) => row.filter((_, at) => isUsed[at])) };
}
