// Unpacks only the part of a scan that is in view, at about the size that it is drawn. So memory
// follows the canvas and not the scan, and a close view still shows every pixel.
import { OPS } from 'pdfjs-dist/legacy/build/pdf.mjs';

import { boundsOf, cornersOf, grown, sharedPart, type Box } from '@/lib/plane';

import { blankCanvas, pixelsOf, release } from './canvas';
import { shrinkBits } from './shrink-bits';
import { LEAST_SCAN_PIXELS, type PackedScan } from '../worker/messages';

const STENCIL = { ink: [0, 0, 0, 255], paper: [0, 0, 0, 0] };

type Paint = (operation: number, picture: object) => void;

/** pdf.js's painter, which is not public. It has a method for each operator's number. */
export interface Painter extends Record<number, (operation: number, picture: never) => void> {
  ctx: CanvasRenderingContext2D;
  getObject(operation: number, id: unknown, otherwise?: object): Partial<PackedScan> | null;
  paintImageXObject(operation: number, id: string): void;
  paintInlineImageXObject: Paint;
  paintImageMaskXObject: Paint;
}

const isPacked = (picture: Partial<PackedScan> | null): picture is PackedScan =>
  ArrayBuffer.isView(picture?.data) &&
  (picture.width ?? 0) * (picture.height ?? 0) >= LEAST_SCAN_PIXELS;

/** An RGBA pixel for each amount of ink. */
function shadesOf({ ink, paper } = STENCIL): Uint32Array {
  const channels = Uint8ClampedArray.from({ length: 4 * 256 }, (_, at) => {
    const share = (at >> 2) / 255;
    return share * (ink[at % 4] ?? 0) + (1 - share) * (paper[at % 4] ?? 0);
  });
  return new Uint32Array(channels.buffer);
}

function unpacked(scan: PackedScan, part: Box, step: number): CanvasRenderingContext2D {
  const [width, height] = [Math.ceil(part.width / step), Math.ceil(part.height / step)];
  const context = blankCanvas({ width, height });
  // Throws if the canvas got no memory, which would leave the sheet blank.
  pixelsOf(context).rows(0, 1);
  const [line, shades] = [context.createImageData(width, 1), shadesOf(scan.colors)];
  const pixels = new Uint32Array(line.data.buffer);
  shrinkBits(scan, part, step, (ink, row) => {
    pixels.fill(shades[0] ?? 0);
    for (let x = 0; x < width; x++) if (ink[x]) pixels[x] = shades[ink[x] ?? 0] ?? 0;
    context.putImageData(line, 0, row);
  });
  return context;
}

function paintScan(
  context: CanvasRenderingContext2D,
  scan: PackedScan,
  paint: (picture: object) => void,
): void {
  const { width, height } = scan;
  // A picture fills the unit square, with its first row at the top.
  const toScan = new DOMMatrix([width, 0, 0, -height, 0, height]).multiply(
    context.getTransform().inverse(),
  );
  const { canvas } = context;
  const corners = cornersOf({ x: 0, y: 0, width: canvas.width, height: canvas.height })
    .map((corner) => toScan.transformPoint(corner))
    .map(({ x, y }) => ({ x: Math.round(x), y: Math.round(y) }));
  const part = sharedPart(grown(boundsOf(corners), 1), { x: 0, y: 0, width, height });
  if (!(part.width > 0 && part.height > 0)) return;

  const density = Math.min(Math.hypot(toScan.a, toScan.b), Math.hypot(toScan.c, toScan.d));
  const step = Math.max(1, Math.round(density));
  const shrunk = unpacked(scan, part, step);
  const bitmap = shrunk.canvas;
  const [across, down] = [(bitmap.width * step) / width, (bitmap.height * step) / height];
  context.save();
  context.transform(across, 0, 0, down, part.x / width, 1 - part.y / height - down);
  paint({ bitmap, width: bitmap.width, height: bitmap.height, interpolate: true });
  context.restore();
  release(shrunk);
}

export function drawPackedScans(painter: Painter): void {
  painter[OPS.paintImageXObject] = (operation, id: string) => {
    const scan = painter.getObject(operation, id);
    if (!isPacked(scan) || !scan.colors) return painter.paintImageXObject(operation, id);
    paintScan(painter.ctx, scan, (part) => painter.paintInlineImageXObject(operation, part));
  };
  painter[OPS.paintImageMaskXObject] = (operation, stencil: { data: unknown }) => {
    const scan = painter.getObject(operation, stencil.data, stencil);
    if (!isPacked(scan)) return painter.paintImageMaskXObject(operation, stencil);
    paintScan(painter.ctx, scan, (part) => painter.paintImageMaskXObject(operation, part));
  };
}
