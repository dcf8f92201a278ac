import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { describeFailure } from '@/lib/failures';
import { Button, type ButtonKind } from '@/ui/button';
import { TouchListener } from '@/ui/double-tap/touch-events';
import { EmptyState } from '@/ui/empty-state';
import { Stack } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';
import { color, space } from '@/ui/tokens';

export interface WayOut {
  label: string;
  kind?: ButtonKind;
  take(): Promise<unknown>;
}

export interface Trouble {
  title: string;
  advice: string;
  /** The error's own words, for whoever is asked to help. */
  detail?: string;
  waysOut?: WayOut[];
}

/** Fills the window when the app cannot carry on. Needs no store and no navigator. */
export function TroubleScreen({ title, advice, detail, waysOut = [] }: Trouble): ReactElement {
  const [busyWith, setBusyWith] = useState<string>();
  const [failure, setFailure] = useState<string>();

  function follow({ label, take }: WayOut): void {
    if (busyWith) return;
    setBusyWith(label);
    setFailure(undefined);
    void take()
      .catch((error: unknown) => setFailure(describeFailure(error)))
      .finally(() => setBusyWith(undefined));
  }

  return (
    <TouchListener>
      <ScrollView role="main" style={styles.screen} contentContainerStyle={styles.body}>
        <EmptyState level={1} icon={TriangleAlert} title={title} advice={advice}>
          <Stack gap="m" style={styles.ways}>
            <Notice kind="error" message={failure} />
            {waysOut.map((way) => (
              <Button
                key={way.label}
                label={way.label}
                kind={way.kind}
                isBusy={busyWith === way.label}
                onPress={() => follow(way)}
              />
            ))}
          </Stack>
          {detail ? (
            <Text variant="small" tone="inkSoft" numberOfLines={4} selectable style={styles.detail}>
              {detail}
            </Text>
          ) : null}
        </EmptyState>
      </ScrollView>
    </TouchListener>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: color.paper },
  body: { flexGrow: 1, justifyContent: 'center', paddingVertical: space.xxl },
  ways: { alignSelf: 'stretch', marginTop: space.s },
  detail: { textAlign: 'center' },
});
