import './support/phone-globals';

import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { Dimensions } from 'react-native';

import { find, press } from './support/controls';

const firstRow = () => screen.getAllByRole('button', { name: /^Weld W-/ })[0];

test('a tablet sorts the table of welds, and filters it by a field', async () => {
  const window = { width: 1180, height: 820, scale: 2, fontScale: 1 };
  Dimensions.set({ window, screen: window });
  renderRouter('src/app');
  await press('Open sample project');
  await press('Welds', 'tab');
  await press('Sort by Status');
  await find('button', 'Sorted by Status, ascending');
  await waitFor(() => expect(firstRow()).toHaveAccessibleName(/Rejected$/));

  await press('Filter by field');
  await userEvent.press(await screen.findByLabelText('Welder ID'));
  await userEvent.press(await screen.findByLabelText('M2'));
  await find('checkbox', 'Welder ID: M2');
  await waitFor(() => expect(screen.queryAllByText('K7')).toEqual([]));
  expect(firstRow()).toHaveTextContent(/M2/);
});
