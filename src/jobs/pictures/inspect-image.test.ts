import { readFileSync } from 'node:fs';

import fc from 'fast-check';

import { instantOf } from '@/lib/dates';
import { Refusal } from '@/lib/failures';
import { pngHeader, withExif } from '@tests/support/files/exif';
import { hasSamples, samplePath } from '@tests/support/files/samples';

import { cameraTime } from './camera-tags';
import { inspectImage } from './inspect-image';

const MEGABYTE = 1024 * 1024;
const JPEG = readFileSync('assets/sample/bead-small.jpg');

const picked = (bytes: Uint8Array, size = bytes.length) => ({
  name: 'IMG_1.jpg',
  size,
  uri: '',
  readRange: jest.fn(
    async (start: number, end: number) => new Uint8Array(bytes.subarray(start, end)),
  ),
  release: async () => undefined,
});

test("the header gives the upright size and the camera's time", async () => {
  expect(await inspectImage(picked(withExif(JPEG, { orientation: 6 })))).toEqual({
    format: 'jpg',
    widthPx: 480,
    heightPx: 640,
    orientation: 6,
    takenAt: '2026-11-05T23:30:00-08:00',
  });
  expect(await inspectImage(picked(JPEG))).toMatchObject({ widthPx: 640, takenAt: null });
});

test('a file over 50 MB is refused unread, and one of 50 MB costs only its first megabyte', async () => {
  const [over, atLimit] = [picked(JPEG, 50 * MEGABYTE + 1), picked(JPEG, 50 * MEGABYTE)];
  await expect(inspectImage(over)).rejects.toThrow('“IMG_1.jpg” is over 50 MB');
  expect(over.readRange).not.toHaveBeenCalled();
  await inspectImage(atLimit);
  expect(atLimit.readRange.mock.calls).toEqual([[0, MEGABYTE]]);
});

test('200 megapixels is the most', async () => {
  expect(await inspectImage(picked(pngHeader(20_000, 10_000)))).toMatchObject({ format: 'png' });
  await expect(inspectImage(picked(pngHeader(20_000, 10_001)))).rejects.toThrow('200 megapixels');
});

test('a JPEG that gives its size after megabytes of other data is still read', async () => {
  const segment = Buffer.concat([Buffer.from([0xff, 0xe5, 0xff, 0xff])], 0xffff + 2);
  const padded = Buffer.concat([JPEG.subarray(0, 2), ...Array(30).fill(segment), JPEG.subarray(2)]);
  expect(await inspectImage(picked(padded))).toMatchObject({ widthPx: 640, heightPx: 480 });
});

test.each(['', '%PDF-1.7', '<svg width="9" height="9"></svg>'])('%j is not a picture', (content) =>
  expect(inspectImage(picked(Buffer.from(content)))).rejects.toThrow('is not a picture'),
);

test('a damaged header gives a size or a refusal, and never another error', async () => {
  const original = withExif(JPEG).subarray(0, 1500);
  const damage = fc.array(fc.tuple(fc.nat(original.length - 1), fc.nat(255)), { maxLength: 30 });
  await fc.assert(
    fc.asyncProperty(damage, async (changes) => {
      const bytes = Buffer.from(original);
      for (const [at, value] of changes) bytes[at] = value;
      await inspectImage(picked(bytes)).then(
        ({ widthPx, heightPx }) => expect(widthPx * heightPx).toBeGreaterThan(0),
        (error) => expect(error).toBeInstanceOf(Refusal),
      );
    }),
    { seed: 11, numRuns: 300 },
  );
});

test.each(['', '   :  ', 'Z', '+99:00'])(
  'with the offset %j, a time is taken as local',
  (offset) => {
    expect(cameraTime('2026:07:05 23:30:00', offset)).toBe(instantOf(new Date(2026, 6, 5, 23, 30)));
  },
);

test.each(['', '0000:00:00 00:00:00', '    :  :     :  :  ', '2026:02:30 10:00:00', '2026:02:03'])(
  'the clock %j gives no time',
  (clock) => expect(cameraTime(clock, '+01:00')).toBeNull(),
);

(hasSamples ? test : test.skip)(
  "an iPhone's HEIC file gives its upright size and time",
  async () => {
    const heic = picked(readFileSync(samplePath('photos/iphone13-rotated.heic')));
    expect(await inspectImage(heic)).toMatchObject({
      format: 'heic',
      widthPx: 3024,
      heightPx: 4032,
      takenAt: '2022-02-16T12:55:41+01:00',
    });
  },
);
