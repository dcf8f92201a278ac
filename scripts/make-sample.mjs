// Draws the sample project's drawing and pictures into assets/sample, and notes where its joints are.
// Usage: node scripts/make-sample.mjs [drawing | NAME OF A PICTURE]...
import { readFileSync, writeFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

import { findBrowser } from './lib/find-browser.mjs';
import { JOINTS } from './sample/elevation.mjs';
import { HEIGHT, sheetSvg, WIDTH } from './sample/sheet.mjs';

const FACING = { eye: [-34, 76, 58], target: [0, 4, 8] };
const ALONG = { eye: [-88, 50, 36], target: [0, 13, 9] };
const GAUGE = { leg: 8, label: '5/16', metric: '8 mm' };

const SCENES = {
  bead: { weldId: 'W-019', leg: 8, seed: 1, eye: [-52, 68, 54], target: [0, 4, 10] },
  gauge: { weldId: '', leg: 7.9, seed: 2, gauge: GAUGE, ...ALONG },
  undersize: { weldId: '', leg: 5.6, seed: 3, gauge: GAUGE, spatter: 0.2, ...ALONG },
  porosity: { weldId: 'W-017', leg: 6.4, seed: 4, porous: true, spatter: 0.35, ...FACING },
  undercut: {
    weldId: 'W-014',
    leg: 8,
    seed: 5,
    undercut: true,
    isMarked: true,
    spatter: 0.25,
    ...FACING,
  },
  ground: {
    weldId: 'W-014',
    leg: 8,
    seed: 5,
    ground: true,
    isMarked: true,
    spatter: 0,
    ...FACING,
    eye: [-22, 80, 54],
  },
  repaired: {
    weldId: 'W-014 R1',
    leg: 8,
    seed: 5,
    repaired: true,
    spatter: 0,
    ...FACING,
    eye: [-36, 80, 58],
    target: [0, 4, 10],
  },
};

const fontFace = (weight, name) => {
  const file = `node_modules/@expo-google-fonts/ibm-plex-sans/${name}/IBMPlexSans_${name}.ttf`;
  return `@font-face{font-family:Plex;font-weight:${weight};src:url(data:font/ttf;base64,${readFileSync(file, 'base64')})}`;
};

async function drawSheet(page) {
  await page.pdf({ path: 'assets/sample/drawing-vector.pdf', width: '17in', height: '22in' });
  await page.screenshot({ path: 'assets/sample/drawing.png' });
  await page.setViewportSize({ width: 408, height: 528 });
  await page.screenshot({ path: 'assets/sample/drawing-small.png' });
  const fraction = (value, whole) => Number((value / whole).toFixed(4));
  const joints = Object.entries(JOINTS).map(
    ([name, [x, y]]) =>
      `  "${name}": { "pinX": ${fraction(x, WIDTH)}, "pinY": ${fraction(y, HEIGHT)} }`,
  );
  writeFileSync('src/data/sample/joints.json', `{\n${joints.join(',\n')}\n}\n`);
}

async function drawPicture(page, name) {
  const [large, small] = await page.evaluate(
    async ([module, scene]) => (await import(module)).weldPicture(scene, [1280, 640]),
    ['/weld-picture.mjs', SCENES[name]],
  );
  writeFileSync(`assets/sample/${name}.jpg`, Uint8Array.from(large));
  writeFileSync(`assets/sample/${name}-small.jpg`, Uint8Array.from(small));
}

const browser = await chromium.launch({
  executablePath: findBrowser(),
  args: ['--disable-lcd-text'],
});
const page = await browser.newPage({ viewport: { width: 4 * WIDTH, height: 4 * HEIGHT } });
// Every request is answered from disk; the address only gives the modules an origin.
await page.route('**/*.mjs', (route) =>
  route.fulfill({ path: `scripts/sample${new URL(route.request().url()).pathname}` }),
);
await page.route('http://localhost/', (route) =>
  route.fulfill({
    contentType: 'text/html; charset=utf-8',
    body: `<title>Sample drawing S-301</title><style>body{margin:0}${fontFace(400, '400Regular')}${fontFace(600, '600SemiBold')}</style>${sheetSvg()}`,
  }),
);
await page.goto('http://localhost/');
await page.evaluate('document.fonts.ready');
const asked = process.argv.slice(2);
for (const name of asked.length > 0 ? asked : ['drawing', ...Object.keys(SCENES)]) {
  await (name === 'drawing' ? drawSheet(page) : drawPicture(page, name));
  console.log(`Drew ${name}`);
}
await browser.close();
