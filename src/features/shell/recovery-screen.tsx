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

export interface RecoveryAction {
  label: string;
  kind?: ButtonKind;
  run(): Promise<unknown>;
}

export interface Problem {
  title: string;
  advice: string;
  /** The error's own words, for whoever is asked to help. */
  detail?: string;
  actions?: RecoveryAction[];
}

/** Fills the window when the app cannot carry on. Needs no store and no navigator. */
export function RecoveryScreen({ title, advice, detail, actions = [] }: Problem): ReactElement {
  const [busyWith, setBusyWith] = useState<string>();
  const [failure, setFailure] = useState<string>();

  function follow({ label, run }: RecoveryAction): void {
    if (busyWith) return;
    setBusyWith(label);
    setFailure(undefined);
    void run()
      .catch((error: unknown) => setFailure(describeFailure(error)))
      .finally(() => setBusyWith(undefined));
  }

  return (
    <TouchListener>
      <ScrollView role="main" style={styles.screen} contentContainerStyle={styles.body}>
        <EmptyState level={1} icon={TriangleAlert} title={title} advice={advice}>
          <Stack gap="m" style={styles.ways}>
            <Notice kind="error" message={failure} />
            {actions.map((action) => (
              <Button
                key={action.label}
                label={action.label}
                kind={action.kind}
                isBusy={busyWith === action.label}
                onPress={() => follow(action)}
              />
            ))}
          </Stack>
          {detail ? (
            <Text
              variant="small"
              tone="textMuted"
              numberOfLines={4}
              selectable
              style={styles.detail}
            >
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
