import { checkRecords } from '@/data/backup/check-records';
import { renamed } from '@/data/backup/rename';
import { listClashes, restoreRecords, type Clash } from '@/data/backup/restore-records';
import { pathsOf } from '@/data/backup/tables';
import { discardStaged, stageAll } from '@/data/staged-files';
import type { Store } from '@/data/store';
import { UnsoundBackup } from '@/domain/backup';
import type { Instant } from '@/domain/dates';
import { Refusal } from '@/domain/failures';
import { inLanes } from '@/domain/lanes';
import { meter, type Watch } from '@/domain/pace';
import type { ByteSource } from '@/domain/pieces';
import type { Id, Project, StoredPath } from '@/domain/records';
import { copyPath } from '@/domain/stored-path';
import { fileSize } from '@/domain/wording';
import { openBackup, type OpenBackup } from '@/exchange/backup/open-backup';

export interface RestoreWatch extends Watch {
  /** Asked where the device has a project of the backup's already. Null gives up. */
  onClash(own: Project[], madeAt: Instant): Promise<Clash | null>;
}

/** Where each file will go: its own path, unless a file is there. Nothing is ever overwritten. */
async function planFiles(
  store: Store,
  backup: OpenBackup,
): Promise<{ places: Map<StoredPath, StoredPath>; bytes: number }> {
  const paths = pathsOf(backup.records).filter((path) => backup.sizeOf(path) !== null);
  const bytes = paths.reduce((sum, path) => sum + (backup.sizeOf(path) ?? 0), 0);
  const taken = new Set<StoredPath>();
  await inLanes(paths, async (path) => {
    if ((await store.files.size(path)) !== null) taken.add(path);
  });
  const places = new Map(
    paths.map((path) => [path, taken.has(path) ? copyPath(path, store.newId()) : path]),
  );
  const room = await store.files.freeBytes();
  if (bytes > room) {
    throw new UnsoundBackup(
      `needs ${fileSize(bytes)}, and this device has ${fileSize(room)} free. Free some space and try again`,
    );
  }
  return { places, bytes };
}

async function restore(
  store: Store,
  source: ByteSource,
  watch: RestoreWatch,
): Promise<Id[] | null> {
  const backup = await openBackup(source);
  checkRecords(backup.records);
  const { places, bytes } = await planFiles(store, backup);
  const own = await store.read((db) => listClashes(db, backup.records));
  const clash = own.length > 0 ? await watch.onClash(own, backup.madeAt) : 'keep both';
  if (!clash) return null;

  const advance = meter(bytes, watch);
  try {
    await stageAll(
      store,
      [...places].map(([path, place]) => [
        place,
        (write) =>
          backup.unpack(path, async (chunk) => {
            advance(chunk.length);
            await write(chunk);
          }),
      ]),
    );
    const records = renamed(backup.records, (text) => places.get(text));
    return await restoreRecords(store, { ...backup, records }, clash);
  } finally {
    await discardStaged(store, [...places.values()]);
  }
}

/** Nothing changes until the whole backup has been checked. Gives the restored projects. */
export function restoreBackup(
  store: Store,
  file: ByteSource & { name: string },
  watch: RestoreWatch,
): Promise<Id[] | null> {
  return restore(store, file, watch).catch((error: unknown) => {
    if (error instanceof UnsoundBackup)
      throw new Refusal(`“${file.name}” ${error.message}. Nothing was changed.`);
    throw error;
  });
}
