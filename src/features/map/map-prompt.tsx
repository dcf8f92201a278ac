import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BarText } from '@/ui/large-text';
import { Text } from '@/ui/text';
import { color, space } from '@/ui/tokens';

export interface Prompt {
  title: string;
  advice: string;
}

/** A mode's instruction. It goes in the strip, since over the sheet it would hide joints. */
export function MapPrompt({ title, advice }: Prompt): ReactElement {
  return (
    <BarText>
      <View aria-live="polite" style={styles.prompt}>
        <Text variant="title" tone="paper" numberOfLines={1}>
          {title}
        </Text>
        <Text variant="small" tone="paper" numberOfLines={1}>
          {advice}
        </Text>
      </View>
    </BarText>
  );
}

const styles = StyleSheet.create({
  prompt: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: space.m,
    backgroundColor: color.text,
  },
});
