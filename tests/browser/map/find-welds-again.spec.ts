// Find welds on drawings that have changed since the last search.
import { degrees, PDFDocument } from '@cantoo/pdf-lib';

import { anIsometric, type Isometric } from '../../support/isometrics/isometric';
import { isometricsPdf } from '../../support/isometrics/isometric-pdf';
import { SHEET } from '../../support/isometrics/marks';
import { heading, press, text } from '../support/controls';
import { chooseSet } from '../support/drawing-sets';
import { asPdfFile, importDrawing, mapOption } from '../support/drawings';
import { expectDotAt, legend, pin } from '../support/map';
import { subscribe } from '../support/paywall';
import { createProject } from '../support/projects';
import { chooseRevisionFile } from '../support/revisions';
import { expect, test } from '../support/test';

test.slow();

const fileOf = async (sheet: Isometric, name?: string) =>
  asPdfFile(await isometricsPdf([sheet]), name);

test('a sheet that was pinned sideways is rotated, and no dot is pinned twice', async ({
  page,
}) => {
  const sheet = anIsometric({ seed: 2 });
  const pdf = await PDFDocument.load(await isometricsPdf([sheet]));
  pdf.getPage(0).setRotation(degrees(270));
  await createProject(page);
  await importDrawing(page, asPdfFile(await pdf.save()));
  await press(page, 'Find welds');
  await pin(page, 'Weld 9, Proposed').press('Enter');
  await press(page, 'Save');
  await expect(legend(page)).toContainText('14 Pending');

  await mapOption(page, 'Edit drawing');
  await press(page, 'Rotate');
  await press(page, 'Save');
  await press(page, 'Find welds');
  await text(page, /^1 proposed$/).waitFor();
  await press(page, 'Save');
  await expect(legend(page)).toContainText('15 Pending');
  for (const { code, x, y } of sheet.welds) await expectDotAt(page, code!, x, y);
});

test('on a new revision, only its new weld is proposed', async ({ page }) => {
  const revised = anIsometric({ seed: 1, welds: 8 });
  const { x, y } = revised.welds[7]!;
  const marks = revised.marks.filter(
    (mark) =>
      mark.kind !== 'disc' ||
      Math.hypot(mark.centre.x - x * SHEET.width, mark.centre.y - y * SHEET.height) > 1,
  );
  await createProject(page);
  await importDrawing(page, await fileOf({ ...revised, marks }), { number: 'P-1', revision: 'A' });
  await press(page, 'Find welds');
  await text(page, /^7 proposed$/).waitFor();
  await press(page, 'Save');
  await expect(legend(page)).toContainText('7 Pending');

  await chooseRevisionFile(page, await fileOf(revised));
  await press(page, 'Continue');
  await text(page, /7 pins follow/).waitFor();
  await text(page, 'Comparing the sheets…').waitFor({ state: 'hidden' });
  await press(page, 'Save');
  await press(page, 'Find welds');
  await text(page, /^1 proposed$/).waitFor();
  await expect(pin(page, /Already pinned/)).toHaveCount(7);
  await press(page, 'Save');
  await expect(legend(page)).toContainText('8 Pending');
  await expectDotAt(page, '8', x, y);
});

test('sheets that an import brings during a review are searched at its end', async ({ page }) => {
  const sheets = [1, 2, 3, 4, 5].map((seed) =>
    anIsometric({ seed, welds: [1, 2, 3, 4, 5, 6].map((n) => `${seed}${n}`) }),
  );
  await subscribe(page);
  await createProject(page);
  await chooseSet(
    page,
    await Promise.all(sheets.map((sheet, at) => fileOf(sheet, `P-${at + 1}.pdf`))),
  );
  await text(page, '5 new drawings').waitFor();
  await press(page, 'Save');
  await press(page, 'Find welds');
  // How many had arrived by then depends on the machine's speed.
  const first = Number((await heading(page, /1 of \d/).innerText()).at(-1));
  for (const count of [first, 5 - first]) {
    for (let at = 1; at <= count; at++) {
      await heading(page, `Find welds · ${at} of ${count}`).waitFor();
      await press(page, 'Save');
    }
    await heading(page, /welds added$/).waitFor();
    if (count === first && first < 5) await press(page, new RegExp(`^Search ${5 - first} new`));
  }
  await expect(heading(page, '30 welds added')).toBeVisible();
});
