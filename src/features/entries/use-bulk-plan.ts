import { useDeferredValue } from 'react';
import { useWatch } from 'react-hook-form';

import { useReadOnce } from '@/app-kit/queries/use-read';
import { getWeldsAndRules, type WeldsAndRules } from '@/data/queries/statuses/welds-and-rules';
import { planBulkEntry, type BulkPlan } from '@/domain/entries/bulk-entry';
import type { EntryInput } from '@/domain/entries/entry-input';
import type { Id } from '@/domain/records';

import { useDraftEntry, type FormEntry } from './use-draft-entry';

type Planned = BulkPlan<WeldsAndRules['welds'][number]> &
  Pick<WeldsAndRules, 'rules'> & { draft: FormEntry };

/** Null until the histories are read, so that the form opens without waiting for a thousand of them. */
export function useBulkPlan(projectId: Id, weldIds: readonly Id[]): Planned | null {
  const read = useReadOnce(getWeldsAndRules, projectId, weldIds);
  // Deferred, so that the tapped choice renders before the plan is recomputed.
  const draft = useDeferredValue(useDraftEntry());
  const agreedIds = useWatch<EntryInput, 'closesIds'>({ name: 'closesIds' });
  return read
    ? { ...planBulkEntry(draft, read.welds, read.rules, agreedIds), rules: read.rules, draft }
    : null;
}
