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
  /** Takes both halves of a double tap, as zoom and Undo do. Any other control takes one. */
  repeats?: boolean;
  style?: StyleProp<ViewStyle>;
  pressedStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** What every control is made of: a gloved thumb's size, a role, and a visible press. */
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
