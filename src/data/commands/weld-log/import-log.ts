import { and, eq, not } from 'drizzle-orm';

import type { Id, Project } from '@/domain/records';
import { ownKeysOf } from '@/domain/records/own-fields';
import { ownFieldsAfter, type ImportPlan, type PlannedWeld } from '@/domain/weld-log/import-plan';
import type { SavedMapping } from '@/domain/weld-log/weld-log';
import { storedOwnValues } from '@/domain/welds/own-values';
import { Refusal } from '@/lib/failures';
import { inBatches, mapInSlices, noProgress, splitProgress, uncounted } from '@/lib/progress';

import {
  columnsOf,
  linkReplacements,
  setLastLogged,
  writeLoggedWelds,
  type AddedLines,
  type ImportedWeld,
} from './logged-welds';
import { recordAmendments } from '../../amendments';
import { getOwnFields } from '../../queries/projects/projects';
import { requireRoomFor } from '../../queries/subscription/free-limits';
import { getImportBasis } from '../../queries/weld-log';
import { amendments, entries, handStatuses, logMappings, projects, welds } from '../../schema';
import { updateRows } from '../../sql/bulk';
import { isOneOf } from '../../sql/conditions';
import type { Db, Store, Undo } from '../../store';
import { takeBackEntries } from '../entries/entries';
import { recomputeStatuses } from '../statuses/recompute-statuses';
import { touchProject } from '../touch-project';
import { removeUnusedFields } from '../welds/own-fields';

export interface LogImport {
  fileName: string;
  plan: ImportPlan;
}

export interface Imported {
  added: number;
  changed: number;
  undo: Undo;
}

interface Written extends AddedLines {
  plan: ImportPlan;
  added: ImportedWeld[];
  changed: ImportedWeld[];
  /** Unchanged welds of which the log says something new, such as a revision. */
  relogged: ImportedWeld[];
  earlierAmendmentIds: Id[];
  changeCount: number;
}

const idsOf = (rows: readonly { id: Id }[]): Id[] => rows.map(({ id }) => id);

/** The project's settings that the plan changes, as they are before it or after. */
function settingsOf(plan: ImportPlan, when: 'before' | 'after'): Partial<Project> {
  const { makesIdsPerDrawing, requiredStages, basis } = plan;
  return {
    ...(when === 'after' && { ownFields: ownFieldsAfter(plan) }),
    ...(makesIdsPerDrawing && { weldIdScope: when === 'after' ? 'drawing' : basis.weldIdScope }),
    ...(requiredStages && {
      requiredStages: when === 'after' ? requiredStages : basis.rules.requiredStages,
    }),
  };
}

async function takeBack(store: Store, db: Db, projectId: Id, written: Written): Promise<void> {
  const { plan, added, changed, relogged } = written;
  const isLastChange = (await getImportBasis(db, projectId)).changeCount === written.changeCount;
  const ownFields = await getOwnFields(db, projectId);
  await takeBackEntries(db, written);
  await db.delete(handStatuses).where(isOneOf(handStatuses.id, written.handStatusIds));
  const corrected = changed.flatMap(({ changedEntries }) => changedEntries);
  await updateRows(
    db,
    entries,
    corrected.map(({ before }) => before),
  );
  await db.delete(welds).where(isOneOf(welds.id, idsOf(added)));
  await updateRows(
    db,
    welds,
    changed.map((weld) => {
      const before = columnsOf(weld, 'before');
      return { ...before, ownValues: storedOwnValues(ownFields, before.ownValues ?? {}) };
    }),
  );
  await setLastLogged(
    db,
    [...changed, ...relogged].map(({ id, current }) => ({ id, last: current?.last ?? null })),
  );
  await updateRows(db, projects, [{ ...settingsOf(plan, 'before'), id: projectId }]);
  await removeUnusedFields(store, db, projectId, ownKeysOf(plan.newFields));
  await recomputeStatuses(store, db, idsOf(changed));
  await touchProject(db, projectId, store.now());
  if (!isLastChange) return;

  // No report has been issued since, so the amendments of the import and its Undo are dropped.
  await recordAmendments(db, store);
  const isSince = not(isOneOf(amendments.id, written.earlierAmendmentIds));
  await db.delete(amendments).where(and(eq(amendments.projectId, projectId), isSince));
}

/** Saves the previewed plan in one transaction. Nothing is saved if it fails or is cancelled. */
export function importLog(
  store: Store,
  projectId: Id,
  { plan, fileName }: LogImport,
  progress = noProgress,
): Promise<Imported> {
  const withIds = (list: PlannedWeld[]): Promise<ImportedWeld[]> =>
    mapInSlices(list, uncounted(progress), (weld) => ({
      ...weld,
      id: weld.current?.id ?? store.newId(),
    }));
  return store.write(async (db) => {
    if (plan.isUndecided) {
      throw new Refusal('Say first whether welds of one ID on two drawings are different welds.');
    }
    if (JSON.stringify(await getImportBasis(db, projectId)) !== JSON.stringify(plan.basis)) {
      throw new Refusal(
        'The project has changed since this preview. Go back, and choose the file again.',
      );
    }
    const added = await withIds(plan.added);
    const changed = await withIds(plan.changed);
    const unchanged = await withIds(plan.unchanged);
    if (added.length > 0)
      await requireRoomFor(db, { limit: 'welds', projectId, count: added.length });
    const earlierAmendmentIds = idsOf(
      await db
        .select({ id: amendments.id })
        .from(amendments)
        .where(eq(amendments.projectId, projectId)),
    );
    await updateRows(db, projects, [{ ...settingsOf(plan, 'after'), id: projectId }]);

    const [entryIds, handStatusIds, endedByHand]: [Id[], Id[], Id[]] = [[], [], []];
    async function write(part: ImportedWeld[]): Promise<void> {
      const wrote = await writeLoggedWelds(store, db, { projectId, fileName }, part);
      entryIds.push(...wrote.entryIds);
      handStatusIds.push(...wrote.handStatusIds);
      endedByHand.push(...wrote.endedByHand);
    }
    // Changed welds first, since a new one may take the ID of one that is renamed.
    for (const [list, step] of splitProgress(progress, [changed, added], ({ length }) => length))
      await inBatches(list, step, write);
    const relogged: ImportedWeld[] = [];
    await inBatches(unchanged, uncounted(progress), async (part) => {
      const some = part.filter(
        ({ last, current }) => JSON.stringify(last) !== JSON.stringify(current?.last),
      );
      await setLastLogged(db, some);
      relogged.push(...some);
    });
    await linkReplacements(db, [...changed, ...added, ...unchanged]);
    await progress(1);

    const { changeCount } = await getImportBasis(db, projectId);
    const written = {
      plan,
      added,
      changed,
      relogged,
      entryIds,
      handStatusIds,
      endedByHand,
      earlierAmendmentIds,
      changeCount,
    };
    const undo: Undo = () => store.write((later) => takeBack(store, later, projectId, written));
    return { added: added.length, changed: changed.length, undo };
  });
}

/** Remembers the mapping for the next file with those headings, in any project. */
export async function saveMapping(
  store: Store,
  headingsKey: string,
  mapping: SavedMapping,
): Promise<void> {
  await store.writeWithoutRefresh(async (db) => {
    await db
      .insert(logMappings)
      .values({ headingsKey, mapping })
      .onConflictDoUpdate({ target: logMappings.headingsKey, set: { mapping } });
  });
}
