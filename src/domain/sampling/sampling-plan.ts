import type { Project, SamplingPlan } from '../records';
import type { GroupingKey } from '../welds/project-fields';
import { inStageOrder } from '../welds/stages';

/** Until the user says otherwise, the starting Hold status is not taken for a reject. */
const NO_PLAN: SamplingPlan = { rules: [], notRejects: [{ statusId: 'hold' }] };

export const planOf = ({ sampling }: Pick<Project, 'sampling'>): SamplingPlan =>
  sampling ?? NO_PLAN;

/** Each once, in the order of the rules. */
export function sampledMethods({ rules }: SamplingPlan): string[] {
  const methods = rules.map(({ method }) => method);
  return inStageOrder(methods, methods);
}

/** The weld fields that the rules read. */
export function sampledFields({ rules }: SamplingPlan): GroupingKey[] {
  const named = rules.flatMap(({ only, percentField, lotBy }) => [
    only?.field,
    percentField,
    lotBy,
  ]);
  return [...new Set(named)].flatMap((key) =>
    !key || key === 'drawing' || key === 'month' ? [] : key,
  );
}
