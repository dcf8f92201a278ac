import { requireRoomFor, type Addition } from '@/data/free-limits';

import { useStore } from '../store/store-context';
import { useAction } from '../store/use-action';

/** Checks the free limit before a form opens. The Paywall comes between where it is reached. */
export function useWithinLimit(): (addition: Addition, proceed: () => unknown) => void {
  const store = useStore();
  return useAction(async (addition: Addition, proceed: () => unknown) => {
    await store.read((db) => requireRoomFor(db, addition));
    await proceed();
  });
}
