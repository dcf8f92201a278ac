import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AboveKeyboard } from './keyboard';
import type { AboveKeyboardProps } from './keyboard/types';
import { BarText } from './large-text';
import { layout, Stack } from './layout';
import { color, space } from './tokens';

/** The main actions, under the thumb and above the keyboard. */
export function ActionBar({ children, onHeight }: AboveKeyboardProps): ReactElement {
  return (
    <AboveKeyboard onHeight={onHeight}>
      <View style={styles.bar}>
        <Stack gap="s" style={[layout.column, styles.content]}>
          <BarText>{children}</BarText>
        </Stack>
      </View>
    </AboveKeyboard>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, borderColor: color.rule, backgroundColor: color.paper },
  content: { paddingHorizontal: space.l, paddingVertical: space.m },
});
