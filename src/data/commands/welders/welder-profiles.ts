import { and, eq, not } from 'drizzle-orm';

import { validate } from '@/domain/forms/fields';
import type { Id } from '@/domain/records';
import { withStamp } from '@/domain/welders/register';
import {
  intervalInput,
  welderInput,
  type IntervalInput,
  type WelderInput,
} from '@/domain/welders/welder-input';
import { Refusal } from '@/lib/failures';

import { getProject } from '../../queries/projects/projects';
import { listWelderProfiles } from '../../queries/welders/welder-profiles';
import { projects, welderProfiles, welderQualifications, welderSpellings } from '../../schema';
import { insertRows, updateRows } from '../../sql/bulk';
import { isOneOf } from '../../sql/conditions';
import { existing } from '../../sql/existing';
import type { Store } from '../../store';
import { setAttachments } from '../attachments';
import { touchProject } from '../touch-project';

/** Saves what the user says of that stamp. With `isNew`, it refuses to overwrite what was said before. */
export async function saveWelder(
  store: Store,
  projectId: Id,
  input: WelderInput,
  { isNew = false } = {},
): Promise<void> {
  const { qualifications, spellings, attachments, ...fields } = validate(welderInput, input);
  await store.write(async (db) => {
    existing(await getProject(db, projectId), 'project');
    const known = withStamp(await listWelderProfiles(db, projectId), fields.stamp);
    if (known && isNew) {
      const advice = 'Use another stamp, or go back and open that welder.';
      throw new Refusal(`Welder ${known.stamp} is in the register. ${advice}`, 'stamp');
    }
    const welderId = known?.id ?? store.newId();
    const row = { ...fields, id: welderId, projectId };
    await (known ? updateRows : insertRows)(db, welderProfiles, [row]);
    await db.delete(welderQualifications).where(eq(welderQualifications.welderId, welderId));
    await insertRows(
      db,
      welderQualifications,
      qualifications.map((each, sortOrder) => {
        return { ...each, id: each.id ?? store.newId(), welderId, sortOrder };
      }),
    );
    const isDropped = not(isOneOf(welderSpellings.stamp, spellings));
    await db.delete(welderSpellings).where(and(eq(welderSpellings.welderId, welderId), isDropped));
    await setAttachments(store, db, projectId, attachments, { welderId });
    await touchProject(db, projectId, store.now());
  });
}

/** The stamp stays on its welds, and so in the register. */
export function deleteWelderProfile(store: Store, id: Id): Promise<void> {
  return store.write(
    async (db) => {
      const [deleted] = await db
        .delete(welderProfiles)
        .where(eq(welderProfiles.id, id))
        .returning();
      await touchProject(db, existing(deleted, 'welder').projectId, store.now());
    },
    { usesReserve: true },
  );
}

export async function saveWelderInterval(
  store: Store,
  projectId: Id,
  input: IntervalInput,
): Promise<void> {
  const { months } = validate(intervalInput, input);
  await store.write(async (db) => {
    existing(await getProject(db, projectId), 'project');
    await updateRows(db, projects, [{ id: projectId, continuityMonths: months }]);
    await touchProject(db, projectId, store.now());
  });
}
