import { useEffect, useMemo, useState } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { REACH, type Scene } from '@/domain/map-scene';
import { sheetBox, type MapView, type Stage } from '@/domain/map-view';
import type { PinPart } from '@/domain/pin-arrangement';
import { gapTo } from '@/domain/pin-shape';
import { centreOf, distance, fractionAt, type Box, type Point } from '@/domain/plane';
import type { Id, Weld } from '@/domain/records';

/** As in the scene: from the sheet's top left. */
interface Handle {
  id: Id;
  dot: Point;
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
  /** The fraction of the sheet that the held part is at. */
  place: SharedValue<Point>;
  /** Worklets, for the pan gesture. */
  gesture: {
    touch(finger: Point): void;
    /** False if the finger holds no pin. */
    follow(finger: Point): boolean;
    drop(isWanted: boolean): void;
  };
}

interface Options {
  stage: Stage;
  live: SharedValue<MapView>;
  scene: Scene<Weld>;
  /** Null outside Move mode. */
  part: PinPart | null;
  onDrop: (id: Id, place: Point) => void;
}

function handleAt(handles: Handle[], point: Point): Handle | null {
  'worklet';
  let nearest: Handle | null = null;
  let least = REACH;
  for (const handle of handles) {
    const gap = Math.min(gapTo(handle.balloon, point), distance(handle.dot, point));
    if (gap >= least) continue;
    nearest = handle;
    least = gap;
  }
  return nearest;
}

export function usePinDrag({ stage, live, scene, part, onDrop }: Options): PinDrag {
  const [heldId, setHeldId] = useState<Id | null>(null);
  const place = useSharedValue<Point>({ x: 0, y: 0 });
  const grip = useSharedValue<Grip | null>(null);
  const handles = useSharedValue<Handle[]>([]);
  useEffect(() => {
    handles.set(
      part ? scene.pins.map(({ weld, dot, balloon }) => ({ id: weld.id, dot, balloon })) : [],
    );
  }, [handles, scene, part]);

  const gesture = useMemo((): PinDrag['gesture'] => {
    const release = (id: Id, to: Point | null): void => {
      if (to) onDrop(id, to);
      setHeldId(null);
    };
    const touch = (finger: Point): void => {
      'worklet';
      const sheet = sheetBox(stage, live.get());
      const point = { x: finger.x - sheet.x, y: finger.y - sheet.y };
      const handle = handleAt(handles.get(), point);
      if (!handle) return grip.set(null);
      const from = part === 'balloon' ? centreOf(handle.balloon) : handle.dot;
      const offset = { x: from.x - point.x, y: from.y - point.y };
      grip.set({ id: handle.id, offset, isMoving: false });
    };
    const follow = (finger: Point): boolean => {
      'worklet';
      const held = grip.get();
      if (!held) return false;
      const to = { x: finger.x + held.offset.x, y: finger.y + held.offset.y };
      place.set(fractionAt(sheetBox(stage, live.get()), to));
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
    return { touch, follow, drop };
  }, [stage, live, part, onDrop, grip, handles, place]);

  return { heldId, place, gesture };
}
