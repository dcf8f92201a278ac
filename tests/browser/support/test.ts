import { test as base, expect, type Page } from '@playwright/test';

import { PageKeeper } from './page-keeper';
import { serve } from '../../../scripts/lib/server.mjs';

export { expect };

/** Resolves once the service worker holds the whole app and answers for this page. */
export async function untilCached(page: Page) {
  await page.waitForFunction(
    () => navigator.serviceWorker.controller?.state === 'activated',
    null,
    {
      timeout: 60_000,
    },
  );
}

interface Fixtures {
  /**
   * Cuts the network once the app is cached. Service workers are blocked by default, for speed, so
   * the file or describe block must allow them:
   *
   *     test.use({ serviceWorkers: 'allow' });
   *     test('works in airplane mode', async ({ page, goOffline }) => {
   *       await goOffline();
   *     });
   */
  goOffline: () => Promise<void>;
  /** The browser's font size setting, where 1 is the usual one. As on a phone, only text grows. */
  textScale: number;
}

/** Each test starts on the Projects list of a fresh install, and fails on any uncaught error. */
export const test = base.extend<Fixtures, { address: string; keeper: PageKeeper }>({
  address: [
    async ({}, provide) => {
      const { address, stop } = await serve('dist', 0);
      await provide(address);
      stop();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ address }, provide) => provide(address),
  textScale: [1, { option: true }],
  keeper: [
    async ({ playwright, launchOptions }, provide) => {
      const keeper = new PageKeeper(playwright.chromium, launchOptions);
      await provide(keeper);
      await keeper.close();
    },
    { scope: 'worker' },
  ],
  context: async (
    {
      keeper,
      viewport,
      deviceScaleFactor,
      hasTouch,
      isMobile,
      locale,
      timezoneId,
      permissions,
      serviceWorkers,
      textScale,
    },
    provide,
    info,
  ) => {
    const device = [viewport, deviceScaleFactor, hasTouch, isMobile];
    const settings = [locale, timezoneId, permissions, serviceWorkers, textScale];
    await provide((await keeper.take(JSON.stringify([device, settings]))).context());
    const mayKeep = info.status === 'passed' && serviceWorkers === 'block' && textScale === 1;
    await (mayKeep ? keeper.putBack() : keeper.discard());
  },
  page: async ({ context, textScale }, provide) => {
    const page = context.pages()[0]!;
    if (textScale !== 1) {
      const browser = await context.newCDPSession(page);
      await browser.send('Page.setFontSizes', { fontSizes: { standard: 16 * textScale } });
    }
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
    await page.goto('/');
    await provide(page);
    expect(errors).toEqual([]);
  },
  goOffline: ({ page, serviceWorkers }, provide) =>
    provide(async () => {
      expect(serviceWorkers, "goOffline needs test.use({ serviceWorkers: 'allow' })").toBe('allow');
      await untilCached(page);
      await page.context().setOffline(true);
    }),
});
