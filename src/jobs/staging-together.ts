import { discardStaged } from '@/data/files/staged-files';
import type { Store } from '@/data/store';
import type { StoredPath } from '@/domain/records';
import { stopIfCancelled } from '@/lib/watch-job';

export type Track = (staging: Promise<StoredPath>) => Promise<StoredPath>;

/** If the work fails or is cancelled, none of the files that it passed to `track` is left. */
export async function stagingTogether<Result>(
  store: Store,
  signal: AbortSignal | undefined,
  work: (track: Track) => Promise<Result>,
): Promise<Result> {
  const staged: StoredPath[] = [];
  try {
    const result = await work(async (staging) => {
      const path = await staging;
      staged.push(path);
      return path;
    });
    // A Save that is still waiting must not record what the user has cancelled.
    stopIfCancelled(signal);
    return result;
  } catch (error) {
    await discardStaged(store, staged);
    throw error;
  }
}
