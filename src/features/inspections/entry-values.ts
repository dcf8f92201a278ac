import { toMinute, type Instant } from '@/domain/dates';
import type { EntryInput } from '@/domain/inputs/entry-input';
import type { Entry, FullEntry, Weld } from '@/domain/records';
import { latestEntry } from '@/domain/status';

import { asFormText } from '../forms/use-checked-form';

const TEXT_FIELDS = ['observation', 'dispositionId', 'specRef', 'followUpDate', 'notes'] as const;

/** No disposition is ever preselected. */
export function newEntryValues(weld: Weld, earlier: readonly Entry[], now: Instant): EntryInput {
  return {
    ...asFormText({ specRef: latestEntry(earlier)?.specRef ?? weld.specRef }, TEXT_FIELDS),
    kind: earlier.length > 0 ? 'reinspection' : 'initial',
    performedAt: toMinute(now),
    dimensions: [],
    photos: [],
  };
}

export function savedEntryValues(entry: FullEntry): EntryInput {
  return {
    ...asFormText(entry, TEXT_FIELDS),
    kind: entry.kind,
    performedAt: entry.performedAt,
    dimensions: entry.dimensions,
    photos: entry.photos.map((photo) => ({ ...photo, caption: photo.caption ?? '' })),
  };
}
