import type { ReactElement, ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { admitPress } from './double-tap/touch-events';
import { color, size } from './tokens';

export interface TappableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  onPress: () => void;
  /** Accepts both taps of a double tap, as zoom and Undo do. Other controls ignore the second. */
  repeats?: boolean;
  style?: StyleProp<ViewStyle>;
  pressedStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control: a target large enough for gloves, a role, and a pressed state. */
export function Tappable({
  role = 'button',
  style,
  pressedStyle = styles.pressed,
  onPress,
  repeats,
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
      onPress={(event) => admitPress(event, repeats ? props['aria-label'] : undefined) && onPress()}
      // Without this, VoiceOver presses by a touch that looks like a finger's.
      onAccessibilityTap={props.disabled ? undefined : () => onPress()}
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
