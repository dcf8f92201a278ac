import { memo, type ReactElement } from 'react';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import type { Scene } from '@/domain/map-scene';
import { pinLook, type MapWeld } from '@/domain/map-weld';
import { PIN } from '@/domain/pin-shape';
import { grown } from '@/domain/plane';
import type { Id } from '@/domain/records';
import { color } from '@/ui/tokens';

import type { Statuses } from '../statuses/use-statuses';
import { OWN_LAYER, pinStyles } from './pin-parts';

const DIAMETER = 2 * PIN.dotRadius;
const RINGED = DIAMETER + 12;

const extend = (paths: Map<Id, string>, id: Id, disc: string): unknown =>
  paths.set(id, (paths.get(id) ?? '') + disc);

interface Props {
  scene: Scene<MapWeld>;
  statuses: Statuses;
  selectedIds?: ReadonlySet<Id>;
  sheetWidth: SharedValue<number>;
}

/**
 * Every weld without a balloon, as one path for each status. Android keeps a bitmap of an SVG's
 * whole size, so this covers the part of the sheet near the window, never the zoomed sheet.
 */
export const DotsLayer = memo(function DotsLayer({
  scene,
  statuses,
  selectedIds,
  sheetWidth,
}: Props): ReactElement {
  const { area, dots } = scene;
  const sheet = grown(scene.sheet, RINGED / 2);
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
  const faces = new Map<Id, string>();
  const rims = new Map<Id, string>();
  const cores = new Map<Id, string>();
  let selected = '';
  for (const { weld, dot } of dots) {
    const disc = `M${(dot.x - x).toFixed(1)} ${(dot.y - y).toFixed(1)}h.1`;
    const { faceId, badgeId } = pinLook(weld);
    // Results that differ share one larger dot, above the plain ones.
    extend(badgeId ? cores : faces, faceId, disc);
    if (badgeId) extend(rims, badgeId, disc);
    if (selectedIds?.has(weld.id)) selected += disc;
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
  const byRarity = (paths: Map<Id, string>, diameter: number): ReactElement[] =>
    [...paths]
      .sort(([, a], [, b]) => b.length - a.length)
      .flatMap(([id, d]) => [
        discs(`${id} outline`, d, color.ink, diameter + 2),
        discs(id, d, statuses.of(id).colorHex, diameter),
      ]);
  return (
    <Animated.View
      testID="dots"
      aria-hidden
      style={[pinStyles.anchor, { ...OWN_LAYER, width, height }, position]}
    >
      <Svg width={width} height={height}>
        {selected !== '' && discs('selected', selected, color.action, RINGED)}
        {byRarity(faces, DIAMETER)}
        {byRarity(rims, DIAMETER + 6)}
        {byRarity(cores, DIAMETER - 2)}
      </Svg>
    </Animated.View>
  );
});
