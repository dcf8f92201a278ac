import { dialog, openSample, type Tour } from './tour';
import { answer, button, field, fill, heading, press, radio } from '../support/controls';
import { mapOption } from '../support/drawings';
import { lengthenRegister } from '../support/long-register';

export const REPEAT_TOURS: Tour[] = [
  {
    name: 'a long register, copied pins and the archive',
    covers: /\/copy-pins$/,
    async run(page, see) {
      await openSample(page);
      await lengthenRegister(page, 272);
      await press(page, /20 welds/);
      await fill(page, { Search: 'b12' });
      await see('register-search', button(page, /^Beam 120,/));
      await press(page, /^Beam 120,/);
      await see('map-in-set', heading(page, '24-1187-B120'));
      await press(page, 'Back');
      await press(page, 'Clear');
      await press(page, /^Pipe rack bent/);
      await button(page, 'Next sheet').waitFor();
      // Held sideways, the header has room for all.
      if (await button(page, 'Drawing options').isVisible()) {
        await press(page, 'Drawing options');
        await see('map-options', dialog(page));
        await answer(page, 'Cancel');
      }
      await mapOption(page, 'Edit drawing');
      await press(page, 'Rotate');
      await see('rotate', button(page, 'Rotate'));
      await press(page, 'Save');
      await see('map-rotated', button(page, /^Weld W-001/));
      await mapOption(page, 'Copy pins');
      await see('copy-pins', field(page, 'Piece mark'));
      await radio(page, 'Another drawing').click();
      await radio(page, /^Beam 1,/).click();
      await see('copy-pins-to', radio(page, /^Beam 1,/));
      await press(page, 'Back');
      await answer(page, 'Discard');
      await button(page, 'Next sheet').waitFor();
      await press(page, 'Back');
      await press(page, 'Project options');
      await answer(page, 'Archive project');
      await press(page, 'Archived');
      await see('archived', button(page, /20 welds/));
    },
  },
];
