import { eq } from 'drizzle-orm';

import { drawingKeyOf, type OnDrawing } from '@/domain/drawings/drawing-numbers';
import type { Entry, Id, Weld, WeldFacts } from '@/domain/records';
import { storedOwnValues } from '@/domain/welds/own-values';
import { DuplicateWeldId, weldIdKey } from '@/domain/welds/weld-ids';
import { Refusal } from '@/lib/failures';

import { getLabels } from '../../queries/labels/labels';
import { getProject } from '../../queries/projects/projects';
import { statusRulesOf } from '../../queries/statuses/status-rules';
import { requireRoomFor } from '../../queries/subscription/free-limits';
import { listWeldsWithKeys } from '../../queries/welds/welds';
import { drawings, welds } from '../../schema';
import { insertRows } from '../../sql/bulk';
import { existing } from '../../sql/existing';
import type { Db, Store } from '../../store';
import { derivedColumns } from '../statuses/recompute-statuses';
import { touchProject } from '../touch-project';

export const NO_PIN = { pinX: null, pinY: null, balloonX: null, balloonY: null };

type Named = Pick<Weld, 'id' | 'code'> & OnDrawing;

/**
 * Each weld is on a drawing of this project, and takes no ID that another weld in its scope has.
 * It may keep the ID that it has: older records can hold both 6"-1 and 6”-1.
 */
export async function checkIdentities(
  db: Db,
  projectId: Id,
  named: readonly Named[],
): Promise<void> {
  const { weldIdScope } = existing(await getProject(db, projectId), 'project');
  const own = await db
    .select({ id: drawings.id })
    .from(drawings)
    .where(eq(drawings.projectId, projectId));
  const drawingIds = new Set(own.map(({ id }) => id));
  const scopedKey = (weld: Named): string =>
    `${weldIdScope === 'drawing' ? drawingKeyOf(weld) : ''} ${weldIdKey(weld.code)}`;

  const alike = await listWeldsWithKeys(
    db,
    projectId,
    named.map(({ code }) => weldIdKey(code)),
  );
  const stored = new Map(alike.map((weld) => [weld.id, weld]));
  const isChanged = (weld: Named): boolean => {
    const before = stored.get(weld.id);
    return before?.code !== weld.code || scopedKey(before) !== scopedKey(weld);
  };
  const changedIds = new Set(named.filter(isChanged).map(({ id }) => id));
  const taken = new Map<string, Named>(
    alike.filter(({ id }) => !changedIds.has(id)).map((weld) => [scopedKey(weld), weld]),
  );
  for (const weld of named) {
    if (weld.drawingId && !drawingIds.has(weld.drawingId)) {
      throw new Refusal('That drawing is not in this project.', 'drawingId');
    }
    if (!changedIds.has(weld.id)) continue;
    const twin = taken.get(scopedKey(weld));
    if (twin)
      throw new DuplicateWeldId(twin.code, weldIdScope, drawingKeyOf(twin) !== drawingKeyOf(weld));
    taken.set(scopedKey(weld), weld);
  }
}

export type NewWeld = WeldFacts &
  Pick<Weld, 'code' | 'drawingId'> &
  Partial<
    Pick<
      Weld,
      keyof typeof NO_PIN | 'id' | 'replacesId' | 'loggedDrawing' | 'cutOutOn' | 'requiredStages'
    >
  > & {
    /** Entries that the caller inserts next, given here so that the status is computed once. */
    entries?: readonly Entry[];
  };

/** Adds welds inside the caller's transaction. The free limit is checked for all of them at once. */
export async function insertWelds(
  store: Store,
  db: Db,
  projectId: Id,
  added: readonly NewWeld[],
): Promise<Id[]> {
  if (added.length === 0) return [];
  await requireRoomFor(db, { limit: 'welds', projectId, count: added.length });
  const createdAt = store.now();
  const [found, labels] = await Promise.all([getProject(db, projectId), getLabels(db)]);
  const project = existing(found, 'project');
  const rows = added.map((weld) => ({
    ...weld,
    id: weld.id ?? store.newId(),
    projectId,
    createdAt,
    cutOutOn: weld.cutOutOn ?? null,
    requiredStages: weld.requiredStages ?? [],
    ownValues: storedOwnValues(project.ownFields, weld.ownValues),
  }));
  const rules = statusRulesOf(project, labels);
  await checkIdentities(db, projectId, rows);
  await insertRows(
    db,
    welds,
    rows.map((weld) => ({
      ...weld,
      ...derivedColumns(weld, { entries: weld.entries ?? [], byHand: [] }, rules),
    })),
  );
  await touchProject(db, projectId, createdAt);
  return rows.map(({ id }) => id);
}
