import type { Locator, Page } from '@playwright/test';

import { openSample } from '../every-screen/tour';
import { answer, button, field, press, radio, tab, text, toggle } from '../support/controls';
import { chooseDrawingFile, drawingPdf, drawingPicture, importDrawing } from '../support/drawings';
import { doubleTap, drag, fingers, type Spot } from '../support/fingers';
import {
  boxOf,
  expectDotAt,
  middleOf,
  openNewMap,
  pin,
  quickPin,
  sheetWidth,
  spotOnSheet,
  tapSheet,
} from '../support/map';
import { subscribe } from '../support/paywall';
import { createProject } from '../support/projects';
import { expect, test } from '../support/test';
import { chooseLog, csvFile, finishImport } from '../support/weld-log';
import { addWeld, expectWelds, openWeld, saveEntry, startEntry, timeline } from '../support/welds';

const beside = ({ x, y }: Spot, by: number) => ({ x: x + by, y });

/** The worst case: the second tap arrives once `next` is up, and is shown to land on it. */
function tapOnto(page: Page, spot: Spot, next: Locator) {
  async function between() {
    const { x, y, width, height } = await boxOf(next);
    const isUnderFinger = spot.x > x && spot.x < x + width && spot.y > y && spot.y < y + height;
    expect(isUnderFinger, `${next} is under the finger`).toBe(true);
  }
  return doubleTap(page, spot, { gapMs: 300, between });
}

test.describe('in a project', () => {
  test.beforeEach(({ page }) => createProject(page));

  test('a double tap on Delete drawing does not confirm it', async ({ page }) => {
    await importDrawing(page, drawingPicture());
    await press(page, 'Back');
    await press(page, 'Options for Frame');
    await tapOnto(page, await middleOf(button(page, 'Delete drawing')), button(page, 'Delete'));
    await answer(page, 'Cancel');
    await page.reload();
    await expect(button(page, 'Options for Frame')).toBeVisible();
  });

  test('a double tap on Add inspection does not save the form that it opens', async ({ page }) => {
    await addWeld(page);
    await addWeld(page);
    await openWeld(page, 'W-001');
    // A window that ends just under the button, so that the form's bar comes up in its place.
    const add = await boxOf(button(page, 'Add inspection'));
    await page.setViewportSize({ width: 390, height: Math.round(add.y + add.height + 16) });
    const saveAndNext = button(page, 'Save and next');
    await tapOnto(page, { x: add.x + 20, y: add.y + add.height / 2 }, saveAndNext);
    await page.setViewportSize({ width: 390, height: 844 });
    await radio(page, 'Accept').click();
    await saveEntry(page);
    await expect(timeline(page)).toHaveCount(1);
    await press(page, 'Back');
    await expectWelds(page, 'W-001, Accepted', 'W-002, Pending');
  });

  test('a double tap on Import does not cancel the import', async ({ page }) => {
    await chooseLog(page, csvFile(['Weld No,Welder', 'W-1,07', 'W-2,12']));
    await expect(button(page, 'Import')).toBeEnabled();
    // The database hears nothing until both taps are in, as if the log were a long one.
    const database = await page.evaluateHandle(() => {
      const { postMessage } = Worker.prototype;
      const held: (() => void)[] = [];
      Worker.prototype.postMessage = function (message: unknown) {
        held.push(() => this.postMessage(message));
      };
      return {
        resume() {
          Worker.prototype.postMessage = postMessage;
          for (const send of held) send();
        },
      };
    });
    await tapOnto(page, await middleOf(button(page, 'Import')), button(page, 'Cancel'));
    await database.evaluate(({ resume }) => resume());
    await expectWelds(page, 'W-1, Pending', 'W-2, Pending');
  });

  test('a double tap in Place puts one weld on the joint', async ({ page }) => {
    await chooseLog(page, csvFile(['Drawing No,Weld No', 'S-1,W-1', 'S-1,W-2']));
    await finishImport(page);
    await tab(page, 'Drawings').click();
    await importDrawing(page, drawingPicture(), { number: 'S-1' });
    await press(page, 'Place 2 welds');
    await doubleTap(page, await spotOnSheet(page, 0.3, 0.3), {
      between: () => text(page, 'Weld W-2 · ').waitFor(),
    });
    await tapSheet(page, 0.7, 0.6);
    await expectDotAt(page, 'W-1', 0.3, 0.3);
    await expectDotAt(page, 'W-2', 0.7, 0.6);
  });

  test('a fraction key takes both taps', async ({ page }) => {
    await addWeld(page);
    await openWeld(page, 'W-001');
    await startEntry(page);
    await press(page, 'Leg');
    await field(page, 'Value').click();
    await button(page, '1/8').waitFor();
    await doubleTap(page, await middleOf(button(page, '1/8')), {
      async between() {
        await expect(field(page, 'Value')).toHaveValue('1/8');
        await page.keyboard.insertText(' x ');
      },
    });
    await expect(field(page, 'Value')).toHaveValue('1/8 x 1/8');
  });
});

test('Move down and Next page take both taps', async ({ page }) => {
  await subscribe(page);
  await openSample(page);
  await chooseDrawingFile(page, await drawingPdf({ pages: 2 }));
  for (const name of ['Several pages', 'Select all', 'Continue', 'Save', 'Reorder drawings'])
    await press(page, name);
  await page.getByRole('radio').first().click();
  await doubleTap(page, await middleOf(button(page, 'Move down')));
  await expect(page.getByRole('radio').nth(2)).toBeChecked();

  await tab(page, 'Report').click();
  await press(page, 'Generate');
  await doubleTap(page, await middleOf(button(page, 'Next page')));
  await expect(text(page, /^Page 3 of/)).toBeVisible();
});

test.describe('on the map', () => {
  test.beforeEach(({ page }) => openNewMap(page));

  test('Quick pin takes a second tap only if it is over 500 ms later or over 24 dp away', async ({
    page,
  }) => {
    await toggle(page, 'Quick pin').click();
    for (const [y, gapMs, apart, next] of [
      [0.1, 100, 0, 'W-002'],
      [0.3, 490, 23, 'W-003'],
      [0.6, 510, 0, 'W-005'],
      [0.9, 100, 26, 'W-007'],
    ] as const) {
      const joint = await spotOnSheet(page, 0.3, y);
      await doubleTap(page, joint, { gapMs, second: beside(joint, apart) });
      await expect(button(page, 'Change next weld')).toContainText(`Next ${next}`);
    }
    await tapSheet(page, 0.8, 0.5);
    await expectDotAt(page, 'W-007', 0.8, 0.5);
  });

  test('a second tap that came in time is ignored, however long the first keeps the app busy', async ({
    page,
  }) => {
    await toggle(page, 'Quick pin').click();
    await page.evaluate(() => {
      const block = () => {
        for (const end = performance.now() + 700; performance.now() < end;);
      };
      addEventListener('click', block, { once: true, capture: true });
    });
    await doubleTap(page, await middleOf(button(page, 'Pin here')));
    await tapSheet(page, 0.8, 0.8);
    await expectDotAt(page, 'W-002', 0.8, 0.8);
  });

  test('a mouse is held to one click, and a keyboard or a screen reader never is', async ({
    page,
  }) => {
    await toggle(page, 'Quick pin').click();
    const pinHere = button(page, 'Pin here');
    await page.evaluate('tapsToPace = 1');
    await pinHere.dblclick();
    await pinHere.press('Enter');
    await pinHere.press('Space');
    await pinHere.evaluate((control: HTMLElement) => {
      control.click();
      control.dispatchEvent(new MouseEvent('click', { bubbles: true, detail: 1, buttons: 1 }));
    });
    await tapSheet(page, 0.8, 0.8);
    await expectDotAt(page, 'W-006', 0.8, 0.8);
  });

  test('zoom and Undo take both taps', async ({ page }) => {
    await toggle(page, 'Quick pin').click();
    for (const x of [0.5, 0.2, 0.8]) await tapSheet(page, x, 0.5);
    await doubleTap(page, await middleOf(button(page, 'Undo')));
    await expectWelds(page, 'W-001, Pending');
    const fitted = await sheetWidth(page);
    await doubleTap(page, await middleOf(button(page, 'Zoom in')));
    await expect.poll(() => sheetWidth(page)).toBeCloseTo(4 * fitted, 0);
  });

  test('a tap that drifts up to 20 px counts where it landed, and a longer stroke does not', async ({
    page,
  }) => {
    await toggle(page, 'Quick pin').click();
    for (const [y, drift] of [
      [0.2, 11],
      [0.5, 30],
      [0.8, 20],
    ] as const) {
      const joint = await spotOnSheet(page, 0.3, y);
      await drag(page, joint, beside(joint, drift));
    }
    await expectDotAt(page, 'W-001', 0.3, 0.2);
    await expectDotAt(page, 'W-002', 0.3, 0.8);
  });

  test('a double tap on a pin does not press the Record Accept that comes up under it', async ({
    page,
  }) => {
    await quickPin(page, [0.5, 0.5]);
    const [weld, accept] = [pin(page, 'Weld W-001, Pending'), button(page, 'Record Accept')];
    await weld.tap();
    const spot = await middleOf(accept);
    await press(page, 'Close weld');
    for (const name of ['Fit drawing', 'Zoom in', 'Zoom in']) await press(page, name);
    await drag(page, await middleOf(weld), spot);
    await tapOnto(page, spot, accept);
    await press(page, 'Close weld');
    await page.reload();
    await expectWelds(page, 'W-001, Pending');
  });

  test('a long press on a pin opens that weld', async ({ page }) => {
    await quickPin(page, [0.3, 0.4]);
    const hand = await fingers(page);
    await hand.down(await middleOf(pin(page, 'Weld W-001, Pending')));
    await expect(button(page, 'Add inspection')).toBeVisible();
    await hand.up();
    await expect(field(page, 'Weld ID')).toBeHidden();
  });
});
