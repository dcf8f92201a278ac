import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LastWeld } from '@/domain/welders/last-welds';
import { intervalEnd, type Reckoning } from '@/domain/welders/welder-warnings';
import {
  datedWeldText,
  intervalText,
  LAST_WELD_RULE,
  NO_PROCESS,
  SHARED_JOINT_RULE,
} from '@/domain/welders/welder-words';
import { Section } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Text } from '@/ui/text';
import { space } from '@/ui/tokens';

/** One row for each process, which opens that weld. */
export function LastWelds({
  lastWelds,
  intervalMonths,
  today,
}: Reckoning & { lastWelds: readonly LastWeld[] }): ReactElement {
  if (lastWelds.length === 0) {
    return (
      <Section title="Last recorded weld">
        <Text tone="textMuted">No weld with this stamp has a Date welded yet.</Text>
      </Section>
    );
  }
  const hasShared = lastWelds.some(({ shared }) => shared);
  return (
    <Section title="Last recorded weld">
      <View style={styles.rows}>
        {lastWelds.map((last) => {
          const { process, own, shared } = last;
          const end = intervalEnd(last, intervalMonths);
          return (
            <ListRow
              key={process}
              title={process ?? NO_PROCESS}
              detail={own && datedWeldText(own)}
              onPress={() => router.push(`/welds/${(own ?? shared)?.weldId}`)}
            >
              {shared && (
                <Text variant="small" tone="textMuted">{`Shared: ${datedWeldText(shared)}`}</Text>
              )}
              {end !== null && (
                <Text variant="label" tone={end < today ? 'warning' : 'text'}>
                  {intervalText(end, today)}
                </Text>
              )}
            </ListRow>
          );
        })}
      </View>
      <Text variant="small" tone="textMuted">
        {hasShared ? `${LAST_WELD_RULE} ${SHARED_JOINT_RULE}` : LAST_WELD_RULE}
      </Text>
    </Section>
  );
}

const styles = StyleSheet.create({ rows: { marginHorizontal: -space.l, marginTop: -space.m } });
