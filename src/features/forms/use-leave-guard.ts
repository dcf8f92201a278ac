import { useIsFocused, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, type RefObject } from 'react';

import { holdPage } from '@/platform/leaving';
import { ask } from '@/ui/ask';
import { goBack } from '@/ui/header';

/** Asks before a changed form is left, by whichever way: button, swipe or the system's Back. */
export function useLeaveGuard(isChanged: boolean, isSettled: RefObject<boolean>): void {
  const navigation = useNavigation();
  const isHeld = useIsFocused() && isChanged;
  useEffect(() => (isHeld ? holdPage(goBack) : undefined), [isHeld]);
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
