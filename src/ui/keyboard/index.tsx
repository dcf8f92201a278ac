import type { ReactElement } from 'react';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { AboveKeyboardProps } from './types';

export {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardProvider,
} from 'react-native-keyboard-controller';

export function AboveKeyboard({ children, onHeight }: AboveKeyboardProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardStickyView
      offset={{ opened: bottom }}
      onLayout={(event) => onHeight?.(event.nativeEvent.layout.height)}
    >
      {children}
    </KeyboardStickyView>
  );
}
