import { router } from 'expo-router';
import DotOnLine from 'lucide-react-native/icons/git-commit-horizontal';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Drawing } from '@/domain/records';
import { Glyph } from '@/ui/glyph';
import { IS_TEXT_LARGE } from '@/ui/large-text';
import { Tappable } from '@/ui/tappable';
import { Text } from '@/ui/text';
import { color, size, space } from '@/ui/tokens';

import { LARGEST_STRIP_TEXT } from './map-strip';

interface Props {
  drawing: Drawing;
  /** The legend then needs the room, so the label is shorter. */
  hasPins: boolean;
}

/** In the strip, where it hides no joint. */
export function FindWeldsButton({ drawing: { id, projectId }, hasPins }: Props): ReactElement {
  return (
    <Tappable
      aria-label="Find welds"
      onPress={() => router.push(`/projects/${projectId}/find-welds?drawing=${id}`)}
      style={styles.button}
    >
      <Glyph icon={DotOnLine} color={color.action} size={size.icon - 4} />
      <Text variant="label" tone="action" maxFontSizeMultiplier={LARGEST_STRIP_TEXT}>
        {hasPins || IS_TEXT_LARGE ? 'Find' : 'Find welds'}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.s,
    borderLeftWidth: 1,
    borderColor: color.rule,
  },
});
