import type { Undo } from '@/data/store';
import type { Id } from '@/domain/records';

import { useHandedBefore } from '../drafts/use-draft';
import { createErrand, type Call } from '../shell/errand';

export interface Done {
  message: string;
  undo: Undo;
}

/** The forms that act on many welds at once. */
export const bulkWork = createErrand<readonly Id[], Done>();

/** After a restart the draft still knows the welds, though no screen waits to offer Undo. */
export function useBulkCall(): Call<readonly Id[], Done> | null {
  const weldIds = useHandedBefore<Id[]>();
  return bulkWork.useCall() ?? (weldIds ? { input: weldIds, finish: () => undefined } : null);
}
