import { useLabels } from './labels';
import type { Statuses } from './statuses';

export const useStatuses = (): Statuses => useLabels().statuses;
