import { useEffect, useState, useSyncExternalStore, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { dispatcher } from './dispatcher';
import type PdfEngine from './pdf-engine';

// Expo's own answer is to reload the view, but Android cannot use one whose process has gone.
const WEB_VIEW = {
  onContentProcessDidTerminate: dispatcher.loseEngine,
  onRenderProcessGone: dispatcher.loseEngine,
};

const loadEngine = (): Promise<{ default: typeof PdfEngine }> => import('./pdf-engine');

/** Mounted once, in the root layout. It loads the engine, and keeps it only while a file is open. */
export function PdfHost(): ReactElement | null {
  const engineId = useSyncExternalStore(dispatcher.subscribe, dispatcher.wantedEngine);
  const [Engine, setEngine] = useState<typeof PdfEngine>();
  useEffect(() => {
    if (engineId === null) return;
    loadEngine().then(
      (loaded) => {
        setEngine(() => loaded.default);
        dispatcher.expectStart(engineId);
      },
      (error) => dispatcher.stopEngine(error),
    );
  }, [engineId]);
  if (engineId === null || !Engine) return null;
  return (
    <View aria-hidden style={styles.host}>
      <Engine key={engineId} {...dispatcher.bridge} dom={WEB_VIEW} />
    </View>
  );
}

const styles = StyleSheet.create({
  // One transparent point on screen: the systems slow down a web view that is hidden.
  host: { position: 'absolute', width: 1, height: 1, overflow: 'hidden', pointerEvents: 'none' },
});
