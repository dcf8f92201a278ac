import { formatDate, type CalendarDate } from '@/lib/dates';

import type { Inspector } from '../records';

/** A certificate is valid through its expiry day. The warning blocks nothing. */
export function expiryWarning(
  { certExpiry }: Pick<Inspector, 'certExpiry'>,
  today: CalendarDate,
): string | null {
  return certExpiry && certExpiry < today
    ? `Certification expired on ${formatDate(certExpiry)}.`
    : null;
}
