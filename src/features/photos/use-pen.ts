import { useMemo, useRef, useState } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { sheetBox, type MapView, type Stage } from '@/domain/map-view';
import { drawnTo, isDeliberate, type Mark } from '@/domain/markup';
import { fractionAt, type Point } from '@/domain/plane';
import { useSteadyCallback } from '@/ui/use-steady-callback';

import type { PinDrag } from '../map/use-pin-drag';

export interface Pen extends Pick<Mark, 'tool' | 'color'> {
  onDraw: (mark: Mark) => void;
}

/**
 * With a pen, one finger draws, and a second takes the stroke back and zooms instead. Without one,
 * the finger pans. Gives the mark that is being drawn.
 */
export function usePen(
  pen: Pen | null,
  stage: Stage,
  live: SharedValue<MapView>,
): { draft: Mark | null; gesture: PinDrag['gesture'] } {
  const [draft, setDraft] = useState<Mark | null>(null);
  const latest = useRef<Mark | null>(null);
  const start = useSharedValue<Point | null>(null);

  const extend = useSteadyCallback((from: Point, to: Point) => {
    if (!pen) return;
    const begun = (): Mark =>
      drawnTo({ tool: pen.tool, color: pen.color, points: [] }, from, stage.fitted);
    latest.current = drawnTo(latest.current ?? begun(), to, stage.fitted);
    setDraft(latest.current);
  });
  const end = useSteadyCallback((isWanted: boolean) => {
    const mark = latest.current;
    latest.current = null;
    setDraft(null);
    if (isWanted && mark && isDeliberate(mark, stage.fitted)) pen?.onDraw(mark);
  });

  const hasPen = pen !== null;
  const gesture = useMemo(
    (): PinDrag['gesture'] => ({
      touch(finger) {
        'worklet';
        start.set(hasPen ? fractionAt(sheetBox(stage, live.get()), finger) : null);
      },
      follow(finger) {
        'worklet';
        const from = start.get();
        if (from) scheduleOnRN(extend, from, fractionAt(sheetBox(stage, live.get()), finger));
        return from !== null;
      },
      drop(isWanted) {
        'worklet';
        if (start.get()) scheduleOnRN(end, isWanted);
        start.set(null);
      },
    }),
    [hasPen, stage, live, start, extend, end],
  );
  return { draft, gesture };
}
