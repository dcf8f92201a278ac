import { dialog, openSample, type Tour } from './tour';
import { answer, button, checkbox, fill, press, text, toggle } from '../support/controls';
import { chooseLog, csvFile, finishImport } from '../support/weld-log';

const LOG = ['Weld No,Test Package,X-ray %,PWHT', 'W-001,TP-1,5%,Y', 'W-002,TP-2,100%,N'];

export const FIELD_TOURS: Tour[] = [
  {
    name: 'the project’s own weld fields',
    covers: /weld-fields?$/,
    async run(page, see) {
      await openSample(page);
      await press(page, 'Project options');
      await answer(page, 'Weld fields');
      await see('no-weld-fields', text(page, 'No fields of your own'));
      await press(page, 'Add field');
      await fill(page, { 'Field name': 'Filler lot' });
      await see('new-weld-field', toggle(page, 'Carry over'));
      await press(page, 'Save');
      await button(page, 'Filler lot').waitFor();
      await press(page, 'Back');

      await chooseLog(page, csvFile(LOG));
      await checkbox(page, 'X-ray %').click();
      await see('keep-columns', text(page, /New weld fields/i));
      await finishImport(page);
      await press(page, 'Filter by field');
      await see('filter-field', dialog(page));
      await answer(page, 'X-ray %');
      await see('filter-value', button(page, '100%'));
      await answer(page, '100%');
      await see('filtered-by-field', checkbox(page, 'X-ray %: 100%'));

      await press(page, 'Project options');
      await answer(page, 'Weld fields');
      await see('weld-fields', text(page, /on 2 welds/));
      await press(page, 'X-ray %');
      await press(page, 'Remove field');
      await see('remove-weld-field', dialog(page));
    },
  },
];
