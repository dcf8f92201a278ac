import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Standing } from '@/domain/records';
import { secondLook } from '@/domain/standing';
import { StatusDot } from '@/ui/status-dot';

import type { Statuses } from './statuses';

interface Props {
  weld: Pick<Standing, 'statusId' | 'listedUnder'>;
  /** Handed in, since every row of a list has them already. */
  statuses: Statuses;
  size: number;
}

/** A weld's status, with a smaller dot for a result that disagrees or for a cut-out. */
export function StandingDots({ weld, statuses, size }: Props): ReactElement {
  const second = secondLook(weld);
  const first = <StatusDot status={statuses.of(weld.statusId)} size={size} />;
  if (!second) return first;
  return (
    <View>
      {first}
      <View style={styles.second}>
        <StatusDot status={statuses.of(second)} size={size * 0.65} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ second: { position: 'absolute', right: -7, bottom: -7 } });
