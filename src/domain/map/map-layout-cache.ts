import type { Box } from '@/lib/plane';

import { pinPlace } from '../pins/pin-arrangement';
import { layOutPins, type Pin, type Pinnable, type PinOptions } from '../pins/pin-geometry';

export type LayOut<Weld> = (
  welds: readonly Weld[],
  sheet: Box,
  options: Pick<PinOptions, 'prefix' | 'bounds'>,
) => Pin<Weld>[];

/**
 * A memoised `layOutPins`, recomputed only if a place or an ID changes. Most writes change just a
 * status.
 */
export function memoizedLayOut<Weld extends Pinnable>(): LayOut<Weld> {
  let last = { key: '', pins: [] as Pin<Weld>[] };
  return (welds, sheet, options) => {
    const places = welds.map(({ code, pinX, pinY, balloonX, balloonY }) => [
      code,
      // The database gives back fewer digits than a tap had.
      ...[pinX, pinY, balloonX, balloonY].map((fraction) => fraction?.toFixed(9)),
    ]);
    const key = JSON.stringify([sheet, options, places]);
    if (last.key !== key) last = { key, pins: layOutPins(welds, sheet, options).pins };
    const pinned = welds.filter(pinPlace);
    return last.pins.map((pin, index) => ({ ...pin, weld: pinned[index] ?? pin.weld }));
  };
}
