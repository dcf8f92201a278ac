import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { markStrokes, markupSize } from '@/domain/photos/markup';
import type { Mark } from '@/domain/records/photo-marks';

interface Props {
  marks: readonly Mark[];
  widthPx: number;
  heightPx: number;
}

/** Lies over a photo that covers the same box, and is cropped as that is. */
export function MarkupLayer({ marks, widthPx, heightPx }: Props): ReactElement | null {
  if (marks.length === 0) return null;
  const shape = { width: widthPx, height: heightPx };
  const { width, height } = markupSize(shape);
  return (
    <View testID="markup" aria-hidden style={[StyleSheet.absoluteFill, styles.layer]}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${width} ${height}`}
        preserveAspectRatio="xMidYMid slice"
      >
        {markStrokes(marks, shape).map((stroke, index) => (
          <Path
            key={index}
            d={stroke.path}
            fill="none"
            stroke={stroke.color}
            strokeWidth={stroke.width}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ layer: { overflow: 'hidden', pointerEvents: 'none' } });
