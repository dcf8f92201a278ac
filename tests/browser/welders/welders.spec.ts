import { answer, button, checkbox, fill, press, text } from '../support/controls';
import { drawingPicture } from '../support/drawings';
import { pickFiles } from '../support/files';
import { createProject } from '../support/projects';
import { expect, test } from '../support/test';
import { chooseLog, csvFile, finishImport } from '../support/weld-log';
import { addQualification, editWelder, openWelders } from '../support/welders';
import { expectWelds, openWeld } from '../support/welds';

const LOG = [
  'Weld No,Welder,Process,Date Welded',
  '1,07,SMAW,2024-08-31',
  '2,W7,SMAW,2024-08-02',
  '3,AB#12,GTAW,',
];

test.beforeEach(async ({ page }) => {
  await createProject(page);
  await chooseLog(page, csvFile(LOG));
  await finishImport(page);
  await openWelders(page);
});

test('a welder gets a name, a card and a qualification, and the register warns of its dates', async ({
  page,
}) => {
  await expect(text(page, /date to check/)).toHaveCount(0);
  await editWelder(page, 'Welder AB#12');
  await fill(page, { Name: 'Luis Peña' });
  await press(page, 'Attach file');
  await pickFiles(page, 'Photo library', { ...drawingPicture(), name: 'Card.png' });
  await button(page, 'Remove Card').waitFor();
  await addQualification(page, 'GTAW', '6G', '2024-11-30');
  await press(page, 'Save');
  await button(page, 'Edit welder').waitFor();
  await expect(button(page, 'Card').locator('img')).toBeVisible();
  await expect(text(page, 'GTAW, 6G expired on 30 Nov 2024.')).toBeVisible();
  await press(page, 'Show 1 weld');
  await expectWelds(page, '3, Pending');
  await press(page, 'Back');
  await press(page, 'Back');

  await press(page, 'Set interval');
  await fill(page, { Months: '6' });
  await press(page, 'Save');
  await expect(button(page, 'Welder 07')).toContainText('ended on 28 Feb 2025');

  await press(page, 'Back');
  await openWeld(page, '2');
  await press(page, 'Edit weld');
  await checkbox(page, 'AB#12').click();
  await expect(text(page, 'Welder AB#12: GTAW, 6G expired on 30 Nov 2024.')).toBeVisible();
  await press(page, 'Save');
  await button(page, 'Edit weld').waitFor();
  await press(page, 'Back');

  await openWelders(page);
  await editWelder(page, /Luis Peña/);
  await press(page, 'Delete details');
  await answer(page, 'Delete');
  await expect(button(page, 'Welder AB#12')).toContainText('2 welds');
});

test('two spellings are merged, and Undo parts them again', async ({ page }) => {
  await press(page, 'Welder W7');
  await press(page, 'Merge with another stamp');
  await expect(button(page, 'Merge with 07')).toContainText('Looks alike');
  await press(page, 'Merge with 07');
  await answer(page, 'Keep 07, and change 1 weld');
  await expect(button(page, 'Welder 07')).toContainText('2 welds');
  await expect(button(page, 'Welder W7')).toHaveCount(0);
  await press(page, 'Undo');
  await expect(button(page, 'Welder W7')).toContainText('1 weld');
});
