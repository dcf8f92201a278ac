import { fromBase64 } from '@exodus/bytes/base64.js';
import { File } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';

import { fitWithin, largestOf } from './fit';
import { Undecodable, type PictureCopy, type Pictures, type PixelSize } from './types';
import { flattenOnWhite } from './white-canvas-host';

const ALWAYS_OPAQUE = ['jpg', 'heic'];

async function encodeOpaque(image: ImageRef, quality: number): Promise<Uint8Array> {
  const saved = new File(
    (await image.saveAsync({ format: SaveFormat.JPEG, compress: quality })).uri,
  );
  const bytes = await saved.bytes().finally(() => saved.delete());
  // Android reports success for a write that a full disk cut short.
  if (bytes.at(-2) !== 0xff || bytes.at(-1) !== 0xd9) throw new Error('No space left on device');
  return bytes;
}

/** Saved straight as a JPEG, transparency would turn black on Android. */
async function encodeOnWhite(image: ImageRef, quality: number): Promise<Uint8Array> {
  const { uri, base64 } = await image.saveAsync({ format: SaveFormat.PNG, base64: true });
  new File(uri).delete();
  return fromBase64(await flattenOnWhite({ png: base64 ?? '', quality }));
}

/** Android samples four pixels for each new one, so a longer step would drop thin lines. */
function stepsDown(from: PixelSize, longestSide: number): PixelSize[] {
  const steps = [fitWithin(from, longestSide)];
  for (let side = 2 * longestSide; side < Math.max(from.widthPx, from.heightPx); side *= 2) {
    steps.unshift(fitWithin(from, side));
  }
  return steps;
}

export const shrinkOnPhone: Pictures['shrink'] = async (file, { format }, sizes) => {
  const encode = ALWAYS_OPAQUE.includes(format) ? encodeOpaque : encodeOnWhite;
  const held: { release(): void }[] = [];
  try {
    // The manipulator decodes at full size; expo-image shrinks while decoding, and turns upright.
    const limit = largestOf(sizes);
    const decoded = await Image.loadAsync(file.uri, { maxWidth: limit, maxHeight: limit }).catch(
      (cause: unknown) => Promise.reject(new Undecodable(file.name, { cause })),
    );
    held.push(decoded);
    const render = async (steps: readonly PixelSize[]): Promise<ImageRef> => {
      const context = ImageManipulator.manipulate(decoded);
      held.push(context);
      for (const { widthPx, heightPx } of steps)
        context.resize({ width: widthPx, height: heightPx });
      const image = await context.renderAsync();
      held.push(image);
      return image;
    };
    // expo-image gives its size in points; the manipulator gives pixels.
    const { width, height } = await render([]);
    const whole = { widthPx: width, heightPx: height };
    const copies: PictureCopy[] = [];
    for (const { longestSide, quality } of sizes) {
      const image = await render(stepsDown(whole, longestSide));
      copies.push({ ...fitWithin(whole, longestSide), bytes: await encode(image, quality) });
    }
    return copies;
  } finally {
    for (const reference of held) reference.release();
    // Its caches would keep the original, GPS tags and all, and answer for a reused file name.
    await Promise.allSettled([Image.clearDiskCache(), Image.clearMemoryCache()]);
  }
};
