// Issued report numbers are stored outside the projects, so that a restore cannot free one for
// reuse.
import type { Id } from '@/domain/records';
import type { PaperNumber } from '@/domain/reports/report-series';

import { issuesKeyOf, seriesOf } from '../../queries/reports/reports';
import { issuedNumbers, projectCopies } from '../../schema';
import type { Db } from '../../store';

export async function takeNumber(
  db: Db,
  {
    projectId,
    series,
    number,
    issue,
    prefix,
  }: PaperNumber & { projectId: Id; prefix: string | null },
  { isMerged = false } = {},
): Promise<void> {
  const seriesId = await seriesOf(db, projectId, series);
  const rows: (typeof issuedNumbers.$inferInsert)[] = [{ seriesId, number, prefix, isMerged }];
  if (issue > 1)
    rows.push({
      seriesId: await issuesKeyOf(db, projectId, { series, number }),
      number: String(issue),
    });
  await db.insert(issuedNumbers).values(rows).onConflictDoNothing();
}

/** Makes a restored copy share its original's report numbers, since clients see one job. */
export async function shareSeries(db: Db, projectId: Id, copyId: Id): Promise<void> {
  await db.insert(projectCopies).values({ id: copyId, seriesId: await seriesOf(db, projectId) });
}
