import type { Id } from '@/domain/records';
import type { WelderRegister } from '@/domain/welders/register';
import type { CalendarDate } from '@/lib/dates';

import { listWelderProfiles } from './welder-profiles';
import { getWelderInterval, getWelderRegister } from './welder-register';
import type { Db } from '../../store';

/** The register, or null with no weld read where the user has entered nothing to warn of. */
export async function getWatchedWelders(
  db: Db,
  projectId: Id,
  today: CalendarDate,
): Promise<WelderRegister | null> {
  const [months, profiles] = await Promise.all([
    getWelderInterval(db, projectId),
    listWelderProfiles(db, projectId),
  ]);
  const hasExpiry = profiles.some(({ qualifications }) =>
    qualifications.some((each) => each.expiresOn),
  );
  return months || hasExpiry ? getWelderRegister(db, projectId, today) : null;
}
