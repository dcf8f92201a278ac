import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MapWeld } from '@/domain/map/map-weld';
import type { PinPart } from '@/domain/pins/pin-arrangement';
import type { Drawing, Id } from '@/domain/records';
import {
  boxBetween,
  contains,
  fractionAt,
  pointOn,
  type Box,
  type Point,
  type Size,
} from '@/lib/plane';
import { useStableCallback } from '@/ui/use-stable-callback';
import { GestureArea } from '@/ui/zoom/gesture-area';
import type { Camera } from '@/ui/zoom/use-camera';
import { useWheelAndKeys } from '@/ui/zoom/use-wheel-and-keys';
import { useZoomGestures } from '@/ui/zoom/use-zoom-gestures';
import { sheetBox, type Viewport } from '@/ui/zoom/view';

import { weldsAt, type Scene } from './map-scene';
import { DotsLayer } from './pins/dots-layer';
import { PinsLayer } from './pins/pins-layer';
import { SelectionBox, useBoxDrag } from './selection-box';
import { SheetLayer } from './sheet/sheet-layer';
import { usePinDrag } from './use-pin-drag';
import { useRedrawAtRest } from './use-redraw-at-rest';

export interface Touch {
  /** The fraction of the sheet, or null outside the sheet. */
  place: Point | null;
  /** The welds within reach of the touch, nearest first. */
  welds: MapWeld[];
  /** The sheet's size on screen. */
  sheet: Size;
}

/** A mode's touch handlers. Pan and zoom work in every mode. */
export interface MapInput {
  onTap(touch: Touch): void;
  onHold?(touch: Touch): void;
  /** If given, one finger draws a box instead of panning. The box is in fractions of the sheet. */
  onBox?(box: Box): void;
  drag?: { part: PinPart; onDrop(id: Id, place: Point): void };
}

interface Props {
  drawing: Drawing;
  viewport: Viewport;
  camera: Camera;
  scene: Scene<MapWeld>;
  featuredId: Id | null;
  selectedIds?: ReadonlySet<Id>;
  input: MapInput;
}

export function MapSurface({
  drawing,
  camera,
  input,
  featuredId,
  viewport,
  scene,
  selectedIds,
}: Props): ReactElement {
  const shown = { viewport, scene, selectedIds };
  const { live, isTouched } = camera;

  // Unlike `fractionAt`, this is not clamped, since a box may reach beyond the sheet.
  const exactAt = ({ x, y }: Point): Point => {
    const sheet = sheetBox(viewport, live.get());
    return { x: (x - sheet.x) / sheet.width, y: (y - sheet.y) / sheet.height };
  };
  const touchAt = (point: Point): Touch => {
    const sheet = sheetBox(viewport, live.get());
    const place = contains(sheet, point) ? fractionAt(sheet, point) : null;
    return { place, sheet, welds: weldsAt(scene, sheet, point) };
  };
  const onTap = useStableCallback((point: Point) => input.onTap(touchAt(point)));
  const onHold = useStableCallback((point: Point) => input.onHold?.(touchAt(point)));
  const onDrop = useStableCallback((id: Id, place: Point) => input.drag?.onDrop(id, place));
  const onBox = useStableCallback((box: Box) =>
    input.onBox?.(boxBetween(exactAt(box), exactAt(pointOn(box, { x: 1, y: 1 })))),
  );
  const onActivate = useStableCallback((id: Id) => {
    const welds = scene.pins.map(({ weld }) => weld).filter((weld) => weld.id === id);
    input.onTap({ place: null, sheet: scene.sheet, welds });
  });

  const part = input.drag?.part ?? null;
  const drag = usePinDrag({ viewport, live, scene, part, onDrop });
  const boxing = useBoxDrag(onBox);
  const oneFinger = input.onBox ? boxing.gesture : drag.gesture;
  const gesture = useZoomGestures({
    viewport,
    live,
    isTouched,
    drag: oneFinger,
    onTap,
    onHold: input.onHold && onHold,
  });
  useRedrawAtRest(camera, viewport);

  const surface = useRef<View>(null);
  useWheelAndKeys(surface, viewport, live);

  return (
    <GestureArea gesture={gesture} ref={surface} style={[StyleSheet.absoluteFill, styles.surface]}>
      <SheetLayer drawing={drawing} viewport={viewport} camera={camera} />
      <DotsLayer {...shown} live={live} />
      <PinsLayer {...shown} {...{ live, featuredId, drag, onActivate }} />
      {input.onBox && <SelectionBox box={boxing.box} />}
    </GestureArea>
  );
}

const styles = StyleSheet.create({ surface: { overflow: 'hidden' } });
