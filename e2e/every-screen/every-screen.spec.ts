import { readdirSync } from 'node:fs';

import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { button, press, tab, text } from '../support/controls';
import { pin } from '../support/map';
import { expect, test } from '../support/test';
import { openWeld } from '../support/welds';
import { layoutFaults } from './layout-faults';
import { MAP_TOURS } from './map-tours';
import { PROJECT_TOURS } from './project-tours';
import { SETTINGS_TOURS } from './settings-tours';
import { openSample } from './tour';

test.use({ viewport: { width: 360, height: 640 } });

/** A route is the duty of the first tour that covers it, and the last covers all that are left. */
const TOURS = [...SETTINGS_TOURS, ...MAP_TOURS, ...PROJECT_TOURS];

const ROUTES = readdirSync('src/app', { recursive: true })
  .map((path) => String(path).replaceAll('\\', '/'))
  .filter((path) => path.endsWith('.tsx') && !/^[_+]/.test(path))
  .map((path) => `/${path.replace(/(\/?index)?\.tsx$/, '')}`);

function routeOf(page: Page) {
  const { pathname } = new URL(page.url());
  const fits = (route: string) =>
    new RegExp(`^${route.replace(/\[\w+\]/g, '[^/]+')}$`).test(pathname);
  // "new" also fits a parameter, and sorts after its bracket.
  return ROUTES.filter(fits).sort().at(-1);
}

async function violations(page: Page) {
  // The legacy mode differs only for frames, and opens no second page for each check.
  const axe = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
  const { violations: found } = await axe.analyze();
  return found.map(({ id, nodes }) => `${id}: ${nodes[0]?.html.slice(0, 200)}`);
}

for (const [textScale, claim] of [
  [1, 'pass axe and fit a small phone'],
  [2, 'fit a small phone at 200% text size'],
] as const) {
  test.describe(() => {
    test.use({ textScale });

    test(`text is set at ${100 * textScale}% where the browser’s font size is`, async ({
      page,
    }) => {
      await expect(text(page, 'Open sample project')).toHaveCSS('font-size', `${17 * textScale}px`);
    });

    for (const tour of TOURS) {
      test(`${tour.name} ${claim}`, async ({ page }) => {
        test.slow();
        const seen = new Set<string | undefined>();
        await tour.walk(page, async (screen, landmark) => {
          await landmark.first().waitFor();
          seen.add(routeOf(page));
          // With SCREENS set to a folder, a picture of each screen is saved there.
          const folder = process.env.SCREENS;
          if (folder) await page.screenshot({ path: `${folder}/${screen}@${textScale}.png` });
          expect.soft(await page.evaluate(layoutFaults), screen).toEqual([]);
          const width = await page.evaluate(() => document.documentElement.scrollWidth);
          expect.soft(width, screen).toBe(360);
          if (textScale === 1) expect.soft(await violations(page), screen).toEqual([]);
        });
        const duty = ROUTES.filter(
          (route) => TOURS.find(({ covers }) => covers?.test(route)) === tour,
        );
        expect(duty.filter((route) => !seen.has(route))).toEqual([]);
      });
    }
  });
}

test.describe('on a desktop', () => {
  test.use({ viewport: { width: 1280, height: 800 }, deviceScaleFactor: 1, isMobile: false });

  test('a weld beside the map, and beside the list, passes axe', async ({ page }) => {
    await openSample(page);
    await press(page, /^Pipe rack bent/);
    await pin(page, /^Weld W-017/).press('Enter');
    await button(page, 'Add reinspection').waitFor();
    expect(await violations(page)).toEqual([]);
    await press(page, 'Back');
    await tab(page, 'Welds').click();
    await openWeld(page, 'W-002');
    expect(await violations(page)).toEqual([]);
  });
});
