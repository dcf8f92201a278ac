import { and, desc, eq, isNotNull, max } from 'drizzle-orm';

import type { Id } from '@/domain/records';

import { entries, welds } from '../../schema';
import type { Db } from '../../store';

const MOST = 6;

export type Technician = Record<'technicianName' | 'technicianCert', string>;

/** Those whose results the project has, each as last recorded, the latest first. */
export async function listTechnicians(db: Db, projectId: Id): Promise<Technician[]> {
  const latest = max(entries.createdAt);
  const rows = await db
    .select({ name: entries.technicianName, cert: entries.technicianCert, latest })
    .from(welds)
    .innerJoin(entries, eq(entries.weldId, welds.id))
    .where(and(eq(welds.projectId, projectId), isNotNull(entries.technicianName)))
    .groupBy(entries.technicianName)
    .orderBy(desc(latest))
    .limit(MOST);
  return rows.map(({ name, cert }) => ({ technicianName: name ?? '', technicianCert: cert ?? '' }));
}
