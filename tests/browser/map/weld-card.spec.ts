import type { Locator } from '@playwright/test';

import { accept, card, openMapOf, recordInForm, takeStageInHand } from '../support/card';
import { answer, button, checkbox, field, heading, press, radio, text } from '../support/controls';
import { boxOf, legend, pin } from '../support/map';
import { alterDatabase, leaveApp, readPool, withCopy } from '../support/stored-database';
import { expect, test } from '../support/test';
import { expectWelds, openWeld, saveEntry, timeline } from '../support/welds';

const bottomOf = async (locator: Locator) => boxOf(locator).then(({ y, height }) => y + height);

test('a good weld takes two taps with no change of route, and Undo takes it back', async ({
  page,
}) => {
  await openMapOf(page, 2);
  const address = page.url();
  await accept(page, 'W-001');
  await expect(timeline(page)).toHaveText([/^Accept · VT/]);
  await accept(page, 'W-002');
  await expectWelds(page, 'W-001, Accepted', 'W-002, Accepted');
  await press(page, 'Undo');
  await expectWelds(page, 'W-001, Accepted', 'W-002, Pending');
  await expect(timeline(page)).toHaveCount(0);
  await press(page, 'Back');
  await expect(card(page)).toBeHidden();
  expect(page.url()).toBe(address);
});

test('a card that opens again shows what was recorded meanwhile, and a closed one takes no Escape', async ({
  page,
}) => {
  await openMapOf(page, 1);
  await accept(page, 'W-001');
  await expect(timeline(page)).toHaveCount(1);
  await press(page, 'Close weld');
  await press(page, 'Select');
  await press(page, 'Select all');
  await press(page, 'Inspect selected');
  await radio(page, 'Accept').click();
  await field(page, 'Observation').fill('Seen again');
  await press(page, 'Save');

  await openWeld(page, 'W-001');
  await expect(timeline(page)).toHaveCount(2);
  await expect(text(page, /^VT Accept · Seen again/)).toBeVisible();
  await expect(card(page).getByRole('button', { name: 'Undo' })).toBeHidden();

  await page.keyboard.press('Escape');
  await expect(card(page)).toBeHidden();
  await page.keyboard.press('Escape');
  await expect(button(page, 'Import drawing')).toBeVisible();
});

test('the card leaves the tapped pin and its neighbours in view', async ({ page }) => {
  await openMapOf(page, 20);
  await press(page, 'Zoom in');
  await openWeld(page, 'W-018');
  for (const id of ['W-018', 'W-013', 'W-017', 'W-019']) {
    await expect(page.getByTestId(`dot ${id}`)).toBeInViewport();
    expect(await bottomOf(page.getByTestId(`dot ${id}`))).toBeLessThan((await boxOf(card(page))).y);
  }
});

test('an open item, a test and a closing each open the form, where a reject fits the screen', async ({
  page,
}) => {
  await openMapOf(page, 1);
  await openWeld(page, 'W-001');
  await takeStageInHand(page, 'RT');
  await press(page, 'Record Reject');
  await expect(radio(page, 'Reject')).toBeChecked();
  const fold = (await boxOf(text(page, /^Status will be/))).y;
  for (const control of [
    radio(page, 'RT'),
    radio(page, 'Reject'),
    checkbox(page, 'Undercut'),
    field(page, 'Observation'),
    button(page, 'Take photo'),
  ]) {
    await expect(control).toBeInViewport({ ratio: 1 });
    expect(await bottomOf(control)).toBeLessThan(fold);
  }
  await saveEntry(page);

  await takeStageInHand(page, 'UT');
  await press(page, 'Record Accept');
  await expect(text(page, 'Status will be Rejected: RT decides it.')).toBeVisible();
  await checkbox(page, /^Closes the RT Reject/).click();
  await expect(text(page, 'Status will be Pending: awaiting VT.')).toBeVisible();
  await saveEntry(page);
  await expect(timeline(page)).toHaveText([/Closes the RT Reject/, /Closed by the UT Accept/]);

  await takeStageInHand(page, 'VT');
  await recordInForm(page, 'Hold');
  await press(page, 'Record Accept');
  await expect(text(page, /^Closes the VT Hold of/)).toBeVisible();
  await saveEntry(page);
  await expectWelds(page, 'W-001, Accepted');
});

test('the stage in hand outlasts a restart, and a bulk entry closes an open item only when told to', async ({
  page,
}) => {
  await openMapOf(page, 3);
  await openWeld(page, 'W-002');
  await takeStageInHand(page, 'Fit-up');
  await recordInForm(page, 'Reject');
  await page.reload();
  for (const closes of [false, true]) {
    await press(page, 'Select');
    await press(page, 'Select all');
    await press(page, 'Inspect selected');
    await expect(radio(page, 'Fit-up')).toBeChecked();
    await radio(page, 'Accept').click();
    await expect(text(page, /Left out: 1 weld .*\sW-002: Fit-up Reject of/)).toBeVisible();
    if (closes) await checkbox(page, 'Close these open items too').click();
    await press(page, 'Save');
    await expectWelds(
      page,
      'W-001, Pending',
      `W-002, ${closes ? 'Pending' : 'Rejected'}`,
      'W-003, Pending',
    );
  }
});

test('twenty quick results on a slow disk each reach their own weld, and one that fails is named and put back', async ({
  page,
}) => {
  const ids = await openMapOf(page, 20);
  const map = page.url();
  await openWeld(page, 'W-020');
  await heading(page, 'History').waitFor();
  await alterDatabase(
    page,
    `CREATE TRIGGER refuse BEFORE INSERT ON entries
     WHEN (SELECT code FROM welds WHERE id = new.weldId) = 'W-007' AND (SELECT count(*) FROM entries) < 19
     BEGIN SELECT RAISE(ABORT, 'database or disk is full'); END`,
  );
  await page.goto(map);
  await openWeld(page, 'W-001');
  await heading(page, 'History').waitFor();

  // The database answers nothing until all twenty are tapped.
  const release = await page.evaluateHandle(() => {
    const [send, held] = [Worker.prototype.postMessage, [] as (() => void)[]];
    Worker.prototype.postMessage = function (message) {
      held.push(() => send.call(this, message));
    };
    return () => {
      Worker.prototype.postMessage = send;
      held.forEach((go) => go());
    };
  });
  for (const id of ids) {
    await openWeld(page, id);
    await press(page, 'Record Accept');
    await expect(text(page, 'Saving… · VT Accept')).toBeVisible();
  }
  await release.evaluate((go) => go());

  await expect(text(page, /^Not saved: VT Accept on W-007\. /)).toBeVisible();
  await answer(page, 'Close');
  await expect(legend(page)).toContainText('1 Pending19 Accepted');
  await pin(page, 'Weld W-007, Pending').click();
  await expect(text(page, 'Not saved · VT Accept')).toBeVisible();
  await accept(page, 'W-007');

  await leaveApp(page);
  const saved = withCopy(await readPool(page), (sqlite) =>
    sqlite
      .prepare(
        "SELECT code || ' ' || method || ' ' || dispositionName FROM entries JOIN welds ON welds.id = weldId ORDER BY code",
      )
      .pluck()
      .all(),
  );
  expect(saved).toEqual(ids.map((id) => `${id} VT Accept`));
});
