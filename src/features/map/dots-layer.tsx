import { memo, type ReactElement } from 'react';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import type { Scene } from '@/domain/map-scene';
import { PIN } from '@/domain/pin-shape';
import { grown } from '@/domain/plane';
import type { Id, Weld } from '@/domain/records';
import { color } from '@/ui/tokens';

import type { Statuses } from '../statuses/use-statuses';
import { OWN_LAYER, pinStyles } from './pin-parts';

const DIAMETER = 2 * PIN.dotRadius;

interface Props {
  scene: Scene<Weld>;
  statuses: Statuses;
  sheetWidth: SharedValue<number>;
}

/**
 * Every weld without a balloon, as one path for each status. Android keeps a bitmap of an SVG's
 * whole size, so this covers the part of the sheet near the window, never the zoomed sheet.
 */
export const DotsLayer = memo(function DotsLayer({
  scene,
  statuses,
  sheetWidth,
}: Props): ReactElement {
  const { area, dots } = scene;
  const sheet = grown(scene.sheet, DIAMETER);
  const [x, y] = [Math.max(area.x, sheet.x), Math.max(area.y, sheet.y)];
  const width = Math.min(area.x + area.width, sheet.x + sheet.width) - x;
  const height = Math.min(area.y + area.height, sheet.y + sheet.height) - y;

  const drawnWidth = scene.sheet.width;
  const position = useAnimatedStyle(() => {
    const scale = sheetWidth.get() / drawnWidth;
    const translateX = (x + width / 2) * scale - width / 2;
    const translateY = (y + height / 2) * scale - height / 2;
    return { transform: [{ translateX }, { translateY }, { scale }] };
  });

  // A stroke of almost no length with round ends is a disc.
  const paths = new Map<Id, string>();
  for (const { weld, dot } of dots) {
    const disc = `M${(dot.x - x).toFixed(1)} ${(dot.y - y).toFixed(1)}h.1`;
    paths.set(weld.statusId, (paths.get(weld.statusId) ?? '') + disc);
  }
  const discs = (key: string, d: string, stroke: string, diameter: number): ReactElement => (
    <Path
      key={key}
      d={d}
      fill="none"
      stroke={stroke}
      strokeWidth={diameter}
      strokeLinecap="round"
    />
  );
  // The rarest status goes on top, so that one reject shows among a thousand accepts.
  const byRarity = [...paths].sort(([, a], [, b]) => b.length - a.length);
  return (
    <Animated.View
      testID="dots"
      aria-hidden
      style={[pinStyles.anchor, { ...OWN_LAYER, width, height }, position]}
    >
      <Svg width={width} height={height}>
        {byRarity.flatMap(([id, d]) => [
          discs(`${id} outline`, d, color.ink, DIAMETER + 2),
          discs(id, d, statuses.of(id).colorHex, DIAMETER),
        ])}
      </Svg>
    </Animated.View>
  );
});
