import { desc, eq, sql } from 'drizzle-orm';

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
