import type { LogField } from '@/domain/weld-log/weld-log';
import { addDays, type CalendarDate } from '@/lib/dates';

import type { Cell } from '../table';

export const DATE_FIELDS: LogField[] = ['weldDate', 'resultDate', 'repairDate', 'cutOutOn'];

export type DateOrder = 'dmy' | 'mdy' | 'ymd';

/** One day, or for a date in figures the day that each order would make of it. */
export type DateReadings = CalendarDate | Partial<Record<DateOrder, CalendarDate>>;

const [FIRST_YEAR, LAST_YEAR] = [1950, 2099];

const MONTHS = [
  /^(jan|ene|gen)/,
  /^(feb|fev)/,
  /^(mar|mrz|mrt|maa|maer)/,
  /^(apr|avr|abr)/,
  /^(may|mai|mei|mag|maj)/,
  /^(jun|juin|giu)/,
  /^(jul|juil|lug)/,
  /^(aug|aou|ago)/,
  /^(sep|set)/,
  /^(oct|okt|ott|out)/,
  /^nov/,
  /^(dec|dez|dic|des)/,
];

const TIME =
  /(?:[t\s,]+|^)\d{1,2}:\d\d(?::\d\d(?:[.,]\d+)?)?\s*(?:[ap]\.?m\.?)?\s*(?:z|utc|gmt|[+-]\d\d:?\d\d)?/;
const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,?\s+/;

function calendarDay(year: string, month: string | number, day: string): CalendarDate | undefined {
  if (![2, 4].includes(year.length) || day.length > 2) return undefined;
  const y = Number(year) + (year.length === 4 ? 0 : Number(year) < 70 ? 2000 : 1900);
  const date = new Date(Date.UTC(y, Number(month) - 1, Number(day)));
  const isReal = date.getUTCMonth() === Number(month) - 1 && y >= FIRST_YEAR && y <= LAST_YEAR;
  return isReal ? date.toISOString().slice(0, 10) : undefined;
}

/** Null for a time of day, and for the day in 1900 that a spreadsheet makes of a small number. */
export function dayOfSerial(serial: number, is1904 = false): CalendarDate | null {
  if (!(serial > 366 && serial < 2_958_000)) return null;
  return addDays(is1904 ? '1904-01-01' : '1899-12-30', Math.floor(serial + 1e-8));
}

function readingsOfText(typed: string, is1904: boolean): DateReadings | undefined {
  const text = typed
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(TIME, '')
    .replace(WEEKDAY, '')
    .replace(/(\d)(st|nd|rd|th|er)\b|\b(of|de|del)\b/g, '$1')
    .trim();
  if (/^[2-6]\d{4}([.,]\d+)?$/.test(text)) return dayOfSerial(parseInt(text), is1904) ?? undefined;
  const packed =
    /^((?:19|20)\d\d)([01]\d)(\d\d)$/.exec(text) ?? /^(\d\d)(\d\d)(20\d\d)$/.exec(text);
  const parts = packed?.slice(1) ?? text.match(/\d+|[a-z]+/g) ?? [];
  const [a = '', b = '', c = ''] = parts;
  if (parts.length !== 3) return undefined;
  const name = parts.find((part) => part > '9999');
  if (name) {
    const month = MONTHS.findIndex((spelling) => spelling.test(name)) + 1;
    const [first = '', second = ''] = parts.filter((part) => part !== name);
    if (month === 0 || !/^\d+$/.test(first + second)) return undefined;
    return first.length === 4
      ? calendarDay(first, month, second)
      : calendarDay(second, month, first);
  }
  if (a.length === 4) return calendarDay(a, b, c);
  const readings = {
    dmy: calendarDay(c, b, a),
    mdy: calendarDay(c, a, b),
    ymd: calendarDay(a, b, c),
  };
  return Object.values(readings).some(Boolean) ? readings : undefined;
}

/** Undefined for what is no date. */
export function readingsOf(cell: Cell, is1904 = false): DateReadings | undefined {
  if (typeof cell === 'object') return cell.day ?? undefined;
  return cell.length > 60 ? undefined : readingsOfText(cell, is1904);
}

export const looksLikeDate = (cell: Cell): boolean =>
  (typeof cell === 'object' || /\D/.test(cell)) && readingsOf(cell) !== undefined;
