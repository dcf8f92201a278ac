import { useEffect, useState } from 'react';

import { useStagedFiles } from '@/app-kit/files/use-staged-files';
import { useStore } from '@/app-kit/queries/store-context';
import type { Sheet } from '@/domain/records';
import type { DrawingSource } from '@/jobs/drawings/drawing-source';
import { filesOf, stageSheet, type SheetPictures } from '@/jobs/drawings/stage-sheet';
import { describeFailure } from '@/lib/failures';
import { pictures } from '@/platform/pictures';

export interface Staging {
  /** What can be shown so far. */
  preview?: SheetPictures;
  sheet?: Sheet;
  failure?: string;
}

/**
 * Makes the sheet while the user fills in the form. `finish` waits for it, and after a failure
 * tries again. The page is that of the first render.
 */
export function useStagedSheet(
  source: DrawingSource,
  pageNumber: number,
): Staging & { finish: () => Promise<Sheet> } {
  const store = useStore();
  const hold = useStagedFiles();
  const [staging, setStaging] = useState<Staging>({});
  const [{ controller, finish }] = useState(() => {
    const controller = new AbortController();
    let attempt: Promise<Sheet> | undefined;
    async function stage(): Promise<Sheet> {
      setStaging({});
      try {
        const sheet = await stageSheet(store, pictures, source, pageNumber, {
          signal: controller.signal,
          onPictures: (preview) => setStaging({ preview }),
        });
        hold(...filesOf(sheet));
        setStaging({ preview: sheet, sheet });
        return sheet;
      } catch (error) {
        attempt = undefined;
        setStaging({ failure: describeFailure(error) });
        throw error;
      }
    }
    return { controller, finish: () => (attempt = attempt ?? stage()) };
  });
  useEffect(() => {
    finish().catch(() => undefined);
    return () => controller.abort();
  }, [controller, finish]);
  return { ...staging, finish };
}
