import { eq } from 'drizzle-orm';

import { Refusal } from '@/domain/failures';
import { planImport, type ImportChoices, type PlannedWeld } from '@/domain/import-plan';
import { LOGGED_FACTS } from '@/domain/log-merge';
import type { Id } from '@/domain/records';
import { weldIdKey } from '@/domain/weld-ids';
import type { LoggedWeld, SavedMapping } from '@/domain/weld-log';

import { insertRows, updateRows } from '../bulk';
import { isOneOf } from '../conditions';
import { requireRoomFor } from '../free-limits';
import { getImportTarget } from '../queries/weld-log';
import { entries, handStatuses, loggedWelds, logMappings, projects, welds } from '../schema';
import type { Db, Store, Undo } from '../store';
import { insertLoggedEntries, type ImportedWeld } from './logged-entries';
import { checkIdentities, insertWelds } from './new-welds';
import { settleWelds } from './settle-welds';
import { touchProject } from './touch-project';

const WELDS_AT_ONCE = 1000;

export interface LogImport extends ImportChoices {
  fileName: string;
  welds: readonly LoggedWeld[];
}

export interface Imported {
  added: number;
  changed: number;
  undo: Undo;
}

/** The columns that an import may change, before it or after. */
function columnsOf(
  { current, logged, changes, placement }: PlannedWeld,
  isAfter: boolean,
): { id: Id } {
  const { id = '', drawingId, loggedDrawing } = current ?? {};
  const facts = LOGGED_FACTS.map((key) => {
    return [key, (isAfter && changes.includes(key) ? logged.facts : current)?.[key]];
  });
  return { id, drawingId, loggedDrawing, ...Object.fromEntries(facts), ...(isAfter && placement) };
}

async function writeWelds(
  store: Store,
  db: Db,
  projectId: Id,
  planned: PlannedWeld[],
): Promise<ImportedWeld[]> {
  const changed = planned.flatMap((weld) => (weld.current ? { ...weld, id: weld.current.id } : []));
  const added = planned.filter(({ current }) => !current);
  const placed = changed.flatMap(({ id, current, placement }) => {
    return current && placement ? { id, code: current.code, ...placement } : [];
  });
  await checkIdentities(db, projectId, placed);
  await updateRows(
    db,
    welds,
    changed.map((weld) => columnsOf(weld, true)),
  );
  const ids = await insertWelds(
    store,
    db,
    projectId,
    added.map(({ logged, placement }) => ({
      ...logged.facts,
      code: logged.code,
      drawingId: null,
      ...placement,
    })),
  );
  return [...changed, ...added.map((weld, index) => ({ ...weld, id: ids[index] ?? '' }))];
}

/** A new weld that replaces a cut-out one of the same log is linked to it. */
async function linkReplacements(db: Db, all: readonly ImportedWeld[]): Promise<void> {
  const cutOut = all.filter(({ logged }) => logged.facts.cutOutOn);
  const keyOf = (drawing: string | null, code: string): string => weldIdKey(`${drawing}\0${code}`);
  const ids = new Map(cutOut.map(({ id, logged }) => [keyOf(logged.drawing, logged.code), id]));
  const links = all.flatMap(({ id, current, logged: { drawing, replaces } }) => {
    const replacesId = !current && replaces ? ids.get(keyOf(drawing, replaces)) : undefined;
    return replacesId && replacesId !== id ? { id, replacesId } : [];
  });
  await updateRows(db, welds, links);
}

async function setLastLogged(
  db: Db,
  ids: Id[],
  rows: (typeof loggedWelds.$inferInsert)[],
): Promise<void> {
  await db.delete(loggedWelds).where(isOneOf(loggedWelds.id, ids));
  await insertRows(db, loggedWelds, rows);
}

/** All of the log, or nothing: also when `pause` throws. */
export function importLog(
  store: Store,
  projectId: Id,
  log: LogImport,
  pause: (fraction: number) => Promise<void> = async () => undefined,
): Promise<Imported> {
  return store.write(async (db) => {
    const plan = planImport(log.welds, await getImportTarget(db, projectId), log);
    const { added, changed, unchanged, makesIdsPerDrawing } = plan;
    if (plan.idClash && log.idsRestart === undefined) {
      throw new Refusal('Say first whether welds of one ID on two drawings are different welds.');
    }
    if (added.length > 0)
      await requireRoomFor(db, { limit: 'welds', projectId, count: added.length });
    const setScope = async (on: Db, weldIdScope: 'project' | 'drawing'): Promise<void> => {
      if (makesIdsPerDrawing)
        await on.update(projects).set({ weldIdScope }).where(eq(projects.id, projectId));
    };
    await setScope(db, 'drawing');

    const planned = [...changed, ...added];
    const [written, entryIds, endedByHand]: [ImportedWeld[], Id[], Id[]] = [[], [], []];
    for (let start = 0; start < planned.length; start += WELDS_AT_ONCE) {
      await pause(start / planned.length);
      const part = await writeWelds(
        store,
        db,
        projectId,
        planned.slice(start, start + WELDS_AT_ONCE),
      );
      const unsettled = part.filter(({ current, results }) => current || results.length > 0);
      entryIds.push(...(await insertLoggedEntries(store, db, unsettled, log.fileName)));
      endedByHand.push(
        ...(await settleWelds(
          store,
          db,
          unsettled.map(({ id }) => id),
        )),
      );
      await setLastLogged(
        db,
        part.map(({ id }) => id),
        part.map(({ id, last }) => ({ id, last })),
      );
      written.push(...part);
    }
    const untouched = unchanged.map((weld) => ({ ...weld, id: weld.current?.id ?? '' }));
    await linkReplacements(db, [...written, ...untouched]);

    const addedIds = written.flatMap(({ id, current }) => (current ? [] : id));
    const changedIds = changed.flatMap(({ current }) => current?.id ?? []);
    const columnsBefore = changed.map((weld) => columnsOf(weld, false));
    const lastBefore = changed.flatMap(({ current }) =>
      current?.last ? { id: current.id, last: current.last } : [],
    );
    const undo: Undo = () =>
      store.write(async (later) => {
        await later.delete(entries).where(isOneOf(entries.id, entryIds));
        await later.delete(welds).where(isOneOf(welds.id, addedIds));
        await updateRows(later, welds, columnsBefore);
        await updateRows(
          later,
          handStatuses,
          endedByHand.map((id) => ({ id, hasEnded: false })),
        );
        await setLastLogged(later, changedIds, lastBefore);
        await setScope(later, 'project');
        await settleWelds(store, later, changedIds);
        await touchProject(later, projectId, store.now());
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
