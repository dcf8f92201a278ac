import { joined } from '@/lib/pieces';

import type { FileWriter } from './types';

const BATCH_BYTES = 4 * 1024 * 1024;

/** Batches small writes, where each is a call to another process that costs more than its bytes. */
export function batched<Written>(writer: FileWriter<Written>): FileWriter<Written> {
  let [chunks, size]: [Uint8Array[], number] = [[], 0];
  async function flush(): Promise<void> {
    const batch = chunks.length === 1 ? chunks[0]! : joined(chunks);
    [chunks, size] = [[], 0];
    if (batch.length > 0) await writer.write(batch);
  }
  return {
    async write(chunk) {
      chunks.push(chunk);
      size += chunk.length;
      if (size >= BATCH_BYTES) await flush();
    },
    commit: () => flush().then(writer.commit),
    abandon: writer.abandon,
  };
}
