import type { Page } from '@playwright/test';

import { accept, recordInForm, takeStageInHand } from '../support/card';
import { answer, button, checkbox, field, press, tab, text } from '../support/controls';
import {
  chooseWelds,
  drawAllAtRandom,
  openSampling,
  openTwoLines,
  pickTracers,
  setUpSampling,
  tallyCell,
} from '../support/sampling';
import { expect, test } from '../support/test';
import { expectWelds, openWeld } from '../support/welds';

const OF_07 = 'Welder 07, RT, Line 6-P-101';

async function tapsOf(page: Page, work: () => Promise<void>) {
  await page.evaluate("taps = 0; document.addEventListener('pointerdown', () => taps++, true)");
  await work();
  return page.evaluate('taps');
}

async function openTally(page: Page) {
  await openTwoLines(page);
  await openSampling(page);
  await setUpSampling(page, { percent: '20', lotsBy: 'Line' });
}

test('two taps show who needs a shot, and What is left to do has it once sampling is set up', async ({
  page,
}) => {
  await openTwoLines(page);
  await tab(page, 'Drawings').click();
  await press(page, 'What is left to do');
  await button(page, /^Awaiting VT/).waitFor();
  await expect(text(page, /sampling|to pick/i)).toHaveCount(0);
  await press(page, 'Back');
  await openSampling(page);
  await setUpSampling(page, { percent: '20,0 %', lotsBy: 'Line' });
  await press(page, 'Back');

  expect(await tapsOf(page, () => openSampling(page))).toBe(2);
  await expect(text(page, 'RT still to pick: Welders 07, 12, K4, in 2 lots')).toBeVisible();
  await expect(tallyCell(page, OF_07, 'Still to pick')).toHaveAccessibleName(/, 2$/);
  await tallyCell(page, 'Welder K4, RT, Line 4-CW-20%', 'Welds').click();
  await expectWelds(page, '10, Pending', '11, Pending');
  await press(page, 'Back');
  await tallyCell(page, 'No welder given, RT, Line 4-CW-20%', 'Welds').click();
  await expectWelds(page, '12, Pending');
  await press(page, 'Back');
  await checkbox(page, 'Add up the lots').click();
  await tallyCell(page, 'Welder 07, RT, All lots', 'Still to pick').click();
  await expect(field(page, 'Search')).toHaveValue('Welder 07');
  await press(page, 'Back');

  await press(page, 'What is left to do');
  await press(page, 'RT still to pick, 5');
  expect(await drawAllAtRandom(page)).toContain('9');
  await expect(text(page, 'Nothing is left to pick')).toBeVisible();
  await press(page, 'Back');
  await button(page, /^Awaiting RT/).waitFor();
  await expect(button(page, /still to pick/)).toHaveCount(0);
});

test('a chosen weld awaits the method until its pick is withdrawn, which stays listed', async ({
  page,
}) => {
  await openTally(page);
  await press(page, 'Back');
  await accept(page, '3');
  await press(page, 'Back');
  await openSampling(page);
  await chooseWelds(page, OF_07, '3');
  await tallyCell(page, OF_07, 'Requested').click();
  await expectWelds(page, '3, Pending');
  await press(page, 'Back');
  await press(page, 'Picks');
  await press(page, 'Withdraw 3');
  await expect(page.getByRole('group', { name: 'Pending to Accepted' })).toBeVisible();
  await answer(page, 'Cannot be reached');
  await button(page, 'Weld 3, Chosen, Withdrawn').waitFor();
  await page.reload();
  await expect(button(page, 'Weld 3, Chosen, Withdrawn')).toContainText('Cannot be reached');
});

test('two tracers take four taps, and a repair leaves the reject in its welder’s count', async ({
  page,
}) => {
  await openTally(page);
  await press(page, 'Back');
  await openWeld(page, '2');
  await takeStageInHand(page, 'RT');
  await recordInForm(page, 'Reject');
  await press(page, 'Assign reject');
  await answer(page, 'Welder 07');
  await text(page, 'counted for welder 07.').waitFor();
  expect(await tapsOf(page, () => pickTracers(page, '3', '4'))).toBe(4);
  await recordInForm(page, 'Accept');
  await press(page, 'Back');

  await openSampling(page);
  await field(page, 'Search').fill('p101');
  await expect(tallyCell(page, OF_07, 'First-time rejects')).toContainText('1 of 1 · 100%');
  await tallyCell(page, OF_07, 'Tracers').click();
  await expectWelds(page, '3, Tracer of 2, Awaited', '4, Tracer of 2, Awaited');
  await press(page, 'Back');
  await tallyCell(page, OF_07, 'Re-shots').click();
  await expectWelds(page, '2, Pending');
  await press(page, 'Back');
  await press(page, 'Back');
  await tab(page, 'Drawings').click();
  await press(page, 'What is left to do');
  await expect(button(page, /^Welder 07,/)).toContainText('First-time rejects: RT 1');
  await expect(button(page, /^Welder 12,/)).not.toContainText('rejects');
});
