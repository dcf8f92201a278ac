// What the screens and the report both say of a welder.
import { formatDate, type CalendarDate } from '@/lib/dates';

import type { DatedWeld } from './last-welds';
import type { RegisteredWelder } from './register';
import type { Qualification } from './welder-profile';
import { joinParts } from '../records/wording';

export const NO_PROCESS = 'Repairs, or no process given';

export const LAST_WELD_RULE = 'The last weld is the latest date welded in this project’s records.';

export const SHARED_JOINT_RULE =
  'A joint of several welders and several processes does not say who used which, so it is shown as shared.';

/** `07 · Luis Peña` */
export const welderName = ({ stamp, name }: Pick<RegisteredWelder, 'stamp' | 'name'>): string =>
  joinParts(stamp, name);

export const expiryText = ({ expiresOn }: Qualification, today: CalendarDate): string =>
  expiresOn
    ? `${expiresOn < today ? 'Expired' : 'Expires'} ${formatDate(expiresOn)}`
    : 'No expiry given';

export const intervalText = (end: CalendarDate, today: CalendarDate): string =>
  `Interval ${end < today ? 'ended' : 'ends'} ${formatDate(end)}`;

/** `31 Aug 2026, weld W-012` */
export const datedWeldText = ({ on, code }: DatedWeld): string => `${formatDate(on)}, weld ${code}`;
