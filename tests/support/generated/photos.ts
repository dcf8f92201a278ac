import { Buffer } from 'node:buffer';

import { createCanvas, loadImage } from '@napi-rs/canvas';

import { SAMPLE_PICTURES, type SamplePicture } from '@/data/sample/sample-files';

import type { Dice } from './dice';
import { readSampleFile } from '../records/sample-project';

export const PHOTO_SIZE = { widthPx: 1600, heightPx: 1200 };
const SMALL_WIDTH = 640;
/** With this much sensor noise a photo weighs about 300 KB, as a camera's does. */
const GRAIN = 15;
const QUALITY = 80;

const QUANTIZATION_TABLE = Buffer.from([0xff, 0xdb]);
/** The marker, its length, the table's number, and the step for plain brightness. */
const FIRST_DETAIL_STEP = 6;

/**
 * Encoding thousands of photos would take minutes. Instead the serial number's bits are added to
 * the steps of the JPEG's quantization table, so that each decodes to pixels of its own.
 */
function variantOf(jpeg: Buffer, serial: number): Uint8Array {
  const bytes = new Uint8Array(jpeg);
  const first = jpeg.indexOf(QUANTIZATION_TABLE) + FIRST_DETAIL_STEP;
  for (let bit = 0; serial >> bit > 0; bit++) bytes[first + bit]! += (serial >> bit) & 1;
  return bytes;
}

export async function scene(name: SamplePicture, dice: Dice, { widthPx, heightPx } = PHOTO_SIZE) {
  const canvas = createCanvas(widthPx, heightPx);
  const context = canvas.getContext('2d');
  context.drawImage(await loadImage(await readSampleFile(`${name}.jpg`)), 0, 0, widthPx, heightPx);
  const pixels = context.getImageData(0, 0, widthPx, heightPx);
  const { data } = pixels;
  for (let at = 0; at < data.length; at += 4) {
    const noise = dice.around(GRAIN);
    data[at]! += noise;
    data[at + 1]! += noise;
    data[at + 2]! += noise;
  }
  context.putImageData(pixels, 0, 0);
  return canvas;
}

async function encode(name: SamplePicture, dice: Dice) {
  const canvas = await scene(name, dice);
  const small = createCanvas(SMALL_WIDTH, (SMALL_WIDTH * canvas.height) / canvas.width);
  small.getContext('2d').drawImage(canvas, 0, 0, small.width, small.height);
  return { full: canvas.encodeSync('jpeg', QUALITY), small: small.encodeSync('jpeg', QUALITY) };
}

/** Each call gives a photo unlike any before it, with its small copy. */
export function camera(dice: Dice) {
  const scenes: Awaited<ReturnType<typeof encode>>[] = [];
  let taken = 0;
  return async () => {
    const at = taken % SAMPLE_PICTURES.length;
    const serial = Math.floor(taken++ / SAMPLE_PICTURES.length);
    const { full, small } = (scenes[at] ??= await encode(SAMPLE_PICTURES[at]!, dice));
    return { full: variantOf(full, serial), small: variantOf(small, serial) };
  };
}
