import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Glyph } from './glyph';
import { Tappable, type TappableProps } from './tappable';
import { Text } from './text';
import { color, size, space } from './tokens';

const TEXT_TONES = { main: 'paper', plain: 'action', quiet: 'action', danger: 'danger' } as const;

export type ButtonKind = keyof typeof TEXT_TONES;

interface Props extends Omit<TappableProps, 'children'> {
  label: string;
  /** One `main` button to a screen, at the bottom. */
  kind?: ButtonKind;
  icon?: LucideIcon;
  isBusy?: boolean;
}

export function Button({
  label,
  kind = 'plain',
  icon,
  isBusy,
  style,
  ...props
}: Props): ReactElement {
  const textColor = color[TEXT_TONES[kind]];
  return (
    <Tappable
      aria-label={label}
      aria-busy={isBusy}
      {...props}
      style={[styles.base, styles[kind], style]}
      pressedStyle={kind === 'main' ? styles.mainPressed : undefined}
    >
      {isBusy ? (
        <ActivityIndicator color={textColor} aria-hidden />
      ) : (
        icon && <Glyph icon={icon} color={textColor} size={size.icon} />
      )}
      <Text variant="strong" tone={TEXT_TONES[kind]} style={styles.label}>
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  base: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s,
    paddingHorizontal: space.m,
    paddingVertical: space.s,
    borderRadius: size.radius,
  },
  main: { minHeight: size.mainTarget, backgroundColor: color.action },
  mainPressed: { backgroundColor: color.actionPressed },
  plain: { borderWidth: size.line, borderColor: color.action, backgroundColor: color.paper },
  quiet: {},
  danger: { borderWidth: size.line, borderColor: color.danger, backgroundColor: color.paper },
  label: { flexShrink: 1, textAlign: 'center' },
});
