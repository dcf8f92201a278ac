import { useIsFocused, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, type RefObject } from 'react';

import { interceptBrowserBack } from '@/platform/leaving';
import { ask } from '@/ui/ask';
import { goBack } from '@/ui/header';

export const confirmDiscard = (): Promise<boolean | null> =>
  ask({
    title: 'Discard your changes?',
    message: 'What you entered here has not been saved.',
    answers: [{ value: true, label: 'Discard', kind: 'danger' }],
    cancelLabel: 'Keep editing',
  });

/**
 * Asks before a changed form is left, by whichever way: button, swipe or the system's Back.
 * Where the screen has an earlier step, those ways lead to `stepBack` instead.
 */
export function useLeaveGuard(
  isChanged: boolean,
  isFinished: RefObject<boolean>,
  stepBack?: () => void,
): void {
  const navigation = useNavigation();
  const isGuarded = isChanged || stepBack !== undefined;
  const isHeld = useIsFocused() && isGuarded;
  useEffect(() => (isHeld ? interceptBrowserBack(goBack) : undefined), [isHeld]);
  usePreventRemove(isGuarded, async ({ data }) => {
    if (stepBack && !isFinished.current) return stepBack();
    if (isFinished.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });
}
