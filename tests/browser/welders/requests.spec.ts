import { layoutFaults, readPdf } from '../../support/pdf/read-pdf';
import { answer, button, checkbox, field, fill, heading, press, text } from '../support/controls';
import { drawingPdf, importDrawing } from '../support/drawings';
import { pickFiles } from '../support/files';
import { createProject } from '../support/projects';
import { generateReport } from '../support/report';
import {
  createRequest,
  enterResults,
  fillResults,
  issueRequest,
  openRequests,
  resultChoice,
  resultRow,
} from '../support/requests';
import { alterDatabase } from '../support/stored-database';
import { untilStored } from '../support/stored-files';
import { expect, test } from '../support/test';
import { chooseLog, csvFile, finishImport } from '../support/weld-log';
import { timeline } from '../support/welds';

const LOG = [
  'Drawing,Line No,Spool No,Weld No,Root Welder,Cap Welder,Process,Size,Thickness,Material',
  ...[1, 2, 3, 4].map(
    (n) => `ISO-1,6-P-1203-A1A,SP-0${n},${n},07,12,GTAW/SMAW,6 in,Sch 40,A106 Gr B`,
  ),
];
const [W1, W2, W3, W4] = [1, 2, 3, 4].map((n) => `${n} · ISO-1`);

test.beforeEach(async ({ page }) => {
  await createProject(page);
  await chooseLog(page, csvFile(LOG));
  await finishImport(page);
  await press(page, 'Project options');
  await answer(page, 'Required stages');
  await checkbox(page, 'RT').click();
  await press(page, 'Save');
});

test('a request goes out under its own number, with each weld’s facts and its map', async ({
  page,
}) => {
  await page.getByRole('tab', { name: 'Drawings' }).click();
  await importDrawing(page, await drawingPdf(), { title: 'Feed line', number: 'ISO-1' });
  await alterDatabase(page, 'UPDATE welds SET pinX = 0.2 * code, pinY = 0.5');
  await page.goto('/');
  await press(page, /Bay 3/);
  await openRequests(page);
  await createRequest(page, {
    'NDE company': 'Gulf Coast Testing',
    Instructions: 'Shoot after 18:00.',
  });
  const bytes = await issueRequest(page);
  const pdf = readPdf(bytes);
  for (const words of [
    'NDE request: RT',
    'No. NDE-001',
    'Gulf Coast Testing',
    'Shoot after 18:00.',
    '6-P-1203-A1A',
    'SP-04',
    'GTAW/SMAW',
    'Sch 40',
    'Dana Ortiz',
  ])
    expect(pdf.pages[0].text).toContain(words);
  expect([pdf.pages.length, layoutFaults(pdf)]).toEqual([2, []]);
  expect(pdf.pages[1].text).toContain('Weld map');
  await expect(heading(page, 'NDE-001 · RT')).toBeVisible();

  await press(page, 'Back');
  await press(page, 'New request');
  await expect(checkbox(page, W1)).not.toBeChecked();
  await expect(checkbox(page, W1)).toContainText('already on NDE-001');
  await press(page, 'Back');
  await press(page, 'NDE-001 · RT');
  await press(page, 'Edit request');
  await press(page, 'Delete request');
  await answer(page, 'Delete');
  await expect(heading(page, 'No requests yet')).toBeVisible();
});

test('results survive a kill, save once, and stand in the technician’s name', async ({ page }) => {
  await openRequests(page);
  await createRequest(page);
  await fillResults(page, 'RT-014', {});
  await expect(page.getByRole('radio', { checked: true })).toHaveCount(0);
  await press(page, 'Attach file');
  await pickFiles(page, 'PDF file', await drawingPdf({ name: 'Lab report.pdf' }));
  await button(page, 'Remove Lab report').waitFor();
  await resultChoice(page, W1, 'Accept').click();
  await resultChoice(page, W2, 'Reject').click();
  await fill(page, { Observation: 'Slag from 0 to 40 mm' });
  await untilStored(page, 'Slag from 0 to 40 mm');
  await page.goto('/');

  await expect(field(page, 'Observation')).toHaveValue('Slag from 0 to 40 mm');
  await expect(text(page, '1 Accept · 1 Reject · 2 still awaited')).toBeVisible();
  await button(page, 'Save').evaluate((save: HTMLElement) => [save.click(), save.click()]);
  await expect(text(page, '2 of 4 awaited')).toBeVisible();
  await press(page, `Weld ${W2}, Reject`);
  await expect(timeline(page)).toHaveText([
    /Slag from 0 to 40 mm.*Mei Reyes, recorded by Dana Ortiz/,
  ]);
  await expect(button(page, 'Lab report')).toBeVisible();

  for (let back = 0; back < 3; back++) await press(page, 'Back');
  const report = readPdf(await generateReport(page)).text.replace(/\s+/g, ' ');
  expect(report).toContain('examined by Mei Reyes and recorded by the inspector');
  expect(report.match(/Mei Reyes, recorded by Dana Ortiz/g)).toHaveLength(4);
});

test('a re-shot names the reject that it closes, and one result for the rest leaves it out', async ({
  page,
}) => {
  await openRequests(page);
  await createRequest(page);
  await enterResults(page, 'RT-014', { [W2]: 'Reject' });
  await press(page, 'Back');
  await press(page, 'New request');
  await expect(page.getByRole('checkbox', { checked: true })).toHaveText([
    /Re-shot after the RT Reject/,
  ]);
  await checkbox(page, 'All welds').click();
  await press(page, 'Save');

  await press(page, 'Enter results');
  await fill(page, { 'Report number': 'RT-015' });
  await press(page, 'Mei Reyes');
  await resultChoice(page, W3, 'Reject').click();
  await press(page, 'Same result for the rest');
  await answer(page, 'Accept');
  await expect(text(page, '2 Accept · 1 Reject · 1 still awaited')).toBeVisible();
  await resultChoice(page, W4, 'Accept').click();
  await resultChoice(page, W2, 'Accept').click();
  await expect(resultRow(page, W2)).toContainText('Closes the RT Reject of');
  await resultRow(page, W2).getByRole('switch', { name: 'After a repair' }).click();
  await checkbox(page, '12').click();
  await press(page, 'Save');
  await expect(button(page, `Weld ${W4}, Awaited`)).toBeVisible();
  await press(page, `Weld ${W2}, Accept`);
  await expect(timeline(page).filter({ hasText: 'RT-015' })).toContainText('Repair 1 · welder 12');
});
