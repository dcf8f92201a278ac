import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layout, Stack } from './layout';
import { color, space } from './tokens';

/** The main actions, under the thumb and above the keyboard. */
export function ActionBar({
  children,
  onLayout,
}: Pick<ViewProps, 'children' | 'onLayout'>): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardStickyView offset={{ opened: bottom }}>
      <View style={styles.bar} onLayout={onLayout}>
        <Stack gap="s" style={[layout.column, styles.content]}>
          {children}
        </Stack>
      </View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, borderColor: color.rule, backgroundColor: color.paper },
  content: { paddingHorizontal: space.l, paddingVertical: space.m },
});
