import { memo, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { MapWeld } from '@/domain/map-weld';
import { tallyOf } from '@/domain/standing';
import { Row } from '@/ui/layout';
import { StatusDot } from '@/ui/status-badge';
import { Text } from '@/ui/text';
import { space } from '@/ui/tokens';

import type { Statuses } from '../statuses/use-statuses';
import { LARGEST_STRIP_TEXT } from './map-strip';

interface Props {
  welds: MapWeld[];
  statuses: Statuses;
  prefix: string;
}

const small = { variant: 'small', maxFontSizeMultiplier: LARGEST_STRIP_TEXT } as const;

/** The statuses that the shown welds have, two to a column. */
export const Legend = memo(function Legend({ welds, statuses, prefix }: Props): ReactElement {
  const tally = tallyOf(welds);
  const items = statuses.lines
    .filter(({ id }) => tally[id])
    .map((status) => (
      <Row key={status.id} gap="xs">
        <StatusDot status={status} size={18} />
        <Text {...small}>
          {tally[status.id]} {status.name}
        </Text>
      </Row>
    ));
  const note = welds.length === 0 ? 'No welds' : prefix && `Pins omit “${prefix}”`;
  if (note) {
    items.push(
      <Text key="note" {...small} tone="inkSoft">
        {note}
      </Text>,
    );
  }
  return (
    <ScrollView horizontal role="group" aria-label="Legend" contentContainerStyle={styles.legend}>
      {Array.from({ length: Math.ceil(items.length / 2) }, (_, column) => (
        <View key={column} style={styles.column}>
          {items.slice(2 * column, 2 * column + 2)}
        </View>
      ))}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  legend: { gap: space.m, paddingHorizontal: space.m, paddingTop: 7 },
  column: { gap: 2 },
});
