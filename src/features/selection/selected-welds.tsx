import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SelectedWeld } from '@/data/queries/welds/welds';
import { tallyOf } from '@/domain/statuses/tally';
import { unbroken } from '@/domain/records/wording';
import { Text } from '@/ui/text';
import { color, size, space } from '@/ui/tokens';

import { StatusTally } from '@/app-kit/labels/status-tally';

const NAMED = 12;

/** Which welds a form is about to change, and their statuses as they are now. */
export function SelectedWelds({ welds }: { welds: readonly SelectedWeld[] }): ReactElement {
  const named = welds.slice(0, NAMED).map(({ code }) => unbroken(code));
  return (
    <View role="group" aria-label="Present statuses" style={styles.box}>
      <Text variant="small">
        {named.join(', ')}
        {welds.length > NAMED && ` and ${welds.length - NAMED} more`}
      </Text>
      <StatusTally tally={tallyOf(welds)} />
    </View>
  );
}

const styles = StyleSheet.create({
  box: { padding: space.m, borderRadius: size.radius, backgroundColor: color.ground },
});
