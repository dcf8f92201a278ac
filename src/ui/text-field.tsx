import type { ReactElement, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { Field, inputStyles, type FieldProps } from './field';
import { color, space } from './tokens';

export interface TextFieldProps extends FieldProps, TextInputProps {
  ref?: Ref<TextInput>;
  /** For IDs and numbers, which a keyboard must not "correct". */
  isCode?: boolean;
}

const AS_TYPED = { autoCorrect: false, spellCheck: false, autoCapitalize: 'characters' } as const;

export function TextField({
  label,
  hint,
  error,
  isCode,
  style,
  ...input
}: TextFieldProps): ReactElement {
  return (
    <Field label={label} hint={hint} error={error}>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        autoComplete="off"
        placeholderTextColor={color.border}
        {...(isCode && AS_TYPED)}
        {...input}
        style={[
          inputStyles.box,
          inputStyles.text,
          input.multiline && styles.tall,
          error ? inputStyles.invalid : null,
          style,
        ]}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  tall: { minHeight: 96, paddingVertical: space.m, textAlignVertical: 'top' },
});
