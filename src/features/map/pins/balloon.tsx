import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { balloonShape, PIN } from '@/domain/pins/pin-shape';
import { CAP_HEIGHT } from '@/domain/pins/pin-text';
import type { StatusLabel } from '@/domain/records';
import { textColorOn, MARK_BOX, MARK_STROKE, STATUS_MARKS } from '@/domain/records/status-marks';
import { CUT_OUT } from '@/domain/statuses/fixed-statuses';
import { grown, type Box } from '@/lib/plane';
import { color, font } from '@/ui/tokens';

import { ROUND, spanning } from '../placing';

const LINE_HEIGHT = 20;
const RING = 4;

/** Goes under the balloon of a weld that is selected or featured. */
export function Ring({ around }: { around: Box }): ReactElement {
  return <View style={[styles.ring, spanning(grown(around, PIN.halo + RING))]} />;
}

interface Props {
  /** From its parent's top, and from its left. */
  inset: number;
  text: string;
  status: StatusLabel;
}

/** Plain views and one small mark, because phones keep a bitmap for the whole area of each SVG. */
export function Balloon({ inset, text, status }: Props): ReactElement {
  const { width, height, textAt, mark } = balloonShape(text);
  const textColor = textColorOn(status.colorHex);
  const fill = { left: inset, top: inset, width, height, backgroundColor: status.colorHex };
  const line = {
    left: inset + textAt.x - width,
    top: inset + textAt.y - (PIN.fontSize * CAP_HEIGHT + LINE_HEIGHT) / 2,
    width: 2 * width,
    color: textColor,
  };
  return (
    <>
      <View style={[styles.fill, fill]} />
      <Text
        allowFontScaling={false}
        style={[styles.text, line, status === CUT_OUT && styles.struck]}
      >
        {text}
      </Text>
      <Svg
        width={mark.width}
        height={mark.height}
        viewBox={`0 0 ${MARK_BOX} ${MARK_BOX}`}
        style={[styles.mark, { left: inset + mark.x, top: inset + mark.y }]}
      >
        <Path
          d={STATUS_MARKS[status.mark]}
          fill="none"
          stroke={textColor}
          strokeWidth={MARK_STROKE}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </>
  );
}

const halo = { outlineStyle: 'solid', outlineWidth: PIN.halo, outlineColor: color.paper } as const;

const styles = StyleSheet.create({
  ring: { ...ROUND, backgroundColor: color.action },
  fill: { ...ROUND, ...halo, borderWidth: PIN.outline, borderColor: color.text },
  text: {
    position: 'absolute',
    fontFamily: font.strong,
    fontSize: PIN.fontSize,
    lineHeight: LINE_HEIGHT,
    textAlign: 'center',
    includeFontPadding: false,
  },
  struck: { textDecorationLine: 'line-through' },
  // Chromium paints a clipped SVG again on every frame of a zoom.
  mark: { position: 'absolute', overflow: 'visible' },
});
