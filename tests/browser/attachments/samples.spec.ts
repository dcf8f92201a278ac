import { readdirSync, readFileSync } from 'node:fs';

import { PDFDocument } from '@cantoo/pdf-lib';

import type { Size } from '@/lib/plane';

import { hasSamples, samplePath } from '../../support/files/samples';
import { checkWithQpdf, hasQpdf, readPdf } from '../../support/pdf/read-pdf';
import { shownSizes } from '../../support/pdf/stored-page';
import { chooseAttachment, openAttachments, openPackageBuilder } from '../support/attachments';
import { button, press, text } from '../support/controls';
import { createProject } from '../support/projects';
import { shareReport } from '../support/report';
import { hasProgram, likeness, popplerPage } from '../support/sheets';
import { storedPaths } from '../support/stored-files';
import { expect, test } from '../support/test';

const LOCKED = 'user-password-libreoffice.pdf';
/** The app writes its note out on the page, where Poppler draws an icon. */
const ANNOTATED = 'annotations.pdf';
const MOST_COMPARED = 4;
const SIDE = 1200;

/** The package with each page cropped to the attachment's own, which has that shape. */
async function cropped(bytes: Buffer, index: number, shape: Size) {
  const pdf = await PDFDocument.load(bytes);
  const page = pdf.getPage(index);
  const { width, height } = page.getSize();
  const scale = Math.min(1, (width - 40) / shape.width, (height - 55) / shape.height);
  const [across, down] = [scale * shape.width, scale * shape.height];
  page.setCropBox((width - across) / 2 + 0.5, height - 35 - down + 0.5, across - 1, down - 1);
  return Buffer.from(await pdf.save());
}

test.beforeEach(async ({ page }) => {
  test.skip(!hasSamples, 'Needs the sample files.');
  await createProject(page);
  await openAttachments(page);
});

test(`${LOCKED} is refused as an attachment, with the reason`, async ({ page }) => {
  await chooseAttachment(page, samplePath(`pdf-forms/${LOCKED}`));
  await expect(text(page, /This PDF can't be opened\. It needs a password/)).toBeVisible();
  expect(await storedPaths(page)).toEqual([]);
});

const names = hasSamples ? readdirSync(samplePath('pdf-forms')) : [];

for (const name of names.filter((each) => each !== LOCKED)) {
  test(`${name} goes into a package as vectors, as Poppler draws it`, async ({ page }) => {
    test.skip(!hasProgram('pdftoppm'), 'Needs Poppler.');
    test.slow();
    const path = samplePath(`pdf-forms/${name}`);
    await chooseAttachment(page, path);
    await button(page, name.replace('.pdf', '')).waitFor({ timeout: 150_000 });
    await press(page, 'Back');
    await openPackageBuilder(page);
    await press(page, 'Generate');
    const { bytes } = await shareReport(page);
    if (hasQpdf) checkWithQpdf(bytes);

    const original = readFileSync(path);
    const [pages, made] = [shownSizes(original), readPdf(bytes)];
    // A page is kept as a picture where its copy would not look like it.
    const pictures = (await storedPaths(page, 'attachments/')).filter(
      (each) => !each.endsWith('.pdf'),
    );
    expect(pictures.length).toBeLessThan(pages.length / 50);
    const first = made.bookmarks.at(-1)!.page - 1;
    expect(made.pages).toHaveLength(first + pages.length);
    if (name === ANNOTATED) return expect(made.text).toContain('Note: This is a text annotation.');
    for (const [index, size] of [...pages.entries()].slice(-MOST_COMPARED)) {
      const copy = popplerPage(await cropped(bytes, first + index, size), first + index + 1, SIDE);
      expect(await likeness(page, copy, popplerPage(original, index + 1, SIDE))).toBeGreaterThan(
        0.9,
      );
    }
  });
}
