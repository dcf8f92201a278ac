import { z } from 'zod';

import { isGroupingKey, type GroupingKey } from './project-fields';
import { inStageOrder } from './stages';
import { requiredText } from '../forms/fields';

export const groupingKeyInput = z.custom<GroupingKey>(isGroupingKey, 'Choose a field.');

/** Each stage once. */
export const stageList = z
  .array(requiredText('Name the stage.'))
  .transform((stages) => inStageOrder(stages, stages));

export const projectStagesInput = z.object({
  requiredStages: stageList,
  stageRules: z.array(
    z.object({
      field: groupingKeyInput,
      value: requiredText('Choose or enter a value.'),
      stages: stageList.refine(
        (stages) => stages.length > 0,
        'Choose a stage, or remove the rule.',
      ),
    }),
  ),
});

export type ProjectStagesInput = z.input<typeof projectStagesInput>;
