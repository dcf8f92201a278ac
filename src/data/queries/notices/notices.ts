import { and, eq, isNotNull, isNull, sql } from 'drizzle-orm';

import type { Notice } from '@/domain/notices/notice';
import type { Id } from '@/domain/records';
import { weldIdSortKey } from '@/domain/welds/weld-ids';

import { getNoticeWelds } from './notice-welds';
import { notices, reports } from '../../schema';
import { isOneOf } from '../../sql/conditions';
import { rowsBy } from '../../sql/prepared';
import type { Db } from '../../store';

type Row = typeof notices.$inferSelect;

const sortKey = ({ issued }: Notice): string => (issued ? weldIdSortKey(issued.number) : '~');

/** Completes rows of one project. They come back by number, with the drafts last. */
async function complete(db: Db, rows: readonly Row[]): Promise<Notice[]> {
  if (!rows[0]) return [];
  const { projectId } = rows[0];
  const ids = rows.map(({ id }) => id);
  const { recordId, number, issuedAt, inspectorName } = reports;
  const [firstIssues, weldsByNotice] = await Promise.all([
    db
      .select({ recordId, number, issuedAt, inspectorName })
      .from(reports)
      .where(and(eq(reports.projectId, projectId), isOneOf(recordId, ids), eq(reports.issue, 1)))
      // Two devices can each issue one draft. The last of these is its number on both.
      .orderBy(isNotNull(issuedAt), number),
    getNoticeWelds(db, projectId, ids),
  ]);
  const issues = new Map(
    firstIssues.map(({ recordId: id, issuedAt: at, ...rest }) => [
      id,
      at ? { ...rest, issuedAt: at } : null,
    ]),
  );
  return rows
    .map((row): Notice => {
      const issued = issues.get(row.id) ?? null;
      // Nobody has seen a draft, so it has no need to name a weld that is gone.
      const welds = weldsByNotice.get(row.id)?.filter(({ statusId }) => issued ?? statusId) ?? [];
      return { ...row, issued, welds };
    })
    .sort((a, b) => Number(sortKey(a) > sortKey(b)) - Number(sortKey(a) < sortKey(b)));
}

export async function getNotice(db: Db, id: Id): Promise<Notice | null> {
  const [notice] = await complete(db, await db.select().from(notices).where(eq(notices.id, id)));
  return notice ?? null;
}

export const listNotices = async (db: Db, projectId: Id): Promise<Notice[]> =>
  complete(
    db,
    await db
      .select()
      .from(notices)
      .where(eq(notices.projectId, projectId))
      .orderBy(notices.createdAt),
  );

export const countNotices = async (db: Db, projectId: Id): Promise<number> =>
  db.$count(notices, eq(notices.projectId, projectId));

const unclosedRows = rowsBy<Row>((db, projectId) =>
  db
    .select()
    .from(notices)
    .where(and(eq(notices.projectId, projectId), isNull(notices.closing)))
    .orderBy(notices.createdAt),
);

/** The open notices and the drafts. */
export const listUnclosedNotices = async (db: Db, projectId: Id): Promise<Notice[]> =>
  complete(db, await unclosedRows(db, projectId));

const rowsOfWeld = rowsBy<Row>((db, weldId) =>
  db
    .select()
    .from(notices)
    .where(
      sql`${notices.id} IN (
        WITH RECURSIVE lineage(weldId) AS (
          SELECT ${weldId} UNION SELECT replacesId FROM welds JOIN lineage ON welds.id = lineage.weldId)
        SELECT noticeId FROM notice_welds WHERE weldId IN lineage)`,
    )
    .orderBy(notices.createdAt),
);

/** Those that cite the weld, or one that it replaces. */
export const listWeldNotices = async (db: Db, weldId: Id): Promise<Notice[]> =>
  complete(db, await rowsOfWeld(db, weldId));
