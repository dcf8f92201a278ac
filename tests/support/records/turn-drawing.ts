import { updateDrawing } from '@/data/commands/drawings/drawings';
import { discardStaged } from '@/data/files/staged-files';
import { getDrawing } from '@/data/queries/drawings/drawings';
import type { Store } from '@/data/store';
import { turnSheet } from '@/jobs/drawings/turn-sheet';
import type { SheetTurner } from '@/platform/pdf-pages/types';

/** Node has no canvas, so each file is copied as it is. The browser tests turn real ones. */
export const openCopyingTurner = (): SheetTurner => ({
  async turn(file, _format, _turns, { write }) {
    await write(await file.readRange(0, file.size));
    return true;
  },
  close() {},
});

/** As Edit drawing does it. */
export async function rotate(store: Store, drawingId: string, turns: number) {
  const from = (await store.read((db) => getDrawing(db, drawingId)))!;
  const to = await turnSheet(store, openCopyingTurner, from, turns);
  const details = { title: from.title, number: from.number ?? '', revision: from.revision ?? '' };
  await updateDrawing(store, drawingId, details, { from, to });
  await discardStaged(store, [to.imagePath, to.thumbnailPath, to.pdfPath ?? []].flat());
}
