import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { layout, Row, Stack } from './layout';
import { Text } from './text';
import { atTextScale } from './text-scale';
import { color, size, space, type } from './tokens';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

function FieldError({ message }: { message?: string }): ReactElement | null {
  if (!message) return null;
  return (
    <Row role="alert" style={styles.error}>
      <CircleAlert color={color.danger} size={20} />
      <Text variant="label" tone="danger" style={layout.fill}>
        {message}
      </Text>
    </Row>
  );
}

/** A label above a control, and its error beside it. */
export function Field({
  label,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  return (
    <Stack gap="xs">
      <Text variant="label">{label}</Text>
      {children}
      {hint && !error ? (
        <Text variant="small" tone="textMuted">
          {hint}
        </Text>
      ) : null}
      <FieldError message={error} />
    </Stack>
  );
}

export const inputStyles = StyleSheet.create({
  box: {
    minHeight: size.target,
    paddingHorizontal: space.m,
    borderWidth: size.line,
    borderColor: color.border,
    borderRadius: size.radius,
    backgroundColor: color.paper,
  },
  // No line height: iOS then sets a single line off centre.
  text: {
    fontFamily: type.body.fontFamily,
    fontSize: atTextScale(type.body).fontSize,
    color: color.text,
  },
  invalid: { borderColor: color.danger, borderWidth: 2.5 },
});

const styles = StyleSheet.create({ error: { alignItems: 'flex-start' } });
