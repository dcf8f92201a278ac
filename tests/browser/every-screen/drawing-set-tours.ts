import { dialog, openSample, type Tour } from './tour';
import { answer, button, press, text } from '../support/controls';
import { chooseSet, titledPdf } from '../support/drawing-sets';
import { asPdfFile } from '../support/drawings';
import { subscribe } from '../support/paywall';

export const DRAWING_SET_TOURS: Tour[] = [
  {
    name: 'a set of drawings',
    covers: /\/drawing-set/,
    async run(page, see) {
      await subscribe(page);
      await openSample(page);
      await chooseSet(page, [
        await titledPdf('S-301.pdf', ['S-301', 'D', 'Pipe rack bent']),
        await titledPdf('S-302_RevB.pdf', ['S-302', 'A', 'Bracing and gusset plates', '2 OF 3']),
        asPdfFile(Buffer.from('Not a PDF'), 'S-303.pdf'),
      ]);
      await see('set-review', text(page, '1 left out'));
      await press(page, 'Discard all');
      await see('set-discard', dialog(page));
      await answer(page, 'Cancel');
      await press(page, /^S-301 · Rev D/);
      await see('set-sheet', page.getByRole('img', { name: 'Preview of the drawing' }));
      await press(page, 'Back');
      await press(page, 'Save');
      await see('set-in-register', button(page, '1 new revision to check'));
      await press(page, '1 new revision to check');
      await see('set-held', button(page, 'Discard S-301 · Rev D'));
    },
  },
];
