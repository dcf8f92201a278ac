import { startTransition, useRef, useState } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

import { centreOf, type Box, type Point } from '@/lib/plane';

import { revealing, WHOLE_VIEW, zoomed, type MapView, type Viewport } from './view';

export interface Camera {
  /** Follows the fingers on the UI thread. */
  live: SharedValue<MapView>;
  isTouched: SharedValue<boolean>;
  /** Copies a view into React state, so that the pins are laid out for it. */
  commit(view: MapView): void;
  /** The fraction of the sheet under the crosshair. */
  middle(): Point;
  fit(): void;
  centreOn(place: Point, leastZoom?: number): void;
  zoomBy(viewport: Viewport, factor: number): void;
  /** `room` is the part of the window that nothing covers. */
  reveal(viewport: Viewport, place: Point, room: Box): void;
}

/** Returns the camera, and the view that it last came to rest on. */
export function useCamera(): [Camera, MapView] {
  const live = useSharedValue(WHOLE_VIEW);
  const isTouched = useSharedValue(false);
  const [committed, setCommitted] = useState(WHOLE_VIEW);
  const latest = useRef(WHOLE_VIEW);

  const commit = (view: MapView): void => {
    const { x, y, zoom } = latest.current;
    // A view that a button showed is committed again when the map comes to rest.
    if (view.x === x && view.y === y && view.zoom === zoom) return;
    latest.current = view;
    // A transition, since the sheet and its pins have moved already and must not drop a frame.
    startTransition(() => setCommitted(view));
  };
  const show = (view: MapView): void => {
    live.set(view);
    commit(view);
  };
  const centreOn = ({ x, y }: Point, leastZoom = 1): void =>
    show({ x, y, zoom: Math.max(leastZoom, live.get().zoom) });
  const camera: Camera = {
    live,
    isTouched,
    commit,
    centreOn,
    middle: () => ({ x: live.get().x, y: live.get().y }),
    fit: () => show(WHOLE_VIEW),
    zoomBy: (viewport, factor) =>
      show(zoomed(viewport, live.get(), factor, centreOf(viewport.fitted))),
    reveal(viewport, place, room) {
      const view = revealing(viewport, live.get(), place, room);
      if (view) show(view);
    },
  };

  return [camera, committed];
}
