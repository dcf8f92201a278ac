import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useUndoOffer } from '@/app-kit/undo/undo-offer';
import type { Weld } from '@/domain/records';
import { BarText } from '@/ui/large-text';
import { layout } from '@/ui/layout';
import { color, space } from '@/ui/tokens';

/** Follows the deletion of an entry. It stands under the record, in view however that is scrolled. */
export function EntryUndo({ weld }: { weld: Pick<Weld, 'id' | 'projectId'> }): ReactElement | null {
  const { line } = useUndoOffer(weld.projectId, weld.id);
  if (!line) return null;
  return (
    <View style={styles.bar}>
      <View style={[layout.column, styles.line]}>
        <BarText>{line}</BarText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, borderColor: color.rule, backgroundColor: color.ground },
  line: { paddingLeft: space.l, paddingRight: space.xs },
});
