import './support/phone-globals';

import { renderRouter } from 'expo-router/testing-library';

import { openDatabase } from '@/platform/database';

import { fill, find, findValue, press } from './support/controls';

test('what is typed over the map is on the Report tab, and in the record', async () => {
  renderRouter('src/app');
  await press('Open sample project');
  await press(/^Pipe rack bent PB-3/);
  await press('Drawing options');
  await press('Daily report');
  await press('Departure now');
  await fill({ 'Work observed': 'Checked the braces.' });
  await press('Back');
  await press('Back');

  await press('Report', 'tab');
  await press('Daily', 'radio');
  await findValue('Checked the braces.');
  await find('button', 'Clear departure');
  const database = await openDatabase(() => undefined);
  expect(
    await database.rows('SELECT workObserved, departure FROM days ORDER BY day DESC LIMIT 1'),
  ).toEqual([['Checked the braces.', expect.stringMatching(/^\d\d:\d\d$/)]]);
});
