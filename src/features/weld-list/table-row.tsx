import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { useStatuses } from '@/app-kit/labels/use-statuses';
import type { TableWeld } from '@/data/queries/weld-table';
import type { Id } from '@/domain/records';
import { weldName } from '@/domain/records/wording';
import { Tappable } from '@/ui/tappable';
import { CheckBox } from '@/ui/toggle';
import { color } from '@/ui/tokens';

import { tableCell } from './table-cell';
import type { TableColumn } from './table-columns';
import { CHECK_WIDTH, tableStyles, type Frozen } from './table-styles';

interface Props {
  /** Undefined while it is being read. */
  weld: TableWeld | undefined;
  columns: TableColumn[];
  frozen: Frozen;
  isOpen: boolean;
  /** Given while welds are being selected. */
  isSelected?: boolean;
  onPress: (id: Id) => void;
}

/** In `memo`, since the list calls `renderItem` for every row whenever its data changes. */
export const TableRow = memo(function TableRow({
  weld,
  columns,
  frozen,
  isOpen,
  isSelected,
  onPress,
}: Props): ReactElement {
  const statuses = useStatuses();
  if (!weld) return <View style={[tableStyles.row, styles.ruled]} />;
  const isSelecting = isSelected !== undefined;
  const ground = isOpen || isSelected ? styles.chosen : styles.plain;
  const [first, ...others] = columns.map((column) => tableCell(weld, column, statuses));
  return (
    <Tappable
      role={isSelecting ? 'checkbox' : 'button'}
      aria-checked={isSelected}
      aria-label={weldName(weld.code, statuses.nameOf(weld.statusId))}
      aria-current={isOpen || undefined}
      onPress={() => onPress(weld.id)}
      style={[tableStyles.row, styles.ruled, ground]}
    >
      <Animated.View style={[tableStyles.frozen, ground, frozen]}>
        {isSelecting && (
          <View style={styles.check}>
            <CheckBox isOn={isSelected} />
          </View>
        )}
        {first}
      </Animated.View>
      {others}
    </Tappable>
  );
});

const styles = StyleSheet.create({
  ruled: { borderBottomWidth: 1, borderColor: color.rule },
  plain: { backgroundColor: color.paper },
  chosen: { backgroundColor: color.actionTint },
  check: { width: CHECK_WIDTH, alignItems: 'flex-end' },
});
