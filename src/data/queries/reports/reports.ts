import { and, eq, isNotNull, sql, type SQL } from 'drizzle-orm';

import type { Id, StoredPath } from '@/domain/records';
import type { ReportChoices, ReportFormat, ReportSnapshot } from '@/domain/reports/report';
import { reportNumberFault } from '@/domain/reports/report-number';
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

export interface Report {
  id: Id;
  number: string;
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
  number: reports.number,
  title: reports.title,
  generatedAt: reports.generatedAt,
  issuedAt: reports.issuedAt,
  pdfPath: reports.pdfPath,
  pageCount: reports.pageCount,
  byteCount: reports.byteCount,
  format: reports.format,
  signaturePath: reports.signaturePath,
};

/** The draft, or else the report issued last. */
export async function getLastReport(db: Db, projectId: Id): Promise<Report | null> {
  const row = await db
    .select({ ...REPORT, basis: reports.basis, choices: reports.choices })
    .from(reports)
    .where(eq(reports.projectId, projectId))
    .orderBy(sql`rowid DESC`)
    .limit(1)
    .get();
  if (!row) return null;
  const { basis, ...report } = row;
  const isWithdrawn =
    !report.issuedAt && (await whyWithdrawn(db, projectId, { ...report, basis })) !== null;
  return { ...report, isWithdrawn };
}

const listIssued = async (db: Db, condition: SQL): Promise<Report[]> =>
  db
    .select(REPORT)
    .from(reports)
    .where(and(condition, isNotNull(reports.issuedAt)))
    .orderBy(sql`rowid`);

export const getIssuedReport = async (db: Db, reportId: Id): Promise<Report | null> =>
  (await listIssued(db, eq(reports.id, reportId)))[0] ?? null;

export const seriesOf = async (db: Db, projectId: Id): Promise<Id> =>
  (await db.select().from(projectCopies).where(eq(projectCopies.id, projectId)).get())?.seriesId ??
  projectId;

/** Those of the project and of its restored copies, in the order of issue. */
export async function listIssuedNumbers(db: Db, projectId: Id): Promise<string[]> {
  const rows = await db
    .select()
    .from(issuedNumbers)
    .where(eq(issuedNumbers.seriesId, await seriesOf(db, projectId)))
    .orderBy(sql`rowid`);
  return rows.map((row) => row.number);
}

export const countIssuedReports = async (db: Db, projectId: Id): Promise<number> =>
  db.$count(reports, and(eq(reports.projectId, projectId), isNotNull(reports.issuedAt)));

/** Why a draft may no longer be issued; null where it may. */
export async function whyWithdrawn(
  db: Db,
  projectId: Id,
  draft: { number: string; basis: string | null },
): Promise<string | null> {
  if (draft.basis !== basisOf(await readSetting(db, projectId)))
    return 'The records have changed since this report was made. Generate it again.';
  return reportNumberFault(draft.number, await listIssuedNumbers(db, projectId));
}

/** The highest number first. */
export const listIssuedReports = async (db: Db, projectId: Id): Promise<Report[]> =>
  (await listIssued(db, eq(reports.projectId, projectId))).sort((a, b) =>
    weldIdSortKey(a.number) < weldIdSortKey(b.number) ? 1 : -1,
  );
