import { BoxGrid } from '@/lib/box-grid';
import { boxAround, overlap } from '@/lib/plane';
import { mapInSlices, uncounted, type Progress } from '@/lib/progress';

import type { Ink } from './ink';
import { measureBlob, type Blob } from './roundness';
import { depthsOf, thickSpotsOf } from './thick-spots';

/** Of solid ink. The first parts a dot from blurred neighbours, and the second finds one in colour. */
const LEVELS = [0.7, 0.33];
const LEAST_ROUNDNESS = -0.2;
/** Of the sheet's longer side: from 1.2 mm across on A0 to 5 mm on A4. */
const RADII = { least: 1 / 2000, most: 1 / 120 };

/** Decides between two readings of one blob. */
const meritOf = ({ radius, roundness }: Blob): number => radius * (1 + roundness) ** 2;

/** Every piece of solid ink that has a dot's size and is not plainly angular. */
export async function blobsOf(ink: Ink, solid: number, progress: Progress): Promise<Blob[]> {
  const side = Math.max(ink.width, ink.height);
  const measured: (Blob | null)[][] = [];
  for (const level of LEVELS) {
    const spots = await thickSpotsOf(await depthsOf(ink, level * solid, progress), progress);
    measured.push(await mapInSlices(spots, uncounted(progress), (spot) => measureBlob(ink, spot)));
    await progress(measured.length / LEVELS.length);
  }
  const taken = new BoxGrid(64);
  return measured
    .flat()
    .filter((blob) => blob !== null)
    .filter(({ darkness }) => darkness >= 0.45 * solid)
    .filter(
      ({ radius }) => radius >= Math.max(2.5, RADII.least * side) && radius <= RADII.most * side,
    )
    .filter(({ roundness }) => roundness >= LEAST_ROUNDNESS)
    .sort((a, b) => meritOf(b) - meritOf(a))
    .filter((blob) => {
      const core = boxAround(blob, { width: blob.radius, height: blob.radius });
      if (taken.some(core, 0, overlap)) return false;
      taken.add(core);
      return true;
    });
}
