import { checkRecords } from '@/data/backup/check-records';
import { planLabels } from '@/data/backup/merge-labels';
import { pathsOf } from '@/data/backup/named-paths';
import { rename } from '@/data/backup/rename';
import { listClashes, restoreRecords, type Clash } from '@/data/backup/restore-records';
import { statusDifferences } from '@/data/backup/status-differences';
import { discardStaged, stageAll } from '@/data/files/staged-files';
import type { Store } from '@/data/store';
import { upgradeBackup } from '@/data/upgrades/upgrade-backup';
import { UnsoundBackup, type StatusDifferences } from '@/domain/backup/backup';
import type { Id, Project, StoredPath } from '@/domain/records';
import { copyPath } from '@/domain/records/stored-path';
import { fileSize } from '@/domain/records/wording';
import { openBackup, type OpenBackup } from '@/exchange/backup/open-backup';
import { eachConcurrently } from '@/lib/concurrency-limit';
import type { Instant } from '@/lib/dates';
import { Refusal } from '@/lib/failures';
import type { ByteSource } from '@/lib/pieces';
import { meter, uncounted, type Progress } from '@/lib/progress';
import { progressOf, type Watch } from '@/lib/watch-job';
import type { Produce } from '@/lib/write-whole';

import { stepsOf } from '../steps';

/** Whose Open item switches hold for the restored welds. */
export type Switches = 'backup' | 'device';

export interface RestoreWatch extends Watch {
  /** Asked where the device already has one of the backup's projects. Null cancels. */
  onClash(own: Project[], madeAt: Instant): Promise<Clash | null>;
  /** Asked where the device's settings would change a weld's status or open items. Null cancels. */
  onStatusDifferences(differences: StatusDifferences): Promise<Switches | null>;
}

/** A file goes to its own path unless one is there. Nothing is ever overwritten. */
async function planFiles(
  store: Store,
  backup: OpenBackup,
  progress: Progress,
): Promise<{ paths: StoredPath[]; moved: Map<StoredPath, StoredPath>; bytes: number }> {
  const paths = backup.inOrder(
    pathsOf(backup.records).filter((path) => backup.sizeOf(path) !== null),
  );
  const bytes = paths.reduce((sum, path) => sum + (backup.sizeOf(path) ?? 0), 0);
  const room = await store.files.freeBytes();
  if (bytes > room) {
    throw new UnsoundBackup(
      `needs ${fileSize(bytes)}, and this device has ${fileSize(room)} free. Free some space and try again`,
    );
  }
  const [taken, advance] = [new Set<StoredPath>(), meter(paths.length, progress)];
  await eachConcurrently(paths, async (path) => {
    await advance(1);
    if ((await store.files.size(path)) !== null) taken.add(path);
  });
  const moved = new Map(
    paths.filter((path) => taken.has(path)).map((path) => [path, copyPath(path, store.newId())]),
  );
  return { paths, moved, bytes };
}

async function restore(
  store: Store,
  source: ByteSource,
  watch: RestoreWatch,
): Promise<Id[] | null> {
  const steps = stepsOf(progressOf(watch), { read: 4, check: 1, plan: 5, files: 80, save: 10 });
  const backup = await openBackup(source, steps.read);
  upgradeBackup(backup);
  await checkRecords(backup.records, steps.check);
  const { paths, moved, bytes } = await planFiles(store, backup, steps.plan);
  const own = await store.read((db) => listClashes(db, backup.records));
  const clash = own.length > 0 ? await watch.onClash(own, backup.madeAt) : 'keep both';
  if (!clash) return null;
  const plan = await store.read((db) => planLabels(db, backup, store.newId, false));
  const differences = await statusDifferences(backup, plan, uncounted(steps.plan));
  const switches = differences ? await watch.onStatusDifferences(differences) : 'device';
  if (!switches) return null;

  const advance = meter(bytes, steps.files);
  const files = paths.map((path): [StoredPath, Produce] => [
    moved.get(path) ?? path,
    (write) => backup.unpack(path, (chunk) => advance(chunk.length).then(() => write(chunk))),
  ]);
  try {
    await stageAll(store, files);
    if (moved.size > 0)
      await rename(backup.records, uncounted(steps.save), (text) => moved.get(text));
    const choices = { clash, keepsSwitches: switches === 'backup' };
    return await restoreRecords(store, backup, choices, steps.save);
  } finally {
    await discardStaged(
      store,
      files.map(([place]) => place),
    );
  }
}

/** Nothing changes until the whole backup has been checked. Returns the restored projects. */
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
