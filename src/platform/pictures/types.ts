import type { ShowWork } from '@/lib/watch-job';

import type { PickedFile } from '../files/types';

export type PictureSource = 'camera' | 'library';

/** The user, or the system, has not allowed the app to use the camera. */
export class AccessDenied extends Error {}

/** This platform cannot turn the file into pixels. */
export class Undecodable extends Error {}

export interface PixelSize {
  widthPx: number;
  heightPx: number;
}

/** What a file's header says of it. The size is that of the upright picture. */
export interface PictureFacts extends PixelSize {
  format: string;
}

export interface CopySize {
  longestSide: number;
  /** JPEG quality, from 0 to 1. */
  quality: number;
}

/** A JPEG: upright, on white where it was transparent, with none of the original's metadata. */
export interface PictureCopy extends PixelSize {
  bytes: Uint8Array;
}

export interface Pictures {
  /** Empty when the user cancels. Rejects with `AccessDenied` or a `Refusal`. */
  pick(source: PictureSource, multiple: boolean, showWait: ShowWork): Promise<PickedFile[]>;
  /** Decodes once, no larger than needed, and gives one copy per size. Never enlarges. */
  shrink(file: PickedFile, facts: PictureFacts, sizes: readonly CopySize[]): Promise<PictureCopy[]>;
  /** Null where the app cannot open the system's settings. */
  openSettings: (() => Promise<void>) | null;
}
