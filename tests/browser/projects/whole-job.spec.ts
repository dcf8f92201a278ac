import { writeFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { hasSamples, samplePath } from '../../support/files/samples';
import { checkWithQpdf, hasQpdf, layoutFaults, readPdf } from '../../support/pdf/read-pdf';
import { button, checkbox, fill, press, radio, tab, text } from '../support/controls';
import { drawingPdf, importDrawing, type TestFile } from '../support/drawings';
import { download } from '../support/files';
import { legend, quickPin } from '../support/map';
import { choosePhotos, takePhoto } from '../support/photos';
import { createProject } from '../support/projects';
import { generateReport } from '../support/report';
import { drawSignature } from '../support/signature';
import { expect, test } from '../support/test';
import { downloadLog } from '../support/weld-log';
import { openWeld, recordEntry, saveEntry, startEntry } from '../support/welds';

/** Joints of the extruder's frame, on a sheet of 1158 × 819. */
// prettier-ignore
const JOINTS = [
  [186, 256], [298, 190], [500, 306], [386, 368], [191, 266], [386, 378], [494, 314], [308, 204],
  [210, 260], [330, 217], [234, 273], [367, 238], [268, 293], [196, 422], [298, 360], [380, 531],
  [393, 530], [489, 472], [392, 562], [499, 500],
].map(([x, y]) => [x! / 1158, y! / 819] as [number, number]);

/** From a fresh install to a signed report: 20 welds accepted at once, and one of them repaired. */
async function doTheJob(page: Page, drawing: TestFile, addPhotos: () => Promise<void>) {
  await createProject(page, 'Extruder frame');
  await importDrawing(page, drawing, { title: 'Main frame', number: '3001.01', revision: 'A' });
  await quickPin(page, ...JOINTS);
  await press(page, 'Select');
  await press(page, 'Select all');
  await expect(text(page, '20 selected')).toBeVisible();
  await press(page, 'Inspect selected');
  await radio(page, 'Accept').click();
  await press(page, 'Save');
  await expect(legend(page)).toContainText('20 Accepted');
  await press(page, 'Back');

  await tab(page, 'Welds').click();
  await openWeld(page, 'W-004');
  await startEntry(page);
  await radio(page, 'Reject').click();
  await checkbox(page, 'Undersize').click();
  await fill(page, { Observation: 'Leg short along the outer corner.' });
  await addPhotos();
  await press(page, 'Leg');
  await fill(page, { Value: '2,5', Required: '4', Unit: 'mm' });
  await saveEntry(page);
  await recordEntry(page, 'Accept', 'Built up to size.');
  await press(page, 'Back');

  await tab(page, 'Report').click();
  await radio(page, 'Sign this report').click();
  await drawSignature(page);
  await press(page, 'Save');
  await button(page, 'Generate').waitFor();
  return generateReport(page);
}

test('a real drawing goes through to a signed report with 20 welds and photos', async ({
  page,
}, info) => {
  test.skip(!hasSamples || !hasQpdf, 'Needs the sample files and qpdf.');
  test.slow();
  const photos = ['iphone6-gps.jpg', 'Landscape_6.jpg'].map((name) => samplePath(`photos/${name}`));
  const drawing = samplePath('drawings/open-extruder-frame-3p.pdf');
  const bytes = await doTheJob(page, drawing, () => choosePhotos(page, photos));
  await writeFile(info.outputPath('report.pdf'), bytes);

  expect(checkWithQpdf(bytes)).toContain('No syntax or stream encoding errors');
  const pdf = readPdf(bytes);
  expect(layoutFaults(pdf)).toEqual([]);
  for (let n = 1; n <= 20; n++) expect(pdf.text).toContain(`W-${String(n).padStart(3, '0')}`);
  expect(pdf.text).toMatch(/Leg short along the outer corner.*Built up to size/s);
  expect(
    pdf.pages.flatMap(({ pictures }) => pictures).filter(({ widthPx }) => widthPx === 1600),
  ).toHaveLength(2);
  expect(bytes.includes('Exif\0\0')).toBe(false);
});

test.describe('with its service worker', () => {
  test.use({ serviceWorkers: 'allow' });

  test('a whole job makes no request beyond the app’s own address', async ({
    page,
    context,
    baseURL,
  }) => {
    test.slow();
    const origins = new Set<string>();
    context.on('request', (request) => {
      if (!request.url().startsWith('data:')) origins.add(new URL(request.url()).origin);
    });
    page.on('websocket', (socket) => origins.add(socket.url()));
    await page.reload();

    await doTheJob(page, await drawingPdf(), () => takePhoto(page));
    await tab(page, 'Welds').click();
    await downloadLog(page);
    await download(page, 'Back up project');
    await press(page, 'Back');
    await press(page, 'New project');
    await button(page, 'Purchase').waitFor();
    expect([...origins]).toEqual([baseURL]);
  });
});
