import { Uint8ArrayReader, ZipWriter, type Reader } from '@zip.js/zip.js/lib/zip-core-native.js';

import { BACKUP_VERSION, type BackupContents, type BackupRow } from '@/domain/backup';
import type { StoredPath } from '@/domain/records';
import type { FileStore, FileWriter } from '@/platform/files/types';

import {
  fileMember,
  FORMAT,
  MANIFEST,
  meter,
  RangeReader,
  READ_ME,
  recordsMember,
  type Manifest,
  type Watch,
} from './format';

const textReader = (text: string): Reader<Uint8Array> =>
  new Uint8ArrayReader(new TextEncoder().encode(text));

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
  const zip = new ZipWriter(new WritableStream<Uint8Array>({ write }), {
    level: 0,
    lastModDate: new Date(about.madeAt),
  });
  const members: Manifest['members'] = {};
  async function add(name: string, reader: Reader<unknown>): Promise<void> {
    const { uncompressedSize: size, crc32 = 0 } = await zip.add(name, reader);
    members[name] = { size, crc32 };
  }

  await add('README.txt', textReader(READ_ME));
  for (const [table, rows] of Object.entries(records))
    await add(recordsMember(table), textReader(oneToALine(rows)));
  for (const [path, size] of sizes) {
    const readRange = (start: number, end: number): Promise<Uint8Array> => {
      advance(end - start);
      return files.readRange(path, start, end);
    };
    await add(fileMember(path), new RangeReader({ size, readRange }));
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
  await zip.add(MANIFEST, textReader(JSON.stringify(manifest, null, 1)));
  await zip.close();
  return missingFiles;
}
