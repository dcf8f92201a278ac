import { noteBackup } from '@/data/backup/last-backup';
import { readBackupRecords } from '@/data/backup/read-records';
import { pathsOf } from '@/data/backup/tables';
import { getProject } from '@/data/queries/projects';
import { stageNamedStream } from '@/data/staged-files';
import type { Store } from '@/data/store';
import type { BackupContents } from '@/domain/backup';
import { dayOf, timeOf } from '@/domain/dates';
import { fileNameFor } from '@/domain/file-name';
import { paced, type Watch } from '@/domain/pace';
import type { Id, StoredPath } from '@/domain/records';
import { during } from '@/domain/slices';
import { writeBackup } from '@/exchange/backup/write-backup';

export interface MadeBackup {
  /** Staged: the caller discards it once it has gone out. */
  path: StoredPath;
  missingFiles: StoredPath[];
  /** Call once it has been handed over. */
  noteSent(): Promise<void>;
}

/** Backs up one project, or for null everything. */
export async function makeBackup(
  store: Store,
  projectId: Id | null,
  watch: Watch = {},
): Promise<MadeBackup> {
  const [madeAt, pause] = [store.now(), paced(watch)];
  const project = await store.read((db) => getProject(db, projectId ?? ''));
  const records = await store.read((db) =>
    readBackupRecords(db, projectId, during(pause, 0, 0.05)),
  );
  const contents: Omit<BackupContents, 'version'> = {
    scope: projectId ? 'project' : 'everything',
    madeAt,
    records,
  };
  const name = fileNameFor(
    project,
    ['Weld backup', dayOf(madeAt), timeOf(madeAt).replace(':', '')],
    'zip',
  );
  let missingFiles: StoredPath[] = [];
  const path = await stageNamedStream(store, 'backups', name, async (write) => {
    const step = during(pause, 0.05, 1);
    missingFiles = await writeBackup(contents, pathsOf(records), store.files, write, step);
  });
  return {
    path,
    missingFiles,
    noteSent: () => store.write((db) => noteBackup(db, records, madeAt)),
  };
}
