import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './text';
import { TEXT_SCALE } from './text-scale';
import { color, space } from './tokens';

export type Fact = readonly [label: string, value: string | null | undefined];

/** More characters than half a phone's width holds. A label is set smaller than its value. */
const isLong = (label: string, value: string): boolean =>
  Math.max(0.9 * label.length, value.length) * TEXT_SCALE > 18 ||
  // A single word cannot wrap.
  (!label.includes(' ') && label.length * TEXT_SCALE > 16);

/** Facts in ruled cells, like the corner of a drawing. Empty ones are left out. */
export function TitleBlock({ facts }: { facts: readonly Fact[] }): ReactElement | null {
  const filled = facts.filter(([, value]) => value);
  if (filled.length === 0) return null;
  return (
    <View style={styles.block}>
      {filled.map(([label, value], index) => (
        <View key={index} style={[styles.cell, isLong(label, value ?? '') && styles.wide]}>
          <Text variant="caption" tone="textMuted">
            {label}
          </Text>
          <Text selectable>{value}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  block: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderTopWidth: 1,
    borderLeftWidth: 1,
    borderColor: color.border,
  },
  cell: {
    flexGrow: 1,
    flexBasis: '50%',
    paddingHorizontal: space.m,
    paddingVertical: space.s,
    borderRightWidth: 1,
    borderBottomWidth: 1,
    borderColor: color.border,
  },
  wide: { flexBasis: '100%' },
});
