import { readPdf } from '../../support/pdf/read-pdf';
import { browserBack, button, field, fill, press, tab, text, toggle } from '../support/controls';
import { pickFiles } from '../support/files';
import { paint, upload } from '../support/photos';
import { createProject } from '../support/projects';
import { shareReport } from '../support/report';
import { drawSignature } from '../support/signature';
import { untilStored } from '../support/stored-files';
import { expect, test } from '../support/test';
import { addWeld } from '../support/welds';

test('the letter’s words outlast a kill and Back, and one correction is one amendment', async ({
  page,
}) => {
  await createProject(page);
  await addWeld(page);
  await tab(page, 'Report').click();
  await press(page, 'Final letter');
  await press(page, 'Generate');
  await expect(text(page, 'Write your statement first.')).toBeVisible();
  await fill(page, { To: 'Building Official', Statement: 'I inspected Bay 3.' });
  await untilStored(page, 'I inspected Bay 3.');
  await page.goto('/');
  await expect(field(page, 'Statement')).toHaveValue('I inspected Bay 3.');
  await press(page, 'Back');

  await press(page, 'Final letter');
  await fill(page, { Subject: 'Shop welding' });
  await browserBack(page);
  await press(page, 'Final letter');
  await press(page, 'Generate');
  const { name, bytes } = await shareReport(page);
  expect(name).toMatch(/^Bay-3-Columns_Final-letter-L-001_/);
  expect(readPdf(bytes).text).toMatch(
    /Building Official Shop welding I inspected Bay 3\..*Awaited VT on 1 weld/s,
  );

  await press(page, 'Done');
  await field(page, 'Statement').pressSequentially('Twice. ', { delay: 100 });
  await press(page, 'Generate');
  await expect(text(page, 'Letter L-001, issue 2')).toBeVisible();
  await press(page, 'Back');
  await expect(field(page, 'Statement')).toHaveValue(/Twice\./);
  await press(page, 'Back');
  await expect(text(page, '1 change to what was issued')).toBeVisible();
});

test('a permit number, an acceptance standard and a seal reach the paper', async ({ page }) => {
  await press(page, 'Inspector profiles');
  await press(page, 'New inspector');
  await fill(page, { 'Inspector name': 'Dana Ortiz' });
  await press(page, 'Add signature');
  await drawSignature(page);
  await press(page, 'Save');
  await pickFiles(page, 'Choose stamp or seal', upload('seal.jpg', await paint(page, 900, 900)));
  await press(page, 'Save');
  await button(page, 'Dana Ortiz').waitFor();
  await press(page, 'Back');

  await press(page, 'Create project');
  await fill(page, { 'Project name': 'Bay 3', 'Permit number': 'BP-27-0114' });
  await expect(field(page, 'Lighting')).toBeHidden();
  await press(page, 'Examination details');
  await fill(page, { 'Acceptance standard and edition': 'D1.1:2020' });
  await press(page, 'Save');
  await tab(page, 'Report').click();
  await expect(toggle(page, 'Stamp or seal')).toBeChecked();
  await press(page, 'Generate');
  const { text: printed, pages } = readPdf((await shareReport(page)).bytes);
  expect(printed).toMatch(/Permit number BP-27-0114.*D1\.1:2020/s);
  expect(pages.at(-1)!.pictures).toMatchObject([{ widthPx: 600 }]);
});
