import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { nextSort, type WeldSort } from '@/domain/welds/weld-sort';
import { Glyph } from '@/ui/glyph';
import { Tappable } from '@/ui/tappable';
import { Text } from '@/ui/text';
import { color } from '@/ui/tokens';

import type { TableColumn } from './table-columns';
import { CHECK_WIDTH, tableStyles, type Frozen } from './table-styles';

interface Props {
  columns: TableColumn[];
  frozen: Frozen;
  isSelecting: boolean;
  sort: WeldSort | null;
  onSort: (sort: WeldSort | null) => void;
}

export function TableHead({ columns, frozen, isSelecting, sort, onSort }: Props): ReactElement {
  const [first, ...others] = columns.map(({ key, heading, width }) => {
    const isSorted = sort?.by === key;
    const order = sort?.isReversed ? 'descending' : 'ascending';
    return (
      <Tappable
        key={key}
        aria-label={isSorted ? `Sorted by ${heading}, ${order}` : `Sort by ${heading}`}
        onPress={() => onSort(nextSort(sort, key))}
        style={[tableStyles.row, tableStyles.cell, styles.heading, { width }]}
      >
        <Text variant="label" tone={isSorted ? 'action' : 'text'} numberOfLines={1}>
          {heading}
        </Text>
        {isSorted && (
          <Glyph icon={sort.isReversed ? ArrowDown : ArrowUp} color={color.action} size={16} />
        )}
      </Tappable>
    );
  });
  return (
    <View style={styles.head}>
      <Animated.View style={[tableStyles.frozen, styles.ground, frozen]}>
        {isSelecting && <View style={styles.check} />}
        {first}
      </Animated.View>
      {others}
    </View>
  );
}

const styles = StyleSheet.create({
  head: {
    flexDirection: 'row',
    backgroundColor: color.ground,
    borderBottomWidth: 1,
    borderColor: color.text,
  },
  ground: { backgroundColor: color.ground },
  heading: { gap: 2 },
  check: { width: CHECK_WIDTH },
});
