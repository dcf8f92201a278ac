import Circle from 'lucide-react-native/icons/circle';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from './button';
import { Field, type FieldProps } from './field';
import { layout } from './layout';
import { Tappable } from './tappable';
import { Text } from './text';
import { color, size, space } from './tokens';

export interface Choice<Value> {
  value: Value;
  label: string;
  detail?: string | null;
  /** Shown after the label, such as a status mark. */
  badge?: ReactNode;
}

export interface ChoicesProps<Value> extends FieldProps {
  choices: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** Side by side, for short labels. */
  isCompact?: boolean;
  /** Shows a button that takes the choice back. */
  onClear?: () => void;
}

/** A radio group. */
export function Choices<Value extends string | number>({
  choices,
  value,
  onChange,
  isCompact,
  onClear,
  ...field
}: ChoicesProps<Value>): ReactElement {
  return (
    <Field {...field}>
      <View
        role="radiogroup"
        aria-label={field.label}
        style={[styles.group, isCompact && styles.compact]}
      >
        {choices.map((choice) => {
          const isChosen = choice.value === value;
          const Radio = isChosen ? CircleDot : Circle;
          return (
            <Tappable
              key={choice.value}
              role="radio"
              aria-label={choice.label}
              aria-checked={isChosen}
              onPress={() => onChange(choice.value)}
              style={[styles.choice, isCompact && layout.share, isChosen && styles.chosen]}
            >
              <Radio
                color={isChosen ? color.action : color.border}
                size={22}
                strokeWidth={isChosen ? 3 : 2}
              />
              <View style={layout.fill}>
                <Text variant={isChosen ? 'strong' : 'body'}>{choice.label}</Text>
                {choice.detail ? (
                  <Text variant="small" tone="inkSoft">
                    {choice.detail}
                  </Text>
                ) : null}
              </View>
              {choice.badge}
            </Tappable>
          );
        })}
      </View>
      {onClear && (
        <Button kind="quiet" label="Clear choice" onPress={onClear} style={styles.clear} />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  // Beside the label, so that the form does not jump when it appears.
  clear: { position: 'absolute', right: -space.m, top: -space.xxl, paddingTop: space.xl },
  group: { gap: space.s },
  compact: { flexDirection: 'row', flexWrap: 'wrap' },
  choice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingHorizontal: space.m,
    paddingVertical: space.s,
    borderWidth: size.line,
    borderColor: color.border,
    borderRadius: size.radius,
  },
  chosen: { borderColor: color.action, backgroundColor: color.actionTint },
});
