import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { boxBetween, type Box, type Point } from '@/lib/plane';
import { color } from '@/ui/tokens';
import type { OneFingerDrag } from '@/ui/zoom/use-zoom-gestures';

import { ANCHORED, OWN_LAYER } from './placing';

interface BoxDrag {
  /** In the window; null while none is being drawn. */
  box: SharedValue<Box | null>;
  gesture: OneFingerDrag;
}

/** One finger draws a box. A second finger drops it, and pans or zooms instead. */
export function useBoxDrag(onBox: (box: Box) => void): BoxDrag {
  const start = useSharedValue<Point | null>(null);
  const box = useSharedValue<Box | null>(null);

  const touch = (finger: Point): void => {
    'worklet';
    start.set(finger);
  };
  const follow = (finger: Point): boolean => {
    'worklet';
    const from = start.get();
    if (from) box.set(boxBetween(from, finger));
    return from !== null;
  };
  const drop = (isWanted: boolean): void => {
    'worklet';
    const drawn = box.get();
    start.set(null);
    box.set(null);
    if (drawn && isWanted) scheduleOnRN(onBox, drawn);
  };
  return { box, gesture: { touch, follow, drop } };
}

export function SelectionBox({ box }: Pick<BoxDrag, 'box'>): ReactElement {
  const position = useAnimatedStyle(() => {
    const { x, y, width, height } = box.get() ?? { x: 0, y: 0, width: 0, height: 0 };
    return { left: x, top: y, width, height, opacity: width + height > 0 ? 1 : 0 };
  });
  return <Animated.View style={[styles.box, position]} />;
}

const styles = StyleSheet.create({
  box: {
    ...ANCHORED,
    ...OWN_LAYER,
    borderWidth: 2,
    borderColor: color.action,
    backgroundColor: `${color.action}22`,
  },
});
