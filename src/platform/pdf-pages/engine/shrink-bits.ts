import type { Box } from '@/lib/plane';

import type { PackedScan } from '../worker/messages';

const ALL_PAPER = 255;

/**
 * Averages each `step` × `step` pixels of a part of a scan, so that no thin line is lost. Calls
 * `onRow` with each row of the result: 0 for bare paper, up to 255 for solid ink.
 */
export function shrinkBits(
  { data, width }: PackedScan,
  part: Box,
  step: number,
  onRow: (ink: Uint8ClampedArray, row: number) => void,
): void {
  const [rowBytes, right, bottom] = [
    Math.ceil(width / 8),
    part.x + part.width,
    part.y + part.height,
  ];
  const counts = new Uint32Array(Math.ceil(part.width / step));
  const ink = new Uint8ClampedArray(counts.length);
  const [firstByte, endByte] = [part.x >> 3, Math.ceil(right / 8)];
  for (let top = part.y; top < bottom; top += step) {
    const rows = Math.min(step, bottom - top);
    counts.fill(0);
    for (let start = top * rowBytes; start < (top + rows) * rowBytes; start += rowBytes) {
      for (let at = firstByte; at < endByte; at++) {
        // What is missing from a scan that breaks off shows as ink, not as an empty sheet.
        const byte = data[start + at] ?? 0;
        if (byte === ALL_PAPER) continue;
        for (let x = 8 * at, bit = 128; bit > 0; x++, bit >>= 1) {
          if (byte & bit || x < part.x || x >= right) continue;
          const cell = ((x - part.x) / step) | 0;
          counts[cell] = (counts[cell] ?? 0) + 1;
        }
      }
    }
    for (let cell = 0; cell < counts.length; cell++) {
      const count = counts[cell] ?? 0;
      ink[cell] = count && (255 * count) / (rows * Math.min(step, part.width - cell * step));
    }
    onRow(ink, (top - part.y) / step);
  }
}
