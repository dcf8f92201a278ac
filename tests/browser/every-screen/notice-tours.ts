import { dialog, openSample, type Tour } from './tour';
import { answer, button, field, fill, press, tab } from '../support/controls';
import { shareReport } from '../support/report';
import { openWeld } from '../support/welds';

export const NOTICE_TOURS: Tour[] = [
  {
    name: 'a notice from its draft to its closing',
    covers: /notice/,
    async run(page, see) {
      await openSample(page);
      await tab(page, 'Welds').click();
      await press(page, 'Select');
      await press(page, 'Select all');
      await see('notice-selection', button(page, 'Issue notice'));
      await press(page, 'Issue notice');
      await fill(page, { 'Who was told': 'Pat Example' });
      await see('new-notice', button(page, 'Include all'));
      await press(page, 'Save');
      await see('draft-notice', button(page, 'Delete draft'));
      await press(page, 'Delete draft');
      await see('delete-draft-notice', dialog(page));
      await answer(page, 'Delete');

      await tab(page, 'Welds').waitFor();
      await page.getByLabel('Search', { exact: true }).fill('W-017');
      await button(page, /^Weld W-001,/).waitFor({ state: 'hidden' });
      await openWeld(page, 'W-017');
      await see('weld-with-notice', button(page, /^Draft notice/));
      await press(page, 'Back');
      await tab(page, 'Drawings').click();
      await press(page, 'What is left to do');
      await see('notices-left', button(page, /^Draft notice/));
      await press(page, 'Back');
      await tab(page, 'Report').click();
      await press(page, 'Notices');
      await see('notices', button(page, /^Draft notice/));
      await press(page, /^Draft notice/);
      await press(page, 'Generate');
      await shareReport(page);
      await press(page, 'Done');
      await press(page, 'Record response');
      await fill(page, { Response: 'We will grind it out.' });
      await see('notice-response', field(page, 'Corrective action'));
      await press(page, 'Save');
      await press(page, 'Close notice');
      await fill(page, { 'Closing remarks': 'The brace was taken out of the design.' });
      await see('notice-closing', button(page, 'Sign again'));
      await press(page, 'Save');
      await see('closed-notice', button(page, 'Reopen notice'));
      await press(page, 'Reopen notice');
      await see('reopen-notice', dialog(page));
      await answer(page, 'Reopen');
      await press(page, 'Edit notice');
      await see('edit-notice', field(page, 'Requirement'));
    },
  },
];
