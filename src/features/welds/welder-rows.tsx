import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';

import { SuggestedText } from '@/app-kit/forms/suggested-text';
import { useLabels } from '@/app-kit/labels/labels';
import type { Id } from '@/domain/records';
import { WELD_FIELDS } from '@/domain/records/weld-fields';
import type { WeldFactsInput } from '@/domain/welds/weld-facts-input';
import { Button } from '@/ui/button';
import { layout, Row, Stack } from '@/ui/layout';

import { WelderWarnings } from './welder-warnings';

/** One welder, or several with their passes. */
export function WelderRows({
  projectId,
  suggestions,
  hint,
}: {
  projectId: Id;
  suggestions: string[];
  hint?: string;
}): ReactElement {
  const { fields, append, remove } = useFieldArray<WeldFactsInput, 'welders', 'key'>({
    name: 'welders',
    keyName: 'key',
  });
  const passes = useLabels().pickLists.pass;
  const hasPasses = fields.length > 1 || fields[0]?.pass !== '';
  const numbered = (label: string, index: number): string =>
    index === 0 ? label : `${label} ${index + 1}`;
  return (
    <Stack gap="s">
      {fields.map(({ key }, index) => (
        <Stack key={key} gap="s">
          <SuggestedText
            name={`welders.${index}.id`}
            label={numbered(WELD_FIELDS.welders.label, index)}
            hint={hint}
            suggestions={suggestions}
            isCode={WELD_FIELDS.welders.form.isCode}
          />
          {hasPasses && (
            <SuggestedText
              name={`welders.${index}.pass`}
              label={numbered('Pass', index)}
              suggestions={passes}
              isList
              autoCapitalize="none"
            />
          )}
        </Stack>
      ))}
      <WelderWarnings projectId={projectId} />
      <Row style={layout.wrap}>
        <Button
          kind="quiet"
          icon={Plus}
          label="Add welder"
          onPress={() => append({ id: '', pass: '' })}
        />
        {fields.length > 1 && (
          <Button
            kind="quiet"
            icon={X}
            label={`Remove welder ${fields.length}`}
            onPress={() => remove(fields.length - 1)}
          />
        )}
      </Row>
    </Stack>
  );
}
