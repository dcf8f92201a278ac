// The zip library's description of an entry takes some kilobytes, so few are held at a time.
import {
  configure,
  ERR_UNSAFE_FILENAME,
  Reader,
  ZipReader,
  type FileEntry,
} from '@zip.js/zip.js/lib/zip-core-native.js';

import { UnsoundBackup } from '@/domain/backup/backup';
import { PIECE_BYTES, type ByteSource } from '@/lib/pieces';
import type { Progress } from '@/lib/progress';

// Phones have no workers, and the library checks several chunks with no pause between them.
configure({ useWebWorkers: false, chunkSize: PIECE_BYTES / 4 });

export const FOREIGN = 'is not a backup made by this app';

class RangeReader extends Reader<ByteSource> {
  constructor(private readonly source: ByteSource) {
    super(source);
    this.size = source.size;
  }

  override readUint8Array(start: number, length: number): Promise<Uint8Array> {
    return this.source.readRange(start, Math.min(start + length, this.size));
  }
}

interface Listing {
  listed: Map<string, Pick<FileEntry, 'uncompressedSize' | 'crc32'>>;
  jsonEntries: Map<string, FileEntry>;
}

export async function listEntries(source: ByteSource, wait: Progress): Promise<Listing> {
  const listing: Listing = { listed: new Map(), jsonEntries: new Map() };
  try {
    const zip = new ZipReader(new RangeReader(source), {
      checkCrc32: true,
      checkOverlappingEntry: true,
    });
    for await (const entry of zip.getEntriesGenerator()) {
      await wait();
      if (entry.directory) continue;
      const { filename, uncompressedSize, crc32 } = entry;
      // With a repeated name, the entry that was checked might not be the one that is unpacked.
      if (listing.listed.has(filename)) throw new Error('A name occurs twice.');
      listing.listed.set(filename, { uncompressedSize, crc32 });
      if (filename.endsWith('.json')) listing.jsonEntries.set(filename, entry);
    }
    return listing;
  } catch (error) {
    // Throws again if the cause was that the work is cancelled.
    await wait();
    if ((error as Error).message === ERR_UNSAFE_FILENAME)
      throw new UnsoundBackup('holds a path that leaves its folder');
    const [p, k] = await source.readRange(0, Math.min(2, source.size));
    throw new UnsoundBackup(
      p === 0x50 && k === 0x4b ? 'is cut short or damaged. Copy it again' : FOREIGN,
    );
  }
}

/** Returns a function that takes each entry once. Asked in written order, it has to buffer none. */
export function entryTaker(source: ByteSource): (name: string) => Promise<FileEntry> {
  const entries = new ZipReader(new RangeReader(source), {
    checkCrc32: true,
  }).getEntriesGenerator();
  const passed = new Map<string, FileEntry>();
  return async (name) => {
    for (;;) {
      const found = passed.get(name);
      passed.delete(name);
      if (found) return found;
      const next = await entries.next();
      // A concurrent call may have read past this entry meanwhile.
      if (next.done && !passed.has(name)) throw new Error(`${name} is missing.`);
      if (!next.done && !next.value.directory) passed.set(next.value.filename, next.value);
    }
  };
}
