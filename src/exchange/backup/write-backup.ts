import { BACKUP_VERSION, type BackupContents } from '@/domain/backup';
import { Refusal } from '@/domain/failures';
import { inLanes } from '@/domain/lanes';
import { PIECE_BYTES, type ByteSource } from '@/domain/pieces';
import type { StoredPath } from '@/domain/records';
import { during, meter, type Pause } from '@/domain/slices';
import type { FileStore, FileWriter } from '@/platform/files/types';

import { textSource, zipWriter } from '../zip-writer';
import {
  fileMember,
  FORMAT,
  LARGEST_JSON,
  MANIFEST,
  READ_ME,
  recordsMember,
  recordsText,
  type Manifest,
} from './format';

const FILES_AHEAD = 4;

type Member = [name: string, source: ByteSource];

/** Its first piece is read now, while the files before it are written. */
function begun([name, { size, readRange }]: Member): Member {
  const first = readRange(0, Math.min(size, PIECE_BYTES));
  // Whoever asks for it hears of a failure.
  first.catch(() => undefined);
  return [name, { size, readRange: (start, end) => (start > 0 ? readRange(start, end) : first) }];
}

/** Streams the zip, holding a piece of a few files at a time. Gives the files that were missing. */
export async function writeBackup(
  { records, ...about }: Omit<BackupContents, 'version'>,
  paths: readonly StoredPath[],
  files: FileStore,
  write: FileWriter['write'],
  pause: Pause,
): Promise<StoredPath[]> {
  const sources = new Map<StoredPath, ByteSource | null>();
  await inLanes(paths, async (path) => {
    await pause((0.1 * sources.size) / paths.length);
    sources.set(path, await files.open(path));
  });
  const present = paths.flatMap((path): Member[] => {
    const source = sources.get(path);
    return source ? [[fileMember(path), source]] : [];
  });

  const zip = zipWriter(write, 'stored', new Date(about.madeAt));
  const members: Manifest['members'] = {};
  const wait = during(pause, 0.1, 0.1);
  async function add([name, source]: Member, advance = wait): Promise<void> {
    members[name] = { size: source.size, crc32: await zip.add(name, source, advance) };
  }

  await add(['README.txt', textSource(READ_ME)]);
  for (const [table, rows] of Object.entries(records)) {
    const source = textSource(await recordsText(rows, wait));
    // A restore would refuse it, when the device that made it may be gone.
    if (source.size > LARGEST_JSON)
      throw new Refusal('These are too many records for one backup. Back up each project alone.');
    await add([recordsMember(table), source]);
  }
  const bytes = present.reduce((sum, [, { size }]) => sum + size, 0);
  const advance = meter(bytes, during(pause, 0.1, 1));
  const ahead: Member[] = [];
  for (const member of present)
    if (ahead.push(begun(member)) > FILES_AHEAD) await add(ahead.shift()!, advance);
  for (const member of ahead) await add(member, advance);

  const manifest: Manifest = {
    format: FORMAT,
    version: BACKUP_VERSION,
    ...about,
    tables: Object.keys(records),
    missingFiles: paths.filter((path) => !sources.get(path)),
    members,
  };
  await zip.add(MANIFEST, textSource(JSON.stringify(manifest, null, 1)));
  await zip.close();
  return manifest.missingFiles;
}
