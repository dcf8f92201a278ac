import { useEffect, useRef } from 'react';
import { useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useStableCallback } from '@/ui/use-stable-callback';
import type { Camera } from '@/ui/zoom/use-camera';
import type { MapView, Viewport } from '@/ui/zoom/view';

import { OVERSCAN } from './map-scene';

const REST_MS = 120;
const STALE_ZOOM = 2.5;
const STALE_PAN = 2 * OVERSCAN;

/**
 * During a gesture, pins are only shifted. This lays them out again when the fingers lift or rest,
 * or the view has moved a long way, instead of at every frame.
 */
export function useRedrawAtRest({ live, isTouched, commit }: Camera, { fitted }: Viewport): void {
  const drawn = useSharedValue<MapView | null>(null);
  const waiting = useRef<{ view: MapView; timer: ReturnType<typeof setTimeout> }>(undefined);
  useEffect(() => () => clearTimeout(waiting.current?.timer), []);

  // React Compiler does not memoise what only Reanimated's hooks depend on.
  const onRest = useStableCallback(() => {
    if (!waiting.current) return;
    const { view, timer } = waiting.current;
    waiting.current = undefined;
    clearTimeout(timer);
    drawn.set(view);
    commit(view);
  });
  const onMove = useStableCallback((view: MapView, isStale: boolean): void => {
    clearTimeout(waiting.current?.timer);
    waiting.current = { view, timer: setTimeout(onRest, REST_MS) };
    if (isStale) onRest();
  });

  useAnimatedReaction(
    () => isTouched.get(),
    (isDown) => {
      if (!isDown) scheduleOnRN(onRest);
    },
    [onRest],
  );
  useAnimatedReaction(
    () => live.get(),
    (view, previous) => {
      if (!previous || view === previous) return;
      const from = drawn.get() ?? previous;
      const pan = Math.hypot((view.x - from.x) * fitted.width, (view.y - from.y) * fitted.height);
      const zoom = Math.max(view.zoom / from.zoom, from.zoom / view.zoom);
      const isStale = zoom > STALE_ZOOM || pan * view.zoom > STALE_PAN;
      drawn.set(isStale ? view : from);
      scheduleOnRN(onMove, view, isStale);
    },
    [fitted, onMove],
  );
}
