import type { EntryInput } from '@/domain/entries/entry-input';

export const entryValues = (values: Partial<EntryInput> = {}): EntryInput => ({
  kind: 'initial',
  method: 'VT',
  reportNumber: '',
  discontinuities: [],
  repair: null,
  performedAt: '2027-01-05T10:00:00+00:00',
  observation: '',
  dispositionId: '',
  specRef: '',
  followUpDate: '',
  notes: '',
  dimensions: [],
  photos: [],
  ...values,
});
