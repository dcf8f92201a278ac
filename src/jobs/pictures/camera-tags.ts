import { createReader } from 'exifreader/core';
import { avif, heic, jpeg, png, tiff, webp } from 'exifreader/formats';
import { DateTimeOriginal, OffsetTimeOriginal, Orientation } from 'exifreader/tags/exif';

import { instant } from '@/domain/forms/fields';
import { instantOf, type Instant } from '@/lib/dates';

export interface CameraTags {
  /** EXIF's 1 to 8; from 5 up, the stored pixels lie on their side. */
  orientation: number;
  takenAt: Instant | null;
}

const reader = createReader({
  formats: [jpeg, png, heic, avif, webp, tiff],
  tags: [Orientation, DateTimeOriginal, OffsetTimeOriginal],
});

const isInstant = (text: string): boolean => instant.safeParse(text).success;

/** From EXIF's `2027:01:05 23:30:00`. A camera that gives no offset is taken to be in this zone. */
export function cameraTime(clock = '', offset = ''): Instant | null {
  const wallClock = clock.trim().replace(/^(\d{4}):(\d\d):(\d\d) (\d\d:\d\d:\d\d)$/, '$1-$2-$3T$4');
  if (wallClock.length !== 19 || wallClock < '1970' || !isInstant(`${wallClock}Z`)) return null;
  const hasOffset = /^[+-]/.test(offset) && isInstant(wallClock + offset);
  return hasOffset ? wallClock + offset : instantOf(new Date(wallClock));
}

/** Damaged tags are no reason to refuse a picture. */
export async function readCameraTags(head: Uint8Array): Promise<CameraTags> {
  try {
    const { exif } = await reader.load(head.slice().buffer);
    const orientation = Number(exif?.Orientation?.value);
    return {
      orientation: orientation >= 1 && orientation <= 8 ? orientation : 1,
      takenAt: cameraTime(
        exif?.DateTimeOriginal?.description,
        exif?.OffsetTimeOriginal?.description,
      ),
    };
  } catch {
    return { orientation: 1, takenAt: null };
  }
}
