import { join } from 'node:path';

import { userEvent } from '@testing-library/react-native';
import Sqlite from 'better-sqlite3';
import { renderRouter, screen } from 'expo-router/testing-library';

import { deviceFolder } from './support/device-folder';

const SLOW = { timeout: 60_000 };

test('the app launches and saves a project in the folder kept out of backups', async () => {
  renderRouter('src/app');
  const user = userEvent.setup();
  const press = async (name: string) =>
    user.press(await screen.findByRole('button', { name }, SLOW));
  const fill = async (name: string, value: string) =>
    user.paste(await screen.findByLabelText(name, {}, SLOW), value);

  await press('Create project');
  await fill('Project name', 'Bay 3 Columns');
  await press('New inspector');
  await fill('Inspector name', 'Dana Ortiz');
  await fill('Certification number', 'CWI 21071234');
  await press('Save');
  await screen.findByRole('tab', { name: 'Drawings' }, SLOW);

  const database = new Sqlite(join(deviceFolder, 'Library/records/records.sqlite'));
  expect(database.prepare('select name from projects').all()).toEqual([{ name: 'Bay 3 Columns' }]);
  database.close();
});
