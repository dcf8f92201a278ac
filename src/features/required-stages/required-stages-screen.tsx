import { useLocalSearchParams } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';

import { useAction } from '@/app-kit/actions/use-action';
import { FormScreen } from '@/app-kit/forms/form-screen';
import { useCheckedForm } from '@/app-kit/forms/use-checked-form';
import { confirmStatusChanges } from '@/app-kit/labels/confirm-status-changes';
import { AbsentScreen } from '@/app-kit/navigation/absent-screen';
import { useRead } from '@/app-kit/queries/use-read';
import { saveProjectStages } from '@/data/commands/statuses/required-stages';
import { getProject } from '@/data/queries/projects/projects';
import { previewProjectStages } from '@/data/queries/statuses/status-previews';
import type { Store } from '@/data/store';
import type { Id, Project } from '@/domain/records';
import { fieldLabel, groupingFieldsOf } from '@/domain/welds/project-fields';
import { projectStagesInput, type ProjectStagesInput } from '@/domain/welds/required-stages-input';
import { SaveCancelled } from '@/lib/failures';
import { ask } from '@/ui/ask';
import { Button } from '@/ui/button';
import { Text } from '@/ui/text';

import { StageChips } from './stage-chips';
import { StageRuleFields } from './stage-rule-fields';

export function RequiredStagesScreen(): ReactElement {
  const { projectId } = useLocalSearchParams<{ projectId: Id }>();
  const project = useRead(getProject, projectId);
  if (!project) return <AbsentScreen noun="project" record={project} />;
  return <RequiredStagesForm project={project} />;
}

function RequiredStagesForm({ project }: { project: Project }): ReactElement {
  const { id: projectId, requiredStages, stageRules } = project;
  const form = useCheckedForm(projectStagesInput, { requiredStages, stageRules });
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'stageRules' });

  const addRule = useAction(async () => {
    // The usual one first.
    const keys = new Set(['weldType' as const, ...groupingFieldsOf(project).map(({ key }) => key)]);
    const answers = [...keys].map((value) => ({ value, label: fieldLabel(project, value) }));
    const field = await ask({ title: 'Choose the welds by', answers });
    if (field) append({ field, value: '', stages: [] }, { shouldFocus: false });
  });

  async function save(values: ProjectStagesInput, store: Store): Promise<void> {
    const previews = await store.read((db) => previewProjectStages(db, projectId, values));
    if (!(await confirmStatusChanges(previews))) throw new SaveCancelled();
    await saveProjectStages(store, projectId, values);
  }

  return (
    <FormScreen title="Required stages" subtitle={project.name} form={form} onSave={save}>
      <StageChips
        name="requiredStages"
        projectId={projectId}
        label="Required of every weld"
        hint="A weld awaits each required stage until it has a result. You can require none."
      />
      {fields.map(({ id, field }, index) => (
        <StageRuleFields
          key={id}
          {...{ projectId, index, field }}
          label={fieldLabel(project, field)}
          onRemove={() => remove(index)}
        />
      ))}
      <Button icon={Plus} label="Add a rule" onPress={addRule} />
      <Text variant="small" tone="textMuted">
        A rule requires more of the welds that have one value, such as a weld type or a welder. To
        pick welds yourself, select them in the list or on a map, then use Edit selected.
      </Text>
    </FormScreen>
  );
}
