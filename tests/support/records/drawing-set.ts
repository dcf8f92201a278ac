import { expectFiles, noteCopies, noteReadings } from '@/data/commands/drawing-sets/incoming-files';
import { saveSet } from '@/data/commands/drawing-sets/review';
import type { Store } from '@/data/store';
import type { SheetDetails } from '@/domain/drawing-sets/incoming-sheet';

/** Saves a set of one staged file, as though its title block had been read. */
export async function queueSheet(
  store: Store,
  projectId: string,
  sourcePath: string,
  printed: Partial<SheetDetails>,
) {
  const id = (await expectFiles(store, projectId, ['scan.pdf']))[0]!;
  await noteCopies(store, [{ id, sourcePath, fingerprint: id, failure: null }]);
  await noteReadings(store, [{ id, pageCount: 1, printed, failure: null }]);
  await saveSet(store, projectId);
  return id;
}
