import { eq, inArray } from 'drizzle-orm';

import type { Instant } from '@/domain/dates';
import { Refusal } from '@/domain/failures';
import type { Id, StoredPath } from '@/domain/records';
import type { ReportChoices, ReportSnapshot, ReportWeld } from '@/domain/report';

import { existing } from '../existing';
import { entries, handStatuses, reports, welds } from '../schema';
import type { Db } from '../store';
import { getBranding } from './branding';
import { listDrawings } from './drawings';
import { listFullEntries } from './entries';
import { listWelds } from './filtered-welds';
import { getProjectInspector } from './inspectors';
import { listStatusLabels } from './labels';
import { getProject } from './projects';

/** What a report takes from outside the project's drawings and welds. */
type Setting = Pick<ReportSnapshot, 'project' | 'inspector' | 'branding' | 'statuses'>;

async function readSetting(db: Db, projectId: Id): Promise<Setting> {
  return {
    project: existing(await getProject(db, projectId), 'project'),
    inspector: existing(await getProjectInspector(db, projectId), 'inspector'),
    branding: await getBranding(db),
    statuses: await listStatusLabels(db),
  };
}

/** Differs once anything that the report printed does, since a change to a weld moves `updatedAt`. */
export const basisOf = ({ project, inspector, branding: own, statuses }: Setting): string =>
  JSON.stringify([project, inspector, own, statuses]);

async function listReportWelds(db: Db, projectId: Id): Promise<ReportWeld[]> {
  const byId = new Map<Id, ReportWeld>();
  for (const weld of await listWelds(db, projectId)) {
    byId.set(weld.id, { ...weld, entries: [], byHand: [] });
  }
  const ids = db.select({ id: welds.id }).from(welds).where(eq(welds.projectId, projectId));
  for (const entry of await listFullEntries(db, inArray(entries.weldId, ids))) {
    byId.get(entry.weldId)?.entries.push(entry);
  }
  for (const hand of await db
    .select()
    .from(handStatuses)
    .where(inArray(handStatuses.weldId, ids))) {
    byId.get(hand.weldId)?.byHand.push(hand);
  }
  return [...byId.values()];
}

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
  const omittedIds = new Set<Id | null>(choices.omittedDrawingIds);
  const allDrawings = await listDrawings(db, projectId);
  const allWelds = await listReportWelds(db, projectId);
  const included = allWelds.filter((weld) => !omittedIds.has(weld.drawingId));
  return {
    ...setting,
    generatedAt,
    choices,
    drawings: allDrawings.filter(({ id }) => !omittedIds.has(id)),
    welds: included,
    omitted: {
      drawings: allDrawings.filter(({ id }) => omittedIds.has(id)),
      weldCount: allWelds.length - included.length,
    },
  };
}

export interface Draft {
  id: Id;
  generatedAt: Instant;
  pdfPath: StoredPath;
  pageCount: number;
  byteCount: number;
  /** False once the records have changed; such a draft is not to be shown or shared. */
  isCurrent: boolean;
}

export async function getDraft(db: Db, projectId: Id): Promise<Draft | null> {
  const row = await db.select().from(reports).where(eq(reports.projectId, projectId)).get();
  if (!row?.pdfPath) return null;
  const { id, generatedAt, pdfPath, pageCount, byteCount, basis } = row;
  const isCurrent = basis === basisOf(await readSetting(db, projectId));
  return { id, generatedAt, pdfPath, pageCount, byteCount, isCurrent };
}
