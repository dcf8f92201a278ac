import { eq, getTableColumns, type SQL } from 'drizzle-orm';

import type { Id } from '@/domain/records';
import type { WelderProfile } from '@/domain/welders/welder-profile';
import { groupBy } from '@/lib/group-by';

import { welderProfiles, welderQualifications, welderSpellings } from '../../schema';
import { isOneOf } from '../../sql/conditions';
import type { Db } from '../../store';

export type Spelling = typeof welderSpellings.$inferSelect;

const spellingsWhere = async (db: Db, condition: SQL): Promise<Spelling[]> =>
  db
    .select(getTableColumns(welderSpellings))
    .from(welderProfiles)
    .innerJoin(welderSpellings, eq(welderSpellings.welderId, welderProfiles.id))
    .where(condition)
    .orderBy(welderSpellings.stamp);

async function profilesWhere(db: Db, condition: SQL): Promise<WelderProfile[]> {
  const profiles = await db.select().from(welderProfiles).where(condition);
  if (profiles.length === 0) return [];
  const [qualifications, spellings] = await Promise.all([
    db
      .select(getTableColumns(welderQualifications))
      .from(welderProfiles)
      .innerJoin(welderQualifications, eq(welderQualifications.welderId, welderProfiles.id))
      .where(condition)
      .orderBy(welderQualifications.sortOrder),
    spellingsWhere(db, condition),
  ]);
  const qualificationsOf = groupBy(qualifications, ({ welderId }) => welderId);
  const spellingsOf = groupBy(spellings, ({ welderId }) => welderId);
  return profiles.map(({ id, stamp, name, company }) => ({
    ...{ id, stamp, name, company },
    qualifications: qualificationsOf.get(id) ?? [],
    spellings: (spellingsOf.get(id) ?? []).map((spelling) => spelling.stamp),
  }));
}

export const listWelderProfiles = (db: Db, projectId: Id): Promise<WelderProfile[]> =>
  profilesWhere(db, eq(welderProfiles.projectId, projectId));

export const listWelderProfilesById = (db: Db, ids: readonly Id[]): Promise<WelderProfile[]> =>
  profilesWhere(db, isOneOf(welderProfiles.id, ids));

export const listSpellings = (db: Db, projectId: Id): Promise<Spelling[]> =>
  spellingsWhere(db, eq(welderProfiles.projectId, projectId));
