import {
  Gesture,
  PointerType,
  type ComposedGesture,
  type GestureTouchEvent,
  type TouchData,
} from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { distance, type Point } from '@/lib/plane';

import { panned, zoomed, type MapView, type Viewport } from './view';
import { doubleTapGuard } from '../double-tap/guard';

/** In dp. A gloved finger rolls up to 20 during a tap. */
const TAP_SLOP = 21;
/** Where there is no tap handler, a drag can start sooner. */
const STROKE_SLOP = 10;
const HOLD_MS = 450;

/** Worklets that may take a one-finger drag in place of the pan. */
export interface OneFingerDrag {
  touch(finger: Point): void;
  /** Returns false if the finger is dragging nothing; the view then pans. */
  follow(finger: Point): boolean;
  drop(isWanted: boolean): void;
}

interface Options {
  viewport: Viewport;
  live: SharedValue<MapView>;
  drag: OneFingerDrag;
  /** Kept true for as long as a finger is down. */
  isTouched?: SharedValue<boolean>;
  onTap?: (point: Point) => void;
  /** Without it, a slow tap is still a tap, and a pause before a drag does no harm. */
  onHold?: (point: Point) => void;
}

/** The point between two fingers, and how far apart they are. */
interface Spread extends Point {
  span: number;
}

function spreadOf({ allTouches: [one, two] }: GestureTouchEvent): Spread | null {
  'worklet';
  if (!one || !two) return null;
  return { x: (one.x + two.x) / 2, y: (one.y + two.y) / 2, span: Math.max(1, distance(one, two)) };
}

interface Fingers {
  lastSpread: SharedValue<Spread | null>;
  /** The pinch's movement since the last frame. */
  stretch: SharedValue<{ from: Spread; to: Spread } | null>;
  /** A tap counts where the finger landed, not where it rolled to. */
  landing: SharedValue<TouchData | null>;
}

/**
 * A separate hook: React Compiler memoises no call that takes a shared value made in the same hook.
 */
function useFingers(): Fingers {
  return {
    lastSpread: useSharedValue<Spread | null>(null),
    stretch: useSharedValue<{ from: Spread; to: Spread } | null>(null),
    landing: useSharedValue<TouchData | null>(null),
  };
}

export function useZoomGestures(options: Options): ComposedGesture {
  const fingers = useFingers();
  return zoomGestures(options, fingers);
}

/** Every callback here runs on the UI thread. Points count from the window's top left. */
function zoomGestures(
  { viewport, live, drag, isTouched, onTap, onHold }: Options,
  { lastSpread, stretch, landing }: Fingers,
): ComposedGesture {
  const report = (touch: TouchData | null, pointer: PointerType, isHold: boolean): void => {
    // The library also reports Enter on a pin as a tap, but the pin handles keys itself.
    if (!touch || pointer === PointerType.KEY) return;
    if (!doubleTapGuard.admitGesture({ x: touch.absoluteX, y: touch.absoluteY })) return;
    (isHold ? onHold : onTap)?.({ x: touch.x, y: touch.y });
  };
  const zoom = (): void => {
    'worklet';
    const done = stretch.get();
    stretch.set(null);
    if (!done) return;
    const { from, to } = done;
    const view = zoomed(viewport, live.get(), to.span / from.span, from);
    live.set(panned(viewport, view, { x: to.x - from.x, y: to.y - from.y }));
  };
  // Two fingers are followed here, not by a pinch gesture: that one starts late, and its focal
  // point counts from the page in a browser but from the view on phones.
  const pinch = (touches: GestureTouchEvent): void => {
    'worklet';
    const before = lastSpread.get();
    const now = spreadOf(touches);
    lastSpread.set(now);
    if (!before || !now) return;
    // Each finger may report by itself, and the pins should move only once a frame.
    const earlier = stretch.get();
    stretch.set({ from: earlier?.from ?? before, to: now });
    if (!earlier) requestAnimationFrame(zoom);
  };
  const pan = Gesture.Pan()
    .minDistance(onTap ? TAP_SLOP : STROKE_SLOP)
    .averageTouches(true)
    .onTouchesDown((touches) => {
      lastSpread.set(spreadOf(touches));
      const isAlone = touches.numberOfTouches === 1;
      landing.set(isAlone ? (touches.changedTouches[0] ?? null) : null);
      if (!isAlone) drag.drop(false);
    })
    .onTouchesMove(pinch)
    .onTouchesUp(() => lastSpread.set(null))
    .onBegin(({ x, y }) => {
      isTouched?.set(true);
      drag.touch({ x, y });
    })
    .onStart(({ x, y, translationX, translationY }) => {
      // Adds the distance moved before the pan was recognised, which the library leaves out.
      const from = landing.get();
      if (!from || drag.follow({ x, y })) return;
      const missed = { x: x - from.x - translationX, y: y - from.y - translationY };
      live.set(panned(viewport, live.get(), missed));
    })
    .onChange(({ x, y, changeX, changeY, numberOfPointers }) => {
      if (numberOfPointers > 1 || drag.follow({ x, y })) return;
      live.set(panned(viewport, live.get(), { x: changeX, y: changeY }));
    })
    .onFinalize((_, isComplete) => {
      isTouched?.set(false);
      drag.drop(isComplete);
    });
  const hold = Gesture.LongPress()
    .enabled(onHold !== undefined)
    .minDuration(HOLD_MS)
    .maxDistance(TAP_SLOP)
    .onStart(({ pointerType }) => scheduleOnRN(report, landing.get(), pointerType, true));
  const tap = Gesture.Tap()
    .maxDuration(4 * HOLD_MS)
    .maxDistance(TAP_SLOP)
    .onTouchesDown(({ numberOfTouches }, state) => {
      if (numberOfTouches > 1) state.fail();
    })
    .onEnd(({ pointerType }, isComplete) => {
      if (isComplete) scheduleOnRN(report, landing.get(), pointerType, false);
    });
  return Gesture.Race(pan, hold, tap);
}
