import type { FileWriter } from './types';

const BATCH_BYTES = 4 * 1024 * 1024;

export interface BatchWriter<Written> {
  write(chunks: Uint8Array[]): Promise<void>;
  /** Takes the last chunks too, so that a small file is one call. */
  commit(chunks: Uint8Array[]): Promise<Written>;
  abandon(): Promise<void>;
}

/**
 * Batches small writes, where each is a call to another process that costs more than its bytes. One
 * batch is written while the next gathers, so its failure is thrown by a later write or the commit.
 */
export function batched<Written>(
  writer: BatchWriter<Written>,
  batchBytes = BATCH_BYTES,
): FileWriter<Written> {
  const chunks: Uint8Array[] = [];
  let [size, writing] = [0, Promise.resolve()];
  return {
    async write(chunk) {
      chunks.push(chunk);
      if ((size += chunk.length) < batchBytes) return;
      const [batch, earlier] = [chunks.splice(0), writing];
      [size, writing] = [0, earlier.then(() => writer.write(batch))];
      writing.catch(() => undefined);
      await earlier;
    },
    commit: () => writing.then(() => writer.commit(chunks.splice(0))),
    abandon: () => writing.catch(() => undefined).then(writer.abandon),
  };
}
