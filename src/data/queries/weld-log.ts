import { eq, getTableColumns } from 'drizzle-orm';

import type { ImportTarget } from '@/domain/import-plan';
import type { Id } from '@/domain/records';
import type { WeldFilter } from '@/domain/weld-filter';
import type { LogSnapshot, SavedMapping } from '@/domain/weld-log';

import { isOneOf } from '../conditions';
import { existing } from '../existing';
import { entries, loggedWelds, logMappings, welds } from '../schema';
import type { Db } from '../store';
import { listDrawings } from './drawings';
import { listFullEntries, listHistories } from './entries';
import { listWelds } from './filtered-welds';
import { listStatusLabels } from './labels';
import { getProject } from './projects';
import { listWeldsById } from './welds';

export async function getImportTarget(db: Db, projectId: Id): Promise<ImportTarget> {
  const { weldIdScope } = existing(await getProject(db, projectId), 'project');
  const rows = await db
    .select({ ...getTableColumns(welds), last: loggedWelds.last })
    .from(welds)
    .leftJoin(loggedWelds, eq(loggedWelds.id, welds.id))
    .where(eq(welds.projectId, projectId));
  const historyOf = await listHistories(
    db,
    rows.map(({ id }) => id),
  );
  return {
    weldIdScope,
    drawings: await listDrawings(db, projectId),
    welds: rows.map((weld) => ({ ...weld, entries: historyOf(weld.id).entries })),
  };
}

/** By the key of the headings that each was made for. */
export async function listSavedMappings(db: Db): Promise<Map<string, SavedMapping>> {
  const rows = await db.select().from(logMappings);
  return new Map(rows.map(({ headingsKey, mapping }) => [headingsKey, mapping]));
}

/** The welds that the list shows under that filter, in its order. */
export async function getLogSnapshot(
  db: Db,
  projectId: Id,
  filter: WeldFilter,
): Promise<LogSnapshot> {
  const listed = await listWelds(db, projectId, filter);
  const ids = listed.map(({ id }) => id);
  const replaced = await listWeldsById(
    db,
    listed.flatMap(({ replacesId }) => replacesId ?? []),
  );
  const codes = new Map<Id | null, string>(replaced.map(({ id, code }) => [id, code]));
  const historyOf = await listHistories(db, ids);
  const full = await listFullEntries(db, ids);
  const fullById = new Map(full.map((entry) => [entry.id, entry]));
  return {
    project: existing(await getProject(db, projectId), 'project'),
    drawings: await listDrawings(db, projectId),
    statuses: await listStatusLabels(db),
    welds: listed.map((weld) => {
      const history = historyOf(weld.id);
      return {
        ...weld,
        replaces: codes.get(weld.replacesId) ?? null,
        entries: history.entries.flatMap(({ id }) => fullById.get(id) ?? []),
        byHand: history.byHand,
      };
    }),
  };
}
