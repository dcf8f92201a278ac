import { router } from 'expo-router';

import type { Id } from '@/domain/records';

/** A new entry on the weld, or the given one to correct. */
export function openEntryForm(weldId: Id, entryId?: Id): void {
  router.navigate(`/welds/${weldId}/entry${entryId ? `?entryId=${entryId}` : ''}`);
}
