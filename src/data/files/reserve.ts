// SQLite copies each page to a journal before changing it, so even deleting takes free space: at worst
// as much as the database. The app sets that much aside in files of zeros, and gives it up for a write
// that must work on a full disk.
import type { StoredPath } from '@/domain/records';
import { isOutOfSpace } from '@/lib/failures';
import { PIECE_BYTES } from '@/lib/pieces';
import { writeWhole } from '@/lib/write-whole';
import type { SqlConnection } from '@/platform/database/types';
import type { FileStore } from '@/platform/files/types';

import { databaseSize } from '../sql/database-size';

export const RESERVE_FOLDER = 'reserve';

/** A journal has headers of its own, and a deletion lists the files that are to go. */
const MARGIN = 1.1;

export interface Reserve {
  /** Resizes the reserve to match the database, as far as there is room. Never rejects. */
  refill(): Promise<void>;
  /** Before a commit: sets aside as much more as the database has grown, or rejects. */
  grow(): Promise<void>;
  /** If `work` fails for lack of space, frees the reserve and runs it once more. */
  useIfFull<Result>(work: () => Promise<Result>): Promise<Result>;
}

const pathOf = (index: number): StoredPath => `${RESERVE_FOLDER}/${index}`;

/** For when there is no room even to open the records. The next launch refills it as far as it can. */
export async function releaseReserve(files: FileStore): Promise<void> {
  let count = 0;
  while ((await files.size(pathOf(count))) !== null) count++;
  while (count > 0) await files.remove(pathOf(--count));
}

/** Use it only while holding the write lock. */
export function createReserve(connection: SqlConnection, files: FileStore): Reserve {
  /** Counts of reserve files: those on the disk, and those needed when last measured. */
  let [held, needed] = [0, Infinity];

  async function measure(): Promise<number> {
    const journalBytes = (await databaseSize(connection)).bytes * MARGIN;
    return Math.ceil((connection.spaceFor?.(journalBytes) ?? journalBytes) / PIECE_BYTES);
  }

  async function resize(count: number): Promise<void> {
    for (; held > count; held--) await files.remove(pathOf(held - 1));
    for (; held < count; held++)
      await writeWhole(files.create(pathOf(held)), (write) => write(new Uint8Array(PIECE_BYTES)));
  }

  async function refill(): Promise<void> {
    try {
      while ((await files.size(pathOf(held))) === PIECE_BYTES) held++;
      needed = await measure();
      // A power cut can leave the next file partly written.
      await files.remove(pathOf(held));
      await resize(needed);
    } catch {
      // The next deletion or launch tries again.
    }
  }

  return {
    refill,
    async grow() {
      const more = (await measure()) - needed;
      if (more <= 0) return;
      const before = held;
      await resize(before + more).catch(async (error: unknown) => {
        await resize(before);
        throw error;
      });
      needed += more;
    },
    async useIfFull(work) {
      try {
        return await work();
      } catch (error) {
        if (!isOutOfSpace(error)) throw error;
      }
      // Stops the retry's own commit from refilling the reserve.
      needed = Infinity;
      return resize(0).then(work).finally(refill);
    },
  };
}
