import type { Page } from '@playwright/test';

import { button, press } from './controls';
import { pickFiles } from './files';
import { readStored, storedPaths } from './stored-files';
import { expect } from './test';
import { withExif } from '../../support/files/exif';

export interface Upload {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

export const upload = (name: string, buffer: Buffer): Upload => ({
  name,
  mimeType: 'image/jpeg',
  buffer,
});

/** In the entry form, or in the timeline. */
export const thumbnails = (page: Page) => button(page, /^Photo \d+/);

export const placeholders = (page: Page) => page.getByRole('progressbar', { name: 'Adding photo' });

/** Presses the shutter of the open viewfinder. */
export async function capture(page: Page) {
  await press(page, 'Capture');
  await button(page, 'Capture').waitFor({ state: 'detached' });
}

/** In the entry form: one more photo, from the browser's fake camera. */
export async function takePhoto(page: Page) {
  const before = await thumbnails(page).count();
  await press(page, 'Take photo');
  await capture(page);
  await expect(thumbnails(page)).toHaveCount(before + 1);
}

/** In the entry form. The photos may still be in progress afterwards, which Save allows for. */
export async function choosePhotos(page: Page, files: string[] | Upload[]) {
  await pickFiles(page, 'Choose photos', files);
}

const QUARTERS = ['red', 'lime', 'blue', 'yellow'];

/** A picture in four colours, in reading order. */
export async function paint(
  page: Page,
  width: number,
  height: number,
  { colours = QUARTERS, type = 'image/jpeg' } = {},
) {
  const dataUrl = await page.evaluate(
    (picture) => {
      const canvas = document.createElement('canvas');
      Object.assign(canvas, { width: picture.width, height: picture.height });
      const pen = canvas.getContext('2d')!;
      pen.scale(picture.width / 2, picture.height / 2);
      picture.colours.forEach((colour, quarter) => {
        pen.fillStyle = colour;
        pen.fillRect(quarter % 2, quarter >> 1, 1, 1);
      });
      return canvas.toDataURL(picture.type);
    },
    { width, height, colours, type },
  );
  return Buffer.from(dataUrl.split(',')[1]!, 'base64');
}

/** A picture's size, and its red, green and blue averaged over a square grid, on white. */
export function lookAt(page: Page, picture: Buffer, cells: number) {
  return page.evaluate(
    async ([base64, side]) => {
      const image = new Image();
      image.src = `data:image/jpeg;base64,${base64}`;
      await image.decode();
      const { naturalWidth: width, naturalHeight: height } = image;
      const pen = new OffscreenCanvas(width, height).getContext('2d')!;
      pen.fillStyle = 'white';
      pen.fillRect(0, 0, width, height);
      pen.drawImage(image, 0, 0);
      // Averaged here, because the browser's own scaling skips pixels.
      const { data } = pen.getImageData(0, 0, width, height);
      const [sums, counts] = [new Float64Array(3 * side * side), new Float64Array(side * side)];
      for (let y = 0; y < height; y++) {
        for (let x = 0; x < width; x++) {
          const cell = Math.floor((y * side) / height) * side + Math.floor((x * side) / width);
          counts[cell]!++;
          for (let band = 0; band < 3; band++)
            sums[3 * cell + band]! += data[4 * (y * width + x) + band]!;
        }
      }
      return {
        size: [width, height],
        levels: [...sums].map((sum, at) => sum / counts[Math.floor(at / 3)]!),
      };
    },
    [picture.toString('base64'), cells] as const,
  );
}

/** The mean difference between two pictures, from 0 to 255. */
export async function difference(page: Page, one: Buffer, other: Buffer) {
  const [a, b] = [await lookAt(page, one, 32), await lookAt(page, other, 32)];
  return (
    a.levels.reduce((sum, level, at) => sum + Math.abs(level - b.levels[at]!), 0) / a.levels.length
  );
}

/** Adds one photo in the entry form, and returns the two files stored for it. */
export async function addAndRead(page: Page, file: Upload) {
  const [before, count] = [await storedPaths(page), await thumbnails(page).count()];
  await choosePhotos(page, [file]);
  await expect(thumbnails(page)).toHaveCount(count + 1);
  const added = (await storedPaths(page)).filter((path) => !before.includes(path));
  expect(added).toHaveLength(2);
  const copies = await Promise.all(added.map((path) => readStored(page, path)));
  const [small, large] = copies.sort((a, b) => a.length - b.length);
  return { small: small!, large: large! };
}

/** The markers before a JPEG's pixels. EXIF and XMP are E1, IPTC is ED and a comment is FE. */
export function metadataMarkers(jpeg: Buffer) {
  const markers: number[] = [];
  for (let at = 2; jpeg[at + 1] !== 0xda; at += 2 + jpeg.readUInt16BE(at + 2))
    markers.push(jpeg[at + 1]!);
  return markers.filter((marker) => [0xe1, 0xed, 0xfe].includes(marker));
}

/** For each EXIF orientation, which quarters of the upright picture the file holds, in reading order. */
const STORED_QUARTERS = ['0123', '1032', '3210', '2301', '0213', '1302', '3120', '2031'];

/** What `paint` gives, as a camera held that way would store and tag it. */
export async function paintTurned(page: Page, width: number, height: number, orientation: number) {
  const [across, down] = orientation >= 5 ? [height, width] : [width, height];
  const colours = [...STORED_QUARTERS[orientation - 1]!].map(
    (quarter) => QUARTERS[Number(quarter)]!,
  );
  return withExif(await paint(page, across, down, { colours }), { orientation });
}
