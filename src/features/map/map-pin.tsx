import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { balloonShape, leaderEnd } from '@/domain/pin-shape';
import { distance, grown } from '@/domain/plane';
import type { Id, StatusLabel } from '@/domain/records';
import { weldName } from '@/domain/wording';
import { size } from '@/ui/tokens';

import {
  Balloon,
  leaderTransform,
  OWN_LAYER,
  PinDot,
  pinStyles,
  rounded,
  TOP_PIN,
} from './pin-parts';

const ACTIVATE = [{ name: 'activate' }];

/** Plain values only, so that a pin whose look is unchanged is not drawn again. */
interface Props {
  id: Id;
  code: string;
  text: string;
  /** The status in words, with all that stands beside it. */
  standing: string;
  status: StatusLabel;
  badge: StatusLabel | undefined;
  /** The dot's place on a sheet one unit wide. */
  unitX: number;
  unitY: number;
  /** From the dot to the balloon's top left. */
  offsetX: number;
  offsetY: number;
  sheetWidth: SharedValue<number>;
  isFeatured: boolean;
  /** Given while welds are being selected. */
  isSelected: boolean | undefined;
  isHeld: boolean;
  onActivate: (id: Id) => void;
}

/** Fingers reach it through the map's own gestures; keyboards and screen readers press it. */
export const MapPin = memo(function MapPin(props: Props): ReactElement {
  const { id, code, text, status, unitX, unitY, offsetX, offsetY, sheetWidth, onActivate } = props;
  const { badge, isFeatured, isSelected } = props;
  const position = useAnimatedStyle(() => ({
    transform: [{ translateX: unitX * sheetWidth.get() }, { translateY: unitY * sheetWidth.get() }],
  }));
  const { width, height } = balloonShape(text);
  const margin = (size.target - height) / 2;
  const target = grown({ x: offsetX, y: offsetY, width, height }, margin);
  const dot = { x: -target.x, y: -target.y };
  const balloon = { x: margin, y: margin, width, height };
  const end = leaderEnd(balloon, dot);
  // A long leader passes under the balloons nearer in, not across their text.
  const zIndex = Math.max(1, TOP_PIN - Math.round(distance(dot, end)));
  // In a browser, a click that no pointer made has a count of 0.
  const keyboard = { onClick: ({ detail }: { detail?: number }) => detail === 0 && onActivate(id) };
  return (
    <Animated.View
      {...keyboard}
      accessible
      role="button"
      aria-label={weldName(code, props.standing)}
      aria-pressed={isSelected}
      accessibilityState={{ selected: isSelected }}
      aria-current={isFeatured || undefined}
      accessibilityActions={ACTIVATE}
      onAccessibilityAction={() => onActivate(id)}
      style={[styles.pin, rounded(target), { zIndex }, props.isHeld && styles.leftBehind, position]}
    >
      <View style={pinStyles.anchor}>
        <View style={[pinStyles.leader, leaderTransform(dot, end)]} />
        <PinDot at={dot} code={code} />
        <Balloon
          at={balloon}
          text={text}
          status={status}
          badge={badge}
          isFeatured={isSelected ?? isFeatured}
        />
      </View>
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  pin: { ...OWN_LAYER, position: 'absolute' },
  leftBehind: { opacity: 0.3 },
});
