import { read, utils } from '@e965/xlsx';

import { faultsIn, test } from './day';
import { contractorsLog, isometrics, LOGGED_WELDS } from './piping-papers';
import { expectEveryPinOnItsDot, placeEveryWeld } from './piping-pins';
import { workToTurnover } from './piping-turnover';
import { screen } from './settings';
import { readPdf } from '../../support/pdf/read-pdf';
import {
  button,
  checkbox,
  field,
  heading,
  press,
  radio,
  tab,
  text,
  toggle,
} from '../support/controls';
import { chooseDrawingFile } from '../support/drawings';
import { legend, pin } from '../support/map';
import { purchase } from '../support/paywall';
import { expect } from '../support/test';
import { chooseLog } from '../support/weld-log';
import { openWeld, saveEntry, timeline } from '../support/welds';

test.use(screen);

const ISOMETRIC = 'P-1201-03';

function rowsOf(workbook: Buffer, sheet: string) {
  return utils.sheet_to_json<Record<string, string>>(read(workbook).Sheets[sheet]!, { raw: false });
}

test('Piping: 600 welds on 40 isometrics, from the contractor’s log to Excel and the turnover package', async ({
  page,
  day,
}) => {
  await day.at('2027-01-06T07:00');
  await day.task('start the project', 5, () =>
    day.createProject('Unit 12 cooling water', 'Gulf Coast Refining'),
  );

  await day.task('import the log, subscribing on the way', 7, async () => {
    await chooseLog(page, contractorsLog());
    await radio(page, 'Different welds').click();
    await radio(page, 'Accept').click();
    await checkbox(page, 'X-ray %').click();
    await day.look();
    await press(page, 'Import');
    await purchase(page);
    await day.until(text(page, '600 welds added'));
    await expect(checkbox(page, 'Accepted')).toContainText('480');
  });

  await day.task('import 40 isometrics', 7, async () => {
    await tab(page, 'Drawings').click();
    await chooseDrawingFile(page, await isometrics());
    await press(page, 'Several pages');
    await press(page, 'Select all');
    await press(page, 'Continue');
    await day.until(heading(page, 'New drawings'));
    await expect(field(page, 'Drawing number, page 1')).toHaveValue('P-1201-01');
    await expect(text(page, 'Gets 15 welds from the weld log.').first()).toBeVisible();
    await day.look();
    await press(page, 'Save');
    await day.until(button(page, /P-1201-01 .*15 welds · 15 to place/));
  });

  await day.task('place all 600 welds', { under: 100 }, () => placeEveryWeld(page, day));

  await day.task('look at an isometric', 1, async () => {
    await press(page, /P-1201-03 .*15 welds$/);
    await expect(legend(page)).toContainText('3 Pending12 Accepted');
  });

  await day.at('2027-01-06T09:00');
  await day.task('type in Monday’s radiograph', 10, async () => {
    await press(page, 'Back');
    await tab(page, 'Welds').click();
    await day.type({ Search: '1201-03 12' });
    await expect(button(page, /^Weld \d+,/).first()).toContainText(
      new RegExp(`^12(Accepted)?${ISOMETRIC}`),
    );
    await day.look();
    await openWeld(page, '12');
    await day.look();
    await press(page, 'Record Reject');
    await radio(page, 'RT').click();
    await expect(heading(page, 'New inspection')).toBeVisible();
    await day.type({ 'Report number': 'RT-0412' });
    await day.type({ Date: '2027-01-04' });
    await checkbox(page, 'Porosity').click();
    await day.look();
    await saveEntry(page);
    await expect(text(page, 'RT Reject · Porosity · 4 Jan 2027')).toBeVisible();
    await expect(timeline(page)).toHaveText([/^Reject · RT.*4 Jan 2027/, /^Accept · VT.*Imported/]);
  });

  await day.at('2027-01-06T13:00');
  await day.task('reject the repair by welder 07', 6, async () => {
    await press(page, 'Record Reject');
    await expect(heading(page, 'New reinspection')).toBeVisible();
    await day.type({ 'Report number': 'RT-0419' });
    await toggle(page, 'After a repair').click();
    await checkbox(page, '07').click();
    await checkbox(page, 'Incomplete fusion').click();
    await day.look();
    await saveEntry(page);
    await expect(timeline(page).first()).toContainText('Repair 1 · welder 07');
  });

  await day.at('2027-01-06T14:00');
  await day.task('cut it out for two new welds', 4, async () => {
    await press(page, 'Cut out and replace');
    await press(page, 'Add a new weld');
    await day.look();
    await press(page, 'Save');
    await expect(page.getByRole('link', { name: 'Weld 17' })).toBeVisible();
    await day.look();
    await press(page, 'Show on map');
    for (const name of ['12, Cut out', '16, Pending', '17, Pending'])
      await expect(pin(page, `Weld ${name}`)).toBeVisible();
  });

  await day.at('2027-01-06T15:30');
  const log = await day.task('send the log back', 5, async () => {
    await press(page, 'Back');
    await day.closeWeld();
    await press(page, 'Clear');
    await press(page, 'Project options');
    return day.send('Export weld log');
  });
  const touched = await day.task('send what welder 07 touched, in Excel', 4, async () => {
    await tab(page, 'Drawings').click();
    await press(page, 'What is left to do');
    await button(page, 'Welder 07, 241').waitFor();
    await day.look();
    await press(page, 'Welder 07, 241');
    return day.send('Export weld log');
  });
  const report = await day.task('send the same as a report', 8, async () => {
    await press(page, 'Back');
    await press(page, 'Back');
    await tab(page, 'Report').click();
    await toggle(page, 'Compact layout').click();
    await press(page, 'Filters');
    await radio(page, '07').click();
    return day.issueReport();
  });

  const welds = rowsOf(log.buffer, 'Welds');
  expect(welds).toHaveLength(602);
  const weld = (isometric: string, id: string) =>
    welds.find((row) => row.Drawing === isometric && row['Weld ID'] === id);
  for (const { isometric, id, root, cap, heats } of LOGGED_WELDS) {
    expect(weld(isometric, id)).toMatchObject({
      'Welder 1': root,
      'Welder 2': cap,
      'Heat numbers': heats.join(', '),
      WPS: 'WPS-P1-04',
    });
  }
  expect(weld(ISOMETRIC, '12')).toMatchObject({
    'VT result': 'Accept',
    'RT result': 'Reject',
    'RT report': 'RT-0419',
    'Cut out on': '6 Jan 2027',
  });
  for (const id of ['16', '17'])
    expect(weld(ISOMETRIC, id)).toMatchObject({ Status: 'Pending', Replaces: '12' });
  const ownEntries = rowsOf(log.buffer, 'History').filter((row) => row.Inspector === 'Dana Ortiz');
  expect(ownEntries).toMatchObject([
    { Date: expect.stringMatching(/^4 Jan 2027/), 'Report number': 'RT-0412' },
    { Date: expect.stringMatching(/^6 Jan 2027/), Repair: 'Repair 1 · welder 07' },
  ]);

  const by07 = LOGGED_WELDS.filter(
    ({ isometric, id, root, cap }) =>
      root === '07' || cap === '07' || (isometric === ISOMETRIC && id === '12'),
  );
  expect(touched.name).toContain('Weld-log-welder-07');
  expect(rowsOf(touched.buffer, 'Welds').map((row) => `${row.Drawing} ${row['Weld ID']}`)).toEqual(
    by07.map(({ isometric, id }) => `${isometric} ${id}`),
  );

  expect(report.name).toBe('Unit-12-cooling-water_Weld-report-001_Welder-07_2027-01-06.pdf');
  const pdf = readPdf(report.buffer);
  expect(faultsIn(pdf)).toEqual([]);
  expect(pdf.pages[0]!.text).toMatch(/welded or repaired by 07.*241 Welds/s);
  expect(pdf.pages[0]!.text).toContain('221 entries of 223, each marked as imported');
  expect(pdf.text).toContain('07 (repair)');
  expect(pdf.text).toMatch(/Replaced by 16.*RT-0412.*Repair 1 · welder 07.*RT-0419/s);
  expect(pdf.pages.at(-1)!.text).toMatch(/Reject.*Signatures/s);

  await workToTurnover(page, day);
  await expectEveryPinOnItsDot(page);
});
