import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { color, space } from '@/ui/tokens';

const LINES = { Removed: color.removed, Added: color.added, Unchanged: color.border };

/** Keeps its room while hidden, so that the sheet does not jump from tab to tab. */
export function OverlayKey({ isShown }: { isShown: boolean }): ReactElement {
  return (
    <Row
      gap="l"
      role="group"
      aria-label="Key to the changes"
      aria-hidden={!isShown}
      style={[layout.wrap, styles.key]}
    >
      {Object.entries(LINES).map(([name, backgroundColor]) => (
        <Row key={name} gap="xs" style={!isShown && styles.hidden}>
          <View style={[styles.line, { backgroundColor }]} />
          <Text variant="small">{name}</Text>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  key: {
    justifyContent: 'center',
    rowGap: 0,
    padding: space.xs,
    borderBottomWidth: 1,
    borderColor: color.rule,
  },
  hidden: { opacity: 0 },
  line: { width: 20, height: 6 },
});
