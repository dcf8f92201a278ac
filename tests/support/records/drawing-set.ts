import { finishSheet } from '@/data/commands/drawing-sets/finish-sheet';
import { expectFiles, noteCopies, noteReadings } from '@/data/commands/drawing-sets/incoming-files';
import { saveSet } from '@/data/commands/drawing-sets/review';
import type { Store } from '@/data/store';
import type { SheetDetails } from '@/domain/drawing-sets/incoming-sheet';
import type { Sheet } from '@/domain/records';

/** Puts a staged file on the review list, as though its title block had been read. */
export async function addReadSheet(store: Store, projectId: string, sourcePath: string, printed: Partial<SheetDetails>) {
  const id = (await expectFiles(store, projectId, ['scan.pdf']))[0]!;
  await noteCopies(store, [{ id, sourcePath, fingerprint: id, failure: null }]);
  await noteReadings(store, [{ id, pageCount: 1, printed, failure: null }]);
  return id;
}

export async function saveAndFinish(store: Store, projectId: string, id: string, sheet: Sheet) {
  await saveSet(store, projectId);
  await finishSheet(store, id, sheet, () => false);
}
