import { utf8toStringLoose } from '@exodus/bytes/utf8.js';
import { Semaphore } from 'async-mutex';

import {
  altered,
  BACKUP_VERSION,
  UnsoundBackup,
  type BackupContents,
  type BackupRecords,
} from '@/domain/backup/backup';
import type { StoredPath } from '@/domain/records';
import { USUAL_CONCURRENCY } from '@/lib/concurrency-limit';
import { joined, type ByteSource } from '@/lib/pieces';
import { splitProgress, uncounted, type Advance, type Progress } from '@/lib/progress';
import { readInBlocks } from '@/lib/read-in-blocks';
import { copyStored } from '@/lib/stored-member';
import { writeWhole, type Produce } from '@/lib/write-whole';
import type { FileStore, FileWriter } from '@/platform/files/types';

import {
  fileMember,
  FORMAT,
  LARGEST_JSON,
  LARGEST_RECORDS,
  MANIFEST,
  manifestShape,
  recordsIn,
  recordsMember,
  type Manifest,
} from './format';
import { entryTaker, FOREIGN, listEntries } from './zip-entries';

export interface OpenBackup extends BackupContents {
  /** Those that its device did not have. */
  missingFiles: StoredPath[];
  /** In bytes. Null for a file that was missing or left out when the backup was made. */
  sizeOf(path: StoredPath): number | null;
  /** In the order of the zip's members, which is the cheapest to unpack. */
  inOrder(paths: readonly StoredPath[]): StoredPath[];
  /** Stores one file at `place`. If it is not what the backup declares, rejects and stores nothing. */
  unpack(path: StoredPath, files: FileStore, place: StoredPath, advance: Advance): Promise<void>;
}

const TOO_LARGE = 'holds more records than the app can read';

interface Member {
  name: string;
  size: number;
  /** Stops at the declared size, and checks the checksum. */
  copy: Produce;
}

/** A failed write is the device's fault, not the backup's. */
async function copyMember({ name, copy }: Member, write: FileWriter['write']): Promise<void> {
  let writeFailure: unknown;
  await copy((chunk) =>
    write(chunk).catch((error: unknown) => {
      throw (writeFailure = error);
    }),
  ).catch(() => {
    throw writeFailure ?? altered(`${name} is not what it declares`);
  });
}

async function readJson<Json>(
  member: Member,
  wait: Progress,
  parse: (text: string, wait: Progress) => Json | Promise<Json>,
): Promise<Json> {
  if (member.size > LARGEST_JSON) throw new UnsoundBackup(TOO_LARGE);
  const pieces: Uint8Array[] = [];
  await copyMember(member, (piece) => wait().then(() => void pieces.push(piece)));
  try {
    return await parse(utf8toStringLoose(joined(pieces.splice(0))), wait);
  } catch (error) {
    throw error instanceof SyntaxError ? altered(`${member.name} cannot be read`) : error;
  }
}

async function readManifest(member: Member, wait: Progress): Promise<Manifest> {
  const json = await readJson<unknown>(member, wait, (text) => JSON.parse(text));
  const { format, version } = (json ?? {}) as Partial<Manifest>;
  if (format !== FORMAT) throw new UnsoundBackup(FOREIGN);
  if (Number(version) > BACKUP_VERSION)
    throw new UnsoundBackup('was made by a newer version. Update the app to restore it');
  await wait();
  const manifest = manifestShape.safeParse(json).data;
  if (!manifest) throw altered(`${MANIFEST} is incomplete`);
  return manifest;
}

/** Each table's members, in order. */
function recordParts({ tables, members }: Manifest): { table: string; name: string }[] {
  const parts = [...new Set(tables)].flatMap((table) => {
    let count = 1;
    while (members[recordsMember(table, count + 1)]) count++;
    return Array.from({ length: count }, (_, at) => ({
      table,
      name: recordsMember(table, at + 1),
    }));
  });
  // A part that follows a missing one would otherwise be skipped silently.
  if (Object.keys(members).filter((name) => name.startsWith('records/')).length > parts.length)
    throw altered('some of its records are missing');
  return parts;
}

/** Checks the archive against its own list of contents, and reads the records. */
export async function openBackup(file: ByteSource, progress: Progress): Promise<OpenBackup> {
  const [source, wait] = [readInBlocks(file), uncounted(progress)];
  const { listed, jsonEntries } = await listEntries(source, wait);
  const takeEntry = entryTaker(source);

  function memberAt(name: string): Member {
    const member = listed.get(name)!;
    const copy: Produce = async (write) => {
      if (member.isStored) return copyStored(source, member, write);
      const entry = jsonEntries.get(name) ?? (await takeEntry(name));
      await entry.getData(new WritableStream({ write }));
    };
    return { name, size: member.size, copy };
  }

  // One that was unpacked and zipped again has everything inside one more folder.
  const manifestEntry = [...jsonEntries.values()].find(
    ({ filename }) => filename.replace(/^[^/]+\//, '') === MANIFEST,
  );
  if (!manifestEntry) throw new UnsoundBackup(FOREIGN);
  const root = manifestEntry.filename.slice(0, -MANIFEST.length);
  const manifest = await readManifest(memberAt(manifestEntry.filename), wait);
  const { version, scope, leftOut, madeAt, missingFiles, members } = manifest;

  /** Returns the member's size, if it is as declared. */
  function check(name: string): number {
    const [entry, declared] = [listed.get(root + name), members[name]];
    if (!entry || !declared) throw altered(`${name} is missing`);
    if (entry.size > declared.size) throw altered(`${name} unpacks to more than it declares`);
    if (entry.size !== declared.size || entry.crc32 !== declared.crc32)
      throw altered(`${name} has changed`);
    return declared.size;
  }

  const parts = recordParts(manifest);
  const sizeOf = ({ name }: { name: string }): number => check(name);
  if (parts.reduce((sum, part) => sum + sizeOf(part), 0) > LARGEST_RECORDS)
    throw new UnsoundBackup(TOO_LARGE);
  const records: BackupRecords = Object.fromEntries(parts.map(({ table }) => [table, []]));
  for (const [{ table, name }, step] of splitProgress(progress, parts, sizeOf)) {
    for (const row of await readJson(memberAt(root + name), step, recordsIn))
      records[table]!.push(row);
  }

  // However many files another thread takes at once, this one holds the pieces of only a few.
  const places = new Semaphore(USUAL_CONCURRENCY);
  const missing = new Set(missingFiles);
  return {
    version,
    scope,
    leftOut,
    missingFiles,
    madeAt,
    records,
    sizeOf: (path) =>
      missing.has(path) || (leftOut && !members[fileMember(path)]) ? null : check(fileMember(path)),
    inOrder(paths) {
      const wanted = new Map(paths.map((path) => [root + fileMember(path), path]));
      return [...listed.keys()].flatMap((name) => wanted.get(name) ?? []);
    },
    async unpack(path, files, place, advance) {
      const [name, size] = [root + fileMember(path), check(fileMember(path))];
      if (await files.unzip?.(place, file, listed.get(name)!)) return advance(size);
      const copy: Produce = (write) =>
        copyMember(memberAt(name), (chunk) => advance(chunk.length).then(() => write(chunk)));
      await places.runExclusive(() => writeWhole(files.create(place), copy));
    },
  };
}
