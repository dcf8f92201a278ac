import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { saveExamination } from '@/data/commands/projects';
import { getProject } from '@/data/queries/projects';
import { EXAMINATION_KEYS, EXAMINATION_NAMES } from '@/domain/examination';
import { examinationInput } from '@/domain/inputs/examination-input';
import type { Id, Project } from '@/domain/records';
import { Text } from '@/ui/text';

import { FormText } from '../forms/form-fields';
import { FormScreen } from '../forms/form-screen';
import { asFormText, useCheckedForm } from '../forms/use-checked-form';
import { AbsentScreen } from '../shell/absent-screen';
import { useRead } from '../store/use-read';

export function ExaminationScreen(): ReactElement {
  const project = useRead(getProject, useLocalSearchParams<{ projectId: Id }>().projectId);
  return project ? (
    <ExaminationForm project={project} />
  ) : (
    <AbsentScreen noun="project" record={project} />
  );
}

function ExaminationForm({ project }: { project: Project }): ReactElement {
  const form = useCheckedForm(examinationInput, asFormText(project.examination, EXAMINATION_KEYS));
  return (
    <FormScreen
      title="Examination details"
      form={form}
      onSave={(values, store) => saveExamination(store, project.id, values)}
    >
      <Text variant="small" tone="inkSoft">
        All optional. They go on the cover of this project’s reports from now on.
      </Text>
      {EXAMINATION_KEYS.map((key) => (
        <FormText key={key} name={key} label={EXAMINATION_NAMES[key]} />
      ))}
    </FormScreen>
  );
}
