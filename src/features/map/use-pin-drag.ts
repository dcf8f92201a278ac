import { useEffect, useState } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { MapWeld } from '@/domain/map/map-weld';
import type { PinPart } from '@/domain/pins/pin-arrangement';
import { gapTo } from '@/domain/pins/pin-shape';
import type { Id } from '@/domain/records';
import { centreOf, distance, fractionAt, pointOn, type Box, type Point } from '@/lib/plane';
import type { OneFingerDrag } from '@/ui/zoom/use-zoom-gestures';
import { sheetBox, type MapView, type Viewport } from '@/ui/zoom/view';

import { REACH, type Dot, type Scene } from './map-scene';

/**
 * A pin's grab area, independent of zoom, so that it works before the scene catches up with a
 * pinch.
 */
interface Handle {
  id: Id;
  place: Point;
  /** Counted from the dot. */
  balloon: Box;
}

interface Grip {
  id: Id;
  /** From the finger to what it moves, which therefore neither jumps nor drifts. */
  offset: Point;
  isMoving: boolean;
}

export interface PinDrag {
  heldId: Id | null;
  part: PinPart | null;
  /** The fraction of the sheet that the held part is at. */
  place: SharedValue<Point>;
  gesture: OneFingerDrag;
}

interface Options {
  viewport: Viewport;
  live: SharedValue<MapView>;
  scene: Scene<MapWeld>;
  /** Null outside Move mode. */
  part: PinPart | null;
  onDrop: (id: Id, place: Point) => void;
}

/** A weld with no balloon is grabbed by its dot. */
function handleOf(
  { weld, dot, balloon = { ...dot, width: 0, height: 0 } }: Dot<MapWeld> & { balloon?: Box },
  sheet: Box,
): Handle {
  const fromDot = { ...balloon, x: balloon.x - dot.x, y: balloon.y - dot.y };
  return { id: weld.id, place: fractionAt(sheet, dot), balloon: fromDot };
}

function gripAt(handles: Handle[], sheet: Box, finger: Point, part: PinPart | null): Grip | null {
  'worklet';
  let nearest: Grip | null = null;
  let least = REACH;
  for (const { id, place, balloon } of handles) {
    const dot = pointOn(sheet, place);
    const point = { x: finger.x - dot.x, y: finger.y - dot.y };
    const gap = Math.min(gapTo(balloon, point), distance(dot, finger));
    if (gap >= least) continue;
    const from = part === 'balloon' ? centreOf(balloon) : { x: 0, y: 0 };
    nearest = { id, offset: { x: from.x - point.x, y: from.y - point.y }, isMoving: false };
    least = gap;
  }
  return nearest;
}

export function usePinDrag({ viewport, live, scene, part, onDrop }: Options): PinDrag {
  const [heldId, setHeldId] = useState<Id | null>(null);
  const place = useSharedValue<Point>({ x: 0, y: 0 });
  const grip = useSharedValue<Grip | null>(null);
  const handles = useSharedValue<Handle[]>([]);
  useEffect(() => {
    const movable = [...(part ? scene.pins : []), ...(part === 'pin' ? scene.dots : [])];
    handles.set(movable.map((each) => handleOf(each, scene.sheet)));
  }, [handles, scene, part]);

  const release = (id: Id, to: Point | null): void => {
    if (to) onDrop(id, to);
    setHeldId(null);
  };
  const touch = (finger: Point): void => {
    'worklet';
    grip.set(gripAt(handles.get(), sheetBox(viewport, live.get()), finger, part));
  };
  const follow = (finger: Point): boolean => {
    'worklet';
    const held = grip.get();
    if (!held) return false;
    const to = { x: finger.x + held.offset.x, y: finger.y + held.offset.y };
    place.set(fractionAt(sheetBox(viewport, live.get()), to));
    if (!held.isMoving) {
      grip.set({ id: held.id, offset: held.offset, isMoving: true });
      scheduleOnRN(setHeldId, held.id);
    }
    return true;
  };
  const drop = (isWanted: boolean): void => {
    'worklet';
    const held = grip.get();
    grip.set(null);
    if (held?.isMoving) scheduleOnRN(release, held.id, isWanted ? place.get() : null);
  };
  return { heldId, part, place, gesture: { touch, follow, drop } };
}
