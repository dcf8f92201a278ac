import type { Page } from '@playwright/test';

import { faultsIn, test, type Day } from './day';
import { isSideways, screen } from './settings';
import { JOINTS, revisionB } from './steel-papers';
import { readPdf } from '../../support/pdf/read-pdf';
import { accept, leaveCardAndMap } from '../support/card';
import { button, field, heading, press, tab, toggle } from '../support/controls';
import { chooseDrawingFile } from '../support/drawings';
import { inspectAsNew, whoIsInspecting } from '../support/inspectors';
import { pin } from '../support/map';
import {
  chooseBackup,
  chooseToMerge,
  finishMerge,
  mergePreview,
  sendChanges,
} from '../support/merge';
import { drawSignature } from '../support/signature';
import { expect } from '../support/test';
import { openWeld, saveEntry } from '../support/welds';

test.use(screen);

const openSheet = (page: Page) => press(page, /, 4 welds/);

function wordsOf({ buffer }: { buffer: Buffer }) {
  const pdf = readPdf(buffer);
  expect(faultsIn(pdf)).toEqual([]);
  return pdf.text.replace(/\s+/g, ' ');
}

async function passChanges(from: Day, to: Day) {
  const changes = await from.task('send changes', 2, () => sendChanges(from.page));
  await to.task('merge them', 3, async () => {
    await chooseToMerge(to.page, changes);
    await mergePreview(to.page).waitFor();
    await to.look();
    await finishMerge(to.page);
  });
}

test('Week: two inspectors take a reject through its notice to the final letter', async ({
  day: dana,
  secondDevice: marco,
}) => {
  const at = (time: string) => Promise.all([dana.at(time), marco.at(time)]);
  await at('2027-01-11T07:00');
  await dana.createProject('Riverside Depot', 'Harbor Transit Authority');
  await chooseDrawingFile(dana.page, await revisionB(1));
  await expect(field(dana.page, 'Revision')).toHaveValue('B');
  await press(dana.page, 'Save');
  await toggle(dana.page, 'Quick pin').click();
  await dana.tapJoints(JOINTS.slice(0, 4));
  await pin(dana.page, /^Weld W-004/).waitFor();
  await press(dana.page, 'Back');
  const job = await dana.send('Back up project');
  await marco.task('take the job on, as a new inspector', isSideways ? 4 : 3, async () => {
    await chooseBackup(marco.page, job.buffer);
    if (isSideways) await press(marco.page, 'Who is inspecting here?');
    await whoIsInspecting(marco.page).waitFor();
    await marco.look();
    await inspectAsNew(marco.page, 'Marco Reyes');
  });

  await at('2027-01-12T10:00');
  await openSheet(marco.page);
  await accept(marco.page, 'W-001');
  await openWeld(marco.page, 'W-002');
  await press(marco.page, 'Record Reject');
  await marco.type({ Observation: 'Crack at the toe.' });
  await saveEntry(marco.page);
  const notice = await marco.task('send a notice for a reject', 5, async () => {
    await press(marco.page, 'Issue notice');
    await marco.type({ To: 'Acme Steel' });
    await marco.look();
    await press(marco.page, 'Save');
    await button(marco.page, 'Generate').waitFor();
    return marco.issueReport();
  });
  const number = /[\w-]*NCN[\w-]*001/.exec(wordsOf(notice))![0];
  expect(number).toContain('MR');
  await press(marco.page, 'Done');
  await press(marco.page, 'Back');
  await leaveCardAndMap(marco.page);
  await passChanges(marco, dana);
  await expect(button(dana.page, 'What is left to do')).toContainText('1 open notice');

  await at('2027-01-14T09:00');
  await openSheet(marco.page);
  await accept(marco.page, 'W-003');
  await leaveCardAndMap(marco.page);
  await dana.task('accept the repair and close its notice', 9, async () => {
    await openSheet(dana.page);
    await openWeld(dana.page, 'W-002');
    await press(dana.page, 'Record Accept');
    await dana.look();
    await saveEntry(dana.page);
    await press(dana.page, 'Close notice');
    await press(dana.page, 'Add signature');
    await drawSignature(dana.page);
    await press(dana.page, 'Save');
    await button(dana.page, 'Sign again').waitFor();
    await dana.look();
    await press(dana.page, 'Save');
    await heading(dana.page, 'Closing').waitFor();
  });
  await press(dana.page, 'Back');
  await leaveCardAndMap(dana.page);

  await at('2027-01-15T14:00');
  await passChanges(marco, dana);
  const letter = await dana.task('send the final letter', 6, async () => {
    await tab(dana.page, 'Report').click();
    await press(dana.page, 'Final letter');
    await dana.type({ To: 'Building Official', Statement: 'We inspected the welds of level 1.' });
    return dana.issueReport();
  });
  expect(wordsOf(letter)).toMatch(/We inspected the welds.*3 Accepted.*Awaited VT on 1 weld/);
  expect(wordsOf(letter)).toMatch(new RegExp(`${number}.*Closed 14 Jan 2027`));

  await press(dana.page, 'Done');
  await press(dana.page, 'Back');
  await passChanges(dana, marco);
  for (const { page } of [dana, marco]) {
    await page.goto('/');
    await expect(button(page, /Riverside Depot/)).toContainText('1 Pending3 Accepted');
  }
});
