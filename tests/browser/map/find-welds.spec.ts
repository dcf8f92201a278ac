import type { Page } from '@playwright/test';

import { answer, button, fill, heading, press, tab, text, toggle } from '../support/controls';
import { importIsometric, importIsometrics } from '../support/find-welds';
import { dotPlace, expectDotAt, legend, pin, tapSheet } from '../support/map';
import { paywall, purchase, subscribe } from '../support/paywall';
import { createProject } from '../support/projects';
import { expect, test } from '../support/test';
import { chooseLog, csvFile, finishImport } from '../support/weld-log';

test.slow();

const tap = (page: Page, { x, y }: { x: number; y: number }) => tapSheet(page, x, y);

async function startWithLog(page: Page, ...ids: string[]) {
  await createProject(page);
  await chooseLog(page, csvFile(['Weld No,Drawing', ...ids.map((id) => `${id},P-1`)]));
  await finishImport(page);
  await tab(page, 'Drawings').click();
}

test('proposals are corrected on the sheet, outlast a restart, and are saved and undone whole', async ({
  page,
}) => {
  await createProject(page);
  const welds = await importIsometric(page, { seed: 1, welds: 8 });
  await press(page, 'Find welds');
  await text(page, '8 proposed').waitFor();
  await tap(page, welds[2]!);
  await expect(pin(page, 'Weld 3, Left out')).toBeVisible();
  await tapSheet(page, 0.97, 0.97);
  await expect(text(page, '8 proposed · 1 doubtful')).toBeVisible();
  await toggle(page, 'Edit IDs').click();
  await tapSheet(page, 0.97, 0.97);
  await fill(page, { 'Weld ID': ' FW-1 ' });
  await answer(page, 'Keep');
  await press(page, 'Back');
  await answer(page, 'Keep editing');

  // A crash may cost half a second of work.
  await page.waitForTimeout(500);
  await page.goto('/');
  await pin(page, 'Weld FW-1, Proposed').waitFor();
  await press(page, 'Save');
  await expect(legend(page)).toContainText('8 Pending');
  for (const { code, x, y } of welds.toSpliced(2, 1)) await expectDotAt(page, code!, x, y);
  await expectDotAt(page, 'FW-1', 0.97, 0.97);

  await press(page, 'Find welds');
  await text(page, '1 proposed').waitFor();
  await expect(pin(page, /Already pinned/)).toHaveCount(8);
  await press(page, 'Back');
  await expect(legend(page)).toContainText('8 Pending');
  await press(page, 'Undo');
  await expect(legend(page)).toContainText('No welds');
});

test('printed numbers place the log’s welds, and one that the log spells otherwise is asked about', async ({
  page,
}) => {
  await startWithLog(page, '1', '2', '3', '4', '5', 'FW6');
  const welds = await importIsometric(page, { seed: 1, welds: 6 });
  await press(page, 'Find welds');
  await text(page, 'Log expects 6 · missing ID FW6').waitFor();
  await expect(pin(page, 'Weld 6, Doubtful')).toBeVisible();
  await press(page, 'Save');
  await answer(page, 'Check each');
  await answer(page, 'FW6');
  await expect(text(page, 'Log expects 6 · all matched')).toBeVisible();
  await press(page, 'Save');
  await expect(legend(page)).toContainText('6 Pending');
  await expectDotAt(page, 'FW6', welds[5]!.x, welds[5]!.y);
});

test('unnumbered dots place no logged weld, and Place and Quick pin snap to them', async ({
  page,
}) => {
  await startWithLog(page, '1', '2');
  const welds = await importIsometric(page, { seed: 1, welds: 6, style: 'engineering' });
  const [first, last] = [welds[0]!, welds[5]!];
  await press(page, 'Find welds');
  await text(page, 'Log expects 2 · none matched').waitFor();
  await expect(pin(page, /^Weld [3-8], Doubtful/)).toHaveCount(6);
  await press(page, 'Place by hand');

  // No tap waits for the search, so the first may come too soon to snap.
  await text(page, 'Weld 1 · 2 left').waitFor();
  await tapSheet(page, 0.9, 0.9);
  await expect(async () => {
    await press(page, 'Undo');
    await text(page, 'Weld 1 · 2 left').waitFor();
    await tapSheet(page, first.x - 0.015, first.y);
    expect((await dotPlace(page, '1')).x).toBeCloseTo(first.x, 2);
  }).toPass();
  await press(page, 'Stop');
  await toggle(page, 'Quick pin').click();
  await tapSheet(page, last.x + 0.015, last.y);
  await expectDotAt(page, '3', last.x, last.y);
  await tapSheet(page, 0.9, 0.9);
  await expectDotAt(page, '4', 0.9, 0.9);
  await press(page, 'Back');
  await expect(tab(page, 'Drawings')).toBeVisible();
});

test('the sample’s isometric is pinned in two taps, and a second search proposes nothing', async ({
  page,
}) => {
  await press(page, 'Open sample project');
  await press(page, /P-1204.*welds/);
  await press(page, 'Find welds');
  await text(page, /^14 proposed$/).waitFor();
  await press(page, 'Save');
  await expect(legend(page)).toContainText('14 Pending');
  await press(page, 'Find welds');
  await text(page, 'Every dot has a pin').waitFor();
  await press(page, 'Done');
  await expect(legend(page)).toContainText('14 Pending');
});

test('a sheet with no dots says so, and proposes nothing', async ({ page }) => {
  await press(page, 'Open sample project');
  await press(page, /Pipe rack bent.*welds/);
  await press(page, 'Find welds');
  await text(page, 'No weld dots found').waitFor();
  await expect(pin(page, /Proposed|Doubtful/)).toHaveCount(0);
  await press(page, 'Done');
  await expect(legend(page)).toBeVisible();
});

test('a set goes sheet by sheet, past one with no dots, and Undo returns to the last', async ({
  page,
}) => {
  await subscribe(page);
  await createProject(page);
  await importIsometrics(page, { seed: 1, welds: 6 }, { seed: 2, welds: 0 }, { seed: 3, welds: 7 });
  await press(page, 'Find welds');
  await press(page, 'Save');
  await text(page, '7 proposed · 6 doubtful').waitFor();
  await press(page, 'Undo');
  await expect(heading(page, 'Find welds · 1 of 3')).toBeVisible();
  await press(page, 'Save');
  await press(page, 'Check 6');
  await expect(text(page, /Weld \d already exists on P-1\./)).toBeVisible();
  await answer(page, 'Make IDs unique per drawing');
  await expect(pin(page, /, Proposed$/)).toHaveCount(7);
  await press(page, 'Save');
  await expect(heading(page, '13 welds added')).toBeVisible();
  await expect(button(page, /^P-2.*No weld dots found/)).toBeVisible();
  await press(page, 'Done');
  await expect(button(page, /P-3.*7 welds/)).toBeVisible();
});

test('a sheet that passes the free limit is saved whole after a purchase', async ({ page }) => {
  await createProject(page);
  await importIsometric(page, { seed: 1, welds: 28 });
  await press(page, 'Find welds');
  await text(page, /^28 proposed$/).waitFor();
  await press(page, 'Save');
  await paywall(page).waitFor();
  await press(page, 'Back');
  await expect(text(page, '28 proposed')).toBeVisible();
  await press(page, 'Save');
  await purchase(page);
  await expect(legend(page)).toContainText('28 Pending');
});
