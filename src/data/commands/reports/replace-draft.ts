import { and, eq, isNull } from 'drizzle-orm';

import type { Id, StoredPath } from '@/domain/records';
import { prefixOf } from '@/domain/reports/number-prefix';
import { describeChoices, type ReportSnapshot } from '@/domain/reports/report';
import { recordIdOf } from '@/domain/reports/report-kinds';

import { getProject } from '../../queries/projects/projects';
import { basisOf } from '../../queries/reports/reports';
import { reports } from '../../schema';
import { existing } from '../../sql/existing';
import type { Store } from '../../store';

interface DraftFile {
  pdfPath: StoredPath;
  pageCount: number;
  byteCount: number;
  /** For each printed weld, the lines of its history that the report covers. */
  printedIds: Record<Id, Id[]>;
}

/** Records a staged PDF as the project's one draft, of whatever kind. */
export function replaceDraft(store: Store, snapshot: ReportSnapshot, file: DraftFile): Promise<Id> {
  const projectId = snapshot.project.id;
  const { preset, paper, mapPaper, photosPerRow } = snapshot.choices;
  // These two have no table of amendments.
  const amendments =
    preset.kind === 'letter' || preset.kind === 'request' ? [] : snapshot.amendments;
  return store.write(async (db) => {
    existing(await getProject(db, projectId), 'project');
    await db.delete(reports).where(and(eq(reports.projectId, projectId), isNull(reports.issuedAt)));
    const id = store.newId();
    await db.insert(reports).values({
      ...file,
      id,
      projectId,
      kind: preset.kind,
      recordId: recordIdOf(preset),
      series: snapshot.series,
      number: snapshot.number,
      issue: snapshot.issue,
      inspectorName: snapshot.project.asksInspector ? null : snapshot.inspector.name,
      prefix: prefixOf(snapshot.project),
      printedSubjects: snapshot.subjects,
      reasonIds: amendments.flatMap((each) => (each.reason ? each.id : [])),
      title: describeChoices(snapshot.choices),
      choices: snapshot.choices,
      generatedAt: snapshot.generatedAt,
      format: { paper, mapPaper, photosPerRow },
      includedDrawingIds: snapshot.drawings.map((drawing) => drawing.id),
      signaturePath: snapshot.choices.signature?.path,
      basis: basisOf(snapshot),
    });
    return id;
  });
}
