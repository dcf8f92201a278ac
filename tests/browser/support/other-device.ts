import type { Browser, BrowserContextOptions } from '@playwright/test';

import { tapAtHumanPace } from './pace';

/** A second install, with empty storage of its own, at its Projects list. */
export async function openOtherDevice(browser: Browser, options: BrowserContextOptions) {
  const page = await browser.newPage(options);
  await tapAtHumanPace(page);
  await page.goto('/');
  return page;
}
