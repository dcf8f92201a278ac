import { toMinute, type Instant } from '@/domain/dates';
import type { EntryInput } from '@/domain/inputs/entry-input';
import type { Entry, FullEntry } from '@/domain/records';
import { DEFAULT_STAGE } from '@/domain/statuses/stages';

import { asFormText } from '../forms/use-checked-form';

const TEXT_FIELDS = [
  'observation',
  'dispositionId',
  'reportNumber',
  'specRef',
  'followUpDate',
  'notes',
] as const;

/** A reinspection takes the method of the entry it follows up. No disposition is ever preselected. */
export function newEntryValues(now: Instant, specRef: string | null, followed?: Entry): EntryInput {
  return {
    ...asFormText({ specRef: followed?.specRef ?? specRef }, TEXT_FIELDS),
    kind: followed ? 'reinspection' : 'initial',
    method: followed?.method ?? DEFAULT_STAGE,
    performedAt: toMinute(now),
    discontinuities: [],
    repair: null,
    dimensions: [],
    photos: [],
  };
}

export function savedEntryValues(entry: FullEntry): EntryInput {
  const { kind, method, performedAt, discontinuities, repair, dimensions } = entry;
  return {
    ...asFormText(entry, TEXT_FIELDS),
    kind,
    method,
    performedAt,
    discontinuities,
    dimensions,
    repair: repair && asFormText(repair, ['number', 'welder', 'date']),
    photos: entry.photos.map((photo) => ({ ...photo, caption: photo.caption ?? '' })),
  };
}
