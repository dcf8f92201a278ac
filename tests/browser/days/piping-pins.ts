import type { Page } from '@playwright/test';

import type { Day } from './day';
import { ISOMETRICS, SHEETS } from './piping-papers';
import { answer, button, heading, press, text } from '../support/controls';
import { leaveApp, readPool, withCopy } from '../support/stored-database';
import { expect } from '../support/test';

const dotOf = (isometric: string, id: string) =>
  SHEETS[ISOMETRICS.indexOf(isometric)]!.welds.find(({ code }) => code === id)!;

/** Saves what Find welds is sure of, sheet by sheet, and then places the rest by hand. */
export async function placeEveryWeld(page: Page, day: Day) {
  await press(page, 'Find welds');
  for (const number of ISOMETRICS) {
    await heading(page, `Find welds · ${ISOMETRICS.indexOf(number) + 1} of 40`).waitFor();
    await day.until(text(page, 'Log expects 15'));
    const hasDoubtful = await text(page, /\d+ doubtful/).isVisible();
    if (number === ISOMETRICS[0]) await day.look();
    await press(page, 'Save');
    if (hasDoubtful) await answer(page, /^Save the other/);
  }
  const placed = parseInt(await heading(page, /^\d+ welds placed$/).innerText());
  await day.look();

  for (let left = 600 - placed; left > 0;) {
    const row = button(page, /to place$/).first();
    const [, number, count] = /^(\S+).*\s(\d+) to place$/s.exec(await row.innerText())!;
    await row.click();
    for (let here = Number(count); here > 0; here--, left--) {
      const [, id] = (await text(page, `· ${here} left`).innerText()).split(' ');
      await day.tapJoints([dotOf(number!, id!)]);
    }
    await press(page, 'Back');
    await heading(page, /welds placed$/).waitFor();
    await button(page, new RegExp(`^${number}`)).waitFor({ state: 'hidden' });
  }
  await expect(text(page, 'No drawing has welds left to place.')).toBeVisible();
  await press(page, 'Done');
}

/** Reads the database, and so ends the day. */
export async function expectEveryPinOnItsDot(page: Page) {
  await leaveApp(page);
  const pins = withCopy(await readPool(page), (sqlite) =>
    sqlite
      .prepare(
        'SELECT number, code, pinX, pinY FROM welds JOIN drawings ON drawings.id = drawingId WHERE replacesId IS NULL',
      )
      .all(),
  ) as { number: string; code: string; pinX: number; pinY: number }[];
  const astray = pins.filter(({ number, code, pinX, pinY }) => {
    const { x, y } = dotOf(number, code);
    return Math.hypot(pinX - x, pinY - y) > 0.005;
  });
  expect([pins.length, astray]).toEqual([600, []]);
}
