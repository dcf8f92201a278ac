import { eq } from 'drizzle-orm';

import { Refusal } from '@/domain/failures';
import { planImport, type ImportChoices, type PlannedWeld } from '@/domain/import-plan';
import type { Id, WeldIdScope } from '@/domain/records';
import { during, inBatches, mapInSlices, noPause } from '@/domain/slices';
import type { LoggedWeld, SavedMapping } from '@/domain/weld-log';

import { updateRows } from '../bulk';
import { isOneOf } from '../conditions';
import { requireRoomFor } from '../free-limits';
import { getImportTarget } from '../queries/weld-log';
import { logMappings, projects, welds } from '../schema';
import type { Db, Store, Undo } from '../store';
import { takeBackEntries, type AddedEntries } from './entries';
import {
  columnsOf,
  linkReplacements,
  setLastLogged,
  writeLoggedWelds,
  type ImportedWeld,
} from './logged-welds';
import { recomputeStatuses } from '../statuses/recompute-statuses';
import { touchProject } from './touch-project';

export interface LogImport extends ImportChoices {
  fileName: string;
  welds: readonly LoggedWeld[];
}

export interface Imported {
  added: number;
  changed: number;
  undo: Undo;
}

interface Written extends AddedEntries {
  addedIds: Id[];
  changed: ImportedWeld[];
  makesIdsPerDrawing: boolean;
}

async function setScope(db: Db, projectId: Id, weldIdScope: WeldIdScope): Promise<void> {
  await db.update(projects).set({ weldIdScope }).where(eq(projects.id, projectId));
}

function undoOf(store: Store, projectId: Id, written: Written): Undo {
  const { addedIds, changed, makesIdsPerDrawing } = written;
  return () =>
    store.write(async (db) => {
      await takeBackEntries(db, written);
      await db.delete(welds).where(isOneOf(welds.id, addedIds));
      await updateRows(
        db,
        welds,
        changed.map((weld) => columnsOf(weld, 'before')),
      );
      await setLastLogged(
        db,
        changed.map(({ id, current }) => ({ id, last: current?.last ?? null })),
      );
      if (makesIdsPerDrawing) await setScope(db, projectId, 'project');
      await recomputeStatuses(
        store,
        db,
        changed.map(({ id }) => id),
      );
      await touchProject(db, projectId, store.now());
    });
}

/** All of the log, or nothing: also when `pause` throws. */
export function importLog(
  store: Store,
  projectId: Id,
  log: LogImport,
  pause = noPause,
): Promise<Imported> {
  const withId = (weld: PlannedWeld): ImportedWeld => ({
    ...weld,
    id: weld.current?.id ?? store.newId(),
  });
  return store.write(async (db) => {
    const target = await getImportTarget(db, projectId, during(pause, 0, 0.1));
    const plan = await planImport(log.welds, target, log, during(pause, 0.1, 0.2));
    if (plan.idClash && log.idsRestart === undefined) {
      throw new Refusal('Say first whether welds of one ID on two drawings are different welds.');
    }
    const withIds = (list: PlannedWeld[]): Promise<ImportedWeld[]> =>
      mapInSlices(list, during(pause, 0.2, 0.2), withId);
    const [added, changed] = [await withIds(plan.added), await withIds(plan.changed)];
    if (added.length > 0)
      await requireRoomFor(db, { limit: 'welds', projectId, count: added.length });
    const { makesIdsPerDrawing } = plan;
    if (makesIdsPerDrawing) await setScope(db, projectId, 'drawing');

    const planned = [...changed, ...added];
    const [entryIds, endedByHand]: [Id[], Id[]] = [[], []];
    await inBatches(planned, during(pause, 0.2, 1), async (part) => {
      const wrote = await writeLoggedWelds(store, db, { projectId, fileName: log.fileName }, part);
      entryIds.push(...wrote.entryIds);
      endedByHand.push(...wrote.endedByHand);
    });
    await linkReplacements(db, [...planned, ...(await withIds(plan.unchanged))]);
    await pause(1);

    const addedIds = added.map(({ id }) => id);
    const undo = undoOf(store, projectId, {
      addedIds,
      changed,
      entryIds,
      endedByHand,
      makesIdsPerDrawing,
    });
    return { added: added.length, changed: changed.length, undo };
  });
}

/** For the next file with those headings, in any project. */
export async function saveMapping(
  store: Store,
  headingsKey: string,
  mapping: SavedMapping,
): Promise<void> {
  await store.writeUnseen(async (db) => {
    await db
      .insert(logMappings)
      .values({ headingsKey, mapping })
      .onConflictDoUpdate({ target: logMappings.headingsKey, set: { mapping } });
  });
}
