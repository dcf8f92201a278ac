import { Mutex } from 'async-mutex';

import { Refusal } from '@/lib/failures';
import type { PickedFile } from '@/platform/files/types';
import {
  Undecodable,
  type CopySize,
  type PictureCopy,
  type Pictures,
} from '@/platform/pictures/types';

import { inspectImage, type ImageHeader } from './inspect-image';

interface Shrunk<Sizes> {
  header: ImageHeader;
  copies: { [Index in keyof Sizes]: PictureCopy };
}

/** Formats that some browsers and phones open, and others do not. */
const NOT_EVERYWHERE = ['heic', 'avif', 'tiff'];

function whyUndecodable(name: string, format: string): string {
  return NOT_EVERYWHERE.includes(format)
    ? `“${name}” is in ${format.toUpperCase()} format, which can't be opened here. Save it as a JPEG and choose that.`
    : `“${name}” is damaged and can't be opened. Choose another copy of it.`;
}

async function shrinkNow<Sizes extends readonly CopySize[]>(
  pictures: Pictures,
  file: PickedFile,
  sizes: Sizes,
): Promise<Shrunk<Sizes>> {
  const header = await inspectImage(file);
  try {
    const copies = await pictures.shrink(file, header, sizes);
    return { header, copies: copies as Shrunk<Sizes>['copies'] };
  } catch (error) {
    if (error instanceof Undecodable) throw new Refusal(whyUndecodable(file.name, header.format));
    throw error;
  }
}

const decoding = new Mutex();

/**
 * Checks a picked file and makes one JPEG per size: upright, opaque, without metadata and never
 * enlarged. Calls are queued, so that only one picture is decoded in memory. A bad file throws a
 * `Refusal` that names it.
 */
export function shrinkPicture<const Sizes extends readonly CopySize[]>(
  pictures: Pictures,
  file: PickedFile,
  sizes: Sizes,
): Promise<Shrunk<Sizes>> {
  return decoding.runExclusive(() => shrinkNow(pictures, file, sizes));
}
