import { layoutFaults, readPdf } from '../../support/pdf/read-pdf';
import { fill, press, radio } from '../support/controls';
import { drawingPdf, importDrawing } from '../support/drawings';
import { pinWeld } from '../support/map';
import { takePhoto } from '../support/photos';
import { createProject } from '../support/projects';
import { generateReport } from '../support/report';
import { expect, test } from '../support/test';
import { openWeld, saveEntry, startEntry } from '../support/welds';

test.use({ serviceWorkers: 'allow' });

test('acceptance check 9: in airplane mode, three camera photos reach the report', async ({
  page,
  goOffline,
}) => {
  await goOffline();
  await createProject(page);
  await importDrawing(page, await drawingPdf(), { title: 'Portal frame', number: 'S-101' });
  await openWeld(page, await pinWeld(page, 0.3, 0.4));
  await startEntry(page);
  await radio(page, 'Accept').click();
  await fill(page, { Observation: 'Full size all round the ⌀ 6″ pipe' });
  for (let count = 0; count < 3; count++) await takePhoto(page);
  await saveEntry(page);
  await press(page, 'Back');
  await press(page, 'Back');

  const pdf = readPdf(await generateReport(page));
  const [, map, ...rest] = pdf.pages;
  expect(map!.text).toMatch(/Weld map S-101 · Portal frame .*001.* Accepted 1/);
  // The drawing's own lettering, since it goes in as vectors.
  expect(map!.text).toContain('SHEET 1');
  expect(rest[0]!.text).toMatch(/Weld index .*W-001 .*Accepted/);
  expect(rest.flatMap(({ pictures }) => pictures)).toHaveLength(3);
  expect(pdf.text).toContain('Full size all round the ⌀ 6″ pipe');
  expect(pdf.text).toMatch(/Inspection history Date and time .*W-001 Initial inspection/);
  for (const { text } of pdf.pages) expect(text).toContain('Made with the');
  expect(layoutFaults(pdf)).toEqual([]);
  await expect(page.getByRole('img', { name: /^Page 1/ })).toBeVisible();
});
