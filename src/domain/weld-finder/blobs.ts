import { BoxGrid } from '@/lib/box-grid';
import { boxAround, overlap } from '@/lib/plane';
import { mapInSlices, uncounted, type Progress } from '@/lib/progress';

import type { Ink } from './ink';
import { measureOval } from './ovals';
import { measureBlob, type Blob } from './roundness';
import { thickSpotsOf } from './thick-spots';

/** How the sheet is drawn. */
export interface Pen {
  /** The darkness of its solid ink. */
  solid: number;
  /** The weight of its ordinary strokes, in pixels. */
  stroke: number;
}

const LEAST_ROUNDNESS = -0.2;
/** Of the sheet's longer side: from 1.2 mm across on A0 to 5 mm on A4. */
const RADII = { least: 1 / 2000, most: 1 / 120 };
/** Where ordinary strokes cross, the ink is not this many of them wide. */
const LEAST_STROKES = 3.3;

/** Decides between two readings of one blob. */
const meritOf = ({ radius, roundness }: Blob): number => radius * (1 + roundness) ** 2;

function onceEach(blobs: Blob[]): Blob[] {
  const taken = new BoxGrid(64);
  return blobs
    .sort((a, b) => meritOf(b) - meritOf(a))
    .filter((blob) => {
      const core = boxAround(blob, { width: blob.radius, height: blob.radius });
      if (taken.some(core, 0, overlap)) return false;
      taken.add(core);
      return true;
    });
}

/** Every piece of solid ink that has a dot's size and is not plainly angular. */
export async function blobsOf(
  ink: Ink,
  { solid, stroke }: Pen,
  progress: Progress,
): Promise<Blob[]> {
  const side = Math.max(ink.width, ink.height);
  const least = Math.max(2.5, RADII.least * side, (LEAST_STROKES * stroke) / 2);
  const pause = uncounted(progress);
  async function blobsAt(level: number): Promise<Blob[]> {
    const spots = await thickSpotsOf(ink, level, pause);
    const large = spots.filter(({ radius }) => radius >= 0.8 * least);
    return (
      await mapInSlices(large, pause, (spot) => [measureBlob(ink, spot), measureOval(ink, spot)])
    )
      .flat()
      .filter((blob) => blob !== null);
  }
  // The darkest ink parts a dot from blurred neighbours, and paler ink shows one in colour.
  const dark = await blobsAt(0.7 * solid);
  await progress(0.4);
  const pale = await blobsAt(0.33 * solid);
  await progress(0.8);
  return onceEach(
    [...dark, ...pale]
      .filter(({ radius }) => radius >= least && radius <= RADII.most * side)
      .filter(
        ({ darkness, roundness }) => darkness >= 0.35 * solid && roundness >= LEAST_ROUNDNESS,
      ),
  );
}
