import { test as base, expect, type Page } from '@playwright/test';

import { serve } from '../../scripts/lib/server.mjs';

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
}

/** Each test starts on the Projects list of a fresh install, and fails on any uncaught error. */
export const test = base.extend<Fixtures, { address: string }>({
  address: [
    async ({}, provide) => {
      const { address, stop } = await serve('dist', 0);
      await provide(address);
      stop();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ address }, provide) => provide(address),
  page: async ({ page }, provide) => {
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
