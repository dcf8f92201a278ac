import { and, eq, isNull } from 'drizzle-orm';

import { pacer, stopIfCancelled } from '@/lib/watch-job';
import type { Id } from '@/domain/records';
import { describeChoices, reportFileName, type ReportSnapshot } from '@/domain/reports/report';
import { reportedLineIds } from '@/domain/reports/report-lines';
import { mapInSlices } from '@/lib/progress';
import type { FileWriter } from '@/platform/files/types';

import { existing } from '../../sql/existing';
import { getProject } from '../../queries/projects/projects';
import { basisOf } from '../../queries/reports/reports';
import { reports } from '../../schema';
import { discardStaged, stageNamedStream } from '../../files/staged-files';
import type { Store } from '../../store';

/** Streams the PDF, and gives its number of pages. */
export type WritePdf = (write: FileWriter['write']) => Promise<number>;

async function printedIdsOf(
  snapshot: ReportSnapshot,
  signal?: AbortSignal,
): Promise<Record<Id, Id[]>> {
  const progress = pacer(signal, () => undefined);
  return Object.fromEntries(
    await mapInSlices(snapshot.welds, progress, (weld) => [
      weld.id,
      reportedLineIds(weld, snapshot),
    ]),
  );
}

/** Replaces the project's draft. If `writePdf` throws, the last draft stays and nothing is added. */
export async function saveDraft(
  store: Store,
  snapshot: ReportSnapshot,
  writePdf: WritePdf,
  signal?: AbortSignal,
): Promise<Id> {
  const projectId = snapshot.project.id;
  const { paper, mapPaper, photosPerRow } = snapshot.choices;
  let [pageCount, byteCount] = [0, 0];
  const pdfPath = await stageNamedStream(
    store,
    'reports',
    reportFileName(snapshot),
    async (write) => {
      pageCount = await writePdf((chunk) => {
        byteCount += chunk.length;
        return write(chunk);
      });
    },
  );
  try {
    const printedIds = await printedIdsOf(snapshot, signal);
    // Closing the file can take a while after the last byte was handed over.
    stopIfCancelled(signal);
    return await store.write(async (db) => {
      existing(await getProject(db, projectId), 'project');
      await db
        .delete(reports)
        .where(and(eq(reports.projectId, projectId), isNull(reports.issuedAt)));
      const id = store.newId();
      await db.insert(reports).values({
        id,
        projectId,
        number: snapshot.number,
        title: describeChoices(snapshot.choices),
        choices: snapshot.choices,
        printedIds,
        generatedAt: snapshot.generatedAt,
        pdfPath,
        format: { paper, mapPaper, photosPerRow },
        pageCount,
        byteCount,
        includedDrawingIds: snapshot.drawings.map((drawing) => drawing.id),
        signaturePath: snapshot.choices.signature?.path,
        basis: basisOf(snapshot),
      });
      return id;
    });
  } finally {
    await discardStaged(store, [pdfPath]);
  }
}
