import type { Clash } from '@/data/backup/restore-records';
import { discardStaged } from '@/data/staged-files';
import type { Store } from '@/data/store';
import { makeBackup } from '@/features/backup/make-backup';
import { restoreBackup } from '@/features/backup/restore-backup';

export async function backUp(store: Store, projectId: string | null) {
  const { path, noteSent } = await makeBackup(store, projectId);
  const bytes = await store.files.read(path);
  await noteSent();
  await discardStaged(store, [path]);
  return bytes;
}

export function restore(
  store: Store,
  bytes: Uint8Array,
  clash: Clash | null = null,
  signal?: AbortSignal,
) {
  const readRange = async (start: number, end: number) => bytes.slice(start, end);
  const file = { name: 'job.zip', size: bytes.length, readRange };
  return restoreBackup(store, file, { onClash: async () => clash, signal });
}
