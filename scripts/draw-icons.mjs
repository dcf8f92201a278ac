// `npm run icons`: draws the app's mark, a fillet weld symbol that ends in a numbered balloon.
import { join } from 'node:path';

import { chromium } from '@playwright/test';

import { findBrowser } from './lib/find-browser.mjs';
import { ROOT } from './lib/run.mjs';

const BLUE = '#0B4A8F';
const WHITE = '#FFFFFF';

/** In a square of 1024, about its centre. The number is cut out, so one colour is enough. */
const mark = (ink) => `
  <mask id="number">
    <rect width="1024" height="1024" fill="white" />
    <path d="M668 368 L728 314 V482 M668 482 H784" fill="none" stroke="black" stroke-width="42" />
  </mask>
  <g fill="none" stroke="${ink}" stroke-width="44" stroke-linejoin="round">
    <path d="M196 664 L286 396 H570" />
    <path d="M356 396 V556 L516 396" />
  </g>
  <path d="M144 818 L133 622 L271 668 Z" fill="${ink}" />
  <circle cx="722" cy="396" r="172" fill="${ink}" mask="url(#number)" />`;

const svg = ({ ink = WHITE, ground = 'none', radius = 0, scale = 1 }) => `
  <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 1024 1024" style="display: block">
    <rect width="1024" height="1024" rx="${radius}" fill="${ground}" />
    <g transform="translate(512 512) scale(${scale}) translate(-512 -512)">${mark(ink)}</g>
  </svg>`;

// Launchers mask to a circle: the mark must stay within 66/108 on Android, and 80% on the web.
const PICTURES = {
  'assets/icons/icon.png': [1024, { ground: BLUE, scale: 0.92 }],
  'assets/icons/adaptive.png': [1024, { scale: 0.6 }],
  'assets/icons/monochrome.png': [1024, { ink: '#000000', scale: 0.6 }],
  'assets/icons/splash.png': [1024, { ink: BLUE, scale: 0.9 }],
  'public/icons/splash.png': [480, { ink: BLUE, scale: 0.9 }],
  'public/icons/favicon.png': [64, { ground: BLUE, radius: 128, scale: 1.08 }],
  'public/icons/apple-touch.png': [180, { ground: BLUE, scale: 0.92 }],
  'public/icons/192.png': [192, { ground: BLUE, radius: 128, scale: 0.92 }],
  'public/icons/512.png': [512, { ground: BLUE, radius: 128, scale: 0.92 }],
  'public/icons/maskable.png': [512, { ground: BLUE, scale: 0.78 }],
};

const browser = await chromium.launch({ executablePath: findBrowser() });
const page = await browser.newPage();
for (const [path, [side, look]] of Object.entries(PICTURES)) {
  await page.setViewportSize({ width: side, height: side });
  await page.setContent(`<body style="margin: 0">${svg(look)}</body>`);
  // The App Store refuses an icon that has an alpha channel.
  const isOpaque = look.ground && !look.radius;
  await page.screenshot({ path: join(ROOT, path), omitBackground: !isOpaque });
}
await browser.close();
