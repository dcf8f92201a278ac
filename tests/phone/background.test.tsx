import { renderHook, waitFor } from '@testing-library/react-native';

import { useLaunch } from '@/features/shell/use-launch';
import { progressOf } from '@/lib/watch-job';

import { onAndroid } from './support/on-android';

onAndroid('a long job goes on from its pause while Android has stopped the timers', async () => {
  const { result } = renderHook(useLaunch);
  await waitFor(() => expect(result.current).toHaveProperty('store'), { timeout: 60_000 });
  const realTimeout = setTimeout;
  jest.useFakeTimers({ doNotFake: ['requestIdleCallback'] });
  const resumed = jest.fn();
  void progressOf({})(0).then(resumed);
  await new Promise((later) => realTimeout(() => realTimeout(later)));
  jest.useRealTimers();
  expect(resumed).toHaveBeenCalled();
});
