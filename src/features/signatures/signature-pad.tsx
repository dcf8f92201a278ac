import type { Dispatch, ReactElement, SetStateAction } from 'react';
import { StyleSheet, View, type GestureResponderEvent, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { fitInk, STROKE_WIDTH, strokePath, type Stroke } from '@/domain/signature';
import { Text } from '@/ui/text';
import { color, space } from '@/ui/tokens';

interface Props {
  strokes: readonly Stroke[];
  onChange: Dispatch<SetStateAction<Stroke[]>>;
}

export function SignaturePad({ strokes, onChange }: Props): ReactElement {
  function start({ nativeEvent: { locationX: x, locationY: y } }: GestureResponderEvent): void {
    onChange((drawn) => [...drawn, [{ x, y }]]);
  }

  function extend({
    nativeEvent: { locationX: x, locationY: y, touches },
  }: GestureResponderEvent): void {
    // A second touch is the side of a hand, and would draw a line across the pad.
    if (touches.length > 1) return;
    onChange((drawn) => [...drawn.slice(0, -1), [...(drawn.at(-1) ?? []), { x, y }]]);
  }

  return (
    <View
      testID="signature-pad"
      role="img"
      aria-label="Signature pad"
      style={[styles.pad, NO_PANNING]}
      onLayout={({ nativeEvent: { layout } }) => onChange((drawn) => fitInk(drawn, layout))}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={start}
      onResponderMove={extend}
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
