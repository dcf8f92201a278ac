import { and, desc, eq, ne, sql } from 'drizzle-orm';

import type { Id } from '@/domain/records';
import type { Amendment } from '@/domain/reports/amendment';

import { amendments } from '../../schema';
import { rowsBy } from '../../sql/prepared';
import type { Db } from '../../store';

/** The same on every device. Those of version 1 have no sequence, and keep their stored order. */
const IN_ORDER = [
  amendments.sequence,
  sql`iif(${amendments.sequence} = 0, rowid, ${amendments.id})`,
];

/** Oldest first. */
export const listAmendments = async (
  db: Db,
  projectId: Id,
): Promise<(typeof amendments.$inferSelect)[]> =>
  db
    .select()
    .from(amendments)
    .where(eq(amendments.projectId, projectId))
    .orderBy(...IN_ORDER);

/** Newest first, like the weld's timeline. */
export const listWeldAmendments = rowsBy<Amendment>((db, weldId) =>
  db
    .select()
    .from(amendments)
    .where(eq(amendments.weldId, weldId))
    .orderBy(...IN_ORDER.map(desc)),
);

export const countAmendments = async (db: Db, projectId: Id): Promise<number> =>
  db.$count(amendments, eq(amendments.projectId, projectId));

export interface ReasonForm {
  amendment: Amendment;
  /** Those made at the same moment, as by a bulk edit, that have no other reason. */
  otherIds: Id[];
}

export async function getReasonForm(db: Db, id: Id): Promise<ReasonForm | null> {
  const [amendment] = await db.select().from(amendments).where(eq(amendments.id, id));
  if (!amendment) return null;
  const others = await db
    .select({ id: amendments.id })
    .from(amendments)
    .where(
      and(
        eq(amendments.projectId, amendment.projectId),
        eq(amendments.madeAt, amendment.madeAt),
        sql`${amendments.reason} IS ${amendment.reason}`,
        ne(amendments.id, id),
      ),
    );
  return { amendment, otherIds: others.map((other) => other.id) };
}
