import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  type SharedValue,
} from 'react-native-reanimated';

import type { Scene } from '@/domain/map-scene';
import { sheetBox, type MapView, type Stage } from '@/domain/map-view';
import { pinLook, type MapWeld } from '@/domain/map-weld';
import type { PinPart } from '@/domain/pin-arrangement';
import type { Id, StatusLabel } from '@/domain/records';
import { standingWords } from '@/domain/standing';

import type { Statuses } from '../statuses/use-statuses';
import { DotsLayer } from './dots-layer';
import { HeldPin } from './held-pin';
import { MapPin } from './map-pin';
import { OWN_LAYER } from './pin-parts';
import type { PinDrag } from './use-pin-drag';

interface Props {
  stage: Stage;
  live: SharedValue<MapView>;
  scene: Scene<MapWeld>;
  statuses: Statuses;
  featuredId: Id | null;
  selectedIds?: ReadonlySet<Id>;
  drag: PinDrag;
  part: PinPart | null;
  onActivate: (id: Id) => void;
}

/** Drops the last digits, which differ from zoom to zoom where nothing else does. */
const steady = (value: number, digits: number): number => Number(value.toFixed(digits));

/** A pan moves this one view. Only a zoom moves the pins within it. */
export function PinsLayer({
  stage,
  live,
  scene,
  statuses,
  featuredId,
  selectedIds,
  drag,
  part,
  onActivate,
}: Props): ReactElement {
  const sheetWidth = useDerivedValue(() => sheetBox(stage, live.get()).width);
  const position = useAnimatedStyle(() => {
    const { x, y } = sheetBox(stage, live.get());
    return { transform: [{ translateX: x }, { translateY: y }] };
  });
  const labelsOf = (weld: MapWeld): { status: StatusLabel; badge: StatusLabel | undefined } => {
    const { faceId, badgeId } = pinLook(weld);
    return { status: statuses.of(faceId), badge: badgeId ? statuses.of(badgeId) : undefined };
  };
  const { sheet, area, pins } = scene;
  const held = pins.find(({ weld }) => weld.id === drag.heldId);
  return (
    <Animated.View style={[StyleSheet.absoluteFill, styles.layer, position]}>
      {scene.dots.length > 0 && (
        <DotsLayer
          // A new one starts with the right transform; an updated one would get it a frame late.
          key={[sheet.width, area.x, area.y].join()}
          scene={scene}
          statuses={statuses}
          selectedIds={selectedIds}
          sheetWidth={sheetWidth}
        />
      )}
      {pins.map(({ weld, text, dot, balloon }) => (
        <MapPin
          key={weld.id}
          id={weld.id}
          code={weld.code}
          text={text}
          standing={standingWords(weld, statuses.of(weld.statusId).name)}
          {...labelsOf(weld)}
          unitX={steady(dot.x / sheet.width, 8)}
          unitY={steady(dot.y / sheet.width, 8)}
          offsetX={steady(balloon.x - dot.x, 2)}
          offsetY={steady(balloon.y - dot.y, 2)}
          sheetWidth={sheetWidth}
          isFeatured={weld.id === featuredId}
          isSelected={selectedIds?.has(weld.id)}
          isHeld={weld.id === drag.heldId}
          onActivate={onActivate}
        />
      ))}
      {held && part && (
        <HeldPin pin={held} {...labelsOf(held.weld)} part={part} sheet={sheet} place={drag.place} />
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({ layer: { ...OWN_LAYER, pointerEvents: 'box-none' } });
