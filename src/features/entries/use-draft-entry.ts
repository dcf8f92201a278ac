import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import { useLabels } from '@/app-kit/labels/labels';
import { useStore } from '@/app-kit/queries/store-context';
import type { EntryInput } from '@/domain/entries/entry-input';
import type { Disposition, Entry } from '@/domain/records';
import type { DraftEntry } from '@/domain/statuses/forecast';

const DECIDING = ['dispositionId', 'performedAt', 'method'] as const;

export type FormEntry = DraftEntry & Pick<Entry, 'dispositionName'>;

/** An entry being corrected keeps the link that its disposition had when it was saved. */
export function draftEntryOf(
  { dispositionId, performedAt, method }: Pick<EntryInput, (typeof DECIDING)[number]>,
  dispositions: readonly Disposition[],
  entry?: Entry,
): FormEntry {
  const chosen = dispositions.find(({ id }) => id === dispositionId);
  const { dispositionName, statusId } =
    entry?.dispositionId === dispositionId
      ? entry
      : { dispositionName: chosen?.name ?? null, statusId: chosen?.statusId ?? null };
  return { id: entry?.id, performedAt, method, dispositionName, statusId, closes: [] };
}

/** The enclosing form's values that decide a status, without its closing ticks. */
export function useDraftEntry(entry?: Entry): FormEntry {
  const { dispositions } = useLabels();
  const [createdAt] = useState(useStore().now);
  const [dispositionId, performedAt, method] = useWatch<EntryInput, typeof DECIDING>({
    name: DECIDING,
  });
  return {
    ...draftEntryOf({ dispositionId, performedAt, method }, dispositions, entry),
    createdAt,
  };
}
