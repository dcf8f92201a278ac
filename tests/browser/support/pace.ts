import type { BrowserContext, Page } from '@playwright/test';

// Text, because the benchmark's TypeScript runner adds calls of its own to functions.
const SECOND_APART = `window.tapsToPace = Infinity;
addEventListener('pointerdown', (event) => {
  if (tapsToPace-- > 0) Object.defineProperty(event, 'timeStamp', { value: event.timeStamp + 1000 });
}, true)`;

/**
 * A script clicks faster than any person, and the app would take two clicks on one spot for a double
 * tap. In place of waiting, each landing is stamped a second late.
 * `doubleTap` has only its first touch stamped so.
 */
export async function tapAtHumanPace(browser: BrowserContext | Page) {
  await browser.addInitScript(SECOND_APART);
}
