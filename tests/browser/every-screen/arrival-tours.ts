import { dialog, openSample, type Tour } from './tour';
import { answer, button, field, fill, press, radio, tab, text } from '../support/controls';
import { download, pickFiles } from '../support/files';

export const ARRIVAL_TOURS: Tour[] = [
  {
    name: 'a project that came from a file',
    covers: /^$/,
    async run(page, see) {
      await openSample(page);
      const { name, bytes } = await download(page, 'Back up project');
      await press(page, 'Project options');
      await answer(page, 'Delete project');
      await answer(page, 'Delete');
      await pickFiles(page, 'Restore backup', { name, mimeType: 'application/zip', buffer: bytes });
      await see('who-card', text(page, 'Who is inspecting here?'));
      await tab(page, 'Report').click();
      await radio(page, 'Daily').click();
      await press(page, /^Record of /);
      await see('others-day', button(page, /^Record of /));
      await press(page, 'Write the day’s record');
      await see('who-question', dialog(page));
      await answer(page, 'New inspector');
      await answer(page, 'Save');
      await see('who-new', page.getByRole('alert'));
      await fill(page, { 'Inspector name': 'Marco Reyes' });
      await answer(page, 'Save');
      await field(page, 'Work observed').waitFor();
      await press(page, 'Project options');
      await answer(page, 'Edit project');
      await see('number-prefix', field(page, 'Number prefix'));
      await page.goto('/inspectors');
      await press(page, /^Marco Reyes/);
      await press(page, 'This is not me');
      await see('profile-from-file', button(page, 'I am this person'));
    },
  },
];
