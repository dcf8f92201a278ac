// The piping job's later days: radiographs by the log's percentage, and one line's package.
import type { Page } from '@playwright/test';

import { faultsIn, type Day } from './day';
import { readPdf } from '../../support/pdf/read-pdf';
import { chooseAttachment, labReportFile } from '../support/attachments';
import { answer, button, checkbox, press, radio, text } from '../support/controls';
import { resultChoice, resultRow } from '../support/requests';
import { drawAllAtRandom, openSampling, setUpSampling, tallyCell } from '../support/sampling';
import { expect } from '../support/test';

const [LINE, ISOMETRIC] = ['6-CWR-1201', 'P-1201-02'];
const OF_11 = `Welder 11, RT, Line ${LINE}`;
const REJECTED = `2 · ${ISOMETRIC}`;

export async function workToTurnover(page: Page, day: Day) {
  async function pick(...weldIds: string[]) {
    await checkbox(page, /^Weld /)
      .first()
      .hover();
    for (const id of weldIds) {
      const row = checkbox(page, new RegExp(`^Weld ${id},`)).filter({ hasText: ISOMETRIC });
      // The list draws only the rows near the screen.
      await expect(async () => {
        if ((await row.count()) === 0) await page.mouse.wheel(0, 250);
        await row.waitFor({ timeout: 500 });
      }).toPass({ timeout: 20_000, intervals: [0] });
      await row.click();
    }
    await day.look();
    await press(page, /^Pick \d+ /);
    await button(page, /^Pick \d+ /).waitFor({ state: 'hidden' });
  }

  async function sendRequest() {
    await press(page, 'New NDE request');
    await button(page, 'Save').waitFor();
    await day.look();
    await press(page, 'Save');
    const { buffer } = await day.issueReport();
    await press(page, 'Done');
    return readPdf(buffer);
  }

  async function startResults(number: string, pages: number) {
    await press(page, 'Enter results');
    await day.type({ 'Report number': number, Technician: 'Mei Reyes' });
    await chooseAttachment(page, await labReportFile(number, { pages }));
    await button(page, `Remove ${number}`).waitFor();
  }

  async function acceptTheRest() {
    await press(page, 'Same result for the rest');
    await answer(page, 'Accept');
    await day.look();
    await press(page, 'Save');
    await button(page, 'Edit request').waitFor();
  }

  await day.at('2027-01-07T07:00');
  await day.task('set up sampling by the log’s percentage, in lots by line', 11, async () => {
    await press(page, 'New report');
    await openSampling(page);
    await setUpSampling(page, { percentFrom: 'X-ray %', lotsBy: 'Line' });
    await press(page, 'Back');
  });

  await day.task('find who needs a shot', 2, async () => {
    await openSampling(page);
    await expect(text(page, /^RT still to pick: Welders .*11, 14/)).toBeVisible();
    await expect(tallyCell(page, OF_11, 'Still to pick')).toHaveAccessibleName(/, 1$/);
  });

  await day.task('choose one weld, and draw the rest at random', 6, async () => {
    await tallyCell(page, OF_11, 'Still to pick').click();
    await pick('2');
    await drawAllAtRandom(page);
    await expect(text(page, 'Nothing is left to pick')).toBeVisible();
  });

  const first = await day.task('send the request to the NDE crew', 5, sendRequest);
  expect(first.text).toMatch(/No\. NDE-001.*Weld map/s);

  await day.at('2027-01-08T07:00');
  await day.task('enter its results, with one reject and the lab’s report', 9, async () => {
    await startResults('RT-0431', 2);
    await resultChoice(page, REJECTED, 'Reject').click();
    await acceptTheRest();
  });

  await day.task('open the reject', 1, async () => {
    await press(page, `Weld ${REJECTED}, Reject`);
    await button(page, 'Pick tracers').waitFor();
  });
  await day.task('pick two tracers', 4, async () => {
    await press(page, 'Pick tracers');
    await pick('7', '12');
  });

  const second = await day.task('request the tracers and the repair’s re-shot', 7, async () => {
    await press(page, 'Back');
    await press(page, 'Back');
    return sendRequest();
  });
  expect(second.text).toMatch(/No\. NDE-002.*Re-shot.*Tracer.*Tracer/s);

  await day.at('2027-01-11T07:00');
  await day.task('accept all three', 11, async () => {
    await startResults('RT-0440', 1);
    await resultChoice(page, REJECTED, 'Accept').click();
    await resultRow(page, REJECTED).getByRole('switch', { name: 'After a repair' }).click();
    await checkbox(page, '11').click();
    await acceptTheRest();
  });

  const sent = await day.task('send the line’s turnover package', 6, async () => {
    await press(page, 'Back');
    await expect(tallyCell(page, OF_11, 'Tracers')).toHaveAccessibleName(/, 2$/);
    // With the weld that was cut out on the first day.
    await expect(tallyCell(page, OF_11, 'First-time rejects')).toContainText(/2 of \d/);
    await press(page, 'Back');
    await press(page, 'Turnover package');
    await radio(page, LINE).click();
    await expect(text(page, /^62 welds · 2 attachments/)).toBeVisible();
    await expect(text(page, 'No file is attached for RT-0398, RT-0412, RT-0419.')).toBeVisible();
    return day.issueReport();
  });

  expect(sent.name).toBe(`Unit-12-cooling-water_Turnover-package-TP-001_${LINE}_2027-01-11.pdf`);
  const pdf = readPdf(sent.buffer);
  expect(faultsIn(pdf)).toEqual([]);
  expect(pdf.bookmarks.map(({ title }) => title).join()).toMatch(
    /^Cover,(Drawing register,.*)?Weld log,Weld maps,.*Welders,.*Signatures,Attachments$/,
  );
  expect(pdf.bookmarks.at(-1)!.children).toEqual(['A1 · RT-0431', 'A2 · RT-0440']);
  expect(pdf.text.match(/Radiographic report RT-\d+/g)).toHaveLength(3);
  expect(pdf.text.replace(/\s+/g, ' ')).toMatch(
    /Accept RT-0440 ?\[A2\] 11 Jan 2027 Mei Reyes‡ After repair 1 by 11 Earlier: Reject RT-0431 ?\[A1\] 8 Jan 2027.*Tracer of 2/,
  );
}
