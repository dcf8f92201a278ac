import './support/phone-globals';

import { screen, userEvent, within } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { find, findText, press } from './support/controls';

test('a rule is added, its changes are confirmed, and its welds open on the map', async () => {
  renderRouter('src/app');
  await press('Open sample project');
  await press('What is left to do');
  await press('Required stages');
  await press('Add a rule');
  await press('Weld type');
  await press('CJP', 'checkbox');
  const rule = within(screen.getByLabelText('Also required of these'));
  await userEvent.press(rule.getByRole('checkbox', { name: 'PMI' }));
  await press('Save');
  await press(/^Change \d+ status/);
  await find('button', 'Awaiting PMI, 4');
  await press('Map of welds awaiting PMI');
  await findText('4 of 20');
  expect(await find('button', 'Filter')).toHaveTextContent(/PMI/);
});
