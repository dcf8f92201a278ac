import { useLocalSearchParams } from 'expo-router';

import type { Id } from '@/domain/records';

import { useHandedBefore } from '../drafts/use-draft';
import { createErrand, type Call } from '../shell/errand';
import { useStore } from '../store/store-context';
import { keepResumedUndo, type Done } from './undoable';

export type { Done };

/** The forms that act on many welds at once. */
export const bulkWork = createErrand<readonly Id[], Done>();

/** After a restart the draft still knows the welds. */
export function useBulkCall(): Call<readonly Id[], Done> | null {
  const weldIds = useHandedBefore<Id[]>();
  const store = useStore();
  const { projectId } = useLocalSearchParams<{ projectId: Id }>();
  function finish(done: Done | null): void {
    if (done) keepResumedUndo(store, projectId, done);
  }
  return bulkWork.useCall() ?? (weldIds ? { input: weldIds, finish } : null);
}
