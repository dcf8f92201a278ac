import { imageMeta, type ImageMeta } from 'image-meta';

import { MAX_IMAGE_BYTES, MAX_IMAGE_PIXELS, MEGABYTE } from '@/domain/records/size-limits';
import { Refusal } from '@/lib/failures';
import type { PickedFile } from '@/platform/files/types';
import type { PictureFacts } from '@/platform/pictures/types';

import { readCameraTags, type CameraTags } from './camera-tags';

export type ImageHeader = PictureFacts & CameraTags;

const FORMATS = ['jpg', 'png', 'heic', 'webp', 'avif', 'gif', 'bmp', 'tiff'];

function metaOf(bytes: Uint8Array): ImageMeta | null {
  try {
    const meta = imageMeta(bytes);
    return FORMATS.includes(meta.type ?? '') && meta.height > 0 ? meta : null;
  } catch {
    return null;
  }
}

/** Reads a picture's header, and refuses the file before any of its pixels cost memory. */
export async function inspectImage(file: PickedFile): Promise<ImageHeader> {
  if (file.size > MAX_IMAGE_BYTES) {
    throw new Refusal(
      `“${file.name}” is over ${MAX_IMAGE_BYTES / MEGABYTE} MB. Choose a smaller copy of it.`,
    );
  }
  let head = await file.readRange(0, MEGABYTE);
  // A TIFF may give its size last, and a JPEG after megabytes of depth maps.
  if (!metaOf(head) && file.size > MEGABYTE) head = await file.readRange(0, file.size);
  const meta = metaOf(head);
  if (!meta?.type) {
    throw new Refusal(`“${file.name}” is not a picture that the app can read. Use a JPEG or PNG.`);
  }
  const { width, height, type: format } = meta;
  if (width * height > MAX_IMAGE_PIXELS) {
    throw new Refusal(
      `“${file.name}” is over ${MAX_IMAGE_PIXELS / 1e6} megapixels. Choose a smaller copy of it.`,
    );
  }
  const tags = await readCameraTags(head);
  const [widthPx, heightPx] = tags.orientation >= 5 ? [height, width] : [width, height];
  return { ...tags, format, widthPx, heightPx };
}
