import { useWatch } from 'react-hook-form';

import { useLabels } from '@/app-kit/labels/labels';
import type { RequestDetail } from '@/data/queries/requests/request-detail';
import type { ResultsBasis } from '@/domain/requests/result-closing';
import type { ResultsInput } from '@/domain/requests/results-input';

export function useResultsBasis({ method, rules }: RequestDetail): ResultsBasis {
  const { dispositions } = useLabels();
  const performedAt = useWatch<ResultsInput, 'performedAt'>({ name: 'performedAt' });
  return { method, rules, dispositions, performedAt };
}
