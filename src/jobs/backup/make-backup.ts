import { noteBackup } from '@/data/backup/last-backup';
import { pathsOf } from '@/data/backup/named-paths';
import { listProjectsToBackUp, readBackupRows } from '@/data/backup/read-records';
import type { Store } from '@/data/store';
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
  /** Ends the reminder. Call it only once the file is known to be outside the app. */
  noteSaved(): Promise<void>;
}

/** Backs up one project, or for null everything, to the file that `create` opens under a name. */
export async function makeBackup<Written>(
  store: Store,
  projectId: Id | null,
  create: (name: string) => Promise<FileWriter<Written>>,
  watch: Watch = {},
): Promise<MadeBackup<Written>> {
  const steps = stepsOf(progressOf(watch), { records: 20, files: 80 });
  const madeAt = store.now();
  const projects = await store.read((db) => listProjectsToBackUp(db, projectId));
  const name = fileNameFor(
    (projectId && projects[0]) || null,
    ['Weld backup', dayOf(madeAt), timeOf(madeAt).replace(':', '')],
    'zip',
  );
  let missingFiles: StoredPath[] = [];
  const file = await writeWhole(create(name), async (write) => {
    const scope = projectId ? 'project' : 'everything';
    const backup = await startBackup({ scope, madeAt }, write, steps.records);
    const paths = new Set<StoredPath>();
    await store.read((db) =>
      readBackupRows(db, projectId, steps.records, (table, rows) => {
        for (const path of pathsOf({ [table]: rows })) paths.add(path);
        return backup.addRows(table, rows);
      }),
    );
    missingFiles = await backup.finish([...paths], store.files, steps.files);
  });
  return {
    file,
    missingFiles,
    noteSaved: () => store.write((db) => noteBackup(db, projects, madeAt), { usesReserve: true }),
  };
}
