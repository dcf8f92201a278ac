import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tally } from '@/domain/statuses/tally';
import { Row, Stack } from '@/ui/layout';
import { StatusDot } from '@/ui/status-dot';
import { Text } from '@/ui/text';
import { color, space } from '@/ui/tokens';

import { useStatuses } from './use-statuses';

interface Props {
  tally: Tally;
}

/** The marks and counts alone, for a row that has no room for more. */
export function StatusCounts({ tally }: Props): ReactElement[] {
  return useStatuses()
    .lines.filter(({ id }) => tally[id])
    .map((status) => (
      <Row key={status.id} gap="xs">
        <StatusDot status={status} size={18} />
        <Text variant="small">{tally[status.id]}</Text>
      </Row>
    ));
}

/** How many welds have each status, as a bar and in words. */
export function StatusTally({ tally }: Props): ReactElement | null {
  const present = useStatuses().lines.filter(({ id }) => tally[id]);
  if (present.length === 0) return null;
  return (
    <Stack gap="s" style={styles.tally}>
      <View style={styles.bar}>
        {present.map(({ id, colorHex }) => (
          <View key={id} style={{ flex: tally[id], minWidth: 3, backgroundColor: colorHex }} />
        ))}
      </View>
      <View style={styles.words}>
        {present.map((status) => (
          <Row key={status.id} gap="xs">
            <StatusDot status={status} size={18} />
            <Text variant="small">
              {tally[status.id]} {status.name}
            </Text>
          </Row>
        ))}
      </View>
    </Stack>
  );
}

const styles = StyleSheet.create({
  tally: { paddingTop: space.s },
  bar: {
    flexDirection: 'row',
    gap: 1,
    height: 12,
    borderWidth: 1,
    borderColor: color.text,
    backgroundColor: color.text,
  },
  words: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.m, rowGap: space.xs },
});
