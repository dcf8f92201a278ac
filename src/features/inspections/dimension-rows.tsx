import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { listRecentDimensions } from '@/data/queries/recent-values';
import type { EntryInput } from '@/domain/inputs/entry-input';
import { PICK_LISTS } from '@/domain/pick-lists';
import { Chip, ChipRow } from '@/ui/chip';
import { IconButton } from '@/ui/icon-button';
import { layout, Row, Section, Stack } from '@/ui/layout';
import { color, size, space } from '@/ui/tokens';

import { FormText } from '../forms/form-fields';
import { useRead } from '../store/use-read';

// The full keyboard: a number pad cannot type 5/16, <1/32 or, in some countries, a point.
const AS_TYPED = {
  autoCorrect: false,
  autoCapitalize: 'none',
  keyboardType: 'numbers-and-punctuation',
} as const;

export function DimensionRows(): ReactElement {
  const { fields, append, remove } = useFieldArray<EntryInput, 'dimensions'>({
    name: 'dimensions',
  });
  const recent = useRead(listRecentDimensions) ?? [];
  const labels = new Set([...recent.map(({ label }) => label), ...PICK_LISTS.dimension]);

  function add(label: string): void {
    const unit = (recent.find((used) => used.label === label) ?? recent[0])?.unit ?? '';
    append(
      { label, value: '', unit },
      { focusName: `dimensions.${fields.length}.${label ? 'value' : 'label'}` },
    );
  }

  return (
    <Section title="Dimensions">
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
              onPress={() => remove(index)}
              style={styles.remove}
            />
          </Row>
          <Row style={styles.top}>
            <View style={styles.value}>
              <FormText name={`dimensions.${index}.value`} label="Value" {...AS_TYPED} />
            </View>
            <View style={layout.fill}>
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
  value: { flex: 2 },
});
