import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';

import { chromium } from '@playwright/test';

import { findBrowser } from '../../../scripts/lib/find-browser.mjs';
import { tapAtHumanPace } from '../support/pace';

const FLAGS = [
  '--headless',
  '--no-sandbox',
  '--no-first-run',
  '--disable-gpu',
  '--disable-dev-shm-usage',
  '--disable-extensions',
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-breakpad',
  '--disable-sync',
  '--disable-quic',
  '--hide-crash-restore-bubble',
  '--password-store=basic',
  '--use-mock-keychain',
  '--use-fake-device-for-media-stream',
  '--use-fake-ui-for-media-stream',
  '--remote-debugging-port=0',
];

/** A browser on a lasting profile, in a process group of its own so that all of it dies at once. */
export async function startBrowser(profile: string, address: string) {
  const child = spawn(findBrowser()!, [...FLAGS, `--user-data-dir=${profile}`, 'about:blank'], {
    detached: true,
    stdio: ['ignore', 'ignore', 'pipe'],
  });
  const closed = once(child, 'exit');
  function strike() {
    if (child.exitCode !== null || child.signalCode !== null) return;
    if (process.platform === 'win32') spawnSync('taskkill', ['/F', '/T', '/PID', `${child.pid}`]);
    else process.kill(-child.pid!, 'SIGKILL');
  }
  process.once('exit', strike);
  async function kill() {
    process.off('exit', strike);
    strike();
    await closed;
  }

  try {
    let said = '';
    const endpoint = await new Promise<string>((found, failed) => {
      child.stderr.on('data', (chunk) => {
        const [, socket] = /listening on (ws:\S+)\s/.exec((said += chunk)) ?? [];
        if (socket) found(socket);
      });
      closed.then(() => failed(new Error(`The browser did not start.\n${said}`)), failed);
    });
    const page = (await chromium.connectOverCDP(endpoint)).contexts()[0]!.pages()[0]!;
    await page.setViewportSize({ width: 390, height: 844 });
    await tapAtHumanPace(page);
    // Otherwise each round would be spent copying the app into its cache.
    await page.addInitScript('navigator.serviceWorker.register = async () => {}');
    // A lasting profile's page has no base address of its own.
    const goto = page.goto.bind(page);
    page.goto = (path, options) => goto(new URL(path, address).href, options);
    return { page, kill };
  } catch (error) {
    await kill();
    throw error;
  }
}
