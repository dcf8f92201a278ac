import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { useWithinLimit } from '@/app-kit/actions/use-within-limit';
import { FormText } from '@/app-kit/forms/form-fields';
import { BLANK_INSPECTOR } from '@/domain/inspectors/inspector-input';
import type { ProjectInput } from '@/domain/projects/project-input';
import type { Inspector } from '@/domain/records';
import { joinParts } from '@/domain/records/wording';
import { Button } from '@/ui/button';
import { Choices } from '@/ui/choices';
import { Field } from '@/ui/field';
import { Stack } from '@/ui/layout';

/** Picks the project's inspector, or makes a new profile without leaving the form. */
export function InspectorPicker({ inspectors }: { inspectors: Inspector[] }): ReactElement {
  const chosen = useController<ProjectInput, 'inspectorId'>({ name: 'inspectorId' });
  const added = useController<ProjectInput, 'newInspector'>({ name: 'newInspector' }).field;
  const withinLimit = useWithinLimit();
  const error = added.value ? undefined : chosen.fieldState.error?.message;

  const addButton = (
    <Button
      label="New inspector"
      icon={UserPlus}
      onPress={() => withinLimit({ limit: 'inspectors' }, () => added.onChange(BLANK_INSPECTOR))}
    />
  );

  return (
    <Stack gap={added.value ? 'l' : 's'}>
      {inspectors.length > 0 && (
        <Choices
          label="Inspector"
          error={error}
          choices={inspectors.map(({ id, name, certNumber, company }) => ({
            value: id,
            label: name,
            detail: joinParts(certNumber, company),
          }))}
          value={added.value ? '' : chosen.field.value}
          onChange={(id) => {
            added.onChange(null);
            chosen.field.onChange(id);
          }}
        />
      )}
      {added.value ? (
        <>
          <FormText
            name="newInspector.name"
            label="Inspector name"
            autoFocus
            autoCapitalize="words"
          />
          <FormText name="newInspector.certNumber" label="Certification number" isCode />
        </>
      ) : inspectors.length > 0 ? (
        addButton
      ) : (
        <Field label="Inspector" error={error}>
          {addButton}
        </Field>
      )}
    </Stack>
  );
}
