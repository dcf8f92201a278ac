import { toMinute, type Instant } from '@/lib/dates';

import type { EntryInput } from './entry-input';
import { usualKind } from './history';
import type { Entry, FullEntry } from '../records';
import { latestEntry } from '../statuses/entry-order';
import { isSameStage } from '../welds/stages';

/** A reinspection copies the reference of its stage's last entry. No disposition is preselected. */
export function newEntryValues(
  now: Instant,
  stage: string,
  specRef: string | null,
  earlier: readonly Entry[] = [],
): EntryInput {
  const last = latestEntry(earlier.filter(({ method }) => isSameStage(method, stage)));
  return {
    kind: usualKind(stage, earlier),
    method: stage,
    performedAt: toMinute(now),
    specRef: last?.specRef ?? specRef ?? '',
    dispositionId: '',
    observation: '',
    reportNumber: '',
    followUpDate: '',
    notes: '',
    repair: null,
    closesIds: [],
    discontinuities: [],
    dimensions: [],
    photos: [],
    attachments: [],
  };
}

export const newNoteValues = (now: Instant): EntryInput => ({
  ...newEntryValues(now, '', null),
  kind: 'note',
});

export function savedEntryValues(entry: FullEntry): EntryInput {
  const { kind, method, performedAt, discontinuities, repair, dimensions } = entry;
  return {
    ...{ kind, method, performedAt, discontinuities, dimensions },
    ...(entry.technicianName && {
      technicianName: entry.technicianName,
      technicianCert: entry.technicianCert ?? '',
    }),
    specRef: entry.specRef ?? '',
    dispositionId: entry.dispositionId ?? '',
    observation: entry.observation ?? '',
    reportNumber: entry.reportNumber ?? '',
    followUpDate: entry.followUpDate ?? '',
    notes: entry.notes ?? '',
    repair: repair && { ...repair, welder: repair.welder ?? '', date: repair.date ?? '' },
    closesIds: entry.closes.map(({ id }) => id),
    photos: entry.photos.map((photo) => ({ ...photo, caption: photo.caption ?? '' })),
  };
}
