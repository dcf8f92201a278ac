import { useEffect } from 'react';

import { useStore } from '@/app-kit/queries/store-context';
import type { MapWeld } from '@/domain/map/map-weld';
import { snapped } from '@/domain/proposals/dots-and-pins';
import type { Sheet, StoredPath } from '@/domain/records';
import type { FoundWeld } from '@/domain/weld-finder/found-weld';
import { findWelds } from '@/jobs/weld-finder/find-welds';
import { openWeldFinder } from '@/platform/pdf-pages';

import type { MapTools } from './modes/mode';

/** A stored file never changes. Kept outside React, so that the search's end draws nothing. */
const dotsByPicture = new Map<StoredPath, FoundWeld[]>();

/** The sheet is searched the first time that `isPinning` holds, and no tap waits for that. */
export function useSnapping(
  { imagePath }: Sheet,
  welds: MapWeld[],
  isPinning: boolean,
): MapTools['snap'] {
  const { files } = useStore();
  useEffect(() => {
    if (!isPinning || dotsByPicture.has(imagePath)) return;
    const search = new AbortController();
    // The picture, since no number is needed and a heavy page can take seconds to draw.
    findWelds(files, openWeldFinder, { imagePath, pdfPath: null }, { signal: search.signal }).then(
      (dots) => dotsByPicture.set(imagePath, dots),
      // Nobody asked for this search. If it fails, pins go where they are tapped.
      () => undefined,
    );
    return () => search.abort();
  }, [files, imagePath, isPinning]);
  return ({ place, sheet }, put) => {
    if (place) put(snapped(place, sheet, dotsByPicture.get(imagePath) ?? [], welds));
  };
}
