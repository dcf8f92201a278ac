import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { color, space } from '@/ui/tokens';

const LINES = { Removed: color.removed, Added: color.added, Unchanged: color.border };

/** A caption takes the key's place for a single sheet, so that the view does not jump between tabs. */
export function OverlayKey({ caption }: { caption: string | null }): ReactElement {
  return (
    <Row gap="l" style={[layout.wrap, styles.key]}>
      {caption ? (
        <Text variant="small" tone="textMuted">
          {caption}
        </Text>
      ) : (
        Object.entries(LINES).map(([name, backgroundColor]) => (
          <Row key={name} gap="xs">
            <View style={[styles.line, { backgroundColor }]} />
            <Text variant="small">{name}</Text>
          </Row>
        ))
      )}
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
  line: { width: 20, height: 6 },
});
