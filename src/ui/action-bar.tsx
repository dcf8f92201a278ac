import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { barStyles, useIsBarBeside } from './bar-layout';
import { AboveKeyboard } from './keyboard';
import type { AboveKeyboardProps } from './keyboard/types';
import { BarText } from './large-text';
import { layout, Stack } from './layout';
import { space } from './tokens';

/** The main actions, under the thumb and above the keyboard. */
export function ActionBar({ children, onHeight }: AboveKeyboardProps): ReactElement {
  const isBeside = useIsBarBeside();
  return (
    <AboveKeyboard onHeight={(height) => onHeight?.(isBeside ? 0 : height)}>
      <View style={isBeside ? barStyles.beside : barStyles.below}>
        <Stack gap="s" style={[layout.column, styles.content]}>
          <BarText>{children}</BarText>
        </Stack>
      </View>
    </AboveKeyboard>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.l, paddingVertical: space.m },
});
