import { useNavigation } from 'expo-router';

import { useReadOnce } from '@/app-kit/queries/use-read';
import { firstExistingWeld } from '@/data/queries/welds/welds';
import type { Id } from '@/domain/records';
import { toast } from '@/ui/toast';

import { announceNextWeld, useWeldsAfter } from './inspection-queue';

/** Enough to step over welds that are deleted or cut out. */
const LOOKED_AHEAD = 25;

/**
 * Returns a function that moves the form, and Weld detail behind it, to the next weld. Null after
 * the last.
 */
export function useNextWeld(weldId: Id): (() => void) | null {
  const navigation = useNavigation();
  const next = useReadOnce(firstExistingWeld, useWeldsAfter(weldId).slice(0, LOOKED_AHEAD));
  if (!next) return null;
  return () => {
    for (const { key, params } of navigation.getState()?.routes.slice(-2) ?? []) {
      if ((params as { weldId?: Id } | undefined)?.weldId !== weldId) continue;
      navigation.dispatch({
        type: 'SET_PARAMS',
        payload: { params: { weldId: next.id, dispositionId: undefined } },
        source: key,
      });
    }
    announceNextWeld(weldId, next.id);
    toast(`Saved. Now weld ${next.code}.`);
  };
}
