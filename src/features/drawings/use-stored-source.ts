import { useEffect, useState } from 'react';

import { useStore } from '@/app-kit/queries/store-context';
import type { StoredPath } from '@/domain/records';
import { closeSource, reopenSource, type DrawingSource } from '@/jobs/drawings/drawing-source';
import { describeFailure } from '@/lib/failures';
import { openPdf } from '@/platform/pdf-pages';

export interface StoredSource {
  source?: DrawingSource;
  failure?: string;
}

/** Keeps the stored copy of a picked file open while the screen is. */
export function useStoredSource(path: StoredPath, name: string): StoredSource {
  const { files } = useStore();
  const [opened, setOpened] = useState<StoredSource>({});
  useEffect(() => {
    const opening = reopenSource(files, openPdf, path, name);
    opening.then(
      (source) => setOpened({ source }),
      (error: unknown) => setOpened({ failure: describeFailure(error) }),
    );
    return () => void opening.then(closeSource, () => undefined);
  }, [files, path, name]);
  return opened;
}
