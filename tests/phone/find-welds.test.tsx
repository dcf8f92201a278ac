import './support/phone-globals';

import { act } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { fill, find, findText, layOut, press } from './support/controls';
import { webView } from './support/native-web-view';

test('dots cross the web view’s bridge, and a doubtful one is checked after the question at Save', async () => {
  webView.dots = [{ x: 0.95, y: 0.05, code: null, isDoubtful: true }];
  renderRouter('src/app');
  await press('Open sample project');
  await press(/Pipe rack bent.*welds/);
  await press('Find welds');
  await findText('1 proposed · 1 doubtful');
  await press('Save');
  await press('Check each');
  await findText('This may not be a weld dot.');
  await fill({ 'Weld ID': 'FW-1' });
  await press('Keep');
  await press('Save');
  await findText('1 weld added');
  await act(() => jest.advanceTimersByTimeAsync(500));
  layOut();
  expect(await find('button', 'Weld FW-1, Pending')).toBeOnTheScreen();
});
