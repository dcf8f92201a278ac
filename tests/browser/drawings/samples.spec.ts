import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';

import { hasSamples, samplePath } from '../../support/files/samples';
import { readPdf } from '../../support/pdf/read-pdf';
import { SAMPLE_WITH_A_NOTE, withoutNotes } from '../../support/pdf/without-notes';
import { asPdfFile, chooseDrawingFile, importDrawing } from '../support/drawings';
import { createProject } from '../support/projects';
import { hasProgram, likeness, popplerPage, squeezed, storedSheet } from '../support/sheets';
import { storedPaths } from '../support/stored-files';
import { expect, test } from '../support/test';

const REFUSED: Record<string, RegExp> = {
  'pdf-forms/user-password-libreoffice.pdf': /This PDF can't be opened\. It needs a password/,
  // Phones decode it; Chromium cannot.
  'photos/iphone13-rotated.heic': /HEIC format/,
};

const PAGES: Record<string, number[]> = {
  'drawings/open-biopress-16p.pdf': [9],
  'drawings/open-extruder-frame-3p.pdf': [2],
  'pdf-forms/long-document.pdf': [117],
  'pdf-forms/rotated-pages.pdf': [1, 2, 3],
};

const longerSideOf = (png: Buffer) => Math.max(png.readUInt32BE(16), png.readUInt32BE(20));

const samples = ['drawings', 'pdf-forms', 'photos'].flatMap((folder) =>
  hasSamples ? readdirSync(samplePath(folder)).map((name) => `${folder}/${name}`) : [],
);

test.beforeEach(async ({ page }) => {
  test.skip(!hasSamples, 'Needs the sample files.');
  await createProject(page);
});

for (const [name, reason] of Object.entries(REFUSED)) {
  test(`${name} is refused, with the reason`, async ({ page }) => {
    await chooseDrawingFile(page, samplePath(name));
    await expect(page.getByRole('alert')).toContainText(reason);
    expect(await storedPaths(page)).toEqual([]);
  });
}

for (const name of samples.filter((each) => each.endsWith('.pdf') && !REFUSED[each])) {
  for (const pageNumber of PAGES[name] ?? [1]) {
    test(`page ${pageNumber} of ${name} is stored as Poppler draws it`, async ({ page }) => {
      test.skip(!hasProgram('pdftoppm'), 'Needs Poppler.');
      const path = samplePath(name);
      const copy =
        name === SAMPLE_WITH_A_NOTE ? asPdfFile(await withoutNotes(readFileSync(path))) : null;
      await importDrawing(page, copy ?? path, { pageNumber });
      const { image, pdf } = await storedSheet(page);
      const side = longerSideOf(image);
      const expected = popplerPage(copy?.buffer ?? readFileSync(path), pageNumber, side);
      expect(await likeness(page, image, expected)).toBeGreaterThan(0.95);
      // That sample also has highlights, whose ends only Poppler rounds.
      const least = copy ? 0.99 : 0.999;
      expect(await likeness(page, popplerPage(pdf!, 1, side), expected)).toBeGreaterThan(least);
    });
  }
}

test('a sample’s note is written out alike on the map and in the page that reports print', async ({
  page,
}) => {
  test.skip(!hasProgram('pdftoppm'), 'Needs Poppler.');
  await importDrawing(page, samplePath(SAMPLE_WITH_A_NOTE));
  const { image, pdf } = await storedSheet(page);
  expect(readPdf(pdf!).text).toContain('Note: This is a text annotation.');
  expect(await likeness(page, image, popplerPage(pdf!, 1, longerSideOf(image)))).toBeGreaterThan(
    0.95,
  );
});

for (const name of samples.filter((each) => !each.endsWith('.pdf') && !REFUSED[each])) {
  test(`${name} is stored upright and on white, as ImageMagick draws it`, async ({ page }) => {
    test.skip(!hasProgram('identify') || process.platform === 'win32', 'Needs ImageMagick.');
    await importDrawing(page, samplePath(name));
    const { image } = await storedSheet(page);
    const steps =
      '-auto-orient -colorspace sRGB -background white -alpha remove -resize 4096x4096> -strip jpg:-';
    const expected = execFileSync('convert', [samplePath(name), ...steps.split(' ')], {
      maxBuffer: 2 ** 28,
    });
    const [stored, { width, height }] = [
      await squeezed(page, image, 1),
      await squeezed(page, expected, 1),
    ];
    expect(stored).toMatchObject({ width, height });
    expect(await likeness(page, image, expected)).toBeGreaterThan(0.95);
    expect(image.includes('Exif')).toBe(false);
  });
}
