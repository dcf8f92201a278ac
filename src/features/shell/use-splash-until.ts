import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect } from 'react';

// Called at import, since by the first render the system may have hidden the splash.
void preventAutoHideAsync();

export function useSplashUntil(isReady: boolean): void {
  useEffect(() => {
    if (isReady) hide();
  }, [isReady]);
}
