// A pick adds its method to the weld's required stages, so the one status rule does the rest.
import { and, eq, isNull } from 'drizzle-orm';

import type { Id } from '@/domain/records';
import { drawShortfall } from '@/domain/sampling/draw';
import { PICK_STATES, pickState, type WeldPick } from '@/domain/sampling/picks';
import { isSameStage } from '@/domain/welds/stages';
import { Refusal } from '@/lib/failures';
import { groupBy } from '@/lib/group-by';

import { requireInspector } from '../../queries/projects/inspectors';
import { getNamedWelds } from '../../queries/sampling/named-welds';
import { getPickPool, type PickSource } from '../../queries/sampling/pick-pool';
import { listLots, type RowKey } from '../../queries/sampling/sampling';
import { getWeld } from '../../queries/welds/welds';
import { picks, welds } from '../../schema';
import { insertRows, updateRows } from '../../sql/bulk';
import { isOneOf } from '../../sql/conditions';
import { existing } from '../../sql/existing';
import type { Db, Store } from '../../store';
import { recomputeStatuses } from '../statuses/recompute-statuses';

type NewPick = Pick<WeldPick, 'weldId' | 'method' | 'kind' | 'lot' | 'welder'> &
  Partial<Pick<WeldPick, 'drawnFrom' | 'tracedWeldId' | 'tracedWeldName'>>;

/** Returns the welds' names. */
async function insertPicks(
  store: Store,
  db: Db,
  projectId: Id,
  added: readonly NewPick[],
): Promise<string[]> {
  const byWeld = groupBy(added, ({ weldId }) => weldId);
  const methodsOf = (id: Id): string[] => byWeld.get(id)?.map(({ method }) => method) ?? [];
  const ids = [...byWeld.keys()];
  const named = await getNamedWelds(db, projectId, ids);
  const { name: pickedBy } = await requireInspector(db, projectId);
  const pickedAt = store.now();

  // An earlier pick whose stage was taken off the weld by hand must not come back with the new one.
  const earlier = await db
    .select()
    .from(picks)
    .where(
      and(eq(picks.projectId, projectId), isOneOf(picks.weldId, ids), isNull(picks.withdrawnAt)),
    );
  await updateRows(
    db,
    picks,
    earlier
      .filter(({ weldId, method }) => methodsOf(weldId).some((each) => isSameStage(each, method)))
      .map(({ id }) => ({ id, withdrawnAt: pickedAt, withdrawalReason: PICK_STATES.notRequired })),
  );
  await insertRows(
    db,
    picks,
    added.map((pick) => {
      const { name: weldName } = existing(named.get(pick.weldId), 'weld');
      return { ...pick, id: store.newId(), projectId, weldName, pickedAt, pickedBy };
    }),
  );
  await updateRows(
    db,
    welds,
    [...named.values()].map(({ id, requiredStages }) => ({
      id,
      requiredStages: [...requiredStages, ...methodsOf(id)],
    })),
  );
  await recomputeStatuses(store, db, ids);
  return [...named.values()].map(({ name }) => name);
}

/** The user's own choice for a shortfall, or as a reject's tracers. Returns the welds' names. */
export function pickWelds(
  store: Store,
  projectId: Id,
  source: PickSource,
  weldIds: readonly Id[],
): Promise<string[]> {
  return store.write(async (db) => {
    const { method, lotName, rejected, candidates } = existing(
      await getPickPool(db, projectId, source),
      'lot',
    );
    const wanted = new Set(weldIds);
    const chosen = candidates.filter(({ weldId }) => wanted.has(weldId));
    if (chosen.length < wanted.size)
      throw new Refusal(
        `Only this lot’s welds that neither have nor await ${method} can be picked. Choose again.`,
      );
    const why = rejected
      ? ({ kind: 'tracer', tracedWeldId: rejected.id, tracedWeldName: rejected.name } as const)
      : ({ kind: 'chosen' } as const);
    return insertPicks(
      store,
      db,
      projectId,
      chosen.map((each) => ({ ...each, ...why, method, lot: lotName })),
    );
  });
}

/**
 * Fills one row's shortfall, or every one. The draw is saved before anyone sees it, so it cannot be
 * repeated without a trace. Returns the welds' names.
 */
export function drawAtRandom(store: Store, projectId: Id, row?: RowKey): Promise<string[]> {
  return store.write(async (db) => {
    const drawn = (await listLots(db, projectId))
      .filter(({ key }) => !row || key === row.lot)
      .flatMap((lot) =>
        // An ID is a random UUID, from the system's secure generator.
        drawShortfall(lot, row?.welder ?? null, store.newId).map((each): NewPick => ({
          ...each,
          kind: 'random',
          method: lot.method,
          lot: lot.name,
        })),
      );
    if (drawn.length === 0) throw new Refusal('Nothing is left to pick here.');
    return insertPicks(store, db, projectId, drawn);
  });
}

/** The pick stays listed. One with a result cannot be withdrawn. */
export function withdrawPick(store: Store, id: Id, reason: string | null): Promise<void> {
  return store.write(async (db) => {
    const pick = existing(await db.select().from(picks).where(eq(picks.id, id)).get(), 'pick');
    const weld = existing(await getWeld(db, pick.weldId), 'weld');
    if (pickState(pick, weld) !== 'awaited')
      throw new Refusal(`This pick no longer awaits ${pick.method}, so it stays as it is.`);
    const requiredStages = weld.requiredStages.filter((stage) => !isSameStage(stage, pick.method));
    await updateRows(db, picks, [{ id, withdrawnAt: store.now(), withdrawalReason: reason }]);
    await updateRows(db, welds, [{ id: weld.id, requiredStages }]);
    await recomputeStatuses(store, db, [weld.id]);
  });
}
