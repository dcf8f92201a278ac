import type { RequestInput } from '@/domain/requests/request-input';
import { noResult, type ResultInput, type ResultsInput } from '@/domain/requests/results-input';

export const requestValues = (
  weldIds: string[],
  values: Partial<RequestInput> = {},
): RequestInput => ({
  method: 'RT',
  weldIds,
  addressee: '',
  neededBy: '',
  instructions: '',
  ...values,
});

/** `results` are by the weld's row ID. */
export const resultsValues = (
  results: Record<string, Partial<ResultInput>>,
  values: Partial<ResultsInput> = {},
): ResultsInput => ({
  reportNumber: 'RT-014',
  performedAt: '2027-01-05T10:00:00+00:00',
  technicianName: 'Mei Reyes',
  technicianCert: 'RT Level II',
  attachments: [],
  results: Object.fromEntries(
    Object.entries(results).map(([id, result]) => [id, { ...noResult(), ...result }]),
  ),
  ...values,
});
