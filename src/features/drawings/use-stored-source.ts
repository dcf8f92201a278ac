import { useEffect, useState } from 'react';

import { useStore } from '@/app-kit/queries/store-context';
import type { StoredPath } from '@/domain/records';
import { closeSource, reopenSource, type DrawingSource } from '@/jobs/drawings/drawing-source';
import { describeFailure } from '@/lib/failures';
import { openPdf } from '@/platform/pdf-pages';

interface Opened {
  source?: DrawingSource;
  failure?: string;
}

/** Keeps the stored copy of a picked file open while the screen is. */
export function useStoredSource(path: StoredPath, name: string): Opened {
  const { files } = useStore();
  const [opened, setOpened] = useState<Opened>({});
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
