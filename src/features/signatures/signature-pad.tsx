import { useRef, type Dispatch, type ReactElement, type SetStateAction } from 'react';
import { StyleSheet, View, type GestureResponderEvent, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { fitInk, STROKE_WIDTH, strokePath, type Stroke } from '@/domain/inspectors/signature';
import type { Point } from '@/lib/plane';
import { KeyPen } from '@/ui/key-pen';
import { Text } from '@/ui/text';
import { color, space } from '@/ui/tokens';
import { useNoFling } from '@/ui/use-no-fling';

interface Props {
  strokes: readonly Stroke[];
  onChange: Dispatch<SetStateAction<Stroke[]>>;
}

export function SignaturePad({ strokes, onChange }: Props): ReactElement {
  const pad = useRef<View>(null);
  useNoFling(pad);
  // The touch that draws, and the pad's corner on the page when it came down.
  const pen = useRef({ identifier: '', left: 0, top: 0 });
  const start = (at: Point): void => onChange((drawn) => [...drawn, [at]]);
  const extend = (to: Point): void =>
    onChange((drawn) => [...drawn.slice(0, -1), [...(drawn.at(-1) ?? []), to]]);

  function putDown({ nativeEvent }: GestureResponderEvent): void {
    const { identifier, pageX, pageY, locationX, locationY } = nativeEvent;
    pen.current = { identifier, left: pageX - locationX, top: pageY - locationY };
    start({ x: locationX, y: locationY });
  }

  function follow({ nativeEvent }: GestureResponderEvent): void {
    const { identifier, pageX, pageY, touches } = nativeEvent;
    // A second touch is the side of a hand, and would draw a line across the pad.
    if (touches.length > 1 || identifier !== pen.current.identifier) return;
    // Not `locationX`, which Android counts from whichever view is under the finger now.
    extend({ x: pageX - pen.current.left, y: pageY - pen.current.top });
  }

  return (
    <View
      ref={pad}
      testID="signature-pad"
      role="group"
      aria-label="Signature pad"
      style={[styles.pad, NO_PANNING]}
      onLayout={({ nativeEvent: { layout } }) => onChange((drawn) => fitInk(drawn, layout))}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={putDown}
      onResponderMove={follow}
    >
      <View style={styles.contents}>
        <View style={styles.line}>
          <Text variant="small" tone="textMuted">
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
      stroke={color.text}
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
  contents: { flex: 1, pointerEvents: 'none' },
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
