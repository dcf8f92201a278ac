import { dialog, type Tour } from './tour';
import { answer, button, field, fill, heading, press, radio, text } from '../support/controls';
import { pickFiles } from '../support/files';
import { chooseLogo, purchase } from '../support/paywall';
import { drawSignature } from '../support/signature';

export const SETTINGS_TOURS: Tour[] = [
  {
    name: 'the settings and the paywall',
    covers: /^\/(settings|paywall)/,
    async run(page, see) {
      await press(page, 'Settings');
      await see('settings', button(page, 'Upgrade'));
      await press(page, 'Status labels');
      await see('statuses', button(page, 'Repair required'));
      await press(page, 'Repair required');
      await see('status-form', field(page, 'Status name'));
      await press(page, 'Back');
      await press(page, 'Back');
      await press(page, 'Dispositions');
      await see('dispositions', button(page, 'Reject'));
      await press(page, 'Reject');
      await see('disposition-form', field(page, 'Disposition name'));
      await press(page, 'Back');
      await press(page, 'Back');
      await press(page, 'Pick-lists');
      await see('pick-lists', button(page, 'Discontinuities'));
      await press(page, 'Discontinuities');
      await see('pick-list', button(page, 'Use the original list'));
      await press(page, 'Back');
      await press(page, 'Back');
      for (const [row, screen, landmark] of [
        ['Storage', 'storage', heading(page, 'Free space')],
        ['Simulated store', 'simulated-store', radio(page, 'Approved')],
        ['Privacy and about', 'about', heading(page, 'Font licences')],
      ] as const) {
        await press(page, row);
        await see(screen, landmark);
        await press(page, 'Back');
      }
      await press(page, 'Upgrade');
      await see('paywall', radio(page, 'Yearly'));
      await purchase(page);
      await see('settings-subscribed', button(page, 'End subscription'));
      await press(page, 'Branding');
      await chooseLogo(page);
      await see('branding', button(page, 'Remove logo'));
    },
  },
  {
    name: 'the first screens and the inspectors',
    covers: /^\/($|inspectors|signature|projects\/new)/,
    async run(page, see) {
      await see('projects-empty', button(page, 'Create project'));
      const junk = { name: 'junk.zip', mimeType: 'application/zip', buffer: Buffer.from('junk') };
      await pickFiles(page, 'Restore backup', junk);
      await see('failure', button(page, 'Close'));
      await answer(page, 'Close');
      await press(page, 'Create project');
      await press(page, 'Save');
      await see('project-form', page.getByRole('alert'));
      await press(page, 'Back');
      await press(page, 'Inspector profiles');
      await see('inspectors-empty', heading(page, 'No profiles yet'));
      await press(page, 'New inspector');
      await see('inspector-form', field(page, 'Inspector name'));
      await fill(page, { 'Inspector name': 'Dana Ortiz', 'Certification number': 'CWI 21071234' });
      await press(page, 'Add signature');
      await press(page, 'Save');
      await see('signature', text(page, 'The pad is empty'));
      await drawSignature(page);
      await press(page, 'Save');
      await button(page, 'Sign again').waitFor();
      await press(page, 'Save');
      await see('inspectors', button(page, /^Dana Ortiz/));
      await press(page, /^Dana Ortiz/);
      await see('inspector', button(page, 'Sign again'));
      await press(page, 'Delete profile');
      await see('confirmation', dialog(page));
      await page.goto('/nowhere');
      await see('not-found', button(page, 'Go to Projects'));
    },
  },
];
