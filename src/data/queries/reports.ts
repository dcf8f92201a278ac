import { and, eq, isNotNull, isNull, sql, type SQL } from 'drizzle-orm';

import type { Instant } from '@/domain/dates';
import type { Id, StoredPath } from '@/domain/records';
import type { ReportSnapshot } from '@/domain/report';
import { weldIdSortKey } from '@/domain/weld-ids';

import { existing } from '../existing';
import { reports } from '../schema';
import type { Db } from '../store';
import { getBranding } from './branding';
import { getProjectInspector } from './inspectors';
import { listStatusLabels } from './labels';
import { getProject } from './projects';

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

/** Differs once anything that the report printed does, since every change moves `changeCount`. */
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
}

export interface Draft extends Report {
  /** False once the records have changed; such a draft is not to be shown or shared. */
  isCurrent: boolean;
}

const { id, number, title, generatedAt, issuedAt, pdfPath, pageCount, byteCount } = reports;
const REPORT = { id, number, title, generatedAt, issuedAt, pdfPath, pageCount, byteCount };

export const isDraftOf = (projectId: Id): SQL | undefined =>
  and(eq(reports.projectId, projectId), isNull(issuedAt));

export async function getDraft(db: Db, projectId: Id): Promise<Draft | null> {
  const row = await db
    .select({ ...REPORT, basis: reports.basis })
    .from(reports)
    .where(isDraftOf(projectId))
    .get();
  if (!row) return null;
  const { basis, ...report } = row;
  return { ...report, isCurrent: basis === basisOf(await readSetting(db, projectId)) };
}

const inOrderOfIssue = async (db: Db, projectId: Id): Promise<Report[]> =>
  db
    .select(REPORT)
    .from(reports)
    .where(and(eq(reports.projectId, projectId), isNotNull(issuedAt)))
    .orderBy(sql`rowid`);

/** In the order of issue. */
export const listIssuedNumbers = async (db: Db, projectId: Id): Promise<string[]> =>
  (await inOrderOfIssue(db, projectId)).map((report) => report.number);

/** The draft, and the issued reports with the highest number first. One read, so they agree. */
export async function listReports(
  db: Db,
  projectId: Id,
): Promise<{ draft: Draft | null; issued: Report[] }> {
  const issued = (await inOrderOfIssue(db, projectId)).sort((a, b) =>
    weldIdSortKey(a.number) < weldIdSortKey(b.number) ? 1 : -1,
  );
  return { draft: await getDraft(db, projectId), issued };
}
