import { hasSamples, samplePath } from '../../support/files/samples';
import { steelSet } from '../days/steel-papers';
import { button, field, fill, press, radio, tab, text } from '../support/controls';
import { chooseDrawingFile, drawingPdf, mapOption } from '../support/drawings';
import { createProject } from '../support/projects';
import { expect, test } from '../support/test';
import { chooseLog, csvFile, finishImport } from '../support/weld-log';

test.beforeEach(({ page }) => createProject(page));

test('a page brings what its title block says, and leaves what was typed', async ({ page }) => {
  await chooseDrawingFile(page, await steelSet());
  await press(page, 'Page 2');
  await expect(field(page, 'Drawing number')).toHaveValue('S-102');
  await expect(field(page, 'Title')).toHaveValue('LEVEL 2 FRAMING PLAN');
  await fill(page, { Title: 'Mezzanine' });
  await press(page, 'Back');
  await press(page, 'Page 3');
  await expect(field(page, 'Drawing number')).toHaveValue('S-103');
  await press(page, 'Save');
  await mapOption(page, 'Revisions');
  await expect(text(page, 'S-103 · Mezzanine')).toBeVisible();
  await expect(button(page, /^Rev A/)).toBeVisible();
});

test('a real drawing’s title block is read', async ({ page }) => {
  test.skip(!hasSamples, 'Needs the sample files.');
  await chooseDrawingFile(page, samplePath('drawings/open-barrel-inlet-flanged.pdf'));
  await expect(field(page, 'Drawing number')).toHaveValue('EXTPRO-V1 1130.00');
  await expect(field(page, 'Title')).toHaveValue('Barrel inlet');
  await expect(field(page, 'Revision')).toHaveValue('A');
  await press(page, 'Back');
  await chooseDrawingFile(page, samplePath('drawings/open-extruder-frame-3p.pdf'));
  await press(page, 'Page 1');
  await expect(field(page, 'Revision')).toHaveValue('A');
});

const TITLE_BLOCKS = {
  'layers.pdf': { 'Drawing number': 'S-101', Revision: 'B' },
  'userunit.pdf': { 'Drawing number': 'S-101', Revision: 'B' },
  'iso-line-number.pdf': { 'Drawing number': '150 CW 1001 A1A', Revision: '1' },
  'rev-large-letter.pdf': {
    Title: 'Mockup External Wall Systems Door Details',
    'Drawing number': 'AR-80050',
    Revision: 'T0',
  },
};

test('the samples with awkward title blocks are read as they show', async ({ page }) => {
  test.skip(!hasSamples, 'Needs the sample files.');
  for (const [name, values] of Object.entries(TITLE_BLOCKS)) {
    await chooseDrawingFile(page, samplePath(`cases/${name}`));
    for (const [label, value] of Object.entries(values))
      await expect(field(page, label), `${label} of ${name}`).toHaveValue(value);
    await press(page, 'Back');
  }
});

test('pages that say nothing take the weld log’s numbers from one tap', async ({ page }) => {
  await chooseLog(page, csvFile(['Weld No,Drawing No,WPS', '1,P-7-4,A', '2,P-7-4,A', '1,P-8-1,A']));
  await radio(page, 'Different welds').click();
  await finishImport(page);
  await tab(page, 'Drawings').click();
  await chooseDrawingFile(page, await drawingPdf({ pages: 2 }));
  await press(page, 'Several pages');
  await press(page, 'Select all');
  await press(page, 'Continue');
  await button(page, 'P-7-4').first().click();
  await expect(text(page, /^Gets \d/)).toHaveText([/2 welds/, /1 weld /]);
  await press(page, 'Save');
  await expect(button(page, /to place$/)).toHaveText([/^P-7-4.*2 to place/, /^P-8-1.*1 to place/]);
});
