import { eq } from 'drizzle-orm';

import { validate } from '@/domain/forms/fields';
import { inspectorInput, type InspectorInput } from '@/domain/inspectors/inspector-input';
import type { Id } from '@/domain/records';
import { prefixesBesides, prefixFor } from '@/domain/reports/number-prefix';

import { insertInspector, makeOwn } from './inspectors';
import { getInspector, hasWorkedOn } from '../../queries/projects/inspectors';
import { getProject } from '../../queries/projects/projects';
import { listTakenPrefixes } from '../../queries/reports/prefixes';
import { projects } from '../../schema';
import { existing } from '../../sql/existing';
import type { Db, Store } from '../../store';

export interface InspectingHere {
  /** A profile that the user says is theirs, or a new one. */
  who: Id | InspectorInput;
  /** The device that the job came from is out of use, so this one goes on with its numbers. */
  hasMoved: boolean;
}

async function ownProfile(store: Store, db: Db, who: InspectingHere['who']): Promise<Id> {
  if (typeof who !== 'string') return insertInspector(store, db, validate(inspectorInput, who));
  await makeOwn(db, who);
  return who;
}

/** Answers a project that asks. It changes no record of the job, so the last backup still holds. */
export function sayWhoIsInspecting(
  store: Store,
  projectId: Id,
  { who, hasMoved }: InspectingHere,
): Promise<void> {
  return store.write(
    async (db) => {
      const project = existing(await getProject(db, projectId), 'project');
      if (!project.asksInspector) return;
      const inspectorId = await ownProfile(store, db, who);
      const { name } = existing(await getInspector(db, inspectorId), 'inspector');
      const known = prefixesBesides(null, [...project.otherPrefixes, project.numberPrefix]);
      // Then the device that is out of use is not the one that made the file.
      const isFromPartner =
        inspectorId !== project.inspectorId && (await hasWorkedOn(db, inspectorId, projectId));
      const numberPrefix =
        hasMoved && !isFromPartner
          ? project.numberPrefix
          : prefixFor(name, [...known, ...(await listTakenPrefixes(db, project))]);
      const otherPrefixes = prefixesBesides(numberPrefix, known);
      await db
        .update(projects)
        .set({ inspectorId, asksInspector: false, numberPrefix, otherPrefixes })
        .where(eq(projects.id, projectId));
    },
    // A deletion on a full disk may be what asked.
    { usesReserve: true },
  );
}
