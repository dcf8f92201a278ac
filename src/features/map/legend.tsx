import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Id, Weld } from '@/domain/records';
import { Row } from '@/ui/layout';
import { StatusDot } from '@/ui/status-badge';
import { Text } from '@/ui/text';
import { color, space } from '@/ui/tokens';

import type { Statuses } from '../statuses/use-statuses';

const LARGEST_TEXT = 1.5;

interface Props {
  welds: Weld[];
  statuses: Statuses;
  prefix: string;
}

/** Lists statuses that no weld has as well, so that it keeps its height as the work goes on. */
export const Legend = memo(function Legend({ welds, statuses, prefix }: Props): ReactElement {
  const counts = new Map<Id, number>();
  for (const { statusId } of welds) counts.set(statusId, (counts.get(statusId) ?? 0) + 1);
  const listed = statuses.all.filter(({ id, isHidden }) => !isHidden || counts.has(id));
  return (
    <View role="group" aria-label="Legend" style={styles.legend}>
      {listed.map((status) => (
        <Row key={status.id} gap="xs" style={styles.item}>
          <StatusDot status={status} size={18} />
          <Text variant="small" numberOfLines={1} maxFontSizeMultiplier={LARGEST_TEXT}>
            {counts.get(status.id) ?? 0} {status.name}
          </Text>
        </Row>
      ))}
      {prefix !== '' && (
        <Text variant="small" tone="inkSoft" maxFontSizeMultiplier={LARGEST_TEXT}>
          Pins omit “{prefix}”
        </Text>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.m,
    rowGap: 2,
    paddingHorizontal: space.m,
    paddingVertical: space.s,
    borderBottomWidth: 1,
    borderColor: color.rule,
  },
  item: { maxWidth: '100%' },
});
