import type { Dispatch, ReactElement, SetStateAction } from 'react';
import { StyleSheet, View, type GestureResponderEvent, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { Point } from '@/domain/plane';
import { fitInk, STROKE_WIDTH, strokePath, type Stroke } from '@/domain/signature';
import { KeyPen } from '@/ui/key-pen';
import { Text } from '@/ui/text';
import { color, space } from '@/ui/tokens';

interface Props {
  strokes: readonly Stroke[];
  onChange: Dispatch<SetStateAction<Stroke[]>>;
}

const placeOf = ({ nativeEvent }: GestureResponderEvent): Point => ({
  x: nativeEvent.locationX,
  y: nativeEvent.locationY,
});

export function SignaturePad({ strokes, onChange }: Props): ReactElement {
  const start = (at: Point): void => onChange((drawn) => [...drawn, [at]]);
  const extend = (to: Point): void =>
    onChange((drawn) => [...drawn.slice(0, -1), [...(drawn.at(-1) ?? []), to]]);

  function follow(event: GestureResponderEvent): void {
    // A second touch is the side of a hand, and would draw a line across the pad.
    if (event.nativeEvent.touches.length <= 1) extend(placeOf(event));
  }

  return (
    <View
      testID="signature-pad"
      role="group"
      aria-label="Signature pad"
      style={[styles.pad, NO_PANNING]}
      onLayout={({ nativeEvent: { layout } }) => onChange((drawn) => fitInk(drawn, layout))}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={(event) => start(placeOf(event))}
      onResponderMove={follow}
    >
      <View style={styles.face}>
        <View style={styles.line}>
          <Text variant="small" tone="inkSoft">
            Sign above the line
          </Text>
        </View>
        <Svg width="100%" height="100%">
          {strokes.map((stroke, index) => (
            <InkPath key={index} path={strokePath(stroke)} width={STROKE_WIDTH} />
          ))}
        </Svg>
      </View>
      <KeyPen onStart={start} onMove={extend} />
    </View>
  );
}

export function InkPath({ path, width }: { path: string; width: number }): ReactElement {
  return (
    <Path
      d={path}
      fill="none"
      stroke={color.ink}
      strokeWidth={width}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

/** For browsers; phones ignore it. */
const NO_PANNING = { touchAction: 'none', userSelect: 'none' } as ViewStyle;

const styles = StyleSheet.create({
  pad: { flex: 1, overflow: 'hidden' },
  // Touches must land on the pad itself, or their coordinates would count from a child's corner.
  face: { flex: 1, pointerEvents: 'none' },
  line: {
    position: 'absolute',
    top: '65%',
    left: space.xl,
    right: space.xl,
    paddingTop: space.xs,
    borderTopWidth: 1,
    borderColor: color.border,
  },
});
