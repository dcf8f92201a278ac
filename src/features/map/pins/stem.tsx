import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { PIN } from '@/domain/pins/pin-shape';
import { distance, type Point } from '@/lib/plane';
import { color } from '@/ui/tokens';

import { ROUND } from '../placing';

/** A whole number, since browsers round a border's width down. */
const LEADER_HALO = 1;
const LEADER_WIDTH = PIN.outline + 2 * LEADER_HALO;
const LEADER_LENGTH = 64;
const DOT_RADIUS = PIN.dotRadius + PIN.halo;

/** Stretches and turns `stemStyles.leader` to run between two points. */
export function leaderTransform(from: Point, to: Point): ViewStyle {
  'worklet';
  return {
    transform: [
      { translateX: (from.x + to.x) / 2 },
      { translateY: (from.y + to.y) / 2 },
      { rotate: `${Math.atan2(to.y - from.y, to.x - from.x)}rad` },
      { scaleX: Math.max(0.01, distance(from, to) / LEADER_LENGTH) },
    ],
  };
}

interface Props {
  code: string;
  dotX: number;
  dotY: number;
  endX: number;
  endY: number;
}

/** The dot on the joint, and the leader from there to the balloon. */
export function Stem({ code, dotX, dotY, endX, endY }: Props): ReactElement {
  const line = leaderTransform({ x: dotX, y: dotY }, { x: endX, y: endY });
  return (
    <>
      <View style={[stemStyles.leader, line]} />
      <View testID={`dot ${code}`} style={[stemStyles.dot, { left: dotX, top: dotY }]} />
    </>
  );
}

/** Both are centred on their parent's top left. */
export const stemStyles = StyleSheet.create({
  leader: {
    position: 'absolute',
    left: -LEADER_LENGTH / 2,
    top: -LEADER_WIDTH / 2,
    width: LEADER_LENGTH,
    height: LEADER_WIDTH,
    borderTopWidth: LEADER_HALO,
    borderBottomWidth: LEADER_HALO,
    borderColor: color.paper,
    backgroundColor: color.text,
  },
  dot: {
    ...ROUND,
    margin: -DOT_RADIUS,
    width: 2 * DOT_RADIUS,
    height: 2 * DOT_RADIUS,
    borderWidth: PIN.halo,
    borderColor: color.paper,
    backgroundColor: color.text,
  },
});
