import type { Project, Weld, WeldFacts } from '../records';
import { hasFieldValue } from './project-fields';

export type ProjectStages = Pick<Project, 'requiredStages' | 'stageRules'>;

/** What the user says this weld must have. A stage may be named more than once. */
export function requiredStagesOf(
  weld: WeldFacts & Pick<Weld, 'requiredStages'>,
  { requiredStages, stageRules }: ProjectStages,
): string[] {
  return [
    ...requiredStages,
    ...stageRules.flatMap(({ field, value, stages }) =>
      hasFieldValue(weld, field, value) ? stages : [],
    ),
    ...weld.requiredStages,
  ];
}
