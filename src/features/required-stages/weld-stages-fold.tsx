import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { useLabels } from '@/app-kit/labels/labels';
import { useRead } from '@/app-kit/queries/use-read';
import { getProject } from '@/data/queries/projects/projects';
import type { Id } from '@/domain/records';
import { requiredStagesOf } from '@/domain/welds/required-stages';
import { inStageOrder } from '@/domain/welds/stages';
import type { WeldsFormInput } from '@/domain/welds/weld-edit-input';
import { NO_FACTS } from '@/domain/welds/weld-facts';
import { weldFactsInput } from '@/domain/welds/weld-facts-input';
import { Fold } from '@/ui/fold';

import { StageChips } from './stage-chips';

/** In the form of one weld or of several: what they must have, and the user's additions to it. */
export function WeldStagesFold({
  projectId,
  label,
}: {
  projectId: Id;
  label: string;
}): ReactElement {
  const project = useRead(getProject, projectId);
  const listed = useLabels().pickLists.method;
  const { setValue } = useFormContext<WeldsFormInput>();
  const values = useWatch<WeldsFormInput>();
  const { requiredStages = [], keptStages } = values;

  const facts = weldFactsInput.safeParse(values).data ?? NO_FACTS;
  const byProject = project ? requiredStagesOf({ ...facts, requiredStages: [] }, project) : [];
  const inherited = inStageOrder(byProject, listed);
  const all = [
    ...inStageOrder([...inherited, ...requiredStages], listed),
    ...(keptStages ?? []).map((stage) => `${stage} (some)`),
  ];
  return (
    <Fold title="Required stages" summary={all.join(', ') || 'None'}>
      <StageChips
        name="requiredStages"
        projectId={projectId}
        label={label}
        hint={
          inherited.length > 0
            ? `The project requires ${inherited.join(', ')}. Change that under Project options.`
            : undefined
        }
        inherited={inherited}
        mixed={
          keptStages && {
            stages: keptStages,
            onChange: (stages) => setValue('keptStages', stages, { shouldDirty: true }),
          }
        }
      />
    </Fold>
  );
}
