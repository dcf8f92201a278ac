import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { layout } from '@/ui/layout';

/** Valid CSS, which the library's type leaves out. */
const SCROLL_BOTH_WAYS = 'pan-x pan-y' as 'pan-x';

interface Props {
  least: number;
  most: number;
  onPinched: (factor: number) => void;
  children: ReactNode;
}

/** Scales its content during a pinch, then reports the factor so that it can be laid out again. */
export function PinchArea({ least, most, onPinched, children }: Props): ReactElement {
  const factor = useSharedValue(1);
  const stretched = useAnimatedStyle(() => ({ transform: [{ scale: factor.get() }] }));
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onUpdate(({ scale }) => factor.set(Math.max(least, Math.min(most, scale))))
    .onEnd(({ scale }) => onPinched(scale))
    .onFinalize(() => factor.set(1));
  return (
    <GestureDetector gesture={pinch} touchAction={SCROLL_BOTH_WAYS}>
      <View style={styles.area} collapsable={false}>
        <Animated.View style={[layout.fill, styles.fromCorner, stretched]}>
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, overflow: 'hidden' },
  // Lines of text start there, and it is the corner that the new layout keeps in place.
  fromCorner: { transformOrigin: 'top left' },
});
