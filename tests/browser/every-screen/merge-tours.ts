import type { Page } from '@playwright/test';

import { dialog, openSample, type Tour } from './tour';
import { accept, recordInForm } from '../support/card';
import { answer, button, heading, press, tab, text } from '../support/controls';
import { download } from '../support/files';
import { quickPin } from '../support/map';
import { caution, chooseBackup, chooseToMerge, finishMerge, sendChanges } from '../support/merge';
import { openWeld } from '../support/welds';

/** From Project detail to its Welds tab. Returns the ID of the first new weld. */
async function pinTwo(page: Page, x: number) {
  await press(page, /^Pipe rack bent/);
  await quickPin(page, [x, 0.42], [0.7, 0.6]);
  await press(page, 'Back');
  await tab(page, 'Welds').click();
  await page.getByLabel('Search').fill('W-026');
  return 'W-026';
}

export const MERGE_TOURS: Tour[] = [
  {
    name: 'merging and the smaller backups',
    covers: /\[projectId\]\/merge$/,
    async run(page, see) {
      await openSample(page);
      await press(page, 'Project options');
      const morning = await download(page, 'Back up without photos', answer);
      await see('no-full-backup', heading(page, 'This is no full backup'));
      await answer(page, 'Close');
      await accept(page, await pinTwo(page, 0.3));
      await press(page, 'Back');
      const theirs = await sendChanges(page);

      // Back at the morning's records, this device is another one.
      await press(page, 'Back');
      await chooseBackup(page, morning.bytes);
      await see('project-already-here', button(page, 'Keep both'));
      await answer(page, 'Replace');
      await openWeld(page, await pinTwo(page, 0.36));
      await recordInForm(page, 'Reject');
      await press(page, 'Back');

      await chooseToMerge(page, theirs);
      await see('merge-preview', caution(page));
      await press(page, '2 questions');
      await see('merge-same-id', page.getByRole('img', { name: /pin A and pin B/ }));
      await press(page, 'Answer 2 questions at once');
      await see('merge-answer-all', dialog(page));
      await answer(page, 'Join every pair');
      await see('merge-answered', button(page, '3 questions'));
      await finishMerge(page);
      await chooseToMerge(page, theirs);
      await text(page, /^Merged/).waitFor({ state: 'hidden' });
      await see('merge-nothing-new', heading(page, 'Nothing new'));
    },
  },
];
