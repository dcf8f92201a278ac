import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { StatusTally } from '@/app-kit/labels/status-tally';
import type { SelectedWeld } from '@/data/queries/welds/welds';
import { firstFew, unbroken } from '@/domain/records/wording';
import { tallyOf } from '@/domain/statuses/tally';
import { Text } from '@/ui/text';
import { color, size, space } from '@/ui/tokens';

const NAMED = 12;

/** Which welds a form is about to change, and their statuses as they are now. */
export function SelectedWelds({ welds }: { welds: readonly SelectedWeld[] }): ReactElement {
  const codes = welds.map(({ code }) => code);
  return (
    <View role="group" aria-label="Present statuses" style={styles.box}>
      <Text variant="small">
        {firstFew(codes, NAMED, { formatName: unbroken, formatCount: String })}
      </Text>
      <StatusTally tally={tallyOf(welds)} />
    </View>
  );
}

const styles = StyleSheet.create({
  box: { padding: space.m, borderRadius: size.radius, backgroundColor: color.ground },
});
