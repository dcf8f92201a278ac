import { getExchangedFiles, noteExchanged } from '@/data/backup/exchanged-files';
import { noteBackup } from '@/data/backup/last-backup';
import { pathsOf } from '@/data/backup/named-paths';
import { listProjectsToBackUp, readBackupRows } from '@/data/backup/read-records';
import type { Db, Store } from '@/data/store';
import type { LeftOut } from '@/domain/backup/backup';
import { fileNameFor } from '@/domain/projects/file-name';
import type { Id, StoredPath } from '@/domain/records';
import { startBackup } from '@/exchange/backup/write-backup';
import { dayOf, timeOf } from '@/lib/dates';
import { progressOf, type Watch } from '@/lib/watch-job';
import { writeWhole, type FileWriter } from '@/lib/write-whole';

import { stepsOf } from '../steps';

export interface MadeBackup<Written> {
  file: Written;
  missingFiles: StoredPath[];
  /**
   * Call it only once the file is known to be outside the app. A full backup ends the reminder, and
   * after Send changes the next one leaves out what this one held.
   */
  noteSaved(): Promise<void>;
}

const NAMES: Record<LeftOut, string> = {
  'exchanged files': 'Changes',
  photos: 'Weld backup without photos',
};

/** Issued reports hold photos too, and attachments are as large. */
const isKeptWithoutPhotos = (path: StoredPath): boolean =>
  !/^(photos|reports|attachments)\//.test(path);

/** Backs up one project, or for null everything, to the file that `create` opens under a name. */
export async function makeBackup<Written>(
  store: Store,
  projectId: Id | null,
  create: (name: string) => Promise<FileWriter<Written>>,
  { leftOut, ...watch }: Watch & { leftOut?: LeftOut } = {},
): Promise<MadeBackup<Written>> {
  const steps = stepsOf(progressOf(watch), { records: 20, files: 80 });
  const madeAt = store.now();
  const projects = await store.read((db) => listProjectsToBackUp(db, projectId));
  const name = fileNameFor(
    (projectId && projects[0]) || null,
    [leftOut ? NAMES[leftOut] : 'Weld backup', dayOf(madeAt), timeOf(madeAt).replace(':', '')],
    'zip',
  );
  const changesOf = leftOut === 'exchanged files' ? projectId : null;
  const exchanged = changesOf ? await store.read((db) => getExchangedFiles(db, changesOf)) : null;
  // One that is missing here is still asked for, so that the other device learns of it.
  const isWanted =
    leftOut === 'photos'
      ? isKeptWithoutPhotos
      : (path: StoredPath) => exchanged?.get(path) !== false;
  const paths = new Set<StoredPath>();
  let missingFiles: StoredPath[] = [];
  const file = await writeWhole(create(name), async (write) => {
    const scope = projectId ? 'project' : 'everything';
    const backup = await startBackup({ scope, leftOut, madeAt }, write, steps.records);
    await store.read((db) =>
      readBackupRows(db, projectId, steps.records, (table, rows) => {
        for (const path of pathsOf({ [table]: rows })) if (isWanted(path)) paths.add(path);
        return backup.addRows(table, rows);
      }),
    );
    missingFiles = await backup.finish([...paths], store.files, steps.files);
  });
  async function noteSaved(db: Db): Promise<void> {
    if (!leftOut) return noteBackup(db, projects, madeAt);
    for (const path of missingFiles) paths.delete(path);
    if (changesOf)
      await noteExchanged(
        db,
        changesOf,
        [...paths].map((path) => [path, false] as const),
      );
  }
  return { file, missingFiles, noteSaved: () => store.write(noteSaved, { usesReserve: true }) };
}
