import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ResumeDraft } from '@/app-kit/drafts/resume-draft';
import { LabelsProvider } from '@/app-kit/labels/labels';
import { StoreContext } from '@/app-kit/queries/store-context';
import { EntitlementChecks } from '@/features/paywall/use-entitlements';
import { PictureHost } from '@/features/pictures/picture-host';
import { RecoveryScreen } from '@/features/shell/recovery-screen';
import { Screens } from '@/features/shell/screens';
import { useLaunch } from '@/features/shell/use-launch';
import { useSplashUntil } from '@/features/shell/use-splash-until';
import { warmUp } from '@/features/shell/warm-up';
import { PdfHost } from '@/platform/pdf-pages/pdf-host';
import { AskHost } from '@/ui/ask';
import { TouchListener } from '@/ui/double-tap/touch-events';
import { FONT_ASSETS } from '@/ui/fonts';
import { KeyboardProvider } from '@/ui/keyboard';
import { LongJobHost } from '@/ui/long-job';
import { ToastHost } from '@/ui/toast';

export { ErrorBoundary } from '@/features/shell/error-boundary';

export default function RootLayout(): ReactElement | null {
  const [hasFonts, fontError] = useFonts(FONT_ASSETS);
  const launch = useLaunch();
  const isReady = launch !== undefined && (hasFonts || fontError !== null);
  useSplashUntil(isReady);
  useEffect(
    () => (isReady && 'store' in launch ? warmUp(launch.store) : undefined),
    [isReady, launch],
  );
  if (!isReady) return null;
  if ('problem' in launch) return <RecoveryScreen {...launch.problem} />;
  return (
    <StoreContext value={launch.store}>
      <QueryClientProvider client={launch.queryClient}>
        <GestureHandlerRootView>
          <KeyboardProvider>
            <TouchListener>
              <StatusBar style="dark" />
              <LabelsProvider>
                <Screens />
                <AskHost />
              </LabelsProvider>
              <PictureHost />
              <PdfHost />
              <LongJobHost />
              <ToastHost />
              <EntitlementChecks />
              <ResumeDraft />
            </TouchListener>
          </KeyboardProvider>
        </GestureHandlerRootView>
      </QueryClientProvider>
    </StoreContext>
  );
}
