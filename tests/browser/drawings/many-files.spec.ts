import type { Page } from '@playwright/test';

import { answer, button, checkbox, field, fill, heading, press, text } from '../support/controls';
import { chooseSet, stillToCome, titledPdf, zipOf } from '../support/drawing-sets';
import { asPdfFile, drawingPicture } from '../support/drawings';
import { boxOf, quickPin, sheet } from '../support/map';
import { paywall, purchase, subscribe } from '../support/paywall';
import { createProject } from '../support/projects';
import { storedPaths } from '../support/stored-files';
import { expect, test } from '../support/test';

const register = (page: Page) => button(page, /, \d+ welds?(,|$)/);
const SLOW = { timeout: 30_000 };

const beams = (count: number) =>
  Promise.all(
    Array.from({ length: count }, (_, at) =>
      titledPdf(`B${101 + at}.pdf`, [`B${101 + at}`, '0', 'Beam']),
    ),
  );

test('a zip is reviewed, corrected and imported across two restarts, and its bad file is named', async ({
  page,
}) => {
  await subscribe(page);
  await createProject(page);
  const zip = zipOf([
    await titledPdf(
      'Piping/ISO-7.pdf',
      ['ISO-7', '0', 'Steam', '1 OF 2'],
      ['ISO-7', '0', 'Steam', '2 OF 2'],
    ),
    await titledPdf('Steel/S-101 Rev A.pdf', ['S-101', 'A', 'Plan']),
    await titledPdf('Steel/S-101 Rev B.pdf', ['S-101', 'B', 'Plan', '1 OF 1']),
    asPdfFile(Buffer.from('Not a PDF'), 'Steel/S-102.pdf'),
    { ...drawingPicture(), name: 'Steel/S-103_RevC_Stair.png' },
    asPdfFile(Buffer.from('Resource fork'), '__MACOSX/Steel/._S-102.pdf'),
  ]);
  await chooseSet(page, zip);
  await expect(text(page, '4 new drawings · 2 left out')).toBeVisible(SLOW);
  await expect(page.getByRole('alert')).toHaveText('S-102.pdf could not be imported.');
  await expect(
    button(page, /^S-101 · Rev A, Plan, Older revision, This set has Rev B/),
  ).toBeVisible();

  await checkbox(page, 'Unsure').click();
  await press(page, /^S-103 · Rev C, Stair, Unsure/);
  await fill(page, { 'Drawing number': 'S-130', Sheet: '3' });
  await press(page, 'Save');
  await expect(checkbox(page, 'Import S-130 · Sheet 3 · Rev C')).toBeChecked();
  await page.reload();
  await expect(checkbox(page, 'Import S-130 · Sheet 3 · Rev C')).toBeChecked();
  await expect(checkbox(page, 'Unsure')).toBeHidden();

  await press(page, 'Save');
  await stillToCome(page).waitFor();
  await page.reload();
  await expect(register(page)).toHaveText(
    [/ISO-7 \/ 1/, /ISO-7 \/ 2/, /S-101\s·\sRev\sB/, /S-130 \/ 3\s·\sRev\sC/],
    SLOW,
  );
  await expect(stillToCome(page)).toBeHidden();
  await expect.poll(() => storedPaths(page, 'imports/')).toEqual([]);
  expect(await storedPaths(page, 'drawings/')).toHaveLength(3 * 3 + 2);
});

test('a new revision replaces a sheet without pins, and waits for a look at one that has them', async ({
  page,
}) => {
  await subscribe(page);
  await createProject(page);
  await chooseSet(page, await beams(3));
  await press(page, 'Save');
  await register(page).first().click();
  await quickPin(page, [0.5, 0.5]);
  await button(page, /^Weld W-001/).waitFor();
  await press(page, 'Back');
  await expect(register(page)).toHaveCount(3, SLOW);

  const revised = ['B101', 'B102'].map((number) =>
    titledPdf(`${number}.pdf`, [number, '1', 'Beam']),
  );
  await chooseSet(page, [...(await Promise.all(revised)), (await beams(3))[2]!]);
  await expect(text(page, '2 new revisions · 1 left out')).toBeVisible(SLOW);
  await expect(button(page, /^B103 · Rev 0, Beam, Already there/)).toBeVisible();
  await press(page, 'Save');
  await expect(register(page)).toHaveText(
    [/B101\s·\sRev\s0/, /B102\s·\sRev\s1/, /B103\s·\sRev\s0/],
    SLOW,
  );

  await press(page, '1 new revision to check');
  await press(page, /^B101 · Rev 1, To check/);
  await expect(field(page, 'Revision')).toHaveValue('1');
  await press(page, 'Continue');
  await expect(text(page, '1 pin follows')).toBeVisible(SLOW);
  await press(page, 'Save');
  await expect(register(page).first()).toHaveText(/B101\s·\sRev\s1/);
  await expect(button(page, /to check/)).toBeHidden();
  await expect.poll(() => storedPaths(page, 'imports/')).toEqual([]);
});

test('a sheet that is rotated in the review list comes in rotated, also after a restart', async ({
  page,
}) => {
  await createProject(page);
  await chooseSet(page, await beams(2));
  await press(page, /^B101 · Rev 0/);
  await press(page, 'Rotate');
  await press(page, 'Save');
  await heading(page, 'New drawings').waitFor();
  await page.reload();
  await press(page, /^B101 · Rev 0/);
  await expect(page.getByRole('img', { name: /rotated 90°/ })).toBeVisible(SLOW);
  await press(page, 'Back');
  await heading(page, 'New drawings').waitFor();
  await press(page, 'Save');
  await expect(register(page)).toHaveCount(2, SLOW);
  await expect.poll(() => storedPaths(page, 'drawings/')).toHaveLength(2 * 3);
  await register(page).first().click();
  const { width, height } = await boxOf(sheet(page));
  expect(width / height).toBeCloseTo(11 / 17);
});

test('dropped files are reviewed, and meet the free limit as a whole', async ({ page }) => {
  await createProject(page);
  const files = (await beams(3)).map(({ name, buffer }) => ({ name, bytes: [...buffer] }));
  const dataTransfer = await page.evaluateHandle((files) => {
    const data = new DataTransfer();
    for (const { name, bytes } of files) data.items.add(new File([Uint8Array.from(bytes)], name));
    return data;
  }, files);
  await button(page, 'Import drawing').dispatchEvent('dragenter', { dataTransfer });
  await expect(text(page, 'Drop PDFs')).toBeVisible();
  await button(page, 'Import drawing').dispatchEvent('drop', { dataTransfer });
  await press(page, 'Save');
  await paywall(page).waitFor();
  expect(await storedPaths(page, 'drawings/')).toEqual([]);
  await purchase(page);
  await expect(register(page)).toHaveCount(3, SLOW);
});

test('a set that is left unsaved waits in the register until it is discarded', async ({ page }) => {
  await createProject(page);
  await chooseSet(page, await beams(2));
  await heading(page, 'New drawings').waitFor();
  await press(page, 'Back');
  await press(page, '2 sheets to review');
  await press(page, 'Discard all');
  await answer(page, 'Discard');
  await expect(text(page, 'No drawings yet')).toBeVisible();
  await expect.poll(() => storedPaths(page, 'imports/')).toEqual([]);
});
