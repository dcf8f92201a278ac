import type { ErrorBoundaryProps } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { color } from '@/ui/tokens';

interface Props {
  title: string;
  advice: string;
  onRetry?: () => void;
}

/** Fills the window when the app cannot carry on. Needs no store and no navigator. */
export function TroubleScreen({ title, advice, onRetry }: Props): ReactElement {
  return (
    <View role="main" style={styles.screen}>
      <EmptyState icon={TriangleAlert} title={title} advice={advice}>
        {onRetry && <Button label="Try again" onPress={onRetry} />}
      </EmptyState>
    </View>
  );
}

export function ErrorBoundary({ error, retry }: ErrorBoundaryProps): ReactElement {
  return (
    <TroubleScreen
      title="Something went wrong"
      advice={`Your saved records are untouched. (${error.message})`}
      onRetry={retry}
    />
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'center', backgroundColor: color.paper },
});
