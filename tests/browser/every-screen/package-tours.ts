import { dialog, unfold, type Tour } from './tour';
import {
  chooseAttachment,
  labReportFile,
  openAttachments,
  openPackageBuilder,
} from '../support/attachments';
import { answer, button, checkbox, heading, press, radio, text } from '../support/controls';
import { pickSheetFile } from '../support/drawings';
import { createProject } from '../support/projects';
import { answerLogQuestion, chooseLog, csvFile, finishImport } from '../support/weld-log';
import { openWeld, startEntry } from '../support/welds';

const LOG = [
  'Weld No,Line No,Test Package,Welder,RT Result,RT Date,RT Report No',
  'W-1,6-CWR-1201,TP-04,07,Accept,2026-12-18,RT-14',
  'W-2,6-CWR-1201,TP-04,07,Reject,2026-12-18,RT-14',
  'W-3,6-CWR-1202,TP-04,11,Accept,2026-12-19,RT-15',
  'W-4,4-STM-1310,TP-05,11,,,',
];

export const PACKAGE_TOURS: Tour[] = [
  {
    name: 'attachments and the turnover package',
    covers: /attachments|package$/,
    async run(page, see) {
      await createProject(page);
      await chooseLog(page, csvFile(LOG));
      for (const word of ['Accept', 'Reject'])
        await answerLogQuestion(page, new RegExp(word), word);
      await finishImport(page);
      await openAttachments(page);
      await see('no-attachments', heading(page, 'No attachments yet'));
      await press(page, 'Back');

      await openWeld(page, 'W-2');
      await press(page, 'Entry options');
      await chooseAttachment(page, await labReportFile('RT-14', { pages: 2 }));
      await see('attach-to-report', button(page, 'This entry only'));
      await answer(page, 'Attach to 2 entries');
      await button(page, 'Remove RT-14').scrollIntoViewIfNeeded();
      await see('entry-attachment', button(page, 'Remove RT-14'));
      await press(page, 'RT-14');
      await see('attachment-viewer', dialog(page).getByRole('img', { name: 'Page 1' }));
      await page.keyboard.press('Escape');
      await startEntry(page);
      await radio(page, 'RT').click();
      await press(page, 'Attach file');
      await see('attach-a-file', dialog(page));
      await answer(page, 'Already in this project');
      await see('choose-attachment', text(page, 'Welds W-1, W-2'));
      await press(page, 'Back');
      await press(page, 'Attach file');
      await pickSheetFile(page, await labReportFile('RT-16 reshoot of the repair, signed'));
      await button(page, /^Remove RT-16/).scrollIntoViewIfNeeded();
      await see('attachments-field', button(page, /^Remove RT-16/));
      await radio(page, 'Accept').click();
      await press(page, 'Save');
      await heading(page, 'Weld W-2').waitFor();
      await press(page, 'Back');

      await openAttachments(page);
      await see('attachments', button(page, 'Edit RT-14'));
      await press(page, 'Edit RT-14');
      await see('edit-attachment', button(page, 'Replace file'));
      await press(page, 'Back');
      await press(page, 'Back');

      await openPackageBuilder(page);
      await radio(page, 'TP-04').click();
      await see('package', text(page, /^3 welds · 2 attachments/));
      await unfold(page);
      await checkbox(page, 'RT-14').scrollIntoViewIfNeeded();
      await see('package-options', checkbox(page, 'RT-14'));
      await press(page, 'Generate');
      await see('package-preview', button(page, 'Share'));
    },
  },
];
