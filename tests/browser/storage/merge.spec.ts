import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';

import type { Page } from '@playwright/test';

import { readPdf } from '../../support/pdf/read-pdf';
import { accept, leaveCardAndMap, openMapOf, recordInForm } from '../support/card';
import {
  answer,
  browserBack,
  button,
  fill,
  heading,
  press,
  radio,
  tab,
  text,
} from '../support/controls';
import { download } from '../support/files';
import { inspectAs, inspectAsNew } from '../support/inspectors';
import { boxOf, quickPin } from '../support/map';
import {
  caution,
  chooseBackup,
  chooseToMerge,
  finishMerge,
  mergePreview,
  question,
  sendChanges,
} from '../support/merge';
import { openOtherDevice } from '../support/other-device';
import { subscribe } from '../support/paywall';
import { takePhoto, thumbnails } from '../support/photos';
import { createProject } from '../support/projects';
import { generateReport } from '../support/report';
import { storedPaths } from '../support/stored-files';
import { expect, test as onOneDevice } from '../support/test';
import { chooseLog, csvFile, finishImport } from '../support/weld-log';
import { addWeld, expectWelds, openWeld, saveEntry, startEntry } from '../support/welds';

const test = onOneDevice.extend<{ other: Page }>({
  other: async ({ browser, baseURL }, provide) => {
    const page = await openOtherDevice(browser, { baseURL });
    await provide(page);
    await page.close();
  },
});

const backUp = async (page: Page) => (await download(page, 'Back up project')).bytes;

async function setClient(page: Page, client: string) {
  await press(page, 'Project options');
  await answer(page, 'Edit project');
  await fill(page, { Client: client });
  await press(page, 'Save');
  await tab(page, 'Welds').waitFor();
}

test('two inspectors pin one sheet, settle a conflict, and issue one report', async ({
  page: dana,
  other: marco,
}) => {
  test.slow();
  await openMapOf(dana, 1);
  await press(dana, 'Back');
  const whole = await backUp(dana);
  await chooseBackup(marco, whole);
  await inspectAsNew(marco, 'Marco Reyes');

  // Each makes a W-002 and a W-003. Only the first is one joint.
  for (const [page, x] of [
    [dana, 0.2],
    [marco, 0.8],
  ] as const) {
    await setClient(page, page === dana ? 'Acme' : 'Acme Steel');
    await press(page, /1 weld/);
    await quickPin(page, [0.5, 0.4], [x, 0.7]);
  }
  await openWeld(dana, 'W-003');
  await recordInForm(dana, 'Reject');
  await accept(marco, 'W-003');
  for (const page of [dana, marco]) await leaveCardAndMap(page);
  await backUp(dana);
  await expect(text(dana, /^Backed up /)).toBeVisible();

  const changes = await sendChanges(marco);
  expect(changes.length).toBeLessThan(whole.length);
  await chooseToMerge(dana, changes);
  await expect(text(dana, 'Marco Reyes (1)')).toBeVisible();
  await press(dana, '3 questions');
  await expect(question(dana, 'Weld W-002')).toContainText('pinned at the same spot');
  await press(dana, 'Answer 2 questions at once');
  await answer(dana, 'Join those pinned at the same spot');
  await question(dana, 'Weld W-002').getByRole('radio').last().scrollIntoViewIfNeeded();
  await expect(question(dana, 'Weld W-003')).toContainText(
    /VT Reject .*Dana Ortiz.*VT Accept .*Marco Reyes/s,
  );
  await question(dana, 'Weld W-003').getByLabel('Two welds: B becomes W-004').click();
  await radio(dana, 'This device: Acme').click();
  await expect(caution(dana)).toHaveText('1 weld becomes Accepted · 1 weld ID changes');

  await browserBack(dana);
  await answer(dana, 'Keep editing');
  await finishMerge(dana);
  await expect(text(dana, 'Send changes back')).toBeVisible();
  await expect(text(dana, /^Changed since the backup/)).toBeVisible();

  // A full backup merges too, and brings her answers with it.
  await press(marco, 'Back');
  await chooseBackup(marco, await backUp(dana));
  await answer(marco, 'Merge');
  await expect(text(marco, 'W-003 becomes W-004')).toBeVisible();
  await expect(button(marco, /question/)).toBeHidden();
  await finishMerge(marco);
  for (const page of [dana, marco]) {
    await tab(page, 'Welds').click();
    await expectWelds(
      page,
      'W-001, Pending',
      'W-002, Pending',
      'W-003, Rejected',
      'W-004, Accepted',
    );
    await expect(page.getByRole('banner')).toHaveText('Bay 3 ColumnsAcme');
  }

  await chooseToMerge(dana, changes);
  await expect(heading(dana, 'Nothing new')).toBeVisible();
  await press(dana, 'Back');
  const report = readPdf(await generateReport(dana)).text.replace(/\s+/g, ' ');
  expect(report).toMatch(/W-003.*Dana Ortiz.*W-004.*Marco Reyes/);
});

test('600 questions take one answer, and no single answer moves under the finger', async ({
  page,
  other,
}) => {
  test.slow();
  for (const device of [page, other]) await subscribe(device);
  await createProject(page);
  await chooseBackup(other, await backUp(page));
  await inspectAs(other, 'Dana Ortiz');
  const log = csvFile([
    'Weld No,Welder',
    ...Array.from({ length: 600 }, (_, at) => `P-${at + 1},07`),
  ]);
  for (const device of [page, other]) await chooseLog(device, log).then(() => finishImport(device));
  await chooseToMerge(page, await sendChanges(other));
  await press(page, '600 questions');

  const option = question(page, 'Weld P-1').getByLabel('Two welds: B becomes P-601');
  await option.click({ trial: true });
  const { y } = await boxOf(option);
  await option.click();
  await expect(caution(page)).toHaveText('1 weld ID changes');
  await expect.poll(async () => Math.abs((await boxOf(option)).y - y)).toBeLessThan(2);

  await press(page, 'Answer 600 questions at once');
  await answer(page, 'Renumber the other device’s');
  await expect(caution(page)).toHaveText('600 weld IDs change');
  await press(page, 'Back');
  await answer(page, 'Discard');
  await expect(mergePreview(page)).toBeHidden();
  await press(page, 'Back');
  await expect(button(page, /^Bay 3 Columns.*600 welds/)).toBeVisible();
});

test('a backup without photos says so at each step, and a full one cures it', async ({
  page,
  other,
}) => {
  await createProject(page);
  await addWeld(page);
  await openWeld(page, 'W-001');
  await startEntry(page);
  await takePhoto(page);
  await saveEntry(page);
  await press(page, 'Back');
  await tab(page, 'Drawings').click();
  await press(page, 'Project options');
  const small = await download(page, 'Back up without photos', answer);
  await expect(heading(page, 'This is no full backup')).toBeVisible();
  await answer(page, 'Close');
  await expect(text(page, 'Not backed up yet.')).toBeVisible();

  await chooseBackup(other, small.bytes);
  await expect(text(other, 'Every record is restored, but not 2 files (photos).')).toBeVisible();
  await answer(other, 'Close');
  await inspectAs(other, 'Dana Ortiz');
  await expect(text(other, 'Not backed up yet.')).toBeVisible();
  await tab(other, 'Report').click();
  await press(other, 'Generate');
  await expect(heading(other, 'Some pictures are not on this device')).toBeVisible();
  await answer(other, 'Generate without them');
  expect(readPdf((await download(other, 'Share')).bytes).text).toContain('Photo missing');
  await tab(other, 'Welds').click();
  await openWeld(other, 'W-001');
  await thumbnails(other).click();
  await expect(text(other, /^This photo is not on this device.*Merge a file/)).toBeVisible();
  await answer(other, 'Back');
  await press(other, 'Back');

  await chooseToMerge(other, await backUp(page));
  await expect(text(other, '2 files (photos)')).toBeVisible();
  await finishMerge(other);
  expect(await storedPaths(other, 'photos')).toEqual(await storedPaths(page, 'photos'));
});

test('a backup of 0.1.0 is refused by another job, and merges into its own', async ({ page }) => {
  const old = gunzipSync(readFileSync('tests/formats/database-2-backup-1/backup.zip.gz'));
  await createProject(page);
  await chooseToMerge(page, old);
  await expect(text(page, /^“job.zip” is of another job. It holds “Pipe Rack 3”/)).toBeVisible();
  await answer(page, 'Close');
  await press(page, 'Back');
  await chooseBackup(page, old);
  await answer(page, 'Require VT');
  await inspectAs(page, 'Dana Ortiz');
  await setClient(page, 'Acme');

  await press(page, 'Back');
  await chooseBackup(page, old);
  await answer(page, 'Merge');
  await expect(heading(page, 'Nothing new')).toBeVisible();
  await finishMerge(page);
  await expect(page.getByRole('banner')).toContainText('Acme');
});
