import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import type { RefObject } from 'react';

import { ask } from '@/ui/ask';

/** Asks before a changed form is left, by whichever way: button, swipe or Android's back. */
export function useLeaveGuard(isChanged: boolean, isSettled: RefObject<boolean>): void {
  const navigation = useNavigation();
  usePreventRemove(isChanged, async ({ data }) => {
    const mayLeave =
      isSettled.current ||
      (await ask({
        title: 'Discard your changes?',
        message: 'What you entered here has not been saved.',
        answers: [{ value: true, label: 'Discard', kind: 'danger' }],
        cancelLabel: 'Keep editing',
      }));
    if (mayLeave) navigation.dispatch(data.action);
  });
}
