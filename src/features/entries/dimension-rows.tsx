import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useFieldArray, useFormContext } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { FormText } from '@/app-kit/forms/form-fields';
import { useLabels } from '@/app-kit/labels/labels';
import { useReadOnce } from '@/app-kit/queries/use-read';
import { listRecentDimensions } from '@/data/queries/welds/recent-values';
import { ENTRY_FIELDS } from '@/domain/entries/entry-fields';
import type { EntryInput } from '@/domain/entries/entry-input';
import { Chip, ChipRow } from '@/ui/chip';
import { IconButton } from '@/ui/icon-button';
import { IS_TEXT_LARGE } from '@/ui/large-text';
import { layout, Row, Section, Stack } from '@/ui/layout';
import { color, size, space } from '@/ui/tokens';

import type { TypedField } from './fraction-keys';

// The full keyboard: a number pad cannot type 5/16, <1/32 or, in some countries, a point.
const AS_TYPED = {
  autoCorrect: false,
  autoCapitalize: 'none',
  keyboardType: 'numbers-and-punctuation',
} as const;

const MEASURES = [
  ['value', 'Value'],
  ['required', 'Required'],
] as const;

export function DimensionRows({ typed }: { typed: TypedField }): ReactElement {
  const { fields, append, remove } = useFieldArray<EntryInput, 'dimensions'>({
    name: 'dimensions',
  });
  const { getValues } = useFormContext<EntryInput>();
  const listed = useLabels().pickLists.dimension;
  const recent = useReadOnce(listRecentDimensions) ?? [];
  const labels = new Set([...recent.map(({ label }) => label), ...listed]);

  function add(label: string): void {
    const usual = (recent.find((used) => used.label === label) ?? recent[0])?.unit ?? '';
    const unit = getValues('dimensions').at(-1)?.unit || usual;
    append(
      { label, value: '', required: '', unit },
      { focusName: `dimensions.${fields.length}.${label ? 'value' : 'label'}` },
    );
  }

  return (
    <Section title={ENTRY_FIELDS.dimensions.label}>
      {fields.map(({ id }, index) => (
        <Stack
          key={id}
          gap="s"
          role="group"
          aria-label={`Dimension ${index + 1}`}
          style={styles.row}
        >
          <Row gap="xs" style={styles.top}>
            <View style={layout.fill}>
              <FormText name={`dimensions.${index}.label`} label="Label" />
            </View>
            <IconButton
              label="Remove dimension"
              icon={X}
              onPress={() => {
                // A removed field fires no blur event, so hide the fraction keys here.
                typed.stop();
                remove(index);
              }}
              style={styles.remove}
            />
          </Row>
          <Row style={[styles.top, layout.stackedIfLarge]}>
            {MEASURES.map(([key, label]) => (
              <View key={key} style={styles.value}>
                <FormText
                  name={`dimensions.${index}.${key}`}
                  label={label}
                  {...AS_TYPED}
                  {...typed.watch(`dimensions.${index}.${key}`)}
                />
              </View>
            ))}
            <View style={layout.grow}>
              <FormText
                name={`dimensions.${index}.unit`}
                label="Unit"
                autoCorrect={false}
                autoCapitalize="none"
              />
            </View>
          </Row>
        </Stack>
      ))}
      <ChipRow>
        <Chip
          label="Add dimension"
          leading={<Plus color={color.action} size={20} />}
          onPress={() => add('')}
        />
        {[...labels].map((label) => (
          <Chip key={label} label={label} onPress={() => add(label)} />
        ))}
      </ChipRow>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { padding: space.m, borderRadius: size.radius, backgroundColor: color.ground },
  top: { alignItems: 'flex-start' },
  remove: { marginTop: space.xl, marginRight: -space.s },
  value: IS_TEXT_LARGE ? {} : { flex: 1.4 },
});
