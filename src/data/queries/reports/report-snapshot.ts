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
import { recordIdOf, seriesOfPreset } from '@/domain/reports/report-kinds';
import { reportNumberOf } from '@/domain/reports/report-number';
import type { PaperNumber } from '@/domain/reports/report-series';
import { dayOf, type Instant } from '@/lib/dates';
import { Refusal } from '@/lib/failures';

import { listAmendments } from './amendments';
import { listIssues } from './issues';
import { PARTS } from './parts-by-kind';
import { reportCondition } from './report-scope';
import { getLastIssue, getNumbering, readSetting } from './reports';
import { welds } from '../../schema';
import type { Db } from '../../store';
import { listOthersDayIds } from '../days/days';
import { listDrawings } from '../drawings/drawings';
import { listProjectRevisions } from '../drawings/revisions';
import { requireInspector } from '../projects/inspectors';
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

/** A record's paper keeps the number of its first issue. */
async function numberPaper(
  db: Db,
  projectId: Id,
  { preset, number: typed }: ReportChoices,
): Promise<PaperNumber & Pick<ReportSnapshot, 'earlierIssues'>> {
  const [series, recordId] = [seriesOfPreset(preset), recordIdOf(preset)];
  const earlier = recordId ? await listIssues(db, recordId) : [];
  const last = earlier.at(-1);
  return {
    series,
    number: last?.number ?? reportNumberOf(typed, await getNumbering(db, projectId, series)),
    issue: last ? (await getLastIssue(db, projectId, last)) + 1 : 1,
    earlierIssues: earlier.map(({ issuedAt }) => issuedAt),
  };
}

async function addParts(db: Db, common: ReportSnapshot): Promise<ReportSnapshot> {
  let snapshot = common;
  for (const read of PARTS[common.choices.preset.kind]) {
    const { subjects = [], ...part } = await read(db, snapshot);
    snapshot = { ...snapshot, ...part, subjects: [...snapshot.subjects, ...subjects] };
  }
  return snapshot;
}

async function addAmendments(db: Db, snapshot: ReportSnapshot): Promise<ReportSnapshot> {
  const all = await listAmendments(db, snapshot.project.id);
  // An amendment quotes the record, and a Daily gives only its own inspector's account.
  const othersDays = new Set<Id | null>(
    snapshot.daily ? await listOthersDayIds(db, snapshot.project.id) : [],
  );
  const printable = all.filter(({ recordId }) => !othersDays.has(recordId));
  const amendments = amendmentsInScope(printable, snapshot, dayOf(snapshot.generatedAt));
  const amendmentCount = all.length - amendments.length;
  return { ...snapshot, amendments, omitted: { ...snapshot.omitted, amendmentCount } };
}

export async function getReportSnapshot(
  db: Db,
  projectId: Id,
  choices: ReportChoices,
  generatedAt: Instant,
): Promise<ReportSnapshot> {
  const setting = await readSetting(db, projectId);
  // A notice, request or letter says who it is from, signed or not.
  if (choices.signature || recordIdOf(choices.preset)) await requireInspector(db, projectId);
  if (choices.signature && choices.signature.inspectorId !== setting.inspector.id) {
    throw new Refusal(`That signature is not ${setting.inspector.name}’s. Sign again.`);
  }
  const fault = choicesFault(choices);
  if (fault) throw new Refusal(fault);
  const number = await numberPaper(db, projectId, choices);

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
  const { id, code, drawingId, replacesId } = welds;
  const common: ReportSnapshot = {
    ...setting,
    ...number,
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
    subjects: [],
    amendments: [],
    omitted: {
      drawings: unchosen,
      weldCount,
      bareDrawings: bare,
      unmatchedCount: (await db.$count(welds, ofProject)) - weldCount - included.length,
      amendmentCount: 0,
      laterEntryCount: countEntries(current) - countEntries(included),
    },
  };
  return addAmendments(db, await addParts(db, common));
}
