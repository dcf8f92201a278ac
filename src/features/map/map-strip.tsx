import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TEXT_SCALE } from '@/ui/text-scale';
import { color, size } from '@/ui/tokens';

export const LARGEST_STRIP_TEXT = 1.5;

/** Two lines above the drawing. Nothing in it can change its height, and so move the sheet. */
export function MapStrip({ children }: { children: ReactNode }): ReactElement {
  const scale = Math.min(LARGEST_STRIP_TEXT, Math.max(1, TEXT_SCALE));
  return <View style={[styles.strip, { height: size.target * scale + 1 }]}>{children}</View>;
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', borderBottomWidth: 1, borderColor: color.rule },
});
