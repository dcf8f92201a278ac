import type { Progress } from '@/lib/progress';

import type { Ink } from './ink';

/** In pixels, to each side. */
const REACH = 2;

/**
 * A copy with its hairline gaps filled. A dot that is scribbled, or made of many triangles, has
 * seams and pinholes that would otherwise cut it up.
 */
export async function withoutSeams(ink: Ink, level: number, progress: Progress): Promise<Ink> {
  const { width, height, values } = ink;
  const filled = values.slice();
  const ways = [1, width, width + 1, width - 1].map((way) => REACH * way);
  function fillRow(y: number): void {
    for (let at = y * width + REACH, end = (y + 1) * width - REACH; at < end; at++) {
      if (values[at - REACH]! < level && values[at - REACH * width]! < level) continue;
      let [closedWays, sum] = [0, 0];
      for (const way of ways) {
        const sides = Math.min(values[at - way]!, values[at + way]!);
        if (sides < level) continue;
        closedWays++;
        sum += sides;
      }
      if (closedWays >= 3) filled[at] = Math.max(values[at]!, sum / closedWays);
    }
  }
  for (let y = REACH; y < height - REACH; y++) {
    if (y % 128 === 0) await progress();
    fillRow(y);
  }
  return { width, height, values: filled };
}
