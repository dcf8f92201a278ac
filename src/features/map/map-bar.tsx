import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Glyph } from '@/ui/glyph';
import { layout, Row } from '@/ui/layout';
import { steadyControl } from '@/ui/steady-control';
import { Tappable, type TappableProps } from '@/ui/tappable';
import { Text } from '@/ui/text';
import { color, size, space } from '@/ui/tokens';

/** One row in every mode, so that the drawing does not jump when the mode changes. */
export function MapBar({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={styles.bar}>
      <Row gap="xs" style={[layout.column, styles.row]}>
        {children}
      </Row>
    </View>
  );
}

interface Props extends Omit<TappableProps, 'children'> {
  label: string;
  icon: LucideIcon;
  /** Given for a tool that stays on; it is then a switch. */
  isOn?: boolean;
}

export const ToolButton = steadyControl(function ToolButton({
  label,
  icon,
  isOn,
  ...props
}: Props): ReactElement {
  return (
    <Tappable
      role={isOn === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={isOn}
      {...props}
      style={[styles.tool, isOn && styles.on]}
    >
      <Glyph icon={icon} color={isOn ? color.paper : color.action} size={size.icon} />
      <Text variant="label" tone={isOn ? 'paper' : 'action'}>
        {label}
      </Text>
    </Tappable>
  );
});

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, borderColor: color.rule, backgroundColor: color.paper },
  row: { alignItems: 'stretch', padding: space.s },
  tool: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 60,
    paddingHorizontal: 6,
    backgroundColor: color.paper,
    borderWidth: size.line,
    borderColor: color.action,
    borderRadius: size.radius,
  },
  on: { backgroundColor: color.actionPressed },
});
