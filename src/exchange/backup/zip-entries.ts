// The zip library's description of an entry takes some kilobytes, so few are held at a time.
import type { FileEntry } from '@zip.js/zip.js/lib/zip-core-native.js';

import { UnsoundBackup } from '@/domain/backup/backup';
import type { ByteSource } from '@/lib/pieces';
import type { Progress } from '@/lib/progress';
import type { Listed } from '@/lib/stored-member';

import { UnsafeName, zipEntries } from '../zip-reader';

export const FOREIGN = 'is not a backup made by this app';

const isStored = (entry: FileEntry): boolean =>
  entry.compressionMethod === 0 &&
  !entry.encrypted &&
  entry.compressedSize === entry.uncompressedSize;

interface Listing {
  listed: Map<string, Listed>;
  jsonEntries: Map<string, FileEntry>;
}

export async function listEntries(source: ByteSource, wait: Progress): Promise<Listing> {
  const listing: Listing = { listed: new Map(), jsonEntries: new Map() };
  try {
    for await (const entry of zipEntries(source, { checkOverlappingEntry: true })) {
      await wait();
      if (entry.directory) continue;
      const { filename, offset, uncompressedSize: size, crc32 } = entry;
      // With a repeated name, the entry that was checked might not be the one that is unpacked.
      if (listing.listed.has(filename)) throw new Error('A name occurs twice.');
      listing.listed.set(filename, { offset, size, crc32, isStored: isStored(entry) });
      if (filename.endsWith('.json')) listing.jsonEntries.set(filename, entry);
    }
    return listing;
  } catch (error) {
    // Throws again if the cause was that the work is cancelled.
    await wait();
    if (error instanceof UnsafeName) throw new UnsoundBackup('holds a path that leaves its folder');
    const [p, k] = await source.readRange(0, Math.min(2, source.size));
    throw new UnsoundBackup(
      p === 0x50 && k === 0x4b ? 'is cut short or damaged. Copy it again' : FOREIGN,
    );
  }
}

/** Returns a function that takes each compressed entry once. Asked in written order, it buffers none. */
export function entryTaker(source: ByteSource): (name: string) => Promise<FileEntry> {
  const entries = zipEntries(source, {});
  const passed = new Map<string, FileEntry>();
  return async (name) => {
    for (;;) {
      const found = passed.get(name);
      passed.delete(name);
      if (found) return found;
      const next = await entries.next();
      // A concurrent call may have read past this entry meanwhile.
      if (next.done && !passed.has(name)) throw new Error(`${name} is missing.`);
      if (!next.done && !next.value.directory && !isStored(next.value))
        passed.set(next.value.filename, next.value);
    }
  };
}
