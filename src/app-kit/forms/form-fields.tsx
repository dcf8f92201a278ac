// The controls of `src/ui`, each bound by name to a field of the enclosing `FormScreen`.
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { Choices, type ChoicesProps } from '@/ui/choices';
import { DateField } from '@/ui/date-field';
import type { FieldProps } from '@/ui/field';
import { TextField, type TextFieldProps } from '@/ui/text-field';

type Named<Props> = Omit<Props, 'value' | 'onChange' | 'error'> & { name: string };

export function FormText({ name, ...props }: Named<TextFieldProps>): ReactElement {
  const { field, fieldState } = useController({ name });
  const { ref, value, onChange, onBlur } = field;
  return (
    <TextField
      onBlur={onBlur}
      {...props}
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      error={fieldState.error?.message}
    />
  );
}

export function FormDate({ name, ...props }: Named<FieldProps>): ReactElement {
  const { field, fieldState } = useController({ name });
  return (
    <DateField
      {...props}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}

export function FormChoices({ name, ...props }: Named<ChoicesProps<string>>): ReactElement {
  const { field, fieldState } = useController({ name });
  return (
    <Choices
      {...props}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}
