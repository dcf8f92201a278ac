import { readPdf } from '../../support/pdf/read-pdf';
import { button, fill, heading, press } from '../support/controls';
import { chooseLogo, endSubscription, subscribe } from '../support/paywall';
import { createProject } from '../support/projects';
import { generateReport } from '../support/report';
import { expect, test } from '../support/test';
import { addWeld } from '../support/welds';

const CREDIT = 'Made with the';

test('acceptance check 10: a subscriber’s report has the logo and no credit', async ({ page }) => {
  await subscribe(page);
  await press(page, 'Settings');
  await press(page, 'Branding');
  await chooseLogo(page);
  await button(page, 'Remove logo').waitFor();
  await fill(page, { 'Company name': 'Ortiz Inspection', 'Footer text': 'Call 555 0100' });
  await press(page, 'Save');
  await heading(page, 'Settings').waitFor();
  await press(page, 'Back');
  await createProject(page);
  await addWeld(page);

  const branded = readPdf(await generateReport(page));
  expect(branded.pages[0]!.pictures).toMatchObject([{ widthPx: 300, heightPx: 100 }]);
  expect(branded.pages[0]!.text).toContain('Ortiz Inspection');
  for (const { text } of branded.pages) expect(text).toContain('Call 555 0100');
  expect(branded.text).not.toContain(CREDIT);

  // After a lapse the same project has the default branding.
  await page.goto('/');
  await endSubscription(page);
  await press(page, /^Bay 3 Columns,/);
  const plain = readPdf(await generateReport(page));
  expect(plain.pages[0]!.pictures).toEqual([]);
  expect(plain.text).toContain(CREDIT);
  expect(plain.text).not.toMatch(/Ortiz Inspection|Call 555/);
});
