// Where a backup's files go on this device. Nothing is ever overwritten.
import { discardStaged, stageEach } from '@/data/files/staged-files';
import type { Store } from '@/data/store';
import { UnsoundBackup } from '@/domain/backup/backup';
import type { StoredPath } from '@/domain/records';
import { copyPath, originalPath } from '@/domain/records/stored-path';
import { fileSize } from '@/domain/records/wording';
import type { OpenBackup } from '@/exchange/backup/open-backup';
import { eachConcurrently } from '@/lib/concurrency-limit';
import { meter, type Progress } from '@/lib/progress';

/** From a path in the backup to its path here, where the two differ. */
export type Moved = Map<StoredPath, StoredPath>;

/** Those at which the device has a file. */
export async function takenPaths(
  store: Store,
  paths: readonly StoredPath[],
  progress: Progress,
): Promise<Set<StoredPath>> {
  const [taken, advance] = [new Set<StoredPath>(), meter(paths.length, progress)];
  await eachConcurrently(
    paths,
    async (path) => {
      await advance(1);
      if ((await store.files.size(path)) !== null) taken.add(path);
    },
    store.files.concurrency,
  );
  return taken;
}

/** A new path for each file whose own is taken. */
export async function moveAside(
  store: Store,
  paths: readonly StoredPath[],
  progress: Progress,
): Promise<Moved> {
  const taken = await takenPaths(store, paths, progress);
  return new Map(
    paths.filter((path) => taken.has(path)).map((path) => [path, copyPath(path, store.newId())]),
  );
}

/** Those of the backup's files that the device's records name already, under any path. */
export function ownCopies(paths: readonly StoredPath[], own: readonly StoredPath[]): Moved {
  const byOriginal = new Map(own.map((path) => [originalPath(path), path]));
  return new Map(
    paths.flatMap((path) => {
      const copy = byOriginal.get(originalPath(path));
      return copy ? [[path, copy]] : [];
    }),
  );
}

const bytesOf = (backup: OpenBackup, paths: readonly StoredPath[]): number =>
  paths.reduce((sum, path) => sum + (backup.sizeOf(path) ?? 0), 0);

export async function requireRoom(
  store: Store,
  backup: OpenBackup,
  paths: readonly StoredPath[],
): Promise<void> {
  const [bytes, room] = [bytesOf(backup, paths), await store.files.freeBytes()];
  if (bytes > room) {
    throw new UnsoundBackup(
      `needs ${fileSize(bytes)}, and this device has ${fileSize(room)} free. Free some space and try again`,
    );
  }
}

/** Unpacks the files and calls `save`. Those that no record names afterwards are removed. */
export async function withFiles<Result>(
  store: Store,
  backup: OpenBackup,
  { paths, moved }: { paths: readonly StoredPath[]; moved: Moved },
  progress: Progress,
  save: () => Promise<Result>,
): Promise<Result> {
  const advance = meter(bytesOf(backup, paths), progress);
  const files = backup
    .inOrder(paths)
    .map((path): [StoredPath, StoredPath] => [moved.get(path) ?? path, path]);
  try {
    await stageEach(
      store,
      files,
      (place, path) => backup.unpack(path, store.files, place, advance),
      store.files.concurrency,
    );
    return await save();
  } finally {
    await discardStaged(
      store,
      files.map(([place]) => place),
    );
  }
}
