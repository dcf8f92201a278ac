import { StyleSheet } from 'react-native';
import type { AnimatedStyle } from 'react-native-reanimated';

import { TEXT_SCALE } from '@/ui/text-scale';
import { color, size, space } from '@/ui/tokens';

import { CELL_PADDING } from './table-columns';

export const ROW_HEIGHT = Math.round(size.tableRow * Math.max(1, TEXT_SCALE * 0.8));
/** Added to the first column while welds are being selected. */
export const CHECK_WIDTH = 36;

/** Moves the first column along with the table's sideways scroll, so that it stays in view. */
export type Frozen = AnimatedStyle<{ transform: { translateX: number }[] }>;

export const tableStyles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', height: ROW_HEIGHT, minHeight: ROW_HEIGHT },
  cell: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s - 2,
    paddingHorizontal: CELL_PADDING,
  },
  frozen: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    paddingLeft: space.s,
    borderRightWidth: 1,
    borderColor: color.rule,
    zIndex: 1,
  },
});
