// `npm run keep-format`: writes this version's database and backup, for later versions to open.
import { mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';

import MIGRATIONS from '@/data/migrations.json';
import { BACKUP_VERSION } from '@/domain/backup/backup';

import { backedUpColumns, FORMATS } from './kept-formats';
import { addLaterRecords } from './later-records';
import { addLivedInJob } from '../support/records/lived-in-job';
import { stageBackup } from '../support/store/backups';
import { openNodeStore } from '../support/store/node-store';

export default async function keepFormat(): Promise<void> {
  const folder = join(FORMATS, `database-${MIGRATIONS.length}-backup-${BACKUP_VERSION}`);
  rmSync(folder, { recursive: true, force: true });
  mkdirSync(folder);
  const keep = (name: string, bytes: Uint8Array) =>
    writeFileSync(join(folder, `${name}.gz`), gzipSync(bytes));

  const store = await openNodeStore();
  try {
    await addLaterRecords(store, await addLivedInJob(store));
    // Each file holds its own path in place of a picture, which keeps the fixture small.
    for (const path of store.storedPaths()) writeFileSync(join(store.folder, 'files', path), path);
    store.sqlite.exec('VACUUM');
    keep('records.sqlite', readFileSync(store.sqlite.name));
    keep('backup.zip', await store.files.read((await stageBackup(store, null)).path));
  } finally {
    store.destroy();
  }
  writeFileSync(join(folder, 'columns.json'), `${JSON.stringify(backedUpColumns(), null, 2)}\n`);
  console.log(`Written to ${folder}`);
}
