import { FileMode, type File } from 'expo-file-system';

import { progressOf } from '@/lib/watch-job';

/** A handle reads on the calling thread, so a job made of reads alone would never let a tap through. */
const progress = progressOf();

export async function readRangeOf(file: File, start: number, end: number): Promise<Uint8Array> {
  await progress();
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = start;
    return handle.readBytes(end - start);
  } finally {
    handle.close();
  }
}
