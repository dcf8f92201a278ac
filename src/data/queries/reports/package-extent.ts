import { and, count, eq, isNotNull, or, type SQL } from 'drizzle-orm';

import { outstandingIn } from '@/domain/package/outstanding';
import type { PackageExtent } from '@/domain/package/package-extent';
import type { Id } from '@/domain/records';
import { noticesInScope } from '@/domain/reports/notice-scope';
import type { ReportChoices } from '@/domain/reports/report';
import { compareNaturally } from '@/domain/welds/weld-ids';
import type { CalendarDate } from '@/lib/dates';

import { listPackageAttachments } from './package-attachments';
import { reportCondition } from './report-scope';
import { attachmentLinks, attachments, entries, welds } from '../../schema';
import type { Db } from '../../store';
import { listUnclosedNotices } from '../notices/notices';
import { hasSampling, listLots } from '../sampling/sampling';

async function listOutstanding(
  db: Db,
  projectId: Id,
  choices: ReportChoices,
  isChosen: SQL | undefined,
): Promise<string[]> {
  const { id, cutOutOn, replacesId } = welds;
  const [chosen, lineage, notices, lots] = await Promise.all([
    db.select({ id, cutOutOn }).from(welds).where(isChosen),
    db
      .select({ id, replacesId })
      .from(welds)
      .where(and(eq(welds.projectId, projectId), isNotNull(replacesId))),
    listUnclosedNotices(db, projectId),
    (await hasSampling(db, projectId)) ? listLots(db, projectId) : [],
  ]);
  const chosenIds = new Set(chosen.map((weld) => weld.id));
  return outstandingIn({
    welds: chosen,
    lineage,
    notices: noticesInScope(notices, { choices, welds: chosen }),
    lots: lots.filter(({ joints }) => joints.some(({ weldId }) => chosenIds.has(weldId))),
  });
}

export async function getPackageExtent(
  db: Db,
  projectId: Id,
  choices: ReportChoices,
  today: CalendarDate,
): Promise<PackageExtent> {
  const isChosen = await reportCondition(db, projectId, choices, today);
  const [byStatus, unattached, cited, outstanding] = await Promise.all([
    db
      .select({ statusId: welds.statusId, weldCount: count() })
      .from(welds)
      .where(isChosen)
      .groupBy(welds.statusId),
    db
      .select({ number: entries.reportNumber })
      .from(welds)
      .innerJoin(entries, eq(entries.weldId, welds.id))
      .leftJoin(attachmentLinks, eq(attachmentLinks.entryId, entries.id))
      .where(and(isChosen, isNotNull(entries.reportNumber)))
      .groupBy(entries.reportNumber)
      .having(eq(count(attachmentLinks.id), 0)),
    listPackageAttachments(db, projectId, isChosen),
    listOutstanding(db, projectId, choices, isChosen),
  ]);
  return {
    tally: Object.fromEntries(byStatus.map(({ statusId, weldCount }) => [statusId, weldCount])),
    attachments: cited,
    outstanding,
    unattachedReports: unattached.flatMap(({ number }) => number ?? []).sort(compareNaturally),
  };
}

export async function isPackageLikely(db: Db, projectId: Id): Promise<boolean> {
  const signs = await db
    .select({ id: attachments.id })
    .from(attachments)
    .where(eq(attachments.projectId, projectId))
    .unionAll(
      db
        .select({ id: welds.id })
        .from(welds)
        .where(
          and(
            eq(welds.projectId, projectId),
            or(isNotNull(welds.line), isNotNull(welds.testPackage)),
          ),
        ),
    )
    .limit(1);
  return signs.length > 0;
}
