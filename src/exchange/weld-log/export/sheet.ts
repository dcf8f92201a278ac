import type { CalendarDate } from '@/domain/dates';

/** A string is always text, whatever it looks like. */
export type Value = string | number | { day: CalendarDate; time?: string } | null | undefined;

export interface Column {
  heading: string;
  values: Value[];
}

export interface OutSheet {
  name: string;
  columns: Column[];
}

export const asDate = (day: CalendarDate | null | undefined): Value => (day ? { day } : null);

export const isEmpty = (value: Value): value is '' | null | undefined =>
  value == null || value === '';

/** Gives the function that makes a column of these rows. */
export const columnsOver =
  <Row>(rows: readonly Row[]) =>
  (heading: string, valueOf: (row: Row) => Value): Column => ({
    heading,
    values: rows.map(valueOf),
  });

/** A client is not sent columns with nothing in them. */
export const inUse = (columns: Column[]): Column[] =>
  columns.filter(({ values }) => values.length === 0 || !values.every(isEmpty));

export const rowsOf = ({ columns }: OutSheet): Value[][] => [
  columns.map(({ heading }) => heading),
  ...(columns[0]?.values ?? []).map((_, row) => columns.map(({ values }) => values[row])),
];
