import { buf as crc32Of } from 'crc-32';

import {
  expectFiles,
  noteCopies,
  type FileCopy,
} from '@/data/commands/drawing-sets/incoming-files';
import { discardSheets } from '@/data/commands/drawing-sets/review';
import { discardStaged, stageAll } from '@/data/files/staged-files';
import type { Store } from '@/data/store';
import { DRAWING_EXTENSION } from '@/domain/drawings/drawing-title';
import type { Id, StoredPath } from '@/domain/records';
import { MAX_SET_BYTES, MEGABYTE } from '@/domain/records/size-limits';
import { LOW_STORAGE, Refusal } from '@/lib/failures';
import { meter, uncounted, type Advance } from '@/lib/progress';
import { progressOf, type Watch } from '@/lib/watch-job';
import type { Produce } from '@/lib/write-whole';
import type { PickedFile } from '@/platform/files/types';

import { listSetFiles, type SetFile } from './set-files';

/** To a transaction, which costs more than a small file does. */
const FILES_AT_ONCE = 25;

type Listed = SetFile & { id: Id };

/** A file that cannot be read is given its failure. A failed write or Cancel ends the whole job. */
async function copyFile(
  file: Extract<Listed, { size: number }>,
  sourcePath: StoredPath,
  write: Parameters<Produce>[0],
): Promise<FileCopy> {
  let checksum = 0;
  let writeFailure: unknown;
  try {
    await file.copy((piece) => {
      checksum = crc32Of(piece, checksum);
      return write(piece).catch((error: unknown) => Promise.reject((writeFailure = error)));
    });
    return { id: file.id, sourcePath, fingerprint: `${file.size} ${checksum}`, failure: null };
  } catch {
    if (writeFailure) throw writeFailure;
    return notCopied(file.id, file.unreadable);
  }
}

const notCopied = (id: Id, failure: string): FileCopy => ({
  id,
  sourcePath: null,
  fingerprint: null,
  failure,
});

async function copyFiles(store: Store, files: readonly Listed[], advance: Advance): Promise<void> {
  const copies: FileCopy[] = [];
  const staging: [StoredPath, Produce][] = [];
  for (const file of files) {
    if ('failure' in file) {
      copies.push(notCopied(file.id, file.failure));
      continue;
    }
    const path = `imports/${file.id}${DRAWING_EXTENSION.exec(file.name)?.[0].toLowerCase() ?? ''}`;
    const produce: Produce = async (write) => {
      const counted = (piece: Uint8Array): Promise<void> =>
        advance(piece.length).then(() => write(piece));
      copies.push(await copyFile(file, path, counted));
    };
    staging.push([path, produce]);
  }
  await stageAll(store, staging);
  await noteCopies(store, copies).finally(() =>
    discardStaged(
      store,
      staging.map(([path]) => path),
    ),
  );
}

/**
 * Copies picked files, and the members of zips, into the store as unread sheets, and releases them.
 * If it fails or is cancelled, none of them is left.
 */
export async function receiveSet(
  store: Store,
  projectId: Id,
  picked: readonly PickedFile[],
  watch: Watch = {},
): Promise<void> {
  const progress = progressOf(watch);
  let ids: Id[] = [];
  try {
    const files = await listSetFiles(picked, uncounted(progress));
    if (files.length === 0) throw new Refusal('There is no PDF or picture among these files.');
    const bytes = files.reduce((sum, file) => sum + ('size' in file ? file.size : 0), 0);
    if (bytes > MAX_SET_BYTES) {
      const most = MAX_SET_BYTES / 1024 / MEGABYTE;
      throw new Refusal(`These files come to more than ${most} GB. Import them in parts.`);
    }
    if (bytes > (await store.files.freeBytes())) throw new Refusal(LOW_STORAGE);
    ids = await expectFiles(
      store,
      projectId,
      files.map(({ name }) => name),
    );
    const listed = files.map((file, at) => ({ ...file, id: ids[at]! }));
    const advance = meter(bytes, progress);
    for (let at = 0; at < listed.length; at += FILES_AT_ONCE)
      await copyFiles(store, listed.slice(at, at + FILES_AT_ONCE), advance);
  } catch (error) {
    if (ids.length > 0) await discardSheets(store, ids).catch(() => undefined);
    throw error;
  } finally {
    await Promise.allSettled(picked.map((file) => file.release()));
  }
}
