import { mkdtempSync, rmSync, truncateSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { PDFDocument, PDFHexString, PDFName } from '@cantoo/pdf-lib';
import type { Page } from '@playwright/test';

import {
  answer,
  browserBack,
  button,
  checkbox,
  field,
  fill,
  heading,
  press,
  radio,
  text,
} from '../support/controls';
import { faultyDisk } from '../support/disk';
import { asPdfFile, chooseDrawingFile, dotOnPage, drawingPdf } from '../support/drawings';
import { sheet } from '../support/map';
import { paywall, purchase, subscribe } from '../support/paywall';
import { createProject } from '../support/projects';
import { redSpot } from '../support/sheets';
import { storedPaths, untilStored } from '../support/stored-files';
import { expect, test } from '../support/test';

const DRAFT_COPY = expect.stringMatching(/^imports\//);

const register = (page: Page) => button(page, /, \d+ welds?$/);

async function chooseAll(page: Page, file: Parameters<typeof chooseDrawingFile>[1]) {
  await chooseDrawingFile(page, file);
  await press(page, 'Several pages');
  await press(page, 'Select all');
  await press(page, 'Continue');
}

/** Four pages, of which the second has a bookmark, and 2 MB that no page uses. */
async function bookmarkedSet() {
  const pdf = await PDFDocument.load((await drawingPdf({ pages: 4 })).buffer);
  const { context } = pdf;
  const Dest = [pdf.getPage(1).ref, 'Fit'];
  const First = context.register(
    context.obj({ Title: PDFHexString.fromText('North gable'), Dest }),
  );
  pdf.catalog.set(PDFName.of('Outlines'), context.register(context.obj({ First, Last: First })));
  context.register(context.stream(new Uint8Array(2 ** 21).fill(32)));
  return asPdfFile(await pdf.save(), 'Bay_3.pdf');
}

test('several pages come in with one typed number and one reading of the file, and can be reordered', async ({
  page,
}) => {
  await subscribe(page);
  await createProject(page);
  const file = await bookmarkedSet();
  await chooseDrawingFile(page, file);
  await press(page, 'Several pages');
  await expect(button(page, 'Continue')).toBeDisabled();
  await press(page, 'Select all');
  await checkbox(page, 'Page 3').tap();
  await press(page, 'Continue');
  await fill(page, { 'Drawing number, page 1': 'S-109', 'Revision, page 1': 'B' });
  await fill(page, { 'Revision, page 4': 'C' });
  // The draft's copy of the file is a reading of its own.
  await untilStored(page, '"sourcePath":');
  const read = await page.evaluateHandle((size) => {
    const [count, { slice }] = [{ bytes: 0 }, Blob.prototype];
    Blob.prototype.slice = function (start = 0, end = this.size) {
      if (this.size === size) count.bytes += end - start;
      return slice.call(this, start, end);
    };
    return count;
  }, file.buffer.length);
  await press(page, 'Save');

  await expect(register(page)).toContainText([
    /S-109 · Rev\sBBay 3, page 1/,
    /S-110 · Rev\sBNorth gable/,
    /S-112 · Rev\sCBay 3, page 4/,
  ]);
  expect((await read.evaluate(({ bytes }) => bytes)) / file.buffer.length).toBeCloseTo(1, 1);
  await expect
    .poll(async () => (await storedPaths(page)).filter((path) => path.endsWith('.pdf')))
    .toHaveLength(3);

  await press(page, 'Reorder drawings');
  await radio(page, /^Bay 3, page 4,/).tap();
  await expect(button(page, 'Move down')).toBeDisabled();
  await press(page, 'Move up');
  await press(page, 'Move up');
  await expect(button(page, 'Move up')).toBeDisabled();
  await press(page, 'Done');
  await expect(register(page)).toContainText([/page 4/, /page 1/, /North gable/]);
  await register(page).first().click();
  await expect
    .poll(async () => (await redSpot(page, await sheet(page).screenshot()))?.x)
    .toBeCloseTo(dotOnPage(4).x / 792, 1.7);
});

test('more pages than the free version holds meet the Paywall before any work', async ({
  page,
}) => {
  await createProject(page);
  await chooseAll(page, await drawingPdf({ pages: 3 }));
  await expect(paywall(page)).toBeVisible();
  await press(page, /^(Back|Close)$/);
  await expect(checkbox(page, 'Page 3')).toBeChecked();
  expect(await storedPaths(page)).toEqual([]);
  await press(page, 'Continue');
  await purchase(page);
  await expect(heading(page, 'New drawings')).toBeVisible();
});

test('a failure or Cancel on a later page leaves nothing, and keeps what was typed', async ({
  page,
}) => {
  await createProject(page);
  const disk = await faultyDisk(page);
  await disk.fill({ ending: '.png', after: 1 });
  await chooseAll(page, await drawingPdf({ pages: 2 }));
  await fill(page, { 'Title, page 2': 'Gable' });
  await untilStored(page, '"sourcePath":');
  await press(page, 'Save');
  await expect(page.getByRole('alert')).toContainText(
    'Nothing was imported. Page 2: Not enough storage',
  );
  expect(await storedPaths(page)).toEqual([DRAFT_COPY]);

  await disk.hold({ ending: '.png', after: 1 });
  await press(page, 'Save');
  await expect(page.getByRole('progressbar', { name: 'Preparing drawing 2 of 2' })).toBeVisible();
  await disk.untilHeld();
  await press(page, 'Cancel');
  await disk.mend();
  await expect(field(page, 'Title, page 2')).toHaveValue('Gable');
  expect(await storedPaths(page)).toEqual([DRAFT_COPY]);

  await press(page, 'Save');
  await expect(register(page)).toContainText([/frame, page 1/, /Gable/]);
});

test('the browser’s Back returns from either form to the pages', async ({ page }) => {
  await createProject(page);
  await chooseDrawingFile(page, await drawingPdf({ pages: 2 }));
  await press(page, 'Page 2');
  await field(page, 'Title').click();
  await browserBack(page);
  await press(page, 'Several pages');
  await checkbox(page, 'Page 1').click();
  await press(page, 'Continue');
  await fill(page, { 'Title, page 1': 'Gable' });
  await browserBack(page);
  await expect(checkbox(page, 'Page 1')).toBeChecked();
  await press(page, 'Back');
  await heading(page, 'Choose a page').waitFor();
  await press(page, 'Back');
  await answer(page, 'Discard');
  await expect(heading(page, 'No drawings yet')).toBeVisible();
  await expect.poll(() => storedPaths(page)).toEqual([]);
});

test('a PDF over 150 MB is refused, with what to do', async ({ page }) => {
  const folder = mkdtempSync(join(tmpdir(), 'weld-large-'));
  try {
    const path = join(folder, 'large.pdf');
    writeFileSync(path, (await drawingPdf()).buffer);
    truncateSync(path, 150 * 2 ** 20 + 1);
    await createProject(page);
    await chooseDrawingFile(page, path);
    await expect(text(page, /^This PDF is over 150 MB\. Save the pages/)).toBeVisible();
    expect(await storedPaths(page)).toEqual([]);
  } finally {
    rmSync(folder, { recursive: true });
  }
});
