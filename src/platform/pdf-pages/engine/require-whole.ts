import { everyBand, type Pixels } from './bands';
import { PictureLost } from './faults';

/** Something that the page draws was there, and could not be read. */
const SKIPPED =
  /^(?!.*should be a stream).* - ignoring (XObject|annotation data|errors|sub-stream)/;

function isBlank(pixels: Pixels): Promise<boolean> {
  const [first] = new Uint32Array(pixels.rows(0, 1).buffer);
  return everyBand(pixels, (top, bottom) =>
    new Uint32Array(pixels.rows(top, bottom).buffer).every((pixel) => pixel === first),
  );
}

/**
 * Throws if the page rendered incompletely. Valid files warn too, so most warnings count only on a
 * blank page.
 */
export async function requireWhole(pixels: Pixels, warnings: readonly string[]): Promise<void> {
  if (warnings.length === 0) return;
  if (warnings.some((each) => SKIPPED.test(each)) || (await isBlank(pixels))) {
    throw new PictureLost(warnings.join('\n'));
  }
}
