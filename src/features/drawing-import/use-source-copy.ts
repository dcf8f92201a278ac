import { useEffect, useState } from 'react';

import { useStagedFiles } from '@/app-kit/files/use-staged-files';
import { useStore } from '@/app-kit/queries/store-context';
import { stageStream } from '@/data/files/staged-files';
import type { StoredPath } from '@/domain/records';
import { eachPiece } from '@/lib/pieces';
import { stopIfCancelled } from '@/lib/watch-job';
import type { PickedFile } from '@/platform/files/types';

/**
 * Copies the picked file for the draft, since it is gone after a restart. A full disk gives no
 * copy.
 */
export function useSourceCopy(file: PickedFile, isWanted: boolean): StoredPath | undefined {
  const store = useStore();
  const hold = useStagedFiles();
  const [path, setPath] = useState<StoredPath>();
  const isDue = isWanted && !path;
  useEffect(() => {
    if (!isDue) return;
    const work = new AbortController();
    stageStream(store, 'imports', 'pdf', (write) =>
      eachPiece(file, (piece) => {
        stopIfCancelled(work.signal);
        return write(piece);
      }),
    ).then(
      (copy) => {
        hold(copy);
        setPath(copy);
      },
      () => undefined,
    );
    return () => work.abort();
  }, [store, file, isDue, hold]);
  return path;
}
