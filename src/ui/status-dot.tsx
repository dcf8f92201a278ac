import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import type { StatusLabel } from '@/domain/records';
import { textColorOn, MARK_BOX, MARK_STROKE, STATUS_MARKS } from '@/domain/records/status-marks';

import { color } from './tokens';

type Look = Pick<StatusLabel, 'colorHex' | 'mark'>;

const MARGIN = 3.5;
const SIDE = MARK_BOX + 2 * MARGIN;

/** A status's colour and mark, without its name. */
export function StatusDot({ status, size = 26 }: { status: Look; size?: number }): ReactElement {
  return (
    <Svg
      width={size}
      height={size}
      viewBox={`${-MARGIN} ${-MARGIN} ${SIDE} ${SIDE}`}
      aria-hidden
      style={styles.dot}
    >
      <Circle
        cx={MARK_BOX / 2}
        cy={MARK_BOX / 2}
        r={SIDE / 2 - 0.5}
        fill={status.colorHex}
        stroke={color.text}
      />
      <Path
        d={STATUS_MARKS[status.mark]}
        fill="none"
        stroke={textColorOn(status.colorHex)}
        strokeWidth={MARK_STROKE}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}

const styles = StyleSheet.create({ dot: { flexShrink: 0 } });
