import { useKeepAwake } from 'expo-keep-awake';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/ui/button';
import { ON_ESCAPE } from '@/ui/escape';
import { layout, Stack } from '@/ui/layout';
import { Progress } from '@/ui/progress';
import { Text } from '@/ui/text';

import type { Step } from './use-generation';

interface Props {
  step: Step;
  onCancel: () => void;
}

export function GenerationProgress({ step, onCancel }: Props): ReactElement {
  // A browser may refuse the wake lock, and then has none to give back.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return (
    <Stack style={[layout.fill, layout.column, layout.padded, styles.centred]}>
      <Text role="heading" aria-level={2} variant="title">
        Generating the report
      </Text>
      <Progress {...step} />
      <Button {...ON_ESCAPE} label="Cancel" onPress={onCancel} />
    </Stack>
  );
}

const styles = StyleSheet.create({ centred: { justifyContent: 'center' } });
