import { useMemo } from 'react';
import {
  Gesture,
  type ComposedGesture,
  type GestureTouchEvent,
} from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { panned, zoomed, type MapView, type Stage } from '@/domain/map-view';
import type { Point } from '@/domain/plane';

import type { PinDrag } from './use-pin-drag';

/** A gloved finger rolls this far while it means to stay still. */
const SLOP = 10;
const HOLD_MS = 450;

interface Options {
  stage: Stage;
  live: SharedValue<MapView>;
  drag: PinDrag['gesture'];
  /** While false, a slow tap is still a tap, and a pause before a drag does no harm. */
  canHold: boolean;
  onTap: (point: Point) => void;
  onHold: (point: Point) => void;
}

/** Every callback here runs on the UI thread. Points count from the window's top left. */
export function useMapGestures({
  stage,
  live,
  drag,
  canHold,
  onTap,
  onHold,
}: Options): ComposedGesture {
  const focus = useSharedValue<Point>({ x: 0, y: 0 });
  return useMemo(() => {
    // A pinch's own focal point counts from the page in a browser, and from the view on phones.
    const trackFocus = ({ allTouches: [one, two] }: GestureTouchEvent): void => {
      'worklet';
      if (one && two) focus.set({ x: (one.x + two.x) / 2, y: (one.y + two.y) / 2 });
    };
    const pan = Gesture.Pan()
      .minDistance(SLOP)
      .averageTouches(true)
      .onTouchesDown((touches) => {
        trackFocus(touches);
        if (touches.numberOfTouches > 1) drag.drop(false);
      })
      .onTouchesMove(trackFocus)
      .onBegin(({ x, y }) => drag.touch({ x, y }))
      .onChange(({ x, y, changeX, changeY }) => {
        if (!drag.follow({ x, y })) live.set(panned(stage, live.get(), { x: changeX, y: changeY }));
      })
      .onFinalize((_, isComplete) => drag.drop(isComplete));
    const pinch = Gesture.Pinch().onChange(({ scaleChange }) => {
      live.set(zoomed(stage, live.get(), scaleChange, focus.get()));
    });
    const hold = Gesture.LongPress()
      .enabled(canHold)
      .minDuration(HOLD_MS)
      .maxDistance(SLOP)
      .onStart(({ x, y }) => scheduleOnRN(onHold, { x, y }));
    const tap = Gesture.Tap()
      .maxDuration(4 * HOLD_MS)
      .maxDistance(SLOP)
      .onTouchesDown(({ numberOfTouches }, state) => {
        if (numberOfTouches > 1) state.fail();
      })
      .onEnd(({ x, y }, isComplete) => {
        if (isComplete) scheduleOnRN(onTap, { x, y });
      });
    return Gesture.Race(Gesture.Simultaneous(pan, pinch), hold, tap);
  }, [stage, live, focus, drag, canHold, onTap, onHold]);
}
