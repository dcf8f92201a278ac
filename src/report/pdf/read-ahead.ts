import type { StoredPath } from '@/domain/records';

import type { ReadFile } from './pictures';

const MOST_AHEAD = 16;

/** Reads the next few of `upcoming` while the last one is laid out. Other paths are simply read. */
export function readingAhead(read: ReadFile, upcoming: readonly StoredPath[]): ReadFile {
  const started = new Map<StoredPath, Promise<Uint8Array>>();
  let next = 0;
  return (path) => {
    const bytes = started.get(path) ?? read(path);
    if (!started.delete(path)) {
      if (path !== upcoming[next]) return bytes;
      next++;
    }
    while (started.size < MOST_AHEAD && next < upcoming.length) {
      const later = upcoming[next++] as StoredPath;
      const reading = read(later);
      // A failure is thrown later, to whoever asks for the file.
      reading.catch(() => undefined);
      started.set(later, reading);
    }
    return bytes;
  };
}
