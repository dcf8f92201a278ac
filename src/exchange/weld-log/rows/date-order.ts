import type { CalendarDate } from '@/lib/dates';

import { readingsOf, type DateOrder, type DateReadings } from '../cells/log-dates';
import type { Cell } from '../table';

export interface DateQuestion {
  /** A date of the log, as typed, and the day that each possible order makes of it. */
  example: string;
  choices: { order: DateOrder; day: CalendarDate }[];
}

export interface DateReader {
  question: DateQuestion | null;
  /** Null while the question is open; undefined for what is no date. */
  read(cell: Cell): CalendarDate | null | undefined;
}

type InFigures = Exclude<DateReadings, string>;

/** The orders that every date allows or, where the log mixes them, the two usual ones. */
function possibleOrders(dates: InFigures[], today: CalendarDate): DateOrder[] {
  const furthest = (order: DateOrder): number =>
    dates.reduce((most, date) => {
      const day = date[order];
      return day ? Math.max(most, Math.abs(Date.parse(day) - Date.parse(today))) : Infinity;
    }, 0);
  const usual = (['dmy', 'mdy'] as const).filter((order) => furthest(order) < Infinity);
  // 14/12/26 could be in 2014, but year-first is weighed only where it gives the likelier years.
  const isYearFirstLikely = furthest('ymd') < Math.min(furthest('dmy'), furthest('mdy'));
  if (isYearFirstLikely) return [...usual, 'ymd'];
  return usual.length > 0 ? usual : ['dmy', 'mdy'];
}

interface Options {
  answer?: DateOrder;
  today: CalendarDate;
  is1904?: boolean;
}

/** Infers the order of day and month from all the log's dates: one 25/12/2026 decides it. */
export function dateReader(cells: Iterable<Cell>, { answer, today, is1904 }: Options): DateReader {
  const typed = new Map<string, DateReadings | undefined>();
  for (const cell of cells) {
    if (typeof cell === 'string' && !typed.has(cell)) typed.set(cell, readingsOf(cell, is1904));
  }
  const inFigures = [...typed].filter((pair): pair is [string, InFigures] => {
    return typeof pair[1] === 'object';
  });
  const orders = possibleOrders(
    inFigures.map(([, date]) => date),
    today,
  );
  const daysOf = (date: InFigures): CalendarDate[] => [
    ...new Set(orders.flatMap((order) => date[order] ?? [])),
  ];
  const [open] = inFigures.sort(([, a], [, b]) => daysOf(b).length - daysOf(a).length);
  const choices = orders.flatMap((order) => {
    const day = open?.[1][order];
    return day ? { order, day } : [];
  });
  return {
    question: open && daysOf(open[1]).length > 1 ? { example: open[0], choices } : null,
    read(cell) {
      const date = (typeof cell === 'string' && typed.get(cell)) || readingsOf(cell, is1904);
      if (typeof date !== 'object') return date;
      const days = daysOf(date);
      return days.length > 1 ? ((answer && date[answer]) ?? null) : days[0];
    },
  };
}
