import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { useAction } from '@/app-kit/actions/use-action';
import { ask } from '@/ui/ask';
import { Field, inputStyles } from '@/ui/field';
import { Glyph } from '@/ui/glyph';
import { layout } from '@/ui/layout';
import { Tappable } from '@/ui/tappable';
import { Text } from '@/ui/text';
import { color, size, space } from '@/ui/tokens';

interface Props {
  name: string;
  label: string;
  hint?: string;
  /** The words for choosing no field. */
  none: string;
  fields: readonly { key: string; label: string }[];
}

/** One of the welds' fields, chosen from a menu, since there are too many for chips. */
export function FieldChoice({ name, label, hint, none, fields }: Props): ReactElement {
  const { field, fieldState } = useController<Record<string, string>>({ name });
  const answers = [
    { value: '', label: none },
    ...fields.map((each) => ({ value: each.key, label: each.label })),
  ];
  const current = answers.find(({ value }) => value === field.value)?.label ?? 'Removed field';
  const choose = useAction(async () => {
    const key = await ask({ title: label, answers });
    if (key !== null) field.onChange(key);
  });
  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <Tappable
        aria-label={`${label}: ${current}`}
        onPress={choose}
        style={[inputStyles.box, styles.box]}
      >
        <Text style={layout.fill}>{current}</Text>
        <Glyph icon={ChevronDown} color={color.action} size={size.icon} />
      </Tappable>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row', alignItems: 'center', gap: space.s },
});
