import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import Svg, { Circle, G, Path, Rect, Text as SvgText } from 'react-native-svg';

import { Stack } from '@/ui/layout';
import { Text } from '@/ui/text';
import { color, font, space } from '@/ui/tokens';

const BALLOONS = [
  { label: '1', x: 62, y: 54, dotX: 124, dotY: 111 },
  { label: '2', x: 222, y: 42, dotX: 156, dotY: 111 },
];

/** The empty Projects list: a welded T-joint in section, and what to do first. */
export function Welcome(): ReactElement {
  return (
    <Stack gap="m" style={styles.welcome}>
      <Svg
        width="100%"
        height={Math.min(176, useWindowDimensions().height / 5)}
        viewBox="0 0 280 160"
        aria-hidden
      >
        <G stroke={color.text} strokeWidth={2} strokeLinejoin="round">
          <Rect x={30} y={118} width={220} height={20} fill={color.ground} />
          <Rect x={131} y={14} width={18} height={104} fill={color.ground} />
          <Path d="M131 94Q116 103 107 118H131ZM149 94Q164 103 173 118H149Z" fill={color.border} />
        </G>
        <Path d="M140 4V150" stroke={color.border} strokeDasharray="14 3 2 3" />
        {BALLOONS.map(({ label, x, y, dotX, dotY }) => (
          <G key={label}>
            <Path d={`M${dotX} ${dotY}L${x} ${y}`} stroke={color.action} strokeWidth={2} />
            <Circle cx={dotX} cy={dotY} r={4} fill={color.action} stroke={color.paper} />
            <Circle cx={x} cy={y} r={20} fill={color.action} />
            <SvgText
              x={x}
              y={y + 7}
              fill={color.paper}
              fontFamily={font.strong}
              fontSize={20}
              textAnchor="middle"
            >
              {label}
            </SvgText>
          </G>
        ))}
      </Svg>
      <Text role="heading" aria-level={2} variant="title" style={styles.centred}>
        No projects yet
      </Text>
      <Text tone="textMuted" style={styles.centred}>
        Pin welds on a drawing, inspect them and hand over a signed report, with no signal.
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  welcome: { alignSelf: 'center', maxWidth: 420, paddingTop: space.l },
  centred: { textAlign: 'center' },
});
