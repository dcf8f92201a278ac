import { eq, sql } from 'drizzle-orm';

import type { Id } from '@/domain/records';
import type { Amendment } from '@/domain/reports/amendment';

import { amendments } from '../../schema';
import { rowsBy } from '../../sql/prepared';
import type { Db } from '../../store';

/** Oldest first. */
export const listAmendments = async (db: Db, projectId: Id): Promise<Amendment[]> =>
  db
    .select()
    .from(amendments)
    .where(eq(amendments.projectId, projectId))
    .orderBy(sql`rowid`);

/** Newest first, like the weld's timeline. */
export const listWeldAmendments = rowsBy<Amendment>((db, weldId) =>
  db
    .select()
    .from(amendments)
    .where(eq(amendments.weldId, weldId))
    .orderBy(sql`rowid DESC`),
);

export const countAmendments = async (db: Db, projectId: Id): Promise<number> =>
  db.$count(amendments, eq(amendments.projectId, projectId));
