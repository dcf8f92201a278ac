import { valuesOf } from '@/domain/reports/printed-record';
import { weldersAmong } from '@/domain/welders/register';
import { qualificationName } from '@/domain/welders/welder-profile';
import { dayOf, formatDate } from '@/lib/dates';

import type { PartReader, PrintedSubject } from './snapshot-part';
import { welderProfiles, welderQualifications } from '../../schema';
import { listWelderProfilesById } from '../welders/welder-profiles';
import { getWelderRegister } from '../welders/welder-register';

/** The welders of the snapshot's welds. */
export const readWelders: PartReader = async (db, { project, welds, generatedAt }) => {
  const register = weldersAmong(await getWelderRegister(db, project.id, dayOf(generatedAt)), welds);
  const ids = register.welders.flatMap(({ profileId }) => profileId ?? []);
  return { welderRegister: register, subjects: ids.map((id) => ({ subject: 'welder', id })) };
};

export const printedWelder: PrintedSubject = {
  idColumns: [welderProfiles.id, welderQualifications.welderId],
  describe: async (db, ids) =>
    (await listWelderProfilesById(db, ids)).map(({ id, stamp, name, company, qualifications }) => {
      const lines = qualifications.map(
        (each) =>
          qualificationName(each) +
          (each.expiresOn ? `, expires ${formatDate(each.expiresOn)}` : ''),
      );
      const stored = qualifications.map((each) => [each.process, each.description, each.expiresOn]);
      return {
        id,
        name: `Welder ${stamp}`,
        values: valuesOf([
          ['name', 'Name', name],
          ['company', 'Company', company],
          ['qualifications', 'Qualifications', lines.join('\n'), stored],
        ]),
      };
    }),
};
