import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { BrowserType, CDPSession, LaunchOptions, Page } from '@playwright/test';

import { removeStreamIterator } from './like-safari';
import { tapAtHumanPace } from './pace';

/** After any of these the page is no longer as a new one would be. */
const LASTING = {
  page: ['addInitScript', 'emulateMedia', 'exposeFunction', 'route', 'setViewportSize'],
  context: [
    'addInitScript',
    'clearPermissions',
    'grantPermissions',
    'newPage',
    'route',
    'setOffline',
  ],
  clock: ['install', 'setFixedTime', 'setSystemTime'],
};

const STORAGE = 'file_systems,indexeddb,local_storage';

/** A file of the app's origin that does not start the app. */
export const IDLE_ADDRESS = '/icons/favicon.png';

function afterCall(owner: object, name: string, notice: (result: unknown) => void) {
  const original = Reflect.get(owner, name) as (...args: unknown[]) => Promise<unknown>;
  Reflect.set(owner, name, async (...args: unknown[]) => {
    const result = await original.apply(owner, args);
    notice(result);
    return result;
  });
}

/**
 * Reuses one page from test to test, with its storage erased. A new one would start a browser,
 * which is over a third of what a short test costs. The profile is on disk, as a user's is: a
 * private window keeps no compiled code, and sends each of SQLite's writes through another process.
 */
export class PageKeeper {
  private kept?: { page: Page; options: string; sessions: CDPSession[]; isSpoilt: boolean };

  private readonly cache = mkdtempSync(join(tmpdir(), 'weld-browser-cache-'));

  constructor(
    private readonly browser: BrowserType,
    private readonly launchOptions: LaunchOptions,
  ) {}

  /** `options` is what the test has set; a new context takes those settings by itself. */
  async take(options: string) {
    if (this.kept?.options === options) return this.kept.page;
    await this.discard();
    // No folder given means a new profile, which goes with its browser.
    const context = await this.browser.launchPersistentContext('', {
      ...this.launchOptions,
      args: [...(this.launchOptions.args ?? []), `--disk-cache-dir=${this.cache}`],
    });
    await tapAtHumanPace(context);
    await context.addInitScript(removeStreamIterator);
    const page = context.pages()[0]!;
    const kept = { page, options, sessions: [] as CDPSession[], isSpoilt: false };
    const owners = { page, context, clock: context.clock };
    for (const [owner, names] of Object.entries(LASTING)) {
      for (const name of names)
        afterCall(owners[owner as keyof typeof owners], name, () => (kept.isSpoilt = true));
    }
    afterCall(context, 'newCDPSession', (session) => kept.sessions.push(session as CDPSession));
    this.kept = kept;
    return page;
  }

  /** Keeps the page only if it is then like a fresh install. */
  async putBack() {
    const { page, sessions, isSpoilt } = this.kept!;
    if (isSpoilt || page.isClosed()) return this.discard();
    for (const emitter of [page, page.context()]) {
      for (const event of ['console', 'dialog', 'download', 'filechooser', 'pageerror', 'request'])
        emitter.removeAllListeners(event);
    }
    await page.goto(IDLE_ADDRESS);
    const browser = await page.context().newCDPSession(page);
    const { origin } = new URL(page.url());
    await browser.send('Storage.clearDataForOrigin', { origin, storageTypes: STORAGE });
    await browser.send('Page.resetNavigationHistory');
    // What a session has overridden ends with it. The test may have ended some itself.
    await Promise.allSettled(sessions.splice(0).map((session) => session.detach()));
    const isEmpty = await page.evaluate(async () => {
      sessionStorage.clear();
      return (await (await navigator.storage.getDirectory()).keys().next()).done;
    });
    if (!isEmpty) await this.discard();
  }

  async discard() {
    await this.kept?.page.context().close();
    this.kept = undefined;
  }

  async close() {
    await this.discard();
    rmSync(this.cache, { recursive: true, force: true, maxRetries: 3 });
  }
}
