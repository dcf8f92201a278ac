import { Uint8ArrayWriter, type FileEntry } from '@zip.js/zip.js/lib/zip-core-native.js';
import { z } from 'zod';

import {
  altered,
  BACKUP_VERSION,
  UnsoundBackup,
  type BackupContents,
  type BackupRecords,
} from '@/domain/backup';
import type { ByteSource } from '@/domain/pieces';
import type { StoredPath } from '@/domain/records';
import { MEGABYTE } from '@/domain/size-limits';
import type { FileWriter } from '@/platform/files/types';

import {
  fileMember,
  FORMAT,
  MANIFEST,
  manifestShape,
  recordsMember,
  type Manifest,
} from './format';
import { entryTaker, FOREIGN, listEntries } from './zip-entries';

/** Records are read whole. This is room for some 200,000 entries. */
const LARGEST_JSON = 200 * MEGABYTE;

export interface OpenBackup extends BackupContents {
  /** In bytes. Null for a file that was already missing when the backup was made. */
  sizeOf(path: StoredPath): number | null;
  /** Streams one file out, and rejects if it is not what the backup declares. */
  unpack(path: StoredPath, write: FileWriter['write']): Promise<void>;
}

async function readJson(entry: FileEntry): Promise<unknown> {
  if (entry.uncompressedSize > LARGEST_JSON)
    throw new UnsoundBackup('holds more records than the app can read');
  try {
    return JSON.parse(new TextDecoder().decode(await entry.getData(new Uint8ArrayWriter())));
  } catch {
    throw altered(`${entry.filename} cannot be read`);
  }
}

async function readManifest(entry: FileEntry): Promise<Manifest> {
  const json = await readJson(entry);
  const { format, version } = (json ?? {}) as Partial<Manifest>;
  if (format !== FORMAT) throw new UnsoundBackup(FOREIGN);
  if (Number(version) > BACKUP_VERSION)
    throw new UnsoundBackup('was made by a newer version. Update the app to restore it');
  const manifest = manifestShape.safeParse(json).data;
  if (!manifest) throw altered(`${MANIFEST} is incomplete`);
  return manifest;
}

/** Checks the archive against its own list of contents, and reads the records. */
export async function openBackup(source: ByteSource): Promise<OpenBackup> {
  const { listed, jsonEntries } = await listEntries(source);
  // One that was unpacked and zipped again has everything inside one more folder.
  const manifestEntry = [...jsonEntries.values()].find(
    ({ filename }) => filename.replace(/^[^/]+\//, '') === MANIFEST,
  );
  if (!manifestEntry) throw new UnsoundBackup(FOREIGN);
  const root = manifestEntry.filename.slice(0, -MANIFEST.length);
  const { scope, madeAt, tables, missingFiles, members } = await readManifest(manifestEntry);
  const takeEntry = entryTaker(source);

  /** Gives the member's size, if it is as declared. */
  function check(name: string): number {
    const [entry, declared] = [listed.get(root + name), members[name]];
    if (!entry || !declared) throw altered(`${name} is missing`);
    if (entry.uncompressedSize > declared.size)
      throw altered(`${name} unpacks to more than it declares`);
    if (entry.uncompressedSize !== declared.size || entry.crc32 !== declared.crc32)
      throw altered(`${name} has changed`);
    return declared.size;
  }

  const records: BackupRecords = {};
  for (const table of tables) {
    const name = recordsMember(table);
    check(name);
    const entry = jsonEntries.get(root + name);
    const rows = z.array(z.looseObject({})).safeParse(entry && (await readJson(entry))).data;
    if (!rows) throw altered(`${name} holds no records`);
    records[table] = rows;
  }

  const missing = new Set(missingFiles);
  return {
    scope,
    madeAt,
    records,
    sizeOf: (path) => (missing.has(path) ? null : check(fileMember(path))),
    async unpack(path, write) {
      // The library stops at the declared size. A failed write is the device's fault, not the backup's.
      let writeFailure: unknown;
      const sink = new WritableStream<Uint8Array>({
        write: (chunk) =>
          write(chunk).catch((error: unknown) => {
            throw (writeFailure = error);
          }),
      });
      check(fileMember(path));
      await takeEntry(root + fileMember(path))
        .then((entry) => entry.getData(sink))
        .catch(() => {
          throw writeFailure ?? altered(`${fileMember(path)} is not what it declares`);
        });
    },
  };
}
