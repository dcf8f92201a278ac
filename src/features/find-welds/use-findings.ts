import { useEffect, useState } from 'react';

import { showFailure } from '@/app-kit/actions/use-action';
import { useStore } from '@/app-kit/queries/store-context';
import type { Drawing, StoredPath } from '@/domain/records';
import { findWeldsInSet, type Finding } from '@/jobs/weld-finder/find-welds';
import { openWeldFinder } from '@/platform/pdf-pages';

/** By picture, which a revision or a rotation replaces. One not searched yet is missing. */
export type Findings = Partial<Record<StoredPath, Finding>>;

/** Searches the drawings in turn, ahead of the user, until the screen is left. */
export function useFindings(drawings: readonly Drawing[]): Findings {
  const { files } = useStore();
  const [findings, setFindings] = useState<Findings>({});
  useEffect(() => {
    const search = new AbortController();
    findWeldsInSet(files, openWeldFinder, drawings, {
      signal: search.signal,
      onFound: ({ imagePath }, finding) =>
        setFindings((earlier) => ({ ...earlier, [imagePath]: finding })),
    }).catch((error: unknown) => (search.signal.aborted ? undefined : showFailure(error)));
    return () => search.abort();
  }, [files, drawings]);
  return findings;
}

/** Pieces share one picture, and a revision or a rotation replaces it. */
export const sheetKey = ({ id, imagePath }: Drawing): string => `${id} ${imagePath}`;

export const hasDots = (finding: Finding): boolean =>
  'welds' in finding && finding.welds.length > 0;
