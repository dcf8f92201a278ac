import type { Page } from '@playwright/test';

import { faultsIn, test } from './day';
import { isUprightPhone, screen, usesSamples } from './settings';
import { JOINTS, revisionB, SHEETS, steelSet } from './steel-papers';
import { samplePath } from '../../support/files/samples';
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
import { chooseDrawingFile, mapHeader } from '../support/drawings';
import { pickFiles } from '../support/files';
import { drag } from '../support/fingers';
import { boxOf, expectDotAt, legend, pin } from '../support/map';
import { openOtherDevice } from '../support/other-device';
import { purchase } from '../support/paywall';
import { choosePhotos, takePhoto, thumbnails } from '../support/photos';
import { chooseRevisionFile } from '../support/revisions';
import { drawSignature } from '../support/signature';
import { expect } from '../support/test';
import { openWeld, saveEntry, timeline } from '../support/welds';

test.use(screen);

const id = (n: number) => `W-${String(n).padStart(3, '0')}`;
const drawingRow = (page: Page, { number }: { number: string }) =>
  button(page, new RegExp(`, ${number}[ ,].* welds`));
const [FIRST, THIRD] = [SHEETS[0]!, SHEETS[2]!];

/** A list holds only the rows near the screen. */
async function scrollTo(page: Page, row: ReturnType<typeof button>) {
  await expect(async () => {
    if (await row.isVisible()) return;
    await page.getByRole('main').last().hover();
    await page.mouse.wheel(0, 400);
    await row.waitFor({ timeout: 300 });
  }).toPass({ intervals: [0], timeout: 60_000 });
}

async function markWithArrow(page: Page) {
  await press(page, 'Mark up');
  const { x, y, width, height } = await boxOf(page.getByTestId('photo'));
  const spot = (share: number) => ({ x: x + share * width, y: y + share * height });
  await drag(page, spot(0.2), spot(0.5));
  await press(page, 'Done');
}

test('Steel: 300 welds on 12 sheets, from one PDF to the reports and a backup', async ({
  page,
  day,
  browser,
  baseURL,
}) => {
  await day.at('2027-01-06T07:00');
  await day.task('start the project', 5, () =>
    day.createProject('Riverside Depot', 'Harbor Transit Authority'),
  );

  await day.task('import 12 sheets, subscribing on the way', usesSamples ? 12 : 7, async () => {
    await chooseDrawingFile(page, await steelSet());
    await press(page, 'Several pages');
    await press(page, 'Select all');
    if (usesSamples) for (const n of [2, 14, 15, 16]) await checkbox(page, `Page ${n}`).click();
    await day.look();
    await press(page, 'Continue');
    await purchase(page);
    await day.until(heading(page, 'New drawings'));
    await expect(field(page, 'Drawing number, page 1')).toHaveValue(FIRST.number);
    if (usesSamples) await day.type({ 'Revision, page 1': 'A' });
    await day.look();
    await press(page, 'Save');
    await day.until(drawingRow(page, FIRST));
  });

  await day.at('2027-01-06T07:30');
  await day.task('pin 300 fillets', 300 + 12 * 3 + 7, async () => {
    for (const drawing of SHEETS) {
      await scrollTo(page, drawingRow(page, drawing));
      await drawingRow(page, drawing).click();
      await toggle(page, 'Quick pin').click();
      if (drawing === FIRST) {
        await press(page, 'Change next weld');
        for (const chip of ['T', 'Fillet', 'FCAW']) await checkbox(page, chip).click();
        await day.type({ 'Specification reference': 'Spec 05 12 00', 'Size / length': '5/16' });
        await day.look();
        await press(page, 'Save');
      }
      await expect(text(page, `Next ${id(25 * SHEETS.indexOf(drawing) + 1)}`)).toBeVisible();
      await day.tapJoints(JOINTS);
      if (drawing === FIRST) await day.look();
      await press(page, 'Back');
      await expect(drawingRow(page, drawing)).toContainText('25 welds', { timeout: 60_000 });
    }
  });

  await day.at('2027-01-06T09:00');
  await day.task('accept sixty in a row', 8, async () => {
    await tab(page, 'Welds').click();
    await press(page, 'Select');
    await checkbox(page, 'Weld W-001, Pending').click();
    await scrollTo(page, checkbox(page, 'Weld W-060, Pending'));
    await checkbox(page, 'Weld W-060, Pending').click();
    await button(page, 'Add 58 between').waitFor();
    await day.look();
    await press(page, 'Add 58 between');
    await press(page, 'Inspect selected');
    await radio(page, 'Accept').click();
    await day.look();
    await press(page, 'Save');
    await expect(checkbox(page, 'Accepted')).toContainText('60');
  });

  await day.at('2027-01-06T10:15');
  await day.task(
    'reject an undersize fillet, with two marked photos',
    usesSamples ? 20 : 23,
    async () => {
      await tab(page, 'Drawings').click();
      await drawingRow(page, THIRD).click();
      await openWeld(page, 'W-061');
      await press(page, 'Record Reject');
      await checkbox(page, 'Undersize').click();
      if (usesSamples)
        await choosePhotos(
          page,
          ['iphone6-gps.jpg', 'Landscape_6.jpg'].map((name) => samplePath(`photos/${name}`)),
        );
      else for (let n = 0; n < 2; n++) await takePhoto(page);
      await expect(thumbnails(page)).toHaveCount(2);
      await thumbnails(page).first().click();
      await markWithArrow(page);
      await press(page, 'Next photo');
      await markWithArrow(page);
      await day.look();
      await button(page, 'Back').last().click();
      await press(page, 'Leg');
      await press(page, '1/4');
      await field(page, 'Required').click();
      await press(page, '5/16');
      await day.look();
      await saveEntry(page);
      await expect(timeline(page)).toContainText('1/4 (required 5/16)');
    },
  );

  await day.at('2027-01-06T11:00');
  await day.task('take in revision B', isUprightPhone ? 7 : 6, async () => {
    await day.closeWeld();
    await chooseRevisionFile(page, await revisionB(THIRD.page));
    await expect(field(page, 'Revision')).toHaveValue('B');
    await day.look();
    await press(page, 'Continue');
    await day.until(text(page, '25 pins follow'));
    await day.look();
    await press(page, 'Save');
    await expect(mapHeader(page, THIRD.number, 'B')).toBeVisible();
    await expect(legend(page)).toContainText('14 Pending10 Accepted1 Rejected');
    await expectDotAt(page, 'W-061', JOINTS[10]!.x, JOINTS[10]!.y);
  });

  await day.at('2027-01-06T13:00');
  await day.task('reject by UT one of three welds on a point', 8, async () => {
    await press(page, 'Back');
    await drawingRow(page, FIRST).click();
    for (const n of [23, 24, 25]) await expect(pin(page, `Weld ${id(n)}, Accepted`)).toBeVisible();
    await openWeld(page, 'W-025');
    await press(page, 'Record Reject');
    await radio(page, 'UT').click();
    await day.type({ 'Report number': 'UT-0031', Observation: 'Indication 3/8 deep, 2 in long.' });
    await day.look();
    await saveEntry(page);
    await expect(page.getByRole('img', { name: 'VT Accepted, UT Rejected' })).toBeVisible();
  });

  await day.at('2027-01-06T15:30');
  const daily = await day.task('sign and send today’s report', 10, async () => {
    await day.closeWeld();
    await day.look();
    await press(page, 'Back');
    await day.look();
    await tab(page, 'Report').click();
    await radio(page, 'Daily').click();
    await radio(page, 'Sign this report').click();
    await drawSignature(page);
    await press(page, 'Save');
    await press(page, 'Keep for later reports');
    await expect(radio(page, 'Saved signature')).toBeChecked();
    return day.issueReport();
  });
  const open = await day.task('send the open rejects', 4, async () => {
    await press(page, 'New report');
    await radio(page, 'Open items').click();
    await expect(text(page, 'Signed by Dana Ortiz')).toBeVisible();
    return day.issueReport();
  });
  const backup = await day.task('back up', 1, () => day.send('Back up project'));

  expect(daily.name).toBe('Riverside-Depot_Daily-report-001_2027-01-06.pdf');
  const today = readPdf(daily.buffer);
  expect(faultsIn(today)).toEqual([]);
  expect(today.pages[0]!.text).toMatch(/61 welds: 59 Accepted, 2 Rejected/);
  expect(today.pages[0]!.text).toMatch(/Open items.*W-025.*UT.*Indication 3\/8 deep.*W-061/);
  expect(today.pages[0]!.text).toContain('On Rev A');
  const onFirstMap = today.pages.find((each) => each.text.includes(`Weld map ${FIRST.number}`))!;
  expect(onFirstMap.texts.map((each) => each.text)).toEqual(
    expect.arrayContaining(['023', '024', '025']),
  );
  const named = [...today.pages[0]!.text.matchAll(/W-(\d+)(?: to W-(\d+))?/g)].flatMap(
    ([, first, last = first]) =>
      Array.from({ length: +last! - +first! + 1 }, (_, n) => +first! + n),
  );
  expect(new Set(named).size).toBe(61);
  expect(today.text).not.toContain('W-062');
  expect(today.pages[0]!.text).toMatch(/Dana Ortiz.*Signature 6 Jan 2027/s);

  expect(open.name).toBe('Riverside-Depot_Open-items-002_2027-01-06.pdf');
  const rejects = readPdf(open.buffer);
  expect(faultsIn(rejects)).toEqual([]);
  expect([...new Set(rejects.text.match(/W-\d+/g))]).toEqual(['W-025', 'W-061']);
  expect(rejects.text).toMatch(/6 Jan 2027, 13:0.*Indication 3\/8 deep.*UT-0031/s);
  expect(rejects.text).toMatch(/Undersize Leg 1\/4 \(required 5\/16\).* Drawing revision A/);
  const ofFillet = rejects.pages.filter((each) => /Undersize Leg|W-061, continued/.test(each.text));
  expect(ofFillet.flatMap((each) => each.pictures).length).toBeGreaterThanOrEqual(2);

  await test.step('the phone is lost, and a new one has everything', async () => {
    const phone = await openOtherDevice(browser, { baseURL });
    await pickFiles(phone, 'Restore backup', { ...backup, mimeType: 'application/zip' });
    await day.until(heading(phone, 'Riverside Depot'));
    await expect(button(phone, 'What is left to do')).toContainText(
      '239 Pending59 Accepted2 Rejected',
    );
    await drawingRow(phone, THIRD).click();
    await expect(mapHeader(phone, THIRD.number, 'B')).toBeVisible();
    await openWeld(phone, 'W-061');
    await expect(thumbnails(phone).getByTestId('markup')).toHaveCount(2);
    await phone.close();
  });
});
