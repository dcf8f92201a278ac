import { useLocalSearchParams } from 'expo-router';

import { useDraftInput } from '@/app-kit/drafts/use-draft';
import { createResultScreen, type ScreenInput } from '@/app-kit/navigation/screen-result';
import { useStore } from '@/app-kit/queries/store-context';
import { keepResumedUndo, type Done } from '@/app-kit/undo/undoable';
import type { Id } from '@/domain/records';

export type { Done };

/** The forms that act on many welds at once. */
export const bulkScreen = createResultScreen<readonly Id[], Done>();

/** The selected weld IDs, from the caller or, after a restart, from the form's draft. */
export function useBulkInput(): ScreenInput<readonly Id[], Done> | null {
  const weldIds = useDraftInput<Id[]>();
  const store = useStore();
  const { projectId } = useLocalSearchParams<{ projectId: Id }>();
  function finish(done: Done | null): void {
    if (done) keepResumedUndo(store, projectId, done);
  }
  return bulkScreen.useInput() ?? (weldIds ? { input: weldIds, finish } : null);
}
