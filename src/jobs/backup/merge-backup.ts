import { getExchangedFiles, forgetExchanged, noteExchanged } from '@/data/backup/exchanged-files';
import { pathsOf } from '@/data/backup/named-paths';
import { onlyProjects } from '@/data/backup/only-projects';
import { readBackupRecords } from '@/data/backup/read-records';
import { rename } from '@/data/backup/rename';
import { countChange } from '@/data/commands/touch-project';
import { compareCopies } from '@/data/merge/compare-copies';
import { mergeCopies } from '@/data/merge/merge-copies';
import type { Merge } from '@/data/merge/merge-state';
import { previewMerge } from '@/data/merge/preview-merge';
import { saveMerge } from '@/data/merge/save-merge';
import { filesOfChanges } from '@/data/merge/what-changes';
import type { Store } from '@/data/store';
import type { MergeAnswers, MergePreview } from '@/domain/merge/merge';
import type { Id, StoredPath } from '@/domain/records';
import type { OpenBackup } from '@/exchange/backup/open-backup';
import { uncounted, type Progress } from '@/lib/progress';

import { moveAside, ownCopies, requireRoom, takenPaths, withFiles } from './backup-files';
import { stepsOf } from '../steps';

/** Shows the preview, again for each new answer, and resolves to the final answers. Null cancels. */
export type OnPreview = (
  previewWith: (answers: MergeAnswers) => Promise<MergePreview>,
) => Promise<MergeAnswers | null>;

interface MergeChoices {
  projectId: Id;
  keepsSwitches: boolean;
  onPreview: OnPreview;
}

/** Merges one of a checked backup's projects with the device's own, in one transaction. False if cancelled. */
export async function mergeProject(
  store: Store,
  backup: OpenBackup,
  { projectId, keepsSwitches, onPreview }: MergeChoices,
  progress: Progress,
): Promise<boolean> {
  const steps = stepsOf(progress, { compare: 30, files: 50, save: 20 });
  const wait = uncounted(progress);
  const records = onlyProjects(backup.records, [projectId]);
  const own = await store.read((db) => readBackupRecords(db, projectId, steps.compare));
  const exchanged = await store.read((db) => getExchangedFiles(db, projectId));

  const [theirPaths, ownPaths] = [pathsOf(records), pathsOf(own)];
  const held = ownCopies(theirPaths, ownPaths);
  const arriving = theirPaths.filter((path) => !held.has(path) && backup.sizeOf(path) !== null);
  const moved = new Map(
    [...held, ...(await moveAside(store, arriving, wait))].filter(([from, to]) => from !== to),
  );
  if (moved.size > 0) await rename(records, wait, (text) => moved.get(text));
  const inBackup = new Map(theirPaths.map((path) => [moved.get(path) ?? path, path]));
  // A full backup also brings back what the disk has lost, of which no record knows.
  const expected = backup.leftOut
    ? []
    : [...held].flatMap(([path, own]) => (backup.sizeOf(path) === null ? [] : own));
  const onDisk = await takenPaths(store, expected, wait);
  for (const path of expected) if (!onDisk.has(path)) exchanged.set(path, true);
  const isHere = new Set(ownPaths.filter((path) => !exchanged.get(path)));

  const { comparison, sharedFiles, saveShared } = await compareCopies(
    store,
    own,
    { ...backup, records },
    keepsSwitches,
    wait,
  );
  /** By their paths here. */
  function filesFor(merge: Merge): Record<'brought' | 'missing', StoredPath[]> {
    const named = new Set([...ownPaths, ...sharedFiles, ...filesOfChanges(merge)]);
    const wanted = [...named].filter((path) => !isHere.has(path));
    const isBrought = (path: StoredPath): boolean =>
      inBackup.has(path) && backup.sizeOf(inBackup.get(path)!) !== null;
    return {
      brought: wanted.filter(isBrought),
      missing: wanted.filter((path) => !isBrought(path)),
    };
  }

  const wasMissing = (path: StoredPath): boolean => exchanged.get(path) === true;
  const lackedThere = backup.missingFiles
    .map((path) => moved.get(path) ?? path)
    .filter((path) => isHere.has(path));

  let shown: Merge | undefined;
  const answers = await onPreview(async (given) => {
    const merge = (shown = await mergeCopies(comparison, given, wait));
    const files = filesFor(merge);
    return {
      ...(await previewMerge(merge, wait)),
      madeAt: backup.madeAt,
      missingFiles: files.missing,
      foundFiles: files.brought.filter(wasMissing),
      lackedThere,
    };
  });
  if (!answers) return false;
  const merge = shown?.answers === answers ? shown : await mergeCopies(comparison, answers, wait);
  const { brought, missing } = filesFor(merge);
  // Another project that names the same file, such as a kept copy, may have brought it since.
  const taken = await takenPaths(store, brought.filter(wasMissing), wait);
  const paths = brought.flatMap((path) => (taken.has(path) ? [] : inBackup.get(path)!));
  await requireRoom(store, backup, paths);

  const missingThere = new Set<unknown>([undefined, ...backup.missingFiles]);
  const lacked = [...isHere].filter((path) => missingThere.has(inBackup.get(path)));
  const heldThere = [...inBackup.keys()].filter((path) => !missingThere.has(inBackup.get(path)));
  const noted = new Map(heldThere.map((path) => [path, false]));
  for (const path of missing) noted.set(path, true);
  await withFiles(store, backup, { paths, moved }, steps.files, () =>
    store.write(async (db) => {
      await saveShared(db);
      await saveMerge(store, db, merge, steps.save);
      // No backup of this device holds a file that has only now arrived.
      if (brought.some(wasMissing)) await countChange(db, projectId);
      await noteExchanged(
        db,
        projectId,
        [...noted].filter(([path, isMissing]) => exchanged.get(path) !== isMissing),
      );
      // The next Send changes then holds what the other device lacks.
      await forgetExchanged(db, projectId, lacked);
    }),
  );
  return true;
}
