import { OPS, type PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';

import type { PageView } from '../types';
import { blankCanvas } from './canvas';
import { PictureLost } from './faults';
import { afterOtherEvents } from './other-events';
import { drawPackedScans, type Painter } from './packed-scans';

const WHOLE = { x: 0, y: 0, width: 1, height: 1 };

/** Not public in pdf.js, which is why its version is pinned. */
interface RenderInternals {
  _useRequestAnimationFrame: boolean;
  /** There from the first pause on, which comes before anything is drawn. */
  gfx: Painter;
  operatorList: { fnArray: number[]; argsArray: string[][] };
}

/** pdf.js leaves out a picture that it cannot decode, and notes it as null. */
function hasLostPicture(page: PDFPageProxy, { operatorList }: RenderInternals): boolean {
  const isLost = (id: string): boolean =>
    [page.objs, page.commonObjs].some((objects) => objects.has(id) && objects.get(id) === null);
  return operatorList.fnArray.some(
    (operator, at) => operator === OPS.dependency && operatorList.argsArray[at]?.some(isLost),
  );
}

export async function paintPage(
  page: PDFPageProxy,
  { region = WHOLE, within, maxScale = Infinity }: Omit<PageView, 'pageNumber' | 'format'>,
  signal: AbortSignal,
): Promise<CanvasRenderingContext2D> {
  signal.throwIfAborted();
  const points = page.getViewport({ scale: 1 });
  const [partWidth, partHeight] = [points.width * region.width, points.height * region.height];
  const scale = Math.min(maxScale, within.width / partWidth, within.height / partHeight);
  const context = blankCanvas({ width: partWidth * scale, height: partHeight * scale });
  // Stretched by less than a pixel, so that a fraction of the picture is that fraction of the page.
  const [pageWidth, pageHeight] = [
    context.canvas.width / region.width,
    context.canvas.height / region.height,
  ];
  const viewport = page.getViewport({ scale });
  const [across, down] = [pageWidth / viewport.width, pageHeight / viewport.height];
  const task = page.render({
    canvas: null,
    canvasContext: context,
    viewport,
    transform: [across, 0, 0, down, -region.x * pageWidth, -region.y * pageHeight],
  });
  const internals = task._internalRenderTask as unknown as RenderInternals;
  internals._useRequestAnimationFrame = false;
  let hasBegun = false;
  task.onContinue = (resume: () => void): void => {
    // pdf.js builds this matrix up for the page, and sets it whole for a markup. A canvas rounds the
    // two differently, so a copy with its markups drawn in would not look like its page.
    if (!hasBegun) internals.gfx.ctx.setTransform(internals.gfx.ctx.getTransform());
    hasBegun = true;
    drawPackedScans(internals.gfx);
    afterOtherEvents(resume);
  };
  signal.addEventListener('abort', () => task.cancel());
  await task.promise;
  if (hasLostPicture(page, internals)) throw new PictureLost();
  return context;
}
