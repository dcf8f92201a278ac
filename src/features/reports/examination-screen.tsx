import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { FormText } from '@/app-kit/forms/form-fields';
import { FormScreen } from '@/app-kit/forms/form-screen';
import { asFormText, useCheckedForm } from '@/app-kit/forms/use-checked-form';
import { AbsentScreen } from '@/app-kit/navigation/absent-screen';
import { useRead } from '@/app-kit/queries/use-read';
import { saveExamination } from '@/data/commands/projects/projects';
import { getProject } from '@/data/queries/projects/projects';
import { examinationInput } from '@/domain/projects/examination-input';
import type { Id, Project } from '@/domain/records';
import { EXAMINATION_KEYS, EXAMINATION_NAMES } from '@/domain/records/examination';
import { Text } from '@/ui/text';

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
      <Text variant="small" tone="textMuted">
        All optional. They go on the cover of this project’s reports from now on.
      </Text>
      {EXAMINATION_KEYS.map((key) => (
        <FormText key={key} name={key} label={EXAMINATION_NAMES[key]} />
      ))}
    </FormScreen>
  );
}
