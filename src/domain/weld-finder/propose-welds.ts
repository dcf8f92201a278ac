import { noProgress, uncounted, type Progress } from '@/lib/progress';

import type { FoundWeld } from './found-weld';
import type { Ink } from './ink';
import { alongPipe } from './pipe-order';
import type { SheetText } from './sheet-text';
import { smoothed } from './smoothing';
import { weldDotsOf } from './weld-dots';
import { weldNumbersOf } from './weld-numbers';

/**
 * The weld dots of an isometric, in order along the pipe. It goes over millions of pixels, so it
 * needs a JIT: on a phone, run it only in the PDF engine.
 */
export async function proposeWelds(
  picture: Ink,
  texts: readonly SheetText[],
  progress: Progress = noProgress,
): Promise<FoundWeld[]> {
  const pause = uncounted(progress);
  // A page that spells out its text is no scan.
  const ink = texts.length > 0 ? picture : await smoothed(picture, pause);
  const dots = await weldDotsOf(ink, progress);
  const numbers = await weldNumbersOf(ink, texts, dots, pause);
  return (await alongPipe(ink, dots, pause)).map((dot) => ({
    x: dot.x / ink.width,
    y: dot.y / ink.height,
    code: numbers.get(dot) ?? null,
    isDoubtful: dot.isDoubtful && !numbers.has(dot),
  }));
}
