import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './text';
import { color, space } from './tokens';

/** A word stamped on a record, such as Sample or Archived. */
export function Tag({ label }: { label: string }): ReactElement {
  return (
    <View style={styles.tag}>
      <Text variant="caption" maxFontSizeMultiplier={1.5}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    paddingHorizontal: space.s,
    paddingVertical: 2,
    borderWidth: 1,
    borderColor: color.text,
    borderRadius: 2,
  },
});
