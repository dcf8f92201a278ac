import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  type SharedValue,
} from 'react-native-reanimated';

import type { MapWeld } from '@/domain/map/map-weld';
import type { PinPart } from '@/domain/pins/pin-arrangement';
import type { Pin } from '@/domain/pins/pin-geometry';
import { leaderEnd } from '@/domain/pins/pin-shape';
import type { StatusLabel } from '@/domain/records';
import { boxAround, pointOn, type Box, type Point } from '@/lib/plane';

import { ANCHORED } from '../placing';
import { Balloon, Ring } from './balloon';
import { TOP_PIN } from './map-pin';
import { leaderTransform, stemStyles } from './stem';

interface Props {
  pin: Pin<MapWeld>;
  status: StatusLabel;
  part: PinPart;
  sheet: Box;
  place: SharedValue<Point>;
}

function shiftTo({ x, y }: Point): { transform: [{ translateX: number }, { translateY: number }] } {
  'worklet';
  return { transform: [{ translateX: x }, { translateY: y }] };
}

/** The pin under the finger during a drag. */
export function HeldPin({
  pin: { dot, balloon, text },
  status,
  part,
  sheet,
  place,
}: Props): ReactElement {
  const now = useDerivedValue(() => {
    const to = pointOn(sheet, place.get());
    if (part === 'balloon') return { dot, balloon: boxAround(to, balloon) };
    const corner = { x: balloon.x + to.x - dot.x, y: balloon.y + to.y - dot.y };
    return { dot: to, balloon: { ...balloon, ...corner } };
  });
  const atLeader = useAnimatedStyle(() => {
    const held = now.get();
    return leaderTransform(held.dot, leaderEnd(held.balloon, held.dot));
  });
  const atDot = useAnimatedStyle(() => shiftTo(now.get().dot));
  const atBalloon = useAnimatedStyle(() => shiftTo(now.get().balloon));
  return (
    <View aria-hidden style={styles.held}>
      <Animated.View style={[stemStyles.leader, atLeader]} />
      <Animated.View testID="dot in hand" style={[stemStyles.dot, atDot]} />
      <Animated.View style={[styles.balloon, atBalloon]}>
        <Ring around={{ ...balloon, x: 0, y: 0 }} />
        <Balloon inset={0} text={text} status={status} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({ held: { ...ANCHORED, zIndex: TOP_PIN }, balloon: ANCHORED });
