import { dialog, openSample, type Tour } from './tour';
import { answer, button, checkbox, field, fill, press, radio } from '../support/controls';
import { mapOption } from '../support/drawings';

export const DAILY_TOURS: Tour[] = [
  {
    name: 'the day’s record',
    covers: /\/daily$/,
    async run(page, see) {
      await openSample(page);
      await press(page, /^Pipe rack bent PB-3/);
      await mapOption(page, 'Daily report');
      await see('daily', field(page, 'Work observed'));
      await button(page, 'Edit questions').scrollIntoViewIfNeeded();
      await see('daily-checklist', radio(page, 'N/A'));
      await press(page, 'Edit questions');
      await fill(page, { 'Checklist name': 'Shop visit' });
      await press(page, 'Keep checklist for later');
      await see('daily-questions', button(page, 'Use Shop visit'));
      await press(page, 'Remove question 4');
      await see('daily-remove-question', dialog(page));
      await answer(page, 'Cancel');
      await press(page, 'Keep statement for later');
      await see('daily-statements', checkbox(page, /^The welds listed/));
    },
  },
];
