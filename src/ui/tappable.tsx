import type { ReactElement, ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { color, size } from './tokens';

export interface TappableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  onPress: () => void;
  /** For a control that appears under the finger, where a browser gives it a double tap's second half. */
  ignoresSecondTap?: boolean;
  style?: StyleProp<ViewStyle>;
  pressedStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

const tapCount = (event?: object): number =>
  (event as { detail?: number } | undefined)?.detail ?? 1;

/** What every control is made of: a gloved thumb's size, a role, and a visible press. */
export function Tappable({
  role = 'button',
  style,
  pressedStyle = styles.pressed,
  onPress,
  ignoresSecondTap,
  ...props
}: TappableProps): ReactElement {
  // react-native-web lets Space press buttons only; phones ignore this property.
  const keyboard = {
    onKeyDown(event: { key: string; preventDefault(): void }): void {
      if (event.key !== ' ' || role === 'button' || props.disabled) return;
      event.preventDefault();
      onPress();
    },
  };
  return (
    <Pressable
      {...props}
      {...keyboard}
      role={role}
      onPress={(event) => (ignoresSecondTap && tapCount(event) > 1) || onPress()}
      style={({ pressed }) => [
        styles.base,
        style,
        pressed && pressedStyle,
        props.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  base: { minHeight: size.target, minWidth: size.target },
  pressed: { backgroundColor: color.actionTint },
  disabled: { opacity: 0.45 },
});
