import { requireRoomFor, type Addition } from '@/data/queries/subscription/free-limits';

import { useAction } from './use-action';
import { useStore } from '../queries/store-context';

/** Checks the free limit before a form opens, and shows the Paywall first if it is reached. */
export function useWithinLimit(): (addition: Addition, proceed: () => unknown) => void {
  const store = useStore();
  return useAction(async (addition: Addition, proceed: () => unknown) => {
    await store.read((db) => requireRoomFor(db, addition));
    await proceed();
  });
}
