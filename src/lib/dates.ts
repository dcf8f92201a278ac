/** `YYYY-MM-DD`. Text, so that no time zone can move it to the day before. */
export type CalendarDate = string;

/** RFC 3339 with the offset where it was recorded: `2027-01-05T23:30:00-08:00`. */
export type Instant = string;

/** The time of an imported entry whose log gave no date: before every other. */
export const UNDATED: Instant = '0001-01-01T00:00:00+00:00';

/** What a browser's date or time field holds while a part is missing, or for 31 February. */
export const HALF_TYPED = 'half typed';

/** A browser also reports years 0002, 0020 and 0202 on the way to 2027. */
export const isWholeDate = (typed: string): boolean => typed !== HALF_TYPED && typed >= '1900';

export const MONTHS = [
  'Jan',
  'Feb',
  'Mar',
  'Apr',
  'May',
  'Jun',
  'Jul',
  'Aug',
  'Sep',
  'Oct',
  'Nov',
  'Dec',
];
const MINUTE = 60_000;

const twoDigits = (value: number): string => String(value).padStart(2, '0');

/** The instant in this device's time zone, to the second. */
export function instantOf(date: Date): Instant {
  const offset = -Math.round(date.getTimezoneOffset());
  const wallClock = new Date(date.getTime() + offset * MINUTE).toISOString().slice(0, 19);
  const size = Math.abs(offset);
  return `${wallClock}${offset < 0 ? '-' : '+'}${twoDigits(Math.floor(size / 60))}:${twoDigits(size % 60)}`;
}

export const epochOf = (instant: Instant): number => Date.parse(instant);

/** The day on the wall clock where the instant was recorded. */
export const dayOf = (instant: Instant): CalendarDate => instant.slice(0, 10);

/** `HH:mm` on the wall clock where the instant was recorded. */
export const timeOf = (instant: Instant): string => instant.slice(11, 16);

export const offsetOf = (instant: Instant): string => instant.slice(19);

/** Forms show minutes, so hidden seconds must not decide which entry is the latest. */
export const toMinute = (instant: Instant): Instant =>
  `${instant.slice(0, 16)}:00${offsetOf(instant)}`;

/** The local `Date` whose wall clock reads that day and time. */
export function localDate(day: CalendarDate, time = '12:00'): Date {
  const [year = 0, month = 1, date = 1] = day.split('-').map(Number);
  const [hours = 0, minutes = 0] = time.split(':').map(Number);
  return new Date(year, month - 1, date, hours, minutes);
}

const isInThisZone = (instant: Instant): boolean =>
  offsetOf(instantOf(new Date(instant))) === offsetOf(instant);

/**
 * Corrects an instant's day and time. One recorded in another time zone stays in that zone; one
 * recorded here takes the offset in force on the new day, and its own in the hour that comes twice.
 * A form's draft may hold no instant.
 */
export function withWallClock(instant: Instant | '', day: CalendarDate, time: string): Instant {
  const kept = `${day}T${time}:00${offsetOf(instant)}`;
  const keepsOffset = instant !== '' && (!isInThisZone(instant) || isInThisZone(kept));
  return keepsOffset ? kept : instantOf(localDate(day, time));
}

export function addDays(day: CalendarDate, days: number): CalendarDate {
  return new Date(Date.parse(day) + days * 24 * 60 * MINUTE).toISOString().slice(0, 10);
}

/** A day that the later month lacks becomes its last: six months from 31 August is 28 February. */
export function addMonths(day: CalendarDate, months: number): CalendarDate {
  const [year = 0, month = 1, date = 1] = day.split('-').map(Number);
  const sameDay = Date.UTC(year, month - 1 + months, date);
  const lastDay = Date.UTC(year, month + months, 0);
  return new Date(Math.min(sameDay, lastDay)).toISOString().slice(0, 10);
}

/** `5 Jan 2027`: a spelled month reads the same on both sides of the Atlantic. */
export function formatDate(day: CalendarDate): string {
  return `${Number(day.slice(8, 10))} ${MONTHS[Number(day.slice(5, 7)) - 1]} ${day.slice(0, 4)}`;
}

/** `5 Jan 2027, 23:30` */
export const formatInstant = (instant: Instant): string =>
  `${formatDate(dayOf(instant))}, ${timeOf(instant)}`;

/** `UTC−08:00` */
export function formatOffset(instant: Instant): string {
  const offset = offsetOf(instant);
  return offset === '+00:00' ? 'UTC' : `UTC${offset.replace('-', '−')}`;
}

/** `5 Jan 2027, 23:30 UTC−08:00` */
export const instantInFull = (instant: Instant): string =>
  `${formatInstant(instant)} ${formatOffset(instant)}`;
