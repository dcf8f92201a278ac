import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Glyph } from './glyph';
import { Tappable, type TappableProps } from './tappable';
import { color, size } from './tokens';

interface Props extends Omit<TappableProps, 'children'> {
  label: string;
  icon: LucideIcon;
  tone?: keyof typeof color;
}

export function IconButton({ label, icon, tone = 'action', style, ...props }: Props): ReactElement {
  return (
    <Tappable aria-label={label} {...props} style={[styles.button, style]}>
      <Glyph icon={icon} color={color[tone]} size={size.icon + 2} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: size.radius },
});
