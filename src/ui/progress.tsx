import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { layout, Row, Stack } from './layout';
import { Text } from './text';
import { color } from './tokens';

/** A bar for work whose length is known (`fraction` from 0 to 1), a spinner otherwise. */
export function Progress({ label, fraction }: { label: string; fraction?: number }): ReactElement {
  const percent = fraction === undefined ? undefined : Math.round(fraction * 100);
  return (
    <Stack
      gap="s"
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
    >
      <Row>
        {percent === undefined && <ActivityIndicator color={color.action} aria-hidden />}
        <Text variant="label" style={layout.fill}>
          {label}
        </Text>
        {percent !== undefined && <Text variant="label">{percent}%</Text>}
      </Row>
      {percent !== undefined && (
        <View style={styles.track}>
          <View style={[styles.done, { width: `${percent}%` }]} />
        </View>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  track: { height: 10, borderWidth: 1, borderColor: color.action },
  done: { height: '100%', backgroundColor: color.action },
});
