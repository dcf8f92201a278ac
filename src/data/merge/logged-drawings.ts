import { drawingFinder } from '@/domain/drawings/drawing-numbers';

import { edit, rowsIn, SIDES, type Merge } from './merge-state';
import { isPresent, type ProjectCopy } from './project-copy';
import { drawings, welds } from '../schema';
import { keyById } from '../stamps/record-tables';

/** Logged welds that wait for a drawing join it, where one copy had the log and the other the drawing. */
export function attachWaitingWelds(merge: Merge): void {
  const all = rowsIn(merge, welds);
  const waiting = all.filter(({ drawingId, loggedDrawing }) => loggedDrawing && !drawingId);
  if (waiting.length === 0) return;
  const numbers = all.map(({ loggedDrawing }) => loggedDrawing);
  const finderIn = (holder: Merge | ProjectCopy): ReturnType<typeof drawingFinder> =>
    drawingFinder(rowsIn(holder, drawings), numbers);
  const [find, findOn] = [
    finderIn(merge),
    { here: finderIn(merge.here), there: finderIn(merge.there) },
  ];
  for (const { id, loggedDrawing } of waiting) {
    const [key, drawingId] = [keyById(welds, id), find(loggedDrawing)];
    const wasLeftOff = SIDES.some(
      (side) => isPresent(merge[side].records.get(key)) && findOn[side](loggedDrawing),
    );
    if (drawingId && !wasLeftOff) edit(merge, key, { drawingId });
  }
}
