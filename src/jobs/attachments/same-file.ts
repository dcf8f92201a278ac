import type { AttachmentFile } from '@/domain/attachments/attachment';
import { areSameBytes, PIECE_BYTES, type ByteSource } from '@/lib/pieces';
import type { Progress } from '@/lib/progress';
import { progressOf } from '@/lib/watch-job';
import type { FileStore } from '@/platform/files/types';

async function areEqual(one: ByteSource, other: ByteSource, progress: Progress): Promise<boolean> {
  for (let start = 0; start < one.size; start += PIECE_BYTES) {
    const end = Math.min(start + PIECE_BYTES, one.size);
    const [a, b] = await Promise.all([one.readRange(start, end), other.readRange(start, end)]);
    if (!areSameBytes(a, b)) return false;
    await progress();
  }
  return true;
}

/** Compares bytes, and only where sizes agree: hashing every picked file is slow without a JIT. */
export async function findSameFile(
  files: FileStore,
  known: readonly AttachmentFile[],
  picked: ByteSource,
  signal?: AbortSignal,
): Promise<AttachmentFile | undefined> {
  const progress = progressOf({ signal });
  for (const each of known.filter(({ byteCount }) => byteCount === picked.size)) {
    const stored = await files.open(each.path);
    if (stored?.size === picked.size && (await areEqual(stored, picked, progress))) return each;
  }
  return undefined;
}
