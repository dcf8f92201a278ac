import { drawingAndSheetKey } from '@/domain/drawings/drawing-numbers';
import type { Id, Weld } from '@/domain/records';
import type { PlannedWeld } from '@/domain/weld-log/import-plan';
import { LOGGED_FACTS, someFacts } from '@/domain/weld-log/log-merge';
import type { LastLogged } from '@/domain/weld-log/weld-log';
import { weldIdKey } from '@/domain/welds/weld-ids';
import { groupInSlices } from '@/lib/group-by';
import { noProgress } from '@/lib/progress';

import { loggedLines } from './logged-entries';
import { entries, handStatuses, loggedWelds, welds } from '../../schema';
import { insertRows, updateRows } from '../../sql/bulk';
import { isOneOf } from '../../sql/conditions';
import { existing } from '../../sql/existing';
import type { Db, Store } from '../../store';
import type { AddedEntries } from '../entries/entries';
import { recomputeStatuses } from '../statuses/recompute-statuses';
import { checkIdentities, insertWelds } from '../welds/new-welds';

export type ImportedWeld = PlannedWeld & { id: Id };

type ImportedColumns = Partial<Weld> & Pick<Weld, 'id' | 'code' | 'drawingId'>;

/** The columns that an import may change, as they are before it or after. */
export function columnsOf(weld: ImportedWeld, when: 'before' | 'after'): ImportedColumns {
  const current = existing(weld.current, 'weld');
  const { logged, changes, placement } = weld;
  const { code, requiredStages } = when === 'after' ? weld : current;
  return {
    ...{ id: weld.id, code, requiredStages },
    ...{ drawingId: current.drawingId, loggedDrawing: current.loggedDrawing },
    ...someFacts(current, LOGGED_FACTS, current),
    ...(when === 'after' && { ...someFacts(logged.facts, changes, current), ...placement }),
  };
}

/** Null forgets what a log said of that weld. */
export async function setLastLogged(
  db: Db,
  rows: readonly { id: Id; last: LastLogged | null }[],
): Promise<void> {
  await db.delete(loggedWelds).where(
    isOneOf(
      loggedWelds.id,
      rows.map(({ id }) => id),
    ),
  );
  await insertRows(
    db,
    loggedWelds,
    rows.flatMap(({ id, last }) => (last ? { id, last } : [])),
  );
}

export interface AddedLines extends AddedEntries {
  handStatusIds: Id[];
}

/** Adds or changes these welds, with their results, inside the caller's transaction. */
export async function writeLoggedWelds(
  store: Store,
  db: Db,
  { projectId, fileName }: { projectId: Id; fileName: string },
  planned: readonly ImportedWeld[],
): Promise<AddedLines> {
  const now = store.now();
  const lines = new Map(planned.map((weld) => [weld.id, loggedLines(store, weld, fileName, now)]));
  const changed = planned.filter(({ current }) => current);
  const moved = changed.filter(
    ({ current, code, placement }) => placement || code !== current?.code,
  );
  await checkIdentities(
    db,
    projectId,
    moved.map((weld) => columnsOf(weld, 'after')),
  );
  await updateRows(
    db,
    welds,
    changed.map((weld) => columnsOf(weld, 'after')),
  );
  const added = planned.flatMap(({ id, current, code, logged, placement, requiredStages }) => {
    const identity = { id, code, drawingId: null, ...placement };
    return current
      ? []
      : { ...logged.facts, ...identity, requiredStages, entries: lines.get(id)?.added };
  });
  await insertWelds(store, db, projectId, added);

  const all = [...lines.values()];
  const rows = all.flatMap((each) => each.added);
  const byHand = all.flatMap((each) => each.byHand);
  await insertRows(db, entries, rows);
  await updateRows(
    db,
    entries,
    all.flatMap((each) => each.changed),
  );
  await insertRows(db, handStatuses, byHand);
  await setLastLogged(db, planned);
  const outdated = planned.filter(({ current, newByHand }) => current || newByHand.length > 0);
  return {
    entryIds: rows.map(({ id }) => id),
    handStatusIds: byHand.map(({ id }) => id),
    endedByHand: await recomputeStatuses(
      store,
      db,
      outdated.map(({ id }) => id),
    ),
  };
}

/** A new weld that replaces a cut-out one of the same log is linked to it, on its own drawing first. */
export async function linkReplacements(db: Db, all: readonly ImportedWeld[]): Promise<void> {
  const cutOut = await groupInSlices(
    all,
    noProgress,
    ({ logged }) => logged.facts.cutOutOn && weldIdKey(logged.code),
  );
  const links = all.flatMap(({ id, current, logged }) => {
    if (current || !logged.replaces) return [];
    const named = (cutOut.get(weldIdKey(logged.replaces)) ?? []).filter((weld) => weld.id !== id);
    const replaced =
      named.length === 1
        ? named[0]
        : named.find((weld) => drawingAndSheetKey(weld.logged) === drawingAndSheetKey(logged));
    return replaced ? { id, replacesId: replaced.id } : [];
  });
  await updateRows(db, welds, links);
}
