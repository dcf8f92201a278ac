import { z } from 'zod';

import type { StageRule } from '../records';
import { inStageOrder } from './stages';
import { WELD_FACT_KEYS } from './weld-facts';
import { requiredText } from '../forms/fields';
import { WELD_FIELDS } from '../records/weld-fields';

/** The usual one first. */
export const RULE_FIELDS = [...new Set(['weldType' as const, ...WELD_FACT_KEYS])].filter(
  (key): key is StageRule['field'] => WELD_FIELDS[key].isInStageRules,
);

/** Each stage once. */
export const stageList = z
  .array(requiredText('Name the stage.'))
  .transform((stages) => inStageOrder(stages, stages));

export const projectStagesInput = z.object({
  requiredStages: stageList,
  stageRules: z.array(
    z.object({
      field: z.enum(RULE_FIELDS, 'Choose a field.'),
      value: requiredText('Choose or enter a value.'),
      stages: stageList.refine(
        (stages) => stages.length > 0,
        'Choose a stage, or remove the rule.',
      ),
    }),
  ),
});

export type ProjectStagesInput = z.input<typeof projectStagesInput>;
