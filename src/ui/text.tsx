import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';

import { useTextLimit } from './large-text';
import { atTextScale, TEXT_SCALE } from './text-scale';
import { color, type } from './tokens';

interface Props extends TextProps {
  variant?: keyof typeof type;
  tone?: keyof typeof color;
}

export function Text({ variant = 'body', tone = 'text', style, ...props }: Props): ReactElement {
  const inherited = useTextLimit();
  const limit = props.maxFontSizeMultiplier ?? inherited;
  const look = limit && limit < TEXT_SCALE ? atTextScale(type[variant], limit) : variants[variant];
  return <NativeText {...props} maxFontSizeMultiplier={limit} style={[look, tones[tone], style]} />;
}

// Created once, since an inline style would be resolved again for every text that renders.
const variants = StyleSheet.create(
  Object.fromEntries(Object.entries(type).map(([name, look]) => [name, atTextScale(look)])),
);
const tones = StyleSheet.create(
  Object.fromEntries(Object.entries(color).map(([name, value]) => [name, { color: value }])),
);
