import { BACKUP_VERSION, type BackupContents, type BackupRow } from '@/domain/backup/backup';
import type { StoredPath } from '@/domain/records';
import { eachConcurrently, USUAL_CONCURRENCY } from '@/lib/concurrency-limit';
import { readSummed } from '@/lib/crc32';
import { Refusal } from '@/lib/failures';
import { PIECE_BYTES, type ByteSource } from '@/lib/pieces';
import { meter, uncounted, type Advance, type Progress } from '@/lib/progress';
import type { FileStore, FileWriter } from '@/platform/files/types';

import { textSource, zipWriter, type Packing } from '../zip-writer';
import {
  fileMember,
  FORMAT,
  LARGEST_RECORDS,
  MANIFEST,
  NOT_WHOLE,
  PART_LENGTH,
  READ_ME,
  recordsMember,
  recordsText,
  type Manifest,
} from './format';

type Member = [name: string, source: ByteSource];

/** Streams the zip, holding one part of a table or a piece of a few files at a time. */
export interface BackupWriter {
  /** A table's rows may come in many calls, one after the other. An empty table takes one too. */
  addRows(table: string, rows: readonly BackupRow[]): Promise<void>;
  /** Adds the files and ends the zip. Returns those that the device no longer has. */
  finish(paths: readonly StoredPath[], files: FileStore, progress: Progress): Promise<StoredPath[]>;
}

/** Prefetches the member's first piece while the files before it are written. */
function prefetched([name, source]: Member): Member {
  const first = readSummed(source, 0, Math.min(source.size, PIECE_BYTES), 0);
  // A failure is thrown later, to whoever reads the piece.
  first.catch(() => undefined);
  const read: ByteSource['readSummed'] = (start, end, before) =>
    start > 0 ? readSummed(source, start, end, before) : first;
  return [name, { ...source, readSummed: read }];
}

/** Returns the files that are missing. */
async function addFiles(
  add: (member: Member, advance: Advance) => Promise<void>,
  paths: readonly StoredPath[],
  files: FileStore,
  progress: Progress,
): Promise<StoredPath[]> {
  const { concurrency = USUAL_CONCURRENCY } = files;
  const sources = new Map<StoredPath, ByteSource | null>();
  await eachConcurrently(
    paths,
    async (path) => {
      await progress();
      sources.set(path, await files.open(path));
    },
    concurrency,
  );
  const present = paths.flatMap((path): Member[] => {
    const source = sources.get(path);
    return source ? [[fileMember(path), source]] : [];
  });
  const bytes = present.reduce((sum, [, { size }]) => sum + size, 0);
  const advance = meter(bytes, progress);
  const ahead: Member[] = [];
  for (const member of present)
    if (ahead.push(prefetched(member)) > concurrency) await add(ahead.shift()!, advance);
  for (const member of ahead) await add(member, advance);
  return paths.filter((path) => !sources.get(path));
}

/** `progress` only lets the screen draw while records are written: their reader counts them. */
export async function startBackup(
  about: Pick<BackupContents, 'scope' | 'madeAt' | 'leftOut'>,
  write: FileWriter['write'],
  progress: Progress,
): Promise<BackupWriter> {
  const zip = zipWriter(write, 'stored', new Date(about.madeAt));
  const members: Manifest['members'] = {};
  async function add(
    [name, source]: Member,
    advance: Advance = uncounted(progress),
    packing?: Packing,
  ): Promise<void> {
    members[name] = { size: source.size, crc32: await zip.add(name, source, advance, packing) };
  }

  const tables: string[] = [];
  let part = { number: 1, lines: [] as string[], length: 0 };
  let recordBytes = 0;
  async function endPart(nextNumber: number): Promise<void> {
    const table = tables.at(-1);
    if (!table) return;
    const source = textSource(recordsText(part.lines));
    // Refuse now, since a restore would refuse it when this device may be gone.
    if ((recordBytes += source.size) > LARGEST_RECORDS)
      throw new Refusal('These are too many records for one backup. Back up each project alone.');
    // Records are most of a file that is meant for email, and little of any other.
    await add([recordsMember(table, part.number), source], undefined, about.leftOut && 'deflated');
    part = { number: nextNumber, lines: [], length: 0 };
  }

  await add(['README.txt', textSource(about.leftOut ? NOT_WHOLE + READ_ME : READ_ME)]);
  return {
    async addRows(table, rows) {
      if (table !== tables.at(-1)) {
        await endPart(1);
        tables.push(table);
      }
      for (const row of rows) {
        if (part.length >= PART_LENGTH) await endPart(part.number + 1);
        const line = JSON.stringify(row);
        part.lines.push(line);
        part.length += line.length;
      }
    },
    async finish(paths, files, progress) {
      await endPart(1);
      const missingFiles = await addFiles(add, paths, files, progress);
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
    },
  };
}
