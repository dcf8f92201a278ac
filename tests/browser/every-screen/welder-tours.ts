import { dialog, openSample, type Tour } from './tour';
import { answer, button, checkbox, field, fill, press, radio } from '../support/controls';
import { issueRequest, openRequests } from '../support/requests';
import { addQualification, editWelder, openWelders } from '../support/welders';

export const WELDER_TOURS: Tour[] = [
  {
    name: 'the welder register and a merge',
    covers: /\/welders(\/|$)/,
    async run(page, see) {
      await openSample(page);
      await openWelders(page);
      await press(page, 'Set interval');
      await fill(page, { Months: '1' });
      await see('welder-interval', field(page, 'Months'));
      await press(page, 'Save');
      await press(page, 'Add welder');
      await fill(page, { Stamp: 'W7', Name: 'Luis Peña', Company: 'Northgate Steel Erectors' });
      await see('new-welder', field(page, 'Stamp'));
      await press(page, 'Save');
      await editWelder(page, /^Welder W7/);
      await addQualification(page, 'SMAW', 'ASME IX, 6G', '2020-11-30');
      await see('welder-form', button(page, 'Remove qualification'));
      await press(page, 'Save');
      await press(page, 'Merge with another stamp');
      await see('merge-stamps', button(page, 'Merge with K7'));
      await press(page, 'Merge with K7');
      await see('which-spelling', dialog(page));
      await answer(page, /change 0 welds$/);
      await see('welders', button(page, 'Undo'));
      await press(page, /Luis Peña/);
      await see('welder', button(page, 'Edit welder'));
    },
  },
  {
    name: 'an NDE request and its results',
    covers: /request/,
    async run(page, see) {
      await openSample(page);
      await openRequests(page);
      await see('no-requests', button(page, 'New request'));
      await press(page, 'New request');
      await see('nothing-to-request', button(page, 'Required stages'));
      await press(page, 'Required stages');
      await checkbox(page, 'UT').click();
      await checkbox(page, 'RT').click();
      await press(page, 'Save');
      await answer(page, /^Change \d+ statuses$/);
      await press(page, 'New request');
      await radio(page, 'RT').click();
      await see('new-request', checkbox(page, 'All welds'));
      await fill(page, { 'NDE company': 'Gulf Coast Testing' });
      await press(page, 'Save');
      await see('request', button(page, 'Generate'));
      await issueRequest(page);
      await press(page, 'Edit request');
      await see('edit-request', checkbox(page, 'All welds'));
      await press(page, 'Back');
      await press(page, 'Enter results');
      await fill(page, { 'Report number': 'RT-014', Technician: 'Mei Reyes' });
      await see('results-report', field(page, 'Technician'));
      await press(page, 'Same result for the rest');
      await see('same-result', dialog(page));
      await answer(page, 'Cancel');
      await radio(page, 'Reject').first().click();
      await radio(page, 'Accept').nth(1).click();
      await see('results', field(page, 'Observation'));
      await press(page, 'Save');
      await see('request-with-results', button(page, 'Undo'));
      await press(page, 'Back');
      await see('requests', button(page, /^NDE-001/));
    },
  },
];
