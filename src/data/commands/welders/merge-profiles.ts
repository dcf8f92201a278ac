import { eq } from 'drizzle-orm';

import type { Id } from '@/domain/records';
import { withStamp } from '@/domain/welders/register';
import type { StampMerge } from '@/domain/welders/respelling';
import { NO_DETAILS, type WelderProfile } from '@/domain/welders/welder-profile';
import { weldIdKey } from '@/domain/welds/weld-ids';

import type { TakeBack } from './respell-records';
import { listAttachmentsOf } from '../../queries/attachments/attachments';
import {
  listSpellings,
  listWelderProfiles,
  type Spelling,
} from '../../queries/welders/welder-profiles';
import { welderProfiles, welderQualifications, welderSpellings } from '../../schema';
import { insertRows, updateRows } from '../../sql/bulk';
import { isOneOf } from '../../sql/conditions';
import type { Db, Store } from '../../store';
import { moveWelderAttachments, setAttachments } from '../attachments';

const deleteProfile = (db: Db, id: Id): Promise<unknown> =>
  db.delete(welderProfiles).where(eq(welderProfiles.id, id));

/** Gives `kept` the other's qualifications and attachments, and any name or company that it lacks. */
async function absorb(
  store: Store,
  db: Db,
  projectId: Id,
  [gone, kept]: [WelderProfile, WelderProfile],
): Promise<TakeBack> {
  const goneFiles = await listAttachmentsOf(db, { welderId: gone.id });
  const keptFiles = await listAttachmentsOf(db, { welderId: kept.id });
  const moveQualifications = (over: Db, welderId: Id, first: number): Promise<void> =>
    updateRows(
      over,
      welderQualifications,
      gone.qualifications.map(({ id }, at) => ({ id, welderId, sortOrder: first + at })),
    );
  await moveQualifications(db, kept.id, kept.qualifications.length);
  await moveWelderAttachments(db, gone.id, kept.id);
  await updateRows(db, welderProfiles, [
    { id: kept.id, name: kept.name ?? gone.name, company: kept.company ?? gone.company },
  ]);
  await deleteProfile(db, gone.id);
  return async (later) => {
    await insertRows(later, welderProfiles, [{ ...gone, projectId }]);
    await updateRows(later, welderProfiles, [kept]);
    await moveQualifications(later, gone.id, 0);
    await setAttachments(store, later, projectId, goneFiles, { welderId: gone.id });
    await setAttachments(store, later, projectId, keptFiles, { welderId: kept.id });
  };
}

async function replaceSpellings(db: Db, old: Spelling[], rows: Spelling[]): Promise<void> {
  const ids = old.map(({ id }) => id);
  await db.delete(welderSpellings).where(isOneOf(welderSpellings.id, ids));
  await insertRows(db, welderSpellings, rows);
}

/** Leaves one profile, that of `into`, which remembers `from` and its earlier spellings. */
export async function mergeProfiles(
  store: Store,
  db: Db,
  projectId: Id,
  { from, into }: StampMerge,
): Promise<TakeBack> {
  const profiles = await listWelderProfiles(db, projectId);
  const [gone, known] = [withStamp(profiles, from), withStamp(profiles, into)];
  const kept = known ?? { ...NO_DETAILS, id: store.newId(), stamp: into };
  if (!known) await insertRows(db, welderProfiles, [{ ...kept, projectId }]);

  const before = await listSpellings(db, projectId);
  const after = [
    ...before
      .filter(({ stamp }) => ![from, into].map(weldIdKey).includes(weldIdKey(stamp)))
      .map((row) => (row.welderId === gone?.id ? { ...row, welderId: kept.id } : row)),
    { id: store.newId(), welderId: kept.id, stamp: from },
  ];
  await replaceSpellings(db, before, after);
  const giveBack = gone && (await absorb(store, db, projectId, [gone, kept]));
  return async (later) => {
    await giveBack?.(later);
    await replaceSpellings(later, after, before);
    if (!known) await deleteProfile(later, kept.id);
  };
}
