import type { ReactElement } from 'react';
import { StyleSheet, Text, View, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { balloonShape, PIN } from '@/domain/pin-shape';
import { CAP_HEIGHT } from '@/domain/pin-text';
import { distance, grown, type Box, type Point } from '@/domain/plane';
import type { StatusLabel } from '@/domain/records';
import { CUT_OUT } from '@/domain/standing';
import { inkOn, MARK_BOX, MARK_STROKE, STATUS_MARKS } from '@/domain/status-marks';
import { StatusDot } from '@/ui/status-badge';
import { color, font } from '@/ui/tokens';

const LINE_HEIGHT = 20;
/** A whole number, since browsers round a border's width down. */
const LEADER_HALO = 1;
const LEADER_WIDTH = PIN.outline + 2 * LEADER_HALO;
const LEADER_LENGTH = 64;
const RING = 4;
const BADGE = 20;

/** The stacking order that no pin at rest reaches. */
export const TOP_PIN = 500;

/** Lets a browser move a view without painting it again, as phones do anyway. */
export const OWN_LAYER = { willChange: 'transform' };

function placed({ x, y, width, height }: Box): ViewStyle {
  return { position: 'absolute', left: x, top: y, width, height };
}

export function rounded(box: Box): ViewStyle {
  return { ...placed(box), borderRadius: box.height / 2 };
}

/** Stretches and turns `pinStyles.leader` to run between two points. */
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

/** The dot on the joint, centred on `at`. */
export function PinDot({ at, code }: { at: Point; code: string }): ReactElement {
  const box = grown({ ...at, width: 0, height: 0 }, PIN.dotRadius + PIN.halo);
  return <View testID={`dot ${code}`} style={[rounded(box), pinStyles.dot]} />;
}

interface BalloonProps {
  /** Its top left. */
  at: Point;
  text: string;
  status: StatusLabel;
  /** A result that disagrees with the status. */
  badge?: StatusLabel;
  isFeatured: boolean;
}

/** Plain views and one small mark, because phones keep a bitmap for the whole area of each SVG. */
export function Balloon({ at, text, status, badge, isFeatured }: BalloonProps): ReactElement {
  const { width, height, textAt, mark } = balloonShape(text);
  const box = { ...at, width, height };
  const ink = inkOn(status.colorHex);
  const line = {
    left: at.x + textAt.x - width,
    top: at.y + textAt.y - (PIN.fontSize * CAP_HEIGHT + LINE_HEIGHT) / 2,
    width: 2 * width,
  };
  const corner = {
    x: at.x + width - BADGE / 2,
    y: at.y + height - BADGE * 0.75,
    width: BADGE,
    height: BADGE,
  };
  return (
    <>
      {isFeatured && <View style={[rounded(grown(box, PIN.halo + RING)), pinStyles.ring]} />}
      <View style={[rounded(box), pinStyles.balloon, { backgroundColor: status.colorHex }]} />
      <Text
        allowFontScaling={false}
        style={[pinStyles.text, line, { color: ink }, status === CUT_OUT && pinStyles.struck]}
      >
        {text}
      </Text>
      <Svg
        width={mark.width}
        height={mark.height}
        viewBox={`0 0 ${MARK_BOX} ${MARK_BOX}`}
        style={placed({ ...mark, x: at.x + mark.x, y: at.y + mark.y })}
      >
        <Path
          d={STATUS_MARKS[status.mark]}
          fill="none"
          stroke={ink}
          strokeWidth={MARK_STROKE}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
      {badge && (
        <View style={[rounded(corner), pinStyles.badge]}>
          <StatusDot status={badge} size={BADGE} />
        </View>
      )}
    </>
  );
}

export const pinStyles = StyleSheet.create({
  /** A point that a transform puts in place, with parts around it. */
  anchor: { position: 'absolute', left: 0, top: 0, pointerEvents: 'none' },
  leader: {
    ...placed({
      x: -LEADER_LENGTH / 2,
      y: -LEADER_WIDTH / 2,
      width: LEADER_LENGTH,
      height: LEADER_WIDTH,
    }),
    borderTopWidth: LEADER_HALO,
    borderBottomWidth: LEADER_HALO,
    borderColor: color.paper,
    backgroundColor: color.ink,
  },
  dot: { borderWidth: PIN.halo, borderColor: color.paper, backgroundColor: color.ink },
  ring: { backgroundColor: color.action },
  balloon: {
    borderWidth: PIN.outline,
    borderColor: color.ink,
    outlineStyle: 'solid',
    outlineWidth: PIN.halo,
    outlineColor: color.paper,
  },
  badge: { outlineStyle: 'solid', outlineWidth: PIN.halo, outlineColor: color.paper },
  struck: { textDecorationLine: 'line-through' },
  text: {
    position: 'absolute',
    fontFamily: font.strong,
    fontSize: PIN.fontSize,
    lineHeight: LINE_HEIGHT,
    textAlign: 'center',
    includeFontPadding: false,
  },
});
