// A canvas's own PNG has an alpha channel, which the report could not embed without decoding, and
// the PNG libraries deflate in JavaScript, which holds the screen for seconds.
import { buf as crc32Of } from 'crc-32';

import { everyBand, inBands, type Pixels } from './bands';
import { deflated, type Bytes } from './deflate';

const SIGNATURE = Uint8Array.of(0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a);
const [BITS, GREY, RGB] = [8, 0, 2];

const bigEndian = (value: number): number[] => [value >>> 24, value >>> 16, value >>> 8, value];

function chunk(type: string, data: Bytes): Bytes[] {
  const name = new TextEncoder().encode(type);
  const check = crc32Of(data, crc32Of(name));
  return [Uint8Array.from(bigEndian(data.length)), name, data, Uint8Array.from(bigEndian(check))];
}

function isGrey(data: Uint8ClampedArray): boolean {
  for (let at = 0; at < data.length; at += 4) {
    if (data[at] !== data[at + 1] || data[at] !== data[at + 2]) return false;
  }
  return true;
}

/** Each row starts with a zero, which says that it is not filtered. */
function scanlines(data: Uint8ClampedArray, width: number, channels: number): Bytes {
  const count = data.length / (4 * width);
  const lines = new Uint8Array(count * (1 + width * channels));
  for (let row = 0, to = 0, from = 0; row < count; row++) {
    to++;
    for (let x = 0; x < width; x++, from += 4) {
      lines[to++] = data[from] ?? 0;
      if (channels === 1) continue;
      lines[to++] = data[from + 1] ?? 0;
      lines[to++] = data[from + 2] ?? 0;
    }
  }
  return lines;
}

/** Grey where the picture has no colour. */
export async function opaquePng(pixels: Pixels): Promise<Uint8Array> {
  const { width, height, rows } = pixels;
  const hasNoColour = await everyBand(pixels, (top, bottom) => isGrey(rows(top, bottom)));
  const [channels, kind] = hasNoColour ? [1, GREY] : [3, RGB];
  const lines = await deflated((write) =>
    inBands(pixels, (top, bottom) => write(scanlines(rows(top, bottom), width, channels))),
  );
  const header = Uint8Array.of(...bigEndian(width), ...bigEndian(height), BITS, kind, 0, 0, 0);
  const chunks = [chunk('IHDR', header), chunk('IDAT', lines), chunk('IEND', new Uint8Array())];
  return new Uint8Array(await new Blob([SIGNATURE, ...chunks.flat()]).arrayBuffer());
}
