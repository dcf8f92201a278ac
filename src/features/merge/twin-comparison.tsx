import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TWIN_LETTERS, type TwinWeld } from '@/domain/merge/merge';
import { groupBy } from '@/lib/group-by';
import { layout, Row, Stack } from '@/ui/layout';
import { Text } from '@/ui/text';

import { PinLetter, PinsCloseUp } from './pins-close-up';

/** Two welds with one ID: where each is pinned, and what was found on it. */
export function TwinComparison({ welds }: { welds: TwinWeld[] }): ReactElement {
  const pins = welds.flatMap(({ place }, at) =>
    place ? { ...place, letter: TWIN_LETTERS[at]! } : [],
  );
  return (
    <Stack gap="s">
      {[...groupBy(pins, ({ sheet }) => sheet.imagePath).values()].map((onSheet, at) => (
        <PinsCloseUp key={at} sheet={onSheet[0]!.sheet} pins={onSheet} />
      ))}
      {welds.map(({ device, facts, results }, at) => (
        <Row key={at} style={styles.weld}>
          <PinLetter letter={TWIN_LETTERS[at]!} />
          <View style={layout.fill}>
            <Text variant="label">{device}</Text>
            <Text variant="small" tone="textMuted">
              {facts}
            </Text>
            <Text variant="small">{results.join('\n') || 'Not inspected yet'}</Text>
          </View>
        </Row>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({ weld: { alignItems: 'flex-start' } });
