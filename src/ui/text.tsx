import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';

import { color, type } from './tokens';

interface Props extends TextProps {
  variant?: keyof typeof type;
  tone?: keyof typeof color;
}

export function Text({ variant = 'body', tone = 'ink', style, ...props }: Props): ReactElement {
  return <NativeText {...props} style={[type[variant], { color: color[tone] }, style]} />;
}
