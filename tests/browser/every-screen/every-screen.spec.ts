import { readdirSync } from 'node:fs';

import AxeBuilder from '@axe-core/playwright';
import type { Locator, Page } from '@playwright/test';

import { layoutFaults } from './layout-faults';
import { openSample } from './tour';
import { TOURS } from './tours';
import { button, field, press, tab, text } from '../support/controls';
import { boxOf, pin, sheet } from '../support/map';
import { expect, test } from '../support/test';
import { openWeld, startEntry } from '../support/welds';

const SMALL = { width: 360, height: 640 };
const SIDEWAYS = { width: 844, height: 390 };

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

for (const [viewport, textScale, claim] of [
  [SMALL, 1, 'pass axe and fit a small phone'],
  [SMALL, 2, 'fit a small phone at 200% text size'],
  [SIDEWAYS, 1, 'fit a phone held sideways'],
] as const) {
  test.describe(() => {
    test.use({ viewport, textScale });

    test(`text is set at ${100 * textScale}% where the browser’s font size is, ${viewport.width} wide`, async ({
      page,
    }) => {
      await expect(text(page, 'Open sample project')).toHaveCSS('font-size', `${17 * textScale}px`);
    });

    for (const tour of TOURS) {
      test(`${tour.name} ${claim}`, async ({ page }) => {
        test.slow();
        const seen = new Set<string | undefined>();
        await tour.run(page, async (screen, landmark) => {
          await landmark.first().waitFor();
          seen.add(routeOf(page));
          // With SCREENS set to a folder, a picture of each screen is saved there.
          const folder = process.env.SCREENS;
          if (folder)
            await page.screenshot({
              path: `${folder}/${screen}@${viewport.width}x${textScale}.png`,
            });
          expect.soft(await page.evaluate(layoutFaults), screen).toEqual([]);
          const width = await page.evaluate(() => document.documentElement.scrollWidth);
          expect.soft(width, screen).toBe(viewport.width);
          if (viewport === SMALL && textScale === 1)
            expect.soft(await violations(page), screen).toEqual([]);
        });
        const duty = ROUTES.filter(
          (route) => TOURS.find(({ covers }) => covers?.test(route)) === tour,
        );
        expect(duty.filter((route) => !seen.has(route))).toEqual([]);
      });
    }
  });
}

test.describe('held sideways', () => {
  test.use({ viewport: SIDEWAYS });

  /** The height of what scrolls it up and down. */
  const roomOf = (content: Locator) =>
    content.evaluate((element) => {
      let box: Element = element.parentElement!;
      while (getComputedStyle(box).overflowY !== 'auto') box = box.parentElement!;
      return box.clientHeight;
    });

  test('the Welds list, a form and the sheet each have most of the height', async ({ page }) => {
    await openSample(page);
    await tab(page, 'Welds').click();
    const row = page.getByLabel(/^Weld W-001,/);
    expect(await roomOf(row)).toBeGreaterThan(250);
    await press(page, 'Select');
    await button(page, 'End selection').waitFor();
    expect(await roomOf(row)).toBeGreaterThan(250);

    await tab(page, 'Drawings').click();
    await press(page, /^Pipe rack bent/);
    const fitted = await boxOf(sheet(page));
    expect(fitted.height).toBeGreaterThan(290);
    await press(page, 'Select');
    await press(page, 'Select all');
    expect(await boxOf(sheet(page))).toEqual(fitted);
    await press(page, 'End selection');
    await pin(page, /^Weld W-017/).press('Enter');
    await startEntry(page);
    expect(await roomOf(field(page, 'Observation'))).toBeGreaterThan(320);
  });
});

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
