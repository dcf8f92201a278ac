// `npm run keep-format`: writes this version's database and backup, for later versions to open.
import { mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';

import { addEntry } from '@/data/commands/entries/entries';
import { saveProjectStages } from '@/data/commands/statuses/required-stages';
import MIGRATIONS from '@/data/migrations.json';
import { BACKUP_VERSION } from '@/domain/backup/backup';

import { backedUpColumns, FORMATS } from './kept-formats';
import { entryValues } from '../support/records/entry-values';
import { addLivedInJob } from '../support/records/lived-in-job';
import { stageBackup } from '../support/store/backups';
import { openNodeStore, type NodeStore } from '../support/store/node-store';

async function addStagesAndNotes(
  store: NodeStore,
  { projectId, weldIds }: { projectId: string; weldIds: string[] },
) {
  const add = (values: Parameters<typeof entryValues>[0]) =>
    addEntry(store, weldIds[3]!, entryValues(values));
  const reject = await add({ method: 'RT', dispositionId: 'reject' });
  await add({ method: 'UT', dispositionId: 'accept', closesIds: [reject] });
  await add({ kind: 'note', method: '', observation: 'Told the foreman' });
  await saveProjectStages(store, projectId, {
    requiredStages: ['VT'],
    stageRules: [{ field: 'weldType', value: 'CJP', stages: ['UT'] }],
  });
}

export default async function keepFormat(): Promise<void> {
  const folder = join(FORMATS, `database-${MIGRATIONS.length}-backup-${BACKUP_VERSION}`);
  rmSync(folder, { recursive: true, force: true });
  mkdirSync(folder);
  const keep = (name: string, bytes: Uint8Array) =>
    writeFileSync(join(folder, `${name}.gz`), gzipSync(bytes));

  const store = await openNodeStore();
  try {
    await addStagesAndNotes(store, await addLivedInJob(store));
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
