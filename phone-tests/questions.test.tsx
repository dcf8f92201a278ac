import { act, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { AskHost, confirm } from '@/ui/ask';
import { Sheet } from '@/ui/sheet';

import { press } from './support/controls';

const app = (hasSheet: boolean) => (
  <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
    {hasSheet && (
      <Sheet title="Date" onClose={() => undefined}>
        {null}
      </Sheet>
    )}
    <AskHost />
  </SafeAreaInsetsContext>
);

test('a question waits for an open sheet only on iOS, and is then answered', async () => {
  jest.useFakeTimers();
  render(app(true));
  let answer;
  await act(async () => {
    answer = confirm('Delete it?', 'This cannot be undone.', 'Delete');
  });
  expect(screen.queryAllByText('Delete it?')).toHaveLength(Platform.OS === 'ios' ? 0 : 1);

  screen.rerender(app(false));
  await press('Delete');
  expect(await answer).toBe(true);
});
