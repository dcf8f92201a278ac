import { router } from 'expo-router';

import type { Id } from '@/domain/records';

export type EntryFormParams = {
  /** The entry to correct. */
  entryId?: Id;
  /** For this entry alone, in place of the stage in hand. */
  stage?: string;
  /** Chosen on the weld's card. */
  dispositionId?: Id;
};

export function openEntryForm(weldId: Id, params?: EntryFormParams): void {
  router.navigate({ pathname: `/welds/${weldId}/entry`, params });
}

export function openNoteForm(weldId: Id, params?: { entryId: Id }): void {
  router.navigate({ pathname: `/welds/${weldId}/note`, params });
}
