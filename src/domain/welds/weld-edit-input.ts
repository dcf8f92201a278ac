// One edit of one weld or many: it sets what it names, and leaves each weld the rest.
import { z } from 'zod';

import { storedOwnValues } from './own-values';
import type { Weld, WeldFacts } from '../records';
import { stageList } from './required-stages-input';
import { includesStage, inStageOrder } from './stages';
import { changedFacts, weldFactsInput, type WeldFactsInput } from './weld-facts-input';
import type { OwnFields } from '../records/own-fields';

export const weldsFormInput = weldFactsInput.extend({
  requiredStages: stageList,
  /** Stages that only some of the welds require, which the edit leaves alone. */
  keptStages: stageList,
});

export type WeldsFormInput = z.input<typeof weldsFormInput>;

export const weldEditInput = weldsFormInput.partial();

export type WeldEditInput = z.input<typeof weldEditInput>;

export type WeldEdit = z.output<typeof weldEditInput>;

export type EditedFields = Partial<WeldFacts & Pick<Weld, 'requiredStages'>>;

export function editedFields(
  weld: Weld,
  { keptStages = [], ...edit }: WeldEdit,
  ownFields: OwnFields,
): EditedFields {
  const fields = { ...edit, ownValues: storedOwnValues(ownFields, weld.ownValues, edit.ownValues) };
  if (!fields.requiredStages) return fields;
  const kept = weld.requiredStages.filter((stage) => includesStage(keptStages, stage));
  const stages = [...kept, ...fields.requiredStages];
  return { ...fields, requiredStages: inStageOrder(stages, stages) };
}

export function commonStages(
  welds: readonly Weld[],
): Pick<WeldsFormInput, 'requiredStages' | 'keptStages'> {
  const stages = inStageOrder([...new Set(welds.flatMap((weld) => weld.requiredStages))], []);
  const requiredStages = stages.filter((stage) =>
    welds.every((weld) => includesStage(weld.requiredStages, stage)),
  );
  return { requiredStages, keptStages: stages.filter((stage) => !requiredStages.includes(stage)) };
}

type FormValues = WeldFactsInput & WeldEditInput;

/** What the user changed in a form. */
export function editBetween(before: FormValues, after: FormValues): WeldEditInput {
  const stagesOf = ({ requiredStages, keptStages }: FormValues): WeldEditInput => ({
    requiredStages,
    keptStages,
  });
  const isSame = JSON.stringify(stagesOf(before)) === JSON.stringify(stagesOf(after));
  return { ...changedFacts(before, after), ...(!isSame && stagesOf(after)) };
}
