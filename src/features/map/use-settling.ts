import { startTransition, useCallback, useEffect, useRef } from 'react';
import { useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { OVERSCAN } from '@/domain/map-scene';
import type { MapView, Stage } from '@/domain/map-view';

import type { Camera } from './use-camera';

const REST_MS = 120;
const STALE_ZOOM = 2.5;
const STALE_PAN = 2 * OVERSCAN;

/**
 * Pins are drawn for one view and then only shifted. This has them drawn again when the view
 * rests, or has gone far from that one, and so never once a frame.
 */
export function useSettling({ live, settle }: Camera, { fitted }: Stage): void {
  const drawn = useSharedValue<MapView | null>(null);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timer.current), []);

  const onMove = useCallback(
    (view: MapView, isStale: boolean): void => {
      clearTimeout(timer.current);
      const redraw = (): void => startTransition(() => settle(view));
      if (isStale) return redraw();
      timer.current = setTimeout(() => {
        drawn.set(view);
        redraw();
      }, REST_MS);
    },
    [drawn, settle],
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
