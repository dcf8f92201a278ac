// Stands in for expo-image-picker's Swift and Kotlin side. Like them, it copies the chosen pictures
// one by one, and rejects the whole selection at the first that fails, leaving the earlier copies.
import { randomUUID } from 'node:crypto';
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

import { createCanvas } from '@napi-rs/canvas';
import { Platform } from 'react-native';

import { deviceFolder } from './device-folder';
import { codedError } from './native-errors';

export interface ChosenPicture {
  bytes?: Uint8Array;
  trouble?: keyof typeof TROUBLES;
  /** Android returns this URI, uncopied, when its provider gives no type. */
  untypedUri?: string;
}

const TROUBLES = {
  'only in the cloud': () =>
    Platform.OS === 'ios'
      ? codedError('FailedToReadImageException', 'Cannot load representation of type public.jpeg')
      : codedError('FailedToWriteFileException', 'java.io.FileNotFoundException'),
  'disk full': () =>
    Platform.OS === 'ios'
      ? codedError('FailedToWriteImageException', 'Failed to write data to a file')
      : codedError('UnexpectedException', 'java.io.IOException: write failed: ENOSPC'),
};

export const COPIES = join(deviceFolder, 'Caches/ImagePicker');

const usual = () => ({
  /** What the user chooses next. With none, they cancel. */
  chosen: [{}] as ChosenPicture[],
  /** The picker has closed, and the pictures come when this resolves. */
  fetched: Promise.resolve(),
  camera: 'allowed' as 'allowed' | 'denied' | 'missing' | 'storage denied',
});

export const picker = usual();
export const resetPicker = () => void Object.assign(picker, usual());

function greyPhoto() {
  const canvas = createCanvas(2000, 1500);
  const context = canvas.getContext('2d');
  context.fillStyle = '#8A939B';
  context.fillRect(0, 0, canvas.width, canvas.height);
  return canvas.encodeSync('jpeg');
}

function copy({ bytes = greyPhoto(), trouble, untypedUri }: ChosenPicture, index: number) {
  if (untypedUri) return { type: null, uri: untypedUri };
  if (trouble) throw TROUBLES[trouble]();
  mkdirSync(COPIES, { recursive: true });
  const path = join(COPIES, `${randomUUID()}.jpeg`);
  writeFileSync(path, bytes);
  const fileName = Platform.OS === 'ios' ? `IMG_000${index}.jpeg` : `100000003${index}.jpg`;
  return { type: 'image', uri: pathToFileURL(path).href, fileName };
}

async function answer(limit: number) {
  await picker.fetched;
  const assets = picker.chosen.slice(0, limit).map(copy);
  return assets.length > 0 ? { canceled: false, assets } : { canceled: true, assets: null };
}

export const nativePicturePicker = {
  requestCameraPermissionsAsync: async () => ({ granted: picker.camera !== 'denied' }),

  async launchCameraAsync() {
    if (picker.camera === 'missing') throw codedError('MissingActivityToHandleIntent', 'No intent');
    if (picker.camera === 'allowed') return answer(1);
    throw Platform.OS === 'ios'
      ? codedError('MissingCameraPermissionException', 'Missing camera or camera roll permission')
      : codedError('UserRejectedPermissionsException', 'User rejected permissions');
  },

  launchImageLibraryAsync: async ({ allowsMultipleSelection = false, selectionLimit = 0 }) =>
    answer(allowsMultipleSelection ? selectionLimit || Infinity : 1),
};
