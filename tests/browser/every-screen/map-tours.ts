import { dialog, openSample, type Tour } from './tour';
import { openMapOf } from '../support/card';
import {
  answer,
  button,
  field,
  heading,
  press,
  radio,
  tab,
  text,
  toggle,
} from '../support/controls';
import { chooseDrawingFile, drawingPdf, mapOption } from '../support/drawings';
import { pin, sheet } from '../support/map';
import { subscribe } from '../support/paywall';
import { chooseRevisionFile } from '../support/revisions';
import { addWeld, openWeld } from '../support/welds';

export const MAP_TOURS: Tour[] = [
  {
    name: 'the import and the revisions of drawings',
    covers: /\/(revisions|import$)/,
    async run(page, see) {
      await subscribe(page);
      await openSample(page);
      await press(page, 'Import drawing');
      await see('drawing-sources', dialog(page));
      await answer(page, 'Cancel');
      await chooseDrawingFile(page, await drawingPdf({ pages: 2 }));
      await see('page-picker', button(page, 'Page 2'));
      await press(page, 'Page 2');
      await see('drawing-form', button(page, 'Enlarge the title block'));
      await field(page, 'Drawing number').fill('S-301');
      await see('already-imported', text(page, 'is in this project already'));
      await press(page, 'Add as its revision');
      await button(page, 'Continue').waitFor();
      await press(page, 'Back');
      await field(page, 'Drawing number').fill('');
      await press(page, 'Back');
      await press(page, 'Several pages');
      await press(page, 'Select all');
      await see('page-picker-several', button(page, 'Select none'));
      await press(page, 'Continue');
      await see('drawing-set', field(page, 'Revision, page 2'));
      await press(page, 'Save');
      await press(page, 'Reorder drawings');
      await see('drawing-order', button(page, 'Move up'));
      await press(page, 'Done');

      await press(page, /^Pipe rack bent/);
      await chooseRevisionFile(page, await drawingPdf());
      await see('revision-label', field(page, 'Revision'));
      await press(page, 'Continue');
      await button(page, 'Match points').waitFor();
      await text(page, 'Comparing the sheets…').waitFor({ state: 'hidden' });
      await see('revision-check', button(page, 'Match points'));
      await press(page, 'Match points');
      await see('revision-match', button(page, 'Zoom to aim'));
      await press(page, 'Cancel');
      await press(page, 'Save');
      await answer(page, 'Save anyway');
      await button(page, 'Add weld').waitFor();
      await mapOption(page, 'Revisions');
      await see('revisions', button(page, /superseded/));
      await press(page, /superseded/);
      await see('past-revision', tab(page, 'Changes'));
      await press(page, 'Done');
      await press(page, 'Revert to Rev B');
      await see('revert', dialog(page));
      await answer(page, 'Revert');
      await see('revisions-reverted', button(page, 'Make Rev C current again'));
      await press(page, 'Make Rev C current again');
      await see('current-again', dialog(page));
      await answer(page, 'Make current');
      await button(page, 'Rev C, current').waitFor();
    },
  },
  {
    name: 'the modes of the map',
    covers: /^\/drawings|\/(inspect|edit-welds|new-weld)$/,
    async run(page, see) {
      await openSample(page);
      await see('drawings', button(page, /^Pipe rack bent/));
      await press(page, /^Options for Pipe rack bent/);
      await see('drawing-options', dialog(page));
      await answer(page, 'Edit drawing');
      await see('edit-drawing', field(page, 'Title'));
      await press(page, 'Back');
      await addWeld(page, { 'Weld ID': 'FW-1' });
      await press(page, 'New weld');
      await radio(page, /^Pipe rack bent/).click();
      await see('new-weld', field(page, 'Weld ID'));
      await press(page, 'Save');
      await see('map-place', sheet(page));
      await press(page, 'Cancel');
      await tab(page, 'Drawings').click();
      await press(page, /^Pipe rack bent/);
      await see('map', button(page, /^Place \d/));
      await press(page, /^Place \d/);
      await see('map-queue', button(page, 'Another weld'));
      await press(page, 'Another weld');
      await see('weld-chooser', dialog(page));
      await answer(page, 'Cancel');
      await press(page, 'Stop');

      await press(page, 'Add weld');
      await see('map-add', button(page, 'Add weld here'));
      await press(page, 'Cancel');
      await press(page, 'Move');
      await see('map-move', toggle(page, 'Balloon only'));
      await pin(page, /^Weld W-017/).press('Enter');
      await see('map-aim', button(page, 'Move here'));
      await press(page, 'Cancel');
      await press(page, 'Done');
      await toggle(page, 'Quick pin').click();
      await see('quick-pin', button(page, 'Change next weld'));
      await press(page, 'Change next weld');
      await see('next-weld', field(page, 'Weld ID'));
      await press(page, 'Back');

      await press(page, 'Select');
      await press(page, 'Select all');
      await see('map-select', button(page, 'End selection'));
      await press(page, 'Inspect selected');
      await see('bulk-entry', radio(page, 'Accept'));
      await press(page, 'Back');
      await press(page, 'Edit selected');
      await see('edit-welds', heading(page, /^Edit \d+ welds/));
      await press(page, 'Back');
      await press(page, 'End selection');
      await press(page, 'Filter');
      await dialog(page).getByRole('checkbox', { name: 'Rejected' }).click();
      await see('map-filter', dialog(page));
      await answer(page, /^Show/);
      await see('map-filtered', button(page, 'Clear filter'));
    },
  },
  {
    name: 'the card of a weld and a note',
    covers: /\/note$/,
    async run(page, see) {
      await openMapOf(page, 2);
      await openWeld(page, 'W-002');
      await see('card', button(page, 'Record Accept'));
      await press(page, 'Stage: VT');
      await see('stage-in-hand', dialog(page));
      await answer(page, 'Cancel');
      await press(page, 'Record Accept');
      await see('card-saved', text(page, /^Saved · /));
      await press(page, 'Add note');
      await see('note-form', field(page, 'Note'));
      await press(page, 'Back');
      await button(page, 'Close weld').waitFor();
      // Beside the map, the history is there already.
      if (await button(page, 'Show history').isVisible()) await press(page, 'Show history');
      await see('card-history', button(page, 'Entry options'));
    },
  },
];
