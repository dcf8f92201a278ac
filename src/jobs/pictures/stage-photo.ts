import { discardStaged, stageFile } from '@/data/files/staged-files';
import type { Store } from '@/data/store';
import type { PhotoFiles } from '@/domain/records';
import type { PickedFile } from '@/platform/files/types';
import type { Pictures } from '@/platform/pictures/types';

import { shrinkPicture } from './shrink-picture';

const SIZES = [
  { longestSide: 1600, quality: 0.7 },
  // For lists, and for reports small enough to email.
  { longestSide: 640, quality: 0.7 },
] as const;

/** Writes both copies or neither. The original, with its GPS tags, is never stored. */
export async function stagePhoto(
  store: Store,
  pictures: Pictures,
  file: PickedFile,
): Promise<PhotoFiles> {
  const { header, copies } = await shrinkPicture(pictures, file, SIZES);
  const [{ bytes, widthPx, heightPx }, small] = copies;
  const path = await stageFile(store, 'photos', 'jpg', bytes);
  try {
    const smallPath = await stageFile(store, 'photos', 'jpg', small.bytes);
    return { path, smallPath, widthPx, heightPx, takenAt: header.takenAt };
  } catch (error) {
    await discardStaged(store, [path]);
    throw error;
  }
}
