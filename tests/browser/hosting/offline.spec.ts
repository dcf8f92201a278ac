import { execFileSync } from 'node:child_process';
import { appendFileSync, cpSync, readdirSync, rmSync, statSync } from 'node:fs';
import { join } from 'node:path';

import type { Page } from '@playwright/test';

import { serve } from '../../../scripts/lib/server.mjs';
import { button, field, fill, press, tab, text } from '../support/controls';
import { tapAtHumanPace } from '../support/pace';
import { createProject } from '../support/projects';
import { expect, test, untilCached } from '../support/test';

test.use({ serviceWorkers: 'allow' });

const cachedPaths = (page: Page) =>
  page.evaluate(async () => {
    const cache = await caches.open((await caches.keys())[0]!);
    return (await cache.keys()).map(({ url }) => decodeURIComponent(new URL(url).pathname));
  });

test('every file of the build is cached, lazy code, fonts and WebAssembly included', async ({
  page,
  goOffline,
}) => {
  await goOffline();
  const built = readdirSync('dist', { recursive: true, encoding: 'utf8' })
    .filter((path) => statSync(join('dist', path)).isFile())
    .filter((path) => !['sw.js', 'metadata.json', '.sources'].includes(path))
    .map((path) => `/${path.replaceAll('\\', '/')}`);
  expect(built.join()).toMatch(/\.ttf.*\.wasm|\.wasm.*\.ttf/);
  expect((await cachedPaths(page)).sort()).toEqual(built.sort());
});

test('the browser is asked to keep the records for good', async ({ page }) => {
  await page.addInitScript(() => {
    navigator.storage.persist = async () => Boolean((document.body.dataset.asked = 'yes'));
  });
  await page.reload();
  await expect(page.locator('body')).toHaveAttribute('data-asked', 'yes');
});

test('a second tab says so, and takes over when the first closes', async ({ page, context }) => {
  await createProject(page);
  const second = await context.newPage();
  await second.goto('/');
  await expect(text(second, 'Open in another tab')).toBeVisible();
  await page.close();
  await expect(button(second, /Bay 3 Columns/)).toBeVisible();
});

test('the app is installable, and outlasts a browser restart with the server stopped', async ({
  playwright,
  launchOptions,
}, testInfo) => {
  const { address, stop } = await serve('dist', 0);
  const startBrowser = () =>
    playwright.chromium.launchPersistentContext(testInfo.outputPath('profile'), launchOptions);

  let browser = await startBrowser();
  let page = await browser.newPage();
  await tapAtHumanPace(page);
  await page.goto(address);
  await createProject(page);
  await untilCached(page);
  const projectAddress = page.url();
  await expect(page).toHaveTitle('Welding Inspection Report');
  const devTools = await browser.newCDPSession(page);
  expect(await devTools.send('Page.getAppManifest')).toMatchObject({
    url: `${address}/manifest.webmanifest`,
    errors: [],
  });
  expect(await devTools.send('Page.getInstallabilityErrors')).toEqual({ installabilityErrors: [] });
  await browser.close();
  stop();

  browser = await startBrowser();
  page = await browser.newPage();
  await tapAtHumanPace(page);
  await page.goto(projectAddress);
  await expect(tab(page, 'Drawings')).toBeVisible();
  await page.reload();
  await press(page, 'Back');
  await expect(button(page, /Bay 3 Columns/)).toBeVisible();
  await browser.close();
});

test('an update leaves a running page and its form alone, and comes at the next launch', async ({
  page,
  context,
}, testInfo) => {
  const site = testInfo.outputPath('site');
  cpSync('dist', site, { recursive: true });
  const { address, stop } = await serve(site, 0);
  await page.goto(address);
  await untilCached(page);
  await press(page, 'Create project');
  await fill(page, { 'Project name': 'Half typed' });

  rmSync(join(site, 'icons/512.png'));
  rmSync(join(site, 'sw.js'));
  appendFileSync(join(site, 'index.html'), '<i id="new-build"></i>');
  const rebuild = `import('./scripts/lib/web-build.mjs').then((it) => it.writeServiceWorker(process.argv[1]))`;
  execFileSync(process.execPath, ['-e', rebuild, site]);

  // A second tab finds the update, but may not take it while the first is running.
  const second = await context.newPage();
  await second.goto(address);
  await second.evaluate(async () => void (await (await navigator.serviceWorker.ready).update()));
  const isWaiting = async () => Boolean((await navigator.serviceWorker.ready).waiting);
  await expect.poll(() => second.evaluate(isWaiting)).toBe(true);
  await second.reload();
  await expect(text(second, 'Open in another tab')).toBeVisible();
  await expect(field(page, 'Project name')).toHaveValue('Half typed');
  expect(await page.evaluate(async () => (await fetch('/icons/512.png')).ok)).toBe(true);

  stop();
  await page.close();
  await expect(second.locator('#new-build')).toBeAttached();
  await expect(field(second, 'Project name')).toHaveValue('Half typed');
  expect(await cachedPaths(second)).not.toContain('/icons/512.png');
});
