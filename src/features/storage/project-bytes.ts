import { listProjectFiles } from '@/data/queries/projects/project-files';
import type { Store } from '@/data/store';
import type { Id } from '@/domain/records';
import { progressOf } from '@/lib/watch-job';

const FILES_AT_ONCE = 50;

/** The size of a project's drawings, photos, attachments and reports, or of the files that `list` gives. */
export async function projectBytes(
  store: Store,
  id: Id,
  signal?: AbortSignal,
  list = listProjectFiles,
): Promise<number> {
  const paths = await store.read((db) => list(db, id));
  const progress = progressOf();
  let bytes = 0;
  while (paths.length > 0 && !signal?.aborted) {
    const sizes = paths.splice(-FILES_AT_ONCE).map((path) => store.files.size(path));
    for (const size of await Promise.all(sizes)) bytes += size ?? 0;
    // A phone measures files on the thread that answers taps.
    await progress();
  }
  return bytes;
}
