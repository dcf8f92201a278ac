import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useStatuses } from '@/app-kit/labels/use-statuses';
import type { MapWeld } from '@/domain/map/map-weld';
import { tallyOf } from '@/domain/statuses/tally';
import { Row } from '@/ui/layout';
import { StatusDot } from '@/ui/status-dot';
import { Text } from '@/ui/text';
import { space } from '@/ui/tokens';

import { LARGEST_STRIP_TEXT } from './map-strip';

interface Props {
  welds: MapWeld[];
  prefix: string;
}

const words = { variant: 'caption', maxFontSizeMultiplier: LARGEST_STRIP_TEXT } as const;

/** The statuses that the shown welds have. Three lines fit the strip; more would scroll. */
export function Legend({ welds, prefix }: Props): ReactElement {
  const statuses = useStatuses();
  const tally = tallyOf(welds);
  const note = welds.length === 0 ? 'No welds' : prefix && `Pins omit “${prefix}”`;
  return (
    <ScrollView role="group" aria-label="Legend" tabIndex={0} contentContainerStyle={styles.legend}>
      {statuses.lines
        .filter(({ id }) => tally[id])
        .map((status) => (
          <Row key={status.id} gap="xs">
            <StatusDot status={status} size={16} />
            <Text {...words} style={styles.tight}>
              {tally[status.id]} {status.name}
            </Text>
          </Row>
        ))}
      {note !== '' && (
        <Text {...words} tone="textMuted" style={styles.tight}>
          {note}
        </Text>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    columnGap: space.s,
    paddingLeft: space.s,
  },
  tight: { letterSpacing: 0 },
});
