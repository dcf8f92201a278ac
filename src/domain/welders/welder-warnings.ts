// These compare the user's own dates and interval. They block nothing, and judge no one qualified.
import { addDays, addMonths, formatDate, type CalendarDate } from '@/lib/dates';

import { processesIn, type LastWeld } from './last-welds';
import type { RegisteredWelder } from './register';
import { qualificationName, type Qualification } from './welder-profile';
import { countOf } from '../records/wording';
import { weldIdKey } from '../welds/weld-ids';

/** How long before a date a screen points it out. */
export const DAYS_OF_NOTICE = 30;

export interface Reckoning {
  today: CalendarDate;
  intervalMonths: number | null;
}

/** The last day that is within the interval of a welder's own last weld of a process. */
export const intervalEnd = (
  { process, own }: LastWeld,
  months: number | null,
): CalendarDate | null => (process && own && months ? addMonths(own.on, months) : null);

const isNear = (day: CalendarDate, { today }: Reckoning): boolean =>
  day <= addDays(today, DAYS_OF_NOTICE);

const processKeys = ({ process }: Qualification): string[] => processesIn(process).map(weldIdKey);

const outlasts = (other: Qualification, day: CalendarDate): boolean =>
  other.expiresOn === null || other.expiresOn > day;

function expiryWarning(
  qualification: Qualification,
  { qualifications, lastWelds }: RegisteredWelder,
  reckoning: Reckoning,
): string[] {
  const { expiresOn } = qualification;
  if (!expiresOn) return [];
  const name = qualificationName(qualification);
  const isRenewed = qualifications.some(
    (other) =>
      weldIdKey(qualificationName(other)) === weldIdKey(name) && outlasts(other, expiresOn),
  );
  if (isRenewed) return [];
  if (expiresOn >= reckoning.today)
    return isNear(expiresOn, reckoning) ? [`${name} expires on ${formatDate(expiresOn)}.`] : [];
  const keys = processKeys(qualification);
  const later = lastWelds.find(
    ({ process, own }) =>
      own && own.on > expiresOn && (keys.length === 0 || keys.includes(weldIdKey(process ?? ''))),
  )?.own;
  const since = later ? ` Weld ${later.code} is dated ${formatDate(later.on)}.` : '';
  return [`${name} expired on ${formatDate(expiresOn)}.${since}`];
}

function intervalWarning({ process, own, shared }: LastWeld, reckoning: Reckoning): string[] {
  const { today, intervalMonths } = reckoning;
  const last = own ?? shared;
  if (!last || !intervalMonths) return [];
  const end = addMonths(last.on, intervalMonths);
  if (end >= today && !isNear(end, reckoning)) return [];
  const work = [process, 'weld', own && shared && 'of their own'].filter(Boolean).join(' ');
  const interval = `The interval of ${countOf(intervalMonths, 'month')} ${end < today ? 'ended' : 'ends'}`;
  return [`No ${work} is dated after ${formatDate(last.on)}. ${interval} on ${formatDate(end)}.`];
}

export function welderWarnings(welder: RegisteredWelder, reckoning: Reckoning): string[] {
  const { qualifications, lastWelds } = welder;
  // Work with no process is watched only where it is all that the records have.
  const watched = lastWelds.filter(({ process }) => process !== null || lastWelds.length === 1);
  return [
    ...qualifications.flatMap((each) => expiryWarning(each, welder, reckoning)),
    ...watched.flatMap((last) => intervalWarning(last, reckoning)),
  ];
}
