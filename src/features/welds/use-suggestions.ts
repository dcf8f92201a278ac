import { useLabels } from '@/app-kit/labels/labels';
import { useReadOnce } from '@/app-kit/queries/use-read';
import { listRecentFacts } from '@/data/queries/welds/recent-values';
import type { Id, WeldFacts } from '@/domain/records';
import { isOwnKey } from '@/domain/records/own-fields';
import { WELD_FIELDS } from '@/domain/records/weld-fields';
import type { FieldKey } from '@/domain/welds/project-fields';

const RECENT_OFFERED = 6;

export type Suggest = (fact: FieldKey) => string[];

/**
 * Undefined until read. A form waits for it, or its text boxes would become chips under the finger.
 */
export const useRecentFacts = (projectId: Id): WeldFacts[] | undefined =>
  useReadOnce(listRecentFacts, projectId);

/** For each fact: what the project's newest welds have, then its pick-list. */
export function useSuggestions(projectId: Id): Suggest {
  const { pickLists } = useLabels();
  const recent = useRecentFacts(projectId) ?? [];
  return (fact) => {
    const used = recent.flatMap((weld) => {
      if (isOwnKey(fact)) return weld.ownValues[fact] ?? [];
      return fact === 'welders' ? weld.welders.map(({ id }) => id) : (weld[fact] ?? []);
    });
    const pickList = isOwnKey(fact) ? null : WELD_FIELDS[fact].form.pickList;
    const listed = pickList ? pickLists[pickList] : [];
    return [...[...new Set(used)].slice(0, RECENT_OFFERED), ...listed];
  };
}
