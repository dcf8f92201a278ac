// The picker and the image modules are stand-ins, written from their Kotlin and Swift.
import fs from 'node:fs';
import { dirname, join } from 'node:path';
import { pathToFileURL } from 'node:url';

import { act, render, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { Linking, Platform, Text, View } from 'react-native';

import { pickPictures } from '@/features/pictures/pick-pictures';
import { shrinkPicture } from '@/jobs/pictures/shrink-picture';
import { describeFailure, LOW_STORAGE } from '@/lib/failures';
import { pictures } from '@/platform/pictures';
import { flattenOnWhite } from '@/platform/pictures/white-canvas-host';
import { ask } from '@/ui/ask';
import { LongJobHost } from '@/ui/long-job';

import { tap } from './support/controls';
import { deviceFolder } from './support/device-folder';
import { COPIES, nativePicturePicker, picker, resetPicker } from './support/native-picture-picker';
import { onAndroid } from './support/on-android';
import { pngHeader } from '../support/files/exif';

const mockSave = jest.fn();
const mockResize = jest.fn();
jest.mock('@/ui/ask', () => ({ ask: jest.fn() }));
jest.mock('@/platform/pictures/white-canvas-host', () => ({ flattenOnWhite: jest.fn() }));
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

function place(path: string, bytes: Uint8Array) {
  const full = join(deviceFolder, path);
  fs.mkdirSync(dirname(full), { recursive: true });
  fs.writeFileSync(full, bytes);
  return full;
}

async function pick(bytes: Uint8Array = JPEG) {
  picker.chosen = [{ bytes }];
  return (await pickPictures('library'))[0]!;
}

const pickSeveral = () => pickPictures('library', { multiple: true });

beforeEach(() => {
  resetPicker();
  fs.rmSync(COPIES, { recursive: true, force: true });
});

function saveAs(bytes: Uint8Array) {
  const path = join(deviceFolder, 'Caches/saved');
  mockSave.mockImplementation(async () => ({
    uri: pathToFileURL(place('Caches/saved', bytes)).href,
    base64: Buffer.from(bytes).toString('base64'),
  }));
  return path;
}

test('acceptance check 11: a denied camera is explained, with a link to the system settings', async () => {
  picker.camera = 'denied';
  jest
    .mocked(ask)
    .mockImplementation(
      async ({ answers }) => answers.find(({ label }) => label === 'Open settings')?.value,
    );
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  expect(await pickPictures('camera')).toEqual([]);
  expect(ask).toHaveBeenCalledWith(expect.objectContaining({ title: 'The camera is not allowed' }));
  expect(openSettings).toHaveBeenCalledTimes(1);
  expect((await pick()).size).toBe(JPEG.length);
});

test('cancelling is no error', async () => {
  picker.chosen = [];
  expect(await pickPictures('library')).toEqual([]);
  expect(await pickPictures('camera')).toEqual([]);
});

test("one picture is asked for as the original, and the picker's copy is removed", async () => {
  const launch = jest.spyOn(nativePicturePicker, 'launchImageLibraryAsync');
  const file = await pick();
  expect(launch).toHaveBeenLastCalledWith(
    expect.objectContaining({
      allowsMultipleSelection: false,
      quality: 1,
      preferredAssetRepresentationMode: 'current',
    }),
  );
  expect([...(await file.readRange(0, 2))]).toEqual([0xff, 0xd8]);
  await file.release();
  expect(fs.readdirSync(COPIES)).toEqual([]);
});

test('several pictures arrive in the order chosen, under names that a user can tell apart', async () => {
  picker.chosen = [{ bytes: JPEG }, { bytes: JPEG.subarray(0, 9) }];
  const files = await pickSeveral();
  expect(files.map(({ size }) => size)).toEqual([JPEG.length, 9]);
  expect(files[1]!.name).toBe(Platform.OS === 'ios' ? 'IMG_0001.jpeg' : 'Picture 2');
});

test('a picture that is only in the cloud is named as the cause, and the next choice works', async () => {
  picker.chosen = [{ bytes: JPEG }, { trouble: 'only in the cloud' }, { bytes: JPEG }];
  expect(await pickSeveral().catch(describeFailure)).toMatch(
    Platform.OS === 'ios' ? /none was added.*only in iCloud/ : /none was added.*not on this device/,
  );
  expect((await pick()).size).toBe(JPEG.length);
});

test('while pictures are fetched no form can be saved without them, and Cancel ends the wait', async () => {
  picker.fetched = new Promise(() => undefined);
  render(
    <View>
      <Text>Save</Text>
      <LongJobHost />
    </View>,
  );
  let picking;
  await act(async () => void (picking = pickSeveral()));
  expect(screen.getByText('Waiting for the pictures')).toBeTruthy();
  expect(screen.queryByText('Save')).toBeNull();

  await act(async () => tap(screen.getByText('Cancel')));
  expect(await picking).toEqual([]);
  expect(screen.getByText('Save')).toBeTruthy();
});

test('a choice that fills the disk says so and leaves nothing, but spares an earlier picture in use', async () => {
  const earlier = await pick();
  picker.chosen = [{ bytes: JPEG }, { bytes: JPEG }, { trouble: 'disk full' }];
  expect(await pickSeveral().catch(describeFailure)).toBe(LOW_STORAGE);
  expect(fs.readdirSync(COPIES)).toEqual([earlier.uri.split('/').at(-1)]);
});

onAndroid(
  "the user's own file is never returned, since it would be removed after use",
  async () => {
    picker.chosen = [{ untypedUri: 'content://gallery/17' }];
    await expect(pickSeveral()).rejects.toThrow('could not be read');
  },
);

onAndroid.each([
  ['missing', /has no camera/],
  ['storage denied', /also needs Storage/],
] as const)('a camera that cannot start says why: %s', async (camera, words) => {
  picker.camera = camera;
  expect(await pickPictures('camera').catch(describeFailure)).toMatch(words);
});

const SIZES = [
  { longestSide: 1600, quality: 0.7 },
  { longestSide: 320, quality: 0.7 },
];

test('a picture is shrunk while decoding, never enlarged, and no cache keeps it', async () => {
  const saved = saveAs(JPEG);
  const file = await pick();
  const { copies } = await shrinkPicture(pictures, file, SIZES);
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
  await shrinkPicture(pictures, await pick(), [{ longestSide: 100, quality: 0.7 }]);
  expect(mockResize.mock.calls.map(([{ width }]) => width)).toEqual([400, 200, 100]);
});

test('a write that was cut short is reported as low storage', async () => {
  saveAs(JPEG.subarray(0, 4096));
  const file = await pick();
  expect(await shrinkPicture(pictures, file, SIZES).catch(describeFailure)).toBe(LOW_STORAGE);
});

test('a picture that may be transparent is laid on white first', async () => {
  const png = pngHeader(640, 480);
  saveAs(png);
  jest.mocked(flattenOnWhite).mockResolvedValue(JPEG.toString('base64'));
  const { copies } = await shrinkPicture(pictures, await pick(png), SIZES);
  expect(flattenOnWhite).toHaveBeenCalledWith({ png: png.toString('base64'), quality: 0.7 });
  expect(JPEG.equals(copies[0]!.bytes)).toBe(true);
});
