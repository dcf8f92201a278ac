import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { FormText } from '@/app-kit/forms/form-fields';
import { FormScreen } from '@/app-kit/forms/form-screen';
import { useCheckedForm } from '@/app-kit/forms/use-checked-form';
import { AbsentScreen } from '@/app-kit/navigation/absent-screen';
import { useStore } from '@/app-kit/queries/store-context';
import { useRead } from '@/app-kit/queries/use-read';
import { removeOwnField, requireNoRule, saveOwnField } from '@/data/commands/welds/own-fields';
import { getProject } from '@/data/queries/projects/projects';
import { getOwnFieldUses, type OwnFieldUses } from '@/data/queries/welds/own-field-uses';
import type { Store } from '@/data/store';
import type { Id, Project } from '@/domain/records';
import type { OwnField, OwnFieldKey } from '@/domain/records/own-fields';
import { countOf } from '@/domain/records/wording';
import { ownFieldInput } from '@/domain/welds/own-field-input';
import { fieldLabel } from '@/domain/welds/project-fields';
import { confirm } from '@/ui/ask';
import { Toggle } from '@/ui/toggle';

const NEW_FIELD: OwnField = { label: '', carriesOver: false };

export function OwnFieldFormScreen(): ReactElement {
  const { projectId, field } = useLocalSearchParams<{ projectId: Id; field?: OwnFieldKey }>();
  const project = useRead(getProject, projectId);
  if (!project) return <AbsentScreen noun="project" record={project} />;
  const initial = field ? project.ownFields[field] : NEW_FIELD;
  if (!initial) return <AbsentScreen noun="field" record={null} />;
  return <OwnFieldForm project={project} field={field} initial={initial} />;
}

function removalWarning({ weldCount, printedCount }: OwnFieldUses): string {
  if (weldCount === 0) return 'No weld has a value in it.';
  const printed =
    printedCount > 0
      ? ` Issued reports stay as they are, and amendments keep the value of ${countOf(printedCount, 'weld')} that they printed.`
      : '';
  return `Its value is taken off ${countOf(weldCount, 'weld')}. This cannot be undone.${printed}`;
}

/** Returns whether the field was removed. */
async function confirmRemoval(
  store: Store,
  project: Project,
  field: OwnFieldKey,
): Promise<boolean> {
  const uses = await store.read((db) => getOwnFieldUses(db, project.id, field));
  requireNoRule(uses);
  const isSure = await confirm(
    `Remove “${fieldLabel(project, field)}”?`,
    removalWarning(uses),
    'Remove',
  );
  if (isSure) await removeOwnField(store, project.id, field);
  return isSure;
}

interface Props {
  project: Project;
  field?: OwnFieldKey;
  initial: OwnField;
}

function OwnFieldForm({ project, field, initial }: Props): ReactElement {
  const store = useStore();
  const form = useCheckedForm(ownFieldInput, initial);
  const { field: carriesOver } = useController({ control: form.control, name: 'carriesOver' });
  return (
    <FormScreen
      title={field ? 'Edit field' : 'New field'}
      subtitle={project.name}
      form={form}
      onSave={(values, saving) => saveOwnField(saving, project.id, values, field)}
      removal={
        field && { label: 'Remove field', remove: () => confirmRemoval(store, project, field) }
      }
    >
      <FormText
        name="label"
        label="Field name"
        autoFocus={!field}
        hint={field && 'Welds keep their values under a new name.'}
      />
      <Toggle
        role="switch"
        label="Carry over"
        detail="A new weld starts with the last weld’s value, and a replacement with that of the weld cut out."
        isOn={carriesOver.value}
        onChange={carriesOver.onChange}
      />
    </FormScreen>
  );
}
