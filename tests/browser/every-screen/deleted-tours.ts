import { dialog, openSample, type Tour } from './tour';
import { answer, button, field, fill, press, tab, text } from '../support/controls';
import { deleteNewestEntry, openDeleted } from '../support/deleted';
import { generateReport } from '../support/report';

export const DELETED_TOURS: Tour[] = [
  {
    name: 'Recently deleted, and an amendment’s reason',
    covers: /\/deleted$|amendments\/./,
    async run(page, see) {
      await openSample(page);
      await generateReport(page);
      await tab(page, 'Welds').click();
      await page.getByRole('checkbox', { name: 'Rejected' }).click();
      await button(page, /^Weld .*, Rejected/)
        .first()
        .click();
      await deleteNewestEntry(page);
      await see('entry-deleted', text(page, 'Entry deleted.'));
      await press(page, 'Delete weld');
      await see('delete-weld', dialog(page));
      await answer(page, 'Delete');
      await see('weld-deleted', text(page, /^Weld .* deleted\./));

      await tab(page, 'Report').click();
      await press(page, 'Amendments');
      await button(page, 'Add reason').first().click();
      await fill(page, { Reason: 'Recorded on the wrong joint' });
      await see('amendment-reason', field(page, 'Reason'));
      await press(page, 'Save');
      await see('amendment-with-reason', button(page, 'Edit reason').first());
      await press(page, 'Back');

      await tab(page, 'Drawings').click();
      await button(page, /^(?!Project).*options/i)
        .first()
        .click();
      await answer(page, 'Delete drawing');
      await see('delete-printed-drawing', text(page, /Printed in report/));
      await answer(page, 'Cancel');

      await openDeleted(page);
      await see('recently-deleted', text(page, /Emptying frees/));
      await button(page, /^Restore .* · /).click();
      await see('restore-effects', dialog(page));
      await answer(page, 'Cancel');
      await press(page, 'Empty');
      await see('empty-deleted', dialog(page));
      await answer(page, 'Empty');
      await see('nothing-deleted', text(page, 'Nothing here'));
    },
  },
];
