import { test } from './day';
import { screen } from './settings';
import { JOINTS, revisionB } from './steel-papers';
import { readPdf } from '../../support/pdf/read-pdf';
import { accept, leaveCardAndMap } from '../support/card';
import { field, press, tab, toggle } from '../support/controls';
import { chooseDrawingFile } from '../support/drawings';
import { expect } from '../support/test';

test.use(screen);

test('First: from the first launch to a shared report of one inspected weld', async ({
  page,
  day,
}) => {
  const report = await day.task('share a first report', 16, async () => {
    await press(page, 'Create project');
    await day.type({ 'Project name': 'Riverside Depot' });
    await press(page, 'New inspector');
    await day.type({ 'Inspector name': 'Dana Ortiz' });
    await press(page, 'Save');
    await chooseDrawingFile(page, await revisionB(1));
    await expect(field(page, 'Revision')).toHaveValue('B');
    await day.look();
    await press(page, 'Save');
    await toggle(page, 'Quick pin').click();
    await day.look();
    await day.tapJoints(JOINTS.slice(0, 1));
    await toggle(page, 'Quick pin').click();
    await accept(page, 'W-001');
    await day.look();
    await leaveCardAndMap(page);
    await tab(page, 'Report').click();
    return day.issueReport();
  });
  expect(readPdf(report.buffer).text).toMatch(/W-001.*Accepted.*Dana Ortiz/s);
});
