import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { FormDate, FormText } from '@/app-kit/forms/form-fields';
import { SuggestedText } from '@/app-kit/forms/suggested-text';
import { useLabels } from '@/app-kit/labels/labels';
import type { WelderInput } from '@/domain/welders/welder-input';
import { Button } from '@/ui/button';
import { Section, Stack } from '@/ui/layout';
import { color, space } from '@/ui/tokens';

const BLANK = { id: '', process: '', description: '', expiresOn: '' };

export function QualificationRows(): ReactElement {
  const { fields, append, remove } = useFieldArray<WelderInput, 'qualifications', 'key'>({
    name: 'qualifications',
    keyName: 'key',
  });
  const processes = useLabels().pickLists.process;
  return (
    <Section title="Qualifications">
      {fields.map(({ key }, index) => (
        <Stack
          key={key}
          gap="m"
          role="group"
          aria-label={`Qualification ${index + 1}`}
          style={styles.row}
        >
          <SuggestedText
            name={`qualifications.${index}.process`}
            label="Process"
            suggestions={processes}
            isList
            isCode
          />
          <FormText
            name={`qualifications.${index}.description`}
            label="Code, positions and range"
            autoCorrect={false}
          />
          <FormDate name={`qualifications.${index}.expiresOn`} label="Expires on" />
          <Button
            kind="quiet"
            icon={X}
            label="Remove qualification"
            onPress={() => remove(index)}
            style={styles.remove}
          />
        </Stack>
      ))}
      <Button
        icon={Plus}
        label="Add qualification"
        onPress={() => append(BLANK, { shouldFocus: false })}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { borderBottomWidth: 1, borderColor: color.rule },
  remove: { alignSelf: 'flex-start', marginLeft: -space.m, marginTop: -space.s },
});
