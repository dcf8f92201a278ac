import { desc, eq, sql } from 'drizzle-orm';

import type { Dimension, Id, WeldFacts } from '@/domain/records';
import { factsOf } from '@/domain/welds/weld-facts';

import { NEWEST_FIRST } from './welds';
import { dimensions, welds } from '../../schema';
import type { Db } from '../../store';

/** How far back suggestions look, so that a form opens as fast in a large project. */
const LOOKED_AT = 40;

/** The facts of the project's newest welds, newest first. */
export async function listRecentFacts(db: Db, projectId: Id): Promise<WeldFacts[]> {
  const recent = await db
    .select()
    .from(welds)
    .where(eq(welds.projectId, projectId))
    .orderBy(NEWEST_FIRST)
    .limit(LOOKED_AT);
  return recent.map(factsOf);
}

/** What was measured lately, newest first. */
export async function listRecentDimensions(db: Db): Promise<Dimension[]> {
  return db
    .select()
    .from(dimensions)
    .orderBy(desc(sql`rowid`))
    .limit(LOOKED_AT);
}
