import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect } from 'react';

// At import: by the first render the system may have taken the splash away already.
void preventAutoHideAsync();

export function useSplashUntil(isReady: boolean): void {
  useEffect(() => {
    if (isReady) hide();
  }, [isReady]);
}
