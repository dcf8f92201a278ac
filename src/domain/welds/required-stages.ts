import type { Project, StageRule, Weld, WeldFacts } from '../records';
import { weldersOf } from './weld-facts';
import { weldIdKey } from './weld-ids';
import { isOfKind } from '../records/weld-fields';

export type ProjectStages = Pick<Project, 'requiredStages' | 'stageRules'>;

/** A field may hold several values: two welders, two heats, or `GTAW, SMAW`. */
export function fieldValues(weld: WeldFacts, field: StageRule['field']): string[] {
  if (field === 'welders') return weldersOf(weld, []);
  if (isOfKind(field, 'list')) return weld[field];
  const text = weld[field];
  if (!text) return [];
  return isOfKind(field, 'joinedText')
    ? [...new Set([text, ...text.split(/\s*[,+/&]\s*/)])]
    : [text];
}

const appliesTo = (weld: WeldFacts, { field, value }: StageRule): boolean =>
  fieldValues(weld, field).some((own) => weldIdKey(own) === weldIdKey(value));

/** What the user says this weld must have. A stage may be named more than once. */
export function requiredStagesOf(
  weld: WeldFacts & Pick<Weld, 'requiredStages'>,
  { requiredStages, stageRules }: ProjectStages,
): string[] {
  return [
    ...requiredStages,
    ...stageRules.flatMap((rule) => (appliesTo(weld, rule) ? rule.stages : [])),
    ...weld.requiredStages,
  ];
}
