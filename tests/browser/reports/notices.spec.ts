import { readPdf } from '../../support/pdf/read-pdf';
import { button, checkbox, field, fill, heading, press, tab, text } from '../support/controls';
import { createProject } from '../support/projects';
import { shareReport } from '../support/report';
import { drawSignature } from '../support/signature';
import { untilStored } from '../support/stored-files';
import { expect, test } from '../support/test';
import { addWeld, openWeld, recordEntry } from '../support/welds';

async function send(page) {
  await press(page, 'Generate');
  const { name, bytes } = await shareReport(page);
  return { name, text: readPdf(bytes).text.replace(/\s+/g, ' ') };
}

test('a notice goes from a reject to its signed closing, and a change after its issue is amended', async ({
  page,
}) => {
  await createProject(page);
  await addWeld(page);
  await openWeld(page, 'W-001');
  await recordEntry(page, 'Reject', 'Crack at the toe.');
  await press(page, 'Issue notice');
  await expect(field(page, 'Nonconformance')).toHaveValue('Crack at the toe.');
  await fill(page, { To: 'Acme Steel', Requirement: 'Note 4', 'Who was told': 'J. Ruiz' });
  await checkbox(page, 'By phone').click();
  await press(page, 'Save');
  const first = await send(page);
  expect(first.name).toMatch(/_Notice-NCN-001_/);
  expect(first.text).toMatch(/Acme Steel.*Open.*Crack at the toe.*Note 4.*J. Ruiz · By phone/);
  await press(page, 'Done');

  await press(page, 'Edit notice');
  await fill(page, { Requirement: 'Note 5' });
  await press(page, 'Save');
  await press(page, 'Record response');
  await fill(page, { Response: 'Agreed.', 'Corrective action': 'Gouged and welded again.' });
  await press(page, 'Save');
  await expect(button(page, 'Edit response')).toBeVisible();
  await press(page, 'Back');
  await expect(button(page, 'Notice NCN-001, Open, response recorded')).toBeVisible();
  await expect(button(page, 'Close notice')).toBeHidden();

  await press(page, 'Back');
  await tab(page, 'Drawings').click();
  await expect(button(page, 'What is left to do')).toContainText('1 open notice');
  await tab(page, 'Report').click();
  await page.getByRole('radio', { name: 'Daily', exact: true }).click();
  expect((await send(page)).text).toContain('NCN-001');

  await tab(page, 'Welds').click();
  await openWeld(page, 'W-001');
  await recordEntry(page, 'Accept', 'Sound after repair.');
  await expect(button(page, /^Notice NCN-001, Open/)).toBeVisible();
  await press(page, 'Close notice');
  await press(page, 'Add signature');
  await drawSignature(page);
  await press(page, 'Save');
  await button(page, 'Sign again').waitFor();
  await press(page, 'Save');
  await heading(page, 'Closing').waitFor();
  const last = await send(page);
  expect(last.name).toMatch(/_Notice-NCN-001-issue-2_/);
  expect(last.text).toMatch(/Gouged and welded again.*Accepted: W-001 Closed by Dana Ortiz/);
  expect(last.text).toMatch(/Notice NCN-001 edited.*Requirement Note 4 Note 5/);
});

test('a selection on the map starts a notice, whose form survives a restart', async ({ page }) => {
  await press(page, 'Open sample project');
  await press(page, /^Pipe rack bent PB-3/);
  await press(page, 'Select');
  await press(page, 'Select all');
  await press(page, 'Issue notice');
  await expect(text(page, 'Left out: 16 welds with no open item.')).toBeVisible();
  await expect(text(page, 'Already on a notice: W-017 (a draft).')).toBeVisible();
  await checkbox(page, 'W-017').click();
  await expect(field(page, 'Nonconformance')).toHaveValue(
    /^W-011: Undersize.*\nW-013: .*\nW-016: .*$/,
  );
  await fill(page, { 'Responsible party': 'Night shift' });
  await untilStored(page, 'Night shift');
  await page.goto('/');
  await expect(field(page, 'Responsible party')).toHaveValue('Night shift');
  await press(page, 'Save');
  await expect(heading(page, 'Draft notice')).toBeVisible();
  await expect(button(page, /^Weld W-/)).toHaveCount(3);
});
