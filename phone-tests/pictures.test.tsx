// The picker and the image modules are stand-ins, written from their Java, Kotlin and Swift.
import fs from 'node:fs';
import { basename, dirname, join } from 'node:path';
import { pathToFileURL } from 'node:url';

import { Image } from 'expo-image';
import { Linking, Platform } from 'react-native';
import ImagePicker from 'react-native-image-crop-picker';

import { describeFailure, LOW_STORAGE } from '@/domain/failures';
import { pickPictures } from '@/features/pictures/pick-pictures';
import { shrinkPicture } from '@/features/pictures/shrink-picture';
import { flattenOnWhite } from '@/platform/pictures/white-canvas-host';
import { ask } from '@/ui/ask';

import { pngHeader } from '../test-support/exif';
import { deviceFolder } from './support/device-folder';

const mockSave = jest.fn();
const mockResize = jest.fn();
jest.mock('@/ui/ask', () => ({ ask: jest.fn() }));
jest.mock('@/platform/pictures/white-canvas-host', () => ({ flattenOnWhite: jest.fn() }));
jest.mock('react-native-image-crop-picker', () => ({
  openCamera: jest.fn(),
  openPicker: jest.fn(),
  cleanSingle: async (path: string) => require('node:fs').unlinkSync(path),
}));
jest.mock('expo-image', () => ({
  Image: {
    loadAsync: jest.fn(async () => ({ release() {} })),
    clearDiskCache: jest.fn(),
    clearMemoryCache: jest.fn(),
  },
}));
jest.mock('expo-image-manipulator', () => {
  const context = (size: object) => ({
    resize: mockResize,
    renderAsync: async () => ({ ...size, saveAsync: mockSave, release() {} }),
    release() {},
  });
  return {
    SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
    ImageManipulator: { manipulate: () => context({ width: 640, height: 480 }) },
  };
});

const JPEG = fs.readFileSync('assets/sample/bead-small.jpg');
const onAndroid = Platform.OS === 'android' ? test : test.skip;

function place(path: string, bytes: Uint8Array = JPEG) {
  const full = join(deviceFolder, path);
  fs.mkdirSync(dirname(full), { recursive: true });
  fs.writeFileSync(full, bytes);
  return full;
}

/** Answers as the picker does: an unescaped path, which on Android begins with `file://`. */
async function pick(path: string, filename = basename(path)) {
  const prefix = Platform.OS === 'android' ? 'file://' : '';
  jest
    .mocked(ImagePicker.openPicker)
    .mockResolvedValue([{ path: prefix + path, filename }] as never);
  return (await pickPictures('library'))[0]!;
}

function saveAs(bytes: Uint8Array) {
  const path = join(deviceFolder, 'Caches/saved');
  mockSave.mockImplementation(async () => ({
    uri: pathToFileURL(place('Caches/saved', bytes)).href,
    base64: Buffer.from(bytes).toString('base64'),
  }));
  return path;
}

test('acceptance check 11: a denied camera is explained, with a link to the system settings', async () => {
  jest.mocked(ImagePicker.openCamera).mockRejectedValue({ code: 'E_NO_CAMERA_PERMISSION' });
  jest
    .mocked(ask)
    .mockImplementation(
      async ({ answers }) => answers.find(({ label }) => label === 'Open settings')?.value,
    );
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  expect(await pickPictures('camera')).toEqual([]);
  expect(ask).toHaveBeenCalledWith(expect.objectContaining({ title: 'The camera is not allowed' }));
  expect(openSettings).toHaveBeenCalledTimes(1);
  expect((await pick(place('Caches/next.jpg'))).size).toBe(JPEG.length);
});

test('cancelling is no error', async () => {
  jest.mocked(ImagePicker.openPicker).mockRejectedValue({ code: 'E_PICKER_CANCELLED' });
  expect(await pickPictures('library')).toEqual([]);
});

test("one picture is asked for as the original, and the picker's copy is removed", async () => {
  const path = place('Caches/picker/50% #2.jpg');
  const file = await pick(path);
  expect(ImagePicker.openPicker).toHaveBeenLastCalledWith(
    expect.objectContaining({ multiple: true, maxFiles: 1, compressImageQuality: 1 }),
  );
  expect([...(await file.readRange(0, 2))]).toEqual([0xff, 0xd8]);
  await file.release();
  expect(fs.existsSync(path)).toBe(false);
});

onAndroid("the user's own gallery file is never removed", async () => {
  const gallery = fs.mkdtempSync(join(dirname(deviceFolder), 'gallery-'));
  fs.writeFileSync(join(gallery, 'IMG_1.jpg'), JPEG);
  await (await pick(join(gallery, 'IMG_1.jpg'))).release();
  expect(fs.readdirSync(gallery)).toEqual(['IMG_1.jpg']);
  fs.rmSync(gallery, { recursive: true });
});

onAndroid(
  'a re-encoded picture is read from its original, and both copies are removed',
  async () => {
    const copies = [
      place('files/Pictures/a.jpg'),
      place('cache/temp/17.webp', Buffer.from('RIFF')),
    ];
    const file = await pick(copies[0]!, '17.webp');
    expect(file.size).toBe(4);
    await file.release();
    expect(copies.filter((path) => fs.existsSync(path))).toEqual([]);
  },
);

const SIZES = [
  { longestSide: 1600, quality: 0.7 },
  { longestSide: 320, quality: 0.7 },
];

test('a picture is shrunk while decoding, never enlarged, and no cache keeps it', async () => {
  const saved = saveAs(JPEG);
  const file = await pick(place('Caches/a.jpg'));
  const { copies } = await shrinkPicture(file, SIZES);
  expect(Image.loadAsync).toHaveBeenLastCalledWith(file.uri, { maxWidth: 1600, maxHeight: 1600 });
  expect(copies.map(({ widthPx, heightPx }) => [widthPx, heightPx])).toEqual([
    [640, 480],
    [320, 240],
  ]);
  expect(Image.clearDiskCache).toHaveBeenCalled();
  expect(fs.existsSync(saved)).toBe(false);
});

test('a picture is never shrunk by more than half in one step', async () => {
  saveAs(JPEG);
  mockResize.mockClear();
  await shrinkPicture(await pick(place('Caches/a.jpg')), [{ longestSide: 100, quality: 0.7 }]);
  expect(mockResize.mock.calls.map(([{ width }]) => width)).toEqual([400, 200, 100]);
});

test('a write that was cut short is reported as low storage', async () => {
  saveAs(JPEG.subarray(0, 4096));
  const file = await pick(place('Caches/a.jpg'));
  expect(await shrinkPicture(file, SIZES).catch(describeFailure)).toBe(LOW_STORAGE);
});

test('a picture that may be transparent is laid on white first', async () => {
  const png = pngHeader(640, 480);
  saveAs(png);
  jest.mocked(flattenOnWhite).mockResolvedValue(JPEG.toString('base64'));
  const { copies } = await shrinkPicture(await pick(place('Caches/b.jpg', png)), SIZES);
  expect(flattenOnWhite).toHaveBeenCalledWith({ png: png.toString('base64'), quality: 0.7 });
  expect(JPEG.equals(copies[0]!.bytes)).toBe(true);
});
