import { BACKUP_VERSION, type BackupContents, type BackupRow } from '@/domain/backup';
import { meter, type Watch } from '@/domain/pace';
import type { ByteSource } from '@/domain/pieces';
import type { StoredPath } from '@/domain/records';
import type { FileStore, FileWriter } from '@/platform/files/types';

import { fileMember, FORMAT, MANIFEST, READ_ME, recordsMember, type Manifest } from './format';
import { zipWriter } from './zip-writer';

function textSource(text: string): ByteSource {
  const bytes = new TextEncoder().encode(text);
  return { size: bytes.length, readRange: async (start, end) => bytes.subarray(start, end) };
}

const oneToALine = (rows: readonly BackupRow[]): string =>
  `[\n${rows.map((row) => JSON.stringify(row)).join(',\n')}\n]\n`;

/** Streams the zip, holding one piece of one file at a time. Gives the files that were missing. */
export async function writeBackup(
  { records, ...about }: BackupContents,
  paths: readonly StoredPath[],
  files: FileStore,
  write: FileWriter['write'],
  watch: Watch = {},
): Promise<StoredPath[]> {
  const sizes = new Map<StoredPath, number>();
  const missingFiles: StoredPath[] = [];
  for (const path of paths) {
    const size = await files.size(path);
    if (size === null) missingFiles.push(path);
    else sizes.set(path, size);
  }

  const advance = meter(
    [...sizes.values()].reduce((sum, size) => sum + size, 1),
    watch,
  );
  const zip = zipWriter((piece) => {
    advance(piece.length);
    return write(piece);
  }, new Date(about.madeAt));
  const members: Manifest['members'] = {};
  async function add(name: string, source: ByteSource): Promise<void> {
    members[name] = { size: source.size, crc32: await zip.add(name, source) };
  }

  await add('README.txt', textSource(READ_ME));
  for (const [table, rows] of Object.entries(records))
    await add(recordsMember(table), textSource(oneToALine(rows)));
  for (const [path, size] of sizes) {
    const readRange: ByteSource['readRange'] = (start, end) => files.readRange(path, start, end);
    await add(fileMember(path), { size, readRange });
  }
  const tables = Object.keys(records);
  const manifest: Manifest = {
    format: FORMAT,
    version: BACKUP_VERSION,
    ...about,
    tables,
    missingFiles,
    members,
  };
  await zip.add(MANIFEST, textSource(JSON.stringify(manifest, null, 1)));
  await zip.close();
  return missingFiles;
}
