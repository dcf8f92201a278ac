import type { Page } from '@playwright/test';

import { answer, button, fill, press, radio, tab, text } from '../support/controls';
import { drawingPicture, importDrawing } from '../support/drawings';
import { fingers } from '../support/fingers';
import { expectDotAt, openNewMap, pin, spotOnSheet, tapSheet } from '../support/map';
import { createProject } from '../support/projects';
import { expect, test } from '../support/test';
import { addWeld } from '../support/welds';

/** From the Welds tab and back to it: a weld of the drawing whose placing is put off. */
async function addUnpinned(page: Page, id: string, drawing = /^Frame/) {
  await press(page, 'New weld');
  await fill(page, { 'Weld ID': id });
  await radio(page, drawing).click();
  await press(page, 'Save');
  await expect(text(page, `Place weld ${id}`)).toBeVisible();
  await press(page, 'Cancel');
}

test('welds with no pin are placed one after another, in any order, with Undo', async ({
  page,
}) => {
  await openNewMap(page);
  const map = page.url();
  await press(page, 'Back');
  await tab(page, 'Welds').click();
  for (const id of ['W-1', 'W-2', 'W-3']) await addUnpinned(page, id);
  await page.goto(map);

  await press(page, 'Place 3 welds');
  await tapSheet(page, 0.2, 0.2);
  await expectDotAt(page, 'W-1', 0.2, 0.2);
  await expect(text(page, 'Weld W-2 · ')).toBeVisible();

  await press(page, 'Undo');
  await expect(pin(page, 'Weld W-1, Pending')).toBeHidden();
  await expect(text(page, 'Weld W-1 · ')).toBeVisible();

  await press(page, 'Another weld');
  await answer(page, 'Weld W-3, Pending');
  await press(page, 'Place here');
  await expectDotAt(page, 'W-3', 0.5, 0.5);
  await tapSheet(page, 0.8, 0.3);
  await expectDotAt(page, 'W-1', 0.8, 0.3);
  await tapSheet(page, 0.3, 0.8);
  await expectDotAt(page, 'W-2', 0.3, 0.8);
  await press(page, 'Done');
  await expect(button(page, 'Add weld')).toBeVisible();
  await expect(button(page, /^Place/)).toBeHidden();
});

test('welds on no drawing are placed from What is left to do, with Skip, and no fast tap is lost', async ({
  page,
}) => {
  await createProject(page);
  for (const id of ['W-10', 'W-2', 'W-1', 'W-9']) await addWeld(page, { 'Weld ID': id });
  await tab(page, 'Drawings').click();
  await importDrawing(page, drawingPicture());
  await expect(button(page, 'Place 4 welds')).toBeVisible();
  await press(page, 'Back');
  await press(page, /^What is left to do/);
  await press(page, 'Place welds that have no drawing, 4');
  await expect(text(page, 'Weld W-1 · 4 left')).toBeVisible();
  await press(page, 'Skip');
  await expect(text(page, 'Weld W-2 · 4 left')).toBeVisible();

  const across = { 'W-2': 0.2, 'W-9': 0.4, 'W-10': 0.6, 'W-1': 0.8 };
  const spots = await Promise.all(Object.values(across).map((x) => spotOnSheet(page, x, 0.3)));
  const hand = await fingers(page);
  await Promise.all(spots.flatMap((spot) => [hand.down(spot), hand.up()]));
  for (const [id, x] of Object.entries(across)) await expectDotAt(page, id, x, 0.3);

  await press(page, 'Undo');
  await expect(text(page, 'Weld W-1 · 1 left')).toBeVisible();
  await press(page, 'Back');
  await expect(button(page, 'Place welds that have no drawing, 1')).toBeVisible();
});

test('once its welds are placed, a drawing leads on to the next that has some waiting', async ({
  page,
}) => {
  await openNewMap(page);
  const map = page.url();
  await press(page, 'Back');
  await importDrawing(page, drawingPicture(), { title: 'Stair' });
  await press(page, 'Back');
  await tab(page, 'Welds').click();
  await addUnpinned(page, 'W-1');
  await addUnpinned(page, 'W-2', /^Stair/);
  await page.goto(map);

  await expect(text(page, '1 weld to pin here')).toBeVisible();
  await press(page, 'Place 1 weld');
  await press(page, 'Place here');
  await press(page, 'Next drawing');
  await expect(text(page, 'Weld W-2 · 1 left')).toBeVisible();
  await press(page, 'Place here');
  await expectDotAt(page, 'W-2', 0.5, 0.5);
  await expect(button(page, 'Done')).toBeVisible();
  await expect(button(page, 'Next drawing')).toBeHidden();
});

test('a weld that is on no drawing does not bar the way to the next drawing', async ({ page }) => {
  await openNewMap(page);
  const map = page.url();
  await press(page, 'Back');
  await importDrawing(page, drawingPicture(), { title: 'Stair' });
  await press(page, 'Back');
  await addWeld(page, { 'Weld ID': 'W-9' });
  await addUnpinned(page, 'W-1');
  await addUnpinned(page, 'W-2', /^Stair/);
  await page.goto(`${map}?queue=1`);

  await press(page, 'Place here');
  await expect(text(page, 'Weld W-9 · 1 left')).toBeVisible();
  await press(page, 'Next drawing');
  await expect(text(page, 'Weld W-2 · 2 left')).toBeVisible();
});
