// Draws the sample project's isometric into assets/sample.
// Usage: npx tsx --tsconfig bench/tsconfig.json scripts/sample/isometric.ts
import { writeFileSync } from 'node:fs';

import { encode } from 'fast-png';

import { SAMPLE_ISOMETRIC } from '../../src/data/sample/sample-records';
import { anIsometric } from '../../tests/support/isometrics/isometric';
import { isometricsPdf } from '../../tests/support/isometrics/isometric-pdf';
import { pictureOf } from '../../tests/support/isometrics/isometric-picture';
import { storedPages } from '../../tests/support/pdf/stored-page';

const title = SAMPLE_ISOMETRIC.title.toUpperCase();
const sheet = anIsometric({ ...SAMPLE_ISOMETRIC, title, seed: 68, legs: 4, welds: 14 });

/** With no alpha channel, as an import stores it. */
function pngAt(dpi: number): Uint8Array {
  const canvas = pictureOf(sheet, dpi);
  const { width, height } = canvas;
  const { data } = canvas.getContext('2d').getImageData(0, 0, width, height);
  const rgb = data.filter((_, at) => at % 4 < 3);
  return encode({ width, height, channels: 3, data: rgb }, { zlib: { level: 9 } });
}

async function draw(): Promise<void> {
  const { files } = await storedPages(await isometricsPdf([sheet]));
  writeFileSync('assets/sample/isometric-vector.pdf', Object.values(files)[0]!);
  writeFileSync('assets/sample/isometric.png', pngAt(144));
  writeFileSync('assets/sample/isometric-small.png', pngAt(24));
}

void draw();
