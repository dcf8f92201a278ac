// A canvas's own PNG has an alpha channel, which the report could not embed without decoding, and
// the PNG libraries deflate in JavaScript, which holds the screen for seconds.
import { buf as crc32Of } from 'crc-32';

import { everyBand, inBands, type Pixels } from './bands';
import { deflated, type Bytes } from './deflate';

const SIGNATURE = Uint8Array.of(0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a);
const [BITS, GREY, RGB] = [8, 0, 2];
const WHITE = -1;

const bigEndian = (value: number): number[] => [value >>> 24, value >>> 16, value >>> 8, value];

function chunk(type: string, data: Bytes): Bytes[] {
  const name = new TextEncoder().encode(type);
  const check = crc32Of(data, crc32Of(name));
  return [Uint8Array.from(bigEndian(data.length)), name, data, Uint8Array.from(bigEndian(check))];
}

/** Each pixel as one number, with red in its lowest byte. */
const packed = (data: Uint8ClampedArray): Int32Array =>
  new Int32Array(data.buffer, data.byteOffset, data.length / 4);

function isGrey(pixels: Int32Array): boolean {
  for (let at = 0; at < pixels.length; at++) {
    const pixel = pixels[at]!;
    if ((pixel ^ (pixel >> 8)) & 0xffff) return false;
  }
  return true;
}

/** Each row starts with a zero, which says that it is not filtered. Most of a sheet is white. */
function scanlines(pixels: Int32Array, width: number, channels: number): Bytes {
  const lines = new Uint8Array((pixels.length / width) * (1 + width * channels)).fill(255);
  for (let to = 0, from = 0; from < pixels.length;) {
    lines[to++] = 0;
    for (const end = from + width; from < end; from++, to += channels) {
      const pixel = pixels[from]!;
      if (pixel === WHITE) continue;
      for (let channel = 0; channel < channels; channel++)
        lines[to + channel] = pixel >> (8 * channel);
    }
  }
  return lines;
}

/** Grey where the picture has no colour. */
export async function opaquePng(pixels: Pixels): Promise<Uint8Array> {
  const { width, height, rows } = pixels;
  const hasNoColour = await everyBand(pixels, (top, bottom) => isGrey(packed(rows(top, bottom))));
  const [channels, kind] = hasNoColour ? [1, GREY] : [3, RGB];
  const lines = await deflated((write) =>
    inBands(pixels, (top, bottom) => write(scanlines(packed(rows(top, bottom)), width, channels))),
  );
  const header = Uint8Array.of(...bigEndian(width), ...bigEndian(height), BITS, kind, 0, 0, 0);
  const chunks = [chunk('IHDR', header), chunk('IDAT', lines), chunk('IEND', new Uint8Array())];
  return new Uint8Array(await new Blob([SIGNATURE, ...chunks.flat()]).arrayBuffer());
}
