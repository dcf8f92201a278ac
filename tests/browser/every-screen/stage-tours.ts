import { dialog, openSample, type Tour } from './tour';
import { answer, button, checkbox, press, tab } from '../support/controls';
import { alterDatabase } from '../support/stored-database';
import { openWeld } from '../support/welds';

export const STAGE_TOURS: Tour[] = [
  {
    name: 'required stages and what is awaited',
    covers: /required-stages$/,
    async run(page, see) {
      await openSample(page);
      await press(page, 'What is left to do');
      await press(page, 'Required stages');
      await checkbox(page, 'MT').click();
      await press(page, 'Add a rule');
      await see('rule-field', dialog(page));
      await answer(page, 'Weld type');
      await checkbox(page, 'CJP').click();
      await checkbox(page, 'UT').last().click();
      await see('required-stages', button(page, 'Remove rule'));
      await press(page, 'Save');
      await see('status-changes', dialog(page));
      await answer(page, /^Change \d+ statuses$/);
      await see('awaiting', button(page, /^Awaiting MT/));
      await press(page, 'Map of welds awaiting MT');
      await see('map-awaiting', button(page, 'Clear filter'));
      await press(page, 'Filter');
      await see('filter-awaiting', checkbox(page, 'Awaiting MT'));
      await press(page, /^Show \d+ welds$/);
      await press(page, 'Select');
      await press(page, 'Select all');
      await press(page, 'Edit selected');
      await press(page, 'Required stages');
      await see('stages-of-selected', checkbox(page, 'RT'));
    },
  },
  {
    name: 'the question of an upgraded project and the choice of a replacement',
    async run(page, see) {
      await openSample(page);
      await alterDatabase(page, 'UPDATE projects SET asksRequiredStages = 1');
      await page.goto('/');
      await press(page, /20 welds/);
      await see('is-vt-required', dialog(page));
      await answer(page, 'Require VT');
      await tab(page, 'Welds').click();
      await openWeld(page, 'W-001');
      await press(page, 'Cut out and replace');
      await press(page, 'Link an existing weld');
      await see('link-replacement', button(page, /^Weld W-002/));
    },
  },
];
