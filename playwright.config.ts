import { availableParallelism } from 'node:os';

import { defineConfig } from '@playwright/test';

import { findBrowser } from './scripts/lib/find-browser.mjs';

// This list replaces Playwright's own, so it repeats those that matter here.
const UNWANTED_FEATURES = [
  'DestroyProfileOnBrowserClose',
  'HttpsUpgrades',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
  'SpareRendererForSitePerProcess',
  // Chromium otherwise spends a second on its address bar for every test.
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxPopup',
];

export default defineConfig({
  testDir: 'tests/browser',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: Math.min(4, Math.max(2, availableParallelism() - 1)),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 2,
    hasTouch: true,
    isMobile: true,
    actionTimeout: 20_000,
    permissions: ['camera'],
    // Otherwise every test would first copy the whole app into its cache. See `goOffline`.
    serviceWorkers: 'block',
    launchOptions: {
      executablePath: findBrowser(),
      args: [
        '--use-fake-device-for-media-stream',
        '--disable-quic',
        // No test lasts long enough to repay the slowest compilers.
        '--js-flags=--no-opt --no-wasm-tier-up --no-wasm-dynamic-tiering',
        `--disable-features=${UNWANTED_FEATURES}`,
      ],
    },
  },
});
