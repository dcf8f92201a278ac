import type { Locator } from '@playwright/test';

import { recordTapEffects } from './tap-effects';
import { TOURS } from './tours';
import { doubleTap } from '../support/fingers';
import { middleOf } from '../support/map';
import { expect, test } from '../support/test';

test.use({ deviceScaleFactor: 1 });

/** Both count from the first tap, so one tour tries both. */
const GAPS_MS = [100, 300];

for (const tour of TOURS) {
  test(`in ${tour.name}, a second tap after 100 or 300 ms does nothing`, async ({ page }) => {
    test.slow();
    await page.addInitScript(recordTapEffects);
    await page.evaluate(recordTapEffects);
    // Clearing up after launch holds the database, which would put off a first tap's effect.
    await page.getByRole('heading').first().waitFor();
    await page.waitForTimeout(1000);
    const unanswered: string[] = [];
    let clicks = 0;

    // During the tour, every click of the tour and of its helpers is a double tap.
    const locators = Object.getPrototypeOf(page.locator('body')) as Locator;
    const { click } = locators;
    locators.click = async function (this: Locator) {
      await this.tap({ trial: true });
      await doubleTap(page, await middleOf(this), { gapMs: GAPS_MS });
      const [first, ...later] = await page.evaluate<string[][]>('tapEffects.splice(0)');
      expect(later, `Later taps on ${this}`).toEqual([[], []]);
      // A tour's opening tap may have to wait for the write that follows launch.
      if (clicks++ > 0 && !first?.length) unanswered.push(String(this));
    };
    try {
      await tour.run(page, (_, landmark) => landmark.first().waitFor());
    } finally {
      locators.click = click;
    }
    // Checks that the recorder sees first taps, so that it would see a second one too.
    expect(unanswered, 'First taps with no effect').toEqual([]);
  });
}
