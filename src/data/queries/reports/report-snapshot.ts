import { and, eq, isNotNull, or, type SQL } from 'drizzle-orm';

import type { Id } from '@/domain/records';
import { amendmentsInScope } from '@/domain/reports/amendment-scope';
import {
  choicesFault,
  sortDrawings,
  weldAsReported,
  type ReportChoices,
  type ReportSnapshot,
  type ReportWeld,
} from '@/domain/reports/report';
import { reportNumberOf } from '@/domain/reports/report-number';
import { dayOf, type Instant } from '@/lib/dates';
import { Refusal } from '@/lib/failures';

import { listAmendments } from './amendments';
import { reportCondition } from './report-scope';
import { listIssuedNumbers, readSetting } from './reports';
import { welds } from '../../schema';
import type { Db } from '../../store';
import { listDrawings } from '../drawings/drawings';
import { listProjectRevisions } from '../drawings/revisions';
import { getStatusRules } from '../statuses/status-rules';
import { weldOrder } from '../welds/filtered-welds';
import { listFullWelds } from '../welds/full-welds';

async function listReportWelds(
  db: Db,
  projectId: Id,
  condition: SQL | undefined,
): Promise<ReportWeld[]> {
  const order = await weldOrder(db, projectId);
  const rows = await db
    .select({ id: welds.id })
    .from(welds)
    .where(condition)
    .orderBy(...order);
  return listFullWelds(
    db,
    rows.map(({ id }) => id),
  );
}

const countEntries = (some: readonly ReportWeld[]): number =>
  some.reduce((sum, { entries }) => sum + entries.length, 0);

export async function getReportSnapshot(
  db: Db,
  projectId: Id,
  choices: ReportChoices,
  generatedAt: Instant,
): Promise<ReportSnapshot> {
  const setting = await readSetting(db, projectId);
  if (choices.signature && choices.signature.inspectorId !== setting.inspector.id) {
    throw new Refusal(`That signature is not ${setting.inspector.name}’s. Sign again.`);
  }
  const fault = choicesFault(choices);
  if (fault) throw new Refusal(fault);
  const number = reportNumberOf(choices.number, await listIssuedNumbers(db, projectId));

  const today = dayOf(generatedAt);
  const ofProject = eq(welds.projectId, projectId);
  const condition = await reportCondition(db, projectId, choices, today);
  const rules = await getStatusRules(db, projectId);
  const current = await listReportWelds(db, projectId, condition);
  const included = current.map((weld) => weldAsReported(weld, choices, rules));
  const { shown, unchosen, bare } = sortDrawings(
    await listDrawings(db, projectId),
    included,
    choices,
  );
  const weldCount = unchosen.reduce((sum, drawing) => sum + drawing.weldCount, 0);
  const allAmendments = await listAmendments(db, projectId);
  const amendments = amendmentsInScope(allAmendments, included, choices, today);
  const { id, code, drawingId, replacesId } = welds;
  return {
    ...setting,
    number,
    generatedAt,
    choices,
    stageOrder: rules.stageOrder,
    drawings: shown,
    pastRevisions: await listProjectRevisions(db, projectId),
    welds: included,
    lineage: await db
      .select({ id, code, drawingId, replacesId })
      .from(welds)
      .where(and(ofProject, or(isNotNull(welds.cutOutOn), isNotNull(replacesId))))
      .orderBy(welds.sortKey),
    amendments,
    omitted: {
      drawings: unchosen,
      weldCount,
      bareDrawings: bare,
      unmatchedCount: (await db.$count(welds, ofProject)) - weldCount - included.length,
      amendmentCount: allAmendments.length - amendments.length,
      laterEntryCount: countEntries(current) - countEntries(included),
    },
  };
}
