import { useIsFocused, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect } from 'react';

import { interceptBrowserBack } from '@/platform/leaving';
import { goBack } from '@/ui/header';

/** While it is mounted, Back leads to the builder, since leaving the project drops the choices. */
export function BackToBuilder({ onBack }: { onBack: () => void }): null {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  useEffect(() => (isFocused ? interceptBrowserBack(goBack) : undefined), [isFocused]);
  // Only Back is intercepted, so that deleting the project can still leave the screen.
  usePreventRemove(isFocused, ({ data: { action } }) =>
    action.type === 'POP_TO' ? navigation.dispatch(action) : onBack(),
  );
  return null;
}
