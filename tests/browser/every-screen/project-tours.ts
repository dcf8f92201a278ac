import { dialog, openSample, unfold, type Tour } from './tour';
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
} from '../support/controls';
import { capture, thumbnails } from '../support/photos';
import { shareReport } from '../support/report';
import { alterDatabase } from '../support/stored-database';
import { answerLogQuestion, chooseLog, csvFile } from '../support/weld-log';
import { openWeld, startEntry } from '../support/welds';

export const PROJECT_TOURS: Tour[] = [
  {
    name: 'a weld, its entries and their photos',
    covers: /^\/welds/,
    async run(page, see) {
      await openSample(page);
      await tab(page, 'Welds').click();
      await checkbox(page, 'Rejected').click();
      await see('welds', button(page, /^Weld W-017/));
      await openWeld(page, 'W-017');
      await see('weld', button(page, 'Entry options'));
      await button(page, 'Entry options').first().click();
      await see('entry-options', dialog(page));
      await answer(page, 'Cancel');
      await press(page, 'Set status');
      await see('set-status', dialog(page));
      await answer(page, 'Add reinspection');
      await press(page, 'Back');

      await startEntry(page);
      await radio(page, 'Repair').click();
      await press(page, 'Take photo');
      await see('camera', button(page, 'Capture'));
      await capture(page);
      await thumbnails(page).click();
      await see('photo-viewer', button(page, 'Mark up'));
      await press(page, 'Mark up');
      await see('markup', radio(page, 'Arrow'));
      await press(page, 'Done');
      await answer(page, 'Back');
      await press(page, 'Leg');
      await field(page, 'Required').click();
      await see('entry-form', page.getByLabel('Fraction keys'));
      await press(page, 'Back');
      await see('question', dialog(page));
      await answer(page, 'Discard');

      await press(page, 'Edit weld');
      await field(page, 'Weld ID').waitFor();
      await unfold(page);
      await see('weld-form', field(page, 'Weld ID'));
      await press(page, 'Back');
      await press(page, 'Cut out and replace');
      await see('cut-out', field(page, 'New weld 1'));
    },
  },
  {
    name: 'long work and a launch that fails',
    async run(page, see) {
      await openSample(page);
      // Each job waits for its code, and so stays on the screen.
      await page.route(/\.js$/, () => {});
      await tab(page, 'Report').click();
      await press(page, 'Generate');
      await see('report-progress', heading(page, 'Generating the report'));
      await press(page, 'Back up project');
      await see('long-job', dialog(page));
      await page.unrouteAll({ behavior: 'ignoreErrors' });
      await alterDatabase(page, 'PRAGMA user_version = 999');
      await page.goto('/');
      await see('trouble', button(page, 'Export records'));
    },
  },
  {
    name: 'the counts, the log and the reports',
    covers: /^/,
    async run(page, see) {
      await openSample(page);
      await press(page, 'Project options');
      await see('project-options', dialog(page));
      await answer(page, 'Edit project');
      await see('edit-project', field(page, 'Project name'));
      await press(page, 'Back');
      await press(page, 'What is left to do');
      await see('overview', button(page, /^Later follow-ups/));
      await press(page, /^Later follow-ups/);
      await see('weld-list', button(page, /^Weld W-/));
      await press(page, 'Select');
      await see('weld-list-select', button(page, 'End selection'));
      await press(page, 'Back');
      await press(page, 'Back');

      await chooseLog(
        page,
        csvFile(['Weld No,Welder,VT Result', 'X-1,07,ACC', 'W-015,,REJ', 'W-017,,ACC']),
      );
      await see('log-import', page.getByRole('radiogroup'));
      await answerLogQuestion(page, /ACC/, 'Accept');
      await answerLogQuestion(page, /REJ/, 'Reject');
      await see('log-statuses', page.getByRole('group', { name: 'Accepted to Rejected' }));
      await unfold(page);
      await see('log-columns', button(page, /^Welder:/));
      await press(page, /^Welder:/);
      await see('log-column', dialog(page));
      await answer(page, 'Cancel');
      await press(page, 'Back');

      await tab(page, 'Report').click();
      await see('report-builder', button(page, 'Generate'));
      await unfold(page);
      await see('report-options', button(page, 'Examination details'));
      await press(page, 'Examination details');
      await see('examination', field(page, 'Lighting'));
      await press(page, 'Back');
      await press(page, 'Final letter');
      await see('final-letter', field(page, 'Statement'));
      await press(page, 'Back');
      await press(page, 'Generate');
      await see('report-preview', button(page, 'Next page'));
      await shareReport(page);
      await press(page, 'New report');
      await press(page, 'Issued reports');
      await see('issued-reports', button(page, /^Report /));
      await press(page, /^Report /);
      await see('issued-report', button(page, 'Next page'));
      await press(page, 'Back');
      await press(page, 'Back');

      await tab(page, 'Welds').click();
      await openWeld(page, 'W-001');
      await press(page, 'Edit weld');
      await fill(page, { 'Weld ID': 'W-101' });
      await press(page, 'Save');
      await see('weld-amended', heading(page, 'Amendments'));
      await press(page, 'Back');
      await tab(page, 'Report').click();
      await press(page, 'Amendments');
      await see('amendments', page.getByText('W-101').filter({ visible: true }));
      await press(page, 'Back');
      await press(page, 'Back');
      await see('projects', button(page, /20 welds/));
    },
  },
];
