import { useLocalSearchParams } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useController, useFieldArray } from 'react-hook-form';

import { FormScreen } from '@/app-kit/forms/form-screen';
import { useCheckedForm } from '@/app-kit/forms/use-checked-form';
import { useStatuses } from '@/app-kit/labels/use-statuses';
import { AbsentScreen } from '@/app-kit/navigation/absent-screen';
import { useRead } from '@/app-kit/queries/use-read';
import { saveSamplingPlan } from '@/data/commands/sampling/sampling-plan';
import { getProject } from '@/data/queries/projects/projects';
import type { Id, Project } from '@/domain/records';
import {
  BLANK_RULE,
  planAsInput,
  samplingInput,
  type SamplingInput,
} from '@/domain/sampling/sampling-input';
import { planOf } from '@/domain/sampling/sampling-plan';
import { Button } from '@/ui/button';
import { Fold } from '@/ui/fold';

import { SamplingRuleFields } from './sampling-rule-fields';
import { StatusChips } from '../reports/status-chips';

export function SamplingRulesScreen(): ReactElement {
  const { projectId } = useLocalSearchParams<{ projectId: Id }>();
  const project = useRead(getProject, projectId);
  if (!project) return <AbsentScreen noun="project" record={project} />;
  return <SamplingRulesForm project={project} />;
}

function SamplingRulesForm({ project }: { project: Project }): ReactElement {
  const saved = planAsInput(planOf(project));
  const form = useCheckedForm(
    samplingInput,
    saved.rules.length > 0 ? saved : { ...saved, rules: [BLANK_RULE] },
  );
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'rules' });
  return (
    <FormScreen
      title="Sampling rules"
      subtitle={project.name}
      form={form}
      onSave={(values, store) => saveSamplingPlan(store, project.id, values)}
    >
      {fields.map(({ id }, index) => (
        <SamplingRuleFields key={id} {...{ project, index }} onRemove={() => remove(index)} />
      ))}
      <Button
        icon={Plus}
        label="Add a rule"
        onPress={() => append(BLANK_RULE, { shouldFocus: false })}
      />
      <RejectStatuses />
    </FormScreen>
  );
}

function RejectStatuses(): ReactElement {
  const { field } = useController<SamplingInput, 'notRejectIds'>({ name: 'notRejectIds' });
  const open = useStatuses().all.filter(({ isOpenItem }) => isOpenItem);
  const rejects = open.filter(({ id }) => !field.value.includes(id));
  return (
    <Fold
      title="What counts as a reject"
      summary={rejects.map(({ name }) => name).join(', ') || 'Nothing'}
    >
      <StatusChips
        label="Results that count against the welder"
        lines={open}
        chosen={rejects.map(({ id }) => id)}
        onChange={(chosen) =>
          field.onChange(open.flatMap(({ id }) => (chosen.includes(id) ? [] : id)))
        }
      />
    </Fold>
  );
}
