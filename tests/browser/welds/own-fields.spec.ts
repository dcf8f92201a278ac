import {
  answer,
  button,
  checkbox,
  field,
  fill,
  heading,
  press,
  tab,
  text,
} from '../support/controls';
import { createProject } from '../support/projects';
import { expect, test } from '../support/test';
import { chooseLog, csvFile, downloadLog, finishImport } from '../support/weld-log';
import { expectWelds, openWeld } from '../support/welds';

const LOG = [
  'Line No.,Test Package,Weld No,X-ray %,PWHT',
  'P-1,TP-1,W1,5%,N',
  'P-1,TP-2,W2,100%,Y',
];

test('columns kept from a log work as weld fields, this week and next', async ({ page }) => {
  await createProject(page);
  await chooseLog(page, csvFile(LOG));
  await press(page, 'Keep all');
  await finishImport(page);

  await chooseLog(page, csvFile([...LOG, 'P-2,TP-2,W3,10%,Y']));
  await expect(checkbox(page, 'PWHT')).toBeChecked();
  await expect(text(page, /X-ray %: 10% · PWHT: Y/)).toBeVisible();
  await finishImport(page);

  // A form that is left untouched asks nothing.
  await press(page, 'New weld');
  await expect(checkbox(page, '10%')).toBeChecked();
  await expect(checkbox(page, 'Y')).not.toBeChecked();
  await press(page, 'Back');
  await press(page, 'New weld');
  await fill(page, { PWHT: 'Local' });
  await press(page, 'Save');
  await field(page, 'Search').fill('local');
  await expectWelds(page, 'W4, Pending');
  await openWeld(page, 'W4');
  await expect(text(page, 'Local')).toBeVisible();
  await expect(text(page, '10%')).toBeVisible();
  await press(page, 'Back');
  await press(page, 'Clear');

  await press(page, 'Filter by field');
  await answer(page, 'PWHT');
  await answer(page, 'Y');
  await expectWelds(page, 'W2, Pending', 'W3, Pending');
  await expect(checkbox(page, 'Pending')).toContainText('2');
  await press(page, 'Select');
  await press(page, 'Select all');
  await press(page, 'Edit selected');
  await fill(page, { 'X-ray %': '20%' });
  await press(page, 'Save');
  await text(page, '2 welds edited.').waitFor();
  const rows = (await downloadLog(page, 'Export as CSV')).buffer.toString().trim().split('\r\n');
  expect(rows.map((row) => row.replace(/["\t]/g, ''))).toEqual([
    expect.stringContaining('Line,Test package,X-ray %,PWHT'),
    expect.stringContaining('P-1,TP-2,20%,Y'),
    expect.stringContaining('P-2,TP-2,20%,Y'),
  ]);

  await press(page, 'Project options');
  await answer(page, 'Weld fields');
  await press(page, 'PWHT');
  await fill(page, { 'Field name': 'x-ray%' });
  await press(page, 'Save');
  await expect(text(page, /Welds already have the field X-ray %/).first()).toBeVisible();
  await press(page, 'Remove field');
  await expect(text(page, /taken off 4 welds/)).toBeVisible();
  await answer(page, 'Remove');
  await heading(page, 'Weld fields').waitFor();
  await expect(button(page, 'PWHT')).toBeHidden();
  await press(page, 'Back');
  await tab(page, 'Welds').waitFor();
  await checkbox(page, 'Removed field: Y').click();
  await expectWelds(page, ...['W1', 'W2', 'W3', 'W4'].map((code) => `${code}, Pending`));
});
