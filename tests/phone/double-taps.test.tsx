import './support/phone-globals';

import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { Platform } from 'react-native';
import type { ReactTestInstance } from 'react-test-renderer';

import { find, findText, layOut, press } from './support/controls';

/** A finger, always on one spot. As on a phone, the responder hears each event before it bubbles. */
async function tap(name: string | RegExp, downAt: number, role = 'button') {
  const control = await find(role, name);
  const views = [];
  for (let view: ReactTestInstance | null = control; view; view = view.parent) {
    if (typeof view.type === 'string') views.push(view.props);
  }
  for (const [responderEvent, touchEvent, timestamp] of [
    ['onResponderGrant', 'onTouchStart', downAt],
    ['onResponderRelease', 'onTouchEnd', downAt + 50],
  ] as const) {
    const nativeEvent = { pageX: 100, pageY: 700, timestamp, touches: [], changedTouches: [] };
    const event = { nativeEvent, persist() {}, currentTarget: { measure() {} } };
    await act(async () => {
      views[0][responderEvent](event);
      for (const props of views) props[touchEvent]?.(event);
      await jest.advanceTimersByTimeAsync(50);
    });
  }
}

/** VoiceOver has an event of its own. TalkBack and a keyboard send a click. */
async function activate(name: string) {
  const control = await find('button', name);
  if (Platform.OS === 'ios') fireEvent(control, 'accessibilityTap');
  else fireEvent(control, 'click', { nativeEvent: {} });
  await act(() => jest.advanceTimersByTimeAsync(50));
}

test('a second tap is ignored across modals and modes, but not on Undo or from a screen reader', async () => {
  renderRouter('src/app');
  await press('Open sample project');
  await press(/^Options for Pipe rack bent/);
  await tap('Delete drawing', 1000);
  // Only the touch's own time counts, and not how late the app hears of it.
  await act(() => jest.advanceTimersByTimeAsync(2000));
  await tap('Delete', 1350);
  await tap('Cancel', 1600);

  await press(/^Pipe rack bent/);
  await find('switch', 'Quick pin');
  layOut();
  await tap('Quick pin', 3000, 'switch');
  await findText(/Next W-021/);
  for (const at of [4000, 4150, 5000, 5350]) await tap('Pin here', at);
  await findText(/Next W-023/);
  await activate('Pin here');
  await activate('Pin here');
  await findText(/Next W-025/);
  for (const at of [6000, 6150, 6300]) await tap('Undo', at);
  await findText(/Next W-022/);
  expect(screen.queryByRole('button', { name: /^Weld W-022/ })).toBeNull();
});
