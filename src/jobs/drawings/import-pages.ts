import { addDrawings, type NewDrawing } from '@/data/commands/drawings/drawings';
import { discardStaged } from '@/data/files/staged-files';
import { requireRoomFor } from '@/data/queries/subscription/free-limits';
import type { Store } from '@/data/store';
import { drawingInput } from '@/domain/drawings/drawing-input';
import type { PageDetails } from '@/domain/drawings/drawing-set';
import { validate } from '@/domain/forms/fields';
import type { Id } from '@/domain/records';
import { describeFailure, Refusal } from '@/lib/failures';
import type { Pictures } from '@/platform/pictures/types';

import type { DrawingSource } from './drawing-source';
import { filesOf, stageSheet } from './stage-sheet';

interface Watch {
  signal: AbortSignal;
  /** How many pages are ready. */
  onProgress: (done: number) => void;
}

async function onPage<Result>(pageNumber: number, work: () => Result): Promise<Awaited<Result>> {
  try {
    return await work();
  } catch (error) {
    throw new Refusal(`Nothing was imported. Page ${pageNumber}: ${describeFailure(error)}`);
  }
}

/** Every page becomes a drawing, or none does and no file is left. One page is in memory at a time. */
export async function importPages(
  store: Store,
  pictures: Pictures,
  projectId: Id,
  source: DrawingSource,
  pages: readonly PageDetails[],
  { signal, onProgress }: Watch,
): Promise<void> {
  for (const page of pages) await onPage(page.pageNumber, () => validate(drawingInput, page));
  await store.read((db) =>
    requireRoomFor(db, { limit: 'drawings', projectId, count: pages.length }),
  );
  const staged: NewDrawing[] = [];
  try {
    for (const { pageNumber, ...input } of pages) {
      onProgress(staged.length);
      const sheet = await onPage(pageNumber, () =>
        stageSheet(store, pictures, source, pageNumber, { signal }),
      );
      staged.push({ sheet, input });
    }
    await addDrawings(store, projectId, staged);
  } finally {
    await discardStaged(
      store,
      staged.flatMap(({ sheet }) => filesOf(sheet)),
    );
  }
}
