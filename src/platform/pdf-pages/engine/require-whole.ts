import { PictureLost } from './faults';

/** Something that the page draws was there, and could not be read. */
const SKIPPED = /^(?!.*should be a stream).* - ignoring (XObject|errors|sub-stream)/;

function isBlank(context: CanvasRenderingContext2D): boolean {
  const { width, height } = context.canvas;
  const { data } = context.getImageData(0, 0, width, height);
  const pixels = new Uint32Array(data.buffer);
  return pixels.every((pixel) => pixel === pixels[0]);
}

/** Sound files cause warnings too, so most count only where they left the page blank. */
export function requireWhole(context: CanvasRenderingContext2D, warnings: readonly string[]): void {
  if (warnings.some((each) => SKIPPED.test(each)) || (warnings.length > 0 && isBlank(context))) {
    throw new PictureLost(warnings.join('\n'));
  }
}
