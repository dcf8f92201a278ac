import type { Page } from '@playwright/test';

import { readPdf } from '../../support/pdf/read-pdf';
import {
  answer,
  button,
  checkbox,
  field,
  fill,
  heading,
  press,
  radio,
  tab,
  text,
} from '../support/controls';
import { download, pickFiles } from '../support/files';
import { inspectAs, inspectAsNew, whoIsInspecting } from '../support/inspectors';
import { openOtherDevice } from '../support/other-device';
import { createProject } from '../support/projects';
import { generateReport } from '../support/report';
import { drawSignature } from '../support/signature';
import { test as base, expect } from '../support/test';
import { addWeld, openWeld, startEntry, timeline } from '../support/welds';

/** A second browser, which has just restored the job of Dana Ortiz, who has a saved signature. */
const test = base.extend<{ other: Page }>({
  async other({ page, browser, baseURL }, provide) {
    await createProject(page);
    await addWeld(page);
    await tab(page, 'Report').click();
    await radio(page, 'Sign this report').click();
    await drawSignature(page);
    await press(page, 'Save');
    await press(page, 'Keep for later reports');
    await expect(radio(page, 'Saved signature')).toBeChecked();
    const { name, bytes } = await download(page, 'Back up project');
    const other = await openOtherDevice(browser, { baseURL, viewport: page.viewportSize() });
    await pickFiles(other, 'Restore backup', { name, mimeType: 'application/zip', buffer: bytes });
    await expect(whoIsInspecting(other)).toBeVisible();
    await provide(other);
    await other.close();
  },
});

test('the first entry asks who is inspecting, loses nothing on Cancel, and then goes on', async ({
  other,
}) => {
  await press(other, 'Answer later');
  await expect(whoIsInspecting(other)).toBeHidden();
  await tab(other, 'Welds').click();
  await openWeld(other, 'W-001');
  await startEntry(other);
  await fill(other, { Observation: 'Slag left in the toe.' });
  await press(other, 'Save');
  await answer(other, 'Cancel');
  await expect(field(other, 'Observation')).toHaveValue('Slag left in the toe.');
  await press(other, 'Save');
  await answer(other, 'New inspector');
  await fill(other, { 'Inspector name': 'Marco Reyes' });
  await answer(other, 'Save');
  await expect(timeline(other)).toHaveCount(1);
  await expect(timeline(other)).toContainText('Marco Reyes');
  await expect(timeline(other)).toContainText('Slag left in the toe.');
});

test('a second inspector has an own prefix, and the first one’s profile stays out of the way', async ({
  other,
}) => {
  await inspectAsNew(other, 'Marco Reyes');
  await press(other, 'Project options');
  await answer(other, 'Edit project');
  await expect(field(other, 'Number prefix')).toHaveValue('MR');
  await expect(radio(other, 'Dana Ortiz')).toBeHidden();
  await fill(other, { 'Number prefix': 'ncn' });
  await press(other, 'Save');
  await expect(text(other, 'Other papers of this job start with NCN.')).toBeVisible();
  await fill(other, { 'Number prefix': 'm.j.r.-' });
  await press(other, 'Save');
  expect(readPdf(await generateReport(other)).text).toContain('MJR-001');

  await press(other, 'Back');
  await other.goto('/inspectors');
  await press(other, /^Dana Ortiz/);
  await expect(text(other, 'This profile came with a file.')).toBeVisible();
  await press(other, 'I am this person');
  await expect(button(other, 'Sign again')).toBeVisible();
});

test('the saved signature is offered only once the user says who they are', async ({ other }) => {
  await tab(other, 'Report').click();
  await expect(text(other, /Unsigned/)).toBeVisible();
  await expect(radio(other, 'Saved signature')).toBeHidden();
  await radio(other, 'Sign this report').click();
  await answer(other, 'Cancel');
  await expect(heading(other, 'Bay 3 Columns')).toBeVisible();
  await checkbox(other, 'The old device is lost or retired').click();
  await inspectAs(other, 'Dana Ortiz');
  await expect(radio(other, 'Saved signature')).toBeChecked();
  await expect(text(other, /^Report 001/)).toBeVisible();
});
