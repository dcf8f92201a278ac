import { expect } from '@playwright/test';

import { dialog, type Tour } from './tour';
import { leaveCardAndMap, recordInForm } from '../support/card';
import { answer, button, fill, heading, press, text } from '../support/controls';
import { importDrawing } from '../support/drawings';
import { download } from '../support/files';
import { quickPin, sheet } from '../support/map';
import { caution, chooseBackup, chooseToMerge, finishMerge, sendChanges } from '../support/merge';
import { createProject } from '../support/projects';
import { openWeld } from '../support/welds';

export const MERGE_TOURS: Tour[] = [
  {
    name: 'merging and the smaller backups',
    covers: /\[projectId\]\/merge$/,
    async run(page, see) {
      await createProject(page);
      await importDrawing(page, 'assets/sample/drawing.png');
      await sheet(page).waitFor();
      await press(page, 'Back');
      await press(page, 'Project options');
      const morning = await download(page, 'Back up without photos', answer);
      await see('no-full-backup', heading(page, 'This is no full backup'));
      await answer(page, 'Close');
      await press(page, 'Frame, 0 welds');
      await quickPin(page, [0.3, 0.42], [0.7, 0.6]);
      await openWeld(page, 'W-001');
      await recordInForm(page, 'Reject');
      await leaveCardAndMap(page);
      const theirs = await sendChanges(page);

      // Back at the morning's records, this device is another one.
      await press(page, 'Back');
      await chooseBackup(page, morning.bytes);
      await see('project-already-here', button(page, 'Keep both'));
      await answer(page, 'Replace');
      await press(page, 'Frame, 0 welds');
      await quickPin(page, [0.36, 0.42], [0.7, 0.6]);
      await openWeld(page, 'W-001');
      // The note puts this Accept after their Reject, though both may be of one minute.
      await press(page, 'Add note');
      await fill(page, { Note: 'Ground and welded again' });
      await press(page, 'Save');
      await press(page, 'Record Accept');
      await text(page, /^Saved · /).waitFor();
      await leaveCardAndMap(page);

      await chooseToMerge(page, theirs);
      await see('merge-preview', caution(page));
      await press(page, '2 questions');
      await expect(heading(page, 'One ID, used twice')).toBeInViewport();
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
