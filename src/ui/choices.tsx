import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from './button';
import { Field, type FieldProps } from './field';
import { IS_TEXT_LARGE } from './large-text';
import { layout } from './layout';
import { Tappable } from './tappable';
import { Text } from './text';
import { color, size, space } from './tokens';

export interface Choice<Value> {
  value: Value;
  label: string;
  /** For a screen reader, in place of the label. */
  name?: string;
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
  /** Shows a button that clears the choice. */
  onClear?: () => void;
}

interface RadioProps extends Omit<Choice<unknown>, 'value'> {
  isChosen: boolean;
  isCompact?: boolean;
  onPress: () => void;
}

function Radio({
  label,
  name = label,
  detail,
  badge,
  isChosen,
  isCompact,
  onPress,
}: RadioProps): ReactElement {
  return (
    <Tappable
      role="radio"
      aria-label={name}
      aria-checked={isChosen}
      onPress={onPress}
      style={[styles.choice, isCompact && layout.share, isChosen && styles.chosen]}
    >
      <View style={[styles.ring, isChosen && styles.chosenRing]} />
      <View style={layout.fill}>
        <Text variant={isChosen ? 'strong' : 'body'}>{label}</Text>
        {detail ? (
          <Text variant="small" tone="textMuted">
            {detail}
          </Text>
        ) : null}
      </View>
      {badge}
    </Tappable>
  );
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
        {choices.map(({ value: own, ...choice }) => (
          <Radio
            key={own}
            {...choice}
            isChosen={own === value}
            isCompact={isCompact}
            onPress={() => onChange(own)}
          />
        ))}
      </View>
      {onClear && <ClearChoice onPress={onClear} />}
    </Field>
  );
}

/** Goes last in the `Field` of a radio group. */
export function ClearChoice({ onPress }: { onPress: () => void }): ReactElement {
  return (
    <Button
      kind="quiet"
      label="Clear choice"
      onPress={onPress}
      style={IS_TEXT_LARGE ? styles.clearBelow : styles.clear}
    />
  );
}

const styles = StyleSheet.create({
  // Beside the label, so that the form does not jump when it appears.
  clear: {
    position: 'absolute',
    right: -space.m,
    top: -space.xxl,
    paddingTop: space.xl + space.xs,
    paddingBottom: 0,
  },
  clearBelow: { alignSelf: 'flex-start' },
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
  ring: {
    width: 22,
    height: 22,
    borderRadius: 11,
    borderWidth: 2,
    borderColor: color.border,
    backgroundColor: color.paper,
  },
  chosenRing: { borderWidth: 7, borderColor: color.action },
  chosen: { borderColor: color.action, backgroundColor: color.actionTint },
});
