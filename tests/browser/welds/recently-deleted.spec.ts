import { readPdf } from '../../support/pdf/read-pdf';
import { accept, card, openMapOf } from '../support/card';
import { answer, button, fill, press, radio, tab, text, toggle } from '../support/controls';
import { deleteNewestEntry, deleteOpenWeld, openDeleted } from '../support/deleted';
import { pin } from '../support/map';
import { takePhoto, thumbnails } from '../support/photos';
import { createProject } from '../support/projects';
import { generateReport } from '../support/report';
import { storedPaths } from '../support/stored-files';
import { expect, test } from '../support/test';
import {
  addWeld,
  expectWelds,
  openWeld,
  recordEntry,
  saveEntry,
  startEntry,
  timeline,
} from '../support/welds';

test.describe('from the list', () => {
  test.beforeEach(async ({ page }) => {
    await createProject(page);
    await addWeld(page);
    await openWeld(page, 'W-001');
  });

  test('Undo follows the deletion of an entry from its form, and of a weld', async ({ page }) => {
    await recordEntry(page, 'Reject', 'Undercut');
    await press(page, 'Entry options');
    await answer(page, 'Edit entry');
    await press(page, 'Delete entry');
    await answer(page, 'Delete');
    await expect(text(page, 'Not inspected yet.')).toBeVisible();
    await press(page, 'Undo');
    await expect(timeline(page)).toHaveText([/Undercut/]);
    await deleteOpenWeld(page);
    await expect(text(page, 'Weld W-001 deleted.')).toBeVisible();
    await press(page, 'Undo');
    await expect(button(page, 'Weld W-001, Rejected')).toBeVisible();
    await press(page, 'Project options');
    await button(page, 'Delete project').waitFor();
    await expect(button(page, 'Recently deleted')).toBeHidden();
  });

  test('a weld keeps its photos until Recently deleted is emptied, which Storage leads to', async ({
    page,
  }) => {
    await startEntry(page);
    await radio(page, 'Reject').click();
    await takePhoto(page);
    await saveEntry(page);
    await deleteOpenWeld(page);
    await text(page, 'No welds yet').waitFor();
    await page.goto('/settings/storage');
    await press(page, /^Recently deleted in Bay 3 Columns, \d+ KB/);
    await expect(thumbnails(page)).toHaveCount(1);
    await expect(text(page, /Emptying frees \d+ KB/)).toBeVisible();
    expect(await storedPaths(page, 'photos')).toHaveLength(2);
    await press(page, 'Empty');
    await answer(page, 'Empty');
    await expect(text(page, 'Nothing here')).toBeVisible();
    expect(await storedPaths(page, 'photos')).toEqual([]);
  });

  test('restoring first shows the new status and the new ID, and Cancel changes nothing', async ({
    page,
  }) => {
    await recordEntry(page, 'Reject');
    await deleteNewestEntry(page);
    await deleteOpenWeld(page);
    await addWeld(page, { 'Weld ID': 'W-001' });
    await openDeleted(page);
    await press(page, 'Restore Weld W-001 · VT Reject');
    await expect(page.getByRole('group', { name: 'Pending to Rejected' })).toBeVisible();
    await expect(text(page, /comes back as W-002/)).toBeVisible();
    await answer(page, 'Cancel');
    await expect(text(page, '2 items')).toBeVisible();
    await press(page, 'Restore Weld W-001 · VT Reject');
    await answer(page, 'Restore');
    await text(page, 'Nothing here').waitFor();
    await press(page, 'Back');
    await expectWelds(page, 'W-001, Pending', 'W-002, Rejected');
  });

  test('an amendment’s reason is printed, and so is a change to it', async ({ page }) => {
    await press(page, 'Back');
    await generateReport(page);
    await tab(page, 'Welds').click();
    await openWeld(page, 'W-001');
    await deleteOpenWeld(page);
    await tab(page, 'Report').click();
    for (const [action, reason, printed] of [
      ['Add reason', 'Pinned twice', /Reason Pinned twice/],
      [
        'Edit reason',
        'Joint removed by RFI 12',
        /Reason Joint removed by RFI 12.*in 002 Pinned twice/s,
      ],
    ] as const) {
      await press(page, 'Amendments');
      await press(page, action);
      await fill(page, { Reason: reason });
      await press(page, 'Save');
      await button(page, 'Edit reason').waitFor();
      await press(page, 'Back');
      const pdf = await generateReport(page);
      expect(readPdf(pdf).text).toMatch(printed);
      await press(page, 'New report');
    }
  });
});

test('on the map, Undo brings back an entry and then a pin', async ({ page }) => {
  await openMapOf(page, 2);
  await accept(page, 'W-001');
  await deleteNewestEntry(page);
  await expect(card(page).getByText('Entry deleted.')).toBeVisible();
  await press(page, 'Undo');
  await expect(pin(page, 'Weld W-001, Accepted')).toBeVisible();
  await deleteOpenWeld(page);
  await expect(pin(page, /^Weld W-001/)).toBeHidden();
  await press(page, 'Undo');
  await expect(pin(page, 'Weld W-001, Accepted')).toBeVisible();
});

test('a drawing’s welds can be kept when it is deleted', async ({ page }) => {
  await openMapOf(page, 2);
  await press(page, 'Back');
  await press(page, /^(?!Project).*options/i);
  await answer(page, 'Delete drawing');
  await expect(toggle(page, 'Keep its welds')).not.toBeChecked();
  await toggle(page, 'Keep its welds').click();
  await answer(page, 'Delete');
  await tab(page, 'Welds').click();
  await expectWelds(page, 'W-001, Pending', 'W-002, Pending');
});
