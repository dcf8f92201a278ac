import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { useStatuses } from '@/app-kit/labels/use-statuses';
import type { MapWeld } from '@/domain/map/map-weld';
import type { Id, StatusLabel } from '@/domain/records';
import { weldName } from '@/domain/records/wording';
import { sheetBox, type MapView, type Viewport } from '@/ui/zoom/view';

import { pinIn, type Scene } from '../map-scene';
import { ANCHORED, OWN_LAYER } from '../placing';
import type { PinDrag } from '../use-pin-drag';
import { HeldPin } from './held-pin';
import { MapPin } from './map-pin';
import { useUnreadStatuses } from '../../weld-detail/use-quick-results';

interface Props {
  viewport: Viewport;
  live: SharedValue<MapView>;
  scene: Scene<MapWeld>;
  featuredId: Id | null;
  selectedIds?: ReadonlySet<Id>;
  drag: PinDrag;
  onActivate: (id: Id) => void;
}

/** Drops floating-point noise, which would otherwise change a pin's props at every zoom. */
const rounded = (value: number, digits: number): number => Number(value.toFixed(digits));

const percent = (fraction: number): `${number}%` => `${rounded(100 * fraction, 4)}%`;

/**
 * One view with the sheet's own place and size, in which each pin lies at its percentages. So a pan
 * or a zoom animates this view alone, however many pins there are, and they keep their size.
 */
export function PinsLayer({
  viewport,
  live,
  scene,
  featuredId,
  selectedIds,
  drag,
  onActivate,
}: Props): ReactElement {
  const statuses = useStatuses();
  const unread = useUnreadStatuses();
  const statusOf = (weld: MapWeld): StatusLabel => statuses.of((unread[weld.id] ?? weld).statusId);
  const position = useAnimatedStyle(() => {
    const { x, y, width, height } = sheetBox(viewport, live.get());
    return { width, height, transform: [{ translateX: x }, { translateY: y }] };
  });
  const { sheet, pins } = scene;
  const held = drag.heldId ? pinIn(scene, ({ id }) => id === drag.heldId) : undefined;
  return (
    <Animated.View style={[styles.layer, position]}>
      {pins.map(({ weld, text, dot, balloon }) => (
        <MapPin
          key={weld.id}
          id={weld.id}
          code={weld.code}
          text={text}
          name={weldName(weld.code, statusOf(weld).name)}
          status={statusOf(weld)}
          left={percent(dot.x / sheet.width)}
          top={percent(dot.y / sheet.height)}
          offsetX={rounded(balloon.x - dot.x, 2)}
          offsetY={rounded(balloon.y - dot.y, 2)}
          isFeatured={weld.id === featuredId}
          isSelected={selectedIds?.has(weld.id)}
          isHeld={weld.id === drag.heldId}
          onActivate={onActivate}
        />
      ))}
      {held && drag.part && (
        <HeldPin
          pin={held}
          status={statusOf(held.weld)}
          part={drag.part}
          sheet={sheet}
          place={drag.place}
        />
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  layer: { ...ANCHORED, ...OWN_LAYER, pointerEvents: 'box-none' },
});
