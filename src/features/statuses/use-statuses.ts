import { useLabels } from '../store/labels';
import type { Statuses } from './statuses';

export type { Statuses };

export const useStatuses = (): Statuses => useLabels().statuses;
