import { and, desc, eq, isNotNull, sql } from 'drizzle-orm';

import type { Dimension, Id } from '@/domain/records';

import { dimensions, welds } from '../schema';
import type { Db } from '../store';

const OFFERED = 6;
const NEWEST_FIRST = desc(sql`max(rowid)`);

export type RememberedField = 'jointType' | 'process' | 'welderId' | 'specRef' | 'size';

/** What the project's welds have in that field, last used first. */
export async function listRecentValues(
  db: Db,
  projectId: Id,
  field: RememberedField,
): Promise<string[]> {
  const rows = await db
    .select({ value: welds[field] })
    .from(welds)
    .where(and(eq(welds.projectId, projectId), isNotNull(welds[field])))
    .groupBy(welds[field])
    .orderBy(NEWEST_FIRST)
    .limit(OFFERED);
  return rows.flatMap((row) => row.value ?? []);
}

/** What was measured lately, each with the unit it had last. */
export async function listRecentDimensions(db: Db): Promise<Omit<Dimension, 'value'>[]> {
  return db
    .select({ label: dimensions.label, unit: dimensions.unit })
    .from(dimensions)
    .groupBy(dimensions.label)
    .orderBy(NEWEST_FIRST)
    .limit(OFFERED);
}
