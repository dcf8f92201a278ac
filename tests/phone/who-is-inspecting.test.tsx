import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { fill, findText, press, tap } from './support/controls';
import { chooseDocument } from './support/native-document-picker';
import { pickedFolder } from './support/native-folder-picker';

/** Timers are fake, so this is a number of tries. */
const LONG = { timeout: 300_000, interval: 100 };

test('on a restored job, a result of one tap asks who is inspecting and is then recorded', async () => {
  renderRouter('src/app');
  await press('Create project');
  await fill({ 'Project name': 'Bay 3' });
  await press('New inspector');
  await fill({ 'Inspector name': 'Dana Ortiz' });
  await press('Save');
  const openWelds = async () => tap(await screen.findByRole('tab', { name: 'Welds' }, LONG));
  await openWelds();
  for (const name of ['New weld', 'Save', 'Back up project', 'Save to folder']) await press(name);
  await screen.findByText('Backup saved to the folder.', {}, LONG);
  for (const name of ['Project options', 'Delete project', 'Delete']) await press(name);
  const [saved] = readdirSync(pickedFolder.path);
  chooseDocument(saved, readFileSync(join(pickedFolder.path, saved)));
  await press('Restore backup');

  await openWelds();
  for (const name of [/^Weld W-001/, 'Record Accept', 'I am Dana Ortiz']) await press(name);
  await findText(/^Saved · /);
  expect(await findText(/^Dana Ortiz is inspecting here/)).toBeTruthy();
});
