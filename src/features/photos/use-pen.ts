import { useRef, useState } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { drawnTo, isDeliberate } from '@/domain/photos/markup';
import type { Mark } from '@/domain/records/photo-marks';
import { fractionAt, type Point } from '@/lib/plane';
import { useStableCallback } from '@/ui/use-stable-callback';
import type { OneFingerDrag } from '@/ui/zoom/use-zoom-gestures';
import { sheetBox, type MapView, type Viewport } from '@/ui/zoom/view';

export interface Pen extends Pick<Mark, 'tool' | 'color'> {
  onDraw: (mark: Mark) => void;
}

/**
 * With a pen, one finger draws, and a second takes the stroke back and zooms instead. Without one,
 * the finger pans. Returns the mark that is being drawn.
 */
export function usePen(
  pen: Pen | null,
  viewport: Viewport,
  live: SharedValue<MapView>,
): { draft: Mark | null; gesture: OneFingerDrag } {
  const [draft, setDraft] = useState<Mark | null>(null);
  const latest = useRef<Mark | null>(null);
  const start = useSharedValue<Point | null>(null);

  const extend = useStableCallback((from: Point, to: Point) => {
    if (!pen) return;
    const begun = (): Mark =>
      drawnTo({ tool: pen.tool, color: pen.color, points: [] }, from, viewport.fitted);
    latest.current = drawnTo(latest.current ?? begun(), to, viewport.fitted);
    setDraft(latest.current);
  });
  const end = useStableCallback((isWanted: boolean) => {
    const mark = latest.current;
    latest.current = null;
    setDraft(null);
    if (isWanted && mark && isDeliberate(mark, viewport.fitted)) pen?.onDraw(mark);
  });

  const hasPen = pen !== null;
  const gesture: OneFingerDrag = {
    touch(finger) {
      'worklet';
      start.set(hasPen ? fractionAt(sheetBox(viewport, live.get()), finger) : null);
    },
    follow(finger) {
      'worklet';
      const from = start.get();
      if (from) scheduleOnRN(extend, from, fractionAt(sheetBox(viewport, live.get()), finger));
      return from !== null;
    },
    drop(isWanted) {
      'worklet';
      if (start.get()) scheduleOnRN(end, isWanted);
      start.set(null);
    },
  };
  return { draft, gesture };
}
