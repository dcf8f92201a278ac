import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FREE_LIMITS } from '@/domain/subscription/free-limits';
import { Text } from '@/ui/text';
import { color, space } from '@/ui/tokens';

const ROWS = [
  ['projects', 'Projects', FREE_LIMITS.projects, 'No limit'],
  ['drawings', 'Drawings per project', FREE_LIMITS.drawings, 'No limit'],
  ['welds', 'Welds per project', FREE_LIMITS.welds, 'No limit'],
  ['inspectors', 'Inspector profiles', FREE_LIMITS.inspectors, 'No limit'],
  ['branding', 'Your logo, no app credit', 'No', 'Yes'],
] as const;

/** What Pro changes, with the limit that was met marked. */
export function TierTable({ marked }: { marked?: string }): ReactElement {
  return (
    <View role="table" aria-label="Free and Pro compared" style={styles.table}>
      <View role="row" style={styles.row}>
        <Text role="columnheader" variant="caption" tone="textMuted" style={styles.name}>
          What you get
        </Text>
        <Text role="columnheader" variant="caption" tone="textMuted" style={styles.free}>
          Free
        </Text>
        <Text role="columnheader" variant="caption" style={styles.pro}>
          Pro
        </Text>
      </View>
      {ROWS.map(([key, name, free, pro]) => (
        <View key={key} role="row" style={[styles.row, key === marked && styles.marked]}>
          <Text role="rowheader" variant={key === marked ? 'label' : 'small'} style={styles.name}>
            {name}
          </Text>
          <Text role="cell" variant="small" style={styles.free}>
            {free}
          </Text>
          <Text role="cell" variant="label" style={styles.pro}>
            {pro}
          </Text>
        </View>
      ))}
    </View>
  );
}

const cell = { paddingHorizontal: space.s, paddingVertical: 6, flexBasis: 0 };
const value = {
  ...cell,
  textAlign: 'center',
  borderLeftWidth: 1,
  borderColor: color.rule,
} as const;

const styles = StyleSheet.create({
  table: { borderWidth: 1, borderBottomWidth: 0, borderColor: color.border },
  row: { flexDirection: 'row', borderBottomWidth: 1, borderColor: color.border },
  marked: { backgroundColor: color.ground },
  name: { ...cell, flexGrow: 17 },
  free: { ...value, flexGrow: 4 },
  pro: { ...value, flexGrow: 7 },
});
