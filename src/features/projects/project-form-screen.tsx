import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { FormChoices, FormDate, FormText } from '@/app-kit/forms/form-fields';
import { FormScreen } from '@/app-kit/forms/form-screen';
import { asFormText, useCheckedForm } from '@/app-kit/forms/use-checked-form';
import { AbsentScreen } from '@/app-kit/navigation/absent-screen';
import { useStore } from '@/app-kit/queries/store-context';
import { useRead } from '@/app-kit/queries/use-read';
import { createProject, updateProject } from '@/data/commands/projects/projects';
import { listInspectors } from '@/data/queries/projects/inspectors';
import { getProject } from '@/data/queries/projects/projects';
import { isOnSeveralDevices } from '@/data/queries/reports/prefixes';
import { projectInput } from '@/domain/projects/project-input';
import type { Id, Inspector, Project } from '@/domain/records';
import { EXAMINATION_KEYS } from '@/domain/records/examination';
import { Notice } from '@/ui/notice';

import { confirmDeleteProject } from './confirm-delete-project';
import { ExaminationFields } from './examination-fields';
import { InspectorPicker } from './inspector-picker';

const ID_SCOPES = [
  { value: 'project', label: 'Unique in the project' },
  { value: 'drawing', label: 'Unique per drawing', detail: 'Numbers restart on each sheet' },
];

export function NewProjectScreen(): ReactElement {
  const { like: likeId = '' } = useLocalSearchParams<{ like?: string }>();
  const like = useRead(getProject, likeId);
  const inspectors = useRead(listInspectors);
  if (like === undefined || !inspectors) return <AbsentScreen noun="project" />;
  return <ProjectForm like={like} inspectors={inspectors} />;
}

export function EditProjectScreen(): ReactElement {
  const { projectId } = useLocalSearchParams<{ projectId: string }>();
  const project = useRead(getProject, projectId);
  const inspectors = useRead(listInspectors);
  const hasPrefix = useRead(isOnSeveralDevices, projectId);
  if (!project || !inspectors || hasPrefix === undefined)
    return <AbsentScreen noun="project" record={project} />;
  return <ProjectForm {...{ project, inspectors, hasPrefix }} />;
}

function ProjectForm({
  project,
  like,
  inspectors,
  hasPrefix,
}: {
  project?: Project;
  /** The project that a new one is set up like. */
  like?: Project | null;
  inspectors: Inspector[];
  hasPrefix?: boolean;
}): ReactElement {
  const store = useStore();
  const { show } = useLocalSearchParams<{ show?: 'examination' }>();
  const offered = inspectors.filter(
    ({ id, isArchived, isFromFile }) => !(isArchived || isFromFile) || id === project?.inspectorId,
  );
  const onlyInspector = offered.length === 1 ? offered[0] : undefined;
  const likeInspector = offered.find(({ id }) => id === like?.inspectorId);
  const settings = project ?? like;
  const form = useCheckedForm(projectInput, {
    ...asFormText(project, ['name', 'site', 'jobNumber', 'startDate', 'scopeNotes']),
    client: settings?.client ?? '',
    permitNumber: project?.permitNumber ?? '',
    examination: asFormText(settings?.examination, EXAMINATION_KEYS),
    inspectorId: project?.inspectorId ?? (likeInspector ?? onlyInspector)?.id ?? '',
    newInspector: null,
    numberPrefix: project?.numberPrefix ?? '',
    weldIdScope: settings?.weldIdScope ?? 'project',
  });

  function openNew(id: Id | void): void {
    // Back should lead to the list, and not to the project that was copied.
    if (like) router.dismissTo('/');
    router[like ? 'push' : 'replace'](`/projects/${id}`);
  }

  return (
    <FormScreen
      title={project ? 'Edit project' : 'New project'}
      form={form}
      onSave={async (values, store) =>
        project ? updateProject(store, project.id, values) : createProject(store, values, like?.id)
      }
      onSaved={project ? undefined : openNew}
      removal={
        project && {
          label: 'Delete project',
          remove: () => confirmDeleteProject(store, project),
          onRemoved: () => router.dismissTo('/'),
        }
      }
    >
      <Notice
        message={
          like &&
          `Set up like ${like.name}, with its fields, stages, sampling rules and welders. No drawing, weld or report is copied.`
        }
      />
      <FormText name="name" label="Project name" autoFocus={!project} autoCapitalize="words" />
      {!project?.isSample && !project?.asksInspector && <InspectorPicker inspectors={offered} />}
      {hasPrefix && !project?.asksInspector && (
        <FormText
          isCode
          name="numberPrefix"
          label="Number prefix"
          hint="Starts the numbers of this device’s reports and notices. Only one device on a job may have none."
        />
      )}
      <FormText name="client" label="Client" autoCapitalize="words" />
      <FormText name="site" label="Site" autoCapitalize="words" />
      <FormText name="jobNumber" label="Job number" isCode />
      <FormText name="permitNumber" label="Permit number" isCode />
      <FormDate name="startDate" label="Start date" />
      <FormText name="scopeNotes" label="Scope notes" multiline />
      <ExaminationFields startsOpen={show === 'examination'} />
      <FormChoices name="weldIdScope" label="Weld IDs" choices={ID_SCOPES} />
    </FormScreen>
  );
}
