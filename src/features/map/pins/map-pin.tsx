import { memo, type ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { balloonShape, leaderEnd } from '@/domain/pins/pin-shape';
import type { Id, StatusLabel } from '@/domain/records';
import { distance, grown } from '@/lib/plane';
import { size } from '@/ui/tokens';

import { OWN_LAYER } from '../placing';
import { Balloon, Ring } from './balloon';
import { Stem } from './stem';

/** A z-index above that of every pin at rest. */
export const TOP_PIN = 500;

const ACTIVATE = [{ name: 'activate' }];

/** Primitive values only, for `memo`: when one pin changes, every pin's element is created again. */
interface Props {
  id: Id;
  code: string;
  text: string;
  /** For screen readers: the ID and the status. */
  name: string;
  status: StatusLabel;
  /** The dot's place on the sheet. */
  left: `${number}%`;
  top: `${number}%`;
  /** From the dot to the balloon's top left. */
  offsetX: number;
  offsetY: number;
  isFeatured: boolean;
  /** Given while welds are being selected. */
  isSelected: boolean | undefined;
  isHeld: boolean;
  onActivate: (id: Id) => void;
}

/** Fingers reach it through the map's own gestures; keyboards and screen readers press it. */
export const MapPin = memo(function MapPin(props: Props): ReactElement {
  const { id, code, text, status, isFeatured, isSelected, onActivate } = props;
  const { width, height } = balloonShape(text);
  const inset = (size.target - height) / 2;
  const target = grown({ x: props.offsetX, y: props.offsetY, width, height }, inset);
  const balloon = { x: inset, y: inset, width, height };
  const dot = { x: -target.x, y: -target.y };
  const end = leaderEnd(balloon, dot);
  const leaderLength = Math.round(distance(dot, end));
  const place: ViewStyle = {
    left: props.left,
    top: props.top,
    marginLeft: target.x,
    marginTop: target.y,
    width: target.width,
    // A long leader passes under the balloons nearer in, not across their text.
    zIndex: Math.max(1, TOP_PIN - leaderLength),
  };
  // In a browser, a click that no pointer made has a count of 0.
  const keyboard = { onClick: ({ detail }: { detail?: number }) => detail === 0 && onActivate(id) };
  return (
    <View
      {...keyboard}
      accessible
      role="button"
      aria-label={props.name}
      aria-pressed={isSelected}
      accessibilityState={{ selected: isSelected }}
      aria-current={isFeatured || undefined}
      accessibilityActions={ACTIVATE}
      onAccessibilityAction={() => onActivate(id)}
      onAccessibilityTap={() => onActivate(id)}
      style={[styles.pin, place, props.isHeld && styles.leftBehind]}
    >
      <Stem code={code} dotX={dot.x} dotY={dot.y} endX={end.x} endY={end.y} />
      {(isSelected ?? isFeatured) && <Ring around={balloon} />}
      <Balloon inset={inset} text={text} status={status} />
    </View>
  );
});

const styles = StyleSheet.create({
  pin: {
    ...OWN_LAYER,
    position: 'absolute',
    height: size.target,
    borderRadius: size.target / 2,
    pointerEvents: 'box-only',
  },
  leftBehind: { opacity: 0.3 },
});
