import type { Page } from '@playwright/test';

import { layoutFaults } from '../every-screen/layout-faults';
import { openSample } from '../every-screen/tour';
import { button, checkbox, field, fill, heading, press, tab, text } from '../support/controls';
import { boxOf } from '../support/map';
import { subscribe } from '../support/paywall';
import { createProject } from '../support/projects';
import { expect, test } from '../support/test';
import { answerLogQuestion, chooseLog, csvFile, finishImport } from '../support/weld-log';

test.use({ viewport: { width: 1024, height: 768 }, deviceScaleFactor: 1, isMobile: false });

const rows = (page: Page) => page.getByLabel(/^Weld W.*,/);

/** The IDs of the rows that are wholly in view, from the top. */
const inView = (page: Page) =>
  rows(page).evaluateAll((all) =>
    all
      .map((row) => ({ row, box: row.getBoundingClientRect() }))
      .filter(({ row, box }) =>
        [box.top + 2, box.bottom - 2].every((y) => row.contains(document.elementFromPoint(40, y))),
      )
      .sort((a, b) => a.box.top - b.box.top)
      .map(({ row }) => row.ariaLabel!.split(/[ ,]/)[1]),
  );

const expectFirst = (page: Page, ...codes: string[]) =>
  expect.poll(async () => (await inView(page)).slice(0, codes.length)).toEqual(codes);

/** 300 welds, of which every seventh has a radiograph and W70 a rejected one. */
async function importPiping(page: Page) {
  await subscribe(page);
  await createProject(page);
  const welds = Array.from({ length: 300 }, (_, at) => {
    const n = at + 1;
    const shot = n % 7 ? ',,' : `${n === 70 ? 'REJ' : 'ACC'},RT-${n},2026-12-16`;
    const size = n === 200 ? '3/4' : [2, 10, 6][n % 3];
    return `W${n},6-P-10${n % 9},TP-${n % 4},${10 + (n % 5)},${size},P1-GT-SM,SP-${n % 40},ACC,2026-12-15,${shot}`;
  });
  const head =
    'Weld No,Line No,Test Package,Welder,Size,WPS,Spool,VT Result,VT Date,RT Result,RT Report,RT Date';
  await chooseLog(page, csvFile([head, ...welds]));
  await answerLogQuestion(page, /ACC/, 'Accept');
  await answerLogQuestion(page, /REJ/, 'Reject');
  await finishImport(page);
  await expectFirst(page, 'W1', 'W2');
}

test('a tablet shows at least 15 rows, and opening one moves none', async ({ page }) => {
  await openSample(page);
  await tab(page, 'Welds').click();
  await checkbox(page, /^Awaiting/)
    .first()
    .waitFor();
  await expectFirst(page, 'W-001');
  await expect.poll(async () => (await inView(page)).length).toBeGreaterThanOrEqual(15);
  expect(await page.evaluate(layoutFaults)).toEqual([]);
  const row = button(page, /^Weld W-005,/);
  const { y } = await boxOf(row);
  await row.click();
  await heading(page, 'Weld W-005').waitFor();
  expect((await boxOf(row)).y).toBe(y);
});

test('the table sorts, scrolls both ways with few rows drawn, and selects in its order', async ({
  page,
}) => {
  await importPiping(page);
  await button(page, 'Undo').waitFor();
  await expect.poll(async () => (await inView(page)).length).toBeGreaterThanOrEqual(15);
  await press(page, 'Sort by RT');
  await expectFirst(page, 'W70', 'W7', 'W14');
  await expect(button(page, 'Weld W70, Rejected')).toContainText('Reject · RT-70 · 16 Dec 2026');

  await press(page, 'Sort by Size / length');
  await expectFirst(page, 'W200', 'W3', 'W6');
  await expect(text(page, /^W200$/)).toBeInViewport();
  await expect(text(page, /^Status$/)).not.toBeInViewport();
  await press(page, 'Sorted by Size / length, ascending');
  await expectFirst(page, 'W1', 'W4');

  await page.mouse.move(500, 500);
  await page.mouse.wheel(0, 20_000);
  await expect.poll(async () => (await inView(page)).at(-1)).toBe('W200');
  expect(await rows(page).count()).toBeLessThan(50);

  await field(page, 'Search').fill('TP-1');
  await expectFirst(page, 'W1', 'W13', 'W25');
  await press(page, 'Select');
  await checkbox(page, /^Weld W1,/).click();
  await checkbox(page, /^Weld W37,/).click();
  await press(page, 'Add 2 between');
  await expect(checkbox(page, /^Weld W25,/)).toBeChecked();
  await press(page, 'Edit selected');
  await fill(page, { 'Test package': 'TP-9' });
  await press(page, 'Save');
  await expectFirst(page, 'W49');
});
