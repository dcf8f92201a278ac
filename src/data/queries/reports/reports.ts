import { and, eq, inArray, isNotNull, isNull, or, sql, type SQL } from 'drizzle-orm';

import type { Id, StoredPath } from '@/domain/records';
import { prefixOf } from '@/domain/reports/number-prefix';
import {
  BUILDER_KINDS,
  type ReportChoices,
  type ReportFormat,
  type ReportSnapshot,
} from '@/domain/reports/report';
import type { ReportKind } from '@/domain/reports/report-kinds';
import { reportNumberFault, type Numbering } from '@/domain/reports/report-number';
import {
  paperName,
  SERIES_KEYS,
  type PaperNumber,
  type Series,
} from '@/domain/reports/report-series';
import { weldIdSortKey } from '@/domain/welds/weld-ids';
import type { Instant } from '@/lib/dates';

import { getBranding } from './branding';
import { issuedNumbers, projectCopies, reports } from '../../schema';
import { existing } from '../../sql/existing';
import type { Db } from '../../store';
import { listStatusLabels } from '../labels/labels';
import { getProjectInspector } from '../projects/inspectors';
import { getProject } from '../projects/projects';

/** What a report takes from outside the project's drawings and welds. */
type Setting = Pick<ReportSnapshot, 'project' | 'inspector' | 'branding' | 'statuses'>;

export async function readSetting(db: Db, projectId: Id): Promise<Setting> {
  return {
    project: existing(await getProject(db, projectId), 'project'),
    inspector: existing(await getProjectInspector(db, projectId), 'inspector'),
    branding: await getBranding(db),
    statuses: await listStatusLabels(db),
  };
}

/** A fingerprint that changes with anything a report prints, since it includes `changeCount`. */
export const basisOf = ({ project, inspector, branding: own, statuses }: Setting): string =>
  JSON.stringify([project, inspector, own, statuses]);

export interface Report extends PaperNumber {
  id: Id;
  /** Null in a report of version 1. */
  kind: ReportKind | null;
  /** Such as `Daily · 5 Jan 2027`. */
  title: string;
  generatedAt: Instant;
  /** Null for a draft. */
  issuedAt: Instant | null;
  /** Null once the file of an issued report has been removed. */
  pdfPath: StoredPath | null;
  pageCount: number;
  byteCount: number;
  format: ReportFormat;
  signaturePath: StoredPath | null;
  /** A draft whose records have changed or whose number is taken. It is not to be shown or shared. */
  isWithdrawn?: boolean;
  /** What a draft was made with. */
  choices?: ReportChoices | null;
}

const REPORT = {
  id: reports.id,
  kind: reports.kind,
  series: reports.series,
  number: reports.number,
  issue: reports.issue,
  title: reports.title,
  generatedAt: reports.generatedAt,
  issuedAt: reports.issuedAt,
  pdfPath: reports.pdfPath,
  pageCount: reports.pageCount,
  byteCount: reports.byteCount,
  format: reports.format,
  signaturePath: reports.signaturePath,
};

async function getLast(db: Db, projectId: Id, condition?: SQL): Promise<Report | null> {
  const project = await getProject(db, projectId);
  if (!project) return null;
  const row = await db
    .select({ ...REPORT, basis: reports.basis, choices: reports.choices })
    .from(reports)
    .where(and(eq(reports.projectId, projectId), condition))
    .orderBy(
      sql`${reports.issuedAt} IS NULL DESC`,
      sql`${reports.prefix} IS ${prefixOf(project)} DESC`,
      // Among one device's papers, this is the order of issue.
      sql`rowid DESC`,
    )
    .limit(1)
    .get();
  if (!row) return null;
  const { basis, ...report } = row;
  const isWithdrawn =
    !report.issuedAt && (await whyWithdrawn(db, projectId, { ...report, basis })) !== null;
  return { ...report, isWithdrawn };
}

/** Of the builder's kinds: the draft, or else the last that this device issued, or else another's. */
export const getLastReport = (db: Db, projectId: Id): Promise<Report | null> =>
  getLast(db, projectId, or(isNull(reports.kind), inArray(reports.kind, [...BUILDER_KINDS])));

/** The same, of any kind. */
export const getLastPaper = (db: Db, projectId: Id): Promise<Report | null> =>
  getLast(db, projectId);

const listIssued = async (db: Db, condition: SQL): Promise<Report[]> =>
  db
    .select(REPORT)
    .from(reports)
    .where(and(condition, isNotNull(reports.issuedAt)))
    .orderBy(sql`rowid`);

export const getIssuedReport = async (db: Db, reportId: Id): Promise<Report | null> =>
  (await listIssued(db, eq(reports.id, reportId)))[0] ?? null;

/** The key under which a series' issued numbers are stored. */
export async function seriesOf(db: Db, projectId: Id, series: Series = 'report'): Promise<string> {
  const copy = await db.select().from(projectCopies).where(eq(projectCopies.id, projectId)).get();
  const jobId = copy?.seriesId ?? projectId;
  return series === 'report' ? jobId : `${jobId} ${series}`;
}

/** The key under which one paper's later issues are stored. */
export const issuesKeyOf = async (
  db: Db,
  projectId: Id,
  { series, number }: Omit<PaperNumber, 'issue'>,
): Promise<string> => `${await seriesOf(db, projectId, series)} ${number}`;

/** The highest issue of a paper that the project or a restored copy has issued; at least 1. */
export async function getLastIssue(
  db: Db,
  projectId: Id,
  paper: Omit<PaperNumber, 'issue'>,
): Promise<number> {
  const rows = await db
    .select()
    .from(issuedNumbers)
    .where(eq(issuedNumbers.seriesId, await issuesKeyOf(db, projectId, paper)));
  return Math.max(1, ...rows.map((row) => Number(row.number)));
}

/** A project shares its numbers with its restored copies. */
export async function getNumbering(db: Db, projectId: Id, series: Series): Promise<Numbering> {
  const project = await getProject(db, projectId);
  const prefix = project && prefixOf(project);
  const rows = await db
    .select()
    .from(issuedNumbers)
    .where(eq(issuedNumbers.seriesId, await seriesOf(db, projectId, series)))
    .orderBy(sql`rowid`);
  const own = rows.filter((row) => row.prefix === prefix && !row.isMerged);
  return {
    series,
    prefix,
    issued: rows.map((row) => row.number),
    lastOwn: own.at(-1)?.number ?? null,
  };
}

export const countIssuedReports = async (db: Db, projectId: Id): Promise<number> =>
  db.$count(reports, and(eq(reports.projectId, projectId), isNotNull(reports.issuedAt)));

/** Why a draft may no longer be issued; null where it may. */
export async function whyWithdrawn(
  db: Db,
  projectId: Id,
  draft: PaperNumber & { basis: string | null },
): Promise<string | null> {
  if (draft.basis !== basisOf(await readSetting(db, projectId)))
    return 'The records have changed since this report was made. Generate it again.';
  if (draft.issue > 1) {
    const isTaken = draft.issue <= (await getLastIssue(db, projectId, draft));
    return isTaken ? `${paperName(draft)} has been issued. Generate this one again.` : null;
  }
  return reportNumberFault(draft.number, await getNumbering(db, projectId, draft.series));
}

function compareIssued(a: PaperNumber, b: PaperNumber): number {
  if (a.series !== b.series) return SERIES_KEYS.indexOf(a.series) - SERIES_KEYS.indexOf(b.series);
  if (a.number === b.number) return b.issue - a.issue;
  return weldIdSortKey(a.number) < weldIdSortKey(b.number) ? 1 : -1;
}

/** Papers of every kind: series by series, and in each the highest number first. */
export const listIssuedReports = async (db: Db, projectId: Id): Promise<Report[]> =>
  (await listIssued(db, eq(reports.projectId, projectId))).sort(compareIssued);
