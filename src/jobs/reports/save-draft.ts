import { replaceDraft } from '@/data/commands/reports/replace-draft';
import { discardStaged, stageNamedStream } from '@/data/files/staged-files';
import type { Store } from '@/data/store';
import type { Id } from '@/domain/records';
import { reportFileName, type ReportSnapshot } from '@/domain/reports/report';
import { reportedLineIds } from '@/domain/reports/report-lines';
import { mapInSlices } from '@/lib/progress';
import { progressOf, stopIfCancelled } from '@/lib/watch-job';
import type { FileWriter } from '@/platform/files/types';

/** Streams the PDF, and returns its number of pages. */
type WritePdf = (write: FileWriter['write']) => Promise<number>;

/** Replaces the project's draft. If `writePdf` throws, the last draft stays and nothing is added. */
export async function saveDraft(
  store: Store,
  snapshot: ReportSnapshot,
  writePdf: WritePdf,
  signal?: AbortSignal,
): Promise<Id> {
  let [pageCount, byteCount] = [0, 0];
  const name = reportFileName(snapshot);
  const pdfPath = await stageNamedStream(store, 'reports', name, async (write) => {
    pageCount = await writePdf((chunk) => {
      byteCount += chunk.length;
      return write(chunk);
    });
  });
  try {
    const printed = [...snapshot.welds, ...(snapshot.daily?.earlierOpen ?? [])];
    const printedIds = Object.fromEntries(
      await mapInSlices(printed, progressOf({ signal }), (weld): [Id, Id[]] => [
        weld.id,
        reportedLineIds(weld, snapshot),
      ]),
    );
    // Checks again, since closing the file can take a while after the last write.
    stopIfCancelled(signal);
    return await replaceDraft(store, snapshot, { pdfPath, pageCount, byteCount, printedIds });
  } finally {
    await discardStaged(store, [pdfPath]);
  }
}
