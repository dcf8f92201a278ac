import { listMissingFiles } from '@/data/backup/exchanged-files';
import type { Store } from '@/data/store';
import type { ReportSnapshot } from '@/domain/reports/report';

/** Whether the paper's records name a photo or drawing that they arrived without. */
export async function lacksPictures(store: Store, snapshot: ReportSnapshot): Promise<boolean> {
  const paths = await store.read((db) => listMissingFiles(db, [snapshot.project.id]));
  const printed = snapshot.choices.hasPhotos ? /^(drawings|photos)\// : /^drawings\//;
  const missing = new Set<unknown>(paths.filter((path) => printed.test(path)));
  // Each kind of paper keeps its pictures in a part of its own.
  const namesOne = (value: unknown): boolean =>
    typeof value === 'object' && value ? Object.values(value).some(namesOne) : missing.has(value);
  return missing.size > 0 && namesOne({ ...snapshot, omitted: null, amendments: null });
}
