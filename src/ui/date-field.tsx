import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ClockInput } from './clock-input';
import { Field, type FieldProps } from './field';
import { IconButton } from './icon-button';
import { layout, Row } from './layout';

export interface DateFieldProps extends FieldProps {
  /** A calendar date, or empty. */
  value: string;
  onChange: (value: string) => void;
}

export function DateField({ value, onChange, ...field }: DateFieldProps): ReactElement {
  return (
    <Field {...field}>
      <Row gap="xs">
        <View style={layout.fill}>
          <ClockInput label={field.label} mode="date" value={value} onChange={onChange} />
        </View>
        {value !== '' && <IconButton label="Clear date" icon={X} onPress={() => onChange('')} />}
      </Row>
    </Field>
  );
}
