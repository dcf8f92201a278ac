import { eq } from 'drizzle-orm';

import type { Id } from '@/domain/records';
import type { ImportBasis, ImportTarget } from '@/domain/weld-log/import-target';
import type { LogSnapshot, SavedMapping } from '@/domain/weld-log/weld-log';
import { respellingsOf } from '@/domain/welders/respelling';
import type { WeldFilter } from '@/domain/welds/weld-filter';
import { noProgress, uncounted } from '@/lib/progress';

import { loggedWelds, logMappings, welds } from '../schema';
import { existing } from '../sql/existing';
import type { Db } from '../store';
import { listDrawings } from './drawings/drawings';
import { getLabels } from './labels/labels';
import { getProject } from './projects/projects';
import { listExportedLots } from './sampling/printed-sampling';
import { statusRulesOf } from './statuses/status-rules';
import { listWelderProfiles } from './welders/welder-profiles';
import { listWeldIds } from './welds/filtered-welds';
import { listFullWelds } from './welds/full-welds';
import { listWeldsById } from './welds/welds';

export async function getImportBasis(db: Db, projectId: Id): Promise<ImportBasis> {
  const [found, labels] = await Promise.all([getProject(db, projectId), getLabels(db)]);
  const project = existing(found, 'project');
  const [{ changeCount, weldIdScope, ownFields }, { statuses, dispositions }] = [project, labels];
  return {
    changeCount,
    weldIdScope,
    ownFields,
    statuses,
    dispositions,
    rules: statusRulesOf(project, labels),
  };
}

export async function getImportTarget(
  db: Db,
  projectId: Id,
  progress = noProgress,
): Promise<ImportTarget> {
  const logged = await db
    .select({ id: loggedWelds.id, last: loggedWelds.last })
    .from(welds)
    .innerJoin(loggedWelds, eq(loggedWelds.id, welds.id))
    .where(eq(welds.projectId, projectId));
  const lastOf = new Map(logged.map(({ id, last }) => [id, last]));
  const full = await listFullWelds(db, await listWeldIds(db, projectId, {}), progress);
  return {
    basis: await getImportBasis(db, projectId),
    drawings: await listDrawings(db, projectId),
    mergedStamps: respellingsOf(await listWelderProfiles(db, projectId)),
    welds: full.map((weld) => Object.assign(weld, { last: lastOf.get(weld.id) ?? null })),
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
  progress = noProgress,
): Promise<LogSnapshot> {
  const ids = await listWeldIds(db, projectId, filter);
  const listed = await listFullWelds(db, ids, progress);
  const replaced = await listWeldsById(
    db,
    listed.flatMap(({ replacesId }) => replacesId ?? []),
  );
  const codes = new Map<Id | null, string>(replaced.map(({ id, code }) => [id, code]));
  const { statuses, dispositions, rules } = await getImportBasis(db, projectId);
  return {
    ...{ statuses, dispositions, rules },
    project: existing(await getProject(db, projectId), 'project'),
    drawings: await listDrawings(db, projectId),
    lots: await listExportedLots(db, projectId, ids, uncounted(progress)),
    welds: listed.map((weld) =>
      Object.assign(weld, { replaces: codes.get(weld.replacesId) ?? null }),
    ),
  };
}
