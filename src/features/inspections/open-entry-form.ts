import { router } from 'expo-router';

import type { Id } from '@/domain/records';

/** A new entry on the weld, following up its latest or the given one; or an entry to correct. */
export function openEntryForm(weldId: Id, params?: { followsId: Id } | { entryId: Id }): void {
  router.navigate({ pathname: `/welds/${weldId}/entry`, params });
}
