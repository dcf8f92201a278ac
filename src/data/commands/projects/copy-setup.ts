import { eq } from 'drizzle-orm';

import type { Id } from '@/domain/records';
import { dayOf } from '@/lib/dates';

import { listAttachmentsOf } from '../../queries/attachments/attachments';
import { getWelderRegister } from '../../queries/welders/welder-register';
import { projects, welderProfiles, welderQualifications, welderSpellings } from '../../schema';
import { insertRows } from '../../sql/bulk';
import { existing } from '../../sql/existing';
import type { Db, Store } from '../../store';
import { linkAttachments } from '../attachments';

/** A stamp that was only in use on welds gets a profile, since the new job has no welds to list it by. */
async function copyWelders(store: Store, db: Db, fromId: Id, projectId: Id): Promise<void> {
  const { welders } = await getWelderRegister(db, fromId, dayOf(store.now()));
  const copies = welders.map((welder) => ({ ...welder, id: store.newId(), projectId }));
  await insertRows(db, welderProfiles, copies);
  await insertRows(
    db,
    welderQualifications,
    copies.flatMap(({ id: welderId, qualifications }) =>
      qualifications.map((each, sortOrder) => ({
        ...each,
        id: store.newId(),
        welderId,
        sortOrder,
      })),
    ),
  );
  await insertRows(
    db,
    welderSpellings,
    copies.flatMap(({ id: welderId, spellings }) =>
      spellings.map((stamp) => ({ id: store.newId(), welderId, stamp })),
    ),
  );
  for (const { id: welderId, profileId } of copies) {
    const certificates = profileId ? await listAttachmentsOf(db, { welderId: profileId }) : [];
    await linkAttachments(store, db, projectId, certificates, [{ welderId }]);
  }
}

/** Gives a new project another's fields, stages, sampling rules and welders, and none of its records. */
export async function copySetup(store: Store, db: Db, fromId: Id, projectId: Id): Promise<void> {
  const { ownFields, requiredStages, stageRules, sampling, continuityMonths } = projects;
  const setup = await db
    .select({ ownFields, requiredStages, stageRules, sampling, continuityMonths })
    .from(projects)
    .where(eq(projects.id, fromId))
    .get();
  await db.update(projects).set(existing(setup, 'project')).where(eq(projects.id, projectId));
  await copyWelders(store, db, fromId, projectId);
}
