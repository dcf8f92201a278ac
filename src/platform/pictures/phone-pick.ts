import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import ImagePicker, { type Image } from 'react-native-image-crop-picker';

import { Refusal } from '@/domain/failures';

import { readRangeOf } from '../files/read-range';
import type { PickedFile } from '../files/types';
import { AccessDenied, type Pictures } from './types';

/** The picker's own default is 5, and Android refuses more than 100. */
const MOST_AT_ONCE = 50;

const NO_CAMERA = 'This device has no camera that the app can use. Choose a picture instead.';
const REFUSALS: Record<string, string> = {
  E_CAMERA_IS_NOT_AVAILABLE: NO_CAMERA,
  E_CANNOT_LAUNCH_CAMERA: NO_CAMERA,
  E_PICKER_CANNOT_RUN_CAMERA_ON_SIMULATOR: NO_CAMERA,
  // Android drops the whole selection for one bad file, and does not say which.
  E_NO_IMAGE_DATA_FOUND:
    'A picture could not be read, so none was added. It may be damaged, or not on this device yet. Try them one at a time.',
  E_CANNOT_SAVE_IMAGE: 'Not enough storage for this picture. Free some space and try again.',
};

/** The picker's paths are not escaped, and only Android's begin with `file://`. */
const fileAt = (path: string): File =>
  new File(`file://${path.split('/').map(encodeURIComponent).join('/')}`);

/** Up to Android 9 the path can be the user's own gallery file. */
const isCopy = (path: string): boolean =>
  Platform.OS === 'ios' || path.includes(`/${Paths.cache.parentDirectory.name}/`);

/**
 * Android re-encodes HEIC and WebP, losing the camera's time and turning transparency black,
 * but leaves its copy of the original in the cache folder next door.
 */
function originalOf(path: string, name: string | undefined): string {
  const original = path.replace(/\/files\/Pictures\/[^/]+$/, () => `/cache/temp/${name}`);
  return fileAt(original).exists ? original : path;
}

function pickedFrom(image: Image, index: number): PickedFile {
  const given = image.path.replace(/^file:\/\//, '');
  const path = originalOf(given, image.filename);
  const file = fileAt(path);
  return {
    // Android names its copies by the clock, which tells the user nothing.
    name: (Platform.OS === 'ios' && image.filename) || `Picture ${index + 1}`,
    size: file.size,
    uri: file.uri,
    readRange: (start, end) => readRangeOf(file, start, end),
    async release() {
      // `clean` would miss camera originals.
      const copies = [...new Set([given, path])].filter(isCopy);
      await Promise.allSettled(copies.map((copy) => ImagePicker.cleanSingle(copy)));
    },
  };
}

/** With limited photo access, the iOS picker lists the shared items and offers to share more. */
export const pickOnPhone: Pictures['pick'] = async (source, multiple) => {
  // Full quality, and `multiple` even for one picture: anything else is re-encoded.
  const options = { mediaType: 'photo', compressImageQuality: 1 } as const;
  try {
    const images =
      source === 'camera'
        ? [await ImagePicker.openCamera(options)]
        : await ImagePicker.openPicker({
            ...options,
            multiple: true,
            maxFiles: multiple ? MOST_AT_ONCE : 1,
          });
    return images.map(pickedFrom);
  } catch (error) {
    const { code = '' } = error as { code?: string };
    if (code === 'E_PICKER_CANCELLED') return [];
    if (code === 'E_NO_CAMERA_PERMISSION') throw new AccessDenied('camera');
    if (code === 'E_NO_LIBRARY_PERMISSION') throw new AccessDenied('library');
    const refusal = REFUSALS[code];
    throw refusal ? new Refusal(refusal) : error;
  }
};
