import { dialog, type Tour } from './tour';
import { answer, button, press, tab, text, toggle } from '../support/controls';
import { importIsometrics } from '../support/find-welds';
import { pin } from '../support/map';
import { createProject } from '../support/projects';
import { chooseLog, csvFile, finishImport } from '../support/weld-log';

const LOG = ['Weld No,Drawing', ...[1, 2, 3, 4, 5, 6, 'FW7', 'FW8'].map((id) => `${id},P-1`)];

export const FIND_WELDS_TOURS: Tour[] = [
  {
    name: 'the proposals of Find welds',
    covers: /find-welds$/,
    async run(page, see) {
      await createProject(page);
      await chooseLog(page, csvFile(LOG));
      await finishImport(page);
      await tab(page, 'Drawings').click();
      await importIsometrics(page, { seed: 1, welds: 8 }, { seed: 2, style: 'engineering' });
      await see('find-welds-link', button(page, 'Find welds'));
      await press(page, 'Find welds');
      await see('proposals', pin(page, 'Weld 7, Doubtful'));
      await press(page, 'Check 2');
      await see('doubtful-proposal', button(page, 'FW7'));
      await answer(page, 'Cancel');
      await press(page, 'Save');
      await see('save-doubtful', dialog(page));
      await answer(page, 'Save the other 6');
      await see('counted-proposals', text(page, 'counted, not read'));
      await toggle(page, 'Edit IDs').click();
      await pin(page, /Proposed$/)
        .first()
        .press('Enter');
      await see('proposal-id', toggle(page, 'Count on from this ID'));
      await answer(page, 'Leave out');
      await see('proposal-left-out', pin(page, /Left out$/));
      await press(page, 'Save');
      await see('found-welds', text(page, '1 drawing still to pin'));
    },
  },
];
