// The device remembers report numbers apart from the projects, which a restore can take back in time.
import type { Id } from '@/domain/records';

import { seriesOf } from '../../queries/reports/reports';
import { issuedNumbers, projectCopies } from '../../schema';
import type { Db } from '../../store';

export async function takeNumber(db: Db, projectId: Id, number: string): Promise<void> {
  const seriesId = await seriesOf(db, projectId);
  await db.insert(issuedNumbers).values({ seriesId, number }).onConflictDoNothing();
}

/** A copy is the same job to whoever gets its reports. */
export async function shareSeries(db: Db, projectId: Id, copyId: Id): Promise<void> {
  await db.insert(projectCopies).values({ id: copyId, seriesId: await seriesOf(db, projectId) });
}
