import { createCanvas, type Canvas, type Image } from '@napi-rs/canvas';

import type { Ink } from '../../src/domain/weld-finder/ink';
import { sizeForPicture } from '../../src/domain/weld-finder/working-size';
import { inkOf } from '../../src/platform/pdf-pages/engine/ink';

export function inkOfCanvas(canvas: Canvas): Promise<Ink> {
  const { width, height } = canvas;
  const { data } = canvas.getContext('2d').getImageData(0, 0, width, height);
  const rows = (top: number, bottom: number): Uint8ClampedArray =>
    data.subarray(4 * top * width, 4 * bottom * width);
  return inkOf({ width, height, rows }, { byBrightness: true });
}

/** At the size that the app searches a picture at. */
export function inkOfPicture(picture: Image | Canvas): Promise<Ink> {
  const { width, height } = sizeForPicture(picture);
  const canvas = createCanvas(width, height);
  const context = canvas.getContext('2d');
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.imageSmoothingEnabled = width !== picture.width;
  context.drawImage(picture, 0, 0, width, height);
  return inkOfCanvas(canvas);
}
