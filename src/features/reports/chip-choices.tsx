import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Chip } from '@/ui/chip';
import { Field, type FieldProps } from '@/ui/field';
import { layout, Row } from '@/ui/layout';

interface Props<Value> extends FieldProps {
  choices: readonly (readonly [value: Value, label: string])[];
  /** None is on while this is not among the choices. */
  value: unknown;
  onChange: (value: Value) => void;
}

/** More than these wrap, and a last line of one or two would stretch them out of shape. */
const MOST_TO_A_LINE = 4;

/** A radio group of a few short words, on one line where they fit. */
export function ChipChoices<Value>({
  choices,
  value,
  onChange,
  ...field
}: Props<Value>): ReactElement {
  return (
    <Field {...field}>
      <Row role="radiogroup" aria-label={field.label} style={layout.wrap}>
        {choices.map(([each, label]) => (
          <Chip
            key={label}
            role="radio"
            label={label}
            isOn={each === value}
            onPress={() => onChange(each)}
            style={choices.length <= MOST_TO_A_LINE && styles.filling}
          />
        ))}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({ filling: { flexGrow: 1 } });
