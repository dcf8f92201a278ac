import { useEffect, useState } from 'react';

import { showFailure } from '@/app-kit/actions/use-action';
import { useStore } from '@/app-kit/queries/store-context';
import type { Drawing, Id } from '@/domain/records';
import { findWeldsInSet, type Finding } from '@/jobs/weld-finder/find-welds';
import { openWeldFinder } from '@/platform/pdf-pages';

/** By drawing id. A drawing that has not been searched yet is missing. */
export type Findings = Partial<Record<Id, Finding>>;

/** Searches the drawings in turn, ahead of the user, until the screen is left. */
export function useFindings(drawings: readonly Drawing[]): Findings {
  const { files } = useStore();
  const [findings, setFindings] = useState<Findings>({});
  useEffect(() => {
    const search = new AbortController();
    findWeldsInSet(files, openWeldFinder, drawings, {
      signal: search.signal,
      onFound: ({ id }, finding) => setFindings((earlier) => ({ ...earlier, [id]: finding })),
    }).catch((error: unknown) => (search.signal.aborted ? undefined : showFailure(error)));
    return () => search.abort();
  }, [files, drawings]);
  return findings;
}

export const hasDots = (finding: Finding): boolean =>
  'welds' in finding && finding.welds.length > 0;
