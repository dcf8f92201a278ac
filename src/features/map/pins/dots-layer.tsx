import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { type SharedValue } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import type { Statuses } from '@/app-kit/labels/statuses';
import { useStatuses } from '@/app-kit/labels/use-statuses';
import type { MapWeld } from '@/domain/map/map-weld';
import { PIN } from '@/domain/pins/pin-shape';
import type { Id } from '@/domain/records';
import { grown, sharedPart, type Box } from '@/lib/plane';
import { color } from '@/ui/tokens';
import type { MapView, Viewport } from '@/ui/zoom/view';

import type { Dot, Scene } from '../map-scene';
import { ANCHORED, OWN_LAYER } from '../placing';
import { usePlacement } from '../use-placement';

const DIAMETER = 2 * PIN.dotRadius;
const RINGED = DIAMETER + 12;
/** Paths count in tenths of a dp, because whole numbers are far quicker to write and to read. */
const FINE = 10;

interface Props {
  viewport: Viewport;
  live: SharedValue<MapView>;
  scene: Scene<MapWeld>;
  selectedIds?: ReadonlySet<Id>;
}

/**
 * Every weld without a balloon, as one path for each status. Android keeps a bitmap of an SVG's
 * whole size, so this covers the part of the sheet near the window, never the zoomed sheet.
 */
export function DotsLayer(props: Props): ReactElement | null {
  const { area, sheet, dots } = props.scene;
  if (dots.length === 0) return null;
  const box = sharedPart(area, grown(sheet, RINGED / 2));
  // The key remounts it with the right transform; an update would apply that a frame late.
  return (
    <Patch key={[sheet.width, box.x, box.y, box.width, box.height].join()} {...props} box={box} />
  );
}

function Patch({ viewport, live, scene, selectedIds, box }: Props & { box: Box }): ReactElement {
  const statuses = useStatuses();
  const { sheet, dots } = scene;
  const { x, y, width, height } = box;
  const region = {
    x: x / sheet.width,
    y: y / sheet.height,
    width: width / sheet.width,
    height: height / sheet.height,
  };
  const position = usePlacement(viewport, live, region, box);
  const fills = fillsOf(dots, statuses);
  const selected = selectedIds && dots.filter(({ weld }) => selectedIds.has(weld.id));
  return (
    <Animated.View testID="dots" aria-hidden style={[styles.patch, { width, height }, position]}>
      <Svg
        width={width}
        height={height}
        viewBox={[x, y, width, height].map((n) => n * FINE).join(' ')}
      >
        {selected?.[0] && (
          <Discs d={selected.map(discAt).join('')} stroke={color.action} diameter={RINGED} />
        )}
        {fills}
      </Svg>
    </Animated.View>
  );
}

/** A stroke of almost no length with round ends is a disc. */
const discAt = ({ dot }: Dot<MapWeld>): string =>
  `M${Math.round(dot.x * FINE)} ${Math.round(dot.y * FINE)}h1`;

/** A component, so that a path which has not changed is not drawn again. */
function Discs({
  d,
  stroke,
  diameter,
}: {
  d: string;
  stroke: string;
  diameter: number;
}): ReactElement {
  return (
    <Path d={d} fill="none" stroke={stroke} strokeWidth={diameter * FINE} strokeLinecap="round" />
  );
}

function fillsOf(dots: Dot<MapWeld>[], statuses: Statuses): ReactElement[] {
  const paths = new Map<Id, string>();
  for (const each of dots)
    paths.set(each.weld.statusId, (paths.get(each.weld.statusId) ?? '') + discAt(each));
  // The rarest status goes on top, so that one reject shows among a thousand accepts.
  return [...paths]
    .sort(([, a], [, b]) => b.length - a.length)
    .flatMap(([id, d]) => [
      <Discs key={`${id} outline`} d={d} stroke={color.text} diameter={DIAMETER + 2} />,
      <Discs key={id} d={d} stroke={statuses.of(id).colorHex} diameter={DIAMETER} />,
    ]);
}

const styles = StyleSheet.create({ patch: { ...ANCHORED, ...OWN_LAYER } });
