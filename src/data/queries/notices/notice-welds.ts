import { and, eq, sql, type SQL } from 'drizzle-orm';

import type { NoticeWeld } from '@/domain/notices/notice';
import type { Id } from '@/domain/records';
import { joinParts } from '@/domain/records/wording';
import { CUT_OUT, isCutOut } from '@/domain/statuses/fixed-statuses';
import { groupBy } from '@/lib/group-by';

import { amendments, drawings, noticeWelds, projects, statusLabels, welds } from '../../schema';
import { isOneOf } from '../../sql/conditions';
import type { Db } from '../../store';

interface NamedWeld extends Omit<NoticeWeld, 'sortOrder' | 'findingId'> {
  statusId: Id;
  replacesId: Id | null;
}

/** A project's welds as a notice names them, in the order of their IDs. */
export async function listNamedWelds(db: Db, projectId: Id, condition: SQL): Promise<NamedWeld[]> {
  const rows = await db
    .select({
      id: welds.id,
      code: welds.code,
      statusId: welds.statusId,
      replacesId: welds.replacesId,
      statusName: statusLabels.name,
      isOpenItem: statusLabels.isOpenItem,
      scope: projects.weldIdScope,
      drawing: sql<
        string | null
      >`coalesce(${drawings.number}, ${drawings.title}, ${welds.loggedDrawing})`,
    })
    .from(welds)
    .innerJoin(projects, eq(projects.id, welds.projectId))
    .leftJoin(drawings, eq(drawings.id, welds.drawingId))
    .leftJoin(statusLabels, eq(statusLabels.id, welds.statusId))
    .where(and(condition, eq(welds.projectId, projectId)))
    .orderBy(drawings.sortOrder, welds.sortKey);
  return rows.map(({ code, scope, drawing, statusName, isOpenItem, ...weld }) => ({
    ...weld,
    name: joinParts(code, scope === 'drawing' && drawing),
    statusName: statusName ?? CUT_OUT.name,
    hasOpenItem: isOpenItem ?? false,
  }));
}

/** Those welds, the welds that replace the cut-out ones, and so on. */
async function readWithReplacements(db: Db, projectId: Id, ids: Id[]): Promise<Map<Id, NamedWeld>> {
  const found = new Map<Id, NamedWeld>();
  let next = await listNamedWelds(db, projectId, isOneOf(welds.id, ids));
  for (;;) {
    const cutIds = next.flatMap((weld) => (isCutOut(weld) && !found.has(weld.id) ? weld.id : []));
    for (const weld of next) found.set(weld.id, weld);
    if (cutIds.length === 0) return found;
    next = await listNamedWelds(db, projectId, isOneOf(welds.replacesId, cutIds));
  }
}

/** What deleted welds were called at the end, as the amendments of their deletion name them. */
async function readLastNames(db: Db, ids: readonly Id[]): Promise<Map<Id, string>> {
  if (ids.length === 0) return new Map();
  const { weldId, weldCode, drawingName } = amendments;
  const rows = await db
    .select({ weldId, weldCode, drawingName, scope: projects.weldIdScope })
    .from(amendments)
    .innerJoin(projects, eq(projects.id, amendments.projectId))
    .where(
      and(isOneOf(weldId, ids), eq(amendments.recordId, weldId), eq(amendments.isDeletion, true)),
    );
  return new Map(
    rows.map((row) => [
      row.weldId,
      joinParts(row.weldCode, row.scope === 'drawing' && row.drawingName),
    ]),
  );
}

/** The welds of each of a project's notices, deleted ones included. */
export async function getNoticeWelds(
  db: Db,
  projectId: Id,
  noticeIds: readonly Id[],
): Promise<Map<Id, NoticeWeld[]>> {
  const rows = await db
    .select()
    .from(noticeWelds)
    .where(isOneOf(noticeWelds.noticeId, noticeIds))
    .orderBy(noticeWelds.sortOrder, noticeWelds.weldName, noticeWelds.weldId);
  const present = await readWithReplacements(
    db,
    projectId,
    rows.map(({ weldId }) => weldId),
  );
  const lastNames = await readLastNames(
    db,
    rows.flatMap(({ weldId }) => (present.has(weldId) ? [] : weldId)),
  );
  const replacing = groupBy([...present.values()], ({ replacesId }) => replacesId);

  function weldsOf(cited: typeof rows): NoticeWeld[] {
    const all = new Map<Id, NoticeWeld>();
    for (const { weldId: id, weldName, sortOrder, findingId } of cited) {
      const name = lastNames.get(id) ?? weldName;
      const deleted = { id, name, statusId: null, statusName: null, hasOpenItem: false };
      all.set(id, { ...(present.get(id) ?? deleted), sortOrder, findingId });
    }
    // The loop also visits the replacements that it adds.
    for (const id of all.keys()) {
      for (const weld of replacing.get(id) ?? [])
        if (!all.has(weld.id)) all.set(weld.id, { ...weld, sortOrder: null, findingId: null });
    }
    return [...all.values()];
  }
  const byNotice = groupBy(rows, ({ noticeId }) => noticeId);
  return new Map([...byNotice].map(([id, cited]) => [id, weldsOf(cited)]));
}
