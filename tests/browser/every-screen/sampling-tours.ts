import { dialog, type Tour } from './tour';
import { recordInForm, takeStageInHand } from '../support/card';
import { answer, button, checkbox, fill, press } from '../support/controls';
import { chooseRuleField, openSampling, openTwoLines, tallyCell } from '../support/sampling';
import { openWeld } from '../support/welds';

const ROW = 'Welder 07, RT, Line 6-P-101';

export const SAMPLING_TOURS: Tour[] = [
  {
    name: 'sampling, picks and tracers',
    covers: /\/sampling/,
    async run(page, see) {
      await openTwoLines(page);
      await openSampling(page);
      await see('sampling-empty', button(page, 'Set up sampling'));
      await press(page, 'Set up sampling');
      await checkbox(page, 'RT').click();
      await fill(page, { Percentage: '20' });
      await press(page, /^Percentage from: /);
      await see('sampling-field', dialog(page));
      await answer(page, 'Specification reference');
      await chooseRuleField(page, 'Applies to', 'One Line');
      await checkbox(page, '6-P-101').click();
      await press(page, 'Add a rule');
      await checkbox(page, 'PMI').last().click();
      await press(page, 'Percentage from: One number for all');
      await answer(page, 'Specification reference');
      await press(page, 'What counts as a reject');
      await see('sampling-rules', checkbox(page, 'Hold'));
      await press(page, 'Save');
      await tallyCell(page, ROW, 'Welds').click();
      await see('sampling-welds', button(page, /^Weld 2,/));
      await openWeld(page, '2');
      await takeStageInHand(page, 'RT');
      await recordInForm(page, 'Reject');
      await press(page, 'Assign reject');
      await see('assign-reject', dialog(page));
      await answer(page, 'Welder 07');
      await press(page, 'Pick tracers');
      await checkbox(page, /^Weld 1,/).click();
      await see('pick-tracers', button(page, 'Pick 1 tracer'));
      await press(page, 'Pick 1 tracer');
      await see('weld-tracers', page.getByRole('link', { name: 'Weld 1' }));
      await press(page, 'Back');
      await press(page, 'Back');
      await see('sampling', tallyCell(page, ROW, 'Tracers'));
      await tallyCell(page, ROW, 'Still to pick').click();
      await see('pick-welds', button(page, 'Draw 1 at random'));
      await press(page, 'Back');
      await press(page, 'Picks');
      await press(page, 'Withdraw 1');
      await see('withdraw-pick', dialog(page));
      await answer(page, 'Cannot be reached');
      await see('picks', button(page, /Withdrawn$/));
      await press(page, 'Back');
      await press(page, 'Draw all at random');
      await see('draw-all', dialog(page));
      await answer(page, 'Draw at random');
      await see('drawn', dialog(page).filter({ hasText: 'drawn at random' }));
    },
  },
];
