import { router } from 'expo-router';
import Waypoints from 'lucide-react-native/icons/waypoints';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Drawing } from '@/domain/records';
import { Glyph } from '@/ui/glyph';
import { IS_TEXT_LARGE } from '@/ui/large-text';
import { Tappable } from '@/ui/tappable';
import { Text } from '@/ui/text';
import { color, size, space } from '@/ui/tokens';

interface Props {
  drawing: Drawing;
  /** False once the sheet is pinned, when the legend needs the room. */
  hasLabel: boolean;
}

/** In the strip, where it hides no joint. */
export function FindWeldsButton({ drawing: { id, projectId }, hasLabel }: Props): ReactElement {
  return (
    <Tappable
      aria-label="Find welds"
      onPress={() => router.push(`/projects/${projectId}/find-welds?drawing=${id}`)}
      style={styles.button}
    >
      <Glyph icon={Waypoints} color={color.action} size={size.icon - 4} />
      {hasLabel && !IS_TEXT_LARGE && (
        <Text variant="label" tone="action">
          Find welds
        </Text>
      )}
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
