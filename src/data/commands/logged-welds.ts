import type { PlannedWeld } from '@/domain/import-plan';
import { LOGGED_FACTS } from '@/domain/log-merge';
import type { Id } from '@/domain/records';
import { weldIdKey } from '@/domain/weld-ids';
import type { LastLogged } from '@/domain/weld-log';

import { insertRows, updateRows } from '../bulk';
import { isOneOf } from '../conditions';
import { entries, loggedWelds, welds } from '../schema';
import type { Db, Store } from '../store';
import type { AddedEntries } from './entries';
import { loggedEntries } from './logged-entries';
import { checkIdentities, insertWelds } from './new-welds';
import { recomputeStatuses } from '../statuses/recompute-statuses';

export type ImportedWeld = PlannedWeld & { id: Id };

/** The columns that an import may change, as they are before it or after. */
export function columnsOf(weld: ImportedWeld, when: 'before' | 'after'): { id: Id } {
  const { id, current, logged, changes, placement } = weld;
  const { drawingId, loggedDrawing } = (when === 'after' && placement) || current || {};
  const facts = LOGGED_FACTS.map((key) => {
    return [key, (when === 'after' && changes.includes(key) ? logged.facts : current)?.[key]];
  });
  return { id, drawingId, loggedDrawing, ...Object.fromEntries(facts) };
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

/** Adds or changes these welds, with their results, inside the caller's transaction. */
export async function writeLoggedWelds(
  store: Store,
  db: Db,
  { projectId, fileName }: { projectId: Id; fileName: string },
  planned: readonly ImportedWeld[],
): Promise<AddedEntries> {
  const entriesOf = await loggedEntries(store, db, planned, fileName);
  const changed = planned.filter(({ current }) => current);
  const placed = changed.flatMap(({ id, current, placement }) => {
    return current && placement ? { id, code: current.code, ...placement } : [];
  });
  await checkIdentities(db, projectId, placed);
  await updateRows(
    db,
    welds,
    changed.map((weld) => columnsOf(weld, 'after')),
  );
  const added = planned.flatMap(({ id, current, logged: { code, facts }, placement }) => {
    return current
      ? []
      : { ...facts, id, code, drawingId: null, ...placement, entries: entriesOf.get(id) };
  });
  await insertWelds(store, db, projectId, added);
  const rows = [...entriesOf.values()].flat();
  await insertRows(db, entries, rows);
  await setLastLogged(db, planned);
  return {
    entryIds: rows.map(({ id }) => id),
    endedByHand: await recomputeStatuses(
      store,
      db,
      changed.map(({ id }) => id),
    ),
  };
}

/** A new weld that replaces a cut-out one of the same log is linked to it. */
export async function linkReplacements(db: Db, all: readonly ImportedWeld[]): Promise<void> {
  const cutOut = all.filter(({ logged }) => logged.facts.cutOutOn);
  const keyOf = (drawing: string | null, code: string): string => weldIdKey(`${drawing}\0${code}`);
  const ids = new Map(cutOut.map(({ id, logged }) => [keyOf(logged.drawing, logged.code), id]));
  const links = all.flatMap(({ id, current, logged: { drawing, replaces } }) => {
    const replacesId = !current && replaces ? ids.get(keyOf(drawing, replaces)) : undefined;
    return replacesId && replacesId !== id ? { id, replacesId } : [];
  });
  await updateRows(db, welds, links);
}
